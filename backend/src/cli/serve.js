import { readSettings } from '../common/settings';
import { startServer } from '../server';

export async function serve() {
  const server = await startServer(readSettings(process.env));

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit(0)));
  }
  console.log(`Ready at ${server.url}/app`);
}
