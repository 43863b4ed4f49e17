import { File, Paths } from 'expo-file-system';

// A picked photo lies in the cache, which the phone may empty before there is a signal.
// The folder's own path can change with an update, so only the id is remembered.
const fileOf = ({ id }) => new File(Paths.document, `unsent-${id}.jpg`);

export async function holdPhoto(photo) {
  await new File(photo.uri).copy(fileOf(photo));
  return { id: photo.id };
}

export const heldUri = (photo) => fileOf(photo).uri;

export function releasePhoto(photo) {
  const file = fileOf(photo);
  if (file.exists) file.delete();
}
