import assert from 'node:assert/strict';
import execa from 'execa';
import { SERVER_COMMAND } from '../../../../scripts/lib/paths';

/** Runs the operator's own command, which fails on any difference from the gateway. */
export async function assertReconciled({ dataDir }, databaseUrl, orders) {
  const { stdout } = await execa(
    process.execPath,
    [SERVER_COMMAND, 'admin', 'reconcile'],
    { env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } },
  );
  assert.match(stdout, new RegExp(`^Checked ${orders} `));
}
