import { plural } from '../../utils/text';
import { OptionRow, Stack } from '../ui';

/** One of the open trials, or a new one when `value` is undefined. */
export function TrialPicker({ trials, value, onChange }) {
  if (trials.length === 0) return null;
  return (
    <Stack gap={2} role="radiogroup" aria-label="Which trial">
      {trials.map(({ id, question, candidates }) => (
        <OptionRow
          key={id}
          label={question}
          hint={
            candidates > 0
              ? `Compare it with ${plural(candidates, 'other candidate')}`
              : 'Its first candidate'
          }
          selected={value === id}
          onPress={() => onChange(id)}
        />
      ))}
      <OptionRow
        label="A new trial"
        hint="With a checklist of its own"
        selected={!value}
        onPress={() => onChange(undefined)}
      />
    </Stack>
  );
}
