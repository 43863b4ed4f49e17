import { SaveFormat } from 'expo-image-manipulator';

export async function keepPhoto(image, compress) {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  return uri;
}
