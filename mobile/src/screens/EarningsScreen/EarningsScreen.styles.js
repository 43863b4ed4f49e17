import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ space }) => ({
  figure: { flexGrow: 1, minWidth: '45%', gap: space(1) },
}));
