// Stores a sample of this release's data, which the tests of every later release must open.
require('../backend/register');
const fs = require('node:fs');
const path = require('node:path');
const execa = require('execa');
const {
  EmbeddedDriver,
} = require('../backend/src/common/database/embedded.driver');
const { readAnswers } = require('../backend/test/releases/answers');
const { embeddedFormat } = require('../backend/test/releases/embedded-format');
const { fillSampleMarket } = require('../backend/test/releases/sample-market');
const { Marketplace } = require('../backend/test/support/marketplace');
const { version } = require('../package.json');
const { main } = require('./lib/main');
const { fromRoot } = require('./lib/paths');
const { findPostgres, startPostgres } = require('./lib/postgres');
const { startServerProcess } = require('./lib/server-process');

const FOLDER = fromRoot('backend/test/releases/stored', version);

/** Plain SQL that both databases run: no comments, settings or psql commands. */
async function dump(url) {
  const { stdout } = await execa(path.join(findPostgres(), 'pg_dump'), [
    ...['--inserts', '--no-owner', '--no-privileges', '--no-comments', url],
  ]);
  return `${stdout.replace(/^(--.*|\\.*|SET .*;)?$\n?/gm, '')}\n`;
}

function assertEveryTableFilled(statements) {
  const empty = [...statements.matchAll(/^CREATE .*TABLE (\S+)/gm)]
    .map(([, table]) => table)
    .filter((table) => !statements.includes(`INSERT INTO ${table} `));
  if (empty.length > 0)
    throw new Error(`Add rows for ${empty.join(', ')} in sample-market.js.`);
}

main(async () => {
  const postgres = await startPostgres();
  const server = await startServerProcess({
    env: {
      DATABASE_URL: postgres.url,
      RATE_LIMITS: 'on',
      // With a secret given, the server stores none.
      SESSION_SECRET: crypto.randomUUID(),
    },
  });
  try {
    const market = new Marketplace(server.url);
    const answers = await readAnswers(market, await fillSampleMarket(market));
    const statements = await dump(postgres.url);
    assertEveryTableFilled(statements);
    const embedded = await EmbeddedDriver.open(server.dataDir);
    const expected = {
      embeddedFormat: await embeddedFormat(embedded),
      answers,
    };
    await embedded.close();

    fs.rmSync(FOLDER, { recursive: true, force: true });
    fs.cpSync(
      path.join(server.dataDir, 'photos'),
      path.join(FOLDER, 'photos'),
      {
        recursive: true,
      },
    );
    fs.writeFileSync(path.join(FOLDER, 'database.sql'), statements);
    fs.writeFileSync(
      path.join(FOLDER, 'expected.json'),
      `${JSON.stringify(expected)}\n`,
    );
    console.log(`Stored in ${path.relative('.', FOLDER)}`);
  } finally {
    await server.remove();
  }
});
