const execa = require('execa');
const { main } = require('./lib/main');
const { fromRoot } = require('./lib/paths');

main(() =>
  execa(
    'prisma',
    ['generate', '--schema', fromRoot('backend/prisma'), '--no-hints'],
    {
      cwd: fromRoot('backend'),
      preferLocal: true,
      localDir: fromRoot(),
      stdio: 'inherit',
      // Generating never runs the schema engine, yet downloads it unless one is named.
      env: {
        PRISMA_SCHEMA_ENGINE_BINARY: process.execPath,
        CHECKPOINT_DISABLE: '1',
      },
    },
  ),
);
