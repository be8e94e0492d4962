module.exports = {
  mutate: ['src/core/**/*.ts', '!src/core/paste/**', '!**/__tests__/**'],
  ignorePatterns: ['/build', '/docs', '/ios', '/src/assets'],
  tempDirName: 'build/mutation',
  // Jest loads the core anew for every mutant, which takes several times as long.
  testRunner: 'mocha',
  mochaOptions: { require: ['tsx/cjs'], spec: ['tools/mutation/coreTests.js'] },
  reporters: ['clear-text'],
  clearTextReporter: { logTests: false, reportTests: false },
  thresholds: { high: 95, low: 90, break: 90 },
  warnings: { slow: false },
};
