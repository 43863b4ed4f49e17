import { readFile } from 'node:fs/promises';
import { ok } from '../backend/test/support/caller';
import { YEAR } from '../backend/test/support/future-year';
import { useMarketplace } from './support';
import { dayName, tapDays } from './support/calendar';
import {
  openBothSides,
  openOrder,
  orderAfter,
  requestedOrder,
} from './support/order-scenes';

const market = useMarketplace({ demo: false });

const june = (first, last) => ({
  start: `${YEAR}-06-${first}`,
  end: `${YEAR}-06-${last}`,
});

const reread = ({ customer, order }) => ok(customer.get(`/orders/${order.id}`));

// Orders count their days from this Monday.
beforeAll(() => market.moveClockTo(`${YEAR}-06-02T10:30:00Z`));

describe('changing dates', () => {
  test('an extension shows its price first and is charged once approved', async () => {
    const scene = await orderAfter(market, ['accept'], {
      from: 8,
      to: 12,
      item: { pricePerWeekCents: 2500 },
    });
    const [family, store] = await openBothSides(market, scene);
    await family.tap(/^(Change dates|Extend)/);
    await tapDays(family, '18 June');
    await family.see('You pay more');
    await family.see('€11.00');
    await family.checkAccess();
    await family.tap('Ask to extend');

    await store.tap('Approve');
    await store.tap('Book these dates');
    await family.see(/agreed to 10 Jun – 18 Jun/);
    expect(await market.ledger(scene.customer)).toMatchObject({
      chargedCents: 3850,
    });
  });

  test('a rental moves to other days', async () => {
    const scene = await orderAfter(market, ['accept'], { from: 8, to: 10 });
    const family = await market.openApp({
      as: scene.customer,
      path: `orders/${scene.order.id}/dates`,
    });
    await family.tap('Move the rental');
    await tapDays(family, '11 June', '13 June');
    await family.see('The price stays the same');
    await family.tap('Ask for these dates');
    await family.see('You will be told the answer');
    expect(await reread(scene)).toMatchObject({
      ...june(10, 12),
      change: june(11, 13),
    });
  });

  test('a running rental ends early without approval, but not within 48 hours', async () => {
    const scene = await orderAfter(market, ['accept', 'handover'], {
      from: 0,
      to: 9,
    });
    const family = await market.openApp({
      as: scene.customer,
      path: `orders/${scene.order.id}/dates`,
    });
    await tapDays(family, '3 June');
    await family.see('The earliest last day is Wed 4 Jun');
    await tapDays(family, '6 June');
    await family.see('You get back');
    await family.see('€27.50');
    await family.tap('End early');
    await family.see('The rental now ends earlier.');
    expect(await market.ledger(scene.customer)).toMatchObject({
      refundedCents: 2750,
    });
  });

  test('a provider answers a request with other dates', async () => {
    const scene = await requestedOrder(market, { from: 8, to: 10 });
    const store = await openOrder(market, scene.provider, scene.order);
    await store.tap('Offer other dates');
    await tapDays(store, '17 June', '20 June');
    await store.see('4 days for €22.00');
    await store.tap('Offer these dates');
    await store.see('You will be told the answer');
    expect((await reread(scene)).change).toMatchObject({
      ...june(17, 20),
      isOffer: true,
    });
  });
});

test('an accepted order goes into a calendar', async () => {
  const { customer, order } = await orderAfter(market, ['accept'], {
    from: 8,
    to: 10,
  });
  const family = await openOrder(market, customer, order);
  const [download] = await Promise.all([
    family.page.waitForEvent('download'),
    family.tap('Add to calendar'),
  ]);
  expect(download.suggestedFilename()).toBe(`rental-${YEAR}-06-10.ics`);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `DTSTART:${YEAR}0610T070000Z`,
  );
});

test('a provider blocks days, is warned of the request under them, and opens a part again', async () => {
  const scene = await requestedOrder(market, { from: 8, to: 10 });
  const { provider, item } = scene;
  await market.act(
    provider,
    await market.book(await market.signIn(), item, june(24, 25)),
    'accept',
  );
  const store = await market.openApp({
    as: provider,
    path: `items/${item.id}/calendar`,
  });

  await store.tap(dayName('24 June', 'booked'));
  await store.see('Travel cot is booked 24–25 Jun');
  await store.tap(dayName('12 June', 'requested'));
  await tapDays(store, '18 June');
  await store.checkAccess();
  await store.tap('Block days');
  await store.see('Block and reject 1 request?');
  await store.tap('Block and reject');
  await store.see('12–18 Jun is blocked.');
  expect((await reread(scene)).status).toBe('rejected');

  await tapDays(store, '14 June', '15 June');
  await store.tap('Unblock days');
  await store.see('16–18 Jun');
  const { taken } = await ok(
    market.nobody.get(`/items/${item.id}/availability`),
  );
  expect(taken).toMatchObject([june(12, 13), june(16, 18), june(24, 25)]);
});

test('the schedule tells bookings, requests and blocks apart, under what is due today', async () => {
  const { provider, customer } = await orderAfter(
    market,
    ['accept', 'handover'],
    { from: 0, to: 0 },
  );
  await market.passHours(48);
  const bath = await market.listItem(provider, { title: 'Baby bath' });
  await market.act(
    provider,
    await market.book(customer, bath, june('04', '06')),
    'accept',
  );
  await market.book(customer, bath, june(10, 12));
  await ok(provider.post(`/items/${bath.id}/block`, june(20, 22)));

  const store = await market.openApp({ as: provider, path: 'schedule' });
  for (const name of [
    /^Travel cot.*2 days late, Overdue/,
    /^Baby bath.*Handover/,
    /^Booked.*4–6 Jun/,
    /^Requested.*10–12 Jun/,
    'Blocked, 20–22 Jun',
  ]) {
    await store.control(name).waitFor();
  }
  await store.checkAccess();
  await store.tap('Later weeks');
  await store.see('2–29 Jul');
  await store.gone('20–22 Jun');
});
