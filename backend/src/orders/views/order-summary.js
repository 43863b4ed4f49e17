import { countDays } from '../../rules/days';
import { Actor, OrderStatus } from '../../rules/enums';
import {
  chargeTotals,
  overdueRent,
  owedCents,
  paidRent,
  priceOfChange,
  priceOfKeeping,
  saleCents,
  withFeeChange,
} from '../../rules/orders/amounts';
import { allowedActions } from '../../rules/orders/machine';
import { nextStep } from '../../rules/orders/next-step';
import { isUnsettled } from '../../rules/orders/payment-steps';
import { overdueDays, startsAt } from '../../rules/orders/schedule';
import { isOpen, rentedLines } from '../../rules/orders/states';
import { sum } from '../../rules/prices';
import { sql } from '../../common/database/sql';

export const summaryColumns = sql`,
  (SELECT json_build_object('id', id, 'displayName', "displayName", 'photoUrl', "photoUrl")
   FROM users WHERE id = o."customerId") AS customer`;

function itemView(order, line, today) {
  const canBeKept =
    line.salePriceCents && !line.kept && isOpen(order) && !order.returnedOn;
  const { discountCents: _, ...terms } = line;
  return {
    ...terms,
    rentCents: paidRent(line),
    keep: canBeKept ? priceOfKeeping(order, line, today) : null,
  };
}

function moneyView(order, isProvider) {
  const { money } = order;
  return {
    authorisedCents: money.authorisation?.cents ?? 0,
    ...chargeTotals(order),
    heldCents: money.hold?.cents ?? 0,
    heldUntil: money.hold?.expiresAt ?? null,
    owedCents: owedCents(order),
    paidOutCents: isProvider ? money.paidOutCents : undefined,
    cardNeeded: money.cardNeeded,
    settling: isUnsettled(order),
  };
}

function overdueView(order, today) {
  const days = overdueDays(order, today);
  if (days === 0) return null;
  const rent = sum(rentedLines(order), (line) =>
    overdueRent(order, line, today),
  );
  return {
    days,
    cents: withFeeChange(order, rent),
    waived: order.overdueWaived,
  };
}

function changeView(order) {
  if (!order.change) return null;
  const { differenceCents, totalCents } = priceOfChange(order, order.change);
  return {
    ...order.change,
    isOffer: order.status === OrderStatus.REQUESTED,
    differenceCents,
    totalCents,
  };
}

/** An order as one of its sides sees it in a list. Nothing reaches them unless named here. */
export function orderSummary(order, context) {
  const { actor, today } = context;
  const isProvider = actor === Actor.PROVIDER;
  return {
    id: order.id,
    role: actor,
    status: order.status,
    customerId: order.customerId,
    storeId: order.storeId,
    itemIds: order.itemIds,
    start: order.start,
    end: order.end,
    days: countDays(order),
    today,
    timeZone: order.timeZone,
    handoverTime: order.handoverTime,
    trial: order.trial,
    note: order.note,
    pickupWindow: order.pickupWindow,
    delivered: order.delivery !== null,

    currency: order.currency,
    rentalCents: order.rentalCents,
    deliveryCents: order.deliveryCents,
    serviceFeeCents: order.serviceFeeCents,
    totalCents: order.totalCents,
    depositCents: order.depositCents,
    saleCents: saleCents(order),
    earningsCents: isProvider ? order.earningsCents : undefined,
    paymentIntentId: order.paymentIntentId,
    depositHoldId: order.money.hold?.id ?? null,
    money: moneyView(order, isProvider),

    createdAt: order.createdAt,
    updatedAt: order.updatedAt,
    startsAt: startsAt(order),
    expiresAt: order.expiresAt,
    cancelBy: order.cancelBy,
    closedAt: order.closedAt,
    returnedOn: order.returnedOn,

    store: { id: order.storeId, name: order.storeName },
    customer: order.customer,
    items: order.lines.map((line) => itemView(order, line, today)),
    overdue: overdueView(order, today),
    change: changeView(order),
    cancelledBy: order.cancelledBy,
    rejection: order.rejection,
    problem: order.problem,
    returnReport: order.returnReport,
    claim: order.claim,
    next: nextStep(order, context),
    actions: allowedActions(order, context),
  };
}
