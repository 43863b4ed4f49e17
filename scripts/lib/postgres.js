const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { randomUUID } = require('node:crypto');
const execa = require('execa');
const getPort = require('get-port');
const { Client } = require('pg');
const which = require('which');

const HOST = '127.0.0.1';
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs, or null. */
function findPostgres() {
  const onPath = which.sync('initdb', { nothrow: true });
  if (onPath) return path.dirname(fs.realpathSync(onPath));
  // Debian and Ubuntu keep them off the PATH.
  const versions = fs.existsSync(DEBIAN_VERSIONS)
    ? fs.readdirSync(DEBIAN_VERSIONS)
    : [];
  const folders = versions
    .sort((a, b) => b - a)
    .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'));
  return (
    folders.find((folder) => fs.existsSync(path.join(folder, 'initdb'))) ?? null
  );
}

/** PostgreSQL refuses to run as root. */
function serverUser() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execa.sync('id', [flag, 'postgres']).stdout);
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts a throw-away PostgreSQL server on a free loopback port. `settings` are
 * server parameters; fsync is off unless they turn it on.
 */
async function startPostgres({ settings } = {}) {
  const programs = findPostgres();
  if (!programs)
    throw new Error(
      'PostgreSQL was not found. Install it and put initdb on the PATH.',
    );
  const user = serverUser();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'baby-gear-postgres-'));
  if (user.uid) fs.chownSync(folder, user.uid, user.gid);
  const data = path.join(folder, 'data');
  const port = await getPort({ host: HOST });
  const password = randomUUID();
  const urlOf = (database) =>
    `postgresql://postgres:${password}@${HOST}:${port}/${database}`;
  const run = (program, args) =>
    execa(path.join(programs, program), ['-D', data, ...args], {
      ...user,
      cwd: folder,
    });

  fs.writeFileSync(path.join(folder, 'password'), password, { mode: 0o644 });
  await run('initdb', [
    '--username=postgres',
    '--auth=scram-sha-256',
    '--pwfile=password',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  ]);
  const parameters = {
    port,
    listen_addresses: HOST,
    unix_socket_directories: '',
    max_connections: 300,
    fsync: 'off',
    ...settings,
  };
  fs.appendFileSync(
    path.join(data, 'postgresql.conf'),
    Object.entries(parameters)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );

  const start = () => run('pg_ctl', ['start', '--wait', '--log=server.log']);
  const stop = (mode = 'fast') =>
    run('pg_ctl', ['stop', '--wait', `--mode=${mode}`]);

  /** Ends the server and deletes its data. Synchronous, so that it can run on exit. */
  function remove() {
    process.off('exit', remove);
    execa.sync(
      path.join(programs, 'pg_ctl'),
      ['stop', '-D', data, '--mode=immediate'],
      { ...user, cwd: folder, reject: false },
    );
    fs.rmSync(folder, { recursive: true, force: true });
  }

  process.on('exit', remove);
  await start();
  return {
    url: urlOf('postgres'),
    port,
    start,
    /** Mode `immediate` is a crash. */
    stop,
    remove,
    async restart(mode) {
      await stop(mode);
      await start();
    },
    /** Answers the URL of a new, empty database. */
    async createDatabase() {
      const name = `db_${randomUUID().replaceAll('-', '')}`;
      const client = new Client(urlOf('postgres'));
      await client.connect();
      await client.query(`CREATE DATABASE ${name}`).finally(() => client.end());
      return urlOf(name);
    },
  };
}

module.exports = { findPostgres, startPostgres };
