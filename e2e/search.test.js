import { YEAR } from '../backend/test/support/future-year';
import { useMarketplace } from './support';
import { tapDays } from './support/calendar';

const market = useMarketplace({ demo: false });

const NO_GEAR = 'No gear here yet — widen the radius.';
const MUNICH = {
  name: 'Munich',
  region: 'Bavaria',
  country: 'DE',
  lat: 48.13743,
  lng: 11.57549,
};
const HAMBURG = {
  name: 'Hamburg',
  region: 'Hamburg',
  country: 'DE',
  lat: 53.55073,
  lng: 9.99302,
};

const northOf = ({ lat, lng }, km) => ({ lat: lat + km / 111.2, lng });

let near;
let far;

beforeAll(async () => {
  await market.moveClockTo(`${YEAR}-06-02T10:30:00Z`);
  near = await market.openStore({
    name: 'Isar Cots',
    depositPolicy: 'Small marks are fine.',
    ...northOf(MUNICH, 1),
  });
  far = await market.openStore({
    name: 'Schwabing Prams',
    ...northOf(MUNICH, 6.5),
  });
  await market.listItem(near, { title: 'Travel cot' });
  await market.listItem(near, {
    title: 'Balance bike',
    category: 'ride_on',
    ageBand: '3-5y',
    tags: ['play'],
    pricePerDayCents: 700,
  });
  await market.listItem(far, {
    title: 'Wooden crib',
    ageBand: '6-12m',
    pricePerDayCents: 300,
  });
  await market.listItem(far, {
    title: 'City stroller',
    category: 'stroller',
    ageBand: '1-3y',
    tags: ['mobility'],
    pricePerDayCents: 800,
    salePriceCents: 30000,
  });

  for (let number = 1; number <= 24; number += 1) {
    const provider = await market.openStore({
      name: `Harbour store ${number}`,
      ...northOf(HAMBURG, number / 3),
    });
    await market.listItem(provider, { title: `Cot number ${number}` });
  }
});

const open = async (options) =>
  market.openApp({ as: await market.signIn(), ...options });

async function openList(options) {
  const app = await open({ home: MUNICH, ...options });
  await app.tap('List');
  return app;
}

/** The addresses of the searches that the app makes from now on. */
function watchSearches({ page }) {
  const searches = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname === '/stores') searches.push(url.searchParams);
  });
  return searches;
}

async function filter(app, choose) {
  await app.tap(/^Filters/);
  await choose();
  await app.tap('Show gear');
}

test('acceptance check 1: after onboarding, Home shows an empty map and says so', async () => {
  const app = await open({ onboard: false });
  await app.tap(/^Your city/);
  await app.fill('City name', 'lisboa');
  await app.tap('Lisbon, Lisbon, PT');
  await app.tap('Find gear');

  await app.see(NO_GEAR);
  await app.see('Amadora');
  expect(
    await app.page
      .getByRole('group', { name: 'Map of stores' })
      .getByRole('button')
      .count(),
  ).toBe(0);
  await app.checkAccess();
});

test('acceptance check 4: the age band 0–6 m shows its gear and no other', async () => {
  const app = await openList();
  await app.see('Balance bike');
  await app.checkAccess();
  await filter(app, async () => {
    await app.tap('0–6 m');
    await app.checkAccess();
  });

  await app.gone('Balance bike');
  await app.see('Travel cot');
  await app.gone('Wooden crib');
});

test('acceptance check 12: with location denied, search asks for a city and shows its gear', async () => {
  const app = await open();
  await app.tap('Search near me');
  await app.see('Location is not allowed');
  await app.fill('City name', 'Xyzzyville');
  await app.see('No city called “Xyzzyville”');
  await app.fill('City name', ' MÜNCHEN ');
  await app.see('Bavaria, DE');
  await app.checkAccess();
  await app.tap('Munich, Bavaria, DE');
  await app.see('Travel cot');
  await app.checkAccess();

  await app.page.reload();
  await app.tap('Where: Munich');
  await app.see('Bavaria, DE');
});

test('with location allowed, search starts from the device', async () => {
  const { lat: latitude, lng: longitude } = northOf(MUNICH, 14);
  const app = await open({ geolocation: { latitude, longitude } });
  await app.tap('Search near me');
  await app.see('Schwabing Prams');
  await app.gone('Isar Cots');
});

test('Checkout is six taps from a typed city', async () => {
  const app = await open();
  await app.tap(/^Where/);
  await app.fill('City name', 'munich');

  await app.tap('Munich, Bavaria, DE');
  await tapDays(app, '10 June', '12 June');
  await app.tap('Apply');
  await app.tap(/^Travel cot.*€16.50 total/);
  await app.tap('Book');

  await app.see('Checkout');
  await app.see('Tue 10 Jun – Thu 12 Jun');
  await app.see('€16.50');
});

test('a pin opens its store, whose gear leads on', async () => {
  const app = await open({ home: MUNICH, theme: 'light' });
  await app.tap('Isar Cots, new');
  await app.see('Small marks are fine.');
  await app.see('No reviews yet');
  await app.checkAccess();
  await app.tap(/^Balance bike/);
  await app.see('Please wash the sheet.');
});

test('a store’s link opens it for the dates, and marks what is taken', async () => {
  const range = { start: `${YEAR}-07-01`, end: `${YEAR}-07-03` };
  const [stroller] = (await far.get('/me/items')).body.results;
  await market.act(
    far,
    await market.book(await market.signIn(), stroller, range),
    'accept',
  );

  const app = await open({
    path: `stores/${far.store.id}?${new URLSearchParams(range)}`,
  });
  await app.see('€9.90');
  await app.control(/^City stroller.*Not free for these dates/).waitFor();
  await app.tap('Chat');
  await app.page.getByRole('textbox').waitFor();
});

test('words, price and "Try before you buy" narrow the list', async () => {
  const app = await openList();
  await app.tap('Try before you buy');
  await app.gone('Travel cot');
  await app.see('Try & keep');
  await app.tap('Try before you buy');

  await app.tap('Gear');
  await app.fill('Gear, brand or model', 'crib');
  await app.tap('Show gear');
  await app.gone('City stroller');
  await app.see('Travel cot');

  await filter(app, async () => {
    await app.fill('Lowest price a day', '4,50');
    await app.fill('Highest price a day', '2');
    await app.tap('Show gear');
    await app.see('This is below the lowest price.');
    await app.fill('Highest price a day', '');
  });
  await app.gone('Wooden crib');
  await app.see('Travel cot');
});

test('no results offers the radius that has gear', async () => {
  const app = await openList();
  await app.tap('Stroller');
  await filter(app, () => app.tap('2 km'));
  await app.see(NO_GEAR);
  await app.tap('Widen to 7 km');
  await app.see('City stroller');
});

test('one tap fills the basket with several kinds of gear', async () => {
  const app = await openList();
  await app.tap('Cot');
  await app.tap('Stroller');
  await app.see('Has everything you asked for');
  await app.see('No stroller');
  await app.tap('Add 2 to basket · €11 a day');
  await app.gone('Has everything you asked for');
  await app.see('Wooden crib');
  await app.see('City stroller');
});

test('one’s own store says so', async () => {
  const app = await market.openApp({ as: near, home: MUNICH });
  await app.tap('Isar Cots, your store');
  await app.see('Store settings');
});

test('the list pages on, and keeps its filter and position after going back', async () => {
  const app = await openList({ home: HAMBURG });
  await app.tap('Cot');
  await app.see('Cot number 1');
  const last = app.control(/^Cot number 24/);
  await app.page.mouse.move(200, 400);
  while (!(await last.isVisible())) {
    await app.page.mouse.wheel(0, 600);
    await app.page.waitForTimeout(100);
  }
  await last.scrollIntoViewIfNeeded();
  const { y } = await last.boundingBox();

  await last.dispatchEvent('click');
  await app.see('Please wash the sheet.');
  await app.page.goBack();
  await last.waitFor();
  await app.page.waitForTimeout(500);
  expect((await last.boundingBox()).y).toBeCloseTo(y, -1);
  expect(await app.control('Cot').getAttribute('aria-pressed')).toBe('true');
});

describe('the map', () => {
  test('clusters close stores, and a cluster zooms in', async () => {
    const app = await open({ home: HAMBURG });
    const singles = app.page.getByRole('button', {
      name: /^Harbour store \d+, new$/,
    });
    const clusters = app.page.getByRole('button', { name: /^\d+ stores$/ });
    await clusters.first().waitFor();
    const before = (await singles.count()) + (await clusters.count());
    expect(before).toBeLessThan(6);

    await clusters.first().click();
    await app.see('Map area');
    expect((await singles.count()) + (await clusters.count())).toBeGreaterThan(
      before,
    );
  });

  test('makes one search for one pan, over the area in view', async () => {
    const app = await open({ home: MUNICH });
    await app.control('Isar Cots, new').waitFor();
    const searches = watchSearches(app);
    const { mouse } = app.page;
    await mouse.move(60, 250);
    await mouse.down();
    await mouse.move(60, 450, { steps: 12 });
    await mouse.up();
    await app.see('Map area');
    await app.page.waitForTimeout(1000);

    expect(searches).toHaveLength(1);
    expect(Number(searches[0].get('lat'))).toBeGreaterThan(MUNICH.lat + 0.05);
    expect(Number(searches[0].get('radius'))).toBeGreaterThan(20);
  });

  test('never lets a late answer replace a newer one', async () => {
    const app = await open({ home: MUNICH });
    await app.see('Travel cot');
    const held = [];
    await app.page.route(/\/stores\?.*keepable/, (route) => held.push(route));
    const asked = app.page.waitForRequest(/keepable/);
    await app.tap('Try before you buy');
    await asked;
    await app.tap('Try before you buy');
    await filter(app, () => app.tap('3–5 y'));
    await app.see('Balance bike');

    await held[0].continue();
    await app.page.waitForTimeout(500);
    expect(await app.text('Balance bike').isVisible()).toBe(true);
    expect(await app.text('City stroller').isVisible()).toBe(false);
  });
});

test('offline, the last results stay and a new search waits for the network', async () => {
  const app = await open({ home: MUNICH });
  await app.control('Isar Cots, new').waitFor();
  await app.setOffline(true);
  await app.see('You are offline');
  await app.see('Travel cot');
  await app.tap('Stroller');
  await app.see('once you are back online');
  await app.setOffline(false);
  await app.see('City stroller');
});

test('results show although the map’s code cannot be fetched', async () => {
  const app = await open({ home: MUNICH, path: null });
  await app.page.route(/LeafletMap/, (call) => call.abort());
  const failure = app.page.waitForEvent('requestfailed', (request) =>
    request.url().includes('LeafletMap'),
  );
  await app.goto('');
  await failure;
  await app.tap('List');
  await app.see('Isar Cots');
});
