import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers an .ics file to the phone's calendar and other apps. */
export async function openCalendarFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
    dialogTitle: 'Add to calendar',
  });
}
