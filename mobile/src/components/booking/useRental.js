import { useAvailability } from '../../api/availability';
import { refusalOf, useQuote } from '../../api/checkout';
import { rangeObstacle, rangeOfLength } from '../calendar/rangeRules';

/** The days that a range stands for, unless the calendar rules them out. A first day alone stands for the shortest rental from it. */
export function freeDays(calendar, range) {
  if (!calendar) return range?.end ? range : null;
  if (!range) return null;
  const days = range.end ? range : rangeOfLength(range.start, calendar.minDays);
  return rangeObstacle(calendar, days) ? null : days;
}

/** The calendar of some items, and their quote. */
export function useRental(itemIds, range, { enabled = true } = {}) {
  const availability = useAvailability(itemIds, { enabled });
  const calendar = availability.data;
  const isWhole = Boolean(range?.end);
  const days = freeDays(calendar, range);
  const clashes = Boolean(range && calendar && !days);
  const isQuoted = enabled && Boolean(days);
  const quote = useQuote({ itemIds, ...days }, { enabled: isQuoted });
  const isRefused = clashes || (isQuoted && Boolean(refusalOf(quote)));

  return {
    range,
    availability,
    quote,
    isQuoted,
    isRefused,
    /** The days that "Book" would ask for, if any. */
    chosen: isQuoted && !isRefused ? days : null,
    /** The quote for exactly the chosen days, once both ends are tapped. */
    current:
      isWhole && isQuoted && !isRefused && !quote.isPlaceholderData
        ? quote.data
        : undefined,
  };
}
