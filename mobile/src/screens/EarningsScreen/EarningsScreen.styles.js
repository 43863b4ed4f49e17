import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ space }) => ({
  figure: { flexGrow: 1, flexBasis: 130, gap: space(1) },
}));
