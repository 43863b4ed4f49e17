import { ok } from '../support/caller';
import { YEAR } from '../support/future-year';
import { BERLIN } from '../support/marketplace';
import { useServer } from '../support/test-server';

const server = useServer();

const kmNorth = (km, from = BERLIN) => ({
  lat: from.lat + km / 111.2,
  lng: from.lng,
});
const search = (query, caller = server.nobody) =>
  ok(caller.get('/stores', { ...BERLIN, ...query }));
const titles = async (query) =>
  (await search(query)).results
    .flatMap(({ items }) => items.map(({ title }) => title))
    .sort();
const names = async (query) =>
  (await search(query)).results.map(({ name }) => name);

let near, far, range;

beforeAll(async () => {
  range = await server.days(10, 12);
  near = await server.openStore({ name: 'Near', ...kmNorth(1) });
  far = await server.openStore({ name: 'Far', ...kmNorth(6) });
  await server.listItem(near, { title: 'Travel cot' });
  await server.listItem(near, {
    title: 'Yoyo',
    brand: 'Babyzen',
    category: 'stroller',
    ageBand: '6-12m',
    oldestAgeBand: '3-5y',
    tags: ['mobility'],
    pricePerDayCents: 800,
    salePriceCents: 30000,
  });
  await server.listItem(near, {
    title: '100% cotton "nest" 🍼',
    category: 'other',
    tags: ['play'],
    pricePerDayCents: 200,
    ageBand: '5+',
  });
  await server.listItem(far, {
    title: 'Wooden crib',
    brand: 'Bébé Confort',
    ageBand: '6-12m',
    pricePerDayCents: 100,
    deliveryOffered: true,
  });
  await server.listItem(far, {
    title: 'Double buggy',
    brand: 'Maxi-Cosi',
    category: 'stroller',
    ageBand: '6-12m',
    pricePerDayCents: 900,
  });
  await server.listItem(far, {
    title: 'СТУЛ Straße',
    category: 'high_chair',
    ageBand: '1-3y',
    tags: ['feeding'],
    pricePerDayCents: 400,
  });
});

test('a result has the public store, its distance and its gear with the total', async () => {
  const { results, nextCursor } = await search({ ...range, age: '0-6m' });
  expect(nextCursor).toBeNull();
  expect(results).toEqual([
    {
      id: near.store.id,
      name: 'Near',
      city: 'Berlin',
      publicLat: near.store.publicLat,
      publicLng: near.store.publicLng,
      ratingAvg: 0,
      ratingCount: 0,
      isOwn: false,
      currency: 'EUR',
      distanceKm: expect.closeTo(1, 0),
      matchCount: 1,
      items: [
        {
          id: expect.any(String),
          title: 'Travel cot',
          photoUrl: expect.stringMatching(/^\/media\//),
          category: 'cot',
          brand: null,
          model: null,
          pricePerDayCents: 500,
          totalCents: 1650,
          keepable: false,
        },
      ],
    },
  ]);
});

test('one’s own store is marked', async () => {
  expect((await search({}, near)).results.map(({ isOwn }) => isOwn)).toEqual([
    true,
    false,
  ]);
});

test('distance is measured to the public position', async () => {
  const { publicLat: lat, publicLng: lng } = near.store;
  expect((await search({ lat, lng })).results[0].distanceKm).toBe(0);
});

test.each([
  [{ age: '3-5y' }, ['Yoyo']],
  [{ tags: 'Feeding,mobility' }, ['Yoyo', 'СТУЛ Straße']],
  [{ age: '0-6m', tags: 'mobility' }, []],
  [{ minPrice: 500, maxPrice: 800 }, ['Travel cot', 'Yoyo']],
  [{ category: 'cot', radius: 3 }, ['Travel cot']],
  [{ delivery: true }, ['Wooden crib']],
  [{ keepable: true }, ['Yoyo']],
])('filters by %j', async (query, expected) => {
  expect(await titles(query)).toEqual(expected);
});

test.each([
  ...['pram', 'Buggy', 'strollers', 'a baby stroller'].map((q) => [
    q,
    ['Double buggy', 'Yoyo'],
  ]),
  ...['cot', ' CRIB '].map((q) => [q, ['Travel cot', 'Wooden crib']]),
  ['travel crib', ['Travel cot']],
  ['babyzen pram', ['Yoyo']],
  ['bebe confort', ['Wooden crib']],
  ['maxicosi', ['Double buggy']],
  ['стул strasse', ['СТУЛ Straße']],
  ...['%', '"nest"', '🍼'].map((q) => [q, ['100% cotton "nest" 🍼']]),
  ...['_', '\\', '"', "'; DROP TABLE items; --"].map((q) => [q, []]),
])('the words %j', async (q, expected) => {
  expect(await titles({ q })).toEqual(expected);
});

test('sorts by distance or by price', async () => {
  expect(await names({})).toEqual(['Near', 'Far']);
  expect(await names({ sort: 'price' })).toEqual(['Far', 'Near']);
});

test.each([
  { categories: 'cot,stroller,high_chair' },
  { q: 'cot, stroller, high chair' },
])(
  '%j puts first the store that has them all, with a basket to book',
  async (query) => {
    const [first, second] = (await search({ ...range, ...query })).results;
    expect([first.name, first.basket.missing]).toEqual(['Far', []]);
    expect([second.name, second.basket.missing]).toEqual([
      'Near',
      ['high_chair'],
    ]);

    const customer = await server.signIn();
    const quote = await ok(
      customer.post('/orders/quote', {
        itemIds: first.basket.itemIds,
        ...range,
      }),
    );
    expect(quote.items).toHaveLength(3);
    expect(first.basket.totalCents).toBe(quote.totalCents);
  },
);

test('pins cover the stores beyond the page', async () => {
  const { results, pins } = await search({ limit: 1, include: 'pins' });
  expect(results).toHaveLength(1);
  expect(pins.map(({ name }) => name)).toEqual(['Near', 'Far']);
});

describe('with no results', () => {
  test('hints at the radius that has gear', async () => {
    const query = { category: 'high_chair', include: 'hints' };
    const { hints } = await search({ ...query, radius: 2 });
    expect(hints.range).toBeNull();
    expect(await names({ ...query, radius: hints.radiusKm })).toEqual(['Far']);
    expect(await names({ ...query, radius: hints.radiusKm - 1 })).toEqual([]);
  });

  test('hints at the nearest dates that have gear, once a booking has taken it', async () => {
    const lisbon = { lat: 38.72, lng: -9.14 };
    const days = (first, last) => server.days(first, last, 'Europe/Lisbon');
    const provider = await server.openStore({ name: 'Lisbon', ...lisbon });
    const order = await server.book(
      await server.signIn(),
      await server.listItem(provider),
      await days(5, 11),
    );
    const query = { ...lisbon, ...(await days(10, 12)), include: 'hints' };
    expect(await names(query)).toEqual(['Lisbon']);

    await server.act(provider, order, 'accept');
    expect(await search(query)).toMatchObject({
      results: [],
      hints: { radiusKm: null, range: await days(12, 14) },
    });
  });

  test('has no hint where there is no such gear', async () => {
    expect(
      (await search({ ...range, q: 'trampoline', include: 'hints' })).hints,
    ).toEqual({ radiusKm: null, range: null });
  });
});

test.each([
  ['lat', { lat: 91 }],
  ['lng', { lng: 'east' }],
  ['radius', { radius: 0.5 }],
  ['radius', { radius: 51 }],
  ['tags', { tags: 'sleep,juggling' }],
  ['age', { age: '2y' }],
  ['sort', { sort: 'luck' }],
  ['cursor', { cursor: 'nonsense' }],
  ['q', { q: 'a\0b' }],
  ['end', { start: `${YEAR}-05-01` }],
  ['end', { start: `${YEAR}-05-03`, end: `${YEAR}-05-01` }],
  ['end', { start: `${YEAR}-05-01`, end: `${YEAR + 2}-05-01` }],
  ['start', { start: `${YEAR}-02-30`, end: `${YEAR}-03-01` }],
  ['maxPrice', { minPrice: 500, maxPrice: 100 }],
])('a bad %s is named: %j', async (field, query) => {
  const { status, body } = await server.nobody.get('/stores', {
    ...BERLIN,
    ...query,
  });
  expect([status, Object.keys(body.errors)]).toEqual([400, [field]]);
});

test('a cursor belongs to its sort', async () => {
  const { nextCursor: cursor } = await search({ limit: 1 });
  const { body } = await server.nobody.get('/stores', {
    ...BERLIN,
    cursor,
    sort: 'price',
  });
  expect(Object.keys(body.errors)).toEqual(['cursor']);
});

describe('cities', () => {
  test('are suggested without a session', async () => {
    const { results } = await ok(
      server.nobody.get('/cities', { q: 'münchen' }),
    );
    expect(results[0]).toEqual({
      name: 'Munich',
      region: 'Bavaria',
      country: 'DE',
      lat: 48.13743,
      lng: 11.57549,
    });
  });

  test('name a point and label a map', async () => {
    expect(await ok(near.get('/cities/at', BERLIN))).toMatchObject({
      name: 'Berlin',
      currency: 'EUR',
    });
    const { results } = await ok(
      near.get('/cities/around', { ...BERLIN, radius: 8 }),
    );
    expect(results[0].name).toBe('Berlin');
    expect(results).toContainEqual(
      expect.objectContaining({ name: 'Kreuzberg', isDistrict: true }),
    );
  });
});
