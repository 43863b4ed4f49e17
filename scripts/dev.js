// Hot reload: the backend restarts on a change, and Metro refreshes the page.
// Both sit behind one address, as the sandbox refuses calls from another origin.
const { once } = require('node:events');
const http = require('node:http');
const execa = require('execa');
const getPort = require('get-port');
const { createProxyServer } = require('http-proxy-3');
const { expo } = require('./lib/expo');
const { main } = require('./lib/main');
const { SERVER_COMMAND } = require('./lib/paths');
const { sideBySide } = require('./lib/side-by-side');

const HOST = '127.0.0.1';
const METRO_PATHS =
  /^\/(app|_expo|assets|hot|message|symbolicate|favicon\.ico)([/?]|$)|\.(bundle|map)(\?|$)/;

main(async () => {
  const port = process.env.PORT ?? 3000;
  const backendPort = await getPort({ host: HOST });
  const metroPort = await getPort();
  const proxy = createProxyServer();
  const route = ({ url }) => ({
    target: METRO_PATHS.test(url)
      ? `http://localhost:${metroPort}`
      : `http://${HOST}:${backendPort}`,
  });

  const front = http
    .createServer((request, response) =>
      proxy.web(request, response, route(request), () => {
        if (response.headersSent) response.destroy();
        else response.writeHead(503, { Refresh: 2 }).end('Starting…');
      }),
    )
    .on('upgrade', (request, socket, head) =>
      proxy.ws(request, socket, head, route(request), () => socket.destroy()),
    )
    .listen(port, HOST);
  await once(front, 'listening');
  console.log(
    `For hot reload open http://${HOST}:${port}/app, not the addresses below.`,
  );

  const stdio = ['ignore', 'inherit', 'inherit'];
  await sideBySide([
    execa(
      process.execPath,
      ['--watch', '--watch-preserve-output', SERVER_COMMAND],
      { stdio, env: { HOST, PORT: backendPort } },
    ),
    expo(['start', '--localhost', '--port', metroPort], {
      stdio,
      env: { API_URL: undefined },
    }),
  ]);
});
