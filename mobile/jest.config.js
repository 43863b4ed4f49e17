const ES_MODULE_PACKAGES = [
  'uuid',
  'supercluster',
  'kdbush',
  '@shopify/flash-list',
];

// These touch nothing that differs between the phones, so one run is enough.
const SAME_ON_BOTH =
  '/(appConfig|calendar|days|lostAnswers|orderActions|rivalry|sandboxKey|savedData|session|sweptPhotos)\\.test\\.js$';

function phone(platform, skipped = []) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [untransformed, ...others] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testPathIgnorePatterns: ['/node_modules/', ...skipped],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/support/nativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/hermes.js'],
    moduleNameMapper: {
      // The build that phones get.
      '^axios$': require.resolve('axios/dist/browser/axios.cjs'),
    },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...others,
    ],
  };
}

module.exports = {
  projects: [phone('ios'), phone('android', [SAME_ON_BOTH])],
  testTimeout: 180_000,
};
