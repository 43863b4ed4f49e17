import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Photo } from '../ui';

const FRONT_SHARE = 0.8;

/** An order's cover photo; a basket shows its second item behind the first. */
export function ItemThumbs({ items: [first, second], size = 56 }) {
  const styles = useStyles();
  const side = second ? size * FRONT_SHARE : size;
  const square = { width: side, height: side };
  return (
    <View style={{ width: size, height: size }}>
      {second && (
        <Photo
          url={second.photoUrl}
          thumb
          style={[styles.photo, styles.behind, square]}
        />
      )}
      <Photo
        url={first.photoUrl}
        thumb
        style={[styles.photo, styles.front, square]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  photo: {
    position: 'absolute',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  behind: { top: 0, right: 0 },
  front: { bottom: 0, left: 0 },
}));
