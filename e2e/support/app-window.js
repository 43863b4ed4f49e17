const path = require('node:path');
const { plainPhoto } = require('../../backend/test/support/marketplace');
const { fromRoot } = require('../../scripts/lib/paths');
const { findMisfits } = require('./misfits');

const SCREENSHOTS = fromRoot('e2e/screenshots');
const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'];
const SERIOUS = ['serious', 'critical'];

/** The app in one browser window, used as a person would: by what it says. */
class AppWindow {
  /** Uncaught errors, and requests to anywhere but this machine. */
  faults = [];

  constructor(page, serverUrl, caller) {
    this.page = page;
    this.serverUrl = serverUrl;
    /** The same person at the API. */
    this.caller = caller;
    page.on('pageerror', (error) =>
      this.faults.push(error.stack ?? error.message),
    );
  }

  goto(appPath) {
    return this.page.goto(
      `${this.serverUrl}/app/${appPath.replace(/^\//, '')}`,
    );
  }

  /** The last match, as a sheet comes after the screen that it covers. */
  control(name) {
    return CONTROL_ROLES.map((role) =>
      this.page.getByRole(role, { name, exact: true }),
    )
      .reduce((all, one) => all.or(one))
      .last();
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  tap(name) {
    return this.#step(() => this.control(name).click());
  }

  fill(name, value) {
    const field = (role) => this.page.getByRole(role, { name, exact: true });
    return this.#step(() =>
      field('textbox')
        .or(field('searchbox'))
        .or(field('combobox'))
        .last()
        .fill(value),
    );
  }

  see(text) {
    return this.#step(() => this.text(text).waitFor());
  }

  gone(text) {
    return this.#step(() => this.text(text).waitFor({ state: 'hidden' }));
  }

  setOffline(offline) {
    return this.page.context().setOffline(offline);
  }

  /** The browser's own font size setting; the app reads it when it loads. */
  async doubleTextSize() {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  }

  /** Answers the file dialog that `open` brings up. */
  async choosePhotos(open, count = 1) {
    const buffer = await plainPhoto();
    const [dialog] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      open(),
    ]);
    await dialog.setFiles(
      Array.from({ length: count }, (_, index) => ({
        name: `photo-${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer,
      })),
    );
  }

  /** A name goes to e2e/screenshots; an absolute path is used as it is. */
  async screenshot(name) {
    const file = path.resolve(SCREENSHOTS, name.replace(/(\.png)?$/, '.png'));
    await this.#settle();
    await this.page.screenshot({ path: file, animations: 'disabled' });
    return file;
  }

  /** Throws if axe finds anything serious. */
  async checkAccess() {
    await this.#settle();
    await this.page.evaluate(require('axe-core').source);
    const { violations } = await this.page.evaluate(() =>
      window.axe.run({ resultTypes: ['violations'] }),
    );
    const findings = violations
      .filter(({ impact }) => SERIOUS.includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${html.slice(0, 300)}\n${failureSummary}`,
        ),
      );
    if (findings.length > 0) throw new Error(findings.join('\n\n'));
  }

  /** Throws if a control is under 44 px, or anything sticks out of the window's side. */
  async checkFit() {
    await this.#settle();
    const misfits = await this.page.evaluate(findMisfits, CONTROL_ROLES);
    if (misfits.length > 0) throw new Error(misfits.join('\n'));
  }

  async checkScreen() {
    await this.checkAccess();
    await this.checkFit();
  }

  /** Waits out fonts, pictures and fades, which would spoil a picture or a contrast reading. */
  #settle() {
    return this.page.evaluate(async () => {
      const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
      await pause(350);
      const pictures = [...document.images].map((image) => image.decode());
      await Promise.race([
        Promise.allSettled([document.fonts.ready, ...pictures]),
        pause(2000),
      ]);
    });
  }

  async #step(action) {
    try {
      await action();
    } catch (error) {
      const picture = await this.screenshot(`failed-${Date.now()}`);
      const shown = await this.page.locator('body').ariaSnapshot();
      throw new Error(
        [error.message, ...this.faults, `The page (${picture}):`, shown].join(
          '\n',
        ),
      );
    }
  }
}

module.exports = { AppWindow };
