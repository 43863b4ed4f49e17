const swcOptions = require('./swc.config');

module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 60_000,
  transform: { '\\.js$': ['@swc/jest', swcOptions] },
  // These packages ship only as ES modules.
  transformIgnorePatterns: [
    '/backend/generated/',
    '/node_modules/(?!(jose|uuid|sql-template-tag|postgrator)/)',
  ],
};
