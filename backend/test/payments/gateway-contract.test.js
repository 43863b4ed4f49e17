import { sql } from '../../src/common/database/sql';
import { CONTRACT } from '../../src/payments/gateway-contract';
import { PaymentGateway } from '../../src/payments/payment-gateway';
import { useServer } from '../support/test-server';

const server = useServer();
const options = {
  card: 'card_ok',
  declinedCard: 'card_declined',
  currency: 'EUR',
};

beforeAll(async () => {
  await server.openStore();
  Object.assign(
    options,
    await server.db.one(sql`SELECT "payoutAccountId" AS account FROM stores`),
  );
});

test.each(Object.keys(CONTRACT))('in the sandbox gateway, %s', (promise) =>
  expect(
    CONTRACT[promise](server.service(PaymentGateway), options),
  ).resolves.toBeUndefined(),
);

test('the suite catches an adapter that ignores its keys', async () => {
  const gateway = server.service(PaymentGateway);
  const forgetful = {
    charge: (request) =>
      gateway.charge({ ...request, key: crypto.randomUUID() }),
  };
  await expect(
    CONTRACT['a payout is made once'](forgetful, options),
  ).rejects.toThrow('made a second payment');
});

test('a sandbox hold lapses after 7 days', async () => {
  const gateway = server.service(PaymentGateway);
  const request = {
    key: 'lapse',
    reference: 'lapse',
    customerId: 'lapse',
    amountCents: 2000,
  };
  const hold = await gateway.hold({ ...options, ...request });
  await server.moveClockTo(hold.expiresAt);
  expect((await gateway.statement(request)).heldCents).toBe(0);
  await expect(
    gateway.capture({ key: 'late', paymentId: hold.id, amountCents: 1 }),
  ).rejects.toMatchObject({ name: 'PaymentDeclined' });
});
