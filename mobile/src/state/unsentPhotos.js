import { createAccountStore } from './accountStore';
import { settlePhotos, toPhotoValues, useUploads } from './uploads';

/** By item id: the held photos that keep a listing a draft, each with its `position`. */
export const useUnsentPhotos = createAccountStore('unsent-photos', () => ({}));

/** A listing's photos in their chosen order, with those that are only on this device. */
export function photosOf(item) {
  const photos = toPhotoValues(item.photos);
  const unsent = item.pendingPhotos > 0 && useUnsentPhotos.getState()[item.id];
  for (const { position, ...photo } of unsent || [])
    photos.splice(position, 0, photo);
  return photos;
}

/**
 * Uploads a listing's photos and calls `save` with the fields that describe them.
 * A file that the server refuses would fail every retry, so it stops the save.
 */
export async function saveWithPhotos(photos, save) {
  const { urls, failed } = await settlePhotos(photos);
  for (const photo of failed) {
    const refusal = useUploads.getState()[photo.id].error.errors?.file;
    if (refusal) {
      const message = `Remove photo ${photos.indexOf(photo) + 1}. ${refusal}`;
      throw Object.assign(new Error(message), { errors: { photos: message } });
    }
  }
  const item = await save({ photos: urls, pendingPhotos: failed.length });
  const unsent = failed.map((photo) => ({
    ...photo,
    position: photos.indexOf(photo),
  }));
  useUnsentPhotos.setState({
    [item.id]: unsent.length > 0 ? unsent : undefined,
  });
  return item;
}
