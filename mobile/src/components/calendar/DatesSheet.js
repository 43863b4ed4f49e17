import { useMemo, useState } from 'react';
import { todayIn } from '../../utils/days';
import { Button, Sheet, Stack } from '../ui';
import { RangeCalendar } from './RangeCalendar';
import { completeRange, openCalendar, rangeObstacle } from './rangeRules';

function OpenDatesSheet({
  title = 'When do you need it?',
  value,
  onChange,
  onClose,
  availability,
  applyLabel = 'Apply',
  clearable = true,
  ...calendarProps
}) {
  const [draft, setDraft] = useState(value?.start ? value : null);
  const calendar = useMemo(
    () => availability ?? openCalendar(todayIn()),
    [availability],
  );
  const range = completeRange(draft);

  function finish(chosen) {
    onChange(chosen);
    onClose();
  }

  const footer = (
    <Stack row wrap>
      {clearable && (
        <Button
          grow
          variant="secondary"
          label="Any dates"
          onPress={() => finish(null)}
        />
      )}
      <Button
        grow
        label={applyLabel}
        disabled={!range || Boolean(rangeObstacle(calendar, range))}
        onPress={() => finish(range)}
      />
    </Stack>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      <RangeCalendar
        availability={calendar}
        value={draft}
        onChange={setDraft}
        {...calendarProps}
      />
    </Sheet>
  );
}

/** The range calendar in a sheet. Without `availability`, every day from today is open. */
export function DatesSheet({ visible, ...props }) {
  return visible ? <OpenDatesSheet {...props} /> : null;
}
