import { randomUUID } from 'node:crypto';
import { Allowance } from '../../src/auth/rate-limits/allowances';
import { Clock } from '../../src/common/clock';
import {
  DeadlinesService,
  setDeadline,
} from '../../src/common/deadlines/deadlines.service';
import { readSettings } from '../../src/common/settings';
import { addHours } from '../../src/rules/days';
import { refusalOf } from '../../src/sandbox/guard/foreign-requests';
import { startServer } from '../../src/server';
import { Caller, ok } from '../support/caller';
import { openSocket, TestSocket } from '../support/socket';
import { onPostgres } from '../support/test-database';
import { TestServer, useServer } from '../support/test-server';

const FOREIGN = 'https://elsewhere.test';
const DEV_SERVER = 'http://localhost:8081';

test.each([
  ['127.0.0.1', 'localhost:3000', undefined, undefined],
  ['127.0.0.1', '[::1]:3000', 'http://[::1]:3000', undefined],
  ['127.0.0.1', 'localhost:3000', 'http://localhost:4000', 'foreign_origin'],
  ['127.0.0.1', 'localhost:3000', 'null', 'foreign_origin'],
  ['127.0.0.1', '127.0.0.1.elsewhere.test', undefined, 'foreign_host'],
  ['127.0.0.1', '192.0.2.7:3000', undefined, 'foreign_host'],
  ['127.0.0.1', undefined, undefined, 'foreign_host'],
  ['0.0.0.0', '192.0.2.7:3000', 'http://192.0.2.7:3000', undefined],
  ['0.0.0.0', 'elsewhere.test:3000', undefined, 'foreign_host'],
])(
  'listening on %s, Host %s with Origin %s gives %s',
  (HOST, host, origin, code) => {
    expect(refusalOf({ host, origin }, readSettings({ HOST }))?.code).toBe(
      code,
    );
  },
);

describe('a sandbox on loopback', () => {
  const server = useServer({ SANDBOX_ORIGIN: `${DEV_SERVER}/` });

  test.each(['/health', '/app', '/openapi.json'])(
    'refuses a foreign Host at %s',
    async (path) => {
      const { body } = await server.nobody
        .get(path)
        .set('Host', 'elsewhere.test')
        .expect(403);
      expect(body.code).toBe('foreign_host');
    },
  );

  test('refuses a page from another origin, and does nothing for it', async () => {
    const signIn = (origin) =>
      server.nobody
        .post('/sandbox/sign-in', { name: 'Eve' })
        .set('Origin', origin);
    const { headers } = await signIn(FOREIGN).expect(403);
    expect(headers).not.toHaveProperty('access-control-allow-origin');
    expect((await ok(signIn(server.url))).isNew).toBe(true);
  });

  test('refuses their socket upgrades too', async () => {
    for (const headers of [{ Origin: FOREIGN }, { Host: 'elsewhere.test' }]) {
      await expect(
        new TestSocket(server.url, { headers }).opened,
      ).rejects.toThrow('403');
    }
    await (
      await openSocket(server, await server.signIn(), { origin: server.url })
    ).close();
  });

  test('answers the one origin that a setting names', async () => {
    await server.nobody
      .request('options', '/me')
      .set({ Origin: DEV_SERVER, 'Access-Control-Request-Method': 'PATCH' })
      .expect(204)
      .expect('Access-Control-Allow-Origin', DEV_SERVER);
  });

  test('runs each deadline at its own time as the clock moves, then stands still', async () => {
    const ranAt = [];
    server
      .service(DeadlinesService)
      .handle('test', () =>
        ranAt.push(server.service(Clock).now().toISOString()),
      );
    const now = await server.now();
    const [first, second, target, beyond] = [1, 2, 3, 4].map((hours) =>
      addHours(now, hours),
    );
    for (const dueAt of [second, beyond, first])
      await server.db.run(setDeadline('test', randomUUID(), dueAt));

    await server.nobody
      .post('/sandbox/clock', { now: target })
      .expect(200, { now: target })
      .expect('X-Server-Time', target);

    expect(ranAt).toEqual([first, second]);
    expect(await server.now()).toBe(target);
  });

  test('moves its clock only forward, and not absurdly far', async () => {
    for (const now of [
      addHours(await server.now(), -1),
      '2999-01-01T00:00:00Z',
      'tomorrow',
    ]) {
      const { body } = await server.nobody
        .post('/sandbox/clock', { now })
        .expect(400);
      expect(body.errors).toHaveProperty('now');
    }
  });

  if (!onPostgres) {
    test('keeps a second server out of its data folder', async () => {
      await expect(startServer(server.settings)).rejects.toThrow(
        `Another server is using ${server.dataDir}`,
      );
      await server.nobody.get('/health').expect(200);
    });
  }
});

describe('a sandbox open to a network', () => {
  const printed = jest.spyOn(console, 'log').mockImplementation();
  const server = useServer({ PUBLIC_URL: 'https://sandbox.test' });
  afterAll(() => printed.mockRestore());

  const signIn = (path = '/sandbox/sign-in') =>
    server.nobody.post(path, { name: 'Ana' });
  const printedKey = () => printed.mock.calls[0][0].split(' ').at(-1);
  const withKey = (call, key = printedKey()) => call.set('X-Sandbox-Key', key);

  test('wants the key that it printed on its sandbox routes', async () => {
    expect((await signIn().expect(403)).body.code).toBe('sandbox_key_needed');
    await signIn().set('X-Sandbox-Key', 'wrong').expect(403);
    await signIn('/SANDBOX/sign-in/').expect(403);
    await server.nobody.get('/sandbox/clock').expect(403);
    await withKey(signIn())
      .set({ Host: 'sandbox.test', Origin: 'https://sandbox.test' })
      .expect(200);
  });

  test('takes its key however it is typed, but only whole', async () => {
    const key = printedKey();
    expect(key).toMatch(/^([2-9A-HJKMNP-Z]{4}-){2}[2-9A-HJKMNP-Z]{4}$/);
    for (const typed of [
      key.toLowerCase(),
      key.replaceAll('-', ''),
      key.replaceAll('-', ' - '),
    ])
      await withKey(signIn(), typed).expect(200);
    for (const typed of [key.slice(0, -1), `${key}2`, '-', ''])
      await withKey(signIn(), typed).expect(403);
  });

  test('refuses to start with a key that an empty header would match', async () => {
    const other = new TestServer();
    await expect(other.start({ SANDBOX_KEY: '- -' })).rejects.toThrow(
      'SANDBOX_KEY must be',
    );
    await other.stop();
  });

  test('wants none elsewhere, nor on the payout page', async () => {
    const owner = new Caller(server, await ok(withKey(signIn())));
    const { store } = await server.openStore({}, owner);
    expect(store.status).toBe('active');
  });
});

describe('a sandbox that was given a key', () => {
  beforeAll(() => jest.spyOn(console, 'log').mockImplementation());
  const server = useServer({ SANDBOX_KEY: 'open sesame', RATE_LIMITS: 'on' });
  afterAll(() => jest.restoreAllMocks());

  test('counts wrong guesses against the rate limit', async () => {
    const guess = (key) =>
      server.nobody
        .post('/sandbox/sign-in', { name: 'Ana' })
        .set('X-Sandbox-Key', key);
    await guess('OPEN-SESAME').expect(200);

    // Two allowances' worth, in case a new minute begins on the way.
    const statuses = new Set();
    for (let tries = 0; tries <= 2 * Allowance.SIGN_IN.limit; tries += 1)
      statuses.add((await guess(`guess ${tries}`)).status);
    expect([...statuses]).toEqual([403, 429]);
  });
});
