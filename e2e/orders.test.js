import { ok } from '../backend/test/support/caller';
import { addHours } from '../backend/src/rules/days';
import { useMarketplace } from './support';
import { openOrder, orderAfter, requestedOrder } from './support/order-scenes';

const market = useMarketplace({ demo: false });

const NOTHING_PAID = { chargedCents: 0, refundedCents: 0, heldCents: 0 };

const openInbox = (provider, options) =>
  market.openApp({ as: provider, path: 'requests', ...options });

test('acceptance check 6: accepting charges, holds the deposit and tells the family at once', async () => {
  const { provider, customer, order } = await requestedOrder(market, {
    note: 'We land at noon.',
  });
  const [family, store] = await Promise.all([
    openOrder(market, customer, order),
    openInbox(provider),
  ]);
  await family.see('Waiting for an answer');
  await family.see('Authorised');
  await family.gone('Example Street 1');
  await store.see('We land at noon.');
  await store.see('First rental');
  await store.checkAccess();

  await store.tap('Accept');
  await store.see('No other request wants these days.');
  await store.tap('Accept and charge');

  await family.see('Request accepted');
  await family.see('Example Street 1');
  await family.see('Deposit held');
  await family.checkAccess();
  await store.see('No requests waiting');
  expect(await market.ledger(customer)).toEqual({
    chargedCents: 1650,
    refundedCents: 0,
    heldCents: 2000,
  });
});

test('acceptance check 7: cancelling five days ahead refunds everything and frees the days', async () => {
  const { customer, item, order } = await orderAfter(market, ['accept']);
  const family = await openOrder(market, customer, order);
  await family.tap('Cancel order');
  await family.see('Your refund');
  await family.tap('Yes, cancel it');

  await family.see('You cancelled this order');
  await family.see('€16.50 went back to your card.');
  expect(await market.ledger(customer)).toEqual({
    chargedCents: 1650,
    refundedCents: 1650,
    heldCents: 0,
  });
  const next = await market.book(await market.signIn(), item, {
    start: order.start,
    end: order.end,
  });
  expect(next.status).toBe('requested');
});

test('acceptance check 8: thirty hours before the start, a note stands in place of Cancel', async () => {
  const { customer, order } = await orderAfter(market, ['accept']);
  await market.moveClockTo(addHours(order.startsAt, -30));
  const family = await openOrder(market, customer, order);

  await family.see(
    'An order can be cancelled up to 48 hours before it starts.',
  );
  expect(await family.control(/^Cancel/).count()).toBe(0);
  await family.tap('More actions');
  await family.see('Add condition photos');
  expect(await family.control(/^Cancel/).count()).toBe(0);
});

test('acceptance check 9: accepting one request rejects the overlapping one and releases its money', async () => {
  const { provider, item, customer } = await requestedOrder(market);
  const rival = await market.signIn('Second Family');
  const rivalOrder = await market.book(rival, item, await market.days(7, 10));
  const [loser, store] = await Promise.all([
    openOrder(market, rival, rivalOrder),
    openInbox(provider),
  ]);
  await loser.see('Waiting for an answer');
  await store.see('2 requests compete');

  await store.page
    .getByRole('group', { name: `Request from ${customer.user.displayName}` })
    .getByRole('button', { name: 'Accept' })
    .click();
  await store.see('This rejects 1 other request');
  await store.see('Second Family will be told');
  await store.checkAccess();
  await store.tap('Accept and charge');

  await loser.see('Rejected automatically');
  await store.see('No requests waiting');
  expect(await market.ledger(rival)).toEqual(NOTHING_PAID);
});

test('a rejection needs a reason, and the family is shown it with other gear for its days', async () => {
  const { provider, customer, order } = await requestedOrder(market, {
    item: { category: 'bouncer' },
  });
  await market.listItem(await market.openStore(), {
    title: 'Spare bouncer',
    category: 'bouncer',
  });
  const [family, store] = await Promise.all([
    openOrder(market, customer, order),
    openInbox(provider),
  ]);

  await store.tap('Reject');
  await store.fill('Message (optional)', 'The cover is in the wash.');
  await store.tap('Reject request');
  await store.see('Choose a reason.');
  await store.tap('The gear is not ready');
  await store.tap('Reject request');

  await family.see('The gear is not ready. You pay nothing.');
  await family.see('The cover is in the wash.');
  await family.see('Spare bouncer');
  expect(await market.ledger(customer)).toEqual(NOTHING_PAID);
});

test('an accept that loses a race shows the order as rejected automatically', async () => {
  const { provider, item, order } = await requestedOrder(market);
  const winner = await market.book(
    await market.signIn(),
    item,
    await market.days(6, 6),
  );
  const store = await openOrder(market, provider, order);
  await store.page.route('**/accept', async (route) => {
    await market.act(provider, winner, 'accept');
    await route.continue();
  });
  await store.tap('Accept');
  await store.tap('Accept and charge');

  await store.see('These days were taken');
  await store.see('Rejected automatically');
});

test('a declined card is replaced, and the request can then be accepted', async () => {
  const { provider, customer, order } = await requestedOrder(market, {
    card: 'card_capture_declined',
  });
  const [family, store] = await Promise.all([
    openOrder(market, customer, order),
    openInbox(provider),
  ]);
  await store.tap('Accept');
  await store.tap('Accept and charge');
  await store.see('The family has been asked for another one.');

  await family.see('Your card was declined');
  await family.tap('Use another card');
  await family.see('Test card that works');
  await family.tap('Use this card');

  await store.gone('Waiting for another card');
  await store.tap('Accept');
  await store.tap('Accept and charge');
  await family.see('Example Street 1');
  expect(await market.ledger(customer)).toEqual({
    chargedCents: 1650,
    refundedCents: 0,
    heldCents: 2000,
  });
});

test('the family approves an offer of other dates, seeing its price first', async () => {
  const { provider, customer, order } = await requestedOrder(market);
  const family = await openOrder(market, customer, order);
  await market.act(provider, order, 'changes', await market.days(6, 9));

  await family.see('You would be charged €22.00 in place of €16.50.');
  await family.tap('Approve');
  await family.tap('Book these dates');
  await family.see('Example Street 1');
  expect(await market.ledger(customer)).toEqual({
    chargedCents: 2200,
    refundedCents: 0,
    heldCents: 2000,
  });
});

test('an offer is withdrawn from the inbox, and the unanswered request expires on both screens', async () => {
  const { provider, customer, order } = await requestedOrder(market);
  await market.act(provider, order, 'changes', await market.days(6, 8));
  const [family, store] = await Promise.all([
    openOrder(market, customer, order),
    openInbox(provider),
  ]);
  await store.tap('Withdraw the proposal');
  await store.tap('Withdraw');
  await family.see('Waiting for an answer');
  await store.tap('Accept');

  await market.passHours(24);
  await family.see('The request ran out of time');
  await store.see('No requests waiting');
  await store.gone('Accept and charge');
  expect(await market.ledger(customer)).toEqual(NOTHING_PAID);
});

test('an offer that is replaced while the family confirms it charges nothing', async () => {
  const { provider, customer, order } = await requestedOrder(market);
  await market.act(provider, order, 'changes', await market.days(6, 8));
  const family = await openOrder(market, customer, order);
  await family.tap('Approve');
  await market.act(provider, order, 'changes/withdraw');
  await market.act(provider, order, 'changes', await market.days(6, 20));

  await family.tap('Book these dates');
  await family.see('Look at it again.');
  expect((await market.ledger(customer)).chargedCents).toBe(0);
  await family.tap('Decline');
  await family.tap('Decline these dates');
  await family.see('This request was rejected');
  expect(await market.ledger(customer)).toEqual(NOTHING_PAID);
});

test('a delivery shows its distance before acceptance, and its address after', async () => {
  const { provider } = await requestedOrder(market, {
    item: {
      deliveryOffered: true,
      deliveryFeeCents: 400,
      salePriceCents: 8000,
    },
    delivery: { lat: 52.54, lng: 13.43, address: 'Holiday Flat 7' },
    trial: true,
  });
  const store = await openInbox(provider);
  await store.see('Delivery, about 3');
  await store.see('Trial · reserves the item');
  await store.tap(/^Travel cot/);
  await store.see('from your store');
  await store.gone('Holiday Flat 7');

  await store.tap('Accept');
  await store.tap('Accept and charge');
  await store.see('Holiday Flat 7');
  await store.see('Directions');
});

test('offline, an order never opened still shows its address, and Accept and Cancel are disabled', async () => {
  const { provider, customer, item, order } = await orderAfter(market, [
    'accept',
  ]);
  await market.book(await market.signIn(), item, await market.days(20, 21));
  const family = await market.openApp({ as: customer, path: 'orders' });
  const store = await openInbox(provider);
  await family.see('Travel cot');
  await store.see('First rental');
  await family.page.waitForLoadState('networkidle');
  await Promise.all([family.setOffline(true), store.setOffline(true)]);

  await family.tap(/^Travel cot.*Accepted/);
  await family.see('Example Street 1');
  expect(await family.control('Cancel order').isDisabled()).toBe(true);
  expect(await store.control('Accept').isDisabled()).toBe(true);
  expect((await ok(customer.get(`/orders/${order.id}`))).status).toBe(
    'accepted',
  );
});

test('someone new is led to Search from Orders, and to the store wizard from Requests', async () => {
  const app = await market.openApp({ name: 'Newcomer', path: 'orders' });
  await app.see('No upcoming orders');
  await app.tap('Search for gear');
  await app.see('Try before you buy');
  await app.goto('requests');
  await app.tap('Open your store');
  await app.see('Store name');
});
