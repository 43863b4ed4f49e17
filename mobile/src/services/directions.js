import { Platform } from 'react-native';
import { openExternal } from './links';

const ROUTE_TO = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

export const openDirections = ({ lat, lng }) =>
  openExternal(`${ROUTE_TO}${lat},${lng}`);
