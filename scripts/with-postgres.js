// Runs a command with TEST_DATABASE_URL naming a throw-away PostgreSQL server.
const execa = require('execa');
const { main } = require('./lib/main');
const { startPostgres } = require('./lib/postgres');

main(async () => {
  const [command, ...args] = process.argv.slice(2);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => process.exit(1));
  const postgres = await startPostgres();
  await execa(command, args, {
    stdio: 'inherit',
    env: { TEST_DATABASE_URL: postgres.url },
  });
});
