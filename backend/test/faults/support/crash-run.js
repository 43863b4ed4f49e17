import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { startServerProcess } from '../../../../scripts/lib/server-process';
import { Journeys } from './journeys';
import { PatientMarketplace } from './patient-marketplace';
import { assertReconciled } from './reconcile';

const TARGETS = Object.entries({
  checkout: /^\/(payments\/intent|orders)$/,
  accept: /\/accept$/,
  cancel: /\/cancel$/,
  change: /\/changes\/approve$/,
  keep: /\/keep$/,
  payout: /^\/sandbox\/clock$/,
});

/** Resolves with the `nth` new request whose path matches. */
const nthRequest = ({ requests }, pattern, nth) =>
  new Promise((resolve) => {
    let seen = 0;
    requests.on('sent', function look(request) {
      if (!request.isFirstTry || !pattern.test(request.path)) return;
      if ((seen += 1) < nth) return;
      requests.off('sent', look);
      resolve(request);
    });
  });

/** How long each target took when it last ran undisturbed. */
function watchDurations({ requests }) {
  const durations = {};
  requests.on('sent', async ({ path: route, isFirstTry, outcome }) => {
    const [name] = TARGETS.find(([, pattern]) => pattern.test(route)) ?? [];
    const { answer, ms } = await outcome;
    if (isFirstTry && answer.ok) durations[name] = ms;
  });
  return durations;
}

/**
 * Kills a server `kills` times, each at a random moment of the next target, then
 * checks every order. Answers `{orders, cutOff}`: the latter counts, by target,
 * the kills that came before the answer.
 */
export async function crashRun({ databaseUrl, kills, seed, onKill }) {
  const server = await startServerProcess({
    env: { DATABASE_URL: databaseUrl },
  });
  try {
    const market = new PatientMarketplace(server.url);
    const durations = watchDurations(market);
    const journeys = await Journeys.open(market);
    await journeys.start();
    await journeys.payOut();

    const cutOff = Object.fromEntries(TARGETS.map(([name]) => [name, 0]));
    const rolls = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: kills });
    for (const [index, roll] of rolls.entries()) {
      const [name, pattern] = TARGETS[index % TARGETS.length];
      if (name === 'payout') await journeys.finish();
      const nth = name === 'checkout' ? 1 + (roll % 8) : 1;
      const aimedAt = nthRequest(market, pattern, nth);
      const work = name === 'payout' ? journeys.payOut() : journeys.start();

      const { outcome } = await Promise.race([
        aimedAt,
        work.then(() => journeys.finish()).then(() => aimedAt),
      ]);
      await sleep((durations[name] * roll) / 1000);
      await server.stop('SIGKILL');
      if (!(await outcome).answer.status) cutOff[name] += 1;
      // The first restart outwaits the dead server's lock; the rest save that time.
      if (index > 0)
        await rm(path.join(server.dataDir, 'lock'), {
          recursive: true,
          force: true,
        });
      await server.start();
      if (name === 'payout') await work;
      onKill?.();
    }

    const orders = await journeys.verify();
    await assertReconciled(server, databaseUrl, orders);
    return { orders, cutOff };
  } finally {
    await server.remove();
  }
}
