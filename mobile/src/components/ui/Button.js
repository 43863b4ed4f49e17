import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useOnline } from '../../state/network';
import { makeStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onFill',
  success: 'onFill',
  secondary: 'text',
  danger: 'bad',
  quiet: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  needsNetwork,
  compact,
  grow,
  style,
  ...props
}) {
  const styles = useStyles();
  const theme = useTheme();
  const online = useOnline();
  const [press, busy] = useBusyPress(onPress);
  const working = Boolean(loading || busy);
  const blocked = Boolean(disabled || (needsNetwork && !online));
  const color = LABEL_COLORS[variant];

  return (
    <Tappable
      label={label}
      aria-busy={working}
      disabled={blocked}
      onPress={() => loading || press()}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && styles.grow,
        blocked && styles.blocked,
        style,
      ]}
      {...props}
    >
      <View style={[styles.content, working && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={compact ? 'label' : 'strong'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {working && (
        <ActivityIndicator
          aria-label="Working"
          color={theme.colors[color]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: space(4),
    paddingVertical: space(2),
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.fill },
  success: { backgroundColor: colors.goodFill },
  secondary: { backgroundColor: colors.wash, borderColor: colors.outline },
  danger: { borderColor: colors.bad },
  quiet: { paddingHorizontal: space(2) },
  compact: { minHeight: touch, minWidth: touch },
  grow: { flex: 1, paddingHorizontal: space(1) },
  blocked: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
