import { OAuth2Server } from 'oauth2-mock-server';

export const WEB_CLIENT = 'web-client.test';
export const IOS_CLIENT = 'ios-client.test';

/** A local OpenID server in Google's place. */
export class LocalGoogle {
  async start() {
    this.server = new OAuth2Server();
    this.keyId = await this.addKey();
    await this.listen(0);
    return this;
  }

  async listen(port = this.port) {
    await this.server.start(port, '127.0.0.1');
    this.port = this.server.address().port;
    this.issuer = `http://127.0.0.1:${this.port}`;
    this.server.issuer.url = this.issuer;
  }

  get settings() {
    return {
      GOOGLE_ISSUER: this.issuer,
      GOOGLE_WEB_CLIENT_ID: WEB_CLIENT,
      GOOGLE_IOS_CLIENT_ID: IOS_CLIENT,
    };
  }

  /** Publishes another signing key and returns its id. */
  async addKey(algorithm = 'RS256') {
    return (await this.server.issuer.keys.generate(algorithm)).kid;
  }

  idToken(claims = {}, kid = this.keyId) {
    return this.server.issuer.buildToken({
      kid,
      scopesOrTransform: (_, payload) =>
        Object.assign(
          payload,
          { aud: WEB_CLIENT, sub: '1001', name: 'Ana Silva' },
          claims,
        ),
    });
  }

  stop() {
    return this.server.stop();
  }
}
