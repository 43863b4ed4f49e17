/** @backend empty */
import { waitFor } from '@testing-library/react-native';
import { orderAfter, requestedOrder } from '../../e2e/support/order-scenes';
import { performAction } from '../src/api/orders';
import { socket } from '../src/api/socket';
import { useJournalQueue } from '../src/state/journalQueue';
import { network } from './support/network';
import {
  addPhoto,
  fill,
  gone,
  goTo,
  openAs,
  relaunch,
  see,
  tap,
} from './support/phone';
import {
  describeItem,
  listOf,
  messagesOf,
  pay,
  rentOnTrial,
  say,
} from './support/steps';

const NO_ANSWER = 'The server cannot be reached';

afterEach(() => jest.restoreAllMocks());

test('a checkout that loses both of its answers makes one order and one hold', async () => {
  const item = await market.listItem(await market.openStore());
  const family = await market.signIn();
  const basket = { itemIds: [item.id], ...(await market.days(5, 7)) };
  await openAs(family, 'Checkout', basket);

  for (const route of [/^POST \/payments\/intent/, /^POST \/orders$/]) {
    network.loseAnswer(route);
    await pay();
    await see(NO_ANSWER);
    await relaunch('Checkout', basket);
  }
  await tap('Finish my request');
  await see('Request sent');

  expect(
    await listOf(family, '/orders', { role: 'customer', tab: 'upcoming' }),
  ).toHaveLength(1);
  expect((await market.ledger(family)).heldCents).toBe(1650);
});

test('an accept and a refund each move money once', async () => {
  const { provider, customer, order } = await requestedOrder(market, {
    from: 0,
  });
  await openAs(provider, 'Chats');

  for (const request of [
    { action: 'accept' },
    { action: 'handover' },
    { action: 'refund', amountCents: 500 },
  ]) {
    network.loseAnswer(/^POST \/orders\//);
    await expect(performAction(order.id, request)).rejects.toThrow(NO_ANSWER);
    await relaunch('Chats');
    await performAction(order.id, request);
  }

  expect(await market.ledger(customer)).toEqual({
    chargedCents: 4400,
    refundedCents: 550,
    heldCents: 2000,
  });
});

test('a store is opened once', async () => {
  const provider = await market.signIn();
  await openAs(provider, 'StoreWizard');
  await fill('Store name', 'Only One');
  await tap('Continue');
  await fill('Pickup address', 'Example Street 2');
  network.loseAnswer(/^POST \/stores$/);
  await tap('Continue');
  await see(NO_ANSWER);

  await tap('Continue');
  await see('Step 3 of 3');
  expect((await provider.get('/me/store')).body.name).toBe('Only One');
});

test('a listing is made once, even if it has changed by the next try', async () => {
  const provider = await market.openStore();
  await openAs(provider, 'ListingEditor');
  network.block(/^POST \/media/);
  await addPhoto('Add photos');
  await describeItem('Only cot');
  const lost = network.loseAnswer(/^POST \/items$/);
  await tap('Save item');
  await waitFor(() => expect(lost.happened).toBe(true));

  network.mend();
  await relaunch('ListingEditor');
  await fill('Price per day', '9');
  network.loseAnswer(/^PATCH \/items/);
  await tap('Save item');
  await see(NO_ANSWER);
  await tap('Save item');
  await see('Families nearby can find it now');

  expect(await listOf(provider, '/me/items')).toMatchObject([
    { status: 'active', pricePerDayCents: 900, photos: [expect.any(String)] },
  ]);
});

test('a message whose acknowledgement never came is stored once', async () => {
  const { customer, provider, order } = await requestedOrder(market);
  await openAs(customer, 'Conversation', { orderId: order.id });
  await see('Say hello');
  const { send } = WebSocket.prototype;
  const deaf = jest
    .spyOn(WebSocket.prototype, 'send')
    .mockImplementation(function (frame) {
      if (JSON.parse(frame).event === 'message') this.onmessage = null;
      send.call(this, frame);
    });
  await say('Is there a lift?');
  await waitFor(async () => expect(await messagesOf(customer)).toHaveLength(1));
  await see('Pending');

  deaf.mockRestore();
  const acknowledged = new Promise((resolve) => socket.on('ack', resolve));
  await relaunch('Conversation', { orderId: order.id });
  await acknowledged;
  await see('Is there a lift?');
  await gone('Pending');
  expect(await messagesOf(provider)).toHaveLength(1);
});

test('a trial is started once', async () => {
  const family = await market.signIn();
  await openAs(family, 'StartTrial');
  await tap(/^What are you thinking of buying/);
  await tap('Stroller');
  network.loseAnswer(/^POST \/trials$/);
  await tap('Start the trial');
  await see(NO_ANSWER);

  await relaunch('StartTrial');
  await tap('Start the trial');
  await gone('Free, and private');
  expect(await listOf(family, '/trials')).toHaveLength(1);
});

test('a journal note is stored once', async () => {
  const { family, trialId, candidateId } = await rentOnTrial();
  await openAs(family, 'Journal', { trialId, candidateId });
  const lost = network.loseAnswer(/^POST .*\/entries$/);
  await tap('Add a note');
  await fill('What did you notice?', 'Slept all the way.');
  await addPhoto('Add a photo');
  await tap('Save note');
  await waitFor(() => expect(lost.happened).toBe(true));

  await relaunch('Trials');
  await waitFor(() => expect(useJournalQueue.getState().entries).toEqual([]));
  const { candidates } = (await family.get(`/trials/${trialId}`)).body;
  expect(candidates[0].notes).toMatchObject([
    { note: 'Slept all the way.', photos: [expect.any(String)] },
  ]);
});

test('a review is counted once, and its retry is no error', async () => {
  const steps = ['accept', 'handover', 'return'];
  const { customer, order } = await orderAfter(market, steps, {
    from: 1,
    to: 1,
  });
  await market.passHours(72);
  await openAs(customer, 'Orders');
  await goTo('RateOrder', { orderId: order.id });
  await tap(/4 stars/);
  network.block(/^GET \/orders/);
  network.loseAnswer(/^POST \/reviews/);
  await tap('Send review');
  await see(NO_ANSWER);

  await tap('Send review');
  await see('Your review helps');
  const { body: store } = await customer.get(`/stores/${order.storeId}`);
  expect(store.ratingCount).toBe(1);
});

test.each(['block', 'unblock'])(
  'to %s days twice is to do it once',
  async (action) => {
    const provider = await market.openStore();
    const path = `/items/${(await market.listItem(provider)).id}`;
    await provider.post(`${path}/block`, await market.days(3, 6));
    const range = await market.days(5, 8);
    const takenAfter = async () => {
      expect((await provider.post(`${path}/${action}`, range)).ok).toBe(true);
      return (await provider.get(`${path}/availability`)).body.taken;
    };
    expect(await takenAfter()).toEqual(await takenAfter());
  },
);
