// Installs and builds whatever is missing or out of date, with only what Node brings.
const { spawnSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { main } = require('./lib/main');
const { ROOT, fromRoot } = require('./lib/paths');

const BUILDS = [
  {
    title: 'Generating the database client',
    script: 'db:generate',
    inputs: ['package-lock.json', 'backend/prisma'],
    output: 'backend/generated/prisma',
  },
  {
    title: 'Packing the city list',
    script: 'build:places',
    inputs: [
      'package-lock.json',
      'scripts/build-places.js',
      'backend/src/places/name-key.js',
    ],
    output: 'backend/generated/places',
  },
  {
    title: 'Building the web app',
    script: 'build:web',
    inputs: [
      'package-lock.json',
      'scripts/build-web.js',
      'mobile/App.js',
      'mobile/index.js',
      'mobile/app.config.js',
      'mobile/babel.config.js',
      'mobile/metro.config.js',
      'mobile/assets',
      'mobile/public',
      'mobile/src',
    ],
    output: 'mobile/dist',
  },
];

function npm(title, command) {
  console.error(`${title}…`);
  // Progress goes to stderr, as `npm pack` promises its callers a clean stdout.
  const { status } = spawnSync(`npm ${command}`, {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) throw new Error(`${title} failed: the reason is above.`);
}

/** Compares the lock file with npm's own record of what it last installed. */
function librariesMatchLock() {
  const record = fromRoot('node_modules/.package-lock.json');
  if (!fs.existsSync(record)) return false;
  const packagesIn = (file) => JSON.parse(fs.readFileSync(file)).packages;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(fromRoot('package-lock.json'))).every(
    ([place, { version, optional }]) =>
      !place.includes('node_modules/') ||
      (installed[place] ? installed[place].version === version : optional),
  );
}

function installLibraries() {
  if (librariesMatchLock()) return;
  // `npm ci` starts by deleting everything, which an update does not need.
  const command = fs.existsSync(fromRoot('node_modules'))
    ? 'install --no-save'
    : 'ci';
  npm(
    'Installing libraries',
    `${command} --ignore-scripts --include=dev --global=false --no-audit --no-fund --loglevel=error`,
  );
}

function* filesUnder(place) {
  if (!fs.statSync(place).isDirectory()) return yield place;
  for (const name of fs.readdirSync(place).sort())
    yield* filesUnder(path.join(place, name));
}

function hashOf(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => [
    ...filesUnder(fromRoot(input)),
  ])) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

function build({ title, script, inputs, output }) {
  // Kept inside the output, so that deleting or replacing that also forgets it.
  const stamp = fromRoot(output, '.built-from');
  const hash = hashOf(inputs);
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === hash) return;
  npm(title, `run --silent ${script}`);
  fs.writeFileSync(stamp, hash);
}

main(async () => {
  installLibraries();
  BUILDS.forEach(build);
});
