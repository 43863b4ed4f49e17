// What the phone and its owner do around the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState } from 'react-native';
import { watchConnectivity } from '../../src/services/connectivity';
import { vault } from '../../src/services/vault';
import { network } from './network';

watchConnectivity();
const [[onConnection]] = NetInfo.addEventListener.mock.calls;

export function setOnline(isConnected) {
  if (isConnected) network.mend();
  else network.block(/./);
  return act(async () => onConnection({ isConnected }));
}

const onAppState = AppState.addEventListener.mock.lastCall[1];
export const setAppState = (state) => act(async () => onAppState(state));

/** The library will answer with one photo. */
export function putInLibrary() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  file.write(new Uint8Array(outside.jpeg));
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: file.uri, width: 64, height: 48 }],
  });
}

export function emptyCacheFolder() {
  for (const entry of Paths.cache.list()) entry.delete();
}

const filesUnder = (folder) =>
  folder
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? filesUnder(entry) : entry,
    );

/** Everything that outlasts the app's process. */
export async function readDisk() {
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return {
    session: await vault.read('session'),
    values: Object.fromEntries(values),
    documents: Object.fromEntries(
      filesUnder(Paths.document).map((file) => [
        file.uri.replace(Paths.document.uri, ''),
        file.base64Sync(),
      ]),
    ),
  };
}

export async function writeDisk({ session, values, documents }) {
  if (session) await vault.write('session', session);
  for (const [key, value] of Object.entries(values))
    await AsyncStorage.setItem(key, value);
  for (const [path, content] of Object.entries(documents)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding: 'base64' });
  }
}
