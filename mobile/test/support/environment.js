const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const WebSocket = require('ws');
const { startServerProcess } = require('../../../scripts/lib/server-process');

/**
 * A test file that begins with the docblock `@backend empty` or `@backend demo` gets a
 * real server process. The global `market` holds the API fixtures for it, which run
 * outside the simulated phone.
 */
module.exports = class BackendEnvironment extends PhoneEnvironment {
  constructor(config, context) {
    super(config, context);
    this.backend = context.docblockPragmas.backend;
  }

  async setup() {
    await super.setup();
    this.global.WebSocket = WebSocket;
    if (!this.backend) return;
    require('../../../backend/register');
    const {
      Marketplace,
    } = require('../../../backend/test/support/marketplace');
    this.server = await startServerProcess({ demo: this.backend === 'demo' });
    this.global.market = new Marketplace(this.server.url);
  }

  async teardown() {
    await this.server?.remove();
    await super.teardown();
  }
};
