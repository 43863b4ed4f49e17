import { ok } from '../support/caller';
import { YEAR } from '../support/future-year';
import { useServer } from '../support/test-server';

const server = useServer();

let provider;
let least;

beforeEach(async () => {
  provider = await server.openStore();
  least = {
    title: 'City stroller',
    category: 'stroller',
    ageBand: '6-12m',
    pricePerDayCents: 800,
    safetyConfirmed: true,
    photos: [await server.upload(provider)],
  };
});

const list = (fields) => provider.post('/items', { ...least, ...fields });
const edit = (item, changes) => provider.patch(`/items/${item.id}`, changes);
const ownItems = async (query) =>
  (await ok(provider.get('/me/items', query))).results;
const shelf = (query) =>
  ok(server.nobody.get(`/stores/${provider.store.id}/items`, query));

test('an item needs only a few fields, and the rest have defaults', async () => {
  const { body } = await list().expect(201);
  expect(await ok(server.nobody.get(`/items/${body.id}`))).toMatchObject({
    ...least,
    status: 'active',
    currency: 'EUR',
    tags: [],
    minDays: 1,
    depositCents: 0,
    creditDays: 7,
    trialOffer: null,
    store: { id: provider.store.id, isOwn: false },
  });
});

test.each([
  ['photos', { photos: [] }],
  ['photos', { photos: ['https://example.com/cot.jpg'] }],
  ['photos', { pendingPhotos: 8 }],
  ['title', { title: 'x'.repeat(81) }],
  ['pricePerDayCents', { pricePerDayCents: 0 }],
  ['safetyConfirmed', { safetyConfirmed: false }],
  ['oldestAgeBand', { oldestAgeBand: '0-6m' }],
  ['expiresOn', { category: 'car_seat', noCrashConfirmed: true }],
  [
    'expiresOn',
    { category: 'car_seat', noCrashConfirmed: true, expiresOn: '2020-01-01' },
  ],
  ['noCrashConfirmed', { category: 'car_seat', expiresOn: `${YEAR}-01-01` }],
  ['description', { description: 'Comes with a Crib-Bumper.' }],
])('a bad %s is named and nothing is saved', async (field, fields) => {
  const { body } = await list(fields).expect(400);
  expect(Object.keys(body.errors)).toEqual([field]);
  expect(await ownItems()).toEqual([]);
});

test('an edit keeps other fields, clears with null and obeys the same rules', async () => {
  const item = await ok(
    list({ minDays: 3, brand: 'Joie', pricePerWeekCents: 4000 }),
  );
  expect(
    await ok(edit(item, { title: 'Buggy', pricePerWeekCents: null })),
  ).toEqual({
    ...item,
    title: 'Buggy',
    pricePerWeekCents: null,
  });
  for (const changes of [
    { photos: [] },
    { title: 'Inclined sleeper' },
    { category: 'car_seat' },
    { status: 'sold' },
  ]) {
    await edit(item, changes).expect(400);
  }
});

test("nobody can use another's item or photo, or list without a store", async () => {
  const item = await ok(list());
  const other = await server.openStore();
  await other.patch(`/items/${item.id}`, { title: 'Mine' }).expect(403);
  await other.delete(`/items/${item.id}`).expect(403);
  await other.post('/items', least).expect(400);
  await list({ photos: [await server.upload(provider, 'private')] }).expect(
    400,
  );
  await (await server.signIn()).post('/items', least).expect(409);
});

test('a walker is refused in Canada', async () => {
  await list({ category: 'walker' }).expect(201);
  provider = await server.openStore({ lat: 43.65, lng: -79.38 });
  const { body } = await list({ category: 'walker' }).expect(400);
  expect(body.code).toBe('gear_refused');
});

test('a failed upload makes a hidden draft, which goes live with its photos', async () => {
  const draft = await ok(list({ photos: [], pendingPhotos: 1 }));
  expect(await ok(edit(draft, { status: 'active' }))).toMatchObject({
    status: 'draft',
  });
  await server.nobody.get(`/items/${draft.id}`).expect(404);
  await provider.get(`/items/${draft.id}`).expect(200);
  expect((await shelf()).results).toEqual([]);

  await ok(edit(draft, { photos: least.photos }));
  expect((await shelf()).results).toMatchObject([
    { id: draft.id, status: 'active' },
  ]);
});

test('an item in an open order can be paused but not deleted', async () => {
  const item = await ok(list());
  const order = await server.book(
    await server.signIn(),
    item,
    await server.days(5, 6),
  );
  await provider.delete(`/items/${item.id}`).expect(409);
  await ok(edit(item, { status: 'paused' }));
  expect(await ok(edit(item, { title: 'Buggy' }))).toMatchObject({
    status: 'paused',
  });
  await server.nobody.get(`/items/${item.id}`).expect(404);

  await server.act(provider, order, 'reject');
  await provider.delete(`/items/${item.id}`).expect(204);
  await provider.get(`/items/${item.id}`).expect(404);
  await edit(item, { status: 'active' }).expect(404);
  await server.nobody.get(item.photos[0]).expect(200);
});

test('the sale preview is what a sale brings, and a sold item stays sold', async () => {
  const terms = { pricePerDayCents: 800, salePriceCents: 30000 };
  const preview = await ok(provider.get('/items/sale-preview', terms));
  expect(preview).toMatchObject({
    days: 7,
    creditCents: 5600,
    keepCents: 24400,
    earningsCents: 30000,
  });

  const item = await ok(list(terms));
  const family = await server.signIn();
  const order = await server.book(family, item, await server.days(0, 6));
  await server.act(provider, order, 'accept');
  await server.act(provider, order, 'handover');
  await server.act(family, order, 'keep', { itemId: item.id });
  expect(await ok(provider.get(`/orders/${order.id}`))).toMatchObject({
    earningsCents: preview.earningsCents,
  });

  await edit(item, { status: 'active' }).expect(409);
  expect(await ownItems({ sold: true })).toMatchObject([{ id: item.id }]);
  expect(await ownItems({ sold: false })).toEqual([]);
});

test("a store's items page, and with dates say what is free and its total", async () => {
  const booked = await ok(list());
  await ok(list({ minDays: 10 }));
  const free = await ok(
    list({ pricePerDayCents: 500, pricePerWeekCents: 2500 }),
  );
  const days = await server.days(5, 13);
  await server.act(
    provider,
    await server.book(await server.signIn(), booked, days),
    'accept',
  );

  const first = await shelf({ ...days, limit: 2 });
  const second = await shelf({ ...days, cursor: first.nextCursor });
  expect(
    [...first.results, ...second.results].map((item) => item.free),
  ).toEqual([true, false, false]);
  expect((await shelf({ ...days, onlyFree: true })).results).toMatchObject([
    { id: free.id, price: { rentalCents: 3500, totalCents: 3850 } },
  ]);
  await server.nobody
    .get(`/stores/${provider.store.id}/items`, {
      start: days.end,
      end: days.start,
    })
    .expect(400);
});

test('brands and models are suggested in their commonest spelling', async () => {
  await ok(list({ brand: 'Zébulon', model: 'Trek 2' }));
  await ok(list({ brand: 'Zébulon', model: 'Trek 2' }));
  await ok(list({ brand: 'ZEBULON', model: 'trek-2' }));
  await ok(list({ brand: 'Zebra', status: 'paused' }));
  const suggest = async (query) =>
    (await ok(provider.get('/brands', query))).results;

  expect(await suggest({ q: ' ZEB' })).toEqual([
    { brand: 'Zébulon', model: null },
  ]);
  expect(await suggest({ brand: 'zebulon' })).toMatchObject([
    { model: 'Trek 2' },
  ]);
  expect(await suggest({ q: 'baby bjo' })).toMatchObject([
    { brand: 'BabyBjörn' },
  ]);
});
