import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colors, shadow, space }) => ({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(2),
    paddingBottom: space(2),
  },
  gear: { marginBottom: space(5) },
  tile: {
    width: 64,
    height: 64,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.wash,
  },
  leftTile: { transform: [{ rotate: '-8deg' }, { translateY: 8 }] },
  rightTile: { transform: [{ rotate: '8deg' }, { translateY: 8 }] },
  mainTile: {
    ...shadow,
    width: 92,
    height: 92,
    borderRadius: 28,
    backgroundColor: colors.fill,
  },
  name: { fontSize: 32, lineHeight: 38 },
  pitch: { maxWidth: 300, fontSize: 16, lineHeight: 24 },
  promises: { alignSelf: 'stretch', marginTop: space(6) },
}));
