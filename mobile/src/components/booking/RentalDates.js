import { useDeferredValue } from 'react';
import { RangeCalendar } from '../calendar/RangeCalendar';
import { QueryBoundary } from '../layout';
import { Skeleton } from '../ui';
import { QuoteSummary } from './QuoteSummary';

function Dates({ calendar, rental, onChange }) {
  'use memo';
  const quote = useDeferredValue(rental.isQuoted ? rental.quote : null);
  return (
    <>
      <RangeCalendar
        availability={calendar}
        value={rental.range}
        onChange={onChange}
      />
      {quote && (
        <QuoteSummary quote={quote} calendar={calendar} onChoose={onChange} />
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
