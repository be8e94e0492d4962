module.exports = {
  mutate: ['src/core/**/*.ts', '!src/core/paste/**', '!**/__tests__/**'],
  ignorePatterns: ['/ios', '/docs', '/src/assets'],
  testRunner: 'jest',
  jest: {
    enableFindRelatedTests: false,
    // The core needs none of React Native's set-up, which would be most of each run.
    configFile: 'tools/mutation/jest.config.js',
  },
  reporters: ['clear-text'],
  clearTextReporter: { logTests: false, reportTests: false },
  thresholds: { high: 95, low: 90, break: 90 },
};
