import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

// Not the cache, which the phone may empty before there is a signal. The folder's own
// path can change with an update, so only a photo's id is remembered.
const folder = () => new Directory(Paths.document, 'unsent');
const fileOf = ({ id }) => new File(folder(), `${id}.jpg`);

/** Keeps a picked photo until it has been sent. */
export async function holdPhoto(photo) {
  folder().create({ idempotent: true });
  await new File(photo.uri).move(fileOf(photo));
  return { id: photo.id };
}

export const heldUri = (photo) => fileOf(photo).uri;

/** Deletes the photos that no saved draft or queue mentions. Call it while no form is open. */
export async function sweepHeldPhotos() {
  const files = folder().exists ? folder().list() : [];
  if (files.length === 0) return;
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const file of files) {
    const id = file.name.replace('.jpg', '');
    if (!saved.some(([, value]) => value.includes(id))) file.delete();
  }
}
