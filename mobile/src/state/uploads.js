import { create } from 'zustand';
import { uploadPhoto } from '../api/media';
import { heldUri } from '../services/heldPhotos';

/** By photo id: `{progress, url, error, done}`. An upload outlives the field that began it. */
export const useUploads = create(() => ({}));

function update(id, changes) {
  useUploads.setState((uploads) => ({ [id]: { ...uploads[id], ...changes } }));
}

/** Starts an upload unless one is running or has succeeded. Resolves when it has ended either way. */
export function startUpload(photo, { isPrivate }) {
  const { id } = photo;
  const known = useUploads.getState()[id];
  if (known && !known.error) return known.done;
  const done = uploadPhoto(heldUri(photo), {
    isPrivate,
    onProgress: (progress) => update(id, { progress }),
  }).then(
    (url) => update(id, { url }),
    (error) => update(id, { error }),
  );
  update(id, { progress: 0, error: null, done });
  return done;
}

/** Where to show a field's photo from, uploaded or not. */
export const photoSource = (photo) => photo.url ?? heldUri(photo);

export const toPhotoValues = (urls) => urls.map((url) => ({ id: url, url }));

/** Waits for a field's photos; those that had failed get another try. */
export async function settlePhotos(photos, { isPrivate } = {}) {
  await Promise.all(
    photos
      .filter((photo) => !photo.url)
      .map((photo) => startUpload(photo, { isPrivate })),
  );
  const urlOf = (photo) => photo.url ?? useUploads.getState()[photo.id].url;
  return {
    urls: photos.map(urlOf).filter(Boolean),
    failed: photos.filter((photo) => !urlOf(photo)),
  };
}
