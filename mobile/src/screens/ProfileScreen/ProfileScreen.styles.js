import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  name: { alignSelf: 'stretch', marginTop: space(2) },
  figureBox: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  figure: { fontVariant: ['tabular-nums'] },
  figureDivider: {
    width: 1,
    alignSelf: 'stretch',
    backgroundColor: colors.outline,
  },
  inset: { paddingHorizontal: space(4), paddingVertical: space(3) },
  payoutState: { flexGrow: 1, flexShrink: 1, flexBasis: '30%' },
  wideState: { flexBasis: '70%' },
  dotSlot: { width: 36, alignItems: 'center' },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.waiting,
  },
  readyDot: { backgroundColor: colors.good },
  clockStep: { flexBasis: '45%', flexGrow: 1 },
}));
