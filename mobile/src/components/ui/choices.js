import { View } from 'react-native';
import { haptics } from '../../services/haptics';
import { makeStyles } from '../../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The whole line is the touch target, not only its mark. */
function ChoiceLine({
  role,
  label,
  hint,
  checked,
  onPress,
  disabled,
  before,
  after,
  variant = 'strong',
  style,
}) {
  const styles = useStyles();
  function press() {
    haptics.tap();
    onPress();
  }
  return (
    <Tappable
      role={role}
      label={label}
      accessibilityHint={hint}
      aria-checked={Boolean(checked)}
      disabled={disabled}
      onPress={press}
      style={[styles.line, disabled && styles.disabled, style]}
    >
      {before}
      <Stack grow gap={0}>
        <Text variant={variant}>{label}</Text>
        {Boolean(hint) && (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        )}
      </Stack>
      {after}
    </Tappable>
  );
}

export function Toggle({ value, onChange, ...props }) {
  const styles = useStyles();
  const mark = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ChoiceLine
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      after={mark}
      {...props}
    />
  );
}

export function Checkbox({ value, onChange, ...props }) {
  const styles = useStyles();
  const mark = (
    <View style={[styles.box, value && styles.boxOn]}>
      {Boolean(value) && <Icon name="checkmark" size={16} color="onFill" />}
    </View>
  );
  return (
    <ChoiceLine
      role="checkbox"
      variant="body"
      checked={value}
      onPress={() => onChange(!value)}
      before={mark}
      {...props}
    />
  );
}

export function OptionRow({ icon, selected, trailing, ...props }) {
  const styles = useStyles();
  const color = selected ? 'accent' : 'control';
  return (
    <ChoiceLine
      role="radio"
      checked={selected}
      before={
        icon && (
          <Icon name={icon} size={22} color={selected ? 'accent' : 'quiet'} />
        )
      }
      after={
        <>
          {trailing}
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            color={color}
          />
        </>
      }
      style={[styles.option, selected && styles.optionOn]}
      {...props}
    />
  );
}

const useStyles = makeStyles(
  ({ colors, fieldHeight, radius, space, touch }) => ({
    line: {
      minHeight: touch,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space(3),
    },
    disabled: { opacity: 0.45 },
    track: {
      width: 50,
      height: 30,
      padding: 3,
      borderRadius: radius.pill,
      backgroundColor: colors.control,
    },
    trackOn: { backgroundColor: colors.fill, alignItems: 'flex-end' },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: radius.pill,
      backgroundColor: colors.onFill,
    },
    box: {
      width: 24,
      height: 24,
      borderRadius: 7,
      borderWidth: 1.5,
      borderColor: colors.control,
      alignItems: 'center',
      justifyContent: 'center',
    },
    boxOn: { backgroundColor: colors.fill, borderColor: colors.fill },
    option: {
      minHeight: fieldHeight,
      paddingHorizontal: space(4),
      paddingVertical: space(2),
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.panel,
    },
    optionOn: { borderColor: colors.accent, backgroundColor: colors.wash },
  }),
);
