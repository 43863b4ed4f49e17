import { AdminService } from '../../src/admin/admin.service';
import { sql } from '../../src/common/database/sql';
import { PaymentGateway } from '../../src/payments/payment-gateway';
import { addDays } from '../../src/rules/days';
import { ok } from '../support/caller';
import { onPostgres } from '../support/test-database';
import { useServer } from '../support/test-server';
import { refusal, Scene } from './scene';

const server = useServer();

// The embedded database has one connection, so only PostgreSQL can really race.
const ROUNDS = onPostgres ? 200 : 3;
const DUELS = onPostgres ? 15 : 2;
const RACERS = 20;

afterEach(async () => {
  jest.restoreAllMocks();
  expect(
    (await server.service(AdminService).run('reconcile')).differences,
  ).toEqual([]);
}, 120_000);

const daysTakenBy = async ({ order }) =>
  (
    await server.db.rows(
      sql`SELECT provisional FROM blocked_ranges WHERE "orderId" = ${order.id}`,
    )
  ).length;

test(`${ROUNDS} rounds of ${RACERS} racing accepts have one winner and one capture each`, async () => {
  const provider = await server.openStore();
  const item = await server.listItem(provider);
  const families = await Promise.all(
    Array.from({ length: RACERS }, () => server.signIn()),
  );
  const { start: firstDay } = await server.days(5, 5);

  for (let round = 0; round < ROUNDS; round += 1) {
    const day = addDays(firstDay, round);
    const orders = await Promise.all(
      families.map((family) =>
        server.book(family, item, { start: day, end: day }),
      ),
    );
    const answers = await Promise.all(
      orders.map(({ id }) => provider.post(`/orders/${id}/accept`)),
    );

    expect(answers.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(RACERS - 1).fill(409),
    ]);
    const outcome = await server.db.one(sql`
      SELECT count(DISTINCT o.id) FILTER (WHERE status = 'rejected') AS rejected,
        sum(p."chargedCents") AS charged, sum(p."heldCents") AS held
      FROM orders o JOIN sandbox_payments p ON p.reference = o."paymentIntentId"::text
      WHERE o.id = ANY (${orders.map(({ id }) => id)}::uuid[])`);
    expect(outcome).toEqual({ rejected: RACERS - 1, charged: 550, held: 2000 });
  }
}, 600_000);

const RIVAL_MOVES = {
  'a cancellation': [(scene) => scene.try('family', 'cancel'), ['cancelled']],
  expiry: [
    (scene) => server.moveClockTo(scene.order.expiresAt),
    ['accepted', 'expired'],
  ],
  'an owner block': [
    ({ provider, item, order }) =>
      provider.post(`/items/${item.id}/block`, {
        start: order.end,
        end: order.end,
      }),
    ['accepted', 'rejected'],
  ],
  'a second tap': [(scene) => scene.try('provider', 'accept'), ['accepted']],
};

test.each(Object.keys(RIVAL_MOVES))(
  'accept against %s ends in one consistent state',
  async (name) => {
    const [move, endings] = RIVAL_MOVES[name];
    for (let duel = 0; duel < DUELS; duel += 1) {
      const scene = await Scene.requested(server);
      const moves = [() => scene.try('provider', 'accept'), () => move(scene)];
      const answers = await Promise.all(
        (duel % 2 ? moves : moves.reverse()).map((start) => start()),
      );
      for (const { status } of answers.filter(Boolean))
        expect([200, 201, 409]).toContain(status);

      const { status, timeline } = await scene.seenBy('family');
      const [charged, refunded, held] = await scene.card();
      expect(endings).toContain(status);
      expect([charged - refunded, held, await daysTakenBy(scene)]).toEqual(
        status === 'accepted' ? [1650, 2000, 1] : [0, 0, 0],
      );
      expect(timeline.filter(({ kind }) => kind === 'accept')).toHaveLength(
        charged / 1650,
      );
    }
  },
);

test('while a payment is unsettled, rivals and cancellation change nothing', async () => {
  const scene = await Scene.requested(server);
  const rival = await scene.rival();
  jest
    .spyOn(server.service(PaymentGateway), 'capture')
    .mockRejectedValue(new Error('No answer'));

  expect(refusal(await scene.try('provider', 'accept'))).toEqual([
    503,
    'gateway_unavailable',
  ]);
  const waiting = await Promise.all([
    rival.try('provider', 'accept'),
    scene.try('family', 'cancel'),
  ]);
  expect(waiting.map(refusal)).toEqual(Array(2).fill([409, 'payment_pending']));
  expect(await scene.seenBy('family')).toMatchObject({
    status: 'requested',
    actions: [],
  });
  const { payments } = await server.service(AdminService).run('list');
  expect(payments.map(({ id }) => id)).toEqual([scene.order.id]);

  jest.restoreAllMocks();
  await server.restart();
  await server.service(AdminService).run('retry');
  expect(await scene.card()).toEqual([1650, 0, 2000]);
  expect((await ok(rival.family.get(`/orders/${rival.order.id}`))).status).toBe(
    'rejected',
  );
});
