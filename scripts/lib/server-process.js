const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const execa = require('execa');
const { copyBlankDatabase } = require('./blank-database');
const { SERVER_COMMAND } = require('./paths');

const READY = /Ready at (http:\/\/\S+?)\/app/;
const KEPT_OUTPUT = 100_000;

/**
 * Starts the real server as a process on a free port, with a data folder of its own.
 * `env` adds settings; `command` replaces the checkout's `baby-gear`.
 */
async function startServerProcess({
  demo = false,
  env,
  command = [process.execPath, SERVER_COMMAND],
} = {}) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'baby-gear-data-'));
  // With the demo it is a true first start, as a new user has it.
  if (!demo && !env?.DATABASE_URL) await copyBlankDatabase(dataDir);
  const [program, ...args] = command;
  let child;

  const server = {
    dataDir,
    url: null,
    pid: null,
    /** The end of what the server has printed. */
    output: '',

    /** Starts it again after `stop`, on the same port and data. */
    async start() {
      server.output = '';
      child = execa(program, args, {
        all: true,
        buffer: false,
        reject: false,
        env: {
          HOST: '127.0.0.1',
          PORT: server.url ? new URL(server.url).port : '0',
          DATA_DIR: dataDir,
          DATABASE_URL: undefined,
          DEMO: demo ? undefined : 'off',
          RATE_LIMITS: 'off',
          NODE_OPTIONS: undefined,
          ...env,
        },
      });
      server.pid = child.pid;
      server.url = await new Promise((resolve, reject) => {
        child.all.setEncoding('utf8').on('data', (text) => {
          server.output = (server.output + text).slice(-KEPT_OUTPUT);
          const ready = READY.exec(server.output);
          if (ready) resolve(ready[1]);
        });
        child.once('close', () =>
          reject(new Error(`The server did not start:\n${server.output}`)),
        );
      });
    },

    /** SIGKILL is a crash. */
    async stop(signal = 'SIGTERM') {
      if (child.exitCode !== null || child.signalCode !== null) return;
      child.kill(signal, { forceKillAfterTimeout: 20_000 });
      await once(child, 'exit');
    },

    async restart(signal) {
      await server.stop(signal);
      await server.start();
    },

    /** Ends it and deletes its data. */
    async remove() {
      await server.stop('SIGKILL');
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };

  await server.start().catch(async (error) => {
    await server.remove();
    throw error;
  });
  return server;
}

module.exports = { startServerProcess };
