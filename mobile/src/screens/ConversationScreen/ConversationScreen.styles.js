import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, gutter, radius, space }) => ({
  fill: { flex: 1 },
  banner: { marginHorizontal: gutter, marginBottom: space(2) },
  messages: { paddingHorizontal: gutter, paddingVertical: space(2) },
  message: { alignItems: 'flex-start', gap: 2, paddingBottom: space(3) },
  continued: { paddingBottom: space(1) },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  ownBubble: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: 6,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: 46, borderRadius: 23 },
}));
