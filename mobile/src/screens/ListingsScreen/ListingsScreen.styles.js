import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    padding: space(3),
    gap: space(3),
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  photo: { width: 84, height: 84, borderRadius: radius.button },
}));
