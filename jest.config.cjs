const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  globalSetup: './scripts/buildAssets.cjs',
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: './tests/support/timeZoneEnvironment.cjs',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/tests/app/'],
      transformIgnorePatterns: ['/node_modules/'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/app/*.test.js'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(react-error-boundary|'),
      ),
      moduleNameMapper: { '\\.db$': '<rootDir>/tests/support/assetId.cjs' },
    },
  ],
};
