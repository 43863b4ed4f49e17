// Reads the server's calendar, so that a tap can be answered before any request.
// The quote has the last word; a property test keeps the two in agreement.
import { Obstacle } from '../../generated/enums';
import { Limits } from '../../generated/limits';
import { countDays, shiftDay } from '../../utils/days';

export const contains = (range, day) => range.start <= day && day <= range.end;

export const overlaps = (a, b) => a.start <= b.end && b.start <= a.end;

export const rangeOfLength = (start, days) => ({
  start,
  end: shiftDay(start, days - 1),
});

/** A calendar with nothing in the way but the marketplace's limits. */
export const openCalendar = (today, overrides) => ({
  today,
  firstStart: today,
  lastStart: shiftDay(today, Limits.daysAhead),
  minDays: 1,
  maxDays: Limits.rentalDays,
  away: [],
  taken: [],
  items: [],
  ...overrides,
});

/** Sorted, with ranges that touch or overlap joined into one. */
export function mergeRanges(ranges) {
  const merged = [];
  for (const { start, end } of [...ranges].sort((a, b) =>
    a.start.localeCompare(b.start),
  )) {
    const last = merged[merged.length - 1];
    if (!last || shiftDay(last.end, 1) < start) merged.push({ start, end });
    else if (end > last.end) last.end = end;
  }
  return merged;
}

function gearObstacle({ items, taken }, range) {
  const late = items.find((item) => item.overdue);
  if (late) return { reason: Obstacle.OVERDUE, itemId: late.id };
  const expired = items.find(
    (item) => item.expiresOn && item.expiresOn < range.end,
  );
  return (
    taken.find((other) => overlaps(other, range)) ??
    (expired && {
      reason: Obstacle.EXPIRY,
      itemId: expired.id,
      expiresOn: expired.expiresOn,
    })
  );
}

function awayObstacle({ away }, day) {
  const range = away.find((other) => contains(other, day));
  return range && { ...range, reason: Obstacle.AWAY };
}

/** Why no rental can begin on a day, if so. An order may always keep its own first day. */
export function startObstacle(calendar, day) {
  if (day === calendar.ownStart) return undefined;
  if (day < calendar.today) return { reason: Obstacle.PAST };
  if (day < calendar.firstStart) return { reason: Obstacle.NOTICE };
  if (day > calendar.lastStart) return { reason: Obstacle.TOO_FAR_AHEAD };
  const obstacle =
    gearObstacle(calendar, { start: day, end: day }) ??
    awayObstacle(calendar, day);
  if (obstacle) return obstacle;
  const noRoom =
    calendar.minDays > 1 &&
    gearObstacle(calendar, rangeOfLength(day, calendar.minDays));
  return noRoom ? { reason: Obstacle.TOO_SHORT, cutShort: true } : undefined;
}

/** Why a rental that can begin on `start` cannot last until `end`, if so. */
export function endObstacle(calendar, range) {
  const days = countDays(range.start, range.end);
  if (days < 1) return { reason: Obstacle.REVERSED };
  if (days > calendar.maxDays) return { reason: Obstacle.TOO_LONG };
  if (days < calendar.minDays) return { reason: Obstacle.TOO_SHORT };
  if (range.end < calendar.today) return { reason: Obstacle.PAST };
  if (calendar.firstEnd && range.end < calendar.firstEnd)
    return { reason: Obstacle.TOO_LATE };
  return (
    gearObstacle(calendar, range) ??
    (range.end === calendar.ownEnd
      ? undefined
      : awayObstacle(calendar, range.end))
  );
}

export function rangeObstacle(calendar, range) {
  const obstacle = startObstacle(calendar, range.start);
  // What lies in the range explains more than "no room for the minimum".
  return obstacle && !obstacle.cutShort
    ? obstacle
    : endObstacle(calendar, range);
}

/** The closest free range of the same length on each side, the earlier first. */
export function nearestFreeRanges(calendar, { start, end }) {
  const days = Math.max(countDays(start, end), calendar.minDays);
  function search(from, step) {
    for (
      let day = from;
      day >= calendar.firstStart && day <= calendar.lastStart;
      day = shiftDay(day, step)
    ) {
      const range = rangeOfLength(day, days);
      if (!rangeObstacle(calendar, range)) return [range];
    }
    return [];
  }
  const before =
    start > calendar.lastStart ? calendar.lastStart : shiftDay(start, -1);
  return [
    ...search(before, -1),
    ...search(start < calendar.firstStart ? calendar.firstStart : start, 1),
  ];
}

/** A first day with no last one yet counts as that one day. */
export const completeRange = (value) =>
  value && { start: value.start, end: value.end ?? value.start };
