import fc from 'fast-check';
import { AdminService } from '../../src/admin/admin.service';
import { sql } from '../../src/common/database/sql';
import { ACTION_ROUTES } from '../../src/orders/action-routes';
import {
  PaymentDeclined,
  PaymentGateway,
} from '../../src/payments/payment-gateway';
import { addDays } from '../../src/rules/days';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { cardOf } from './scene';

const server = useServer({ LOG_LEVEL: 'silent' });

const SEED = Number(process.env.SEED ?? 20_270_106);
const STEPS = Number(process.env.MODEL_STEPS ?? 350);
const PATHS = Object.fromEntries(ACTION_ROUTES);
const CARDS = [
  'card_ok',
  'card_ok',
  'card_ok',
  'card_later_declined',
  'card_hold_declined',
];
// Steps toward the end of a rental, so that runs do not stall at its start.
const PROGRESS = [
  'accept',
  'handover',
  'approve_change',
  'keep',
  'return',
  'damage',
];

function dice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 40 });
  const roll = (sides) => rolls.pop() % sides;
  return { roll, pick: (list) => list[roll(list.length)] };
}

/** The gateway declines, times out before acting and times out after acting. */
function makeUnreliable(gateway, { roll }) {
  const declinedKeys = new Set();
  const triedKeys = new Set();
  for (const method of [
    'authorise',
    'hold',
    'charge',
    'capture',
    'release',
    'refund',
    'payout',
  ]) {
    const real = gateway[method].bind(gateway);
    const canDecline = ['authorise', 'hold', 'charge', 'capture'].includes(
      method,
    );
    jest.spyOn(gateway, method).mockImplementation(async (request) => {
      const fate = triedKeys.has(request.key) ? null : roll(12);
      triedKeys.add(request.key);
      if (fate === 0 && canDecline) declinedKeys.add(request.key);
      if (declinedKeys.has(request.key)) throw new PaymentDeclined();
      if (fate === 1) throw new Error('Timed out before acting');
      const answer = await real(request);
      if (fate === 2) throw new Error('Timed out after acting');
      return answer;
    });
  }
}

const admin = (command, input) =>
  server.service(AdminService).run(command, input);

async function settle() {
  while ((await admin('retry')).payments.length > 0);
}

async function closeEverything(provider) {
  for (let pass = 0; pass < 3; pass += 1) {
    for (const { id } of await server.db.rows(
      sql`SELECT id FROM orders WHERE status = 'active'`,
    )) {
      await ok(provider.post(`/orders/${id}/return`));
    }
    const { claims } = await admin('list');
    for (const { id, claimCents } of claims) {
      await admin('award', { orderId: id, awardCents: claimCents }).catch(() =>
        admin('award', { orderId: id, awardCents: 0 }),
      );
    }
    for (const { id } of (await admin('list')).problems)
      await admin('complete', { orderId: id });
    await server.passHours(15 * 24);
  }
}

test('whatever happens, our money equals the gateway’s and no hold is left behind', async () => {
  const { roll, pick } = dice(SEED);
  const provider = await server.openStore();
  const families = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ];
  const newItem = () =>
    server.listItem(provider, {
      pricePerDayCents: 333 + roll(500),
      pricePerWeekCents: pick([undefined, 2505]),
      depositCents: pick([0, 2000, 4500]),
      turnaroundDays: roll(2),
      salePriceCents: pick([undefined, 3001, 20_000]),
    });
  const items = [await newItem(), await newItem(), await newItem()];
  makeUnreliable(server.service(PaymentGateway), dice(SEED + 1));

  async function book() {
    if (roll(2) === 0) items.push(await newItem());
    const first = roll(3);
    const basket = {
      itemIds: [
        ...new Set([pick(items.slice(-3)).id, pick(items.slice(-2)).id]),
      ],
      trial: roll(4) === 0,
      ...(await server.days(first, first + roll(8))),
    };
    const family = pick(families);
    const intent = await family.post('/payments/intent', {
      ...basket,
      card: pick(CARDS),
    });
    return intent.ok
      ? family.post('/orders', { ...basket, ...intent.body })
      : intent;
  }

  async function act() {
    const [caller, role] = roll(2)
      ? [provider, 'provider']
      : [pick(families), 'customer'];
    const { results } = await ok(caller.get('/orders', { role, limit: 12 }));
    const order = pick(
      results.filter(
        ({ closedAt, actions }) => !closedAt && actions.length > 0,
      ),
    );
    if (!order) return book();
    const progress = order.actions.filter((action) =>
      PROGRESS.includes(action),
    );
    const action = pick(
      progress.length > 0 && roll(2) ? progress : order.actions,
    );
    return caller.post(`/orders/${order.id}/${PATHS[action]}`, {
      start: addDays(order.start, pick([0, 0, 1])),
      end: addDays(order.end, pick([-2, -1, 1, 4])),
      itemId: pick(order.itemIds),
      card: pick(CARDS),
      note: 'A note.',
      reason: 'other',
      claimCents: roll(order.depositCents + 1),
      amountCents: 1 + roll(900),
      waiveDeposit: true,
    });
  }

  for (let step = 0; step < STEPS; step += 1) {
    const kind = roll(10);
    if (kind === 0) await server.passHours(pick([1, 5, 20, 30, 100]));
    else expect((await (kind < 3 ? book() : act())).status).not.toBe(500);
    if (roll(2) === 0) await settle();
  }

  await settle();
  expect((await admin('reconcile')).differences).toEqual([]);
  jest.restoreAllMocks();
  await server.db.run(sql`UPDATE deadlines SET "leasedUntil" = NULL`);
  await closeEverything(provider);

  expect(await admin('reconcile')).toMatchObject({
    inProgress: 0,
    differences: [],
  });
  const orders = await server.db.rows(sql`SELECT * FROM orders`);
  expect(orders.filter(({ closedAt }) => !closedAt)).toEqual([]);
  expect(
    orders.filter(({ status }) => status === 'completed').length,
  ).toBeGreaterThan(3);

  // Every cent that a family paid is either the provider's or the fee on a rent.
  const cards = await Promise.all(
    families.map((family) => cardOf(server, family)),
  );
  const books = await server.db.one(sql`
    SELECT (SELECT sum("amountCents") FROM sandbox_payouts) AS "paidOut",
      (SELECT sum("heldCents") FROM sandbox_payments) AS "neverReleased"`);
  const fees = orders.map(({ status, lines, serviceFeeCents }) =>
    status === 'completed'
      ? serviceFeeCents
      : Math.round(
          total(
            lines
              .filter((line) => line.kept)
              .map((line) => line.rentCents + line.overdueCents),
          ) / 10,
        ),
  );
  expect(total(cards.map(([charged, refunded]) => charged - refunded))).toBe(
    books.paidOut + total(fees),
  );
  expect(books.neverReleased).toBe(0);
}, 600_000);

const total = (numbers) => numbers.reduce((a, b) => a + b, 0);
