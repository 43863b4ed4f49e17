const {
  transform,
  transformIgnorePatterns,
} = require('../backend/jest.config');

module.exports = {
  testMatch: ['<rootDir>/**/*.test.js'],
  testTimeout: 180_000,
  // The tests set the scene with the backend's fixtures.
  transform,
  transformIgnorePatterns,
};
