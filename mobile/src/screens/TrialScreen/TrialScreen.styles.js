import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { borderRadius: radius.card },
  body: { padding: space(4) },
  fill: { flex: 1 },
  tools: { flexDirection: 'row' },
  tool: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: space(1),
  },
  laterTool: { borderLeftWidth: 1, borderLeftColor: colors.outline },
}));
