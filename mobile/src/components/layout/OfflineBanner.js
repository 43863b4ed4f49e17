import { useOnline } from '../../state/network';
import { makeStyles } from '../../theme';
import { Icon, Stack, Text } from '../ui';

export function OfflineBanner({ style }) {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Stack
      row
      gap={2}
      justify="center"
      role="status"
      style={[styles.banner, style]}
    >
      <Icon name="cloud-offline-outline" size={16} color="waiting" />
      <Text
        variant="caption"
        color="waiting"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        You are offline. Some actions are paused.
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  banner: {
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    backgroundColor: colors.waitingWash,
  },
  text: { flexShrink: 1, fontWeight: '600' },
}));
