import { startTransition, useDeferredValue, useOptimistic } from 'react';
import { RangeCalendar } from '../calendar/RangeCalendar';
import { QueryBoundary } from '../layout';
import { Skeleton } from '../ui';
import { QuoteSummary } from './QuoteSummary';

function Dates({ calendar, rental, onChange }) {
  'use memo';
  const quote = useDeferredValue(rental.isQuoted ? rental.quote : null);
  const [range, showRange] = useOptimistic(rental.range);

  // The calendar paints a tap at once, and the screen around it follows.
  function change(next) {
    startTransition(() => {
      showRange(next);
      onChange(next);
    });
  }

  return (
    <>
      <RangeCalendar availability={calendar} value={range} onChange={change} />
      {quote && (
        <QuoteSummary quote={quote} calendar={calendar} onChoose={change} />
      )}
    </>
  );
}

/** The calendar of a `useRental`, with the price of the chosen days under it. */
export function RentalDates({ rental, onChange }) {
  return (
    <QueryBoundary
      query={rental.availability}
      skeleton={<Skeleton height={420} />}
    >
      {(calendar) => (
        <Dates calendar={calendar} rental={rental} onChange={onChange} />
      )}
    </QueryBoundary>
  );
}
