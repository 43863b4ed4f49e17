// An order's record of its card, and the gateway calls that follow from its state.
// A step is `{method, request}`. Its key is fixed when it is stored, so it can be repeated.
import { OrderStatus } from '../enums';
import {
  chargeTotals,
  depositNeeded,
  netChargedCents,
  settlement,
} from './amounts';
import { isOpen } from './states';

export const openingMoney = (intent, payoutAccountId) => ({
  card: intent.authorisation.card ?? intent.card,
  cardNeeded: false,
  payoutAccountId,
  authorisation: { id: intent.authorisation.id, cents: intent.amountCents },
  hold: null,
  depositReleased: false,
  charges: [],
  paidOutCents: 0,
  owedSteps: [],
  stepCount: 0,
});

function step(order, method, request) {
  order.money.stepCount += 1;
  const key = `${order.id}:${order.money.stepCount}`;
  return { method, request: { key, ...request } };
}

/** `authorise`, `hold` or `charge`, as a list that is empty when there is nothing to pay. */
export const onCard = (order, method, amountCents, card = order.money.card) =>
  amountCents > 0
    ? [
        step(order, method, {
          reference: order.paymentIntentId,
          customerId: order.customerId,
          card,
          amountCents,
          currency: order.currency,
        }),
      ]
    : [];

export const capture = (order, payment, amountCents) =>
  step(order, 'capture', { paymentId: payment.id, amountCents });

function owe(order, method, request) {
  order.money.owedSteps.push(step(order, method, request));
}

export function release(order, slot, keptCents = 0) {
  const payment = order.money[slot];
  if (!payment || payment.cents <= keptCents) return;
  const amountCents = payment.cents - keptCents;
  owe(order, 'release', { paymentId: payment.id, amountCents });
  order.money[slot] = keptCents > 0 ? { ...payment, cents: keptCents } : null;
}

const SLOT_OF = { authorise: 'authorisation', hold: 'hold' };

/** Books a step that the gateway carried out. A new hold replaces the old one. */
export function bookStep(order, { method, request }, answer) {
  const { money } = order;
  const cents = request.amountCents;
  const slot = SLOT_OF[method];
  if (slot) {
    release(order, slot);
    money[slot] = {
      id: answer.id,
      cents,
      expiresAt: new Date(answer.expiresAt).toISOString(),
    };
    return;
  }
  const id = request.paymentId ?? answer.id;
  money.charges.push({ id, cents, refundedCents: 0 });
  for (const captured of Object.values(SLOT_OF)) {
    if (money[captured]?.id === id) money[captured] = null;
  }
}

/** Frees a hold whose action was declined further on. Money is only ever taken last. */
export function undoStep(order, { request }, answer) {
  owe(order, 'release', {
    paymentId: answer.id,
    amountCents: request.amountCents,
  });
}

/** Owes the gateway whatever releases, refunds and payout the order's state calls for. */
export function planOwedSteps(order) {
  const { money } = order;
  const { dueCents, earningsCents } = settlement(order);

  if (order.status !== OrderStatus.REQUESTED) release(order, 'authorisation');
  release(order, 'hold', depositNeeded(order));

  let excess = netChargedCents(order) - dueCents;
  for (const charge of money.charges.toReversed()) {
    const amountCents = Math.min(excess, charge.cents - charge.refundedCents);
    if (amountCents <= 0) continue;
    owe(order, 'refund', { paymentId: charge.id, amountCents });
    charge.refundedCents += amountCents;
    excess -= amountCents;
  }

  if (!isOpen(order) && !order.problem && earningsCents > money.paidOutCents) {
    owe(order, 'payout', {
      reference: order.paymentIntentId,
      accountId: money.payoutAccountId,
      amountCents: earningsCents - money.paidOutCents,
      currency: order.currency,
    });
    money.paidOutCents = earningsCents;
  }
}

export const isUnsettled = (order) =>
  order.pending !== null || order.money.owedSteps.length > 0;

/** What the gateway's statement shows once every step is done. */
export function statementOf({ money }, now) {
  const { authorisation, hold, paidOutCents } = money;
  return {
    ...chargeTotals({ money }),
    heldCents:
      (authorisation?.cents ?? 0) + (hold?.expiresAt > now ? hold.cents : 0),
    paidOutCents,
  };
}
