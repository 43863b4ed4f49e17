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
delete Array.prototype.toSorted;
delete globalThis.crypto;
