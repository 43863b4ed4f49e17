import { randomUUID } from 'node:crypto';
import { refusal, Scene } from '../orders/scene';
import { ok } from '../support/caller';
import { openSocket } from '../support/socket';
import { useServer } from '../support/test-server';

const server = useServer();

describe('chat', () => {
  async function chat() {
    const provider = await server.openStore();
    const family = await server.signIn();
    const { id: conversationId } = await ok(
      family.post('/conversations', { storeId: provider.store.id }),
    );
    const [fromFamily, fromProvider] = [
      await openSocket(server, family),
      await openSocket(server, provider),
    ];
    const say = (socket, content, clientId = randomUUID()) =>
      socket.send('message', { conversationId, clientId, ...content });
    return {
      provider,
      family,
      path: `/conversations/${conversationId}`,
      fromFamily,
      fromProvider,
      say,
    };
  }

  test('messages arrive in order, and history pages back without gaps', async () => {
    const { provider, path, fromFamily, fromProvider, say } = await chat();
    const texts = Array.from(
      { length: 25 },
      (_, index) => `<b>Message</b> ${index} 👶`,
    );
    for (const text of texts) say(fromFamily, { text });
    for (const text of texts)
      expect((await fromProvider.next('message')).text).toBe(text);

    const first = await ok(provider.get(`${path}/messages`));
    const second = await ok(
      provider.get(`${path}/messages`, { cursor: first.nextCursor }),
    );
    expect(
      [...first.results, ...second.results].map(({ text }) => text),
    ).toEqual(texts.toReversed());
    expect(second.nextCursor).toBeNull();
  });

  test('a duplicate is acked again and stored once, even from two sockets', async () => {
    const { family, path, fromFamily, say } = await chat();
    const sockets = [fromFamily, await openSocket(server, family), fromFamily];
    for (const socket of sockets) say(socket, { text: 'Once' }, 'same');
    for (const socket of sockets)
      expect(await socket.next('ack')).toMatchObject({
        clientId: 'same',
        seq: 1,
      });
    expect((await ok(family.get(`${path}/messages`))).results).toHaveLength(1);
  });

  test('the list follows the last message and counts what is unread', async () => {
    const { provider, path, fromFamily, fromProvider, say } = await chat();
    const other = await server.signIn('Other Family');
    const { id } = await ok(
      other.post('/conversations', { storeId: provider.store.id }),
    );
    for (const [socket, fields] of [
      [fromFamily],
      [await openSocket(server, other), { conversationId: id }],
      [fromFamily],
    ]) {
      say(socket, { text: 'Hello', ...fields });
      await socket.next('ack');
    }
    expect((await fromProvider.next('notification')).link.type).toBe(
      'conversation',
    );
    expect(await ok(provider.get('/conversations'))).toMatchObject({
      unreadCount: 3,
      results: [
        { unreadCount: 2 },
        { id, title: 'Other Family', unreadCount: 1 },
      ],
    });
    await ok(provider.post(`${path}/read`, { seq: 1 }));
    expect((await ok(provider.get(path))).unreadCount).toBe(1);
  });

  test('a photo opens for the two sides only, however it was uploaded', async () => {
    const { family, provider, fromFamily, fromProvider, say } = await chat();
    const photoUrl = await server.upload(family);
    say(fromProvider, { photoUrl });
    expect((await fromProvider.next('error')).errors).toHaveProperty(
      'photoUrl',
    );
    say(fromFamily, { photoUrl });
    await fromFamily.next('ack');
    const statusFor = async (caller) => (await caller.get(photoUrl)).status;
    expect([
      await statusFor(provider),
      await statusFor(await server.signIn()),
    ]).toEqual([200, 404]);

    const { photos } = await server.listItem(provider);
    say(fromProvider, { photoUrl: photos[0] });
    await fromProvider.next('ack');
    expect((await server.nobody.get(photos[0])).status).toBe(200);
  });

  test('strangers, blank messages and deleted accounts are refused', async () => {
    const { family, path, fromProvider, say } = await chat();
    const stranger = await server.signIn();
    const fromStranger = await openSocket(server, stranger);
    say(fromStranger, { text: 'Let me in' });
    expect((await fromStranger.next('error')).status).toBe(404);
    expect((await stranger.get(`${path}/messages`)).status).toBe(404);
    say(fromProvider, { text: '  ' });
    expect((await fromProvider.next('error')).status).toBe(400);

    await ok(family.delete('/me'));
    say(fromProvider, { text: 'Still there?' });
    expect((await fromProvider.next('error')).code).toBe('conversation_closed');
  });

  test('either side opens the same conversation from an order', async () => {
    const { family, provider, order } = await Scene.requested(server);
    const { id } = await ok(
      provider.post('/conversations', { orderId: order.id }),
    );
    expect(
      await ok(family.post('/conversations', { storeId: order.storeId })),
    ).toMatchObject({ id, orderId: order.id });
    expect(
      (
        await (
          await server.signIn()
        ).post('/conversations', { orderId: order.id })
      ).status,
    ).toBe(404);
  });
});

describe('reviews and community figures', () => {
  const rate = ({ family, order }, stars) =>
    family.post('/reviews', { orderId: order.id, stars, comment: 'Good.' });

  test('one for each completed order, with the right average when sent together', async () => {
    const first = await Scene.returned(server, {
      days: [1, 3],
      item: { newPriceCents: 20_000 },
    });
    expect(refusal(await rate(first, 4))).toEqual([409, 'wrong_state']);
    const scenes = [first];
    for (let count = 0; count < 3; count += 1) {
      const scene = await first.rival(await server.days(1, 1));
      for (const action of ['accept', 'handover', 'return'])
        await scene.act('provider', action);
      scenes.push(scene);
    }
    await server.passHours(72);
    const late = scenes.pop();

    const answers = await Promise.all(
      [...scenes, first].map((scene) => rate(scene, scene === first ? 2 : 5)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      201, 201, 201, 409,
    ]);
    const storePath = `/stores/${first.order.storeId}`;
    expect(await ok(server.nobody.get(storePath))).toMatchObject({
      ratingAvg: 4,
      ratingCount: 3,
    });
    expect((await rate({ ...first, family: first.provider }, 5)).status).toBe(
      403,
    );

    await ok(
      first.family.patch('/me', {
        home: (await ok(server.nobody.get('/cities', { q: 'Berlin' })))
          .results[0],
      }),
    );
    expect(await ok(first.family.get('/me/community'))).toEqual({
      family: {
        completedRentals: 1,
        savings: [{ currency: 'EUR', cents: 20_000 - 1650 }],
      },
      city: {
        name: 'Berlin',
        completedRentals: 4,
        savings: [{ currency: 'EUR', cents: 80_000 - 3300 }],
      },
    });

    await ok(first.family.delete('/me'));
    const { results } = await ok(server.nobody.get(`${storePath}/reviews`));
    expect(results.find(({ stars }) => stars === 2).author).toBeNull();
    await server.passHours(14 * 24 + 1);
    expect(refusal(await rate(late, 5))).toEqual([409, 'deadline_passed']);
  });
});
