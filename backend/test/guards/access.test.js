import { randomUUID } from 'node:crypto';
import { sql } from '../../src/common/database/sql';
import { Access } from '../../src/common/http/route';
import { Caller, ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { departuresOf, loadApi } from './support/api';
import { goodRequest, rightfulCallers } from './support/good-request';
import { send } from './support/send';
import {
  buildWorld,
  checksumsOf,
  DELIVERY,
  PICKUP,
  STROLLER,
} from './support/world';

const ENDS_SESSION = ['POST /auth/sign-out', 'DELETE /me'];
const NOT_YOURS = [403, 404];

// The logger writes through process.stdout once that has been replaced.
let log = '';
jest.spyOn(process.stdout, 'write').mockImplementation((line) => (log += line));
afterAll(() => jest.restoreAllMocks());

const server = useServer({ LOG_LEVEL: 'trace' });
let api;
let world;
let secrets;

const withAccess = (...rules) =>
  api.operations.filter(({ access }) => rules.includes(access));
const guarded = () =>
  withAccess(Access.OWNER, Access.PARTY, Access.CUSTOMER, Access.PROVIDER);
const secretsIn = (text) => secrets.filter((secret) => text.includes(secret));

async function callEach(operations, callersOf) {
  const answers = [];
  for (const operation of operations) {
    for (const caller of callersOf(operation)) {
      const answer = await send(
        caller,
        operation,
        goodRequest(operation, world, caller),
      );
      answers.push({ ...answer, operation });
    }
  }
  return answers;
}

const summarise = (answers) =>
  answers.map(({ operation, status }) => `${operation.name}: ${status}`);

async function expectRefused(operations, callersOf, statuses) {
  const before = await checksumsOf(server);
  const answers = await callEach(operations, callersOf);
  expect(answers.length).toBeGreaterThan(30);
  expect(
    summarise(answers.filter(({ status }) => !statuses.includes(status))),
  ).toEqual([]);
  expect(secretsIn(answers.map(({ text }) => text).join())).toEqual([]);
  expect(await checksumsOf(server)).toEqual(before);
}

beforeAll(async () => {
  api = await loadApi(server);
  world = await buildWorld(server);
  const { family, provider } = world;
  const googleSub = '108234567890123456789';
  await server.db.run(sql`
    UPDATE users SET "googleSub" = ${googleSub}, "sandboxName" = NULL WHERE id = ${provider.id}`);
  await ok(
    family.put('/me/push-token', {
      token: 'push-token-of-the-family',
      platform: 'ios',
    }),
  );
  const { payoutAccountId } = await server.db.one(sql`
    SELECT "payoutAccountId" FROM stores WHERE id = ${provider.store.id}`);
  secrets = [
    ...Object.values(PICKUP),
    ...Object.values(DELIVERY),
    googleSub,
    payoutAccountId,
    world.payoutToken,
    family.token,
    provider.token,
    'push-token-of-the-family',
    'The door code',
    world.entry.note,
  ].map(String);
});

describe('every route and frame', () => {
  test('is in the document, with an access rule', () => {
    const { stack } = server.server.app.getHttpAdapter().getInstance().router;
    const served = stack
      .filter(({ route }) => route)
      .flatMap(({ route }) =>
        Object.keys(route.methods).map(
          (method) =>
            `${method.toUpperCase()} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
        ),
      );
    expect(served.sort()).toEqual(
      [
        'GET /',
        'GET /openapi.json',
        ...api.routes.map(({ name }) => name),
      ].sort(),
    );
    expect(withAccess(...Object.values(Access))).toEqual(api.operations);
  });

  test('that is not public refuses nobody, a forged token and a deleted user', async () => {
    const deleted = await server.openStore();
    await ok(
      deleted.post('/conversations', { storeId: world.provider.store.id }),
    );
    await ok(deleted.delete('/me'));
    const claims = world.family.token.split('.')[1];
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    const forger = new Caller(server, { token: `${unsigned}.${claims}.` });
    await expectRefused(
      [...withAccess(Access.SESSION), ...guarded()],
      () => [server.nobody, forger, deleted],
      [401],
    );
  });

  test('on a record refuses a stranger', () =>
    expectRefused(guarded(), () => [world.stranger], NOT_YOURS));

  test('for one side refuses the other', () =>
    expectRefused(
      guarded(),
      (operation) =>
        [world.family, world.provider].filter(
          (caller) => !rightfulCallers(operation, world).includes(caller),
        ),
      NOT_YOURS,
    ));

  test('that is open to outsiders tells them nothing private', async () => {
    const open = withAccess(Access.PUBLIC, Access.SESSION).filter(
      ({ name }) => !ENDS_SESSION.includes(name),
    );
    const answers = await callEach(open, ({ access }) =>
      access === Access.PUBLIC
        ? [server.nobody, world.stranger]
        : [world.stranger],
    );
    secrets.push(world.order.id, world.trial.id, world.conversation.id);
    const leaks = answers.filter(({ text }) => secretsIn(text).length > 0);
    secrets.splice(-3);
    expect(summarise(leaks)).toEqual([]);
    const search = answers.find(
      ({ operation }) => operation.name === 'GET /stores',
    );
    expect(search.text).toContain(world.item.id);
  });

  test("that takes photos refuses any but the caller's own uploads", async () => {
    const uses = api.operations.flatMap((operation) =>
      ['photos', 'photoUrl']
        .filter((field) => operation.body?.properties[field])
        .map((field) => ({ operation, field })),
    );
    const { photo, privatePhoto } = world.stranger;
    const foreign = [
      photo,
      privatePhoto,
      `/media/${randomUUID()}`,
      'https://example.com/cot.jpg',
    ];
    const before = await checksumsOf(server);
    for (const { operation, field } of uses) {
      const caller = rightfulCallers(operation, world).at(-1);
      for (const url of foreign) {
        const request = goodRequest(operation, world, caller);
        request.body[field] = field === 'photos' ? [url] : url;
        const { body } = await send(caller, operation, request);
        expect([operation.name, body.errors]).toEqual([
          operation.name,
          { [field]: expect.stringContaining('not your own upload') },
        ]);
      }
    }
    expect(uses.length).toBeGreaterThan(10);
    expect(await checksumsOf(server)).toEqual(before);
  });
});

test("an item cannot be listed in somebody else's store", async () => {
  const operation = api.named('POST /items');
  const request = goodRequest(operation, world, world.stranger);
  request.body.storeId = world.provider.store.id;
  expect((await send(world.stranger, operation, request)).status).toBe(404);
});

test.each([
  ['draft', { pendingPhotos: 1 }],
  ['paused', { status: 'paused' }],
])('no public route shows a %s item', async (_, fields) => {
  const item = await server.listItem(world.provider, {
    ...STROLLER,
    title: 'Not on show',
    ...fields,
  });
  const hidden = {
    ...world,
    item,
    basket: { ...world.basket, itemIds: [item.id] },
  };
  for (const operation of withAccess(Access.PUBLIC)) {
    const { text, status } = await send(
      server.nobody,
      operation,
      goodRequest(operation, hidden, server.nobody),
    );
    expect(text).not.toContain(item.title);
    // Verdicts are about a model, whichever store lists it.
    if (/^\/items\/(?!.*verdicts)/.test(operation.path))
      expect([operation.name, status]).toEqual([operation.name, 404]);
  }
});

test("a journal's photo opens for its family alone", async () => {
  const statusFor = async (caller) =>
    (await caller.get(world.family.privatePhoto)).status;
  const callers = [world.family, world.provider, world.stranger, server.nobody];
  expect(await Promise.all(callers.map(statusFor))).toEqual([
    200, 404, 404, 401,
  ]);
});

test('the exact addresses are not shown before acceptance, nor after a rejection', async () => {
  const { family, provider } = world;
  const item = await server.listItem(provider, STROLLER);
  const order = await server.book(family, item, {
    ...(await server.days(40, 41)),
    delivery: DELIVERY,
  });
  const seenBy = async (caller, ...paths) => {
    const answers = await Promise.all(
      [`/orders/${order.id}`, ...paths].map((path) => ok(caller.get(path))),
    );
    return secretsIn(JSON.stringify(answers));
  };
  expect(await seenBy(provider, '/orders/requests', '/notifications')).toEqual(
    [],
  );
  expect(await seenBy(family)).toEqual(Object.values(DELIVERY).map(String));
  await server.act(provider, order, 'reject');
  expect([await seenBy(provider), await seenBy(family)]).toEqual([[], []]);
});

// Without this, the refusals above could be of requests that name no real record.
test('the same requests reach the records when the rightful caller sends them', async () => {
  const deletes = ({ method }) => Number(method === 'delete');
  const operations = guarded().sort((a, b) => deletes(a) - deletes(b));
  const answers = await callEach(operations, (operation) =>
    rightfulCallers(operation, world),
  );
  expect(
    summarise(
      answers.filter(({ status }) => [401, ...NOT_YOURS].includes(status)),
    ),
  ).toEqual([]);
  expect(
    answers.flatMap((answer) => departuresOf(answer.operation, answer)),
  ).toEqual([]);
});

test('after all this, and database errors that quote whole rows, the log holds nothing private', async () => {
  const { provider, family } = world;
  await server.db.run(sql`
    CREATE FUNCTION quote_row() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN RAISE EXCEPTION ''refused %'', NEW USING DETAIL = NEW::text; END'`);
  for (const table of ['users', 'stores']) {
    await server.db.run({
      text: `CREATE TRIGGER refuse BEFORE UPDATE ON ${table} FOR EACH ROW EXECUTE FUNCTION quote_row()`,
    });
  }
  const failures = [
    await provider.patch('/me', { displayName: 'Ana' }),
    await provider.patch(`/stores/${provider.store.id}`, { name: 'Renamed' }),
  ];
  await family.get('/stores', { lat: DELIVERY.lat, lng: DELIVERY.lng });
  await ok(family.get('/me'));

  expect(failures.map(({ status }) => status)).toEqual([500, 500]);
  expect(secretsIn(failures.map(({ text }) => text).join())).toEqual([]);
  expect(log).toContain('"path":"/sandbox/payout/:token"');
  expect(log).toContain('"code":"P0001"');
  expect(secretsIn(log)).toEqual([]);
});
