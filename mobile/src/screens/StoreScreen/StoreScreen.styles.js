import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, space }) => ({
  figures: { paddingHorizontal: space(2) },
  figureDivider: { width: 1, backgroundColor: colors.outline },
  gearHeading: { marginTop: space(2) },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space(4),
  },
}));
