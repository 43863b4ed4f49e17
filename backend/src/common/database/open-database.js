import { StartupError } from '../startup-error';
import { Database } from './database';
import { migrate } from './migrate';
import { rememberFirst } from './stored-values';

async function openDriver({ databaseUrl, dataDir }) {
  if (databaseUrl) {
    const { PostgresDriver } = await import('./postgres.driver');
    return new PostgresDriver(databaseUrl);
  }
  const { EmbeddedDriver } = await import('./embedded.driver');
  return EmbeddedDriver.open(dataDir);
}

export async function openDatabase(settings) {
  const driver = await openDriver(settings);
  const database = new Database(driver);
  try {
    await migrate(driver);
    const mode = await rememberFirst(database, 'mode', settings.mode);
    if (mode !== settings.mode) {
      throw new StartupError(
        `This database belongs to ${mode} mode and cannot be used in ${settings.mode} mode.`,
      );
    }
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
