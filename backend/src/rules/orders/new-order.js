import { Actor, OrderStatus, PickupWindow } from '../enums';
import { currentAmounts } from './amounts';
import { OrderDraft } from './order-draft';
import { openingMoney } from './payment-steps';
import { freezeLine } from './quote';
import { requestExpiry } from './schedule';
import { amount } from './transitions/parts';

/** A request that freezes the quoted terms and takes over the intent's authorisation. */
export function draftRequest(
  { id, gear, quote, input, intent, payoutAccountId },
  now,
) {
  const { store, items } = gear;
  const order = {
    id,
    customerId: intent.customerId,
    providerId: store.ownerId,
    storeId: store.id,
    paymentIntentId: intent.id,
    status: OrderStatus.REQUESTED,
    start: quote.start,
    end: quote.end,
    itemIds: items.map((item) => item.id),
    trial: Boolean(input.trial || input.trialId),
    lines: items.map((item) => freezeLine(item, quote)),
    storeName: store.name,
    currency: store.currency,
    timeZone: store.timeZone,
    handoverTime: store.handoverTime,
    deliveryFeeCents: quote.deliveryCents,
    deliveryDiscountCents: 0,
    delivery: input.delivery ? { ...input.delivery } : null,
    pickupWindow: input.pickupWindow ?? PickupWindow.ANY,
    note: input.note ?? '',
    money: openingMoney(intent, payoutAccountId),
    pending: null,
    change: null,
    problem: null,
    claim: null,
    returnReport: null,
    rejection: null,
    cancelledBy: null,
    offered: false,
    overdueWaived: false,
    returnedOn: null,
    reminded: {},
    requestIds: [],
    createdAt: now,
    expiresAt: requestExpiry(now, quote.startsAt),
    cancelBy: quote.cancelBy,
    answeredAt: null,
    returnedAt: null,
    closedAt: null,
  };
  Object.assign(order, currentAmounts(order));

  const draft = new OrderDraft(null, now, order);
  draft.record('request', Actor.CUSTOMER, {
    title: order.trial ? 'New trial request' : 'New request',
    text: `The family sent the request, and ${amount(order, order.totalCents)} was authorised.`,
    notice: `You would earn ${amount(order, order.earningsCents)}.`,
  });
  return draft;
}
