import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { queryClient } from '../../src/api/queryClient';
import { navigationRef, openTab } from '../../src/navigation/navigationRef';
import { tabs } from '../../src/navigation/registry';
import { vault } from '../../src/services/vault';
import { endSession } from '../../src/state/session';
import { hideToast } from '../../src/state/toasts';
import { useUploads } from '../../src/state/uploads';
import {
  emptyCacheFolder,
  putInLibrary,
  readDisk,
  setOnline,
  writeDisk,
} from './device';
import { webOnlyParts } from './nativeTree';

// A screen's first use compiles its code.
configure({ asyncUtilTimeout: 120_000 });

const BERLIN = {
  name: 'Berlin',
  region: 'Berlin',
  country: 'DE',
  lat: 52.52,
  lng: 13.405,
};
const LAYOUT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
};

async function quit() {
  await endSession();
  queryClient.clear();
  useUploads.setState({}, true);
  hideToast();
}

beforeEach(() => {
  // Answers come from a real server whenever they are ready, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await act(quit);
  await setOnline(true);
});

/** Gives one of `market`'s callers a home, so that the app opens past onboarding. */
export async function onboard(caller, home = BERLIN) {
  const { displayName } = caller.user;
  await caller.patch('/me', { displayName, home }).expect(200);
  return caller;
}

/** Renders the whole app, signed in as one of `market`'s callers if one is given. */
export async function launchApp(caller) {
  if (caller)
    await vault.write(
      'session',
      JSON.stringify({ token: caller.token, userId: caller.user.id }),
    );
  render(<App />);
}

export async function goTo(name, params) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => {
    if (tabs.some((tab) => tab.name === name)) openTab(name);
    else navigationRef.navigate(name, params);
  });
}

/** Launches the app for a caller who lives in Berlin, on one of its screens. */
export async function openAs(caller, name, params) {
  await launchApp(await onboard(caller));
  await goTo(name, params);
}

/** Starts again from what is on disk, after the phone has emptied the cache folder. */
export async function relaunch(name, params) {
  const disk = await readDisk();
  screen.unmount();
  await quit();
  emptyCacheFolder();
  await writeDisk(disk);
  await launchApp();
  await goTo(name, params);
}

/** Gives sizes to the views, such as maps, that draw only once measured. */
export function layOut() {
  const measured = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  );
  return act(async () =>
    measured.forEach(({ props }) => props.onLayout(LAYOUT)),
  );
}

export async function see(text) {
  await screen.findAllByText(text, { exact: false });
  expect(webOnlyParts()).toEqual([]);
}

export const gone = (text) =>
  waitFor(() =>
    expect(screen.queryAllByText(text, { exact: false }).length).toBe(0),
  );

const isPressable = ({ props }) =>
  props.onClick &&
  !props.accessibilityState.disabled &&
  !props.accessibilityState.busy;

/** The topmost control of that name, once it can be pressed. */
export function control(name) {
  return waitFor(() => {
    const found = screen.queryAllByLabelText(name).findLast(isPressable);
    if (!found) throw new Error(`Nothing called ${name} can be pressed.`);
    return found;
  });
}

export async function tap(name) {
  const found = await control(name);
  expect(webOnlyParts()).toEqual([]);
  await act(async () => void fireEvent.press(found));
}

export async function fill(label, text) {
  const field = await waitFor(() => {
    const found = screen
      .queryAllByLabelText(label)
      .findLast(({ type }) => type === 'TextInput');
    if (!found) throw new Error(`No field is called ${label}.`);
    return found;
  });
  await act(async () => fireEvent.changeText(field, text));
}

export async function addPhoto(button) {
  putInLibrary();
  await tap(button);
  await tap('Choose from library');
  await gone('Choose from library');
}
