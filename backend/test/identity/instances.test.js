import { setTimeout as sleep } from 'node:timers/promises';
import { getStorageToken } from '@nestjs/throttler';
import { Allowance, WINDOW_MS } from '../../src/auth/rate-limits/allowances';
import { sql } from '../../src/common/database/sql';
import { SocketHub } from '../../src/notifications/socket-hub';
import { startServer } from '../../src/server';
import { Caller } from '../support/caller';
import { Marketplace } from '../support/marketplace';
import { openSocket } from '../support/socket';
import { onPostgres } from '../support/test-database';
import { TestServer } from '../support/test-server';

// The embedded database belongs to one process.
const describeOnPostgres = onPostgres ? describe : describe.skip;

describeOnPostgres('two instances on one database', () => {
  const first = new TestServer();
  let secondServer;
  let second;
  let parent;
  let parentOnSecond;
  let socket;

  beforeAll(async () => {
    await first.start({ RATE_LIMITS: 'on' });
    secondServer = await startServer(first.settings);
    second = new Marketplace(secondServer.url);
  });
  afterAll(async () => {
    await secondServer.close();
    await first.stop();
  });
  beforeEach(async () => {
    parent = await first.signIn();
    parentOnSecond = new Caller(second, parent);
    socket = await openSocket(second, parent);
  });
  afterEach(() => socket.close());

  const emit = (data) =>
    first.service(SocketHub).emit(first.db, [parent.id], 'order', data);

  test('frames cross over whole and in order, however large or alike', async () => {
    const frames = ['🧸'.repeat(9000), 'same', 'same', 'line\nbreak\u2028'];
    frames.forEach(emit);
    for (const data of frames) expect(await socket.next('order')).toBe(data);
  });

  test('signing out on one ends the session and its socket on the other', async () => {
    await parent.post('/auth/sign-out').expect(204);
    expect(await socket.closed).toBe(4401);
    await parentOnSecond.get('/me').expect(401);
  });

  test('the clock moves on both', async () => {
    await first.passHours(3);
    emit('after the move');
    await socket.next('order');
    expect(await second.now()).toBe(await first.now());
  });

  test('after a lost link, clients refetch and sessions are checked again', async () => {
    const revoked = await first.signIn();
    const revokedSocket = await openSocket(second, revoked);
    await first.db.run(
      sql`DELETE FROM sessions WHERE "userId" = ${revoked.id}`,
    );

    await first.db.run(sql`SELECT pg_terminate_backend(pid) FROM listeners`);

    await socket.next('ready');
    expect(await revokedSocket.closed).toBe(4401);
    await new Caller(second, revoked).get('/notifications').expect(401);
    emit('linked again');
    expect(await socket.next('order')).toBe('linked again');
  });

  test('a tight limit holds exactly across both', async () => {
    const { limit } = Allowance.CARDS;
    const answers = await Promise.all(
      Array.from({ length: limit + 10 }, (_, index) =>
        (index % 2 ? parent : parentOnSecond).post('/payments/intent', {}),
      ),
    );
    expect(answers.filter(({ status }) => status !== 429)).toHaveLength(limit);
  });

  test('the wide limit follows within a few seconds', async () => {
    const { name, limit } = Allowance.GENERAL;
    const counts = first.service(getStorageToken());
    for (let hits = 0; hits < limit; hits += 1)
      await counts.increment(`${name} ${parent.id}`, WINDOW_MS, limit);

    let status;
    for (let tries = 0; tries < 150 && status !== 429; tries += 1) {
      ({ status } = await parentOnSecond.get('/me'));
      await sleep(100);
    }
    expect(status).toBe(429);
  });
});
