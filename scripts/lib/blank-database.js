// Making an embedded database takes seconds, so tests copy one that was made once.
const fs = require('node:fs');
const path = require('node:path');
const execa = require('execa');
const { dependencies } = require('../../package.json');
const { fromRoot, ROOT } = require('./paths');

const PGLITE = '@electric-sql/pglite';
const BLANK = fromRoot(`.cache/blank-database-${dependencies[PGLITE]}`);

async function makeBlank() {
  fs.mkdirSync(path.dirname(BLANK), { recursive: true });
  const draft = fs.mkdtempSync(`${BLANK}-`);
  const script = `require('${PGLITE}').PGlite.create(process.argv[1]).then((db) => db.close())`;
  await execa(process.execPath, ['--eval', script, draft], { cwd: ROOT });
  try {
    fs.renameSync(draft, BLANK);
  } catch (error) {
    // Another test worker may have been first.
    if (!fs.existsSync(BLANK)) throw error;
    fs.rmSync(draft, { recursive: true });
  }
}

/** Gives a data folder a database with no tables, which the server then migrates. */
async function copyBlankDatabase(dataDir) {
  if (!fs.existsSync(BLANK)) await makeBlank();
  fs.cpSync(BLANK, path.join(dataDir, 'database'), { recursive: true });
}

module.exports = { copyBlankDatabase };
