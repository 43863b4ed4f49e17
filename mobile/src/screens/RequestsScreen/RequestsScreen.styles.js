import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, space }) => ({
  card: { padding: space(4), paddingBottom: space(2) },
  contest: { borderColor: colors.waiting },
  comparison: { padding: space(4) },
  contestTitle: { flexShrink: 1 },
}));
