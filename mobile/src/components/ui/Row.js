import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Badge, labelWithBadge } from './Badge';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Row({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  badge,
  onPress,
  danger,
  label,
  disabled,
}) {
  const styles = useStyles();
  const Box = onPress ? Tappable : View;
  const spoken =
    label ??
    labelWithBadge([title, subtitle, value].filter(Boolean).join(', '), badge);
  return (
    <Box
      style={[styles.row, disabled && styles.disabled]}
      {...(onPress && { onPress, disabled, label: spoken })}
    >
      {leading}
      {icon && (
        <View style={[styles.tile, danger && styles.dangerTile]}>
          <Icon name={icon} size={18} color={danger ? 'bad' : 'accent'} />
        </View>
      )}
      <Stack grow gap={0}>
        <Text variant="strong" color={danger ? 'bad' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        )}
      </Stack>
      {Boolean(value) && (
        <Text color="quiet" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      <Badge count={badge} />
      {trailing ??
        (onPress && !danger && (
          <Icon name="chevron-forward" size={18} color="quiet" />
        ))}
    </Box>
  );
}

export function ValueLine({ label, value, hint, strong, color }) {
  const styles = useStyles();
  return (
    <Stack row align="flex-start">
      <Stack grow gap={0}>
        <Text
          variant={strong ? 'strong' : 'body'}
          color={strong ? 'text' : 'quiet'}
        >
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        )}
      </Stack>
      <Text
        variant={strong ? 'header' : 'body'}
        plain
        color={color}
        align="right"
        style={styles.amount}
      >
        {value}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    paddingHorizontal: space(4),
    paddingVertical: space(3),
  },
  disabled: { opacity: 0.45 },
  tile: {
    width: 36,
    height: 36,
    borderRadius: radius.field,
    backgroundColor: colors.wash,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dangerTile: { backgroundColor: colors.badWash },
  value: { maxWidth: '45%' },
  amount: { maxWidth: '60%', fontVariant: ['tabular-nums'] },
}));
