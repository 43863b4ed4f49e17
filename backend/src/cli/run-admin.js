import { runThroughDoor } from '../admin/admin-door';
import { AdminService } from '../admin/admin.service';
import { isFolderInUse } from '../common/database/folder-lock';
import { readSettings } from '../common/settings';
import { startServer } from '../server';

/** Runs a command against the database that the environment's settings name. */
export async function runAdmin(command, input) {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl && (await isFolderInUse(settings.dataDir))) {
    return runThroughDoor(settings.dataDir, command, input);
  }
  const server = await startServer({
    ...settings,
    host: '127.0.0.1',
    port: 0,
    demo: false,
  });
  try {
    return await server.app.get(AdminService).run(command, input);
  } finally {
    await server.close();
  }
}
