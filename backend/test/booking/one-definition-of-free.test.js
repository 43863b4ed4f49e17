import fc from 'fast-check';
import { rangeObstacle } from '../../../mobile/src/components/calendar/rangeRules';
import { addDays } from '../../src/rules/days';
import { ok } from '../support/caller';
import { YEAR } from '../support/future-year';
import { useServer } from '../support/test-server';
import { DayByDayModel } from './day-by-day-model';

const server = useServer();
const TODAY = `${YEAR}-03-20`;
const dates = ([first, last]) => ({
  start: addDays(TODAY, first),
  end: addDays(TODAY, last),
});

const rangeFrom = (earliest) =>
  fc
    .tuple(fc.integer({ min: earliest, max: 26 }), fc.nat(5))
    .map(([first, more]) => [first, first + more]);
const anyBasket = fc.constantFrom([0], [1], [0, 1]);

const anyWorld = fc.record({
  noticeDays: fc.nat(6),
  away: fc.array(rangeFrom(0), { maxLength: 1 }),
  items: fc.array(
    fc.record({ minDays: fc.constantFrom(1, 1, 3), turnaroundDays: fc.nat(2) }),
    { minLength: 2, maxLength: 2 },
  ),
});

// Orders start from the fourth day on, where the cancellation deadline plays no part.
const anyStep = fc.record({
  kind: fc.constantFrom(
    'request',
    'request',
    'request',
    'accept',
    'accept',
    'change',
    'change',
    'block',
    'unblock',
    'cancel',
  ),
  basket: anyBasket,
  range: rangeFrom(4),
  pick: fc.nat(9),
  probe: rangeFrom(-1),
});

let storesOpened = 0;

async function setUp(world) {
  storesOpened += 1;
  // Far enough apart that a search finds one store only.
  const place = {
    lat: 50 + (storesOpened % 40) * 0.05,
    lng: 9 + Math.floor(storesOpened / 40) * 0.1,
  };
  const provider = await server.openStore(place);
  await ok(
    provider.patch(`/stores/${provider.store.id}`, {
      noticeDays: world.noticeDays,
      away: world.away.map(dates),
    }),
  );
  const photos = [await server.upload(provider)];
  const items = [];
  for (const fields of world.items)
    items.push(await server.listItem(provider, { ...fields, photos }));
  return {
    model: new DayByDayModel(world),
    place,
    provider,
    items,
    customer: await server.signIn(),
  };
}

const succeeds = async (call) => {
  const { status } = await call;
  expect([200, 201, 400, 409]).toContain(status);
  return status < 300;
};

const pickOrder = (model, status, pick) => {
  const orders = model.withStatus(status);
  return orders[pick % orders.length];
};

/** Each step acts on the server and the model, and answers with its outcome. */
const STEPS = {
  async request({ model, customer, items }, { basket, range }) {
    const chosen = basket.map((index) => items[index]);
    if (!model.canBook(basket, range)) {
      const itemIds = chosen.map(({ id }) => id);
      expect(
        await succeeds(
          customer.post('/payments/intent', {
            itemIds,
            ...dates(range),
            card: 'card_ok',
          }),
        ),
      ).toBe(false);
      return 'refused';
    }
    const { id } = await server.book(customer, chosen, dates(range));
    model.orders.push({ id, basket, range, status: 'requested' });
    return 'done';
  },

  async accept({ model, provider }, { pick }) {
    const order =
      pickOrder(model, 'requested', pick) ?? pickOrder(model, 'rejected', pick);
    if (!order) return 'skipped';
    const possible = order.status === 'requested';
    expect(await succeeds(provider.post(`/orders/${order.id}/accept`))).toBe(
      possible,
    );
    if (possible) order.status = 'accepted';
    return possible ? 'done' : 'refused';
  },

  async change({ model, customer, provider }, { pick, range: elsewhere }) {
    const order = pickOrder(model, 'accepted', pick);
    if (!order) return 'skipped';
    const range =
      pick % 2 ? elsewhere : [order.range[0], order.range[0] + pick];
    const possible = model.canChange(order, range);
    if (String(range) !== String(order.range)) {
      const calendar = await ok(
        customer.get(`/orders/${order.id}/availability`),
      );
      expect(!rangeObstacle(calendar, dates(range))).toBe(possible);
    }
    expect(
      await succeeds(
        customer.post(`/orders/${order.id}/changes`, dates(range)),
      ),
    ).toBe(possible);
    if (!possible) return 'refused';
    expect(await server.act(provider, order, 'changes/approve')).toMatchObject(
      dates(range),
    );
    order.range = range;
    return 'done';
  },

  async block({ model, provider, items }, { basket: [index], range }) {
    const possible = model.canBlock(index, range);
    expect(
      await succeeds(
        provider.post(`/items/${items[index].id}/block`, dates(range)),
      ),
    ).toBe(possible);
    if (possible) model.setBlocked(index, range, true);
    return possible ? 'done' : 'refused';
  },

  async unblock({ model, provider, items }, { basket: [index], range }) {
    await ok(provider.post(`/items/${items[index].id}/unblock`, dates(range)));
    model.setBlocked(index, range, false);
    return 'done';
  },

  async cancel({ model, customer }, { pick }) {
    const order = pickOrder(model, 'accepted', pick);
    if (!order) return 'skipped';
    await server.act(customer, order, 'cancel');
    order.status = 'cancelled';
    return 'done';
  },
};

async function expectAgreement(
  { model, customer, provider, items, place },
  { basket, probe },
) {
  const range = dates(probe);
  const itemIds = basket.map((index) => items[index].id);
  const bookable = model.canBook(basket, probe);
  const freeIds = items
    .filter((_, index) => model.canBook([index], probe))
    .map(({ id }) => id);

  const calendar = await ok(
    server.nobody.get('/availability', { itemIds: itemIds.join() }),
  );
  expect(!rangeObstacle(calendar, range)).toBe(bookable);

  const quote = await customer.post('/orders/quote', { itemIds, ...range });
  expect(quote.status === 200).toBe(bookable);
  for (const other of quote.body.alternatives ?? [])
    expect(rangeObstacle(calendar, other)).toBeUndefined();

  if (probe[0] >= 0) {
    const stores = await ok(
      customer.get('/stores', { ...place, radius: 1, ...range }),
    );
    expect(stores.results.length).toBe(Math.min(1, freeIds.length));
    const gear = await ok(
      customer.get(`/stores/${provider.store.id}/items`, {
        ...range,
        onlyFree: true,
      }),
    );
    expect(gear.results.map(({ id }) => id).sort()).toEqual(freeIds.sort());
  }

  const { results } = await ok(
    customer.get('/orders', { role: 'customer', tab: 'upcoming' }),
  );
  const open = [
    ...model.withStatus('requested'),
    ...model.withStatus('accepted'),
  ];
  const states = (orders) =>
    Object.fromEntries(orders.map(({ id, status }) => [id, status]));
  expect(states(results)).toEqual(states(open));
}

test('search, calendar, quote, order, change and accept agree with a day-by-day model', async () => {
  await server.moveClockTo(`${TODAY}T10:00:00Z`);
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(anyWorld),
      fc.array(fc.noBias(anyStep), { minLength: 20, maxLength: 20 }),
      async (world, steps) => {
        const scene = await setUp(world);
        for (const step of steps) {
          outcomes.add(`${step.kind} ${await STEPS[step.kind](scene, step)}`);
          scene.model.rejectDisplaced();
          await expectAgreement(scene, step);
        }
      },
    ),
    { seed: 4, numRuns: 12, endOnFailure: true },
  );

  const wanted = ['request', 'accept', 'change', 'block'].flatMap((kind) => [
    `${kind} done`,
    `${kind} refused`,
  ]);
  expect([...outcomes]).toEqual(expect.arrayContaining(wanted));
}, 240_000);
