import { useAvailability } from '../../api/availability';
import { refusalOf, useQuote } from '../../api/checkout';
import { rangeObstacle, rangeOfLength } from '../calendar/rangeRules';

/** The calendar of some items, and their quote. A first day alone stands for the shortest rental from it. */
export function useRental(itemIds, range, { enabled = true } = {}) {
  const availability = useAvailability(itemIds, { enabled });
  const calendar = availability.data;
  const isWhole = Boolean(range?.end);
  const days = isWhole
    ? range
    : range && calendar && rangeOfLength(range.start, calendar.minDays);
  const clashes = Boolean(days && calendar && rangeObstacle(calendar, days));
  const isQuoted = enabled && Boolean(days) && !clashes;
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
