import { randomUUID } from 'node:crypto';
import { sql } from '../../src/common/database/sql';
import { PaymentGateway } from '../../src/payments/payment-gateway';
import { useServer } from '../support/test-server';
import { Scene } from './scene';

const server = useServer();

afterEach(() => jest.restoreAllMocks());

test('a replacement card is used under the token that the gateway keeps it by', async () => {
  const scene = await Scene.requested(server);
  const gateway = server.service(PaymentGateway);
  const authorise = gateway.authorise.bind(gateway);
  jest.spyOn(gateway, 'authorise').mockImplementation(async (request) => ({
    ...(await authorise({ ...request, card: 'card_ok' })),
    card: 'card_ok',
  }));

  await scene.act('family', 'card', { card: 'card_usable_once' });
  await scene.act('provider', 'accept');
  expect(await scene.card()).toEqual([1650, 0, 2000]);
});

test('no card is asked for once the dates that it failed to pay for are withdrawn', async () => {
  const scene = await Scene.accepted(server, { card: 'card_later_declined' });
  const longer = { start: scene.order.start, end: scene.afterEnd(2) };
  await scene.act('family', 'changes', longer);
  await scene.try('provider', 'changes/approve').expect(402);
  expect((await scene.seenBy('family')).next.step).toBe('card');

  const { money, next } = await scene.act('family', 'changes/withdraw');
  expect([money.cardNeeded, next.step]).toEqual([false, 'handover']);
});

test('a missed rental that was extended is not ended by settling its problem', async () => {
  const scene = await Scene.accepted(server);
  await scene.goTo(scene.afterEnd(1));
  const longer = { start: scene.order.start, end: scene.afterEnd(5) };
  await scene.act('family', 'changes', longer);
  await scene.act('provider', 'changes/approve');

  const order = await scene.act('provider', 'refund', { amountCents: 1500 });
  expect(order.status).toBe('accepted');
  expect(order.actions).toContain('handover');
});

test('a hold that could not be renewed is released when it lapses, whatever the gateway’s clock says', async () => {
  const scene = await Scene.accepted(server, {
    card: 'card_later_declined',
    days: [20, 22],
  });
  await server.db.run(sql`
    UPDATE sandbox_payments SET "expiresAt" = "expiresAt" + interval '20 days'
    WHERE "customerId" = ${scene.family.id}`);
  await server.passHours(8 * 24);
  expect(await scene.card()).toEqual([1650, 0, 0]);
});

test('a refund whose answer died with its server is not repeated after many other actions', async () => {
  const scene = await Scene.accepted(server);
  const key = randomUUID();
  const refund = () =>
    scene
      .try('provider', 'refund', { amountCents: 100 })
      .set('Idempotency-Key', key)
      .expect(200);
  await refund();
  await server.db.run(sql`DELETE FROM idempotency_keys WHERE key = ${key}`);
  for (let count = 0; count < 10; count += 1)
    await scene.act('family', 'card', { card: 'card_ok' });

  await refund();
  expect(await scene.card()).toEqual([1650, 110, 2000]);
});
