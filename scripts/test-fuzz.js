// The long fuzzing run on PostgreSQL: REQUESTS requests (100,000), from SEED.
const os = require('node:os');
const execa = require('execa');
const pLimit = require('p-limit');
const { main } = require('./lib/main');
const { startPostgres } = require('./lib/postgres');

const REQUESTS = Number(process.env.REQUESTS ?? 100_000);
const SEED = process.env.SEED ?? Date.now() % 1e9;
// Each round is a process with its own server and database.
const ROUND = Math.min(REQUESTS, 5000);

async function runRound(seed) {
  require('../backend/register');
  const { fuzzRound } = require('../backend/test/guards/support/fuzz-round');
  const result = await fuzzRound(seed, ROUND);
  process.send(result, () => process.disconnect());
}

async function startRound(seed, databaseUrl) {
  let result;
  const round = execa.node(__filename, [seed], {
    env: { TEST_DATABASE_URL: databaseUrl },
    stdout: 'inherit',
    stderr: 'inherit',
  });
  round.once('message', (message) => (result = message));
  await round;
  console.log(`Round ${seed}: ${result.faults.length} faults`);
  for (const fault of result.faults) console.log(' ', fault);
  return result;
}

function summarise(results) {
  const statuses = {};
  for (const [status, count] of results.flatMap((result) =>
    Object.entries(result.statuses),
  )) {
    statuses[status] = (statuses[status] ?? 0) + count;
  }
  const [{ operations, neverSucceeded }] = results;
  const never = neverSucceeded.filter((name) =>
    results.every((result) => result.neverSucceeded.includes(name)),
  );
  console.log(
    `${results.length * ROUND} requests to ${operations} routes and frames:`,
    statuses,
  );
  console.log(`Never succeeded: ${never.join(', ') || 'none'}`);
}

async function runAll() {
  console.log(`SEED=${SEED}`);
  const postgres = await startPostgres();
  const inTurn = pLimit(os.availableParallelism());
  const results = await Promise.all(
    Array.from({ length: Math.ceil(REQUESTS / ROUND) }, (_, index) =>
      inTurn(() => startRound(`${SEED}.${index + 1}`, postgres.url)),
    ),
  );
  summarise(results);
  if (results.some(({ faults }) => faults.length > 0))
    throw new Error('The fuzzing found faults.');
}

main(() => (process.argv[2] ? runRound(process.argv[2]) : runAll()));
