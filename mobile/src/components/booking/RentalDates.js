import { RangeCalendar } from '../calendar/RangeCalendar';
import { QueryBoundary } from '../layout';
import { Skeleton } from '../ui';
import { QuoteSummary } from './QuoteSummary';

/** The calendar of a `useRental`, with the price of the chosen days under it. */
export function RentalDates({ rental, onChange }) {
  return (
    <QueryBoundary
      query={rental.availability}
      skeleton={<Skeleton height={420} />}
    >
      {(calendar) => (
        <>
          <RangeCalendar
            availability={calendar}
            value={rental.range}
            onChange={onChange}
          />
          {rental.isQuoted && (
            <QuoteSummary
              quote={rental.quote}
              calendar={calendar}
              onChoose={onChange}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
