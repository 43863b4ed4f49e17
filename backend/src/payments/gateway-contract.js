import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { isDecline } from './payment-gateway';

const DAY_MS = 24 * 3_600_000;

/** Calls the gateway for one made-up order. Every call is sent twice, at once, with one key. */
function orderOn(gateway, { card, currency }) {
  const reference = randomUUID();
  const customerId = randomUUID();

  async function twice(method, fields) {
    const request = { key: randomUUID(), ...fields };
    const [first, second] = await Promise.allSettled([
      gateway[method](request),
      gateway[method](request),
    ]);
    assert.equal(
      second.status,
      first.status,
      `A repeated ${method} ended differently.`,
    );
    if (first.reason) throw first.reason;
    assert.equal(
      second.value?.id,
      first.value?.id,
      `A repeated ${method} made a second payment.`,
    );
    return first.value;
  }

  return {
    open: (method, amountCents, fields) =>
      twice(method, {
        reference,
        customerId,
        card,
        currency,
        amountCents,
        ...fields,
      }),
    change: (method, payment, amountCents) =>
      twice(method, { paymentId: payment.id, amountCents }),
    shows: async (figures) =>
      assert.deepEqual(
        { ...(await gateway.statement({ reference })) },
        {
          chargedCents: 0,
          refundedCents: 0,
          heldCents: 0,
          paidOutCents: 0,
          ...figures,
        },
      ),
  };
}

const onOrder = (check) => (gateway, options) =>
  check(orderOn(gateway, options), options);

/** What any adapter must do. Each check takes `(gateway, {card, declinedCard, account, currency})`. */
export const CONTRACT = {
  'an authorisation holds money, and a capture takes it once': onOrder(
    async (order) => {
      const payment = await order.open('authorise', 1650);
      await order.shows({ heldCents: 1650 });
      await order.change('capture', payment, 1650);
      await order.shows({ chargedCents: 1650 });
    },
  ),

  'a hold lasts over two days and says until when': onOrder(async (order) => {
    const { expiresAt } = await order.open('hold', 2000);
    assert.ok(
      new Date(expiresAt) - Date.now() > 2 * DAY_MS,
      `It lapses at ${expiresAt}.`,
    );
  }),

  'a partial capture frees the rest': onOrder(async (order) => {
    await order.change('capture', await order.open('hold', 2000), 800);
    await order.shows({ chargedCents: 800 });
  }),

  'a hold can be released in parts, and then not captured': onOrder(
    async (order) => {
      const hold = await order.open('hold', 2000);
      await order.change('release', hold, 500);
      await order.shows({ heldCents: 1500 });
      await order.change('release', hold, 1500);
      await assert.rejects(order.change('capture', hold, 100), isDecline);
      await order.shows({});
    },
  ),

  'a card stays usable for later holds and charges': onOrder(async (order) => {
    const { card } = await order.open('authorise', 1650);
    const kept = card ? { card } : {};
    await order.open('hold', 2000, kept);
    await order.open('charge', 1100, kept);
    await order.shows({ heldCents: 3650, chargedCents: 1100 });
  }),

  'refunds add up, and never pass the charge': onOrder(async (order) => {
    const charge = await order.open('charge', 1100);
    await order.change('refund', charge, 600);
    await assert.rejects(order.change('refund', charge, 501));
    await order.change('refund', charge, 500);
    await order.shows({ chargedCents: 1100, refundedCents: 1100 });
  }),

  'a decline is a PaymentDeclined and moves nothing': onOrder(
    async (order, { declinedCard }) => {
      for (const method of ['authorise', 'hold', 'charge']) {
        await assert.rejects(
          order.open(method, 1650, { card: declinedCard }),
          isDecline,
        );
      }
      await order.shows({});
    },
  ),

  'a payout is made once': onOrder(async (order, { account }) => {
    await order.open('charge', 1650);
    await order.open('payout', 1500, { accountId: account });
    await order.shows({ chargedCents: 1650, paidOutCents: 1500 });
  }),

  async 'a payout account is made once, and is not ready before its hosted page'(
    gateway,
    { account, currency },
  ) {
    const request = { key: randomUUID(), country: 'DE', currency };
    const { accountId } = await gateway.createPayoutAccount(request);
    assert.equal(
      (await gateway.createPayoutAccount(request)).accountId,
      accountId,
    );
    const { url } = await gateway.payoutLink({
      accountId,
      returnUrl: 'http://localhost/back',
    });
    assert.ok(URL.canParse(url), `${url} is not a URL.`);
    assert.equal((await gateway.payoutStatus({ accountId })).ready, false);
    assert.equal(
      (await gateway.payoutStatus({ accountId: account })).ready,
      true,
    );
  },
};
