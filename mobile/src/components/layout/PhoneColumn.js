import { View, useWindowDimensions } from 'react-native';
import { makeStyles, useTheme } from '../../theme';

const FRAME = 1;

/** The width that a screen has, known before anything is measured. */
export function useScreenWidth() {
  const { width } = useWindowDimensions();
  const { columnWidth } = useTheme();
  return width > columnWidth ? columnWidth - 2 * FRAME : width;
}

/** Keeps the app at a phone's width on tablets and wide windows. */
export function PhoneColumn({ children }) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width > useTheme().columnWidth;
  return (
    <View style={styles.window}>
      <View style={[styles.column, isWide && styles.framed]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, columnWidth }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: columnWidth, overflow: 'hidden' },
  framed: {
    borderLeftWidth: FRAME,
    borderRightWidth: FRAME,
    borderColor: colors.outline,
  },
}));
