import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { trialFixtures } from './trial-fixtures';

const server = useServer();
const { listStroller, request, rent, read } = trialFixtures(server);

// A week at 8.00 with its fee.
const WEEK = 6160;

const keep = ({ family, order, item }, body) =>
  family.post(`/orders/${order.id}/keep`, { itemId: item.id, ...body });
const ledger = ({ family }) => server.ledger(family);
const orderOf = ({ family, order }) => ok(family.get(`/orders/${order.id}`));
const statusOf = async ({ provider, item }) =>
  (await ok(provider.get(`/items/${item.id}`))).status;

beforeAll(async () =>
  server.moveClockTo(`${(await server.days(1, 1)).start}T11:00:00Z`),
);

test('keeping charges the price less the credit, sells the item and pays the provider', async () => {
  const rental = await rent();
  const order = await ok(keep(rental));

  expect(order.status).toBe('completed');
  expect(order.items[0].kept).toMatchObject({
    creditCents: 5600,
    chargeCents: 24_400,
    refundCents: 0,
    depositCents: 5000,
  });
  expect(await ledger(rental)).toEqual({
    chargedCents: WEEK + 24_400,
    refundedCents: 0,
    heldCents: 0,
  });
  expect(await statusOf(rental)).toBe('sold');
  expect(await read(rental)).toMatchObject({
    outcome: 'keep',
    next: null,
    candidates: [{ stage: 'kept', keepCents: 24_400 }],
  });

  const sold = await ok(rental.provider.get(`/orders/${order.id}`));
  expect(sold.money.paidOutCents).toBe(30_000);
  const { results } = await ok(rental.provider.get('/notifications'));
  expect(results[0].body).toContain('€244.00');
});

test('the credit stops at half the sale price', async () => {
  const rental = await rent({ fields: { salePriceCents: 8000 } });
  await server.passHours(6 * 24);
  await ok(keep(rental));
  expect(await ledger(rental)).toEqual({
    chargedCents: WEEK + 4000,
    refundedCents: 0,
    heldCents: 0,
  });
});

test('one item of a basket is kept while the other stays on rent', async () => {
  const provider = await server.openStore();
  const items = [await listStroller(provider), await server.listItem(provider)];
  const rental = await rent({ provider, items });
  const order = await ok(keep(rental));

  expect(order).toMatchObject({ status: 'active', depositCents: 2000 });
  expect(await ledger(rental)).toEqual({
    chargedCents: WEEK + 3850 + 24_400,
    refundedCents: 0,
    heldCents: 2000,
  });

  const refused = await keep({ ...rental, item: items[1] });
  expect([refused.status, refused.body.code]).toEqual([409, 'not_for_sale']);
  await server.act(provider, order, 'return');
  expect(await statusOf(rental)).toBe('sold');
  expect((await read(rental)).candidates).toMatchObject([{ stage: 'kept' }]);
});

test('after an extension, rent past today and past the credit comes back with its fee', async () => {
  const rental = await rent();
  await server.act(
    rental.family,
    rental.order,
    'changes',
    await server.days(0, 13),
  );
  await server.act(rental.provider, rental.order, 'changes/approve');
  await server.passHours(8 * 24);
  await ok(keep(rental));
  // Nine of fourteen days were used.
  expect(await ledger(rental)).toEqual({
    chargedCents: 2 * WEEK + 24_400,
    refundedCents: 5 * 880,
    heldCents: 0,
  });
});

test('with a weekly price, the credit is a share of the rent really paid', async () => {
  const rental = await rent({
    fields: { pricePerDayCents: 500, pricePerWeekCents: 2500 },
    days: [0, 8],
  });
  const { items } = await ok(keep(rental));
  // Seven ninths of 35.00.
  expect(items[0].kept.creditCents).toBe(2722);
  expect(await ledger(rental)).toEqual({
    chargedCents: 3850 + 27_278,
    refundedCents: 778 + 78,
    heldCents: 0,
  });
});

test('overdue days are added with their fee, and a sum that has moved is not charged', async () => {
  const rental = await rent();
  await server.passHours(8 * 24);

  const stale = await keep(rental, { expectedChargeCents: 24_400 });
  expect([stale.status, stale.body.code]).toEqual([409, 'price_changed']);
  await ok(keep(rental, { expectedChargeCents: 24_400 + 1760 }));
  expect(await ledger(rental)).toEqual({
    chargedCents: WEEK + 24_400 + 1760,
    refundedCents: 0,
    heldCents: 0,
  });
});

test('a double tap charges once, with or without an idempotency key', async () => {
  const plain = await rent();
  const answers = await Promise.all([keep(plain), keep(plain)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);

  const keyed = await rent();
  const tap = () => keep(keyed).set('Idempotency-Key', 'one-tap');
  await Promise.all([tap(), tap()]);
  expect((await tap()).status).toBe(200);

  for (const rental of [plain, keyed])
    expect((await ledger(rental)).chargedCents).toBe(WEEK + 24_400);
});

test('a declined card changes nothing, and another card then works', async () => {
  const rental = await rent({ fields: { depositCents: 0 } });
  await server.act(rental.family, rental.order, 'card', {
    card: 'card_declined',
  });
  const before = await ledger(rental);

  expect((await keep(rental)).status).toBe(402);
  expect(await ledger(rental)).toEqual(before);
  expect(await statusOf(rental)).toBe('active');
  expect(await read(rental)).toMatchObject({
    outcome: null,
    candidates: [{ stage: 'trying', reserved: true }],
  });

  await server.act(rental.family, rental.order, 'card', { card: 'card_ok' });
  await ok(keep(rental));
  expect((await ledger(rental)).chargedCents).toBe(WEEK + 24_400);
});

/** Starts both calls, the first a moment ahead, and answers with their statuses in the given order. */
async function race(calls, reversed) {
  const started = (reversed ? calls.toReversed() : calls).map((call) =>
    call.then(({ status }) => status),
  );
  return Promise.all(reversed ? started.toReversed() : started);
}

test.each([false, true])(
  'of keeping and a return, exactly one happens (return first: %s)',
  async (reversed) => {
    const rental = await rent();
    const [kept, returned] = await race(
      [keep(rental), rental.provider.post(`/orders/${rental.order.id}/return`)],
      reversed,
    );

    expect([kept, returned].sort()).toEqual([200, 409]);
    const isKept = kept === 200;
    expect((await orderOf(rental)).status).toBe(
      isKept ? 'completed' : 'returned',
    );
    expect(await statusOf(rental)).toBe(isKept ? 'sold' : 'active');
    expect((await ledger(rental)).chargedCents).toBe(
      isKept ? WEEK + 24_400 : WEEK,
    );
  },
);

test.each([false, true])(
  'of keeping and accepting another family, exactly one happens (accept first: %s)',
  async (reversed) => {
    const rental = await rent({ trial: false });
    const later = await request({
      provider: rental.provider,
      items: [rental.item],
      days: [10, 12],
      trial: false,
    });
    const [kept, accepted] = await race(
      [keep(rental), rental.provider.post(`/orders/${later.order.id}/accept`)],
      reversed,
    );

    expect([kept, accepted].sort()).toEqual([200, 409]);
    const isKept = kept === 200;
    expect((await orderOf(later)).status).toBe(
      isKept ? 'rejected' : 'accepted',
    );
    expect((await ledger(rental)).chargedCents).toBe(
      isKept ? WEEK + 24_400 : WEEK,
    );
    expect(await ledger(later)).toEqual({
      chargedCents: isKept ? 0 : 2640,
      refundedCents: 0,
      heldCents: isKept ? 0 : 5000,
    });
  },
);

test('a later booking bars keeping, and the quote says so beforehand', async () => {
  const later = await request({ days: [10, 12], trial: false });
  await server.act(later.provider, later.order, 'accept');
  const family = await server.signIn();
  const quote = await ok(
    family.post('/orders/quote', {
      itemIds: [later.item.id],
      ...(await server.days(0, 6)),
      trial: true,
    }),
  );
  expect(quote.items[0].keep.blocked).toBe(true);

  const rental = await rent({
    family,
    provider: later.provider,
    items: [later.item],
  });
  const [candidate] = (await read(rental)).candidates;
  expect(candidate).toMatchObject({ barred: true, keepCents: null });
  expect(candidate.actions).not.toContain('keep');
  expect((await keep(rental)).body.code).toBe('booked_later');
});

test('the sale price is the one at checkout, whatever the provider asks now', async () => {
  const rental = await rent();
  await ok(
    rental.provider.patch(`/items/${rental.item.id}`, {
      salePriceCents: 45_000,
      creditDays: 1,
    }),
  );
  await ok(keep(rental));
  expect((await ledger(rental)).chargedCents).toBe(WEEK + 24_400);
});

test('only the family can keep, only after handover, and only what is for sale', async () => {
  const waiting = await request();
  await server.act(waiting.provider, waiting.order, 'accept');
  expect((await keep(waiting)).body.code).toBe('wrong_state');

  const rental = await rent({ fields: { salePriceCents: undefined } });
  expect((await keep(rental)).body).toMatchObject({
    status: 409,
    code: 'not_for_sale',
  });
  expect((await keep({ ...rental, family: rental.provider })).status).toBe(403);
  expect((await ledger(rental)).chargedCents).toBe(WEEK);
});
