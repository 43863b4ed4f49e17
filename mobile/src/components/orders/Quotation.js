import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { PhotoStrip, Text } from '../ui';

/** Somebody's own words and photos, set apart from the app's. */
export function Quotation({ by, text, photos = [] }) {
  const styles = useStyles();
  if (!text && photos.length === 0) return null;
  return (
    <View style={styles.quotation}>
      {Boolean(by) && (
        <Text variant="caption" color="quiet">
          {by}
        </Text>
      )}
      {Boolean(text) && <Text>{text}</Text>}
      <PhotoStrip urls={photos} isPrivate size={64} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  quotation: {
    gap: space(1),
    paddingLeft: space(3),
    borderLeftWidth: 2,
    borderLeftColor: colors.control,
  },
}));
