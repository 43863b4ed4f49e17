import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  onPress,
  role = 'button',
  ...props
}) {
  const styles = useStyles();
  const color = selected ? 'onFill' : 'text';
  const chip = (
    <View style={[styles.chip, selected && styles.selected]}>
      {icon && (
        <Icon name={icon} size={16} color={selected ? color : 'accent'} />
      )}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );
  if (!onPress) return chip;

  const state =
    role === 'button'
      ? { 'aria-pressed': selected, accessibilityState: { selected } }
      : { 'aria-checked': Boolean(selected) };
  return (
    <Tappable
      label={label}
      role={role}
      onPress={onPress}
      style={styles.target}
      {...state}
      {...props}
    >
      {chip}
    </Tappable>
  );
}

export function StatusChip({ label, tone = 'neutral', icon, style }) {
  const styles = useStyles();
  const { text, wash } = useTheme().tones[tone];
  return (
    <View style={[styles.status, { backgroundColor: wash }, style]}>
      {icon && <Icon name={icon} size={13} style={{ color: text }} />}
      <Text style={[styles.statusLabel, { color: text }]}>{label}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  target: {
    minHeight: touch,
    minWidth: touch,
    maxWidth: '100%',
    paddingVertical: 2,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space(1),
    borderRadius: touch / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  selected: { backgroundColor: colors.fill, borderColor: colors.fill },
  label: { flexShrink: 1 },
  status: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    paddingHorizontal: 10,
    paddingVertical: space(1),
    borderRadius: radius.button,
  },
  statusLabel: {
    flexShrink: 1,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
  },
}));
