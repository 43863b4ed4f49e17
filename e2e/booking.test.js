import { ok } from '../backend/test/support/caller';
import { YEAR } from '../backend/test/support/future-year';
import { useMarketplace } from './support';
import { dayName, pay, tapDays } from './support/calendar';

// The server runs in a zone that no phone or store here shares.
const market = useMarketplace({
  demo: false,
  env: { TZ: 'America/Sao_Paulo' },
});

const june = (first, last) => ({
  start: `${YEAR}-06-${first}`,
  end: `${YEAR}-06-${last}`,
});

let provider;
let customer;

// Monday noon in Berlin; already Tuesday on Kiritimati.
beforeAll(() => market.moveClockTo(`${YEAR}-06-02T10:30:00Z`));

beforeEach(async () => {
  provider = await market.openStore();
  customer = await market.signIn();
});

const openItem = (item, query = '', options) =>
  market.openApp({
    as: customer,
    path: `items/${item.id}${query}`,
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

test('acceptance check 5: 3 days at 5.00 total 16.50, with the deposit shown apart', async () => {
  const app = await openItem(await market.listItem(provider));
  await app.see('Safety, as stated by the provider');
  await app.tap('Choose dates');
  await tapDays(app, '10 June', '12 June');
  await app.see('€16.50 total');
  await app.checkAccess();

  await app.tap('Book');
  await app.see('Cancel free until Sun 8 Jun, 09:00 store time');
  for (const text of [
    '€15.00',
    '€1.50',
    '€20.00',
    'A hold on the card, not a charge',
    'Please wash the sheet.',
  ])
    await app.see(text);
  await app.checkAccess();
  await pay(app);

  expect(await ordersOf(customer)).toMatchObject([
    {
      ...june(10, 12),
      status: 'requested',
      totalCents: 1650,
      depositCents: 2000,
    },
  ]);
  expect(await market.ledger(customer)).toMatchObject({
    chargedCents: 0,
    heldCents: 1650,
  });
});

test('Book takes the days last tapped, also before the price has followed them', async () => {
  const item = await market.listItem(provider);
  const { start, end } = june(10, 12);
  const app = await openItem(item, `?start=${start}&end=${end}`);
  await app.see('€16.50 total');

  const controls = await Promise.all(
    [dayName('20 June'), dayName('24 June'), 'Book'].map((name) =>
      app.control(name).elementHandle(),
    ),
  );
  // Within one task, so that only the calendar is drawn between the taps.
  await app.page.evaluate(async (buttons) => {
    for (const button of buttons) await button.click();
  }, controls);

  await app.see('Continue to payment · €27.50');
  expect(app.page.url()).toContain(`${YEAR}-06-20/${YEAR}-06-24`);
});

test('an item can be shared with its dates, and leads to a chat with its store', async () => {
  const item = await market.listItem(provider);
  const app = await openItem(
    item,
    `?start=${june(10, 12).start}&end=${june(10, 12).end}`,
    {
      permissions: ['clipboard-read', 'clipboard-write'],
    },
  );
  await app.see('€16.50 total');
  await app.tap('Share');
  await app.see('Copied');
  const shared = await app.page.evaluate(() => navigator.clipboard.readText());

  await app.page.goto(shared.match(/http\S+/)[0]);
  await app.see('€16.50 total');
  await app.tap('Chat');
  await app.fill('Message', 'Does it have a mattress?');
  await app.tap('Send');
  await app.see('Does it have a mattress?');
  await app.gone('Pending');
  expect((await ok(provider.get('/conversations'))).results).toHaveLength(1);
});

describe('the calendar', () => {
  test('prices the shortest rental at the first tap, and going back from its order leads home', async () => {
    const app = await openItem(await market.listItem(provider, { minDays: 2 }));
    await tapDays(app, '10 June');
    await app.see('€11.00 so far');
    await app.tap('Book');
    await pay(app);
    expect(await ordersOf(customer)).toMatchObject([june(10, 11)]);

    await app.tap('Back');
    await app.see('Where');
  });

  test.each(['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati'])(
    'books the day that was tapped on a phone in %s',
    async (timezoneId) => {
      const app = await openItem(await market.listItem(provider), '', {
        timezoneId,
      });
      await app.tap(dayName('2 June', 'today'));
      await tapDays(app, '30 June');
      await app.tap('Book');
      await app.see('Mon 2 Jun – Mon 30 Jun');
      await app.see('You cannot cancel this rental');
      await pay(app);
      expect(await ordersOf(customer)).toMatchObject([june('02', 30)]);
    },
  );

  test('dims the ends that cannot work, says why and offers free days', async () => {
    const item = await market.listItem(provider, {
      minDays: 3,
      turnaroundDays: 1,
    });
    await bookedByAnother(item, june(16, 18));
    await ok(provider.patch(`/stores/${provider.store.id}`, { noticeDays: 2 }));
    const app = await openItem(item, '', { theme: 'light' });

    await app.tap(dayName('3 June', 'too little notice'));
    await app.see('The first possible day is Wed 4 Jun');
    await app.tap(dayName('19 June', 'turnaround'));
    await app.see('being cleaned between rentals 19 Jun');
    await tapDays(app, '11 June');
    await app.tap(dayName('12 June', 'under the minimum days'));
    await app.see('The minimum rental is 3 days.');
    await app.tap(dayName('20 June', 'taken days in between'));
    await app.checkAccess();
    await app.tap('5–14 Jun');
    await app.see('€55.00 total');
  });

  test("stops at a car seat's expiry", async () => {
    const seat = await market.listItem(provider, {
      title: 'Car seat',
      category: 'car_seat',
      expiresOn: `${YEAR}-06-20`,
      noCrashConfirmed: true,
    });
    const app = await openItem(seat);
    await tapDays(app, '18 June', '21 June');
    await app.see(`Car seat expires on 20 Jun ${YEAR}`);
  });

  test('opens on the given dates, explains the weekly price and offers days that cost nothing', async () => {
    const item = await market.listItem(provider, { pricePerWeekCents: 2500 });
    const app = await openItem(item, `?start=${YEAR}-08-04&end=${YEAR}-08-09`);
    for (const text of [
      `August ${YEAR}`,
      'Priced as 1 week',
      'You save €5.00',
      '7 days cost the same',
    ])
      await app.see(text);
    await app.tap('Add 1 day for free');
    await app.see('4–10 Aug · 7 days');
    await app.tap('2 weeks');
    await app.see('€55.00 total');
  });
});

test.each([
  ['yen', { lat: 35.68, lng: 139.69 }, 755, /¥2,492 total/, 2492],
  ['dinars', { lat: 29.37, lng: 47.98 }, 1255, /KWD\s4\.142 total/, 4142],
])(
  'a store in %s shows and holds the right amount',
  async (_, place, pricePerDayCents, shown, heldCents) => {
    provider = await market.openStore(place);
    const app = await openItem(
      await market.listItem(provider, { pricePerDayCents }),
      `?start=${YEAR}-06-10&end=${YEAR}-06-12`,
    );
    await app.see(shown);
    await app.tap('Book');
    await pay(app);
    expect(await market.ledger(customer)).toMatchObject({ heldCents });
  },
);

test("one's own item cannot be booked", async () => {
  const app = await openItem(await market.listItem(provider), '', {
    as: provider,
  });
  await app.see('This is your own item');
  expect(await app.control('Book').count()).toBe(0);
});

test("a basket takes the store's other free gear, on one calendar, in one order", async () => {
  const cot = await market.listItem(provider);
  const bath = await market.listItem(provider, {
    title: 'Baby bath',
    pricePerDayCents: 200,
    depositCents: 500,
  });
  await bookedByAnother(
    await market.listItem(provider, { title: 'Stair gate' }),
    june(10, 10),
  );
  await bookedByAnother(bath, june(20, 21));

  const app = await openItem(cot, `?start=${YEAR}-06-10&end=${YEAR}-06-12`);
  await app.see('Also free 10–12 Jun');
  expect(await app.text('Stair gate').count()).toBe(0);
  await app.tap('Add Baby bath to the basket');
  await app.see('€23.10 total');
  await app.tap(dayName('20 June', 'booked'));
  await app.see('Baby bath is booked 20–21 Jun');
  await app.checkAccess();
  await app.tap('Book');
  await pay(app);

  expect(await ordersOf(customer)).toMatchObject([
    { itemIds: [cot.id, bath.id], totalCents: 2310, depositCents: 2500 },
  ]);
  await app.goto('basket');
  await app.see('Your basket is empty');
});
