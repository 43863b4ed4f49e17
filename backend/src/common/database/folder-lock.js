import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { StartupError } from '../startup-error';

const optionsFor = (dataDir) => ({
  lockfilePath: path.join(dataDir, 'lock'),
  realpath: false,
  stale: 5000,
});

export const isFolderInUse = (dataDir) =>
  lockfile.check(dataDir, optionsFor(dataDir));

/** Two processes on one embedded database would silently lose each other's commits. */
export async function lockFolder(dataDir) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  try {
    return await lockfile.lock(dataDir, {
      ...optionsFor(dataDir),
      update: 1000,
      // Long enough to outwait the lock of a process that was killed.
      retries: { retries: 28, factor: 1, minTimeout: 250 },
    });
  } catch (error) {
    if (error.code !== 'ELOCKED') throw error;
    throw new StartupError(
      `Another server is using ${dataDir}. Stop it, or set DATA_DIR to another folder.`,
    );
  }
}
