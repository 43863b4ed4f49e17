import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { conflict, Problem, unavailable } from '../../rules/problem';
import { BackgroundTask } from '../background-task';
import { Database } from '../database/database';
import { isConnectionLost } from '../database/outage';
import { json, sql } from '../database/sql';

const KEEP_ANSWERS = '24 hours';
const FORGET_EVERY_MS = 10 * 60_000;
// A first attempt silent for this long has died with its server.
const ABANDONED_AFTER = '4 seconds';
const STILL_RUNNING_EVERY_MS = 1000;
const POLL_MS = 50;
const MAX_POLLS = 240;

// Refusals that say "not yet" must not be replayed to the retry that they ask for.
const isFinal = (error) =>
  error instanceof Problem &&
  error.status < 429 &&
  error.code !== 'payment_pending';

@Injectable()
@Dependencies(Database)
export class IdempotencyService {
  #forgetting = new BackgroundTask('Idempotency', () =>
    this.db.run(sql`
      DELETE FROM idempotency_keys
      WHERE "startedAt" < now() - ${KEEP_ANSWERS}::interval`),
  );

  constructor(db) {
    this.db = db;
  }

  /** Does `work` for the first request with a key, and replays its answer to the rest. */
  async once({ userId, key, fingerprint }, work) {
    const thisKey = sql`"userId" = ${userId} AND key = ${key}`;

    for (let polls = 0; polls < MAX_POLLS; polls += 1) {
      const claimed = await this.db.run(sql`
        INSERT INTO idempotency_keys AS stored ("userId", key, fingerprint)
        VALUES (${userId}, ${key}, ${fingerprint})
        ON CONFLICT ("userId", key) DO UPDATE SET "startedAt" = now()
        WHERE stored.answer IS NULL AND stored.fingerprint = excluded.fingerprint
          AND stored."startedAt" < now() - ${ABANDONED_AFTER}::interval`);
      if (claimed) return this.#answerFirst(thisKey, work);

      const first = await this.db.one(sql`
        SELECT fingerprint, answer FROM idempotency_keys WHERE ${thisKey}`);
      if (first && first.fingerprint !== fingerprint) {
        throw conflict(
          'idempotency_key_reused',
          'This Idempotency-Key was used for a different request.',
        );
      }
      if (first?.answer?.problem) throw new Problem(...first.answer.problem);
      if (first?.answer) return first.answer.body;
      await sleep(POLL_MS);
    }
    throw unavailable(
      'request_in_progress',
      'The first request with this key is still running.',
    );
  }

  async #answerFirst(thisKey, work) {
    const remember = (answer) =>
      this.db.run(sql`
        UPDATE idempotency_keys SET answer = ${json(answer)} WHERE ${thisKey}`);
    let body;
    try {
      body = await this.#whileClaiming(thisKey, work);
    } catch (error) {
      // Tidying up would only delay the 503: the claim lapses by itself.
      if (isConnectionLost(error)) throw error;
      const { status, code, message, extra } = error;
      await (isFinal(error)
        ? remember({ problem: [status, code, message, extra] })
        : this.db.run(sql`DELETE FROM idempotency_keys WHERE ${thisKey}`));
      throw error;
    }
    await remember({ body });
    return body;
  }

  async #whileClaiming(thisKey, work) {
    const timer = setInterval(
      () =>
        this.db
          .run(
            sql`UPDATE idempotency_keys SET "startedAt" = now() WHERE ${thisKey}`,
          )
          // An outage fails the work as well, which is where it is reported.
          .catch(() => {}),
      STILL_RUNNING_EVERY_MS,
    );
    try {
      return await work();
    } finally {
      clearInterval(timer);
    }
  }

  @Interval(FORGET_EVERY_MS)
  forgetOldAnswers() {
    this.#forgetting.tick();
  }

  onModuleDestroy() {
    return this.#forgetting.stop();
  }
}
