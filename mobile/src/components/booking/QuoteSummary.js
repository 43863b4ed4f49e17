import { refusalOf } from '../../api/checkout';
import { shiftDay } from '../../utils/days';
import { plural } from '../../utils/text';
import { rangeObstacle } from '../calendar/rangeRules';
import { Refusal } from '../calendar/Refusal';
import { Amounts } from '../orders';
import { Notice, Panel, Skeleton } from '../ui';

function FreeDaysHint({ quote, calendar, onChoose }) {
  const { start, end, days, freeExtraDays } = quote;
  const longerBy = (extra) => ({ start, end: shiftDay(end, extra) });
  let extra = freeExtraDays;
  while (extra > 0 && rangeObstacle(calendar, longerBy(extra))) extra -= 1;
  if (extra === 0) return null;
  return (
    <Notice
      tone="good"
      icon="pricetag"
      title={`${days + extra} days cost the same`}
      action={{
        label: `Add ${plural(extra, 'day')} for free`,
        onPress: () => onChoose(longerBy(extra)),
      }}
    />
  );
}

/** What the chosen days cost, under a calendar that has found them free. */
export function QuoteSummary({ quote, calendar, onChoose }) {
  const refusal = refusalOf(quote);
  if (refusal)
    return (
      <Refusal
        message={refusal.message}
        alternatives={refusal.problem.alternatives ?? []}
        onChoose={onChoose}
      />
    );
  if (quote.isError && !quote.data) {
    return (
      <Notice
        tone="bad"
        title="The total did not load"
        action={{ label: 'Try again', onPress: () => quote.refetch() }}
      >
        {quote.error.message}
      </Notice>
    );
  }
  if (!quote.data) return quote.isPaused ? null : <Skeleton height={160} />;
  return (
    <>
      {!quote.isPlaceholderData && (
        <FreeDaysHint
          quote={quote.data}
          calendar={calendar}
          onChoose={onChoose}
        />
      )}
      <Panel>
        <Amounts amounts={quote.data} />
      </Panel>
    </>
  );
}
