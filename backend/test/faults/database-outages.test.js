import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import pg from 'pg';
import { startPostgres } from '../../../scripts/lib/postgres';
import { startServerProcess } from '../../../scripts/lib/server-process';
import { refusal } from '../orders/scene';
import { Caller, ok } from '../support/caller';
import { Marketplace } from '../support/marketplace';
import { openSocket } from '../support/socket';
import { onPostgres } from '../support/test-database';
import { eventually } from './support/eventually';
import { FaultyLink } from './support/faulty-link';
import { Journeys } from './support/journeys';
import { PatientMarketplace } from './support/patient-marketplace';
import { assertReconciled } from './support/reconcile';

// The app gives up after this long, so a later 503 would be of no use to it.
const APP_TIMEOUT_MS = 15_000;

jest.setTimeout(180_000);

(onPostgres ? describe : describe.skip)('when PostgreSQL fails', () => {
  let postgres;
  let link;
  let servers = [];
  /** Reaches the database through `link`. */
  let exposed;
  let sheltered;
  let market;
  let family;
  let provider;
  let conversation;
  const sockets = [];

  beforeAll(async () => {
    postgres = await startPostgres();
    link = await FaultyLink.to(postgres.url);
    servers = await Promise.all(
      [link.url, postgres.url].map((DATABASE_URL) =>
        startServerProcess({ env: { DATABASE_URL } }),
      ),
    );
    [exposed, sheltered] = servers;
    market = new PatientMarketplace(exposed.url);
    provider = await market.openStore();
    family = await market.signIn();
    conversation = await ok(
      family.post('/conversations', { storeId: provider.store.id }),
    );
  });
  afterEach(() => Promise.all(sockets.splice(0).map((one) => one.close())));
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.remove()));
    link?.close();
    postgres?.remove();
  });

  async function listen(server, caller) {
    const socket = await openSocket(server, caller);
    sockets.push(socket);
    return socket;
  }

  function say(socket, text) {
    const { id: conversationId } = conversation;
    socket.send('message', { conversationId, clientId: randomUUID(), text });
  }

  async function lastMessage() {
    const reader = new Caller(new Marketplace(sheltered.url), provider);
    const path = `/conversations/${conversation.id}/messages`;
    return (await ok(reader.get(path))).results[0].text;
  }

  const askOnce = (path) =>
    new Caller(market, family).get(path).timeout(APP_TIMEOUT_MS);

  test('a message whose instance dies before announcing it makes clients refetch', async () => {
    const reader = await listen(sheltered, provider);
    const lost = link.loseQuery('userIds');
    say(await listen(exposed, family), 'Sent by a dying server');
    await lost;
    await exposed.restart('SIGKILL');

    await reader.next('ready');
    expect(reader.frames).toEqual([]);
    expect(await lastMessage()).toBe('Sent by a dying server');
  });

  test('a commit whose answer is lost makes clients refetch', async () => {
    const reader = await listen(sheltered, provider);
    const writer = await listen(exposed, family);
    link.loseAnswer('Stored unawares');
    say(writer, 'Stored unawares');

    expect(await writer.next('error')).toMatchObject({ status: 503 });
    await reader.next('ready');
    expect(await lastMessage()).toBe('Stored unawares');
  });

  test('a dropped LISTEN connection comes back, and clients refetch', async () => {
    const reader = await listen(sheltered, provider);
    const admin = new pg.Client(postgres.url);
    await admin.connect();
    await admin.query('SELECT pg_terminate_backend(pid) FROM listeners');
    await admin.end();

    await reader.next('ready');
    say(await listen(exposed, family), 'Linked again');
    expect(await reader.next('message')).toMatchObject({
      text: 'Linked again',
    });
  });

  test('restarts and a network split under load give 503s, and then every rental ends right', async () => {
    const statuses = new Set();
    market.requests.on('sent', async ({ outcome }) =>
      statuses.add((await outcome).answer.status),
    );
    const journeys = await Journeys.open(market);
    const reader = await listen(exposed, provider);

    async function interrupt(fail, recover) {
      await journeys.during(async () => {
        for (let sent = 0; sent < 20; sent += 1)
          await once(market.requests, 'sent');
        await fail();
        const answers = await Promise.all(
          ['/health', '/notifications'].map(askOnce),
        ).finally(() => {
          reader.frames.length = 0;
          return recover();
        });
        expect(answers.map(refusal)).toEqual(
          Array(2).fill([503, 'database_unavailable']),
        );
      });
      await reader.next('ready');
      await eventually(() => askOnce('/health').expect(200));
    }

    await interrupt(() => postgres.stop('fast'), postgres.start);
    await interrupt(() => postgres.stop('immediate'), postgres.start);
    await interrupt(
      () => (link.silent = true),
      () => (link.silent = false),
    );

    await assertReconciled(exposed, postgres.url, await journeys.verify());
    expect([...statuses].sort()).toEqual([200, 201, 409, 503]);
  });
});
