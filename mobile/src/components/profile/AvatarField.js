import { View } from 'react-native';
import { pickPhotos } from '../../services/photos';
import { photoSource } from '../../state/uploads';
import { makeStyles } from '../../theme';
import { FieldFrame, useField } from '../form';
import { Avatar, Button, Icon, Tappable, Text } from '../ui';

/** The value is `{url}` for the saved photo, a newly picked photo, or null. */
export function AvatarField({ name }) {
  const styles = useStyles();
  const { value, onChange, error, anchorRef } = useField({ name });

  async function choose() {
    const [photo] = await pickPhotos();
    if (photo) onChange(photo);
  }

  return (
    <FieldFrame error={error} anchorRef={anchorRef} style={styles.field}>
      <Tappable label={value ? 'Change photo' : 'Add a photo'} onPress={choose}>
        <Avatar url={value && photoSource(value)} size={110} />
        <View style={styles.camera}>
          <Icon name="camera" size={18} color="onFill" />
        </View>
      </Tappable>
      {value ? (
        <Button
          variant="quiet"
          compact
          label="Remove photo"
          onPress={() => onChange(null)}
        />
      ) : (
        <Text variant="caption" color="quiet">
          Photo (optional)
        </Text>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  field: { alignItems: 'center', paddingTop: space(2) },
  camera: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: space(2),
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.fill,
  },
}));
