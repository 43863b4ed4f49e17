const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const {
  CreateBucketCommand,
  PutObjectCommand,
  S3Client,
} = require('@aws-sdk/client-s3');
const execa = require('execa');
const getPort = require('get-port');
const which = require('which');
const { fromRoot } = require('./paths');

const HOST = '127.0.0.1';
const INSTALLED = fromRoot('.cache/seaweedfs');
// Its command-line flags change between releases.
const PACKAGE = 'seaweedfs=4.18';
const BUCKET = 'photos';
const MAX_POLLS = 240;
const PROBE_BYTES = 100_000;

const findSeaweed = () =>
  which.sync('weed', { nothrow: true }) ??
  which.sync('weed', { nothrow: true, path: path.join(INSTALLED, 'bin') });

async function installSeaweed() {
  if (findSeaweed()) return;
  if (!which.sync('micromamba', { nothrow: true })) {
    throw new Error(
      'SeaweedFS was not found. Put its `weed` program on the PATH, or install micromamba, which fetches it from conda-forge.',
    );
  }
  console.log('Installing SeaweedFS into .cache…');
  await execa('micromamba', [
    ...['create', '--yes', '--prefix', INSTALLED],
    ...['--override-channels', '--channel', 'conda-forge', PACKAGE],
  ]);
}

async function portFlags() {
  const ports = new Set();
  while (ports.size < 8) ports.add(await getPort({ host: HOST }));
  const names = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  return Object.fromEntries(names.map((name, at) => [name, [...ports][at]]));
}

/** The store answers, and even takes a first small file, many seconds before it takes photos. */
async function createBucket(endpoint, credentials, weed) {
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    forcePathStyle: true,
    maxAttempts: 1,
  });
  const create = () => client.send(new CreateBucketCommand({ Bucket: BUCKET }));
  const storeProbe = (Key) =>
    client.send(
      new PutObjectCommand({
        Bucket: BUCKET,
        Key,
        Body: Buffer.alloc(PROBE_BYTES),
      }),
    );
  const probe = () =>
    Promise.all(['probe-a', 'probe-b', 'probe-c'].map(storeProbe));
  const steps = [create, probe, probe];
  for (let polls = 1; steps.length > 0; polls += 1) {
    try {
      await steps[0]();
      steps.shift();
    } catch (error) {
      if (weed.exitCode !== null) throw new Error((await weed).stderr);
      if (polls >= MAX_POLLS) throw error;
    }
    await sleep(500);
  }
  client.destroy();
}

/** Starts a throw-away S3-compatible store on loopback. `env` is a server's settings for it. */
async function startSeaweed() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'baby-gear-s3-'));
  const credentials = { accessKeyId: 'test', secretAccessKey: randomUUID() };
  const identity = {
    name: 'test',
    credentials: [
      {
        accessKey: credentials.accessKeyId,
        secretKey: credentials.secretAccessKey,
      },
    ],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  const config = path.join(folder, 's3.json');
  fs.writeFileSync(config, JSON.stringify({ identities: [identity] }));

  const flags = {
    ...(await portFlags()),
    dir: folder,
    ip: HOST,
    'ip.bind': HOST,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 30,
    s3: true,
    's3.config': config,
    's3.localSocket': path.join(folder, 's3.sock'),
    'filer.localSocket': path.join(folder, 'filer.sock'),
    's3.port.iceberg': 0,
  };
  const weed = execa(
    findSeaweed(),
    [
      'server',
      ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
    ],
    { cwd: folder, reject: false },
  );
  async function remove() {
    weed.kill('SIGKILL');
    await weed;
    fs.rmSync(folder, { recursive: true, force: true });
  }

  const endpoint = `http://${HOST}:${flags['s3.port']}`;
  await createBucket(endpoint, credentials, weed).catch(async (error) => {
    await remove();
    throw error;
  });
  return {
    remove,
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
  };
}

module.exports = { installSeaweed, startSeaweed };
