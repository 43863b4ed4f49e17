// The long crash run: KILLS kills (200) on each database, from SEED.
require('../backend/register');
const { crashRun } = require('../backend/test/faults/support/crash-run');
const { main } = require('./lib/main');
const { startPostgres } = require('./lib/postgres');

const KILLS = Number(process.env.KILLS ?? 200);
const SEED = Number(process.env.SEED ?? Date.now() % 1e9);
// Restarting is most of the time, so each database has two servers side by side.
const LANES = 2;

const total = (numbers) => numbers.reduce((a, b) => a + b, 0);

async function runOn(name, createDatabase) {
  let done = 0;
  const onKill = () => {
    done += 1;
    if (done % 20 === 0) console.log(`${name}: ${done} of ${KILLS} kills`);
  };
  const runs = await Promise.all(
    Array.from({ length: LANES }, async (_, lane) =>
      crashRun({
        databaseUrl: await createDatabase(),
        kills: Math.ceil(KILLS / LANES),
        seed: SEED + lane,
        onKill,
      }),
    ),
  );
  const cutOff = Object.keys(runs[0].cutOff).map(
    (target) => `${target} ${total(runs.map((run) => run.cutOff[target]))}`,
  );
  console.log(
    `${name}: ${done} kills, ${total(runs.map((run) => run.orders))} orders correct and reconciled.`,
    `Kills before the answer: ${cutOff.join(', ')}.`,
  );
}

main(async () => {
  console.log(`SEED=${SEED}`);
  const postgres = await startPostgres();
  const outcomes = await Promise.allSettled([
    runOn('embedded', () => undefined),
    runOn('postgres', postgres.createDatabase),
  ]);
  const failure = outcomes.find(({ reason }) => reason);
  if (failure) throw failure.reason;
});
