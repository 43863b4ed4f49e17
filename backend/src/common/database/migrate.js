import path from 'node:path';
import Postgrator from 'postgrator';
import { StartupError } from '../startup-error';

const MIGRATIONS = path.join(__dirname, '../../../prisma/migrations/*.sql');
const MIGRATION_LOCK = 1;

/** Applies all pending migrations or none, while other instances wait. */
export function migrate(driver) {
  return driver.transaction(async ({ script }) => {
    await script(`
      SET LOCAL statement_timeout = 0;
      SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: MIGRATIONS.replaceAll(path.sep, '/'),
      schemaTable: 'migrations',
      newline: 'LF',
      execQuery: script,
    });

    const stored = await postgrator.getDatabaseVersion();
    const known = await postgrator.getMaxVersion();
    if (stored > known) {
      throw new StartupError(
        `The database is at version ${stored}, but this release knows only ${known}. Install a newer release.`,
      );
    }
    await postgrator.migrate().catch((error) => {
      if (!error.message.startsWith('MD5 checksum')) throw error;
      throw new StartupError(
        `This database was made by other migrations than this release's (${error.message}). Run the release that made it, or start with a new database.`,
      );
    });
  });
}
