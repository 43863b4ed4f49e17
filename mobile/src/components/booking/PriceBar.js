import { makeStyles } from '../../theme';
import { formatRange } from '../../utils/days';
import { formatMoney } from '../../utils/money';
import { plural } from '../../utils/text';
import { Stack, Text } from '../ui';

function describe({ quote, range, isRefused }, idle) {
  if (!range?.end)
    return { ...idle, caption: range ? 'Now tap the last day' : idle.caption };
  if (isRefused) return { ...idle, caption: 'Not free for these days' };
  if (!quote.data)
    return {
      ...idle,
      caption: quote.isFetching
        ? 'Adding it up…'
        : 'The total needs a connection',
    };
  const { totalCents, currency, start, end, days } = quote.data;
  return {
    figure: formatMoney(totalCents, currency),
    unit: 'total',
    caption: `${formatRange(start, end)} · ${plural(days, 'day')}`,
  };
}

/** The price on the left, the action on the right. `idle` is `{figure, unit, caption}`, shown until there is a total. */
export function PriceBar({ rental, idle, children }) {
  const styles = useStyles();
  const { figure, unit, caption } = describe(rental, idle);
  return (
    <Stack row wrap style={styles.bar}>
      <Stack gap={0} aria-live="polite" style={styles.price}>
        <Text variant="section" plain>
          {figure}
          {Boolean(unit) && (
            <Text
              variant="caption"
              color="quiet"
              style={styles.unit}
            >{` ${unit}`}</Text>
          )}
        </Text>
        <Text variant="caption" color="quiet">
          {caption}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(() => ({
  bar: { justifyContent: 'flex-end' },
  price: { flexGrow: 1, flexBasis: 120 },
  unit: { fontWeight: '400' },
}));
