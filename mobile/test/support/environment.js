const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { OAuth2Server } = require('oauth2-mock-server');
const WebSocket = require('ws');
const { startServerProcess } = require('../../../scripts/lib/server-process');

/** Both phones send the server's own address as the origin. */
class PhoneSocket extends WebSocket {
  constructor(url) {
    super(url, { origin: new URL(url).origin.replace(/^ws/, 'http') });
  }
}

/**
 * A test file that begins with the docblock `@backend empty` or `@backend demo` gets a
 * real server process, which trusts a local OpenID server in Google's place. The global
 * `market` holds the API fixtures for it, which run outside the simulated phone.
 * With `@sandboxKey KEY`, the server wants that key.
 */
module.exports = class BackendEnvironment extends PhoneEnvironment {
  constructor(config, context) {
    super(config, context);
    this.backend = context.docblockPragmas.backend;
    this.sandboxKey = context.docblockPragmas.sandboxKey;
  }

  async setup() {
    await super.setup();
    this.global.WebSocket = PhoneSocket;
    this.global.outside = { fetch, Blob, FormData };
    if (!this.backend) return;
    require('../../../backend/register');
    const {
      Marketplace,
      plainPhoto,
    } = require('../../../backend/test/support/marketplace');
    this.google = new OAuth2Server();
    await this.google.issuer.keys.generate('RS256');
    await this.google.start(0, '127.0.0.1');
    this.google.issuer.url = `http://127.0.0.1:${this.google.address().port}`;
    this.server = await startServerProcess({
      demo: this.backend === 'demo',
      env: {
        GOOGLE_ISSUER: this.google.issuer.url,
        GOOGLE_IOS_CLIENT_ID: 'ios-client',
        GOOGLE_ANDROID_CLIENT_ID: 'android-client',
        SANDBOX_KEY: this.sandboxKey,
      },
    });
    this.global.market = new Marketplace(this.server.url);
    this.global.outside.jpeg = await plainPhoto();
  }

  async teardown() {
    await this.server?.remove();
    await this.google?.stop();
    await super.teardown();
  }
};
