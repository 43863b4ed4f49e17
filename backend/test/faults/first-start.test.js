import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import execa from 'execa';
import { SERVER_COMMAND } from '../../../scripts/lib/paths';
import { onPostgres } from '../support/test-database';
import { TestServer } from '../support/test-server';

(onPostgres ? test.skip : test)(
  'a first start that is killed while it writes the database leaves a folder that opens',
  async () => {
    const dataDir = mkdtempSync(path.join(os.tmpdir(), 'baby-gear-first-'));
    const first = execa(process.execPath, [SERVER_COMMAND], {
      env: {
        DATA_DIR: dataDir,
        DATABASE_URL: undefined,
        PORT: '0',
        DEMO: 'off',
      },
      reject: false,
    });
    // From this file on, PGlite takes the folder for a whole database.
    const mark = path.join(dataDir, 'database', 'PG_VERSION');
    while (!existsSync(mark) && first.exitCode === null) await sleep(1);
    first.kill('SIGKILL');
    expect((await first).signal).toBe('SIGKILL');

    const second = await new TestServer().start({ DATA_DIR: dataDir });
    const health = await second.nobody.get('/health');
    await second.stop();
    rmSync(dataDir, { recursive: true });
    expect(health.status).toBe(200);
  },
  120_000,
);
