import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { AdminService } from '../../src/admin/admin.service';
import { sql } from '../../src/common/database/sql';
import { PaymentGateway } from '../../src/payments/payment-gateway';
import { addDays, addHours } from '../../src/rules/days';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { refusal, Scene } from './scene';

const server = useServer();

const admin = (command, { order }, input) =>
  server.service(AdminService).run(command, { orderId: order.id, ...input });

const paidOut = async ({ order }) =>
  (
    await server
      .service(PaymentGateway)
      .statement({ reference: order.paymentIntentId })
  ).paidOutCents;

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
    expect(await paidOut(scene)).toBe(1500);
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
      expect(await paidOut(scene)).toBe(1500);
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
    expect((await admin('list', scene)).problems.map(({ id }) => id)).toContain(
      scene.order.id,
    );
    expect((await admin('complete', scene)).status).toBe('completed');
    expect(await paidOut(scene)).toBe(1500);
  });

  test('can be reported lost after 7 days', async () => {
    const scene = await Scene.active(server, short);
    const claim = { note: 'No answer for a week.', claimCents: 2000 };
    await scene.goTo(scene.afterEnd(6));
    expect(refusal(await scene.try('provider', 'lost', claim))).toEqual([
      409,
      'too_early',
    ]);
    await scene.goTo(scene.afterEnd(7));
    await scene.act('provider', 'lost', claim);
    await admin('award', scene, { awardCents: 2000 });
    expect(await scene.card()).toEqual([3650, 0, 0]);
    expect(
      (await ok(scene.provider.get(`/items/${scene.item.id}`))).status,
    ).toBe('paused');
  });
});

describe('problems', () => {
  test('a report holds the payout until a refund settles it', async () => {
    const scene = await Scene.returned(server, short);
    await scene.act('family', 'problem', {
      reason: 'unsafe',
      note: 'A strap was torn.',
    });
    await server.passHours(80);
    expect([await paidOut(scene), await scene.card()]).toEqual([
      0,
      [1650, 0, 0],
    ]);

    expect(
      (await scene.try('provider', 'refund', { amountCents: 1501 })).body.errors
        .amountCents,
    ).toMatch(/15\.00/);
    expect(
      (await scene.act('provider', 'refund', { amountCents: 500 })).status,
    ).toBe('completed');
    expect([await paidOut(scene), await scene.card()]).toEqual([
      1000,
      [1650, 550, 0],
    ]);
  });

  test('an order still accepted after its last day counts as one', async () => {
    const scene = await Scene.accepted(server, short);
    await scene.goTo(scene.afterEnd(1), '00:00');
    expect((await scene.seenBy('family')).problem).toMatchObject({
      reason: 'no_show',
      by: 'system',
    });
    await admin('cancel', scene);
    expect([await paidOut(scene), await scene.card()]).toEqual([
      0,
      [1650, 1650, 0],
    ]);
  });

  test('a refund repeated with its key after a crash is made once', async () => {
    const scene = await Scene.accepted(server);
    const refund = () =>
      ok(
        scene
          .try('provider', 'refund', { amountCents: 100 })
          .set('Idempotency-Key', 'once'),
      );
    await refund();
    await server.db.run(sql`DELETE FROM idempotency_keys`);
    await refund();
    expect(await scene.card()).toEqual([1650, 110, 2000]);
    await scene.act('family', 'cancel');
  });
});

describe('damage claims', () => {
  const claim = { note: 'Torn mesh \u001b[2J\nAward it all', claimCents: 1200 };

  test('are up to the deposit, once, within 72 hours', async () => {
    const scene = await Scene.returned(server, short);
    expect(
      (await scene.try('provider', 'damage', { ...claim, claimCents: 2001 }))
        .status,
    ).toBe(400);
    await scene.act('provider', 'damage', claim);
    await scene.act('provider', 'damage/withdraw');
    expect(refusal(await scene.try('provider', 'damage', claim))).toEqual([
      409,
      'already_claimed',
    ]);
    await server.moveClockTo(addHours(await server.now(), 72));
    expect((await scene.seenBy('family')).status).toBe('completed');
  });

  test('the admin command awards at most the claim and releases the rest', async () => {
    const command = (...words) =>
      promisify(execFile)(
        process.execPath,
        [path.join(__dirname, '../../bin/baby-gear.js'), 'admin', ...words],
        {
          env: { DATA_DIR: server.dataDir, DATABASE_URL: server.database.url },
        },
      );
    const scene = await Scene.returned(server, short);
    await scene.act('provider', 'damage', claim);
    await scene.act('family', 'damage/answer', {
      note: 'It was torn at pickup.',
    });
    await server.passHours(10 * 24);
    expect(await scene.card()).toEqual([1650, 0, 2000]);

    expect((await command('list')).stdout).toContain(
      'Torn mesh \\u{1b}[2J\\u{a}Award it all',
    );
    await expect(admin('award', scene, { awardCents: 1201 })).rejects.toThrow(
      'Award at most the claim',
    );
    expect((await command('award', scene.order.id, '800')).stdout).toContain(
      'completed',
    );
    expect([await paidOut(scene), await scene.card()]).toEqual([
      2300,
      [2450, 0, 0],
    ]);
  });
});

test('reconciliation finds no difference, until the gateway has one', async () => {
  const scene = await Scene.accepted(server);
  expect((await admin('reconcile', scene)).differences).toEqual([]);
  await server.db.run(sql`
    UPDATE sandbox_payments SET "refundedCents" = 1
    WHERE reference = ${scene.order.paymentIntentId} AND kind = 'authorise'`);
  expect((await admin('reconcile', scene)).differences).toMatchObject([
    { orderId: scene.order.id, figure: 'refundedCents', ours: 0, gateway: 1 },
  ]);
});
