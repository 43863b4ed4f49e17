import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { migrate } from '../../src/common/database/migrate';
import { sql } from '../../src/common/database/sql';
import { IdempotencyService } from '../../src/common/idempotency/idempotency.service';
import { Limits } from '../../src/rules/limits';
import { conflict, unavailable } from '../../src/rules/problem';
import { ok } from '../support/caller';
import { BERLIN } from '../support/marketplace';
import { useServer } from '../support/test-server';
import { prismaColumns } from './prisma-columns';

const server = useServer();

describe('the database', () => {
  test('has exactly the columns that the Prisma schema declares', async () => {
    const columns = await server.db.rows(sql`
      SELECT format('%s.%s %s %s', table_name, column_name, udt_name,
        CASE is_nullable WHEN 'YES' THEN 'null' ELSE 'not null' END) AS line
      FROM information_schema.columns
      WHERE table_schema = 'public' AND table_name <> 'migrations'`);
    expect(prismaColumns().sort()).toEqual(
      columns.map(({ line }) => line).sort(),
    );
  });

  test('is refused when it is newer than the code', async () => {
    await server.db.run(sql`INSERT INTO migrations (version) VALUES (999)`);
    await expect(migrate(server.db.connection)).rejects.toThrow(
      /version 999.*newer release/,
    );
    await server.db.run(sql`DELETE FROM migrations WHERE version = 999`);
    await migrate(server.db.connection);
  });
});

describe('a transaction that proceeds without an answer', () => {
  const insertUser = (tx, id) =>
    tx.run(sql`
      INSERT INTO users (id, "displayName", "createdAt") VALUES (${id}, 'Parent', now())`);
  const isStored = async (id) =>
    (await server.db.prisma.user.count({ where: { id } })) === 1;

  test('commits the statement, and later ones see it', async () => {
    const id = randomUUID();
    const { seen } = await server.db.transaction(async (tx) => {
      tx.proceedWithout(insertUser(tx, id));
      const read = tx.one(sql`SELECT id FROM users WHERE id = ${id}`);
      return { seen: tx.proceedWithout(read) };
    });
    expect(await seen).toEqual({ id });
    expect(await isStored(id)).toBe(true);
  });

  test.each([
    ['the commit', () => {}],
    ['another statement', (tx) => tx.run(sql`SELECT 1`)],
  ])(
    'fails with its error and keeps nothing, when %s follows',
    async (_, next) => {
      const id = randomUUID();
      const announce = jest.fn();
      const work = server.db.transaction(async (tx) => {
        await insertUser(tx, id);
        tx.afterCommit(announce);
        tx.proceedWithout(insertUser(tx, id));
        await next(tx);
      });
      await expect(work).rejects.toMatchObject({ constraint: 'users_pkey' });
      expect(await isStored(id)).toBe(false);
      expect(announce).not.toHaveBeenCalled();
    },
  );
});

describe('an Idempotency-Key', () => {
  const STORE = {
    name: 'Cots',
    bio: 'Hello',
    address: 'Example Street 1',
    ...BERLIN,
  };
  const createStore = (caller, key, fields) =>
    caller.post('/stores', { ...STORE, ...fields }).set('Idempotency-Key', key);
  const newRequest = () => ({
    userId: randomUUID(),
    key: 'k',
    fingerprint: 'f',
  });
  const once = (request, work) =>
    server.service(IdempotencyService).once(request, work);

  test('gives repeats the first answer, also when they arrive together', async () => {
    const parent = await server.signIn();
    const answers = await Promise.all(
      Array.from({ length: 6 }, () => createStore(parent, 'a')),
    );
    answers.push(await createStore(parent, 'a'));
    for (const { status, body } of answers)
      expect([status, body]).toEqual([201, answers[0].body]);
  });

  test('does slow work once', async () => {
    const request = newRequest();
    const work = jest.fn(() => sleep(120, 'done'));
    expect(await Promise.all([1, 2, 3].map(() => once(request, work)))).toEqual(
      ['done', 'done', 'done'],
    );
    expect(work).toHaveBeenCalledTimes(1);
  });

  test('belongs to one user and one request', async () => {
    const [parent, other] = [await server.signIn(), await server.signIn()];
    const store = await ok(createStore(parent, 'b'));
    expect((await ok(createStore(other, 'b'))).id).not.toBe(store.id);
    const { body } = await createStore(parent, 'b', { name: 'Prams' }).expect(
      409,
    );
    expect(body.code).toBe('idempotency_key_reused');
  });

  test('replays an empty answer', async () => {
    const parent = await server.signIn();
    await parent
      .post('/notifications/read')
      .set('Idempotency-Key', 'c')
      .expect(204);
    await parent
      .post('/notifications/read')
      .set('Idempotency-Key', 'c')
      .expect(204);
  });

  test('replays a refusal, but lets a passing failure be tried again', async () => {
    const [refused, failed] = [newRequest(), newRequest()];
    await once(refused, () =>
      Promise.reject(conflict('taken', 'Taken.')),
    ).catch(() => {});
    await once(failed, () =>
      Promise.reject(unavailable('away', 'Away.')),
    ).catch(() => {});
    await expect(once(refused, () => 'done')).rejects.toMatchObject({
      status: 409,
      code: 'taken',
    });
    expect(await once(failed, () => 'done')).toBe('done');
  });

  test('is taken over when its first attempt died', async () => {
    const request = newRequest();
    await server.db.prisma.idempotencyKey.create({
      data: { ...request, startedAt: new Date(Date.now() - 60_000) },
    });
    expect(await once(request, () => 'done')).toBe('done');
  });
});

describe('a request body', () => {
  const send = (text) =>
    server.nobody.post('/sandbox/sign-in', text).type('json');
  const nested = (depth) =>
    `{"name":"Ana","extra":${'['.repeat(depth)}${']'.repeat(depth)}}`;

  test.each([
    [
      'too large',
      JSON.stringify({ name: 'x'.repeat(Limits.bodyBytes) }),
      413,
      /100000 bytes/,
    ],
    ['just too deep', nested(Limits.bodyDepth), 400, /8 levels/],
    ['absurdly deep', nested(40_000), 400, /8 levels/],
    ['not JSON', '{"name":', 400, /JSON/],
    ['not an object', '[]', 400, /JSON object/],
    ['holding NUL', '{"name":"a\\u0000"}', 400, /cannot be stored/],
    ['holding half an emoji', '{"name":"a\\ud83d"}', 400, /cannot be stored/],
  ])(
    'that is %s is refused as problem JSON',
    async (_, text, status, detail) => {
      const { body } = await send(text)
        .expect(status)
        .expect('Content-Type', /problem\+json/);
      expect(body).toMatchObject({
        status,
        detail: expect.stringMatching(detail),
      });
    },
  );

  test('may hold unknown fields, which change nothing', async () => {
    await send(nested(Limits.bodyDepth - 1)).expect(200);
    const parent = await server.signIn();
    const sneaky =
      '{"id":"x","deletedAt":"2020-01-01","__proto__":{"displayName":"Eve"}}';
    expect(await ok(parent.patch('/me', sneaky).type('json'))).toEqual(
      parent.user,
    );
  });
});

test('a page size past the limit is refused by name', async () => {
  const parent = await server.signIn();
  const { body } = await parent
    .get('/notifications', { limit: Limits.maxPageSize + 1 })
    .expect(400);
  expect(body.errors).toHaveProperty('limit');
});
