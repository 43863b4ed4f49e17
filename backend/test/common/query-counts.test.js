import { AsyncLocalStorage } from 'node:async_hooks';
import { ok } from '../support/caller';
import { BERLIN } from '../support/marketplace';
import { openSocket } from '../support/socket';
import { useServer } from '../support/test-server';

const ROWS = 4;

const server = useServer();
const lists = {};

const repeat = async (make) => {
  const made = [];
  for (let n = 0; n < ROWS; n += 1) made.push(await make(n));
  return made;
};

async function chat(family, storeId) {
  const { id } = await ok(family.post('/conversations', { storeId }));
  const socket = await openSocket(server, family);
  await repeat((n) => {
    socket.send('message', {
      conversationId: id,
      clientId: `m${n}`,
      text: 'Hi',
    });
    return socket.next('ack');
  });
  await socket.close();
  return id;
}

beforeAll(async () => {
  const family = await server.signIn();
  const providers = await repeat(() => server.openStore());
  const [provider] = providers;
  const storeId = provider.store.id;
  for (const other of providers) await server.listItem(other);
  const chats = await repeat((n) => chat(family, providers[n].store.id));

  const items = await repeat(() => server.listItem(provider));
  const book = async (n, first) =>
    server.book(family, items[n], {
      ...(await server.days(first, first)),
      trial: true,
    });
  const rentals = await repeat((n) => book(n, 0));
  for (const action of ['accept', 'handover', 'return']) {
    await repeat((n) => server.act(provider, rentals[n], action));
  }
  await server.passHours(73);
  for (const { id } of rentals) {
    await ok(family.post('/reviews', { orderId: id, stars: 5 }));
  }
  await repeat((n) => book(n, 5));

  const days = await server.days(10, 12);
  Object.assign(lists, {
    '/stores': [family, '/stores', { ...BERLIN, ...days }],
    '/stores/{id}/items': [family, `/stores/${storeId}/items`, days],
    '/stores/{id}/reviews': [family, `/stores/${storeId}/reviews`],
    '/me/items': [provider, '/me/items'],
    '/schedule': [provider, '/schedule'],
    '/orders': [family, '/orders'],
    '/orders/requests': [provider, '/orders/requests'],
    '/orders/earnings': [provider, '/orders/earnings'],
    '/notifications': [provider, '/notifications'],
    '/trials': [family, '/trials'],
    '/conversations': [family, '/conversations'],
    '/conversations/{id}/messages': [
      family,
      `/conversations/${chats[0]}/messages`,
    ],
  });
});

/** Counts the queries that each request makes, and none of the background work's. */
function countQueries() {
  const inRequest = new AsyncLocalStorage();
  const counter = { queries: 0 };
  const count = () => {
    if (inRequest.getStore()) counter.queries += 1;
  };
  const { db } = server;
  const query = db.connection.query.bind(db.connection);
  db.connection.query = (...args) => {
    count();
    return query(...args);
  };
  db.prisma = db.prisma.$extends({
    query: {
      $allOperations({ args, query: run }) {
        count();
        return run(args);
      },
    },
  });
  const http = server.server.app.getHttpServer();
  const [handle] = http.listeners('request');
  http.off('request', handle);
  http.on('request', (...args) => inRequest.run(true, handle, ...args));
  return counter;
}

test('every paged route is among the lists below', async () => {
  const { paths } = await ok(server.nobody.get('/openapi.json'));
  const paged = Object.keys(paths).filter((path) =>
    paths[path].get?.parameters.some(({ name }) => name === 'cursor'),
  );
  expect(paged.sort()).toEqual(Object.keys(lists).sort());
});

test('no list makes more queries for a longer page', async () => {
  const counter = countQueries();
  for (const [route, [caller, path, query]] of Object.entries(lists)) {
    const queriesFor = async (limit) => {
      counter.queries = 0;
      const { results } = await ok(caller.get(path, { ...query, limit }));
      expect([route, results.length]).toEqual([route, limit]);
      return counter.queries;
    };
    const forOne = await queriesFor(1);
    expect(forOne).toBeGreaterThan(0);
    expect([route, await queriesFor(ROWS)]).toEqual([route, forOne]);
  }
});
