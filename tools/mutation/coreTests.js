/* global describe */
const { readdirSync } = require('node:fs');
const path = require('node:path');

// One file for all, so that each mutant loads the core once and not once for every test file.
const folder = path.join(__dirname, '../../src/core/__tests__');
for (const name of readdirSync(folder).filter(each =>
  each.endsWith('.test.ts'),
)) {
  describe(name, () => {
    require(path.join(folder, name));
  });
}
