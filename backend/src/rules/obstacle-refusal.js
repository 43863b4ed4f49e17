import { formatDay, formatDayCount, formatRange } from './days';
import { Obstacle } from './enums';
import { Limits } from './limits';
import { conflict, invalid } from './problem';

/** Faults of the range itself, with the field that they are shown under. */
const BAD_RANGES = {
  [Obstacle.REVERSED]: () => ({ end: 'The last day is before the first.' }),
  [Obstacle.TOO_LONG]: () => ({
    end: `A rental can last ${Limits.rentalDays} days at most.`,
  }),
  [Obstacle.TOO_SHORT]: ({ minDays }) => ({
    end: `The minimum rental is ${formatDayCount(minDays)}.`,
  }),
  [Obstacle.PAST]: () => ({ start: 'That day has passed at the store.' }),
  [Obstacle.NOTICE]: ({ firstStart }) => ({
    start: `This store needs notice: the first possible day is ${formatDay(firstStart)}.`,
  }),
  [Obstacle.TOO_FAR_AHEAD]: () => ({
    start: `Gear can be booked ${Limits.daysAhead} days ahead at most.`,
  }),
};

const TAKEN_DAYS = {
  [Obstacle.AWAY]: (away) =>
    `The provider is away ${formatRange(away)}, so a rental cannot start or end then.`,
  [Obstacle.EXPIRY]: ({ expiresOn }, title) =>
    `${title} expires on ${formatDay(expiresOn)} ${expiresOn.slice(0, 4)} and cannot be rented after that.`,
  [Obstacle.OVERDUE]: (_, title) =>
    `${title} is not back from its last rental yet.`,
  [Obstacle.BOOKED]: (days, title) =>
    `${title} is booked ${formatRange(days)}.`,
  [Obstacle.TURNAROUND]: (days, title) =>
    `${title} is being cleaned between rentals ${formatRange(days)}.`,
  [Obstacle.BLOCKED]: (days, title) =>
    `${title} is not available ${formatRange(days)}.`,
  [Obstacle.RESERVED]: (days, title) =>
    `${title} is reserved ${formatRange(days)} for a family that may buy it.`,
};

/** A 400 or 409 that explains the first obstacle and lists them all. */
export function refusalFor(obstacles, items, alternatives = []) {
  const [first] = obstacles;
  const extra = { obstacles, alternatives };
  if (first.reason in BAD_RANGES) {
    return invalid(BAD_RANGES[first.reason](first), 'invalid_dates', extra);
  }
  const title = items.find((item) => item.id === first.itemId)?.title;
  return conflict('dates_taken', TAKEN_DAYS[first.reason](first, title), extra);
}
