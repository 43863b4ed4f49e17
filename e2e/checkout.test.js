import { ok } from '../backend/test/support/caller';
import { YEAR } from '../backend/test/support/future-year';
import { useMarketplace } from './support';
import { pay } from './support/calendar';

const market = useMarketplace({ demo: false });

const june = (first, last) => ({
  start: `${YEAR}-06-${first}`,
  end: `${YEAR}-06-${last}`,
});

let provider;
let customer;

beforeAll(() => market.moveClockTo(`${YEAR}-06-02T10:30:00Z`));

beforeEach(async () => {
  provider = await market.openStore();
  customer = await market.signIn();
});

const openCheckout = (item, { start, end }, options) =>
  market.openApp({
    as: customer,
    path: `checkout/${item.id}/${start}/${end}`,
    ...options,
  });

const ordersOf = async (caller) =>
  (await ok(caller.get('/orders', { role: 'customer', tab: 'upcoming' })))
    .results;

async function bookedByAnother(item, range) {
  await market.act(
    provider,
    await market.book(await market.signIn(), item, range),
    'accept',
  );
}

const NOTE = 'Note to the provider (optional)';

test('delivers to a pin inside the radius, with a time and a note', async () => {
  const item = await market.listItem(provider, {
    deliveryOffered: true,
    deliveryFeeCents: 700,
  });
  const app = await openCheckout(item, june(10, 12), {
    geolocation: { latitude: 52.53, longitude: 13.41 },
  });
  await app.tap('Have it delivered');
  await app.tap(/^Continue to payment/);
  await app.see('Enter the address to deliver to.');

  await app.tap('Go to a city');
  await app.fill(/city/i, 'Potsdam');
  await app.tap(/^Potsdam/);
  await app.see('the store delivers within 10 km');
  await app.tap('Go to my location');
  await app.see('Continue to payment · €23.50');
  await app.fill('Delivery address', 'Hotel Lindenhof, room 12');
  await app.tap('Evening');
  await app.fill(NOTE, 'We land at six.');
  await app.checkAccess();

  expect(await ok(customer.get(`/orders/${await pay(app)}`))).toMatchObject({
    totalCents: 2350,
    delivery: { address: 'Hotel Lindenhof, room 12', lat: 52.53 },
    pickupWindow: 'evening',
    note: 'We land at six.',
  });
});

test('a declined card makes no order, and another can be chosen', async () => {
  const app = await openCheckout(await market.listItem(provider), june(10, 12));
  await app.tap(/^Continue to payment ·/);
  await app.see('This card is kept for this order’s later holds and charges');
  await app.tap(/^Card/);
  await app.tap('Test card that is declined');
  await app.tap('Send request');
  await app.see(/was declined/);
  expect(await ordersOf(customer)).toEqual([]);

  await app.tap(/^Card/);
  await app.tap('Test card that works');
  await app.tap('Send request');
  await app.see('Request sent');
});

test('says when the price or the days have changed, and keeps what was entered', async () => {
  const item = await market.listItem(provider);
  const app = await openCheckout(item, june(10, 12));
  await app.fill(NOTE, 'For our twins.');

  await app.tap(/^Continue to payment ·/);
  await ok(provider.patch(`/items/${item.id}`, { pricePerDayCents: 600 }));
  await app.tap('Send request');
  await app.see('The total was €16.50 and is now €19.80.');

  await app.tap(/^Continue to payment ·/);
  await bookedByAnother(item, june(12, 14));
  await app.tap('Send request');
  await app.see('This cannot be booked as it is');
  expect(await market.ledger(customer)).toMatchObject({ heldCents: 0 });

  await app.tap('9–11 Jun');
  await pay(app);
  expect(await ordersOf(customer)).toMatchObject([
    { ...june('09', 11), totalCents: 1980, note: 'For our twins.' },
  ]);
});

test.each(['payments/intent', 'orders'])(
  'a lost answer to /%s and a relaunch give one order and one hold',
  async (route) => {
    const app = await openCheckout(
      await market.listItem(provider),
      june(10, 12),
    );
    await app.fill(NOTE, 'Second floor.');
    await app.page.route(
      `${market.url}/${route}`,
      (call) => call.fetch().then(() => call.abort()),
      { times: 1 },
    );
    await app.tap(/^Continue to payment ·/);
    await app.tap('Send request');
    await app.see('The server cannot be reached');
    await app.see(
      route === 'orders'
        ? 'may have gone through'
        : 'it is released after an hour',
    );

    await app.page.reload();
    if (route === 'orders') {
      await app.tap('Finish my request');
      await app.see('Request sent');
    } else {
      await pay(app);
    }
    expect(await ordersOf(customer)).toMatchObject([{ note: 'Second floor.' }]);
    expect(await market.ledger(customer)).toMatchObject({ heldCents: 1650 });
  },
);

test('is disabled offline', async () => {
  const app = await openCheckout(await market.listItem(provider), june(10, 12));
  await app.see('Continue to payment · €16.50');
  await app.setOffline(true);
  await app.see(/offline/i);
  expect(await app.control(/^Continue to payment/).isDisabled()).toBe(true);
});
