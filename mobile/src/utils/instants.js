import { format } from 'date-fns/format';
import { plural } from './text';
import { wallClock } from './wallClock';

const MINUTE_MS = 60_000;
const HOUR = 60;
const DAY = 24 * HOUR;

export const formatInstant = (instant, timeZone) =>
  format(wallClock(instant, timeZone), 'EEE d MMM, HH:mm');
export const formatMonth = (instant) => format(wallClock(instant), 'MMMM yyyy');

/** Rounds down, so that a deadline never looks later than it is. */
export function formatDuration(minutes) {
  const whole = Math.floor(minutes);
  if (whole < 1) return 'under a minute';
  if (whole < HOUR) return `${whole} min`;
  if (whole >= 2 * DAY) return plural(Math.floor(whole / DAY), 'day');
  const hours = `${Math.floor(whole / HOUR)} h`;
  return whole % HOUR === 0 ? hours : `${hours} ${whole % HOUR} min`;
}

export const timeLeft = (instant, now) =>
  formatDuration((new Date(instant) - now) / MINUTE_MS);

export function timeAgo(instant, now) {
  const minutes = Math.floor((now - new Date(instant)) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < HOUR) return `${minutes} min ago`;
  if (minutes < DAY) return `${Math.floor(minutes / HOUR)} h ago`;
  if (minutes < 7 * DAY)
    return `${plural(Math.floor(minutes / DAY), 'day')} ago`;
  return format(wallClock(instant), 'd MMM yyyy');
}
