const { findChromium } = require('./chromium');
const { findPostgres } = require('./postgres');

const CHROMIUM = {
  name: 'Chromium',
  find: findChromium,
  debianPackage: 'chromium-headless-shell',
};
const POSTGRES = {
  name: 'PostgreSQL',
  find: findPostgres,
  debianPackage: 'postgresql',
};

// Slowest first, so that the quick ones fill the gaps at the end.
const SUITES = [
  { name: 'browser', script: 'test:e2e', jest: true, needs: CHROMIUM },
  { name: 'backend', script: 'test:backend', jest: true },
  { name: 'postgres', script: 'test:postgres', jest: true, needs: POSTGRES },
  { name: 'mobile', script: 'test:mobile', jest: true },
  { name: 'bundles', script: 'build:phones' },
  { name: 'lint', script: 'lint' },
  { name: 'generated', script: 'api:check' },
];

module.exports = { SUITES };
