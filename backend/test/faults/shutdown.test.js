import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { startServerProcess } from '../../../scripts/lib/server-process';
import { ok } from '../support/caller';
import { Marketplace } from '../support/marketplace';
import { openSocket } from '../support/socket';
import { createTestDatabase } from '../support/test-database';

let database;
let server;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startServerProcess({ env: { DATABASE_URL: database.url } });
});
afterAll(async () => {
  await server?.remove();
  await database.drop();
});

test('SIGTERM closes sockets, finishes running requests and lets go of busy connections', async () => {
  const parent = await new Marketplace(server.url).signIn();
  const socket = await openSocket(server, parent);
  // One connection that is never idle, like a load balancer's.
  const agent = new http.Agent({ keepAlive: true, maxSockets: 1 });
  const rename = http.request(`${server.url}/me`, {
    agent,
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${parent.token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(rename, 'continue');

  const stopped = server.stop('SIGTERM');
  await socket.closed;
  const next = http.get(`${server.url}/health`, { agent });
  rename.end(JSON.stringify({ displayName: 'Renamed in time' }));

  const [renamed] = await once(rename, 'response');
  const lastAnswer = once(next, 'response');
  expect(await json(renamed)).toMatchObject({ displayName: 'Renamed in time' });
  const [last] = await lastAnswer;
  expect(last.resume().headers.connection).toBe('close');
  await stopped;

  await server.start();
  expect(await ok(parent.get('/me'))).toMatchObject({
    displayName: 'Renamed in time',
  });
});
