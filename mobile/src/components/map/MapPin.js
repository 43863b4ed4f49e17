import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon, Text } from '../ui';

/** A pill with `text`; a round one for a cluster. */
export function MapPin({ text, icon, isCluster, selected }) {
  const styles = useStyles();
  const filled = isCluster || selected;
  return (
    <View collapsable={false} style={styles.target}>
      <View
        style={[
          styles.pill,
          isCluster && styles.cluster,
          selected && styles.selected,
        ]}
      >
        {icon && (
          <Icon name={icon} size={12} color={selected ? 'page' : 'star'} />
        )}
        <Text
          variant="label"
          color={(selected && 'page') || (filled ? 'onFill' : 'text')}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

export function OriginDot() {
  const styles = useStyles();
  return <View style={styles.origin} />;
}

const useStyles = makeStyles(({ colors, dark, radius, space, touch }) => ({
  target: {
    minWidth: touch,
    height: touch,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: dark ? colors.control : colors.fieldOutline,
    backgroundColor: dark ? colors.wash : colors.panel,
    boxShadow: `0 2px 6px rgba(0, 0, 0, ${dark ? 0.5 : 0.18})`,
  },
  cluster: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: space(2),
    borderWidth: 2,
    borderColor: dark ? colors.accent : colors.panel,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  origin: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.fill,
  },
}));
