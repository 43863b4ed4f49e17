import { sql } from '../../src/common/database/sql';
import { ok } from '../support/caller';
import { BERLIN } from '../support/marketplace';
import { useServer } from '../support/test-server';

const server = useServer();

const TOKYO = { lat: 35.68, lng: 139.76 };
const FIELDS = {
  name: 'Little Lenders',
  address: 'Example Street 1',
  lat: 52.52123,
  lng: 13.40567,
};

async function draftStore(fields) {
  const owner = await server.signIn();
  const store = await ok(owner.post('/stores', { ...FIELDS, ...fields }));
  return { owner, store, path: `/stores/${store.id}` };
}

const payoutPage = async (owner, path) =>
  new URL((await ok(owner.post(`${path}/payout-link`))).url).pathname;

test('a store is a hidden draft until payout onboarding is complete', async () => {
  const { owner, store, path } = await draftStore({ name: '<b>Ana</b> & Co' });
  expect(store).toMatchObject({
    status: 'draft',
    payoutStatus: 'not_started',
    city: 'Berlin',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
  });
  await server.nobody.get(path).expect(404);
  await owner.patch(path, { status: 'active' }).expect(409);

  const page = await payoutPage(owner, path);
  const form = await server.nobody.get(page).expect('Content-Type', /html/);
  expect(form.text).toContain('&lt;b&gt;Ana&lt;/b&gt; &amp; Co');
  expect((await server.nobody.get(`${path}/payout-return`)).text).toContain(
    'not set up yet',
  );
  expect(await ok(owner.get('/me/store'))).toMatchObject({
    payoutStatus: 'pending',
  });

  await server.nobody.post(page).expect(200);
  expect(await ok(server.nobody.get(path))).toMatchObject({ status: 'active' });

  await ok(owner.patch(path, { status: 'paused' }));
  await server.nobody.post(page).expect(200);
  expect(await ok(owner.get('/me/store'))).toMatchObject({
    status: 'paused',
    payoutStatus: 'ready',
  });
});

test.each([
  [
    'the return address',
    ({ path }) => server.nobody.get(`${path}/payout-return`),
  ],
  ['a status refresh', ({ owner }) => owner.get('/me/store')],
])(
  'onboarding finished at the gateway is found through %s',
  async (_, visit) => {
    const draft = await draftStore();
    const token = (await payoutPage(draft.owner, draft.path)).split('/').at(-1);
    await server.db.run(
      sql`UPDATE sandbox_accounts SET ready = true WHERE "linkToken" = ${token}`,
    );
    await visit(draft).expect(200);
    expect(await ok(server.nobody.get(draft.path))).toMatchObject({
      status: 'active',
    });
  },
);

test('the public never sees the exact position, the address or the payout account', async () => {
  const provider = await server.openStore(FIELDS);
  const item = await server.listItem(provider);
  const { id } = provider.store;
  for (const path of [
    `/stores/${id}`,
    `/stores/${id}/items`,
    `/items/${item.id}`,
  ]) {
    const { text } = await server.nobody.get(path).expect(200);
    expect(text).not.toMatch(
      /52\.52123|13\.40567|Example Street|payoutAccountId/,
    );
  }
});

test('a user has one store, even with two requests at once', async () => {
  const owner = await server.signIn();
  await owner.get('/me/store').expect(404);
  const answers = await Promise.all([
    owner.post('/stores', FIELDS),
    owner.post('/stores', FIELDS),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('only the owner edits a store, and only the given fields change', async () => {
  const { owner, store, path } = await draftStore({
    bio: 'Twins.',
    noticeDays: 2,
  });
  const stranger = await server.signIn();
  await stranger.patch(path, { name: 'Mine' }).expect(403);
  await stranger.post(`${path}/payout-link`).expect(403);

  const away = [await server.days(5, 6)];
  const changes = {
    handoverTime: '7:30',
    away,
    currency: 'USD',
    ratingAvg: 5,
    name: null,
  };
  expect(await ok(owner.patch(path, changes))).toEqual({
    ...store,
    handoverTime: '07:30',
    away,
  });
});

test.each([
  ['name', { name: '  ' }],
  ['noticeDays', { noticeDays: 15 }],
  ['handoverTime', { handoverTime: '24:00' }],
  ['lng', { lat: 1 }],
  ['away', { away: [{ start: '2031-05-02', end: '2031-05-01' }] }],
  ['away.0.end', { away: [{ start: '2031-02-01', end: '2031-02-30' }] }],
])('a bad %s is named', async (field, changes) => {
  const { owner, path } = await draftStore();
  const { body } = await owner.patch(path, changes).expect(400);
  expect(Object.keys(body.errors)).toEqual([field]);
});

test('the currency follows the pin until the store has items', async () => {
  const provider = await server.openStore();
  const path = `/stores/${provider.store.id}`;
  expect(await ok(provider.patch(path, TOKYO))).toMatchObject({
    currency: 'JPY',
    timeZone: 'Asia/Tokyo',
    payoutStatus: 'not_started',
  });
  expect(await server.listItem(provider)).toMatchObject({ currency: 'JPY' });

  const { body } = await provider.patch(path, BERLIN).expect(400);
  expect(body.code).toBe('currency_fixed');
  await provider.patch(path, { lat: 34.69, lng: 135.5 }).expect(200);
});

test('the answer rate and time show from the third request on', async () => {
  const provider = await server.openStore();
  const item = await server.listItem(provider);
  const answers = async () =>
    (await ok(server.nobody.get(`/stores/${provider.store.id}`))).answers;
  const ask = async (day) =>
    server.book(await server.signIn(), item, await server.days(day, day));
  await server.passHours(1);

  const [first, second] = [await ask(10), await ask(12), await ask(14)];
  await server.passHours(1);
  await server.act(provider, first, 'accept');
  await server.passHours(2);
  await server.act(provider, second, 'reject');
  expect(await answers()).toBeNull();

  await server.passHours(24);
  expect(await answers()).toEqual({
    requests: 3,
    ratePercent: 67,
    typicalMinutes: 120,
  });
});
