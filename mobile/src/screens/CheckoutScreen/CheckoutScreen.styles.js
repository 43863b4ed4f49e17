import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ radius }) => ({
  thumb: { width: 52, height: 52, borderRadius: radius.field },
}));
