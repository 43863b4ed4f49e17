import { makeStyles, useLargeText } from '../../theme';
import { Photo, Stack, StatusChip, Text } from '../ui';

/** An item's photo and title, with a line and a status chip under it if given. */
export function GearLine({ item, caption, chip, size = 56, trailing }) {
  const styles = useStyles();
  const isLarge = useLargeText();
  return (
    <Stack row wrap={isLarge} justify="space-between">
      <Photo
        url={item.photoUrl}
        thumb
        style={[styles.photo, { width: size, height: size }]}
      />
      {isLarge && trailing}
      <Stack grow={!isLarge} gap={1} style={isLarge && styles.ownLine}>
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
      {!isLarge && trailing}
    </Stack>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  ownLine: { width: '100%' },
  photo: { borderRadius: radius.button },
}));
