import { StyleSheet } from 'react-native';
import { makeStyles } from '../../theme';

/** The cards and buttons that lie over the bottom of the map. */
export const RESULTS_HEIGHT = 170;

export const useStyles = makeStyles(
  ({ colors, radius, shadow, space, tabBar }) => ({
    fill: { flex: 1 },
    layer: StyleSheet.absoluteFill,

    untouchable: { pointerEvents: 'box-none' },
    controls: { zIndex: 1, gap: space(1), pointerEvents: 'box-none' },
    solidControls: {
      paddingBottom: space(1),
      borderBottomWidth: 1,
      borderBottomColor: colors.outline,
      backgroundColor: colors.page,
    },
    dock: {
      position: 'absolute',
      left: 0,
      right: 0,
      pointerEvents: 'box-none',
    },
    buttons: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: tabBar.inset,
      paddingBottom: 10,
      pointerEvents: 'box-none',
    },
    toggle: {
      paddingHorizontal: space(5),
      borderRadius: radius.pill,
      ...shadow,
    },
  }),
);
