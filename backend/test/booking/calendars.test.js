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
      today: `${YEAR}-06-02`,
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
    start: `${YEAR}-06-${first}`,
    end: `${YEAR}-06-${last}`,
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
      { start: `${YEAR}-06-10`, end: `${YEAR + 9}-01-01` },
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
      start: `${YEAR}-06-10`,
      end: `${YEAR}-06-12`,
    });
    const answer = await customer.get(`/orders/${order.id}/calendar.ics`);
    expect(answer.type).toBe('text/calendar');
    expect(unfold(answer)).toEqual(
      expect.arrayContaining([
        'SUMMARY:Pick up: Travel cot',
        `DTSTART:${YEAR}0610T070000Z`,
        `DTSTART;VALUE=DATE:${YEAR}0612`,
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
