import { sql } from '../../src/common/database/sql';
import { addDays } from '../../src/rules/days';
import { ok } from '../support/caller';
import { YEAR } from '../support/future-year';
import { useServer } from '../support/test-server';

const server = useServer();
const NOTHING = { chargedCents: 0, refundedCents: 0, heldCents: 0 };

let provider;
let customer;

beforeAll(() => server.moveClockTo(`${YEAR}-06-02T10:00:00Z`));

beforeEach(async () => {
  provider = await server.openStore();
  customer = await server.signIn();
});

async function accepted(item, range, extra) {
  return server.act(
    provider,
    await server.book(customer, item, { ...range, ...extra }),
    'accept',
  );
}

describe('a bad range', () => {
  test.each([
    [
      'an impossible date',
      { start: `${YEAR}-06-31`, end: `${YEAR}-07-02` },
      'start',
      /real date/,
    ],
    [
      'a reversed range',
      { start: `${YEAR}-06-12`, end: `${YEAR}-06-10` },
      'end',
      /before the first/,
    ],
    [
      'a range in the past',
      { start: `${YEAR}-06-01`, end: `${YEAR}-06-04` },
      'start',
      /has passed/,
    ],
    [
      '366 days',
      { start: `${YEAR}-07-01`, end: addDays(`${YEAR}-07-01`, 365) },
      'end',
      /365 days/,
    ],
    [
      '541 days ahead',
      {
        start: addDays(`${YEAR}-06-02`, 541),
        end: addDays(`${YEAR}-06-02`, 543),
      },
      'start',
      /540 days/,
    ],
    [
      'fewer days than the minimum',
      { start: `${YEAR}-06-10`, end: `${YEAR}-06-10` },
      'end',
      /minimum rental is 2 days/,
    ],
  ])('%s is refused and holds no money', async (_, range, field, message) => {
    const item = await server.listItem(provider, { minDays: 2 });
    const basket = { itemIds: [item.id], card: 'card_ok' };
    const { paymentIntentId } = await ok(
      customer.post('/payments/intent', {
        ...basket,
        ...(await server.days(5, 7)),
      }),
    );

    for (const path of ['/orders/quote', '/payments/intent', '/orders']) {
      const { status, body } = await customer.post(path, {
        ...basket,
        ...range,
        paymentIntentId,
      });
      expect(status).toBe(400);
      expect(body.errors[field]).toMatch(message);
    }
    expect(await server.ledger(customer)).toMatchObject(NOTHING);
  });

  test('the limits themselves can be booked', async () => {
    const item = await server.listItem(provider);
    const quote = await ok(
      customer.post('/orders/quote', {
        itemIds: [item.id],
        ...(await server.days(540, 904)),
      }),
    );
    expect(quote.days).toBe(365);
  });

  test('items of two stores are refused and hold no money', async () => {
    const itemIds = [
      (await server.listItem(provider)).id,
      (await server.listItem(await server.openStore())).id,
    ];
    const { status, body } = await customer.post('/payments/intent', {
      itemIds,
      ...(await server.days(5, 7)),
      card: 'card_ok',
    });
    expect([status, body.errors.itemIds]).toEqual([
      400,
      'One order holds items of one store only.',
    ]);
    expect(await server.ledger(customer)).toMatchObject(NOTHING);
  });

  test('taken days are named with their item, and free ones offered', async () => {
    const cot = await server.listItem(provider);
    const bath = await server.listItem(provider, { title: 'Baby bath' });
    await accepted(bath, { start: `${YEAR}-06-10`, end: `${YEAR}-06-12` });
    const { status, body } = await customer.post('/orders/quote', {
      itemIds: [cot.id, bath.id],
      start: `${YEAR}-06-12`,
      end: `${YEAR}-06-14`,
    });
    expect([status, body.detail]).toEqual([409, 'Baby bath is booked 12 Jun.']);
    expect(body.alternatives).toEqual([
      { start: `${YEAR}-06-13`, end: `${YEAR}-06-15` },
      { start: `${YEAR}-06-07`, end: `${YEAR}-06-09` },
    ]);
  });
});

test.each([
  ['JPY', { lat: 35.68, lng: 139.69 }, 'Asia/Tokyo', 755, 227],
  ['KWD', { lat: 29.37, lng: 47.98 }, 'Asia/Kuwait', 1255, 377],
])(
  'a store in %s charges whole minor units',
  async (currency, place, zone, pricePerDayCents, serviceFeeCents) => {
    provider = await server.openStore(place);
    const item = await server.listItem(provider, { pricePerDayCents });
    const totalCents = 3 * pricePerDayCents + serviceFeeCents;
    expect(await accepted(item, await server.days(5, 7, zone))).toMatchObject({
      currency,
      serviceFeeCents,
      totalCents,
    });
    expect(await server.ledger(customer)).toMatchObject({
      chargedCents: totalCents,
      heldCents: 2000,
    });
  },
);

test('the database refuses a double booking when the service is bypassed', async () => {
  const item = await server.listItem(provider);
  const booked = await accepted(item, await server.days(5, 7));
  const other = await server.book(customer, item, await server.days(20, 21));
  await expect(
    server.db.run(sql`
      INSERT INTO blocked_ranges ("itemId", start, "end", reason, "orderId")
      VALUES (${item.id}, ${booked.end}::date, ${booked.end}::date + 2, 'order', ${other.id})`),
  ).rejects.toThrow(/one_order_per_item_and_day/);
});

test('5 days extended to 9 at a weekly price cost 10.00 and a fee of 1.00', async () => {
  const item = await server.listItem(provider, { pricePerWeekCents: 2500 });
  const order = await accepted(item, await server.days(5, 9));
  await ok(
    provider.patch(`/items/${item.id}`, {
      pricePerDayCents: 900,
      pricePerWeekCents: 5000,
    }),
  );
  const longer = await server.days(5, 13);

  expect(
    await server.act(customer, order, 'changes/quote', longer),
  ).toMatchObject({ rentalCents: 3500, differenceCents: 1100 });
  await server.act(customer, order, 'changes', longer);
  expect((await server.ledger(customer)).chargedCents).toBe(2750);
  await server.act(provider, order, 'changes/approve');
  expect((await server.ledger(customer)).chargedCents).toBe(3850);
});
