// A day is a `YYYY-MM-DD` string in a store's zone. Such strings sort as dates.
import { TZDate, tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The last day of a range that has no end yet. */
export const NO_END = '9000-01-01';

const dayAt = (milliseconds) =>
  new Date(milliseconds).toISOString().slice(0, 10);

export function isDay(text) {
  if (typeof text !== 'string' || !/^2\d{3}-\d\d-\d\d$/.test(text)) {
    return false;
  }
  const parsed = Date.parse(text);
  return !Number.isNaN(parsed) && dayAt(parsed) === text;
}

export const addDays = (day, count) => dayAt(Date.parse(day) + count * DAY);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** Both ends count. */
export const countDays = ({ start, end }) => daysBetween(start, end) + 1;

export const overlaps = (a, b) => a.start <= b.end && b.start <= a.end;

export const contains = (range, day) => range.start <= day && day <= range.end;

export const widen = ({ start, end }, days) => ({
  start: addDays(start, -days),
  end: addDays(end, days),
});

export const earlier = (a, b) => (a < b ? a : b);

export const later = (a, b) => (a > b ? a : b);

/** Asking Intl about a zone is slow, and the same questions keep coming. */
function remembered(work) {
  const answers = new LRUCache({
    max: 5000,
    memoMethod: (_key, _stale, { context }) => work(...context),
  });
  return (...values) => answers.memo(values.join(), { context: values });
}

const dayInMinute = remembered((timeZone, minute) =>
  dayAt((minute + tzOffset(timeZone, new Date(minute * MINUTE))) * MINUTE),
);

/** The calendar day that a zone shows at an instant (a Date or ISO string). */
export const dayIn = (timeZone, instant) =>
  dayInMinute(timeZone, Math.floor(new Date(instant) / MINUTE));

/** The ISO instant at which a zone's clocks show `HH:MM` on a day. */
export const instantIn = remembered((timeZone, day, time) => {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  const local = new TZDate(year, month - 1, date, hours, minutes, timeZone);
  return new Date(local.getTime()).toISOString();
});

/** ISO instants, like days, sort as strings. */
export const addHours = (instant, hours) =>
  new Date(new Date(instant).getTime() + hours * HOUR).toISOString();

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export const formatDay = remembered((day) => dayFormat.format(new Date(day)));

export const formatRange = ({ start, end }) =>
  start === end ? formatDay(start) : `${formatDay(start)} – ${formatDay(end)}`;

export const formatDayCount = (count) =>
  count === 1 ? '1 day' : `${count} days`;
