import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { borderRadius: radius.card },
  next: { padding: space(3), borderRadius: radius.button },
  fill: { flex: 1 },
  lineUp: { paddingTop: space(2) },
  contender: {
    width: 68,
    height: 68,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.wash,
  },
  winner: { width: 92, height: 92, backgroundColor: colors.fill },
  heart: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.goodFill,
  },
}));
