import { ok } from '../backend/test/support/caller';
import { useMarketplace } from './support';
import { openOrder } from './support/order-scenes';

const market = useMarketplace({ demo: false });

const markup = (label) => `<img id=planted src=x>${label}<b>');--`;

test('names, listings and messages that hold markup are shown as text', async () => {
  const provider = await market.openStore({
    name: markup('store'),
    bio: markup('bio'),
  });
  const item = await market.listItem(provider, {
    title: markup('title'),
    description: markup('description'),
  });
  const customer = await market.signIn();
  const order = await market.book(customer, item, {
    ...(await market.days(5, 7)),
    note: markup('note'),
  });
  const family = await openOrder(market, customer, order);
  await ok(customer.patch('/me', { displayName: markup('family') }));
  const store = await openOrder(market, provider, order);

  async function seeAsText(app, ...labels) {
    for (const label of labels) await app.see(markup(label));
    expect(await app.page.locator('#planted').count()).toBe(0);
  }

  await seeAsText(store, 'family', 'note', 'title');
  await family.tap('Chat');
  await family.fill('Message', markup('message'));
  await family.tap('Send');
  await seeAsText(family, 'message');
  await store.tap('Chat');
  await seeAsText(store, 'message');

  await family.goto(`items/${item.id}`);
  await seeAsText(family, 'title', 'description');
  await family.goto(`stores/${provider.store.id}`);
  await seeAsText(family, 'store', 'bio');
});
