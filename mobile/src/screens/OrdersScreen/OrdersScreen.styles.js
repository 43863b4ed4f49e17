import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ gutter, space }) => ({
  tabs: { marginHorizontal: gutter, marginVertical: space(2) },
}));
