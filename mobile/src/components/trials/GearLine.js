import { makeStyles } from '../../theme';
import { Photo, Stack, StatusChip, Text } from '../ui';

/** An item's photo and title, with a line and a status chip under it if given. */
export function GearLine({ item, caption, chip, size = 56, trailing }) {
  const styles = useStyles();
  return (
    <Stack row>
      <Photo
        url={item.photoUrl}
        thumb
        style={[styles.photo, { width: size, height: size }]}
      />
      <Stack grow gap={1}>
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="quiet">
            {caption}
          </Text>
        )}
        {chip && <StatusChip {...chip} />}
      </Stack>
      {trailing}
    </Stack>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  photo: { borderRadius: radius.button },
}));
