import { sql } from '../../src/common/database/sql';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';

const server = useServer();
const NOTHING = { chargedCents: 0, refundedCents: 0, heldCents: 0 };

let provider;
let customer;

beforeAll(() => server.moveClockTo('2031-06-02T10:00:00Z'));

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
      { start: '2031-06-31', end: '2031-07-02' },
      'start',
      /real date/,
    ],
    [
      'a reversed range',
      { start: '2031-06-12', end: '2031-06-10' },
      'end',
      /before the first/,
    ],
    [
      'a range in the past',
      { start: '2031-06-01', end: '2031-06-04' },
      'start',
      /has passed/,
    ],
    ['366 days', { start: '2031-07-01', end: '2032-06-30' }, 'end', /365 days/],
    [
      '541 days ahead',
      { start: '2032-11-24', end: '2032-11-26' },
      'start',
      /540 days/,
    ],
    [
      'fewer days than the minimum',
      { start: '2031-06-10', end: '2031-06-10' },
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
    await accepted(bath, { start: '2031-06-10', end: '2031-06-12' });
    const { status, body } = await customer.post('/orders/quote', {
      itemIds: [cot.id, bath.id],
      start: '2031-06-12',
      end: '2031-06-14',
    });
    expect([status, body.detail]).toEqual([409, 'Baby bath is booked 12 Jun.']);
    expect(body.alternatives).toEqual([
      { start: '2031-06-13', end: '2031-06-15' },
      { start: '2031-06-07', end: '2031-06-09' },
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

describe('the calendar', () => {
  test('shows anyone the taken days, but no order and no request', async () => {
    const item = await server.listItem(provider, {
      turnaroundDays: 1,
      minDays: 2,
    });
    await accepted(item, await server.days(5, 7));
    await server.book(customer, item, await server.days(20, 22));

    const calendar = await ok(
      server.nobody.get(`/items/${item.id}/availability`),
    );
    expect(calendar).toMatchObject({
      today: '2031-06-02',
      minDays: 2,
      timeZone: 'Europe/Berlin',
    });
    expect(calendar.taken).toEqual([
      { ...(await server.days(4, 4)), reason: 'turnaround', itemId: item.id },
      { ...(await server.days(5, 7)), reason: 'booked', itemId: item.id },
      { ...(await server.days(8, 8)), reason: 'turnaround', itemId: item.id },
    ]);
  });

  test("of a paused item is its owner's alone", async () => {
    const item = await server.listItem(provider);
    await ok(provider.patch(`/items/${item.id}`, { status: 'paused' }));
    expect((await customer.get(`/items/${item.id}/availability`)).status).toBe(
      404,
    );
    expect((await provider.get(`/items/${item.id}/availability`)).status).toBe(
      200,
    );
  });

  test("of an order leaves out its own days, and is its two sides' alone", async () => {
    const item = await server.listItem(provider, { turnaroundDays: 1 });
    const order = await accepted(item, await server.days(1, 4));
    const path = `/orders/${order.id}/availability`;
    expect(await ok(customer.get(path))).toMatchObject({
      taken: [],
      startFixed: true,
      firstEnd: order.end,
    });
    expect((await (await server.signIn()).get(path)).status).toBe(404);
  });
});

describe('blocks', () => {
  const spansOf = ({ spans }) =>
    spans.map(
      ({ kind, start, end }) => `${kind} ${start.slice(8)}-${end.slice(8)}`,
    );
  const june = (first, last) => ({
    start: `2031-06-${first}`,
    end: `2031-06-${last}`,
  });

  test('join their neighbours, and any part can be opened again', async () => {
    const { id } = await server.listItem(provider);
    await ok(provider.post(`/items/${id}/block`, june(10, 12)));
    expect(
      spansOf(await ok(provider.post(`/items/${id}/block`, june(13, 20)))),
    ).toEqual(['blocked 10-20']);
    expect(
      spansOf(await ok(provider.post(`/items/${id}/unblock`, june(14, 15)))),
    ).toEqual(['blocked 10-13', 'blocked 16-20']);
  });

  test('cannot cover booked days, and unblocking frees none', async () => {
    const item = await server.listItem(provider);
    await accepted(item, june(10, 12));
    const { status, body } = await provider.post(
      `/items/${item.id}/block`,
      june(12, 20),
    );
    expect([status, body.detail]).toEqual([
      409,
      expect.stringContaining('booked 10 Jun – 12 Jun'),
    ]);
    expect(
      spansOf(
        await ok(provider.post(`/items/${item.id}/unblock`, june(10, 20))),
      ),
    ).toEqual(['booked 10-12']);
  });

  test('reject the request under them and release its money', async () => {
    const item = await server.listItem(provider);
    const under = await server.book(customer, item, june(10, 12));
    await server.book(await server.signIn(), item, june(14, 15));
    expect(
      spansOf(await ok(provider.post(`/items/${item.id}/block`, june(12, 13)))),
    ).toEqual(['blocked 12-13', 'requested 14-15']);
    expect((await ok(customer.get(`/orders/${under.id}`))).status).toBe(
      'rejected',
    );
    expect(await server.ledger(customer)).toMatchObject(NOTHING);
  });

  test("are the owner's alone, and lie in the bookable future", async () => {
    const { id } = await server.listItem(provider);
    for (const path of ['block', 'unblock'])
      expect(
        (await customer.post(`/items/${id}/${path}`, june(10, 12))).status,
      ).toBe(403);
    expect((await customer.get(`/items/${id}/schedule`)).status).toBe(403);
    for (const range of [
      june(12, 10),
      june('01', 10),
      { start: '2031-06-10', end: '2040-01-01' },
    ]) {
      expect((await provider.post(`/items/${id}/block`, range)).status).toBe(
        400,
      );
    }
  });
});

describe('the calendar file', () => {
  const unfold = ({ text }) => text.replace(/\r\n[\t ]/g, '').split('\r\n');

  test('holds the handover in store time, the last day and the address', async () => {
    const order = await accepted(await server.listItem(provider), {
      start: '2031-06-10',
      end: '2031-06-12',
    });
    const answer = await customer.get(`/orders/${order.id}/calendar.ics`);
    expect(answer.type).toBe('text/calendar');
    expect(unfold(answer)).toEqual(
      expect.arrayContaining([
        'SUMMARY:Pick up: Travel cot',
        'DTSTART:20310610T070000Z',
        'DTSTART;VALUE=DATE:20310612',
        'LOCATION:Example Street 1',
      ]),
    );
  });

  test("keeps users' text as text", async () => {
    const item = await server.listItem(provider, {
      title: 'Cot; blue, \\ END:VEVENT',
    });
    const order = await accepted(item, await server.days(5, 7));
    const lines = unfold(
      await provider.get(`/orders/${order.id}/calendar.ics`),
    );
    expect(lines).toContain(
      'SUMMARY:Hand over: Cot\\; blue\\, \\\\ END:VEVENT',
    );
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(2);
  });

  test('is refused before acceptance and to strangers', async () => {
    const order = await server.book(
      customer,
      await server.listItem(provider),
      await server.days(5, 7),
    );
    const path = `/orders/${order.id}/calendar.ics`;
    expect((await customer.get(path)).status).toBe(409);
    await server.act(provider, order, 'accept');
    expect((await (await server.signIn()).get(path)).status).toBe(404);
  });
});

describe('the schedule', () => {
  test('pages through the items', async () => {
    const ids = [];
    for (const title of ['Cot', 'Bath', 'Gate'])
      ids.push((await server.listItem(provider, { title })).id);
    const first = await ok(provider.get('/schedule', { limit: 2 }));
    const second = await ok(
      provider.get('/schedule', { limit: 2, cursor: first.nextCursor }),
    );
    expect(
      [...first.results, ...second.results].map(({ id }) => id).sort(),
    ).toEqual(ids.sort());
    expect((await customer.get('/schedule')).status).toBe(404);
  });

  test('puts overdue gear, returns and handovers on top', async () => {
    for (const [title, first, last] of [
      ['Leaving', 2, 4],
      ['Coming back', 0, 2],
      ['Late', 0, 0],
      ['Next week', 9, 10],
    ]) {
      const order = await accepted(
        await server.listItem(provider, { title }),
        await server.days(first, last),
      );
      if (first === 0) await server.act(provider, order, 'handover');
    }
    await server.passHours(48);

    const { due } = await ok(provider.get('/schedule'));
    expect(
      due.map(({ titles, step, daysLate }) => [titles[0], step, daysLate]),
    ).toEqual([
      ['Late', 'overdue', 2],
      ['Coming back', 'return', 0],
      ['Leaving', 'handover', 0],
    ]);
  });
});
