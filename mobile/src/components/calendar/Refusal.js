import { formatRange } from '../../utils/days';
import { Chip, Notice, Stack, Text } from '../ui';

/** Why some days cannot be had, with the nearest ones that can. */
export function Refusal({ title, message, alternatives, onChoose }) {
  return (
    <Stack gap={2}>
      <Notice tone="bad" title={title}>
        {message}
      </Notice>
      {alternatives.length > 0 && (
        <Stack gap={0}>
          <Text variant="caption" color="quiet">
            Nearest free days
          </Text>
          <Stack row wrap gap={2}>
            {alternatives.map((range) => (
              <Chip
                key={range.start}
                icon="calendar-outline"
                label={formatRange(range.start, range.end)}
                onPress={() => onChoose(range)}
              />
            ))}
          </Stack>
        </Stack>
      )}
    </Stack>
  );
}
