import { useAvailability } from '../../api/availability';
import { refusalOf, useQuote } from '../../api/checkout';
import { rangeObstacle } from '../calendar/rangeRules';

/** The calendar of some items, and their quote once a free range is chosen on it. */
export function useRental(itemIds, range, { enabled = true } = {}) {
  const availability = useAvailability(itemIds, { enabled });
  const calendar = availability.data;
  const isWhole = Boolean(range?.end);
  const clashes =
    isWhole && Boolean(calendar && rangeObstacle(calendar, range));
  const isQuoted = enabled && isWhole && !clashes;
  const quote = useQuote(
    { itemIds, start: range?.start, end: range?.end },
    { enabled: isQuoted },
  );
  const isRefused = clashes || (isQuoted && Boolean(refusalOf(quote)));

  return {
    range,
    availability,
    quote,
    isQuoted,
    isRefused,
    /** The quote for exactly the chosen days. */
    current:
      isQuoted && !isRefused && !quote.isPlaceholderData
        ? quote.data
        : undefined,
  };
}
