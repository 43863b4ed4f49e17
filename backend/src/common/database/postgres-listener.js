import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const GAPS = 'gaps';
const RELISTEN_DELAY_MS = 250;
const ROLL_CALL_MS = 1000;

// An instance that has gone may have committed what it never announced.
const ROLL_CALL = `
  WITH gone AS (
    DELETE FROM listeners WHERE pid NOT IN (SELECT pid FROM pg_stat_activity)
    RETURNING pid)
  SELECT pg_notify('${GAPS}', '') WHERE $1 OR EXISTS (SELECT FROM gone)`;

const pause = (ms) => sleep(ms, null, { ref: false });
const ignore = () => {};

/** Listens on a connection of its own, and calls `onGap` when messages may have been missed. */
export class PostgresListener {
  #client = null;
  #closed = false;
  #hasGapToReport = false;

  constructor(options, channel, onMessage, onGap) {
    Object.assign(this, { options, channel, onMessage, onGap });
  }

  async start() {
    await this.#connect();
    this.#keepListening();
  }

  /** Has every instance, this one included, call its `onGap`. */
  reportGap() {
    this.#hasGapToReport = true;
  }

  async #connect() {
    this.#client = new pg.Client(this.options)
      .on('error', ignore)
      .on('notification', ({ channel, payload }) =>
        channel === GAPS ? this.onGap() : this.onMessage(payload),
      );
    await this.#client.connect();
    await this.#client.query(`
      LISTEN ${pg.escapeIdentifier(this.channel)};
      LISTEN ${GAPS};
      INSERT INTO listeners VALUES (pg_backend_pid()) ON CONFLICT DO NOTHING`);
  }

  // The roll call also finds out when this connection has broken or fallen silent.
  async #keepListening() {
    let connected = true;
    for (;;) {
      await pause(connected ? ROLL_CALL_MS : RELISTEN_DELAY_MS);
      if (this.#closed) return;
      try {
        if (!connected) await this.#connect();
        const hasGap = this.#hasGapToReport || !connected;
        this.#hasGapToReport = false;
        await this.#client.query(ROLL_CALL, [hasGap]);
        connected = true;
      } catch {
        connected = false;
        this.#client.end();
      }
    }
  }

  async close() {
    this.#closed = true;
    await this.#client?.end();
  }
}
