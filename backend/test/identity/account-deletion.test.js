import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { raw, sql } from '../../src/common/database/sql';
import { Scene } from '../orders/scene';
import { ok } from '../support/caller';
import { BERLIN } from '../support/marketplace';
import { openSocket } from '../support/socket';
import { useServer } from '../support/test-server';

const server = useServer();

/** The tables in which `text` appears anywhere. */
async function tablesHolding(text) {
  const tables = await server.db.rows(sql`
    SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
  const holding = [];
  for (const { name } of tables) {
    const row = await server.db.one(sql`
      SELECT 1 FROM ${raw(name)} t WHERE t::text ILIKE ${`%${text}%`} LIMIT 1`);
    if (row) holding.push(name);
  }
  return holding;
}

async function filesOf(url) {
  const files = await readdir(path.join(server.dataDir, 'photos'), {
    recursive: true,
  });
  return files.filter((file) => file.includes(path.basename(url)));
}

const deleteAccount = (caller) => caller.delete('/me').expect(204);

test('an open order on either side blocks it, until that order closes', async () => {
  const scene = await Scene.accepted(server);
  for (const caller of [scene.family, scene.provider]) {
    const { body } = await caller.delete('/me').expect(409);
    expect(body).toMatchObject({ code: 'open_orders', openOrders: 1 });
    await caller.get('/me').expect(200);
  }
  await scene.act('family', 'cancel');
  await deleteAccount(scene.family);
  await deleteAccount(scene.provider);
});

test('every session ends, and signing in again makes a new account', async () => {
  const [phone, tablet] = [
    await server.signIn('Noor'),
    await server.signIn('Noor'),
  ];
  await ok(
    tablet.put('/me/push-token', {
      token: 'noors-tablet',
      platform: 'android',
    }),
  );
  const socket = await openSocket(server, tablet);

  await deleteAccount(phone);

  expect(await socket.closed).toBe(4401);
  await tablet.get('/me').expect(401);
  expect(await tablesHolding('noor')).toEqual([]);
  const again = await ok(
    server.nobody.post('/sandbox/sign-in', { name: 'Noor' }),
  );
  expect(again.isNew).toBe(true);
  expect(again.user.id).not.toBe(phone.id);
});

test("a family's words, address and photos go, and the provider's record stays whole", async () => {
  const mark = 'Quokka';
  const scene = await Scene.active(server, {
    item: { deliveryOffered: true, deliveryFeeCents: 300 },
    delivery: { ...BERLIN, address: `${mark} Lane 3` },
    note: `Ring at ${mark}`,
  });
  const { family, provider, order, item } = scene;
  const [portrait, evidence] = [
    await server.upload(family),
    await server.upload(family, 'private'),
  ];
  await ok(family.patch('/me', { displayName: mark, photoUrl: portrait }));
  await ok(
    family
      .post('/trials', { category: 'cot', question: `Will ${mark} sleep?` })
      .set('Idempotency-Key', 'a'),
  );
  await scene.act('family', 'photos', {
    photos: [evidence],
    note: `${mark} in the cot`,
  });
  await scene.act('provider', 'return');
  await server.passHours(73);
  const before = await scene.seenBy('provider');
  expect(before.status).toBe('completed');
  expect(await tablesHolding(mark)).toEqual(
    expect.arrayContaining(['orders', 'trials', 'users']),
  );

  await deleteAccount(family);
  await provider.get(evidence).expect(404);
  await server.passHours(1);

  expect(await tablesHolding(mark)).toEqual([]);
  expect([...(await filesOf(portrait)), ...(await filesOf(evidence))]).toEqual(
    [],
  );
  expect(
    await server.db.prisma.notification.count({ where: { userId: family.id } }),
  ).toBe(0);
  const after = await scene.seenBy('provider');
  expect(after).toEqual({
    ...before,
    note: '',
    customer: {
      ...before.customer,
      displayName: 'Former member',
      photoUrl: null,
    },
    timeline: before.timeline.map((event) =>
      event.actor === 'customer' ? { ...event, note: null, photos: [] } : event,
    ),
  });
  const past = await ok(
    provider.get('/orders', { role: 'provider', tab: 'past' }),
  );
  expect(past.results).toMatchObject([
    { id: order.id, delivered: true, itemIds: [item.id] },
  ]);
});

test("a review stays without its author, and a chat keeps only the other side's words", async () => {
  const scene = await Scene.returned(server);
  const { family, provider, order } = scene;
  await server.passHours(73);
  await ok(
    family.post('/reviews', {
      orderId: order.id,
      stars: 4,
      comment: 'Spotless',
    }),
  );
  const { id: conversationId } = await ok(
    family.post('/conversations', { orderId: order.id }),
  );
  for (const [sender, text] of [
    [provider, 'All fine?'],
    [family, 'Numbat slept well'],
  ]) {
    const socket = await openSocket(server, sender);
    socket.send('message', { conversationId, clientId: order.id, text });
    await socket.next('ack');
    await socket.close();
  }

  await deleteAccount(family);

  expect(await tablesHolding('Numbat')).toEqual([]);
  const reviews = await ok(provider.get(`/stores/${order.storeId}/reviews`));
  expect(reviews.results).toMatchObject([{ stars: 4, comment: 'Spotless' }]);
  expect(
    await server.db.prisma.review.count({ where: { customerId: family.id } }),
  ).toBe(0);
  expect(await ok(provider.get('/conversations'))).toMatchObject({
    results: [
      {
        title: 'Former member',
        closed: true,
        lastMessage: { text: 'All fine?' },
      },
    ],
    unreadCount: 0,
  });
});

test("a provider's store and items go, and the family's order keeps its cover", async () => {
  const mark = 'Wombat';
  const scene = await Scene.requested(server, {
    store: { bio: `The ${mark} family`, address: `${mark} Road 5` },
    item: { description: `Used by ${mark}` },
  });
  const { family, provider, item } = scene;
  const unbooked = await server.listItem(provider);
  await scene.act('provider', 'reject', {
    reason: 'other',
    message: `${mark} is ill`,
  });
  const before = await scene.seenBy('family');

  await deleteAccount(provider);
  await server.passHours(1);

  expect(await tablesHolding(mark)).toEqual([]);
  for (const gone of [
    `/stores/${provider.store.id}`,
    `/items/${item.id}`,
    unbooked.photos[0],
  ]) {
    await family.get(gone).expect(404);
  }
  const { results } = await ok(
    family.get('/stores', { ...BERLIN, radius: 50, limit: 100 }),
  );
  expect(results.map(({ id }) => id)).not.toContain(provider.store.id);
  expect(await filesOf(unbooked.photos[0])).toEqual([]);

  const after = await scene.seenBy('family');
  expect(after).toMatchObject({
    status: 'rejected',
    items: before.items,
    totalCents: before.totalCents,
    store: { name: before.store.name },
  });
  await family.get(after.items[0].photoUrl).expect(200);
});

test.each(['family', 'provider'])(
  "a new order and the %s's deletion never both succeed",
  async (who) => {
    for (let round = 0; round < 6; round += 1) {
      const people = {
        provider: await server.openStore(),
        family: await server.signIn(),
      };
      const item = await server.listItem(people.provider);
      const basket = { itemIds: [item.id], ...(await server.days(5, 7)) };
      const intent = await ok(
        people.family.post('/payments/intent', { ...basket, card: 'card_ok' }),
      );
      const calls = [
        people.family.post('/orders', { ...basket, ...intent }),
        people[who].delete('/me'),
      ];
      const [order, deletion] = calls;

      await Promise.all(round % 2 ? calls : calls.toReversed());

      const outcome = [(await order).status, (await deletion).status];
      expect(outcome.join()).toMatch(/^(201,409|40[149],204)$/);
    }
  },
);
