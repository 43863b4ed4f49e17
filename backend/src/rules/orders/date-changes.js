// Which other dates an order may take.
import {
  awayObstacles,
  bookingWindow,
  itemObstacles,
  lengthObstacles,
  startObstacles,
} from '../availability';
import { addDays, countDays, earlier, formatDay, later } from '../days';
import { Actor, Obstacle, OrderStatus } from '../enums';
import { refusalFor } from '../obstacle-refusal';
import { conflict, invalid } from '../problem';
import { lacksHold } from './amounts';
import { itemsOf } from './rivals';
import { earliestEnd, minimumDays } from './schedule';

export const paymentPending = () =>
  conflict(
    'payment_pending',
    'A payment for this gear is still going through. Try again in a moment.',
  );

/** The parts of a range that the order does not hold yet. */
function addedDays(order, range) {
  if (order.status === OrderStatus.REQUESTED) return [range];
  return [
    { start: range.start, end: earlier(range.end, addDays(order.start, -1)) },
    { start: later(range.start, addDays(order.end, 1)), end: range.end },
  ].filter((part) => part.start <= part.end);
}

/** The order's items. Gear that the family has itself is not overdue to it. */
export const itemsToChange = (order, gear) =>
  itemsOf(order, gear).map((item) =>
    order.status === OrderStatus.ACTIVE ? { ...item, dueBackOn: null } : item,
  );

/** A provider may waive the store's own notice and away dates. */
export const storeAsSeenBy = (store, actor) =>
  actor === Actor.PROVIDER ? { ...store, noticeDays: 0, away: [] } : store;

/** Throws unless the order can have every day of the range. */
export function assertDaysFree(order, range, { gear, today }) {
  const items = itemsToChange(order, gear);
  const obstacles = addedDays(order, range).flatMap((part) =>
    itemObstacles(items, part, today),
  );
  const certain = obstacles.filter((obstacle) => !obstacle.provisional);
  if (certain.length > 0) {
    const refusal = refusalFor(certain, items);
    const mayPass = certain.every(({ reason }) => reason === Obstacle.OVERDUE);
    throw mayPass ? conflict('item_overdue', refusal.message) : refusal;
  }
  if (obstacles.length > 0) throw paymentPending();
}

/** What has to hold both when dates are proposed and when they are approved. */
export function assertStillPossible(order, range, context) {
  const { today } = context;
  if (
    (range.start !== order.start && range.start < today) ||
    range.end < today
  ) {
    throw refusalFor([{ reason: Obstacle.PAST }], []);
  }
  const extended = range.end > order.end || countDays(range) > countDays(order);
  if (extended && lacksHold(order)) {
    throw conflict(
      'deposit_not_held',
      'The deposit is not held, so the rental cannot be extended until the family gives another card.',
    );
  }
  assertDaysFree(order, range, context);
}

export function assertCanEndOn(order, end, now) {
  const first = earliestEnd(order, now);
  if (end < first) {
    throw conflict(
      'too_late_to_shorten',
      `Only days at least 48 hours away can be given back, down to the minimum: the earliest last day is ${formatDay(first)}.`,
    );
  }
}

export function assertCanPropose(order, range, context) {
  const { gear, actor, now } = context;
  const moved = range.start !== order.start;
  if (!moved && range.end === order.end) {
    throw invalid({ end: 'These are the dates that the order has now.' });
  }
  if (moved && order.status === OrderStatus.ACTIVE) {
    throw invalid({
      start: 'The rental has begun, so only its last day can change.',
    });
  }

  const store = storeAsSeenBy(gear.store, actor);
  const newEnds = [moved && range.start, range.end !== order.end && range.end];
  const obstacles = [
    ...lengthObstacles(range, minimumDays(order)),
    ...(moved
      ? startObstacles(range.start, bookingWindow({ ...gear, store }, now))
      : []),
    ...awayObstacles(store, newEnds.filter(Boolean)),
  ];
  if (obstacles.length > 0) throw refusalFor(obstacles, gear.items);

  const shortened = range.end < order.end;
  if (order.status === OrderStatus.ACTIVE && shortened) {
    assertCanEndOn(order, range.end, now);
  }
  if (
    order.status === OrderStatus.ACCEPTED &&
    (moved || shortened) &&
    now > order.cancelBy
  ) {
    throw conflict(
      'deadline_passed',
      'Within 48 hours of the start a rental can be extended, but not moved or shortened.',
    );
  }
  assertStillPossible(order, range, context);
}

/** A family gives back the last days of a running rental without asking. */
export const isEarlyEnd = (order, range, actor) =>
  actor === Actor.CUSTOMER &&
  order.status === OrderStatus.ACTIVE &&
  range.start === order.start &&
  range.end < order.end;
