import { ok } from '../backend/test/support/caller';
import { useMarketplace } from './support';
import { openOrder, orderAfter, requestedOrder } from './support/order-scenes';

const market = useMarketplace({ demo: false });

async function say(app, text) {
  await app.fill('Message', text);
  await app.tap('Send');
}

async function textsOf(caller) {
  const { results } = await ok(caller.get('/conversations'));
  const history = await ok(
    caller.get(`/conversations/${results[0].id}/messages`),
  );
  return history.results.map(({ text }) => text).reverse();
}

test('acceptance check 10: a rating updates the store, and a second one is refused', async () => {
  const { customer, order } = await orderAfter(
    market,
    ['accept', 'handover', 'return'],
    { from: 1, to: 1 },
  );
  await market.passHours(72);
  const family = await openOrder(market, customer, order);
  await family.tap('Rate');
  await family.tap('Send review');
  await family.see('Choose from 1 to 5 stars.');
  await family.tap(/4 stars/);
  await family.fill('Comment (optional)', 'Clean and easy to fold.');
  await family.checkAccess();
  await family.tap('Send review');
  await family.see('Your review helps');

  await family.goto(`stores/${order.storeId}`);
  await family.see('Clean and easy to fold.');
  await family.see('4.0');
  await family.goto(`orders/${order.id}/rate`);
  await family.see('You have rated this order');
  expect(
    (await customer.post('/reviews', { orderId: order.id, stars: 1 })).status,
  ).toBe(409);
});

test('acceptance check 11: a message written offline is pending, then delivered once and in order', async () => {
  const { customer, provider, order } = await requestedOrder(market);
  const [family, store] = await Promise.all([
    openOrder(market, customer, order),
    market.openApp({ as: provider, path: 'chats', theme: 'light' }),
  ]);
  await store.see('No chats yet');
  await family.tap('Chat');
  await family.see('Say hello');

  await family.setOffline(true);
  await say(family, 'Is there a lift?');
  await say(family, 'We have twins.');
  await family.see('Pending');
  await family.setOffline(false);
  await family.gone('Pending');

  await store.see('We have twins.');
  await store.checkAccess();
  await store.tap(/We have twins.*2 unread/);
  await store.see('Is there a lift?');
  await store.see('Travel cot');
  await say(store, 'Yes, a wide one.');
  await family.see('Yes, a wide one.');
  await store.checkAccess();
  expect(await textsOf(provider)).toEqual([
    'Is there a lift?',
    'We have twins.',
    'Yes, a wide one.',
  ]);
  expect((await ok(provider.get('/conversations'))).unreadCount).toBe(0);
});

test('queued text and photos survive a relaunch', async () => {
  const { customer, provider, order } = await requestedOrder(market);
  const family = await market.openApp({
    as: customer,
    path: `chat?orderId=${order.id}`,
  });
  await family.see('Say hello');
  await family.setOffline(true);
  await family.choosePhotos(async () => {
    await family.tap('Send a photo');
    await family.tap(/library/);
  }, 1);
  await family.see('Pending');
  await say(family, 'Will this fit?');

  // The network returns only for the relaunched app.
  const link = family.page.url();
  await family.page.goto('about:blank');
  await family.setOffline(false);
  await family.page.goto(link);
  await family.see('Will this fit?');
  await family.gone('Pending');

  const store = await market.openApp({
    as: provider,
    path: `chat?orderId=${order.id}`,
  });
  await store.tap('Open photo 1 of 1');
  expect(await textsOf(provider)).toEqual([null, 'Will this fit?']);
});
