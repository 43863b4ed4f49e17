const { ok } = require('../../backend/test/support/caller');
const {
  BERLIN,
  Marketplace,
} = require('../../backend/test/support/marketplace');
const { launchChromium } = require('../../scripts/lib/chromium');
const { startServerProcess } = require('../../scripts/lib/server-process');
const { AppWindow } = require('./app-window');

const STEP_TIMEOUT_MS = 30_000;
const HOME = { name: 'Berlin', region: 'Berlin', country: 'DE', ...BERLIN };

const isElsewhere = ({ protocol, hostname }) =>
  protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(hostname);

/** What the app would have saved on an earlier visit. */
function savedValues(caller, theme) {
  const values = {
    theme: { state: { choice: theme }, version: 1 },
    ...(caller && { session: { token: caller.token, userId: caller.id } }),
  };
  return Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
}

/** The API fixtures, with a real server process and a browser beside them. */
class BrowserMarketplace extends Marketplace {
  #windows = [];

  /** `url` names a running server; otherwise one starts with `demo` and `env`. */
  async start({ url, ...options } = {}) {
    if (!url) this.server = await startServerProcess(options);
    this.url = url ?? this.server.url;
    this.browser = await launchChromium();
  }

  /** Opens the app as the caller `as` or the account `name`; with neither, signed out. A null `path` loads nothing yet. */
  async openApp({
    name,
    as,
    onboard = true,
    home = HOME,
    path = '',
    width = 390,
    height = 844,
    theme = 'dark',
    largeText = false,
    ...browserOptions
  } = {}) {
    const caller = as ?? (name && (await this.signIn(name)));
    if (caller && onboard && !(await ok(caller.get('/me'))).onboarded) {
      await ok(
        caller.patch('/me', { displayName: caller.user.displayName, home }),
      );
    }
    const context = await this.browser.newContext({
      viewport: { width, height },
      colorScheme: theme,
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      permissions: browserOptions.geolocation ? ['geolocation'] : [],
      storageState: {
        cookies: [],
        origins: [
          { origin: this.url, localStorage: savedValues(caller, theme) },
        ],
      },
      ...browserOptions,
    });
    context.setDefaultTimeout(STEP_TIMEOUT_MS);
    const app = new AppWindow(await context.newPage(), this.url, caller);
    this.#windows.push(app);
    context.on('request', (request) => {
      if (isElsewhere(new URL(request.url())))
        app.faults.push(`The app asked for ${request.url()}`);
    });
    if (largeText) await app.doubleTextSize();
    if (path !== null) await app.goto(path);
    return app;
  }

  /** Closes every window, and throws if one of them had a fault. */
  async closeWindows() {
    const windows = this.#windows.splice(0);
    const faults = windows.flatMap((app) => app.faults);
    await Promise.all(windows.map(({ page }) => page.context().close()));
    if (faults.length > 0) throw new Error(faults.join('\n\n'));
  }

  async stop() {
    await Promise.all([this.browser?.close(), this.server?.remove()]);
  }
}

module.exports = { BrowserMarketplace };
