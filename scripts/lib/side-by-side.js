require('./end-with-npm');

/** Waits for the first of these processes to end, then ends the others. */
async function sideBySide(children) {
  const endAll = () =>
    children.forEach((child) =>
      child.kill('SIGTERM', { forceKillAfterTimeout: 15_000 }),
    );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, endAll);
  const first = await Promise.race(
    children.map((child) => child.catch((error) => error)),
  );
  endAll();
  await Promise.allSettled(children);
  process.exit(first.exitCode ?? 0);
}

module.exports = { sideBySide };
