export { Circle, Ellipse, G, Path, Svg } from 'react-native-svg';
