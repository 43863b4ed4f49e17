import { useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { makeStyles } from '../../theme';
import { IconButton, Stack, Text } from '../ui';
import { DayCell, DayPressContext } from './DayCell';
import {
  daysOf,
  firstDayOf,
  monthTitle,
  nextMonth,
  previousMonth,
} from './months';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONDAY = 1;
const BARE_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function Weekdays() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((name) => (
        <Text
          key={name}
          variant="caption"
          color="quiet"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

/** One month. Each day travels as a string in its mark, never as the library's local date. */
export function MonthGrid({
  month,
  firstMonth,
  lastMonth,
  onMonthChange,
  markOf,
  onDayPress,
}) {
  'use memo';
  const styles = useStyles();
  const latestPress = useRef(onDayPress);
  useLayoutEffect(() => {
    latestPress.current = onDayPress;
  });
  const press = useCallback((day) => latestPress.current(day), []);

  return (
    <View>
      <Stack row gap={0}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          color="accent"
          disabled={month <= firstMonth}
          onPress={() => onMonthChange(previousMonth(month))}
        />
        <Text
          variant="strong"
          align="center"
          aria-live="polite"
          style={styles.fill}
        >
          {monthTitle(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          color="accent"
          disabled={month >= lastMonth}
          onPress={() => onMonthChange(nextMonth(month))}
        />
      </Stack>
      <DayPressContext value={press}>
        <Calendar
          key={month}
          current={firstDayOf(month)}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={DayCell}
          markedDates={Object.fromEntries(
            daysOf(month).map((day) => [day, markOf(day)]),
          )}
          theme={BARE_THEME}
          style={styles.grid}
        />
      </DayPressContext>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: space(1) },
  grid: { paddingLeft: 0, paddingRight: 0 },
}));
