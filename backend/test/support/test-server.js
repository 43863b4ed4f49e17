import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { copyBlankDatabase } from '../../../scripts/lib/blank-database';
import { Database } from '../../src/common/database/database';
import { readSettings } from '../../src/common/settings';
import { startServer } from '../../src/server';
import { Marketplace } from './marketplace';
import { createTestDatabase } from './test-database';

/** The real server on a free port and a new database, with `Marketplace`'s helpers. */
export class TestServer extends Marketplace {
  async start(env = {}) {
    this.dataDir = await mkdtemp(path.join(os.tmpdir(), 'baby-gear-'));
    this.database = await createTestDatabase();
    if (!this.database.url) await copyBlankDatabase(this.dataDir);
    this.settings = readSettings({
      PORT: '0',
      DEMO: 'off',
      RATE_LIMITS: 'off',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      DATA_DIR: this.dataDir,
      DATABASE_URL: this.database.url,
      ...env,
    });
    await this.#listen();
    return this;
  }

  async #listen() {
    this.server = await startServer(this.settings);
    this.url = this.server.url;
    this.db = this.service(Database);
  }

  service(token) {
    return this.server.app.get(token);
  }

  async restart() {
    await this.server.close();
    await this.#listen();
  }

  async stop() {
    await this.server?.close();
    await this.database.drop();
    await rm(this.dataDir, { recursive: true });
  }
}

/** A server for the enclosing file or `describe`. `env` may be an async function. */
export function useServer(env) {
  const server = new TestServer();
  beforeAll(async () =>
    server.start(typeof env === 'function' ? await env() : env),
  );
  afterAll(() => server.stop());
  return server;
}
