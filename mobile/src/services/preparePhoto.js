import { ImageManipulator } from 'expo-image-manipulator';
import { newId } from '../utils/ids';
import { holdPhoto } from './heldPhotos';
import { keepPhoto } from './keepPhoto';

const LONGEST_SIDE = 1600;
const QUALITY = 0.85;

/** An upright JPEG of a size that uploads quickly; the server cannot read a phone's HEIC. */
export async function preparePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(
      width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE },
    );
  }
  const image = await context.renderAsync();
  const photo = { id: newId(), uri: await keepPhoto(image, QUALITY) };
  context.release();
  image.release();
  return holdPhoto(photo);
}
