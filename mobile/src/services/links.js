import * as WebBrowser from 'expo-web-browser';
import { Linking } from 'react-native';
import { absoluteUrl } from '../config';

/** Shows a page over the app. Only iOS waits for it to close. */
export const openPage = (url) => WebBrowser.openBrowserAsync(absoluteUrl(url));

/** Hands an address to the app that owns it, such as maps or mail. */
export const openExternal = (url) => Linking.openURL(absoluteUrl(url));
