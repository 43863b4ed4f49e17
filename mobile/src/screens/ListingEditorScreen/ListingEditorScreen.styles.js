import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  half: { flexGrow: 1, flexBasis: 120 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space(1) },
  cell: { width: '25%', padding: space(1) },
  wideCell: { width: '50%' },
  category: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    paddingVertical: space(2),
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  chosenCategory: { backgroundColor: colors.fill, borderColor: colors.fill },
  categoryLabel: { fontSize: 12, lineHeight: 16, maxWidth: '100%' },
  foldHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    padding: space(4),
  },
  foldBody: { paddingHorizontal: space(4), paddingBottom: space(5) },
  folded: { display: 'none' },
  preview: {
    padding: space(3),
    borderRadius: radius.button,
    backgroundColor: colors.wash,
  },
}));
