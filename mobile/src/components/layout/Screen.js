import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../state/network';
import { makeStyles, useTheme } from '../../theme';
import { RevealingScroll } from '../ui/RevealingScroll';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { useBottomClearance } from './useBottomClearance';
import { useRefreshControl } from './useRefreshControl';

export function ScreenScroll({
  padded = true,
  onRefresh,
  aboveBar,
  children,
  ...props
}) {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const paddingBottom = (aboveBar ? 0 : clearance) + useTheme().space(6);
  return (
    <RevealingScroll
      style={styles.fill}
      contentStyle={[
        styles.content,
        padded && styles.padded,
        { paddingBottom },
      ]}
      refreshControl={useRefreshControl(onRefresh)}
      {...props}
    >
      {children}
    </RevealingScroll>
  );
}

export function BottomBar({ style, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance() + useTheme().space(3);
  return <View style={[styles.bar, { paddingBottom }, style]}>{children}</View>;
}

export function Screen({
  header = true,
  scroll = true,
  padded = true,
  footer,
  onRefresh,
  children,
  ...heading
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {(header || !online) && <View style={{ height: top }} />}
      <OfflineBanner />
      {header && <ScreenHeader {...heading} />}
      {scroll ? (
        <ScreenScroll
          padded={padded}
          onRefresh={onRefresh}
          aboveBar={Boolean(footer)}
        >
          {children}
        </ScreenScroll>
      ) : (
        <View style={[styles.fill, padded && styles.padded]}>{children}</View>
      )}
      {footer && <BottomBar>{footer}</BottomBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { gap: space(4) },
  padded: { paddingHorizontal: gutter, paddingTop: space(2) },
  bar: {
    gap: space(2),
    paddingHorizontal: gutter,
    paddingTop: space(3),
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.panel,
  },
}));
