// These packages publish ES modules or untranspiled source. Each entry is a name prefix.
const TRANSFORMED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'p-limit',
  'p-timeout',
  'react-error-boundary',
  'react-native',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{__tests__,dev,src}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a worker includes transforming React Native with a cold cache.
  testTimeout: 120_000,
};
