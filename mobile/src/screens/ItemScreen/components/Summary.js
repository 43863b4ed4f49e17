import { Chip, Panel, Stack, Text } from '../../../components/ui';
import { useLargeText } from '../../../theme';
import {
  categories,
  conditionGrades,
  formatAgeRange,
  tags,
} from '../../../utils/labels';
import { formatMoneyShort } from '../../../utils/money';
import { useStyles } from '../ItemScreen.styles';

function Rates({ item }) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const rates = [
    { cents: item.pricePerDayCents, days: 1, per: 'a day' },
    { cents: item.pricePerWeekCents, days: 7, per: 'a week' },
    { cents: item.pricePerMonthCents, days: 30, per: 'for 30 days' },
  ].filter((rate) => rate.cents);
  if (rates.length === 1) return null;

  return (
    <Stack row={!isLarge} gap={2} align="stretch">
      {rates.map(({ cents, days, per }) => {
        const percentSaved = Math.floor(
          100 - (100 * cents) / (item.pricePerDayCents * days),
        );
        return (
          <Panel
            key={per}
            accessible
            style={[styles.rate, !isLarge && styles.fill]}
          >
            <Text variant="header" plain color="accent" align="center">
              {formatMoneyShort(cents, item.currency)}
            </Text>
            <Text variant="caption" color="quiet" align="center">
              {per}
            </Text>
            {percentSaved > 0 && (
              <Text
                variant="caption"
                color="good"
                align="center"
              >{`Save ${percentSaved}%`}</Text>
            )}
          </Panel>
        );
      })}
    </Stack>
  );
}

export function Summary({ item }) {
  return (
    <Stack>
      <Stack gap={1}>
        <Text variant="overline" color="accent">
          {[categories[item.category].label, item.store.city].join(' · ')}
        </Text>
        <Text variant="detail">{item.title}</Text>
      </Stack>
      <Stack row wrap gap={2}>
        <Chip
          icon="happy-outline"
          label={formatAgeRange(item.ageBand, item.oldestAgeBand)}
        />
        {Boolean(item.conditionGrade) && (
          <Chip
            icon="ribbon-outline"
            label={conditionGrades[item.conditionGrade].label}
          />
        )}
        {item.tags.map((tag) => (
          <Chip key={tag} {...tags[tag]} />
        ))}
      </Stack>
      {Boolean(item.description) && (
        <Text color="quiet">{item.description}</Text>
      )}
      <Rates item={item} />
    </Stack>
  );
}
