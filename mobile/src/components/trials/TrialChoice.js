import { useEffect } from 'react';
import { useTrialOptions } from '../../api/trials';
import { Limits } from '../../generated/limits';
import { formatMoney } from '../../utils/money';
import { Notice, Panel, Text, Toggle, ValueLine } from '../ui';
import { TrialPicker } from './TrialPicker';

function PriceToKeep({ item: { title, keep }, currency, named }) {
  if (keep.blocked) {
    return (
      <Notice tone="waiting" title={`${title} cannot be kept`}>
        Another family has booked it after your dates. You can still try it, or
        pick dates after theirs.
      </Notice>
    );
  }
  return (
    <ValueLine
      label={named ? `To keep ${title}` : 'To keep it afterwards'}
      hint={`${formatMoney(keep.salePriceCents, currency)} less ${formatMoney(keep.creditCents, currency)} of your rent`}
      value={formatMoney(keep.keepCents, currency)}
      color="accent"
    />
  );
}

function promiseOf(trial, forSale) {
  if (forSale.length === 0)
    return (
      trial &&
      'This gear is not for sale, so the trial helps you decide whether to buy one elsewhere.'
    );
  if (forSale.every(({ keep }) => keep.blocked)) return null;
  return trial
    ? 'Once the provider accepts, it is reserved for you until you decide or return it. Nothing is bought unless you say so.'
    : 'You can keep it without a trial too, unless another family books it after you.';
}

export function TrialChoice({ quote, value, onChange }) {
  const { data: options, isFetching } = useTrialOptions(
    quote.items.map(({ itemId }) => itemId),
  );
  const trials = options?.trials ?? [];
  const forSale = quote.items.filter(({ keep }) => keep);
  const isTooMany = options?.canStart === false;
  const promise = promiseOf(value.trial, forSale);

  // A trial that was chosen earlier may have filled up or been decided since.
  const isStale =
    options &&
    !isFetching &&
    (isTooMany
      ? value.trial
      : value.trialId && !trials.some(({ id }) => id === value.trialId));
  useEffect(() => {
    if (isStale) onChange({ trial: !isTooMany, trialId: undefined });
  }, [isStale, isTooMany, onChange]);

  return (
    <Panel>
      <Toggle
        label="Make it a trial"
        hint={
          isTooMany
            ? `A trial holds up to ${Limits.trialCandidates} of a kind, and this basket has more.`
            : 'Deciding whether to buy? Get a checklist and a private journal, at no extra cost.'
        }
        disabled={isTooMany}
        value={value.trial}
        onChange={(trial) =>
          onChange({ trial, trialId: trial ? trials[0]?.id : undefined })
        }
      />
      {value.trial && (
        <TrialPicker
          trials={trials}
          value={value.trialId}
          onChange={(trialId) => onChange({ trial: true, trialId })}
        />
      )}
      {forSale.map((item) => (
        <PriceToKeep
          key={item.itemId}
          item={item}
          currency={quote.currency}
          named={quote.items.length > 1}
        />
      ))}
      {Boolean(promise) && (
        <Text variant="caption" color="quiet">
          {promise}
        </Text>
      )}
    </Panel>
  );
}
