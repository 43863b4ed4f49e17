import { View } from 'react-native';
import { makeStyles, useLargeText } from '../../theme';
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
  const isLarge = useLargeText();
  const Box = onPress ? Tappable : View;
  const spoken =
    label ??
    labelWithBadge([title, subtitle, value].filter(Boolean).join(', '), badge);
  return (
    <Box
      style={[
        styles.row,
        isLarge && styles.wrapping,
        disabled && styles.disabled,
      ]}
      {...(onPress && { onPress, disabled, label: spoken })}
    >
      {!isLarge && leading}
      {icon && !isLarge && (
        <View style={[styles.tile, danger && styles.dangerTile]}>
          <Icon name={icon} size={18} color={danger ? 'bad' : 'accent'} />
        </View>
      )}
      <Stack gap={0} style={isLarge ? styles.wideWords : styles.words}>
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
  const isLarge = useLargeText();
  return (
    <Stack row wrap={isLarge} align="flex-start" style={styles.line}>
      <Stack gap={0} style={isLarge ? styles.wholeWords : styles.words}>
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
        style={[styles.amount, isLarge && styles.wholeAmount]}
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
  wrapping: { flexWrap: 'wrap', rowGap: space(1) },
  words: { flex: 1 },
  wideWords: { flexGrow: 1, flexBasis: '75%' },
  line: { rowGap: 0 },
  wholeWords: { flexGrow: 1, flexShrink: 1 },
  wholeAmount: { maxWidth: '100%', marginLeft: 'auto' },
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
