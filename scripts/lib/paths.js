const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

/** An absolute path for one given from the repository's root. */
const fromRoot = (...parts) => path.join(ROOT, ...parts);

module.exports = { ROOT, fromRoot };
