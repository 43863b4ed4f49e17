import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { version } from '../../../package.json';
import { AdminService } from '../../src/admin/admin.service';
import { EmbeddedDriver } from '../../src/common/database/embedded.driver';
import { PostgresDriver } from '../../src/common/database/postgres.driver';
import { sql } from '../../src/common/database/sql';
import { createTestDatabase, onPostgres } from '../support/test-database';
import { useServer } from '../support/test-server';
import { pathsOf, readAnswers } from './answers';
import { embeddedFormat } from './embedded-format';

const STORED = path.join(__dirname, 'stored');
const releases = fs.readdirSync(STORED);

test('this release has been stored with `npm run store:release`', () => {
  expect(releases).toContain(version);
});

describe.each(releases)('the data of release %s', (release) => {
  const file = (name) => path.join(STORED, release, name);
  const stored = JSON.parse(fs.readFileSync(file('expected.json')));
  let dataDir;
  let database;
  let format;

  const server = useServer(async () => {
    dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'baby-gear-release-'));
    database = await createTestDatabase();
    fs.cpSync(file('photos'), path.join(dataDir, 'photos'), {
      recursive: true,
    });
    const driver = onPostgres
      ? new PostgresDriver(database.url)
      : await EmbeddedDriver.open(dataDir);
    const dump = fs.readFileSync(file('database.sql'), 'utf8');
    await driver.transaction(({ script }) => script(dump));
    format = await embeddedFormat(driver);
    await driver.close();
    return { DATA_DIR: dataDir, DATABASE_URL: database.url };
  });
  afterAll(async () => {
    await database.drop();
    fs.rmSync(dataDir, { recursive: true });
  });

  (onPostgres ? test.skip : test)(
    'is in a format that PGlite still opens',
    () => {
      expect(format).toEqual(stored.embeddedFormat);
    },
  );

  test('reads as it did then', async () => {
    const answers = await readAnswers(server, pathsOf(stored.answers));
    expect(answers).toMatchObject(stored.answers);
  });

  test('carries its open orders to their end', async () => {
    const admin = server.service(AdminService);
    const [provider] = Object.keys(stored.answers);
    const active = await server.db.one(
      sql`SELECT id FROM orders WHERE status = 'active'`,
    );
    await server.act(await server.signIn(provider), active, 'return');
    await server.passHours(10 * 24);
    const { claims, problems } = await admin.run('list');
    await admin.run('award', { orderId: claims[0].id, awardCents: 500 });
    await admin.run('cancel', { orderId: problems[0].id });

    const orders = await server.db.rows(
      sql`SELECT status FROM orders ORDER BY seq`,
    );
    expect(orders.map(({ status }) => status).join(' ')).toBe(
      'completed expired cancelled completed completed',
    );
    expect(await admin.run('reconcile')).toEqual({
      checked: 5,
      inProgress: 0,
      differences: [],
    });
  });
});
