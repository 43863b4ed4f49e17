// Prints, as JSON by file name, the compiled code of every script in a folder.
const fs = require('node:fs');
const path = require('node:path');
const { transformFile } = require('@swc/core');
const swcOptions = require('./swc.config');

const [folder] = process.argv.slice(2);
const files = fs
  .readdirSync(folder, { recursive: true })
  .filter((name) => name.endsWith('.js'))
  .map((name) => path.join(folder, name));

Promise.all(
  files.map(async (file) => [
    file,
    (await transformFile(file, swcOptions)).code,
  ]),
).then((entries) => console.log(JSON.stringify(Object.fromEntries(entries))));
