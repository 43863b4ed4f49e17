/** @backend empty */
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Location from 'expo-location';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import {
  DeviceEventEmitter,
  Linking,
  Modal,
  Platform,
  Share,
  StyleSheet,
} from 'react-native';
import { orderAfter, requestedOrder } from '../../e2e/support/order-scenes';
import { socket } from '../src/api/socket';
import { confirm, toast } from '../src/components/ui';
import { navigationRef } from '../src/navigation/navigationRef';
import { readDisk, setAppState, setOnline } from './support/device';
import { network } from './support/network';
import {
  addPhoto,
  control,
  fill,
  gone,
  goTo,
  launchApp,
  layOut,
  openAs,
  relaunch,
  see,
  tap,
} from './support/phone';
import { describeItem, listOf, messagesOf, say } from './support/steps';

const HOME_BAR = 34;
const KEYBOARD = 300;

const emit = (event, data) =>
  act(async () => DeviceEventEmitter.emit(event, data));

/** The styles of the views around an element, nearest first. */
function stylesAround({ parent }) {
  if (!parent) return [];
  const own = parent.type === 'View' && StyleSheet.flatten(parent.props.style);
  return [...(own ? [own] : []), ...stylesAround(parent)];
}
const spaceUnder = (element) =>
  stylesAround(element).reduce(
    (sum, { paddingBottom = 0 }) => sum + paddingBottom,
    0,
  );

async function moveKeyboard(move) {
  const endCoordinates = { screenY: 844 - KEYBOARD, height: KEYBOARD };
  if (Platform.OS === 'ios')
    await emit(`keyboardWill${move}`, { endCoordinates });
  await emit(`keyboardDid${move}`, { endCoordinates });
}

test('the engine lacks what a phone lacks', () => {
  expect([
    Intl.PluralRules,
    Intl.RelativeTimeFormat,
    globalThis.crypto,
    globalThis.document,
  ]).toEqual([undefined, undefined, undefined, undefined]);
});

test('the session is kept in the keychain, for this phone alone', async () => {
  await launchApp();
  await tap(/^New account/);
  await fill('Account name', 'Nora');
  await tap('Continue');
  await control('Find gear');

  const { session, values } = await readDisk();
  expect(JSON.stringify(values)).not.toContain(JSON.parse(session).token);
  expect(setItemAsync).toHaveBeenLastCalledWith('session', session, {
    keychainAccessible: 'this device only',
  });
});

test('a draft listing gets its photo although the phone emptied its cache', async () => {
  const provider = await market.openStore();
  await openAs(provider, 'ListingEditor');
  network.block(/^POST \/media/);
  await addPhoto('Add photos');
  await describeItem('Draft cot');
  await tap('Save item');
  await see('1 photo did not upload');

  network.mend();
  await relaunch('Listings');
  await tap('Retry upload');
  await see('All photos are uploaded.');
  const [{ photos }] = await listOf(provider, '/me/items');
  await market.nobody.get(photos[0]).expect('Content-Type', 'image/jpeg');

  await relaunch('Listings');
  await waitFor(async () => expect((await readDisk()).documents).toEqual({}));
});

test('a chat photo is fetched with the session, and never cached on disk', async () => {
  const { customer, order } = await requestedOrder(market);
  await openAs(customer, 'Conversation', { orderId: order.id });
  await see('Say hello');
  await addPhoto('Send a photo');
  await control('Open photo 1 of 1');
  await gone('Pending');

  const [{ photoUrl }] = await messagesOf(customer);
  const { source, cachePolicy } = screen
    .UNSAFE_getAllByType(Image)
    .find(({ props }) => props.source.uri.includes(photoUrl)).props;
  const { uri, headers } = source;
  expect(cachePolicy).toBe('memory');
  expect((await outside.fetch(uri, { headers })).status).toBe(200);
  expect((await outside.fetch(uri)).ok).toBe(false);
});

test('the socket closes in the background, and what was missed shows on return', async () => {
  const { provider, customer, order } = await requestedOrder(market);
  const isConnected = () => socket.send('auth', { token: customer.token });
  const connected = new Promise((resolve) => socket.on('ready', resolve));
  await openAs(customer, 'Order', { orderId: order.id });
  await connected;
  await see('Waiting for an answer');

  await setAppState('background');
  expect(isConnected()).toBe(false);
  await market.act(provider, order, 'accept');
  const reconnected = new Promise((resolve) => socket.on('ready', resolve));
  await setAppState('active');
  await reconnected;
  await see('Example Street 1');
});

test('an order goes to the calendar and the maps app, and an item to the share sheet', async () => {
  const { customer, item, order } = await orderAfter(market, ['accept']);
  await openAs(customer, 'Order', { orderId: order.id });
  await tap('Add to calendar');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri.slice(-4), mimeType]).toEqual(['.ics', 'text/calendar']);
  expect(new File(uri).textSync()).toMatch(/^BEGIN:VCALENDAR.*Travel cot/s);

  await tap(/directions/i);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(
      Platform.select({
        ios: /maps\.apple\.com.*52\.52,13\.405/,
        android: /google\.com\/maps.*52\.52,13\.405/,
      }),
    ),
  );

  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await goTo('Item', { itemId: item.id });
  await tap(/^Share/);
  expect(share.mock.lastCall[0].message).toContain(`/items/${item.id}`);
});

test('the wizard takes the phone’s position, and notices a payout page finished later', async () => {
  const provider = await market.signIn();
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    granted: true,
  });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 52.4, longitude: 13.06 },
  });
  await openAs(provider, 'StoreWizard');
  await fill('Store name', 'Park Prams');
  await tap('Continue');
  await tap('Go to my location');
  await fill('Pickup address', 'Example Street 3');
  await tap('Continue');

  // On Android the call returns as soon as the page has opened.
  await tap('Set up payouts');
  await see('Waiting for the payment provider');
  await setAppState('background');
  await outside.fetch(openBrowserAsync.mock.lastCall[0], { method: 'POST' });
  await setAppState('active');

  await see('Your store is open');
  expect((await provider.get('/me/store')).body).toMatchObject({
    lat: 52.4,
    lng: 13.06,
  });
});

test('a confirmation and a toast are drawn inside the open sheet, which Back closes', async () => {
  await openAs(await market.signIn(), 'Home');
  await tap(/^Filters/);
  await control('Show gear');
  const [sheet] = screen.UNSAFE_getAllByType(Modal);

  let answer;
  await act(async () => {
    toast.info('Something happened.');
    answer = confirm({ title: 'Sure?' });
  });
  expect(within(sheet).getByText('Something happened.')).toBeOnTheScreen();
  // iOS presents a modal only from the one that is on top.
  const question = sheet.findAllByType(Modal).at(-1);
  expect(question.props['aria-label']).toBe('Sure?');

  await act(async () => question.props.onRequestClose());
  expect(await answer).toBe(false);
  await act(async () => sheet.props.onRequestClose());
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

if (Platform.OS === 'android') {
  test('the back button goes through the wizard’s steps before it closes it', async () => {
    await openAs(await market.signIn(), 'StoreWizard');
    await fill('Store name', 'Half Way');
    await tap('Continue');
    await see('Step 2 of 3');

    await emit('hardwareBackPress');
    await see('Step 1 of 3');
    await emit('hardwareBackPress');
    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
}

test.each([
  ['a form', 'EditProfile', /^Save/, null],
  ['a chat', 'Conversation', 'Send a photo', null],
  ['a sheet', 'Home', 'Show gear', /^Filters/],
])(
  'the main action of %s stays above the home bar and the keyboard',
  async (_, name, action, opener) => {
    const { customer, order } = await requestedOrder(market);
    await openAs(customer, name, { orderId: order.id });
    if (opener) await tap(opener);
    const button = await control(action);
    await layOut();
    expect(spaceUnder(button)).toBeGreaterThanOrEqual(HOME_BAR);
    expect(spaceUnder(button)).toBeLessThan(KEYBOARD);

    await moveKeyboard('Show');
    expect(spaceUnder(button)).toBeGreaterThan(KEYBOARD);
    await moveKeyboard('Hide');
  },
);

test('signing out names what is unsent, and leaves no photo on the phone', async () => {
  const { customer, order } = await requestedOrder(market);
  await openAs(customer, 'Conversation', { orderId: order.id });
  await see('Say hello');
  await setOnline(false);
  await say('Will this fit?');
  await addPhoto('Send a photo');
  expect(Object.keys((await readDisk()).documents)).toHaveLength(1);

  await goTo('Profile');
  await tap('Sign out');
  await see('Not sent yet: 2 messages.');
  await tap('Sign out');
  await waitFor(async () =>
    expect(await readDisk()).toMatchObject({ session: null }),
  );
  await waitFor(async () => expect((await readDisk()).documents).toEqual({}));
});
