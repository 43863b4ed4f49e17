import { useNavigation } from '@react-navigation/native';
import { useTrialOffer, useTrialOptions } from '../../api/trials';
import { formatRange } from '../../utils/days';
import { formatMoney } from '../../utils/money';
import { plural } from '../../utils/text';
import { Button, Icon, Notice, Panel, Stack, Text } from '../ui';
import { Figures } from './Figures';

function termsOf(offer, quote, itemId) {
  const line = quote?.items.find((item) => item.itemId === itemId);
  return line
    ? {
        ...offer,
        ...line,
        days: quote.days,
        range: { start: quote.start, end: quote.end },
      }
    : offer;
}

function sumInWords({ days, rentCents, keep, newPriceCents }, money) {
  const tryIt = `Try it for ${plural(days, 'day')} for ${money(rentCents)}`;
  const keepIt = keep
    ? `, then keep it for ${money(keep.keepCents)} more.`
    : '. This one is not for sale.';
  return `${tryIt}${keepIt}${newPriceCents ? ` New, it costs ${money(newPriceCents)}.` : ''}`;
}

function smallPrint({ keep }, money) {
  const credit =
    keep?.creditCents > 0 &&
    `${money(keep.creditCents)} of the rent counts toward its price of ${money(keep.salePriceCents)}.`;
  return [
    credit,
    'The service fee is added to the rent. You never have to buy.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function TryPanel({ item, quote, trialId }) {
  const navigation = useNavigation();
  const offer = useTrialOffer(item.id);
  const options = useTrialOptions([item.id]);
  if (!offer.data || offer.error?.status === 404) return null;

  const terms = termsOf(offer.data, quote, item.id);
  const { range, keep, days } = terms;
  const open = options.data?.trials ?? [];
  const joined = open.find(({ id }) => id === trialId) ?? open[0];
  if (!keep && !terms.newPriceCents && !joined) return null;

  const money = (cents) => formatMoney(cents, terms.currency);
  const checkOut = () =>
    navigation.navigate('Checkout', {
      itemIds: [item.id],
      ...range,
      trial: true,
      trialId: joined?.id,
    });

  return (
    <Panel>
      <Stack row gap={2}>
        <Icon name="sparkles" color="accent" />
        <Text variant="header">Try before you buy</Text>
      </Stack>
      <Text>{sumInWords(terms, money)}</Text>
      <Figures
        figures={[
          { label: plural(days, 'day'), value: money(terms.rentCents) },
          keep && {
            label: 'Then keep',
            value: money(keep.keepCents),
            color: 'accent',
          },
          terms.newPriceCents && {
            label: 'New',
            value: money(terms.newPriceCents),
          },
        ]}
      />
      <Text variant="caption" color="quiet">
        {smallPrint(terms, money)}
      </Text>
      {keep?.blocked && (
        <Notice tone="waiting">
          Another family has it after these days, so you could try it but not
          keep it. Pick later dates to keep that choice.
        </Notice>
      )}
      {range && (
        <Stack gap={2}>
          <Button
            variant="secondary"
            label={joined ? 'Add to my trial' : 'Start a trial'}
            icon={joined ? 'add' : 'flask-outline'}
            needsNetwork
            onPress={checkOut}
          />
          <Text variant="caption" color="quiet" align="center">
            {[
              `${quote ? 'Your dates' : 'First free days'}: ${formatRange(range.start, range.end)}`,
              joined && `“${joined.question}”`,
            ]
              .filter(Boolean)
              .join('\n')}
          </Text>
        </Stack>
      )}
    </Panel>
  );
}
