import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { raw, sql } from '../../src/common/database/sql';
import { MediaService } from '../../src/media/media.service';
import { holdersOf } from '../../src/media/sweep/photo-holders';
import { PhotoSweep } from '../../src/media/sweep/photo-sweep.service';
import { Limits } from '../../src/rules/limits';
import { Scene } from '../orders/scene';
import { ok } from '../support/caller';
import { openSocket } from '../support/socket';
import { onPostgres } from '../support/test-database';
import { useServer } from '../support/test-server';
import { trialFixtures } from '../trials/trial-fixtures';
import { OTHER_COLUMNS, PHOTO_COLUMNS } from './text-columns';

const GRACE = Limits.unusedPhotoDays;

const server = useServer();
const trials = trialFixtures(server);

afterEach(() => jest.restoreAllMocks());

const idOf = (url) => url.split('/').at(-1);
const sweep = () => server.service(PhotoSweep).run();

/** The sweep keeps real time, so days pass by making what it has stored older. */
async function passDays(days) {
  const age = sql`make_interval(days => ${days}, secs => 1)`;
  await server.db.run(
    sql`UPDATE media SET "unusedSince" = "unusedSince" - ${age}`,
  );
  await server.db.run(
    sql`UPDATE photo_sweep SET "movedAt" = "movedAt" - ${age}`,
  );
}

async function sweepAfter(days) {
  await passDays(days);
  await sweep();
}

async function sweepPastGrace() {
  await sweepAfter(1);
  await sweepAfter(GRACE);
}

const statusOf = async (caller, url) => (await caller.get(url)).status;

async function filesOf(url) {
  const names = await readdir(path.join(server.dataDir, 'photos'), {
    recursive: true,
  });
  return names.filter((name) => name.includes(idOf(url)));
}

/** An upload that the next run will remove, unless it is used first. */
async function uploadOnItsLastDay(caller) {
  const url = await server.upload(caller);
  await sweepAfter(1);
  await passDays(GRACE);
  return url;
}

/** Runs `meanwhile` once, just before the first statement that matches and names `url`, if given. */
function interrupt(method, pattern, meanwhile, url) {
  const original = server.db[method].bind(server.db);
  const spy = jest.spyOn(server.db, method);
  spy.mockImplementation(async (statement) => {
    const isAbout = !url || String(statement.values).includes(idOf(url));
    if (isAbout && pattern.test(statement.text)) {
      spy.mockRestore();
      await meanwhile();
    }
    return original(statement);
  });
}

test('every column that can hold a photo is known, and its table searched', async () => {
  const columns = await server.db.rows(sql`
    SELECT table_name || '.' || column_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND udt_name ~ 'text|char|json'`);
  const listed = [PHOTO_COLUMNS, OTHER_COLUMNS]
    .flatMap(Object.entries)
    .flatMap(([table, names]) =>
      names.split(/\s+/).map((name) => `${table}.${name}`),
    );

  // text-columns.js says what to do about a new one.
  expect(columns.map(({ name }) => name).sort()).toEqual(listed.sort());
  expect(Object.keys(holdersOf(randomUUID()))).toEqual(
    Object.keys(PHOTO_COLUMNS),
  );
});

test('an upload that is never used goes with its files, but only after the grace period', async () => {
  const ana = await server.signIn();
  const url = await server.upload(ana);
  await sweepAfter(1);
  await server.passHours(24 * 2 * GRACE);
  await sweepAfter(GRACE - 1);
  expect(await statusOf(server.nobody, url)).toBe(200);
  expect(await filesOf(url)).toHaveLength(2);

  await sweepAfter(1);
  expect(await statusOf(server.nobody, url)).toBe(404);
  await server.passHours(1);
  expect(await filesOf(url)).toEqual([]);
});

test('photos taken off a listing, a profile or a journal go, and an order keeps its cover', async () => {
  const provider = await server.openStore();
  const [cover, second, ofDeleted, portrait] = await Promise.all(
    Array.from({ length: 4 }, () => server.upload(provider)),
  );
  const item = await trials.listStroller(provider, { photos: [cover, second] });
  const deleted = await server.listItem(provider, { photos: [ofDeleted] });
  await ok(provider.patch('/me', { photoUrl: portrait }));
  const rental = await trials.rent({ provider, items: [item] });
  const { family } = rental;
  const note = {
    id: randomUUID(),
    photos: [await server.upload(family, 'private')],
  };
  await ok(trials.write(rental, note));
  await sweepPastGrace();

  const replacement = await server.upload(provider);
  await ok(provider.patch(`/items/${item.id}`, { photos: [replacement] }));
  await ok(provider.delete(`/items/${deleted.id}`));
  await ok(provider.patch('/me', { photoUrl: null }));
  await ok(family.delete(`${rental.path}/entries/${note.id}`));
  const statuses = () =>
    Promise.all(
      [cover, replacement, second, ofDeleted, portrait, ...note.photos].map(
        (url) => statusOf(family, url),
      ),
    );
  await sweepAfter(GRACE);
  expect(await statuses()).toEqual([200, 200, 200, 200, 200, 200]);
  await sweepAfter(GRACE);
  expect(await statuses()).toEqual([200, 200, 404, 404, 404, 404]);
});

test('photos in a profile, a paused listing, a journal, a chat and an order stay', async () => {
  const rental = await trials.rent();
  const { family, provider, order } = rental;
  const inUse = [];
  const photoOf = async (caller, visibility = 'private') => {
    const url = await server.upload(caller, visibility);
    inUse.push([caller, url]);
    return url;
  };
  const act = async (caller, action, fields) =>
    server.act(caller, order, action, {
      photos: [await photoOf(caller)],
      note: 'See the photo.',
      ...fields,
    });

  await ok(family.patch('/me', { photoUrl: await photoOf(family, 'public') }));
  const paused = await server.listItem(provider, {
    photos: [await photoOf(provider, 'public')],
  });
  await ok(provider.patch(`/items/${paused.id}`, { status: 'paused' }));
  await ok(trials.write(rental, { photos: [await photoOf(family)] }));
  const chat = await ok(family.post('/conversations', { orderId: order.id }));
  for (const caller of [family, provider]) {
    const socket = await openSocket(server, caller);
    socket.send('message', {
      conversationId: chat.id,
      clientId: 'first',
      photoUrl: await photoOf(caller),
    });
    await socket.next('ack');
    await socket.close();
  }
  await act(provider, 'photos');
  await act(family, 'return-report');
  await act(provider, 'return');
  await act(provider, 'damage', { claimCents: 500 });
  await act(family, 'damage/answer');
  await act(family, 'problem', { reason: 'unsafe' });

  await sweepPastGrace();
  for (const [caller, url] of inUse) await caller.get(url).expect(200);
});

test.each([
  ['orders', 'pending', '{"terms": {"photos": [URLS]}}'],
  ['orders', 'problem', '{"photos": [URLS]}'],
  ['damage_reports', 'photos', '{URLS}'],
  ['damage_reports', 'answer', '{"photos": [URLS]}'],
])('a photo that only %s.%s names stays', async (table, column, value) => {
  const scene = await Scene.returned(server);
  await scene.act('provider', 'damage', { note: 'Torn.', claimCents: 500 });
  const urls = [
    await server.upload(scene.family),
    await server.upload(scene.provider),
  ];
  const store = (content) =>
    server.db.run(sql`
      UPDATE ${raw(table)} SET ${raw(column)} = ${raw(content)}
      WHERE ${raw(table === 'orders' ? 'id' : '"orderId"')} = ${scene.order.id}`);

  await store(`'${value.replace('URLS', `"${urls.join('","')}"`)}'`);
  await sweepPastGrace();
  for (const url of urls) await server.nobody.get(url).expect(200);
  if (table === 'orders') await store('NULL');
});

test("a deleted provider's covers stay for its customers' orders", async () => {
  const scene = await Scene.requested(server);
  await scene.act('provider', 'reject');
  await ok(scene.provider.delete('/me'));
  await sweepPastGrace();
  await scene.family.get(scene.item.photos[0]).expect(200);
});

test('a use between two rounds starts the grace period again', async () => {
  const ana = await server.signIn();
  const url = await uploadOnItsLastDay(ana);
  await ok(ana.patch('/me', { photoUrl: url }));
  await ok(ana.patch('/me', { photoUrl: null }));
  await sweep();
  await sweepAfter(GRACE - 1);
  await ana.get(url).expect(200);
});

test('a swept photo is refused by its place in the list, and nothing is saved', async () => {
  const provider = await server.openStore();
  const item = await server.listItem(provider);
  const url = await uploadOnItsLastDay(provider);
  await sweep();

  const { body } = await provider
    .patch(`/items/${item.id}`, { title: 'New', photos: [...item.photos, url] })
    .expect(400);
  expect(body).toMatchObject({
    code: 'photo_unavailable',
    errors: { photos: expect.stringMatching(/^Photo 2 has expired/) },
  });
  expect(await ok(provider.get(`/items/${item.id}`))).toMatchObject(item);
});

describe('a write that races with the sweep', () => {
  test('keeps its photo if it comes between the look and the removal', async () => {
    const ana = await server.signIn();
    const url = await uploadOnItsLastDay(ana);
    const attach = () => ok(ana.patch('/me', { photoUrl: url }));
    interrupt('run', /DELETE FROM media/, attach, url);
    await sweep();

    expect((await ok(ana.get('/me'))).photoUrl).toBe(url);
    await ana.get(url).expect(200);
  });

  test('is refused if the removal comes between its check and its save', async () => {
    const ana = await server.signIn();
    const url = await uploadOnItsLastDay(ana);
    interrupt('rows', /UPDATE media/, sweep, url);

    await ana.patch('/me', { photoUrl: url }).expect(400);
    expect((await ok(ana.get('/me'))).photoUrl).toBeNull();
  });

  if (onPostgres) {
    test('keeps its photo while it has yet to commit', async () => {
      const ana = await server.signIn();
      const url = await uploadOnItsLastDay(ana);
      await server.db.transaction(async (tx) => {
        await server.service(MediaService).assertOwned(tx, ana.id, [url]);
        await sweep();
      });
      await ana.get(url).expect(200);
    });
  }
});

test('instances share a round, a failure skips one owner, and then the sweep rests', async () => {
  await server.upload(await server.signIn());
  await server.upload(await server.signIn());
  const { owners } = await server.db.one(
    sql`SELECT count(DISTINCT "ownerId") AS owners FROM media`,
  );
  await passDays(1);
  interrupt('rows', /regexp_matches/, () => Promise.reject(new Error('Down')));
  await expect(sweep()).rejects.toThrow('Down');

  const rows = jest.spyOn(server.db, 'rows');
  const other = new PhotoSweep(server.db, server.service(MediaService));
  await Promise.all([sweep(), other.run()]);
  await sweep();
  const turns = rows.mock.calls.filter(([{ text }]) =>
    text.includes('regexp_matches'),
  );
  expect(turns).toHaveLength(owners - 1);
});
