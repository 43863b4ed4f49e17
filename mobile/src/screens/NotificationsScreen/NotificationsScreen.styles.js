import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, radius }) => ({
  unread: { backgroundColor: colors.wash },
  icon: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.wash,
  },
  unreadIcon: { backgroundColor: colors.fill },
}));
