module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/setup.js'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 120000,
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@fortawesome/react-native-fontawesome))',
  ],
};
