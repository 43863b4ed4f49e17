import { makeStyles } from '../../theme';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';

/** `label` names the two buttons for screen readers; the caller shows it. */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  format = String,
}) {
  const styles = useStyles();
  return (
    <Stack row gap={1} style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        color="accent"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        variant="strong"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        color="accent"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  stepper: {
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  value: { minWidth: 56, flexGrow: 1, fontVariant: ['tabular-nums'] },
}));
