import { useBusyPress } from '../../hooks/useBusyPress';
import { makeStyles } from '../../theme';
import { Badge, labelWithBadge } from './Badge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const ICON_COLORS = {
  plain: 'text',
  outlined: 'text',
  filled: 'onFill',
  overlay: 'onFill',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badge,
  disabled,
  style,
}) {
  const styles = useStyles();
  const [press, busy] = useBusyPress(onPress);
  return (
    <Tappable
      label={labelWithBadge(label, badge)}
      onPress={press}
      disabled={disabled}
      style={[
        styles.button,
        styles[variant],
        (disabled || busy) && styles.dimmed,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color ?? ICON_COLORS[variant]} />
      <Badge count={badge} style={styles.badge} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, touch }) => ({
  button: {
    width: touch,
    height: touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  filled: { backgroundColor: colors.fill },
  overlay: { backgroundColor: colors.overlay },
  dimmed: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
