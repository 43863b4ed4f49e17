import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import { columnParsers } from './column-parsers';
import { isConnectionLost } from './outage';
import { PostgresListener } from './postgres-listener';
import { StatementNames } from './statement-names';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 4000;
const STATEMENT_TIMEOUT_MS = 10_000;
// A database that has fallen silent cannot time a statement out itself.
const ANSWER_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;
const SCRIPT_TIMEOUT_MS = 24 * 3_600_000;

const types = {
  getTypeParser: (oid) => columnParsers[oid] ?? pg.types.getTypeParser(oid),
};

// A broken connection also fails its running query, which is where it is reported.
const ignore = () => {};

/** Holds the client's writes back until this tick ends, so that they leave as one packet. */
function batching(client) {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  return client;
}

export class PostgresDriver {
  #statementNames = new StatementNames();
  #listener = null;

  constructor(connectionString) {
    this.options = {
      connectionString,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: ANSWER_TIMEOUT_MS,
      idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
      // Keepalives let the database notice an instance whose machine has vanished.
      options:
        '-c jit=off -c timezone=UTC -c tcp_keepalives_idle=10 -c tcp_keepalives_interval=2',
    };
    this.pool = new pg.Pool({
      ...this.options,
      max: POOL_SIZE,
      pipeline: true,
      types,
    })
      .on('error', ignore)
      .on('connect', (client) => client.on('error', ignore));
    this.prismaAdapter = new PrismaPg(this.pool, {
      statementNameGenerator: ({ sql }) => this.#statementNames.of(sql),
    });
  }

  async query(text, values, client = this.pool) {
    const name = this.#statementNames.of(text);
    const { rows, rowCount } = await client.query({ name, text }, values);
    return { rows, count: rowCount };
  }

  /** `answered()` waits for the statements that `work` has left under way. */
  async transaction(work, answered) {
    const client = await this.pool.connect();
    let broken;
    const connection = {
      query: (text, values) => this.query(text, values, batching(client)),
      script: async (text) =>
        [await client.query({ text, query_timeout: SCRIPT_TIMEOUT_MS })]
          .flat()
          .at(-1),
    };
    try {
      // BEGIN travels with the first statements. Should it fail, closing the connection ends the work.
      const [, result] = await Promise.all([
        batching(client)
          .query('BEGIN')
          .catch((error) => {
            broken = error;
            throw error;
          }),
        work(connection),
      ]);
      // After a failed statement, COMMIT rolls back.
      await Promise.all([answered?.(), batching(client).query('COMMIT')]);
      return result;
    } catch (error) {
      if (broken || isConnectionLost(error)) broken = error;
      else
        await client.query('ROLLBACK').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  /** Listens until closed. `onGap` runs when messages may have been missed. */
  listen(channel, onMessage, onGap) {
    const listener = new PostgresListener(
      this.options,
      channel,
      onMessage,
      onGap,
    );
    this.#listener = listener;
    // A write whose connection broke may be committed, and nobody will announce it.
    this.pool.on('release', (error) => {
      if (error && isConnectionLost(error)) listener.reportGap();
    });
    return listener.start();
  }

  async close() {
    // The listener goes last, because its end is the others' sign that all is committed.
    await this.pool.end();
    await this.#listener?.close();
  }
}
