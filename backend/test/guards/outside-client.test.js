// A client that knows only the published names: the smallest bodies, and none of our fixtures.
import { plainPhoto } from '../support/marketplace';
import { useServer } from '../support/test-server';
import {
  basketOf,
  expectFields,
  JUNE,
  listingOf,
  outsideClient,
} from './support/outside-client';

const server = useServer();
const { call, signIn, moveClock, ledger, act, book, connect } =
  outsideClient(server);
let provider, ana, ben, store, item, photo;

const basket = (...days) => basketOf(item, ...days);
const listing = (extra) => listingOf(store, photo, extra);

test('signs in, opens a store and lists an item', async () => {
  await call(null, 'GET /health', 200);
  await moveClock(`${JUNE}-01T08:00:00Z`);
  [provider, ana, ben] = await Promise.all(['Pia', 'Ana', 'Ben'].map(signIn));
  expectFields('user', ana.user);
  expect([ana.isNew, await signIn('Ana')]).toMatchObject([
    true,
    { isNew: false, user: { id: ana.user.id } },
  ]);

  const { results } = await call(null, 'GET /cities?q=berlin,%20germany', 200);
  expect(results[0]).toMatchObject({
    name: 'Berlin',
    region: expect.any(String),
    country: 'DE',
  });
  const { lat, lng } = results[0];
  store = await call(provider, 'POST /stores', 201, {
    name: 'Pia lends',
    bio: '',
    lat,
    lng,
    address: 'Lane 1',
  });
  expect(expectFields('store', store)).toMatchObject({
    status: 'draft',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
  });
  const { url } = await call(
    provider,
    `POST /stores/${store.id}/payout-link`,
    200,
  );
  expect(await call(null, `GET ${url}`, 200)).toContain('<form');
  await call(null, `POST ${url}`, 200);
  expect(
    expectFields('store', await call(ana, `GET /stores/${store.id}`, 200))
      .status,
  ).toBe('active');

  const form = new FormData();
  form.set('file', new Blob([await plainPhoto()]));
  photo = (await call(provider, 'POST /media', 201, form)).url;
  for (const bad of [
    { photos: [] },
    { title: ' ' },
    { title: 'a\0' },
    { depositCents: 1_000_000_001 },
  ]) {
    const { errors } = await call(provider, 'POST /items', 400, listing(bad));
    expect(Object.keys(errors)).toEqual(Object.keys(bad));
  }
  item = await call(provider, 'POST /items', 201, listing());
  expect(
    expectFields('item', await call(ana, `GET /items/${item.id}`, 200)),
  ).toMatchObject(listing());
});

test('searches', async () => {
  const search = (query, status = 200) =>
    call(ana, `GET /stores?lat=52.52&lng=13.4&radius=5&${query}`, status);
  const found = await search(
    `start=${JUNE}-10&end=${JUNE}-12&age=0-6m&tags=sleep,travel`,
  );
  expect(found).toMatchObject({
    results: [{ id: store.id, publicLat: store.publicLat }],
    nextCursor: null,
  });
  expect(found.results[0]).not.toHaveProperty('lat');
  for (const query of ['age=5+', 'age=5%2B', 'tags=sleep'])
    expect((await search(query)).results).toEqual([]);
  await search('cursor=broken', 400);
});

test('pays once, and is refused for a stale quote or a declined card', async () => {
  const wanted = basket(20, 22);
  const quote = await call(ana, 'POST /orders/quote', 200, wanted);
  expect(quote).toMatchObject({
    days: 3,
    rentalCents: 1500,
    deliveryCents: 0,
    serviceFeeCents: 150,
    totalCents: 1650,
    depositCents: 2000,
  });
  await call(ana, 'POST /payments/intent', 402, {
    ...wanted,
    card: 'card_declined',
  });
  await call(ana, 'POST /payments/intent', 409, {
    ...basket(20, 23),
    card: 'card_ok',
    quoteId: quote.quoteId,
  });

  const pay = () =>
    call(
      ana,
      'POST /payments/intent',
      201,
      { ...wanted, card: 'card_ok', quoteId: quote.quoteId },
      { 'Idempotency-Key': 'one' },
    );
  const intent = await pay();
  expect(await pay()).toEqual(intent);
  const order = await call(ana, 'POST /orders', 201, { ...wanted, ...intent });
  expect(
    (await call(ana, 'POST /orders', 201, { ...wanted, ...intent })).id,
  ).toBe(order.id);
  expect(await ledger(ana)).toEqual({
    chargedCents: 0,
    refundedCents: 0,
    heldCents: 1650,
  });

  expect((await act(provider, order, 'reject')).status).toBe('rejected');
  await act(provider, order, 'accept', 409);
  expect((await ledger(ana)).heldCents).toBe(0);
});

test('accepts one of two requests, changes its dates and cancels it', async () => {
  const [order, rival] = [
    await book(ana, basket(10, 12)),
    await book(ben, basket(12, 13)),
  ];
  expect(
    (await call(provider, `GET /orders/${order.id}`, 200)).actions,
  ).toEqual(expect.arrayContaining(['accept', 'reject']));
  await call(ben, `GET /orders/${order.id}`, 404);
  await act(ana, order, 'accept', 403);
  expect(await act(provider, order, 'accept')).toMatchObject({
    status: 'accepted',
    depositHoldId: expect.any(String),
  });
  expect(await ledger(ana)).toEqual({
    chargedCents: 1650,
    refundedCents: 0,
    heldCents: 2000,
  });
  expect([
    (await call(ben, `GET /orders/${rival.id}`, 200)).status,
    (await ledger(ben)).heldCents,
  ]).toEqual(['rejected', 0]);
  await call(ben, 'POST /orders/quote', 409, basket(12, 13));
  await call(ana, 'DELETE /me', 409);

  for (const [answer, days] of [
    ['decline', 3],
    ['approve', 4],
  ]) {
    await act(ana, order, 'changes', 200, {
      start: `${JUNE}-10`,
      end: `${JUNE}-13`,
    });
    expect((await act(provider, order, `changes/${answer}`)).days).toBe(days);
  }
  expect(await act(ana, order, 'cancel')).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'customer',
  });
  expect(await ledger(ana)).toEqual({
    chargedCents: 2200,
    refundedCents: 2200,
    heldCents: 0,
  });
});

test('hands over, takes back, claims for damage and rates', async () => {
  const orders = [
    await book(ben, basket('01', '01')),
    await book(ana, basket('02', '02')),
  ];
  for (const order of orders) await act(provider, order, 'accept');
  await act(ana, orders[1], 'cancel', 409);
  for (const order of orders) {
    await moveClock(`${order.start}T09:00:00Z`);
    expect((await act(provider, order, 'handover')).status).toBe('active');
    expect((await act(provider, order, 'return')).status).toBe('returned');
  }
  const claim = { note: 'A torn hood.', photos: [photo], claimCents: 1200 };
  expect(
    expectFields(
      'claim',
      (await act(provider, orders[0], 'damage', 200, claim)).claim,
    ),
  ).toMatchObject({ ...claim, status: 'open' });

  await moveClock(`${JUNE}-06T08:00:00Z`);
  expect([
    (await ledger(ben)).heldCents,
    (await ledger(ana)).heldCents,
  ]).toEqual([2000, 0]);
  const rating = { orderId: orders[1].id, stars: 4, comment: 'Good.' };
  expect(
    expectFields('review', await call(ana, 'POST /reviews', 201, rating)),
  ).toMatchObject(rating);
  await call(ana, 'POST /reviews', 409, rating);
  expect(await call(ben, `GET /stores/${store.id}`, 200)).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
});

test('tries an item and keeps it', async () => {
  const terms = {
    pricePerDayCents: 800,
    pricePerWeekCents: 5600,
    turnaroundDays: 1,
    salePriceCents: 30_000,
    creditDays: 7,
  };
  item = await call(provider, 'POST /items', 201, listing(terms));
  const cleo = await signIn('Cleo');
  const order = await book(cleo, basket('06', 12, { trial: true }));
  await act(provider, order, 'accept');
  await act(provider, order, 'handover');
  expect(
    (await act(cleo, order, 'keep', 200, { itemId: item.id })).status,
  ).toBe('completed');
  expect(await ledger(cleo)).toEqual({
    chargedCents: 6160 + 24_400,
    refundedCents: 0,
    heldCents: 0,
  });
  expect((await call(ana, `GET /items/${item.id}`, 200)).status).toBe('sold');

  const [theirs, ours] = [
    await call(provider, 'POST /conversations', 200, { orderId: order.id }),
    await call(cleo, 'POST /conversations', 200, { storeId: store.id }),
  ];
  expect(expectFields('conversation', theirs)).toMatchObject({
    id: ours.id,
    orderId: order.id,
  });
});

test('chats over the socket, and pages through the messages', async () => {
  const { id: conversationId } = await call(ana, 'POST /conversations', 200, {
    storeId: store.id,
  });
  const [sender, receiver] = [await connect(ana), await connect(provider)];
  const frames = Array.from({ length: 21 }, (_, index) => ({
    conversationId,
    clientId: `id-${index}`,
    text: `Hello ${index}`,
  }));
  for (const frame of [...frames, frames[0]]) {
    sender.send('message', frame);
    expect(await sender.next('ack')).toMatchObject({
      clientId: frame.clientId,
    });
  }
  expect(await receiver.next('message')).toMatchObject(frames[0]);
  await Promise.all([sender.close(), receiver.close()]);

  const first = await call(
    provider,
    `GET /conversations/${conversationId}/messages`,
    200,
  );
  const rest = await call(
    provider,
    `GET /conversations/${conversationId}/messages?cursor=${first.nextCursor}`,
    200,
  );
  expect([first.results.length, rest]).toMatchObject([
    20,
    { results: [frames[0]], nextCursor: null },
  ]);
});

test('deletes an account with its store', async () => {
  const place = { lat: 48.1, lng: 11.6, address: 'Road 2' };
  const { id } = await call(ana, 'POST /stores', 201, { name: 'A', ...place });
  await call(ana, 'DELETE /me', 204);
  await call(ben, `GET /stores/${id}`, 404);
  await call(ana, 'GET /sandbox/ledger', 401);
});
