// Node has these and a phone's engine may not, so a test that relies on one must fail.
import { Platform } from 'react-native';

for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatRange;
if (Platform.OS === 'ios') delete Intl.NumberFormat.prototype.formatToParts;
for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with'])
  delete Array.prototype[name];
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;

// A phone's requests are made by React Native's own classes.
for (const name of ['XMLHttpRequest', 'FormData']) {
  Object.defineProperty(globalThis, name, {
    get: () => require(`react-native/Libraries/Network/${name}`).default,
  });
}
globalThis.navigator = { product: 'ReactNative' };
