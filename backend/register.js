// Lets Node load src/, whose decorators it cannot parse, with no build step.
const path = require('node:path');
const { transformSync } = require('@swc/core');
const { addHook } = require('pirates');
const swcOptions = require('./swc.config');

const sources = path.join(__dirname, 'src') + path.sep;
const fixtures = path.join(__dirname, 'test') + path.sep;

addHook(
  (code, filename) => transformSync(code, { ...swcOptions, filename }).code,
  {
    // An installed copy lives inside node_modules itself.
    ignoreNodeModules: false,
    matcher: (file) => file.startsWith(sources) || file.startsWith(fixtures),
  },
);
