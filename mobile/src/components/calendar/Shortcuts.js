import { useStableHandler } from '../../hooks/useStableHandler';
import { Chip, Stack } from '../ui';

const LENGTHS = [
  { label: '1 week', days: 7 },
  { label: '2 weeks', days: 14 },
  { label: '1 month', days: 30 },
];

function Shortcut({ label, days, selected, onPress }) {
  'use memo';
  return (
    <Chip label={label} selected={selected} onPress={() => onPress(days)} />
  );
}

/** The usual lengths of a rental, one tap each. */
export function Shortcuts({ minDays, chosenDays, onPress }) {
  const press = useStableHandler(onPress);
  return (
    <Stack row wrap gap={2}>
      {LENGTHS.filter(({ days }) => days >= minDays).map((length) => (
        <Shortcut
          key={length.days}
          {...length}
          selected={length.days === chosenDays}
          onPress={press}
        />
      ))}
    </Stack>
  );
}
