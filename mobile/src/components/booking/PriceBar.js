import { makeStyles } from '../../theme';
import { formatRange } from '../../utils/days';
import { formatMoney } from '../../utils/money';
import { plural } from '../../utils/text';
import { Stack, Text } from '../ui';

// The bar never scrolls away, and the page above it has the same figures at full size.
const BAR_TEXT_SCALE = 1.3;

function describe({ quote, range, isRefused }, idle) {
  if (!range) return idle;
  if (isRefused)
    return {
      ...idle,
      caption: range.end ? 'Not free for these days' : 'Now tap the last day',
    };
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
    unit: range.end ? 'total' : 'so far',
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
        <Text variant="section" plain maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {figure}
          {Boolean(unit) && (
            <Text
              variant="caption"
              color="quiet"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={styles.unit}
            >{` ${unit}`}</Text>
          )}
        </Text>
        <Text
          variant="caption"
          color="quiet"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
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
