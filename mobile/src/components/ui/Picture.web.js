import { Image } from 'expo-image';
import { useDeferredValue } from 'react';

/** In a browser an image costs as much as the rest of its tile, so it is drawn just after. */
export function Picture(props) {
  const { uri } = props.source;
  return useDeferredValue(uri, null) === uri ? <Image {...props} /> : null;
}
