import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { serverNow } from '../state/serverClock';
import { wallClock } from './wallClock';

// A day is a `YYYY-MM-DD` string. UTCDate keeps the phone's zone out of every step.
const toDate = (day) => new UTCDate(day);
const toDay = (date) => formatISO(date, { representation: 'date' });

export const formatDay = (day) => format(toDate(day), 'EEE d MMM');
export const formatDate = (day) => format(toDate(day), 'd MMM yyyy');
export const formatDayLong = (day) => format(toDate(day), 'EEEE d MMMM yyyy');

export function formatRange(start, end) {
  const short = (day) => format(toDate(day), 'd MMM');
  if (start === end) return short(start);
  if (start.slice(0, 4) !== end.slice(0, 4))
    return `${short(start)} – ${formatDate(end)}`;
  if (start.slice(0, 7) === end.slice(0, 7))
    return `${format(toDate(start), 'd')}–${short(end)}`;
  return `${short(start)} – ${short(end)}`;
}

/** Both ends count. */
export const countDays = (start, end) =>
  differenceInCalendarDays(toDate(end), toDate(start)) + 1;

export const shiftDay = (day, days) => toDay(addDays(toDate(day), days));

export function eachDay(start, end) {
  return Array.from({ length: countDays(start, end) }, (_, index) =>
    shiftDay(start, index),
  );
}

export const dayOf = (instant, timeZone) => toDay(wallClock(instant, timeZone));
export const todayIn = (timeZone) => dayOf(serverNow(), timeZone);
