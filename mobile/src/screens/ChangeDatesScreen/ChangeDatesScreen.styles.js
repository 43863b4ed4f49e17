import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ space }) => ({
  chips: { columnGap: space(2) },
}));
