const swcOptions = require('./swc.config');

module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 60_000,
  transform: { '\\.[cm]?js$': ['@swc/jest', swcOptions] },
  // These packages are ES modules or call import(), and Jest can load neither.
  transformIgnorePatterns: [
    '/backend/generated/',
    '/node_modules/(?!(jose|oauth2-mock-server|is-plain-obj|uuid|sql-template-tag|postgrator|country-to-currency|@electric-sql/pglite)/)',
  ],
};
