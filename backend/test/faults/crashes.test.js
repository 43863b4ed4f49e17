import { createTestDatabase } from '../support/test-database';
import { crashRun } from './support/crash-run';

const SEED = Number(process.env.SEED ?? 20_270_106);

test('a kill in each of checkout, accept, cancel, change, keep and payout loses and doubles nothing', async () => {
  const database = await createTestDatabase();
  const { orders } = await crashRun({
    databaseUrl: database.url,
    kills: 6,
    seed: SEED,
  }).finally(database.drop);
  expect(orders).toBe(24);
}, 600_000);
