const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

const servicesOn = (platform) => ({
  rootDir,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/test/native/services/*.check.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/native/services/nativeModules.ts'],
  transform: { '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js') },
  transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation|@shopify|@dr.pogodin|color))'],
});

module.exports = {
  rootDir,
  testTimeout: 600_000,
  projects: [
    servicesOn('android'),
    servicesOn('ios'),
    {
      rootDir,
      displayName: 'projects',
      testMatch: ['<rootDir>/test/native/*.check.ts'],
      setupFiles: ['<rootDir>/test/support/seed.ts'],
    },
  ],
};
