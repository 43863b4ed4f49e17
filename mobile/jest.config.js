const ES_MODULE_PACKAGES = [
  'uuid',
  'supercluster',
  'kdbush',
  '@shopify/flash-list',
];

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/support/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/hermes.js'],
    moduleNameMapper: {
      // Its phone build needs the phone's XMLHttpRequest.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...others,
    ],
  };
}

module.exports = {
  projects: [phone('ios'), phone('android')],
  testTimeout: 180_000,
};
