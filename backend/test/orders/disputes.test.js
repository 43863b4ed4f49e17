import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from '../../src/common/database/sql';
import { addHours } from '../../src/rules/days';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { refusal, Scene, startAtWinterNoon } from './scene';

const server = useServer();

beforeAll(() => startAtWinterNoon(server));

const short = { days: [1, 3] };

describe('problems', () => {
  test('a report holds the payout until a refund settles it', async () => {
    const scene = await Scene.returned(server, short);
    await scene.act('family', 'problem', {
      reason: 'unsafe',
      note: 'A strap was torn.',
    });
    await server.passHours(80);
    expect([await scene.paidOut(), await scene.card()]).toEqual([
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
    expect([await scene.paidOut(), await scene.card()]).toEqual([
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
    await scene.admin('cancel');
    expect([await scene.paidOut(), await scene.card()]).toEqual([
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
    await expect(scene.admin('award', { awardCents: 1201 })).rejects.toThrow(
      'Award at most the claim',
    );
    expect((await command('award', scene.order.id, '800')).stdout).toContain(
      'completed',
    );
    expect([await scene.paidOut(), await scene.card()]).toEqual([
      2300,
      [2450, 0, 0],
    ]);
  });
});

test('reconciliation finds no difference, until the gateway has one', async () => {
  const scene = await Scene.accepted(server);
  expect((await scene.admin('reconcile')).differences).toEqual([]);
  await server.db.run(sql`
    UPDATE sandbox_payments SET "refundedCents" = 1
    WHERE reference = ${scene.order.paymentIntentId} AND kind = 'authorise'`);
  expect((await scene.admin('reconcile')).differences).toMatchObject([
    { orderId: scene.order.id, figure: 'refundedCents', ours: 0, gateway: 1 },
  ]);
});
