import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useSchedule } from '../../api/availability';
import { Legend } from '../../components/calendar/Legend';
import { spanKinds } from '../../components/calendar/spans';
import { PagedList, Screen } from '../../components/layout';
import { NoItemsYet } from '../../components/store/NoItemsYet';
import { IconButton, Notice, Stack, Text } from '../../components/ui';
import { countDays, formatRange, shiftDay } from '../../utils/days';
import { DueToday } from './components/DueToday';
import { ItemWeeks } from './components/ItemWeeks';
import { useStyles } from './ScheduleScreen.styles';

function Overview({ schedule: { today, period, due, away }, onShow }) {
  const styles = useStyles();
  const earlier = shiftDay(period.start, -countDays(period.start, period.end));
  return (
    <Stack gap={4}>
      <DueToday today={today} due={due} />
      <Stack row gap={2}>
        <Text variant="section" aria-live="polite" style={styles.fill}>
          {formatRange(period.start, period.end)}
        </Text>
        <IconButton
          variant="outlined"
          icon="chevron-back"
          label="Earlier weeks"
          disabled={period.start <= today}
          onPress={() => onShow(earlier > today ? earlier : undefined)}
        />
        <IconButton
          variant="outlined"
          icon="chevron-forward"
          label="Later weeks"
          onPress={() => onShow(shiftDay(period.end, 1))}
        />
      </Stack>
      <Legend
        entries={Object.entries(spanKinds).map(([kind, { label }]) => ({
          label,
          swatch: [styles.swatch, styles[kind]],
        }))}
      />
      {away.length > 0 && (
        <Notice
          icon="airplane"
          title={`Away ${away.map(({ start, end }) => formatRange(start, end)).join(', ')}`}
        >
          No new rental starts or ends on these days.
        </Notice>
      )}
    </Stack>
  );
}

export default function ScheduleScreen() {
  const [from, setFrom] = useState();
  const query = useSchedule(from, { placeholderData: keepPreviousData });
  const schedule = query.data?.firstPage;
  const hasContent = schedule?.results.length > 0 || schedule?.due.length > 0;

  return (
    <Screen title="Schedule" scroll={false} padded={false}>
      <PagedList
        query={query}
        header={hasContent && <Overview schedule={schedule} onShow={setFrom} />}
        renderItem={({ item }) => (
          <ItemWeeks item={item} period={schedule.period} />
        )}
        empty={<NoItemsYet />}
      />
    </Screen>
  );
}
