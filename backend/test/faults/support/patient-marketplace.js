import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Caller } from '../../support/caller';
import { Marketplace } from '../../support/marketplace';

const RETRY_MS = 200;
const MAX_TRIES = 600;

const asksForRetry = ({ status, body }) =>
  !status || status === 503 || body.code === 'payment_pending';

/** Repeats a request, under one Idempotency-Key, until it has a final answer. */
class PatientCaller extends Caller {
  get(path, query) {
    return this.#insist(path, () => super.get(path, query));
  }

  post(path, body) {
    const key = randomUUID();
    return this.#insist(path, () =>
      super.post(path, body).set('Idempotency-Key', key),
    );
  }

  async #insist(path, makeRequest) {
    const { requests } = this.marketplace;
    for (let tries = 0; tries < MAX_TRIES; tries += 1) {
      const began = Date.now();
      const request = makeRequest();
      // No status means that the connection failed.
      const outcome = request
        .catch(() => ({}))
        .then((answer) => ({ answer, ms: Date.now() - began }));
      requests.emit('sent', { path, isFirstTry: tries === 0, outcome });
      const { answer } = await outcome;
      if (!asksForRetry(answer)) return answer;
      await sleep(RETRY_MS);
    }
    throw new Error(`${path} never got an answer.`);
  }
}

/** The marketplace's fixtures for servers that come and go. Each request takes the next address. */
export class PatientMarketplace extends Marketplace {
  /** Emits `sent` with `{path, isFirstTry, outcome}`, the last a promise of `{answer, ms}`. */
  requests = new EventEmitter();

  constructor(...urls) {
    super();
    let turn = 0;
    Object.defineProperty(this, 'url', {
      get: () => urls[turn++ % urls.length],
    });
    this.nobody = new PatientCaller(this);
  }

  async signIn(name) {
    return new PatientCaller(this, await super.signIn(name));
  }
}
