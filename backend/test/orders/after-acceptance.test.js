import { sql } from '../../src/common/database/sql';
import { addDays } from '../../src/rules/days';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { refusal, Scene, startAtWinterNoon } from './scene';

const server = useServer();

beforeAll(() => startAtWinterNoon(server));

const short = { days: [1, 3] };

describe('from handover to payout', () => {
  test('the provider is paid 72 hours after the return', async () => {
    const scene = await Scene.accepted(server);
    expect(refusal(await scene.try('provider', 'handover'))).toEqual([
      409,
      'too_early',
    ]);
    await scene.goTo(addDays(scene.order.start, -1), '10:00');
    const photos = [await server.upload(scene.provider, 'private')];
    await scene.act('provider', 'handover', { photos });
    expect((await scene.family.get(photos[0])).status).toBe(200);
    await scene.goTo(scene.order.end);
    await scene.act('provider', 'return');

    await server.passHours(71.9);
    expect(await scene.card()).toEqual([1650, 0, 2000]);
    expect(await ok(scene.provider.get('/orders/earnings'))).toMatchObject({
      pendingCents: 1500,
      paidCents: 0,
    });
    await server.passHours(0.1);
    expect(await scene.card()).toEqual([1650, 0, 0]);
    expect(await scene.paidOut()).toBe(1500);
    expect(await ok(scene.provider.get('/orders/earnings'))).toMatchObject({
      pendingCents: 0,
      paidCents: 1500,
    });

    const order = await scene.seenBy('family');
    expect(order).toMatchObject({
      status: 'completed',
      pickup: null,
      actions: ['rate'],
    });
    expect(order.timeline.map(({ kind }) => kind)).toEqual([
      'request',
      'accept',
      'handover',
      'return',
      'complete',
    ]);
    expect(await scene.titlesTold('family')).toEqual([
      'Request accepted',
      'Pickup tomorrow',
      'Gear handed over',
      'Due back tomorrow',
      'Gear returned',
      'Order completed',
    ]);
  });

  test('turnaround runs from the real return day', async () => {
    const scene = await Scene.active(server, {
      item: { turnaroundDays: 2 },
      days: [1, 9],
    });
    await scene.act('provider', 'return');
    const quote = async (day) =>
      (
        await scene.family.post('/orders/quote', {
          itemIds: [scene.item.id],
          ...(await server.days(day, day)),
        })
      ).status;
    expect([await quote(2), await quote(3)]).toEqual([409, 200]);
  });

  test('a deadline holds even when the sweep has not run', async () => {
    const scene = await Scene.requested(server);
    await server.db.run(
      sql`DELETE FROM deadlines WHERE "subjectId" = ${scene.order.id}`,
    );
    await server.passHours(25);
    const late = await scene.try('provider', 'accept');
    expect([late.status, late.body.order.status]).toEqual([409, 'expired']);
    expect(await scene.card()).toEqual([0, 0, 0]);
  });
});

describe('the deposit hold', () => {
  test('is renewed for as long as it is needed', async () => {
    const scene = await Scene.accepted(server, { days: [20, 21] });
    await server.passHours(19 * 24);
    expect(await scene.card()).toEqual([1100, 0, 2000]);
  });

  test('once lost, it bars extensions and needs a waiver or another card', async () => {
    const scene = await Scene.accepted(server, {
      days: [9, 10],
      card: 'card_later_declined',
    });
    await scene.goTo(scene.order.start);
    expect(await scene.card()).toEqual([1100, 0, 0]);
    expect(await scene.titlesTold('provider')).toContain(
      'Another card is needed',
    );
    const longer = { start: scene.order.start, end: scene.afterEnd(1) };
    expect(refusal(await scene.try('family', 'changes', longer))).toEqual([
      409,
      'deposit_not_held',
    ]);
    expect(refusal(await scene.try('provider', 'handover'))).toEqual([
      409,
      'deposit_not_held',
    ]);

    await scene.act('provider', 'handover', { waiveDeposit: true });
    await scene.act('family', 'card', { card: 'card_ok' });
    expect(await scene.card()).toEqual([1100, 0, 2000]);
    await scene.act('provider', 'return');
  });
});

describe('overdue gear', () => {
  test('is charged by the day, blocks others, and lets the next family go', async () => {
    const scene = await Scene.active(server, short);
    const next = await scene.rival({
      start: scene.afterEnd(3),
      end: scene.afterEnd(4),
    });
    await next.act('provider', 'accept');
    await scene.goTo(scene.afterEnd(2), '12:00');

    expect((await scene.seenBy('family')).overdue).toEqual({
      days: 2,
      cents: 1100,
      waived: false,
    });
    expect(
      (await scene.titlesTold('family')).filter(
        (title) => title === 'Gear is overdue',
      ),
    ).toHaveLength(2);
    expect(await next.titlesTold('family')).toContain(
      'Your gear is late coming back',
    );
    await expect(scene.rival(await server.days(30, 31))).rejects.toThrow(
      /not back/,
    );
    expect(refusal(await next.try('provider', 'handover'))).toEqual([
      409,
      'item_overdue',
    ]);
    expect((await next.act('family', 'release')).cancelledBy).toBe('system');
    expect(await next.card()).toEqual([1100, 1100, 0]);

    expect((await scene.act('provider', 'return')).totalCents).toBe(2750);
    expect(await scene.card()).toEqual([2750, 0, 2000]);
  });

  test('can be waived, and is written off if no card pays', async () => {
    const waived = await Scene.accepted(server, short);
    const unpaid = await Scene.active(server, {
      ...short,
      card: 'card_later_declined',
    });
    await waived.act('provider', 'handover');
    await waived.goTo(waived.afterEnd(1));
    await waived.act('provider', 'return', { waiveOverdue: true });
    expect((await unpaid.act('provider', 'return')).money).toMatchObject({
      owedCents: 550,
      cardNeeded: true,
    });

    await server.passHours(72);
    for (const scene of [waived, unpaid]) {
      expect(await scene.card()).toEqual([1650, 0, 0]);
      expect(await scene.paidOut()).toBe(1500);
    }
  });

  test("the family's report stops the count and stands after 48 hours", async () => {
    const scene = await Scene.active(server, short);
    await scene.goTo(scene.order.end);
    await scene.act('family', 'return-report');
    await server.passHours(48);
    expect(await scene.seenBy('family')).toMatchObject({
      status: 'returned',
      returnedOn: scene.order.end,
      totalCents: 1650,
    });
  });

  test('a disputed report goes to the admin', async () => {
    const scene = await Scene.active(server, short);
    await scene.act('family', 'return-report');
    await scene.act('provider', 'return-report/dispute', {
      note: 'Nothing on the porch.',
    });
    await server.passHours(49);
    expect((await scene.admin('list')).problems.map(({ id }) => id)).toContain(
      scene.order.id,
    );
    expect((await scene.admin('complete')).status).toBe('completed');
    expect(await scene.paidOut()).toBe(1500);
  });

  test('can be reported lost after 7 days', async () => {
    const scene = await Scene.active(server, short);
    const claim = { note: 'No answer for a week.', claimCents: 2000 };
    const next = await scene.rival({
      start: scene.afterEnd(8),
      end: scene.afterEnd(9),
    });
    await next.act('provider', 'accept');
    await scene.goTo(scene.afterEnd(6));
    expect(refusal(await scene.try('provider', 'lost', claim))).toEqual([
      409,
      'too_early',
    ]);
    await scene.goTo(scene.afterEnd(7));
    await scene.act('provider', 'lost', claim);
    await scene.admin('award', { awardCents: 2000 });
    expect(await scene.card()).toEqual([3650, 0, 0]);
    expect(
      (await ok(scene.provider.get(`/items/${scene.item.id}`))).status,
    ).toBe('paused');
    expect((await next.act('family', 'release')).status).toBe('cancelled');

    await ok(
      scene.provider.patch(`/items/${scene.item.id}`, { status: 'active' }),
    );
    expect((await scene.rival(await server.days(5, 6))).order.status).toBe(
      'requested',
    );
  });
});
