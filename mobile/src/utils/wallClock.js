import { UTCDate } from '@date-fns/utc';

const formatters = new Map();

function formatterFor(timeZone) {
  if (!formatters.has(timeZone)) {
    formatters.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        minute: '2-digit',
        hour12: false,
      }),
    );
  }
  return formatters.get(timeZone);
}

/**
 * What clocks in a zone (by default the phone's) show at an instant, as a zoneless date.
 * It reads plain digits because Hermes cannot be relied on for zone offsets or parts.
 */
export function wallClock(instant, timeZone) {
  const [month, day, year, hour, minute] = formatterFor(timeZone)
    .format(new Date(instant))
    .match(/\d+/g)
    .map(Number);
  // Some engines call midnight 24:00.
  return new UTCDate(year, month - 1, day, hour % 24, minute);
}
