import { getStorageToken } from '@nestjs/throttler';
import { Allowance, WINDOW_MS } from '../../src/auth/rate-limits/allowances';
import { useServer } from '../support/test-server';

const server = useServer({ RATE_LIMITS: 'on', TRUSTED_PROXIES: '1' });
afterEach(() => jest.restoreAllMocks());

async function statusesOf(times, call) {
  const statuses = new Set();
  for (let sent = 0; sent < times; sent += 1)
    statuses.add((await call()).status);
  return [...statuses];
}

test.each([
  ['/payments/intent', Allowance.CARDS],
  ['/media', Allowance.UPLOADS],
])('%s has a tighter limit for each user', async (path, { limit }) => {
  const [parent, neighbour] = [await server.signIn(), await server.signIn()];
  expect(await statusesOf(limit, () => parent.post(path, {}))).toEqual([400]);

  const { body, headers } = await parent
    .post(path, {})
    .expect(429)
    .expect('Content-Type', /problem\+json/);

  expect(body.code).toBe('too_many_requests');
  expect(Number(headers['retry-after'])).toBe(body.retryAfterSeconds);
  await neighbour.post(path, {}).expect(400);
  await parent.get('/me').expect(200);
});

test('sign-in is limited by address, until the minute has passed', async () => {
  const signInFrom = (address) =>
    server.nobody.post('/sandbox/sign-in', {}).set('X-Forwarded-For', address);
  expect(
    await statusesOf(Allowance.SIGN_IN.limit, () => signInFrom('192.0.2.1')),
  ).toEqual([400]);
  await signInFrom('192.0.2.1').expect(429);
  await signInFrom('192.0.2.2').expect(400);

  jest.useFakeTimers({
    now: Date.now() + WINDOW_MS,
    advanceTimers: true,
    doNotFake: [
      'nextTick',
      'setImmediate',
      'setTimeout',
      'setInterval',
      'queueMicrotask',
    ],
  });
  const { status } = await signInFrom('192.0.2.1');
  jest.useRealTimers();
  expect(status).toBe(400);
});

test('all other routes share one wide limit, counted without a query each', async () => {
  const parent = await server.signIn();
  const { name, limit } = Allowance.GENERAL;
  const counts = server.service(getStorageToken());
  const queries = jest.spyOn(server.db, 'rows');
  for (let hits = 1; hits < limit; hits += 1)
    await counts.increment(`${name} ${parent.id}`, WINDOW_MS, limit);
  expect(queries).not.toHaveBeenCalled();

  await parent.get('/me').expect(200);
  await parent.get('/notifications').expect(429);
  await parent.get('/health').expect(200);
});
