import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Database } from './database/database';
import { isOutage } from './database/outage';
import { sql } from './database/sql';

const CHANNEL = 'events';
const BATCH_MS = 25;
const RETRY_MS = 500;
// NOTIFY carries 8,000 bytes, and a character takes up to four.
const PIECES = /.{1,1900}/gsu;

/** Emitted after a lost connection or the end of another instance: re-read what you cache. */
export const EVENTS_MISSED = 'events-missed';

/**
 * Tells every instance, this one included, that something was committed.
 * Events travel in batches after the commit, because NOTIFY inside a
 * transaction makes all commits queue.
 */
@Injectable()
@Dependencies(Database)
export class EventBus {
  #instanceId = randomUUID();
  #emitter = new EventEmitter();
  #logger = new Logger('EventBus');
  #outbox = [];
  #piecesSent = 0;
  #received = '';
  #timer = null;
  #stopped = false;

  constructor(db) {
    this.db = db;
  }

  onModuleInit() {
    return this.db.listen(
      CHANNEL,
      (text) => this.#receive(text),
      () => this.#emitter.emit(EVENTS_MISSED),
    );
  }

  // An event's pieces share one transaction, so they arrive together and in order.
  #receive(text) {
    if (text.startsWith(this.#instanceId)) return;
    const [, index, count, piece] = text.match(/^\S+ (\d+)\/(\d+) (.*)$/s);
    this.#received = index === '1' ? piece : this.#received + piece;
    if (index === count) this.#emitter.emit(...JSON.parse(this.#received));
  }

  on(topic, listener) {
    this.#emitter.on(topic, async (payload) => {
      try {
        await listener(payload);
      } catch (error) {
        this.#logger.error(error);
      }
    });
  }

  /** `db` is the transaction that the event waits for, or the database itself. */
  publish(db, topic, payload) {
    db.afterCommit(() => {
      this.#emitter.emit(topic, payload);
      const pieces = JSON.stringify([topic, payload]).match(PIECES);
      for (const [index, piece] of pieces.entries()) {
        // The serial number stops PostgreSQL from folding equal pieces into one.
        const sender = `${this.#instanceId}:${this.#piecesSent++}`;
        this.#outbox.push(`${sender} ${index + 1}/${pieces.length} ${piece}`);
      }
      this.#sendSoon(BATCH_MS);
    });
  }

  #sendSoon(delay) {
    if (this.#stopped || this.#outbox.length === 0) return;
    this.#timer ??= setTimeout(async () => {
      const sent = await this.#send();
      this.#timer = null;
      this.#sendSoon(sent ? BATCH_MS : RETRY_MS);
    }, delay);
  }

  async #send() {
    const batch = this.#outbox.splice(0);
    try {
      await this.db.run(sql`
        SELECT pg_notify(${CHANNEL}, event) FROM unnest(${batch}::text[]) event`);
      return true;
    } catch (error) {
      if (isOutage(error)) this.#outbox = batch.concat(this.#outbox);
      else this.#logger.error(error);
      return false;
    }
  }

  async onApplicationShutdown() {
    this.#stopped = true;
    clearTimeout(this.#timer);
    await this.#send();
  }
}
