import { unstable_createElement as createElement } from 'react-native-web';

// The browser's own elements, which keep the drawing library out of the first script.
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Path = 'path';
export const Svg = (props) => createElement('svg', props);
