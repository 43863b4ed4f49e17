// What one account can pile up. Most of each pile is written straight to the database.
import { randomUUID } from 'node:crypto';
import { sql } from '../../src/common/database/sql';
import { Limits } from '../../src/rules/limits';
import { refusal, Scene } from '../orders/scene';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { trialFixtures } from '../trials/trial-fixtures';

const server = useServer();
const times = (count) => sql`generate_series(1, ${count}::int)`;

test('a store holds a limited number of listings, and deleting one makes room', async () => {
  const provider = await server.openStore();
  const item = await server.listItem(provider);
  const columns = sql`"storeId", title, photos, category, "ageBand", currency, "pricePerDayCents",
    status, "safetyConfirmed", "createdAt"`;
  await server.db.run(sql`
    INSERT INTO items (id, ${columns})
    SELECT gen_random_uuid(), ${columns} FROM items, ${times(Limits.storeItems - 2)} WHERE id = ${item.id}`);
  const last = await server.listItem(provider);

  expect(refusal(await provider.post('/items', last))).toEqual([
    409,
    'store_full',
  ]);
  await ok(provider.delete(`/items/${item.id}`));
  await provider.post('/items', last).expect(201);
});

test('uploads are limited for each day', async () => {
  const parent = await server.signIn();
  await server.db.run(sql`
    INSERT INTO media ("ownerId", visibility, "createdAt")
    SELECT ${parent.id}, 'public', ${await server.now()} FROM ${times(Limits.photosPerDay - 1)}`);
  await server.upload(parent);

  await expect(server.upload(parent)).rejects.toThrow(/429.*too_many_photos/);
  await server.passHours(25);
  await expect(server.upload(parent)).resolves.toMatch('/media/');
});

test("one side cannot push the other's photos off an order's timeline", async () => {
  const scene = await Scene.accepted(server);
  const evidence = async (who) => ({
    photos: [await server.upload(scene[who], 'private')],
  });
  const [ours, theirs] = [await evidence('family'), await evidence('provider')];
  await scene.act('family', 'photos', ours);
  await server.db.run(sql`
    INSERT INTO order_events ("orderId", kind, actor, text, photos, at)
    SELECT ${scene.order.id}, 'add_photos', 'provider', '', '{}', now() FROM ${times(Limits.actionRepeats - 1)}`);
  await scene.act('provider', 'photos', theirs);

  expect(refusal(await scene.try('provider', 'photos', theirs))).toEqual([
    409,
    'too_many_repeats',
  ]);
  const { timeline } = await scene.act('family', 'photos', ours);
  expect(
    timeline.filter(({ photos }) => photos[0] === ours.photos[0]),
  ).toHaveLength(2);
});

test('open requests are limited, and the refused one leaves no money held', async () => {
  const { family, item, order } = await Scene.requested(server);
  const book = () =>
    server.book(family, item, { start: order.start, end: order.end });
  for (let open = 1; open < Limits.openRequests; open += 1) await book();

  await expect(book()).rejects.toThrow(/409.*too_many_requests_open/);
  expect((await server.ledger(family)).heldCents).toBe(
    Limits.openRequests * order.totalCents,
  );
});

test('open trials are limited', async () => {
  const family = await server.signIn();
  const start = () => family.post('/trials', { category: 'stroller' });
  for (let open = 0; open < Limits.openTrials; open += 1) await ok(start());
  expect(refusal(await start())).toEqual([409, 'too_many_trials']);
});

test("a journal's notes are limited", async () => {
  const { family, candidate, path } = await trialFixtures(server).rent();
  await server.db.run(sql`
    INSERT INTO trial_entries ("candidateId", id, note, photos, "writtenAt")
    SELECT ${candidate.id}, gen_random_uuid(), 'Light.', '{}', now() FROM ${times(Limits.journalNotes)}`);
  const answer = await family.post(`${path}/entries`, {
    id: randomUUID(),
    note: 'One more.',
  });
  expect(refusal(answer)).toEqual([409, 'journal_full']);
});
