import { Clock } from '../../src/common/clock';
import { sql } from '../../src/common/database/sql';
import { ItemsService } from '../../src/items/items.service';
import { startServer } from '../../src/server';
import { ok } from '../support/caller';
import { onPostgres } from '../support/test-database';
import { TestServer } from '../support/test-server';

const SEEDING_MS = 240_000;

const server = new TestServer();
let seedersClock;

const counts = () =>
  server.db.one(sql`
    SELECT (SELECT count(*) FROM stores WHERE status = 'active') AS stores,
      (SELECT count(*) FROM items) AS items,
      (SELECT count(DISTINCT currency) FROM items) AS currencies,
      (SELECT count(*) FROM orders) AS orders,
      (SELECT count(*) FROM reviews) AS reviews`);

// The first start is cut off among the listings. On PostgreSQL two instances then race to finish.
beforeAll(async () => {
  const { create } = ItemsService.prototype;
  let listed = 0;
  const failing = jest
    .spyOn(ItemsService.prototype, 'create')
    .mockImplementation(function (...args) {
      listed += 1;
      return listed > 20
        ? Promise.reject(new Error('Cut off'))
        : create.apply(this, args);
    });
  await expect(server.start({ DEMO: 'on' })).rejects.toThrow('Cut off');
  failing.mockRestore();

  const [first, rival] = await Promise.all([
    startServer(server.settings),
    onPostgres && startServer(server.settings),
  ]);
  if (rival) await rival.close();
  seedersClock = first.app.get(Clock);
  server.server = first;
  await server.restart();
}, SEEDING_MS);

afterAll(() => server.stop());

test('seeding that was cut off is finished once, and never runs again', async () => {
  const seeded = await counts();
  expect(seeded).toMatchObject({ stores: 25, items: 118, currencies: 3 });
  expect(seeded.reviews).toBeGreaterThan(30);
  await server.restart();
  expect(await counts()).toEqual(seeded);
});

test('the clock runs in real time afterwards', () => {
  const before = Date.now();
  expect(seedersClock.now().getTime()).toBeGreaterThanOrEqual(before);
});

test('every demo account opens on a city full of gear', async () => {
  const { results } = await ok(server.nobody.get('/sandbox/accounts'));
  expect(results).toHaveLength(4);
  for (const { name } of results) {
    const person = await server.signIn(name);
    const { lat, lng } = person.user.home;
    const stores = await ok(person.get('/stores', { lat, lng, radius: 10 }));
    expect(stores.results.length).toBeGreaterThanOrEqual(6);
  }
});

test('the demo provider has competing requests, a booking, a running rental and a rating', async () => {
  const jonas = await server.signIn('Jonas Demo');
  const orders = await server.db.rows(
    sql`SELECT status FROM orders WHERE "providerId" = ${jonas.id}`,
  );
  expect(orders.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['requested', 'accepted', 'active', 'completed']),
  );
  const inbox = await ok(jonas.get('/orders/requests'));
  expect(inbox.results.some(({ rivals }) => rivals.length > 0)).toBe(true);

  const store = await ok(jonas.get(`/stores/${jonas.user.storeId}`));
  expect(store.ratingCount).toBeGreaterThan(0);
  expect(store.answers.ratePercent).toBe(100);
  expect(store.bio).toContain('demo data');
});

test('a sandbox that is already in use gets no demo data', async () => {
  const used = await new TestServer().start();
  try {
    await used.openStore();
    used.settings.demo = true;
    await used.restart();
    expect((await ok(used.nobody.get('/sandbox/accounts'))).results).toEqual(
      [],
    );
    expect(await used.db.prisma.store.count()).toBe(1);
  } finally {
    await used.stop();
  }
});
