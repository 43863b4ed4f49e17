import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { useStableHandler } from '../../hooks/useStableHandler';
import { makeStyles } from '../../theme';
import { formatDayLong } from '../../utils/days';
import { IconButton, Stack, Text } from '../ui';
import { DayCell, DayPressContext, MarksContext } from './DayCell';
import { daysOf, monthTitle, nextMonth, previousMonth } from './months';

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

function Heading({ month, firstMonth, lastMonth, onMonthChange }) {
  'use memo';
  const styles = useStyles();
  return (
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
  );
}

const byDay = (days, valueOf) =>
  Object.fromEntries(days.map((day) => [day, valueOf(day)]));

/** Each day travels as a string, never as the library's local date. */
const Weeks = memo(function Weeks({ days }) {
  const styles = useStyles();
  return (
    <Calendar
      current={days[0]}
      firstDay={MONDAY}
      hideExtraDays
      customHeader={Weekdays}
      dayComponent={DayCell}
      markedDates={byDay(days, (day) => ({ day, name: formatDayLong(day) }))}
      theme={BARE_THEME}
      style={styles.grid}
    />
  );
});

export function MonthGrid({ month, markOf, onDayPress, ...paging }) {
  const days = useMemo(() => daysOf(month), [month]);
  const press = useStableHandler(onDayPress);

  return (
    <View>
      <Heading month={month} {...paging} />
      <DayPressContext value={press}>
        <MarksContext value={byDay(days, markOf)}>
          <Weeks key={month} days={days} />
        </MarksContext>
      </DayPressContext>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: space(1) },
  grid: { paddingLeft: 0, paddingRight: 0 },
}));
