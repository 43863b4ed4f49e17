import { useMemo, useState } from 'react';
import { countDays, formatRange, todayIn } from '../../utils/days';
import { plural } from '../../utils/text';
import { FieldFrame, useField } from '../form';
import { Button, IconButton, Panel, Row, Stack } from '../ui';
import { DatesSheet } from './DatesSheet';
import { mergeRanges, openCalendar } from './rangeRules';

/** A form field for several ranges of days, each drawn on the calendar. */
export function RangesField({
  name,
  label,
  hint,
  rules,
  timeZone,
  taken,
  addLabel = 'Add dates',
}) {
  const { value, onChange, error, anchorRef } = useField({
    name,
    label,
    rules,
  });
  const [drawing, setDrawing] = useState(false);
  const ranges = value ?? [];
  const today = todayIn(timeZone);
  const calendar = useMemo(
    () => openCalendar(today, { taken: taken ?? [] }),
    [today, taken],
  );

  return (
    <FieldFrame label={label} hint={hint} error={error} anchorRef={anchorRef}>
      <Stack gap={2}>
        {ranges.length > 0 && (
          <Panel flush>
            {ranges.map((range) => {
              const title = formatRange(range.start, range.end);
              const remove = () =>
                onChange(ranges.filter((other) => other !== range));
              return (
                <Row
                  key={range.start}
                  icon="calendar-outline"
                  title={title}
                  subtitle={plural(countDays(range.start, range.end), 'day')}
                  trailing={
                    <IconButton
                      icon="close"
                      color="quiet"
                      label={`Remove ${title}`}
                      onPress={remove}
                    />
                  }
                />
              );
            })}
          </Panel>
        )}
        <Button
          variant="secondary"
          icon="add"
          label={addLabel}
          onPress={() => setDrawing(true)}
        />
      </Stack>
      <DatesSheet
        visible={drawing}
        title={label}
        availability={calendar}
        highlights={ranges.map((range) => ({
          ...range,
          tone: 'waiting',
          label: 'Already added',
        }))}
        takenLabel="Booked"
        applyLabel="Add these days"
        clearable={false}
        onChange={(range) => onChange(mergeRanges([...ranges, range]))}
        onClose={() => setDrawing(false)}
      />
    </FieldFrame>
  );
}
