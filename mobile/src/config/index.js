import Constants from 'expo-constants';
import { apiUrl } from './apiUrl';

export { apiUrl };
export const { bugsnagKey } = Constants.expoConfig.extra;
export const appVersion = Constants.expoConfig.version;
export const appScheme = 'babygear';

/** Server paths get the server's address; anything with a scheme stays as it is. */
export function absoluteUrl(path) {
  return path.startsWith('/') ? apiUrl + path : path;
}
