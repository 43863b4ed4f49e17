const { BrowserMarketplace } = require('./browser-marketplace');

/** A server and a browser for the enclosing file or `describe`. `options` may be an async function. */
function useMarketplace(options) {
  const market = new BrowserMarketplace();
  beforeAll(async () =>
    market.start(typeof options === 'function' ? await options() : options),
  );
  afterEach(() => market.closeWindows());
  afterAll(() => market.stop());
  return market;
}

/** The same for a script outside Jest, which first requires backend/register. */
async function withMarketplace(options, script) {
  const market = new BrowserMarketplace();
  try {
    await market.start(options);
    await script(market);
    await market.closeWindows();
  } finally {
    await market.stop();
  }
}

module.exports = { useMarketplace, withMarketplace };
