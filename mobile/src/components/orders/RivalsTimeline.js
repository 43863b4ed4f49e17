import { View } from 'react-native';
import { makeStyles, useLargeText } from '../../theme';
import { formatDay, formatRange } from '../../utils/days';
import { formatMoney } from '../../utils/money';
import { Stack, Text } from '../ui';
import { layOut } from './rivalry';

const percent = (share) => `${share * 100}%`;

/** Competing requests on one axis of days. With `chosenId`, the others are drawn as losing. */
export function RivalsTimeline({ contenders, currency, chosenId }) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const { start, end, bars } = layOut(contenders);
  return (
    <Stack>
      {bars.map((bar) => {
        const loses = Boolean(chosenId) && bar.id !== chosenId;
        return (
          <Stack key={bar.id} gap={1} accessible>
            <Stack row={!isLarge} gap={isLarge ? 0 : 2} align="flex-start">
              <Text variant="label" style={!isLarge && styles.name}>
                {bar.customerName}
                <Text variant="caption" color="quiet">
                  {` · ${formatRange(bar.start, bar.end)}`}
                </Text>
              </Text>
              <Text variant="label" color={loses ? 'quiet' : 'accent'}>
                {formatMoney(bar.earningsCents, currency)}
              </Text>
            </Stack>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  loses && styles.losing,
                  { left: percent(bar.offset), width: percent(bar.share) },
                ]}
              />
            </View>
          </Stack>
        );
      })}
      <Stack row wrap gap={1} justify="space-between" aria-hidden>
        <Text variant="caption" color="quiet">
          {formatDay(start)}
        </Text>
        <Text variant="caption" color="quiet">
          {formatDay(end)}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  name: { flex: 1 },
  track: {
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  bar: {
    height: 10,
    minWidth: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  losing: { backgroundColor: colors.control },
}));
