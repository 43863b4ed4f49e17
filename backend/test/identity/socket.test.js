import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Allowance } from '../../src/auth/rate-limits/allowances';
import { sql } from '../../src/common/database/sql';
import { Access } from '../../src/common/http/route';
import { Text } from '../../src/common/validation/fields';
import { NotificationsService } from '../../src/notifications/notifications.service';
import { SocketHub } from '../../src/notifications/socket-hub';
import { SOCKETS_PER_USER } from '../../src/notifications/socket/frame-router';
import { SocketGateway } from '../../src/notifications/socket/socket.gateway';
import { Limits } from '../../src/rules/limits';
import { forbidden } from '../../src/rules/problem';
import { ok } from '../support/caller';
import { openSocket, TestSocket } from '../support/socket';
import { useServer } from '../support/test-server';

class EchoDto {
  @Text({ max: 20 })
  clientId;
}

const server = useServer({ RATE_LIMITS: 'on' });
let hub;
let parent;
let socket;

beforeAll(() => {
  hub = server.service(SocketHub);
  hub.onFrame(
    'echo',
    { dto: EchoDto, access: Access.SESSION },
    async (userId, { clientId }) => {
      if (clientId === 'refused') throw forbidden('Not this one.');
      if (clientId === 'slow') await sleep(30);
      return { event: 'ack', data: { clientId, userId } };
    },
  );
});

beforeEach(async () => {
  parent = await server.signIn();
  socket = await openSocket(server, parent);
});
afterEach(() => socket.close());

describe('signing in on a socket', () => {
  test.each([
    ['a bad token', 'auth', { token: 'stale' }, 401],
    ['no token', 'auth', null, 400],
    ['any other frame first', 'echo', { clientId: 'a' }, 401],
  ])('%s closes it', async (_, event, data, status) => {
    const stranger = new TestSocket(server.url);
    await stranger.opened;
    stranger.send(event, data);
    expect(await stranger.closed).toBe(4401);
    expect(stranger.frames).toMatchObject([
      { event: 'error', data: { status } },
    ]);
  });

  test('silence closes it', async () => {
    expect(await new TestSocket(server.url).closed).toBe(4408);
  });

  test('an expired session is closed by the heartbeat', async () => {
    await server.db.run(
      sql`UPDATE sessions SET "expiresAt" = now() WHERE "userId" = ${parent.id}`,
    );
    server.service(SocketGateway).heartbeat();
    expect(await socket.closed).toBe(4401);
  });
});

describe('frames', () => {
  test('are handled in the order sent', async () => {
    socket.send('echo', { clientId: 'slow' });
    socket.send('echo', { clientId: 'quick' });
    expect(await socket.next('ack')).toEqual({
      clientId: 'slow',
      userId: parent.id,
    });
    expect((await socket.next('ack')).clientId).toBe('quick');
  });

  test('that fail are answered with their clientId, and the socket lives on', async () => {
    const tooLong = 'x'.repeat(21);
    socket.send('echo', { clientId: 'refused' });
    socket.send('echo', { clientId: tooLong });
    socket.send('constructor', { clientId: 'unknown' });
    for (const text of ['{', 'null', '[]']) socket.ws.send(text);
    socket.send('echo', { clientId: 'fine' });

    await socket.next('ack');
    expect(
      socket.frames.map(({ data }) => [data.status, data.clientId]),
    ).toEqual([
      [403, 'refused'],
      [400, tooLong],
      [400, 'unknown'],
      ...Array(3).fill([400, undefined]),
    ]);
  });

  test('need a DTO and an access rule', () => {
    expect(() => hub.onFrame('loose', { dto: EchoDto }, () => {})).toThrow(
      'access rule',
    );
  });

  test('reach users only once their transaction has committed', async () => {
    const failing = server.db.transaction(async (tx) => {
      hub.emit(tx, [parent.id], 'order', { id: 'rolled back' });
      throw new Error('No.');
    });
    await expect(failing).rejects.toThrow('No.');
    hub.emit(server.db, [(await server.signIn()).id], 'order', {
      id: 'not mine',
    });
    await server.db.transaction(async (tx) =>
      hub.emit(tx, [parent.id], 'order', { id: 'mine' }),
    );
    expect(await socket.next('order')).toEqual({ id: 'mine' });
  });
});

describe('a socket is closed when it', () => {
  test('sends too large a frame', async () => {
    socket.ws.send('x'.repeat(Limits.frameBytes + 1));
    expect(await socket.closed).toBe(1009);
  });

  test('sends too many frames, which a new socket does not forgive', async () => {
    const { limit } = Allowance.FRAMES;
    for (let sent = 0; sent < limit + 20; sent += 1)
      socket.send('echo', { clientId: 'a' });
    expect(await socket.closed).toBe(4429);
    expect(socket.frames.filter(({ event }) => event === 'ack')).toHaveLength(
      limit,
    );

    const next = await openSocket(server, parent);
    next.send('echo', { clientId: 'a' });
    expect(await next.closed).toBe(4429);
  });

  test("is the oldest of a user's too many", async () => {
    const newer = await Promise.all(
      Array.from({ length: SOCKETS_PER_USER }, () =>
        openSocket(server, parent),
      ),
    );
    expect(await socket.closed).toBe(4429);
    await Promise.all(newer.map((each) => each.close()));
  });

  test('stops answering pings', async () => {
    const silent = await openSocket(server, parent, { autoPong: false });
    server.service(SocketGateway).heartbeat();
    await once(socket.ws, 'ping');
    // The pong travels ahead of this frame.
    socket.send('echo', { clientId: 'a' });
    await socket.next('ack');

    server.service(SocketGateway).heartbeat();

    expect(await silent.closed).toBe(1006);
    socket.send('echo', { clientId: 'b' });
    expect((await socket.next('ack')).clientId).toBe('b');
  });

  test('stops reading', async () => {
    socket.ws.pause();
    for (let sent = 0; sent < 200; sent += 1)
      hub.sendHere(parent.id, 'order', 'x'.repeat(100_000));
    socket.ws.resume();
    expect(await socket.closed).toBe(1006);
  });
});

describe('notifications', () => {
  const notify = (...titles) =>
    server.service(NotificationsService).send(
      server.db,
      titles.map((title) => ({
        userId: parent.id,
        kind: 'test',
        title,
        body: 'Text',
        link: { type: 'order', id: parent.id },
      })),
    );

  test('arrive as they are listed, with a banner unless the user turned those off', async () => {
    await notify('First');
    const { results } = await ok(parent.get('/notifications'));
    expect(await socket.next('notification')).toEqual({
      ...results[0],
      banner: true,
    });

    await ok(parent.patch('/me', { pushEnabled: false }));
    await notify('Second');
    expect(await socket.next('notification')).toMatchObject({
      title: 'Second',
      banner: false,
    });
  });

  test('are paged newest first, and read all at once', async () => {
    await notify('1', '2', '3');
    const first = await ok(parent.get('/notifications', { limit: 2 }));
    await parent.post('/notifications/read').expect(204);
    const rest = await ok(
      parent.get('/notifications', { cursor: first.nextCursor }),
    );

    expect(first).toMatchObject({
      results: [{ title: '3' }, { title: '2' }],
      unreadCount: 3,
    });
    expect(rest).toMatchObject({
      results: [{ title: '1', readAt: expect.any(String) }],
      nextCursor: null,
      unreadCount: 0,
    });
    expect(
      (await ok((await server.signIn()).get('/notifications'))).results,
    ).toEqual([]);
  });

  test("a device's push token follows whoever is signed in on it", async () => {
    const device = { token: 'device-1', platform: 'ios' };
    const holders = () =>
      server.db.rows(sql`
        SELECT "userId" FROM push_tokens JOIN sessions ON id = "sessionId" WHERE token = 'device-1'`);
    const partner = await server.signIn();

    await parent.put('/me/push-token', device).expect(204);
    await parent.put('/me/push-token', device).expect(204);
    await partner.put('/me/push-token', device).expect(204);
    expect(await holders()).toEqual([{ userId: partner.id }]);

    await partner.post('/auth/sign-out').expect(204);
    expect(await holders()).toEqual([]);
  });
});
