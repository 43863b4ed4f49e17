const { chromium } = require('playwright-core');
const which = require('which');

const NAMES = [
  // It has no browser window to draw, so each page costs far less.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The browser that the CHROMIUM setting names, else the first one installed, else null. */
function findChromium() {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : NAMES;
  return (
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
    null
  );
}

function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM to its path.',
    );
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  });
}

module.exports = { findChromium, launchChromium };
