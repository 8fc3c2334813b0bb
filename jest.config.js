const ignored = ['/node_modules/', '<rootDir>/build/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ignored,
      setupFiles: ['<rootDir>/test/support/seed.ts'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      testPathIgnorePatterns: ignored,
      setupFiles: ['<rootDir>/test/support/seed.ts'],
      transform: { '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js') },
      transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation|@shopify|color))'],
    },
  ],
};
