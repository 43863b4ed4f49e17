// Reads the table of transitions: what may be done to an order, and what falls due.
import { dayIn } from '../days';
import { Actor, OrderAction, OrderStatus } from '../enums';
import { conflict, forbidden } from '../problem';
import { paymentPending } from './date-changes';
import { canRate } from './rating';
import { TRANSITIONS } from './transitions';

const rowsFrom = Object.fromEntries(
  Object.values(OrderStatus).map((status) => [
    status,
    Object.entries(TRANSITIONS).filter(([, row]) => row.from.includes(status)),
  ]),
);

export const contextOf = (order, actor, now) => ({
  actor,
  now,
  today: dayIn(order.timeZone, now),
});

export function assertAllowed(order, action, context) {
  const row = TRANSITIONS[action];
  if (!row.by.includes(context.actor)) {
    throw forbidden(`Only the ${row.by[0]} can do this.`);
  }
  if (order.pending) throw paymentPending();
  if (!row.from.includes(order.status)) {
    throw action === OrderAction.ACCEPT && order.rejection?.automatic
      ? conflict(
          'dates_taken',
          'These days were taken, so the request was rejected.',
        )
      : conflict(
          'wrong_state',
          `This cannot be done, because the order is ${order.status}.`,
        );
  }
  const refusal = row.guard?.(order, context);
  if (refusal) throw conflict(refusal.code, refusal.detail);
}

/** The first thing that the system has to do to the order, as `{action, at}`. */
export function nextTimer(order, now) {
  let first = null;
  for (const [action, row] of rowsFrom[order.status]) {
    const at = row.dueAt?.(order, now);
    if (at && (!first || at < first.at)) first = { action, at };
  }
  return first;
}

export function allowedActions(order, context) {
  if (order.pending) return [];
  const actions = rowsFrom[order.status]
    .filter(
      ([, row]) =>
        row.by.includes(context.actor) && !row.guard?.(order, context),
    )
    .map(([action]) => action);
  const mayRate =
    context.actor === Actor.CUSTOMER &&
    !order.review &&
    canRate(order, context.now);
  return mayRate ? [...actions, OrderAction.RATE] : actions;
}
