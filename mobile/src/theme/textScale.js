import { useWindowDimensions } from 'react-native';

export const useTextScale = () => useWindowDimensions().fontScale;

/** Phones enlarge text by themselves. */
export const scaleText = (style) => style;
