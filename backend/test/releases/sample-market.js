import { randomUUID } from 'node:crypto';
import { ok } from '../support/caller';
import { openSocket } from '../support/socket';
import { trialFixtures } from '../trials/trial-fixtures';

const PROVIDER = 'Sample provider';
const FAMILY = 'Sample family';

async function tryAndKeep(market, provider, family) {
  const trials = trialFixtures(market);
  const fields = { brand: 'Sample', model: 'One' };
  const rental = await trials.rent({ provider, family, fields });
  await trials.score(rental, [4]);
  await market.act(family, rental.order, 'keep', { itemId: rental.item.id });
  const verdict = { wouldBuy: true, ageBand: '0-6m' };
  await ok(family.put(`${rental.path}/verdict`, verdict));
  const review = { orderId: rental.order.id, stars: 4, comment: 'Schön 🧸' };
  await ok(family.post('/reviews', review).set('Idempotency-Key', 'sample'));
  return rental;
}

async function chat(market, family, order) {
  const { id } = await ok(family.post('/conversations', { orderId: order.id }));
  const photoUrl = await market.upload(family, 'private');
  const socket = await openSocket(market, family);
  for (const content of [{ text: "Two lines\nand a ' quote" }, { photoUrl }]) {
    const frame = { conversationId: id, clientId: randomUUID(), ...content };
    socket.send('message', frame);
    await socket.next('ack');
  }
  await socket.close();
  return { id, photoUrl };
}

/**
 * Puts something in every table, with open orders in each state, and stops the clock.
 * Answers what each person should be able to read back, as `{name: paths}`.
 */
export async function fillSampleMarket(market) {
  await market.passHours(1);
  const provider = await market.openStore({}, await market.signIn(PROVIDER));
  const family = await market.signIn(FAMILY);
  await ok(family.put('/me/push-token', { token: 'sample', platform: 'ios' }));

  const kept = await tryAndKeep(market, provider, family);
  const { photos } = kept.item;
  const items = [];
  async function order(days, ...steps) {
    items.push(await market.listItem(provider, { photos }));
    const range = await market.days(...days);
    const placed = await market.book(family, items.at(-1), range);
    for (const step of steps) await market.act(provider, placed, step);
    return placed;
  }
  const orders = [
    kept.order,
    await order([5, 7]),
    await order([5, 7], 'accept'),
    await order([0, 2], 'accept', 'handover'),
    await order([0, 2], 'accept', 'handover', 'return'),
  ];
  const claim = { note: 'A torn seam.', claimCents: 500 };
  await market.act(provider, orders.at(-1), 'damage', claim);
  const ownerDays = await market.days(40, 42);
  await ok(provider.post(`/items/${items[0].id}/block`, ownerDays));
  const conversation = await chat(market, family, kept.order);

  const shared = [
    ...['/me', '/notifications', '/conversations'],
    ...orders.map(({ id }) => `/orders/${id}`),
    `/conversations/${conversation.id}/messages`,
    conversation.photoUrl,
  ];
  const store = `/stores/${provider.store.id}`;
  return {
    [PROVIDER]: [...shared, store, '/orders/earnings'],
    [FAMILY]: [
      ...shared,
      ...['/me/community', '/sandbox/ledger', '/stores?lat=52.52&lng=13.405'],
      `${store}/reviews`,
      `/items/${items[0].id}`,
      `/items/${items[0].id}/availability`,
      `/trials/${kept.trial.id}`,
      `${photos[0]}?size=thumb`,
    ],
  };
}
