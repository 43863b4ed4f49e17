import { View } from 'react-native';
import { photoSource, useUploads } from '../../state/uploads';
import { makeStyles } from '../../theme';
import { Icon, Photo, ProgressBar, Tappable, Text } from '../ui';

export function PhotoTile({
  photo,
  position,
  isCover,
  isPrivate,
  onPress,
  onRetry,
}) {
  const styles = useStyles();
  const upload = useUploads((uploads) => uploads[photo.id]);
  const isWaiting = !photo.url && !upload?.url;
  return (
    <View style={styles.tile}>
      <Tappable
        label={`Photo ${position}: move or remove`}
        onPress={onPress}
        style={styles.fill}
      >
        <Photo
          url={photoSource(photo)}
          thumb
          isPrivate={isPrivate}
          style={styles.fill}
        />
        <View style={styles.more}>
          <Icon name="ellipsis-horizontal" size={14} color="onFill" />
        </View>
      </Tappable>
      {isCover && !isWaiting && (
        <Text
          variant="overline"
          color="onFill"
          maxFontSizeMultiplier={1.2}
          style={styles.cover}
        >
          Cover
        </Text>
      )}
      {isWaiting && !upload?.error && (
        <ProgressBar
          label={`Uploading photo ${position}`}
          value={upload?.progress ?? 0}
          style={styles.progress}
        />
      )}
      {isWaiting && upload?.error && (
        <Tappable
          label={`Retry photo ${position}`}
          onPress={onRetry}
          style={styles.retry}
        >
          <Icon name="refresh" size={16} color="onFill" />
          <Text variant="label" color="onFill">
            Retry
          </Text>
        </Tappable>
      )}
    </View>
  );
}

export function AddPhotoTile({ onPress, invalid, wide }) {
  const styles = useStyles();
  return (
    <Tappable
      label="Add photos"
      onPress={onPress}
      style={[
        wide ? styles.wide : styles.tile,
        styles.add,
        invalid && styles.invalid,
      ]}
    >
      <Icon name="camera-outline" size={26} color="accent" />
      <Text variant="label" color="accent" align="center">
        {wide ? 'Add photos' : 'Add'}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch }) => ({
  tile: {
    width: '31%',
    aspectRatio: 1,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  wide: { width: '100%', minHeight: 104, borderRadius: radius.button },
  fill: { flex: 1 },
  more: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.overlay,
  },
  cover: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
  progress: {
    position: 'absolute',
    left: space(2),
    right: space(2),
    bottom: space(2),
    height: 10,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  retry: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    backgroundColor: colors.badFill,
  },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.wash,
  },
  invalid: { borderColor: colors.bad },
}));
