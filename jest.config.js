const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@rnmapbox',
  'nanoid',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,components,screens,services}/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.js'],
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first transform of React Native is slow on a cold cache.
  testTimeout: 60_000,
  // A worker's heap grows with each suite that loads React Native.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{actions,database,domain,http,project}/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpLogic.js'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
