module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tools/mutation'],
  testMatch: ['**/coreTests.js'],
};
