import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import execa from 'execa';
import { findPostgres } from '../../../scripts/lib/postgres';
import { AdminService } from '../../src/admin/admin.service';
import { startServer } from '../../src/server';
import { Caller } from '../support/caller';
import { createTestDatabase, onPostgres } from '../support/test-database';
import { TestServer, useServer } from '../support/test-server';
import { readAnswers } from './answers';
import { fillSampleMarket } from './sample-market';

const original = useServer();
const restored = new TestServer();
let dataDir;
let database;

beforeAll(async () => {
  dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'baby-gear-backup-'));
  database = await createTestDatabase();
});
afterAll(async () => {
  if (restored.database) await restored.stop();
  await database.drop();
  fs.rmSync(dataDir, { recursive: true });
});

const copy = (part) =>
  fs.cpSync(path.join(original.dataDir, part), path.join(dataDir, part), {
    recursive: true,
  });

async function copyStoppedFolder() {
  await original.server.close();
  copy('.');
  original.server = await startServer(original.settings);
}

async function dumpWhileRunning() {
  const run = (name, ...args) => execa(path.join(findPostgres(), name), args);
  const dump = path.join(dataDir, 'baby-gear.dump');
  const { databaseUrl } = original.settings;
  await run('pg_dump', '--format=custom', `--file=${dump}`, databaseUrl);
  copy('photos');
  await run(
    'pg_restore',
    ...['--no-owner', '--single-transaction', `--dbname=${database.url}`, dump],
  );
}

test('a restored backup has every record, photo and session, and takes new orders', async () => {
  const paths = await fillSampleMarket(original);
  const answers = await readAnswers(original, paths);
  const session = await original.signIn();

  await (onPostgres ? dumpWhileRunning() : copyStoppedFolder());
  await restored.start({ DATA_DIR: dataDir, DATABASE_URL: database.url });

  expect(await readAnswers(restored, paths)).toEqual(answers);
  const family = new Caller(restored, session);
  const provider = await restored.openStore();
  const item = await restored.listItem(provider);
  const order = await restored.book(family, item, await restored.days(1, 2));
  await restored.act(provider, order, 'accept');
  expect(await restored.service(AdminService).run('reconcile')).toEqual({
    checked: 6,
    inProgress: 0,
    differences: [],
  });
}, 120_000);
