import { makeStyles } from '../../theme';

export const PHOTO_HEIGHT = 320;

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
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space(4),
    paddingBottom: space(2),
    pointerEvents: 'box-none',
  },
  solidControls: {
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    pointerEvents: 'auto',
  },
  controlsTitle: {
    flex: 1,
    paddingHorizontal: space(1),
    pointerEvents: 'none',
  },
  body: { paddingHorizontal: gutter, gap: space(4) },
  // Above its section, so that the floating buttons do not cover what is scrolled to.
  anchor: { position: 'absolute', top: -space(20) },
  rate: {
    paddingVertical: space(3),
    paddingHorizontal: space(1),
    gap: 0,
    alignItems: 'center',
  },
  action: { minWidth: 130 },
}));
