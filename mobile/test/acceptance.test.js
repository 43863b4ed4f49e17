/** @backend empty */
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { orderAfter, requestedOrder } from '../../e2e/support/order-scenes';
import { YEAR } from '../../backend/test/support/future-year';
import { socket } from '../src/api/socket';
import { formatDayLong } from '../src/utils/days';
import { setOnline } from './support/device';
import {
  addPhoto,
  control,
  fill,
  gone,
  goTo,
  launchApp,
  layOut,
  onboard,
  openAs,
  see,
  tap,
} from './support/phone';
import { describeItem, listOf, messagesOf, pay, say } from './support/steps';

const town = (name, lat, lng) => ({
  name,
  region: name,
  country: 'DE',
  lat,
  lng,
});
const HAMBURG = town('Hamburg', 53.55073, 9.99302);
const BREMEN = town('Bremen', 53.07582, 8.80717);
const MUNICH = { lat: 48.13743, lng: 11.57549 };

const openOrder = (caller, order) =>
  openAs(caller, 'Order', { orderId: order.id });
const statusOf = async (caller, order) =>
  (await caller.get(`/orders/${order.id}`)).body.status;

beforeAll(() => market.moveClockTo(`${YEAR}-06-02T10:30:00Z`));

test('acceptance check 1: Google sign-in and onboarding lead to an empty map that says so', async () => {
  globalThis.fetch = outside.fetch;
  openAuthSessionAsync.mockImplementation(async (url) => {
    const { headers } = await outside.fetch(url, { redirect: 'manual' });
    return { type: 'success', url: headers.get('location') };
  });
  await launchApp();

  await tap('Continue with Google');
  await fill('Your name', 'Greta');
  await tap(/^Your city/);
  await fill('City name', 'lisboa');
  await tap('Lisbon, Lisbon, PT');
  await tap('Find gear');

  await see('No gear here yet — widen the radius.');
  await screen.findByTestId('map-frame');
  await layOut();
  const map = await screen.findByTestId('map');
  expect(map.props.initialRegion.latitude).toBeCloseTo(38.7, 0);
  expect(map.findAll(({ props }) => props.onPress)).toEqual([]);
});

test('acceptance check 2: the wizard opens a store, which search finds once it has an item', async () => {
  openBrowserAsync.mockImplementation((url) =>
    outside.fetch(url, { method: 'POST' }),
  );
  const provider = await onboard(await market.signIn(), HAMBURG);
  await launchApp(provider);
  await tap('Profile');
  await tap('Provider');
  await tap('Listings');
  await tap('Open your store');

  await fill('Store name', 'Harbour Babies');
  await tap('Continue');
  await fill('Pickup address', 'Example Street 2');
  await tap('Continue');
  await tap('Set up payouts');
  await see('Your store is open');
  await tap('Add your first item');
  await addPhoto('Add photos');
  await describeItem('Harbour cot');
  await tap('Save item');
  await control(/^Harbour cot.*Listed/);

  expect((await provider.get('/me/store')).body.status).toBe('active');
  const { lat, lng } = HAMBURG;
  expect(
    await listOf(await market.signIn(), '/stores', { lat, lng }),
  ).toMatchObject([{ name: 'Harbour Babies' }]);
});

test('acceptance check 3: a listing with no photo is refused, and nothing is saved', async () => {
  const provider = await market.openStore();
  await openAs(provider, 'ListingEditor');
  await describeItem('Travel cot');
  await tap('Save item');

  await see('Add at least one photo.');
  expect(await listOf(provider, '/me/items')).toEqual([]);
});

test('acceptance check 4: the age band 0–6 m shows its gear and no other', async () => {
  const provider = await market.openStore({ lat: BREMEN.lat, lng: BREMEN.lng });
  await market.listItem(provider, { title: 'Travel cot' });
  await market.listItem(provider, { title: 'Toddler bed', ageBand: '3-5y' });
  await launchApp(await onboard(await market.signIn(), BREMEN));
  await tap('List');
  await see('Toddler bed');

  await tap(/^Filters/);
  await tap('0–6 m');
  await tap('Show gear');

  await gone('Toddler bed');
  await see('Travel cot');
});

test('acceptance check 5: 3 days at 5.00 total 16.50, with the deposit shown apart', async () => {
  const item = await market.listItem(await market.openStore());
  const family = await market.signIn();
  const { start, end } = await market.days(8, 10);
  await openAs(family, 'Item', { itemId: item.id });
  await tap('Choose dates');
  for (const day of [start, end])
    await tap(new RegExp(`^${formatDayLong(day)}`));
  await see('€16.50 total');
  await tap('Book');

  await see('A hold on the card, not a charge');
  for (const amount of ['€15.00', '€1.50', '€16.50', '€20.00'])
    await see(amount);
  await pay();

  await see('Waiting for an answer');
  expect(
    await listOf(family, '/orders', { role: 'customer', tab: 'upcoming' }),
  ).toMatchObject([{ start, end, totalCents: 1650, depositCents: 2000 }]);
});

test('acceptance check 6: accepting charges, holds the deposit and pushes to the family', async () => {
  const { provider, customer, item, order } = await requestedOrder(market);
  await openAs(provider, 'Requests');
  await tap('Accept');
  await tap('Accept and charge');
  await see('No requests waiting');
  expect(await statusOf(customer, order)).toBe('accepted');
  expect(await market.ledger(customer)).toEqual({
    chargedCents: 1650,
    refundedCents: 0,
    heldCents: 2000,
  });

  // The family's side of a second request, on the same phone.
  await goTo('Profile');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await see('Continue with Google');
  screen.unmount();
  const next = await market.book(customer, item, await market.days(12, 14));
  const connected = new Promise((resolve) => socket.on('ready', resolve));
  await openAs(customer, 'Home');
  await connected;
  const owner = await market.signIn(provider.user.displayName);
  await market.act(owner, next, 'accept');
  await tap(/^Request accepted/);
  await see('Example Street 1');
});

test('acceptance check 7: cancelling five days ahead refunds everything and frees the days', async () => {
  const { customer, item, order } = await orderAfter(market, ['accept']);
  await openOrder(customer, order);
  await tap('Cancel order');
  await tap('Yes, cancel it');

  await see('You cancelled this order');
  expect(await market.ledger(customer)).toEqual({
    chargedCents: 1650,
    refundedCents: 1650,
    heldCents: 0,
  });
  const { start, end } = order;
  const next = await market.book(await market.signIn(), item, { start, end });
  expect(next.status).toBe('requested');
});

test('acceptance check 8: thirty hours before the start, a note stands in place of Cancel', async () => {
  const { customer, order } = await orderAfter(market, ['accept']);
  await market.moveClockTo(
    new Date(Date.parse(order.startsAt) - 30 * 3_600_000).toISOString(),
  );
  await openOrder(customer, order);

  await see('up to 48 hours before it starts');
  await tap('More actions');
  await control('Add condition photos');
  expect(
    screen.queryAllByLabelText(/^Cancel/, { includeHiddenElements: true }),
  ).toHaveLength(0);
});

test('acceptance check 9: accepting one request rejects the overlapping one and releases its money', async () => {
  const { provider, item, order } = await requestedOrder(market);
  const rival = await market.signIn();
  const second = await market.book(rival, item, await market.days(7, 10));
  await openOrder(provider, order);
  await tap('Accept');
  await see('This rejects 1 other request');
  await tap('Accept and charge');
  await gone('This rejects 1 other request');

  await goTo('Order', { orderId: second.id });
  await see('Rejected automatically');
  expect(await market.ledger(rival)).toEqual({
    chargedCents: 0,
    refundedCents: 0,
    heldCents: 0,
  });
});

test('acceptance check 10: a rating updates the store, and a second one is refused', async () => {
  const steps = ['accept', 'handover', 'return'];
  const { customer, order } = await orderAfter(market, steps, {
    from: 1,
    to: 1,
  });
  await market.passHours(72);
  await openOrder(customer, order);
  await tap('Rate');
  await tap(/4 stars/);
  await tap('Send review');
  await see('Your review helps');

  expect((await customer.get(`/stores/${order.storeId}`)).body).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
  await goTo('RateOrder', { orderId: order.id });
  await see('You have rated this order');
  await customer.post('/reviews', { orderId: order.id, stars: 1 }).expect(409);
});

test('acceptance check 11: a message written offline is pending, and delivered on reconnect', async () => {
  const { customer, provider, order } = await requestedOrder(market);
  await openOrder(customer, order);
  await tap('Chat');
  await see('Say hello');

  await setOnline(false);
  await say('Is there a lift?');
  await see('Pending');
  expect(await messagesOf(customer)).toEqual([]);

  await setOnline(true);
  await gone('Pending');
  expect(await messagesOf(provider)).toMatchObject([
    { text: 'Is there a lift?' },
  ]);
});

test('acceptance check 12: with location denied, search asks for a city and shows its gear', async () => {
  await market.listItem(await market.openStore(MUNICH), { title: 'Isar cot' });
  await openAs(await market.signIn(), 'Home');
  await tap('Search near me');

  await see('Location is not allowed');
  await fill('City name', ' MÜNCHEN ');
  await tap('Munich, Bavaria, DE');
  await tap('List');
  await see('Isar cot');
});
