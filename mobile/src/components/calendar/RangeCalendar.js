import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStableHandler } from '../../hooks/useStableHandler';
import { haptics } from '../../services/haptics';
import { makeStyles, useTheme } from '../../theme';
import { countDays, formatDay, formatRange, shiftDay } from '../../utils/days';
import { plural } from '../../utils/text';
import { Button, Panel, Stack, Text } from '../ui';
import { RevealContext } from '../ui/RevealingScroll';
import { Legend } from './Legend';
import { anchorOf, markDay, tapEnds } from './markDay';
import { MonthGrid } from './MonthGrid';
import { firstDayOf, monthOf } from './months';
import { explainObstacle } from './obstacleText';
import {
  nearestFreeRanges,
  rangeObstacle,
  rangeOfLength,
  startObstacle,
} from './rangeRules';
import { Refusal } from './Refusal';
import { Shortcuts } from './Shortcuts';

// Below this width, seven days of 44 px need the screen's gutters too.
const NARROW = 360;

function prompt(value, { minDays, startFixed }, unchanged) {
  if (unchanged && startFixed) return 'Tap the new last day';
  if (!value)
    return minDays > 1
      ? `Tap the first day · ${minDays} days or more`
      : 'Tap the first day';
  if (!value.end) return `${formatDay(value.start)} · now the last day`;
  return `${formatRange(value.start, value.end)} · ${plural(countDays(value.start, value.end), 'day')}`;
}

function Clear({ onPress }) {
  'use memo';
  return (
    <Button
      variant="quiet"
      compact
      label="Clear"
      aria-label="Clear dates"
      onPress={onPress}
    />
  );
}

/**
 * Picks one range. `value` is null, `{start, end: null}` after the first tap, or whole.
 * `highlights` are `{start, end, tone, label}`: shown, but no obstacle.
 */
export function RangeCalendar({
  availability: calendar,
  value,
  onChange,
  openOn,
  highlights = [],
  shortcuts = true,
  takenLabel = 'Taken',
}) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW;
  const firstMonth = monthOf(
    calendar.ownStart && calendar.ownStart < calendar.today
      ? calendar.ownStart
      : calendar.today,
  );
  const focus =
    (calendar.startFixed ? value.end : value?.start) ??
    openOn ??
    calendar.firstStart;
  const focusMonth = monthOf(focus < calendar.today ? calendar.today : focus);
  const [month, setMonth] = useState(focusMonth);
  // The page follows dates that were set from outside, but stays put when they are cleared.
  const [followed, setFollowed] = useState(focus);
  if (focus !== followed) {
    setFollowed(focus);
    if (value) setMonth(focusMonth);
  }
  // The last choice that could not be followed: a range, or a first day with no end.
  const [refused, setRefused] = useState(null);
  const top = useRef(null);
  const reveal = useContext(RevealContext);
  // The reason appears under the month, which may be off the screen.
  useEffect(() => {
    if (refused) reveal(top.current);
  }, [refused, reveal]);

  // The given dates are checked too: they may come from a search, or have been taken since.
  const overdue = calendar.items.some((item) => item.overdue);
  const unchanged =
    Boolean(calendar.ownEnd) &&
    value?.start === calendar.ownStart &&
    value.end === calendar.ownEnd;
  const { start, end } = refused ??
    (unchanged ? null : value) ?? { start: overdue && calendar.firstStart };
  const refusal = useMemo(() => {
    const obstacle =
      start &&
      (end
        ? rangeObstacle(calendar, { start, end })
        : startObstacle(calendar, start));
    if (!obstacle) return null;
    return {
      message: explainObstacle(obstacle, calendar),
      alternatives: calendar.startFixed
        ? []
        : nearestFreeRanges(calendar, { start, end: end ?? start }),
    };
  }, [calendar, start, end]);

  function change(range) {
    setRefused(null);
    onChange(range);
  }

  const clear = useStableHandler(() => change(null));

  function attempt(range) {
    if (
      range.end
        ? rangeObstacle(calendar, range)
        : startObstacle(calendar, range.start)
    ) {
      haptics.failure();
      setRefused(range);
      return;
    }
    haptics.tap();
    change(range);
  }

  function pressDay(day) {
    const anchor = anchorOf(calendar, value);
    attempt(
      tapEnds(calendar, anchor, day)
        ? { start: anchor, end: day }
        : { start: day, end: null },
    );
  }

  function pressShortcut(days) {
    if (value) return attempt(rangeOfLength(value.start, days));
    const shown = firstDayOf(month);
    const wish = rangeOfLength(
      shown > calendar.firstStart ? shown : calendar.firstStart,
      days,
    );
    return attempt(nearestFreeRanges(calendar, wish).pop() ?? wish);
  }

  const legend = [
    { label: 'Selected', swatch: { backgroundColor: colors.fill } },
    calendar.taken.length > 0 && { label: takenLabel, struck: true },
    ...new Map(
      highlights.map(({ label, tone }) => [
        label,
        {
          label,
          swatch: {
            backgroundColor: tones[tone].wash,
            borderWidth: 1,
            borderColor: tones[tone].text,
          },
        },
      ]),
    ).values(),
  ].filter(Boolean);

  return (
    <Stack ref={top} collapsable={false} gap={2}>
      {shortcuts && (
        <Shortcuts
          minDays={calendar.minDays}
          chosenDays={value?.end && countDays(value.start, value.end)}
          onPress={pressShortcut}
        />
      )}
      <Panel flush style={isNarrow && styles.wide}>
        <View style={!isNarrow && styles.month}>
          <MonthGrid
            month={month}
            firstMonth={firstMonth}
            lastMonth={monthOf(shiftDay(calendar.lastStart, calendar.maxDays))}
            onMonthChange={setMonth}
            markOf={(day) => markDay(day, { calendar, value, highlights })}
            onDayPress={pressDay}
          />
          {legend.length > 1 && (
            <Legend entries={legend} style={styles.legend} />
          )}
        </View>
        <Stack row style={styles.status}>
          <Text
            variant="label"
            color={value?.end && !unchanged ? 'text' : 'accent'}
            aria-live="polite"
            style={styles.prompt}
          >
            {prompt(value, calendar, unchanged)}
          </Text>
          {value && !calendar.startFixed && <Clear onPress={clear} />}
        </Stack>
      </Panel>
      {refusal && <Refusal {...refusal} onChoose={attempt} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ gutter, space }) => ({
  wide: { marginHorizontal: space(1) - gutter },
  month: { padding: space(1) },
  legend: { padding: space(3), paddingTop: space(2) },
  status: { minHeight: 48, paddingLeft: space(4), paddingRight: space(2) },
  prompt: { flex: 1, paddingVertical: space(2) },
}));
