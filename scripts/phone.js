// Serves the sandbox and the app's code to a phone on the same network.
// Anyone there can read what Metro serves, so only the server knows the sandbox's key.
const execa = require('execa');
const { lanNetwork } = require('lan-network');
const { expo } = require('./lib/expo');
const { main } = require('./lib/main');
const { SERVER_COMMAND } = require('./lib/paths');
const { sideBySide } = require('./lib/side-by-side');

main(async () => {
  const HOST = process.env.HOST ?? (await lanNetwork()).address;
  const { PORT = '3000' } = process.env;
  const reach = HOST === '127.0.0.1' ? '--localhost' : '--lan';

  await sideBySide([
    execa(process.execPath, [SERVER_COMMAND], {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { HOST, PORT },
    }),
    expo(['start', reach, ...process.argv.slice(2)], {
      stdio: 'inherit',
      env: {
        API_URL: `http://${HOST}:${PORT}`,
        SANDBOX_KEY: undefined,
        REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
      },
    }),
  ]);
});
