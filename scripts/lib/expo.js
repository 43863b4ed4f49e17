const execa = require('execa');
const { fromRoot } = require('./paths');

/** Runs Expo's command line on the app, with no account and no call to Expo's servers. */
function expo(args, { env, ...options } = {}) {
  return execa(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: fromRoot('mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}

module.exports = { expo };
