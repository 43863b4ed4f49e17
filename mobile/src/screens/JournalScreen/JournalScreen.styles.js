import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  fill: { flex: 1 },
  scoreRow: { paddingVertical: space(4), paddingHorizontal: space(3) },
  scale: { flexDirection: 'row', gap: space(1) },
  score: {
    flex: 1,
    minWidth: touch,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.wash,
  },
  chosen: { backgroundColor: colors.fill },
  failed: { backgroundColor: colors.badFill },
  word: { fontSize: 11, lineHeight: 14 },
  thumb: { width: 100, height: 100, borderRadius: radius.button },
  remove: { position: 'absolute', top: -space(2), right: -space(2) },
  noteHead: { marginVertical: -space(2), marginRight: -space(2) },
}));
