import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, space }) => ({
  card: { padding: space(4) },
  contest: { borderColor: colors.waiting },
  comparison: { padding: space(4), backgroundColor: colors.wash },
  contestTitle: { flexShrink: 1 },
}));
