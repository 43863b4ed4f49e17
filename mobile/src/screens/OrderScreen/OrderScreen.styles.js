import { makeStyles } from '../../theme';

const DOT = 10;

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  headline: { padding: space(4), borderRadius: radius.panel },
  headlineTitle: { flex: 1 },
  day: { flexGrow: 1, minWidth: '45%' },
  inset: { padding: space(4) },
  rail: { width: DOT, alignItems: 'center' },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: 6,
    borderRadius: DOT / 2,
    backgroundColor: colors.control,
  },
  latestDot: { backgroundColor: colors.accent },
  line: {
    flex: 1,
    width: 2,
    marginTop: space(1),
    backgroundColor: colors.outline,
  },
  spacedEvent: { paddingBottom: space(4) },
  oldDates: { textDecorationLine: 'line-through' },
}));
