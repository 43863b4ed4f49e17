// The definition of "free". `gear` is `{store, items}`, each item with its `blocks`.
// availability/free-items.js says the same in SQL for search; a property test ties them.
import {
  addDays,
  contains,
  countDays,
  dayIn,
  earlier,
  later,
  overlaps,
} from './days';
import { BlockReason, Obstacle } from './enums';
import { Limits } from './limits';

const OBSTACLE_OF_BLOCK = {
  [BlockReason.OWNER]: Obstacle.BLOCKED,
  [BlockReason.ORDER]: Obstacle.BOOKED,
  [BlockReason.TRIAL]: Obstacle.RESERVED,
  [BlockReason.TURNAROUND]: Obstacle.TURNAROUND,
};

/** The days that blocks take from an item: an order also takes the turnaround on both sides. */
export function takenRanges({ id, turnaroundDays, blocks }) {
  return blocks.flatMap(({ start, end, reason, provisional = false }) => {
    const taken = (range) => ({ ...range, itemId: id, provisional });
    const own = taken({ start, end, reason: OBSTACLE_OF_BLOCK[reason] });
    if (reason !== BlockReason.ORDER || turnaroundDays === 0) return [own];

    const turnaround = (day, from, to) =>
      taken({
        start: addDays(day, from),
        end: addDays(day, to),
        reason: Obstacle.TURNAROUND,
      });
    return [
      own,
      turnaround(start, -turnaroundDays, -1),
      turnaround(end, 1, turnaroundDays),
    ];
  });
}

export const isOverdue = (item, today) =>
  item.dueBackOn !== null && item.dueBackOn < today;

/** Another family has this item booked after the given order's first day. */
export const hasLaterOrder = (item, start) =>
  item.blocks.some(
    (block) => block.reason === BlockReason.ORDER && block.start > start,
  );

/** The gear as one order sees it: its own days are no obstacle. */
export const withoutOrder = (gear, orderId) => ({
  ...gear,
  items: gear.items.map((item) => ({
    ...item,
    blocks: item.blocks.filter((block) => block.orderId !== orderId),
  })),
});

/** The limits on any rental of this gear, as of the store's today. */
export function bookingWindow({ store, items }, now) {
  const today = dayIn(store.timeZone, now);
  return {
    today,
    firstStart: addDays(today, store.noticeDays),
    lastStart: addDays(today, Limits.daysAhead),
    minDays: Math.max(...items.map((item) => item.minDays)),
    maxDays: Limits.rentalDays,
  };
}

export function lengthObstacles(range, minDays) {
  const days = countDays(range);
  if (days < 1) return [{ reason: Obstacle.REVERSED }];
  if (days > Limits.rentalDays) return [{ reason: Obstacle.TOO_LONG }];
  return days < minDays ? [{ reason: Obstacle.TOO_SHORT, minDays }] : [];
}

export function startObstacles(start, { today, firstStart, lastStart }) {
  if (start < today) return [{ reason: Obstacle.PAST }];
  if (start < firstStart) return [{ reason: Obstacle.NOTICE, firstStart }];
  return start > lastStart ? [{ reason: Obstacle.TOO_FAR_AHEAD }] : [];
}

/** Away dates bar only the days on which gear changes hands. */
export const awayObstacles = (store, handoverDays) =>
  store.away
    .filter((away) => handoverDays.some((day) => contains(away, day)))
    .map(({ start, end }) => ({ reason: Obstacle.AWAY, start, end }));

/** What keeps any of the items from being out on every day of the range. */
export function itemObstacles(items, range, today) {
  return items.flatMap((item) => {
    const { id: itemId, expiresOn } = item;
    const obstacles = takenRanges(item)
      .filter((taken) => overlaps(taken, range))
      .map((taken) => ({
        ...taken,
        start: later(taken.start, range.start),
        end: earlier(taken.end, range.end),
      }));
    if (expiresOn && range.end > expiresOn) {
      obstacles.push({ reason: Obstacle.EXPIRY, itemId, expiresOn });
    }
    if (isOverdue(item, today)) {
      obstacles.push({ reason: Obstacle.OVERDUE, itemId });
    }
    return obstacles;
  });
}

/** Everything that keeps a new rental from being booked. None means it is free. */
export function obstaclesTo(gear, range, now) {
  const window = bookingWindow(gear, now);
  return [
    ...lengthObstacles(range, window.minDays),
    ...startObstacles(range.start, window),
    ...awayObstacles(gear.store, [range.start, range.end]),
    ...itemObstacles(gear.items, range, window.today),
  ];
}

/** The closest bookable range of the same length on each side, the nearer first. */
export function nearestFreeRanges(gear, range, now) {
  const window = bookingWindow(gear, now);
  const days = Math.max(countDays(range), window.minDays);
  if (days > window.maxDays) return [];
  if (gear.items.some((item) => isOverdue(item, window.today))) return [];

  const taken = gear.items.flatMap(takenRanges);
  const unblocked = gear.items.map((item) => ({ ...item, blocks: [] }));
  const search = (from, step) => {
    let start = from;
    while (start >= window.firstStart && start <= window.lastStart) {
      const candidate = { start, end: addDays(start, days - 1) };
      const inTheWay = taken.find((other) => overlaps(other, candidate));
      if (inTheWay) {
        start =
          step > 0 ? addDays(inTheWay.end, 1) : addDays(inTheWay.start, -days);
      } else if (
        awayObstacles(gear.store, [start, candidate.end]).length > 0 ||
        itemObstacles(unblocked, candidate, window.today).length > 0
      ) {
        start = addDays(start, step);
      } else {
        return [candidate];
      }
    }
    return [];
  };

  const shift = ({ start }) =>
    Math.abs(Date.parse(start) - Date.parse(range.start));
  return [
    ...search(later(range.start, window.firstStart), 1),
    ...search(earlier(addDays(range.start, -1), window.lastStart), -1),
  ].sort((a, b) => shift(a) - shift(b));
}
