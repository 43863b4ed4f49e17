// Bundling for both phones catches imports that only the web accepts.
const { expo } = require('./lib/expo');
const { main } = require('./lib/main');
const { fromRoot } = require('./lib/paths');

main(() =>
  expo(
    // The bytecode compiler does not run on every machine.
    [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--no-bytecode',
      '--output-dir',
      fromRoot('.cache/phone-bundles'),
    ],
    { stdio: 'inherit' },
  ),
);
