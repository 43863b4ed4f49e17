import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Text } from './Text';

export function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text color="onFill" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export const labelWithBadge = (label, count) =>
  count ? `${label}, ${count} new` : label;

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.badFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
}));
