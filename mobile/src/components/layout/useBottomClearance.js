import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';

/** How far the floating tab bar sits above the bottom edge. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, useTheme().tabBar.inset);
}

/** The height to keep free at the bottom: for the tab bar on a tab, else for the home indicator. */
export function useBottomClearance() {
  const isOnTab = useContext(BottomTabBarHeightContext) !== undefined;
  const underTabBar = useTabBarOffset() + useTheme().tabBar.height;
  const { bottom } = useSafeAreaInsets();
  return isOnTab ? underTabBar : bottom;
}
