import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { startPostgres } from '../../../scripts/lib/postgres';
import { startSeaweed } from '../../../scripts/lib/seaweedfs';
import { startServerProcess } from '../../../scripts/lib/server-process';
import { Allowance } from '../../src/auth/rate-limits/allowances';
import { eventually } from '../faults/support/eventually';
import { Journeys } from '../faults/support/journeys';
import { PatientMarketplace } from '../faults/support/patient-marketplace';
import { assertReconciled } from '../faults/support/reconcile';
import { cardOf, refusal } from '../orders/scene';
import { Caller, ok } from '../support/caller';
import { Marketplace } from '../support/marketplace';
import { openSocket } from '../support/socket';

jest.setTimeout(240_000);

let postgres;
let store;

beforeAll(async () => {
  [postgres, store] = await Promise.all([startPostgres(), startSeaweed()]);
});
afterAll(async () => {
  postgres?.remove();
  await store?.remove();
});

/** Two processes, each with its own data folder, that start together on a new database. */
function useInstances(settings) {
  const cluster = { servers: [] };
  beforeAll(async () => {
    cluster.databaseUrl = await postgres.createDatabase();
    const env = {
      DATABASE_URL: cluster.databaseUrl,
      ...store.env,
      ...settings,
    };
    cluster.servers = await Promise.all(
      [1, 2].map(() => startServerProcess({ env })),
    );
    const urls = cluster.servers.map(({ url }) => url);
    [cluster.first, cluster.second] = urls.map((url) => new Marketplace(url));
    cluster.both = new PatientMarketplace(...urls);
  });
  afterAll(() => Promise.all(cluster.servers.map((one) => one.remove())));
  return cluster;
}

describe('two instances', () => {
  const cluster = useInstances({ RATE_LIMITS: 'on' });
  let provider;
  let item;

  beforeAll(async () => {
    provider = await cluster.first.openStore();
    item = await cluster.first.listItem(provider);
  });

  test('chat and order events cross between them', async () => {
    const { first, second } = cluster;
    const family = await second.signIn();
    const providerSocket = await openSocket(first, provider);
    const familySocket = await openSocket(second, family);

    const order = await second.book(family, item, await second.days(5, 7));
    expect(await providerSocket.next('order')).toEqual({ id: order.id });
    await first.act(provider, order, 'accept');
    expect(await familySocket.next('notification')).toMatchObject({
      title: 'Request accepted',
    });

    const { id: conversationId } = await ok(
      family.post('/conversations', { orderId: order.id }),
    );
    const texts = ['One', 'Two', 'Three'];
    for (const text of texts)
      familySocket.send('message', {
        conversationId,
        clientId: randomUUID(),
        text,
      });
    for (const text of texts)
      expect(await providerSocket.next('message')).toMatchObject({ text });
    await Promise.all([providerSocket.close(), familySocket.close()]);
  });

  test('a photo uploaded to one is served by the other, under the same rules', async () => {
    const { first, second } = cluster;
    const [cover] = item.photos;
    const here = await first.nobody.get(cover).expect(200);
    const there = await second.nobody.get(cover).expect(200);
    expect(there.body).toEqual(here.body);

    const secret = await first.upload(provider, 'private');
    await new Caller(second, provider).get(secret).expect(200);
    await (await second.signIn()).get(secret).expect(404);
  });

  test('each deadline runs once', async () => {
    const { both } = cluster;
    const family = await both.signIn();
    const days = await both.days(20, 22);
    const orders = await Promise.all(
      Array.from({ length: 20 }, () => both.book(family, item, days)),
    );
    await Promise.all([cluster.first.passHours(25), both.passHours(25)]).catch(
      // The later of the two moves may find the clock ahead of it.
      (error) => expect(error.message).toMatch('only moves forward'),
    );

    await eventually(async () =>
      expect(await cardOf(both, family)).toEqual([0, 0, 0]),
    );
    for (const { id } of orders) {
      const { timeline } = await ok(family.get(`/orders/${id}`));
      expect(timeline.map(({ kind }) => kind)).toEqual(['request', 'expire']);
    }
    const { results } = await ok(family.get('/notifications', { limit: 100 }));
    expect(results.map(({ link }) => link.id).sort()).toEqual(
      orders.map(({ id }) => id).sort(),
    );
  });

  const callAlternately = (parent, count, call) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        call(new Caller(index % 2 ? cluster.first : cluster.second, parent)),
      ),
    );

  test('a tight rate limit holds exactly across them', async () => {
    const { limit } = Allowance.CARDS;
    const answers = await callAlternately(
      await cluster.first.signIn(),
      limit + 10,
      (caller) => caller.post('/payments/intent', {}),
    );
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(10);
  });

  test('the wide rate limit counts the requests to both', async () => {
    const parent = await cluster.first.signIn();
    const ask = (caller) => caller.get('/config');
    // With the polls below, neither instance alone sees as many as the limit.
    for (let sent = 0; sent < Allowance.GENERAL.limit; sent += 50)
      await callAlternately(parent, 50, ask);
    await eventually(async () =>
      expect((await callAlternately(parent, 2, ask)).map(refusal)).toEqual(
        Array(2).fill([429, 'too_many_requests']),
      ),
    );
  });
});

describe('under load', () => {
  const cluster = useInstances();

  test('a rolling restart and a kill lose no acknowledged write', async () => {
    const { both, servers, databaseUrl } = cluster;
    const journeys = await Journeys.open(both);
    await eventually(async () =>
      expect(await cluster.first.now()).toBe(await cluster.second.now()),
    );

    await journeys.during(async () => {
      for (const [server, signal] of [
        [servers[0], 'SIGTERM'],
        [servers[1], 'SIGTERM'],
        [servers[0], 'SIGKILL'],
      ]) {
        for (let sent = 0; sent < 40; sent += 1)
          await once(both.requests, 'sent');
        await server.restart(signal);
      }
    });

    const orders = await journeys.verify();
    expect(orders).toBeGreaterThanOrEqual(12);
    await assertReconciled(servers[0], databaseUrl, orders);
  });
});
