import { useEffect, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Limits } from '../../generated/limits';
import { pickPhotos } from '../../services/photos';
import { startUpload, useUploads } from '../../state/uploads';
import { Panel, Row, Sheet, Stack } from '../ui';
import { FieldFrame } from './FieldFrame';
import { AddPhotoTile, PhotoTile } from './PhotoTile';
import { useField } from './useField';

const NO_PHOTOS = [];

function moved(photos, from, to) {
  const rest = photos.filter((_, index) => index !== from);
  return [...rest.slice(0, to), photos[from], ...rest.slice(to)];
}

function PhotoActions({ photos, index, hasCover, onChange, onClose }) {
  const apply = (next) => () => {
    onChange(next);
    onClose();
  };
  return (
    <Sheet visible title={`Photo ${index + 1}`} onClose={onClose}>
      <Panel flush>
        {hasCover && index > 0 && (
          <Row
            icon="star-outline"
            title="Make it the cover"
            onPress={apply(moved(photos, index, 0))}
          />
        )}
        {index > 0 && (
          <Row
            icon="arrow-back"
            title="Move earlier"
            onPress={apply(moved(photos, index, index - 1))}
          />
        )}
        {index < photos.length - 1 && (
          <Row
            icon="arrow-forward"
            title="Move later"
            onPress={apply(moved(photos, index, index + 1))}
          />
        )}
        <Row
          danger
          icon="trash-outline"
          title="Remove photo"
          onPress={apply(photos.filter((_, other) => other !== index))}
        />
      </Panel>
    </Sheet>
  );
}

export function PhotosField({
  name,
  label,
  hint,
  rules: ownRules,
  max,
  isPrivate,
}) {
  const { getValues } = useFormContext();
  const { value, onChange, error, anchorRef, rules } = useField({
    name,
    rules: ownRules,
    wording: { noun: 'photo' },
  });
  const photos = value ?? NO_PHOTOS;
  const limit = max ?? rules.maxItems ?? Limits.itemPhotos;
  const uploads = useUploads();
  const [opened, setOpened] = useState(null);

  // Also resumes the photos of a restored draft.
  useEffect(() => {
    const unsent = photos.filter((photo) => !photo.url);
    unsent
      .filter((photo) => !useUploads.getState()[photo.id])
      .forEach((photo) => startUpload(photo, { isPrivate }));
    if (unsent.some((photo) => uploads[photo.id]?.url)) {
      onChange(
        photos.map((photo) =>
          uploads[photo.id]?.url
            ? { id: photo.id, url: uploads[photo.id].url }
            : photo,
        ),
      );
    }
  }, [photos, uploads, isPrivate, onChange]);

  async function add() {
    const picked = await pickPhotos({ max: limit - photos.length });
    if (picked.length > 0) onChange([...(getValues(name) ?? []), ...picked]);
  }

  const failure = photos.map((photo) => uploads[photo.id]?.error).find(Boolean);
  const hasCover = !isPrivate && limit > 1;

  return (
    <FieldFrame
      label={label}
      aside={photos.length > 0 && `${photos.length} of ${limit}`}
      hint={hint}
      error={
        error ??
        (failure &&
          `A photo did not upload. ${failure.errors?.file ?? failure.message}`)
      }
      anchorRef={anchorRef}
    >
      <Stack row wrap gap={2}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            position={index + 1}
            isCover={hasCover && index === 0}
            isPrivate={isPrivate}
            onPress={() => setOpened(index)}
            onRetry={() => startUpload(photo, { isPrivate })}
          />
        ))}
        {photos.length < limit && (
          <AddPhotoTile
            wide={photos.length === 0}
            invalid={Boolean(error)}
            onPress={add}
          />
        )}
      </Stack>
      {opened !== null && (
        <PhotoActions
          photos={photos}
          index={opened}
          hasCover={hasCover}
          onChange={onChange}
          onClose={() => setOpened(null)}
        />
      )}
    </FieldFrame>
  );
}
