import { randomUUID } from 'node:crypto';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

/** Whether this run uses a PostgreSQL server instead of the embedded database. */
export const onPostgres = Boolean(serverUrl);

async function administer(statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** A new database on the test server. Without a server `url` is undefined. */
export async function createTestDatabase() {
  if (!onPostgres) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    url: new URL(`/${name}`, serverUrl).href,
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
