// Installs and builds whatever is missing or out of date, with only what Node brings.
const { exec } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');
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

/** Shows dots while npm works, and its output only if it fails. */
async function npm(title, command) {
  // On stderr, as `npm pack` promises its callers a clean stdout.
  process.stderr.write(`${title} `);
  const dots = setInterval(() => process.stderr.write('.'), 2000);
  try {
    await promisify(exec)(`npm ${command}`, { cwd: ROOT, maxBuffer: Infinity });
    console.error(' done');
  } catch ({ stdout, stderr }) {
    throw new Error(` failed\n${stdout}${stderr}`);
  } finally {
    clearInterval(dots);
  }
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

async function installLibraries() {
  if (librariesMatchLock()) return;
  // `npm ci` starts by deleting everything, which an update does not need.
  const command = fs.existsSync(fromRoot('node_modules'))
    ? 'install --no-save'
    : 'ci';
  await npm(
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

async function build({ title, script, inputs, output }) {
  // Kept inside the output, so that deleting or replacing that also forgets it.
  const stamp = fromRoot(output, '.built-from');
  const hash = hashOf(inputs);
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === hash) return;
  await npm(title, `run --silent ${script}`);
  fs.writeFileSync(stamp, hash);
}

main(async () => {
  await installLibraries();
  for (const step of BUILDS) await build(step);
});
