import { makeStyles } from '../../theme';

const PHOTO_HEIGHT = 320;

export const useStyles = makeStyles(({ colors, gutter, radius, space }) => ({
  fill: { flex: 1 },
  gallery: { height: PHOTO_HEIGHT, backgroundColor: colors.wash },
  photo: { height: PHOTO_HEIGHT },
  counter: {
    position: 'absolute',
    right: gutter,
    bottom: space(3),
    paddingHorizontal: 10,
    paddingVertical: space(1),
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
  },
  controls: {
    position: 'absolute',
    left: space(4),
    right: space(4),
    pointerEvents: 'box-none',
  },
  controlsGap: { flex: 1, pointerEvents: 'none' },
  body: { paddingHorizontal: gutter, gap: space(4) },
  // Above its section, so that the floating buttons do not cover what is scrolled to.
  anchor: { position: 'absolute', top: -space(20) },
  rates: { flexDirection: 'row', gap: space(2) },
  rate: {
    flex: 1,
    paddingVertical: space(3),
    paddingHorizontal: space(1),
    gap: 0,
    alignItems: 'center',
  },
  action: { minWidth: 130 },
}));
