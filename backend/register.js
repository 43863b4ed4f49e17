// Lets Node load src/, whose decorators it cannot parse, with no build step.
const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { addHook } = require('pirates');

// The compiler runs in a process of its own, or the server would keep its 40 MB.
const compile = (folder) =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve('./compile'), folder], {
      maxBuffer: Infinity,
    }),
  );

for (const name of ['src', 'test']) {
  const folder = path.join(__dirname, name) + path.sep;
  let compiled;
  addHook((_, file) => (compiled ??= compile(folder))[file], {
    // An installed copy lives inside node_modules itself.
    ignoreNodeModules: false,
    matcher: (file) => file.startsWith(folder),
  });
}
