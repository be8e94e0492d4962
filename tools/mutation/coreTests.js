// Runs the core's Jest tests under Mocha.
/* global describe, it */
const { readdirSync } = require('node:fs');
const path = require('node:path');
const { expect } = require('expect');
const { bind } = require('jest-each');

const TAKES_DONE = false;
describe.each = bind(describe, TAKES_DONE);
it.each = bind(it, TAKES_DONE);
Object.assign(global, { expect, test: it });

const folder = path.join(__dirname, '../../src/core/__tests__');
for (const name of readdirSync(folder)) {
  if (name.endsWith('.test.ts'))
    describe(name, () => void require(path.join(folder, name)));
}
