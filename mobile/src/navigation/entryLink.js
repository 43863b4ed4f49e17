import { Linking } from 'react-native';
import { appScheme } from '../config';

export const basePath = undefined;

let waiting = Linking.getInitialURL();

// The navigator exists only once somebody is signed in, so an earlier link waits here.
Linking.addEventListener('url', ({ url }) => {
  if (url.startsWith(`${appScheme}://`)) waiting = url;
});

export const entryLink = () => waiting;

export function forgetEntryLink() {
  waiting = null;
}
