// Prints the resident memory of a server and its resizer under bursts of uploads. Linux only.
require('../backend/register');
const fs = require('node:fs');
const { setTimeout: sleep } = require('node:timers/promises');
const sharp = require('sharp');
const { ok } = require('../backend/test/support/caller');
const { Marketplace } = require('../backend/test/support/marketplace');
const { main } = require('./lib/main');
const { startPostgres } = require('./lib/postgres');
const { startServerProcess } = require('./lib/server-process');

const BURSTS = [
  { count: 64, width: 1600, height: 1200 },
  { count: 16, width: 4000, height: 3000 },
  { count: 4, width: 8000, height: 6000, progressive: true },
];
const IDLE_MS = 12_000;

const readProc = (pid, file) => fs.readFileSync(`/proc/${pid}/${file}`, 'utf8');
const megabytes = (pid, field) =>
  Math.round(readProc(pid, 'status').match(`${field}:\\s+(\\d+)`)[1] / 1024);

async function noisyPhoto({ width, height, progressive = false }) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const grain = await sharp({
    create: { width: width / 4, height: height / 4, channels: 3, noise },
  })
    .png()
    .toBuffer();
  return sharp(grain).resize(width, height).jpeg({ progressive }).toBuffer();
}

async function measure({ pid }, caller, burst) {
  const photo = await noisyPhoto(burst);
  // Starts the kernel's record of the peak afresh.
  fs.writeFileSync(`/proc/${pid}/clear_refs`, '5');
  await Promise.all(
    Array.from({ length: burst.count }, () =>
      ok(caller.request('post', '/media').attach('file', photo, 'photo.jpg')),
    ),
  );
  const resizer = readProc(pid, `task/${pid}/children`).trim();
  const peaks = {
    serverPeak: megabytes(pid, 'VmHWM'),
    resizerPeak: megabytes(resizer, 'VmHWM'),
  };
  await sleep(IDLE_MS);
  return { ...burst, ...peaks, serverAfter: megabytes(pid, 'VmRSS') };
}

main(async () => {
  const postgres = await startPostgres();
  const server = await startServerProcess({
    env: { DATABASE_URL: postgres.url },
  });
  try {
    const caller = await new Marketplace(server.url).signIn();
    await sleep(IDLE_MS);
    console.log(`Idle: ${megabytes(server.pid, 'VmRSS')} MB`);
    const rows = [];
    for (const burst of BURSTS) rows.push(await measure(server, caller, burst));
    console.table(rows);
  } finally {
    await server.remove();
  }
});
