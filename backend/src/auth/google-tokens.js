import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { unauthorised, unavailable } from '../rules/problem';

const TIMEOUT_MS = 5000;
// The shortest wait between two fetches that unknown key ids can cause.
const REFETCH_COOLDOWN_MS = 1000;
const CLOCK_SKEW_SECONDS = 30;

const refusal = (detail) => unauthorised(detail, 'invalid_google_token');

/** Checks Google ID tokens against the keys that the issuer publishes. */
@Injectable()
@Dependencies(ConfigService)
export class GoogleTokens {
  #logger = new Logger('Google');
  #keySet = null;

  constructor(config) {
    const { issuer, ...clientIds } = config.get('google');
    this.issuer = issuer;
    this.audiences = Object.values(clientIds).filter(Boolean);
    this.enabled = this.audiences.length > 0;
  }

  /** The claims of a genuine token that was issued for this app and this sign-in. */
  async verify(idToken, nonce) {
    if (!this.enabled) {
      throw refusal('Google sign-in is not set up on this server.');
    }
    const claims = await this.#claimsOf(idToken);
    if (claims.nonce !== nonce) {
      throw refusal('This Google token belongs to another sign-in. Try again.');
    }
    return claims;
  }

  async #claimsOf(idToken) {
    try {
      const { payload } = await jwtVerify(
        idToken,
        (header) => this.#keyFor(header),
        {
          // Google writes its issuer both with and without the scheme.
          issuer: [this.issuer, this.issuer.replace(/^https?:\/\//, '')],
          audience: this.audiences,
          algorithms: ['RS256'],
          requiredClaims: ['sub', 'exp'],
          clockTolerance: CLOCK_SKEW_SECONDS,
        },
      );
      return payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw refusal(
        error instanceof errors.JWTExpired
          ? 'This Google sign-in has expired. Try again.'
          : 'We could not confirm this Google sign-in. Try again.',
      );
    }
  }

  async #keyFor(header) {
    try {
      this.#keySet ??= await this.#discoverKeySet();
      return await this.#keySet(header);
    } catch (error) {
      const tokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (tokenAtFault) throw error;
      this.#logger.warn(`Cannot fetch the signing keys: ${error.message}`);
      throw unavailable(
        'google_unavailable',
        'We cannot reach Google just now. Try again in a moment.',
      );
    }
  }

  async #discoverKeySet() {
    const answer = await fetch(
      `${this.issuer}/.well-known/openid-configuration`,
      { signal: AbortSignal.timeout(TIMEOUT_MS) },
    );
    return createRemoteJWKSet(new URL((await answer.json()).jwks_uri), {
      timeoutDuration: TIMEOUT_MS,
      cooldownDuration: REFETCH_COOLDOWN_MS,
    });
  }
}
