const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@sentry',
  '@shopify/flash-list',
  'lottie-react-native',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
];

const sharedConfig = {
  modulePaths: ['<rootDir>/src'],
  modulePathIgnorePatterns: ['<rootDir>/build'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

function createPlatformProject(platform, excludedPlatform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/dev/testing/jestSetup.js'],
    transform: { '\\.lottie$': 'jest-expo/src/preset/assetFileTransformer.js' },
    testMatch: [
      '<rootDir>/src/{components,context,hooks,navigation,screens,services}/**/*.test.js',
    ],
    testPathIgnorePatterns: [`\\.${excludedPlatform}\\.test\\.js$`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/src/{content,domain,store,theme,utils}/**/*.test.js',
        '<rootDir>/{dev,plugins,scripts}/**/*.test.js',
      ],
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};
