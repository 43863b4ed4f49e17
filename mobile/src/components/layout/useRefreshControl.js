import { RefreshControl } from 'react-native';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useOnline } from '../../state/network';
import { useTheme } from '../../theme';

/** Spins for a pull only, not for refreshes in the background. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const online = useOnline();
  const [refresh, refreshing] = useBusyPress(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing && online}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.fill]}
    />
  );
}
