const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

/** An absolute path for one given from the repository's root. */
const fromRoot = (...parts) => path.join(ROOT, ...parts);

const SERVER_COMMAND = fromRoot('backend/bin/baby-gear.js');

module.exports = { ROOT, SERVER_COMMAND, fromRoot };
