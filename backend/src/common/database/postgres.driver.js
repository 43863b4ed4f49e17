import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import { columnParsers } from './column-parsers';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 4000;
const STATEMENT_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 250;
// Each prepared statement costs memory on every connection.
const MAX_PREPARED = 500;

const types = {
  getTypeParser: (oid) => columnParsers[oid] ?? pg.types.getTypeParser(oid),
};

// A broken connection also fails its running query, which is where it is reported.
const ignore = () => {};

export class PostgresDriver {
  #statementNames = new Map();
  #listener = null;
  #closed = false;

  constructor(connectionString) {
    this.options = {
      connectionString,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
      options: '-c jit=off -c timezone=UTC',
    };
    this.pool = new pg.Pool({ ...this.options, max: POOL_SIZE })
      .on('error', ignore)
      .on('connect', (client) => client.on('error', ignore));
    this.prismaAdapter = new PrismaPg(this.pool, {
      statementNameGenerator: ({ sql }) => this.#nameOf(sql),
    });
  }

  #nameOf(text) {
    const names = this.#statementNames;
    if (!names.has(text) && names.size < MAX_PREPARED) {
      names.set(text, `statement_${names.size}`);
    }
    return names.get(text);
  }

  async query(text, values, client = this.pool) {
    const name = this.#nameOf(text);
    const { rows, rowCount } = await client.query({
      name,
      text,
      values,
      types,
    });
    return { rows, count: rowCount };
  }

  async transaction(work) {
    const client = await this.pool.connect();
    let broken;
    try {
      await client.query('BEGIN');
      const result = await work({
        query: (text, values) => this.query(text, values, client),
        script: async (text) => [await client.query(text)].flat().at(-1),
      });
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  /** Listens until closed. `onGap` runs when messages may have been missed. */
  async listen(channel, onMessage, onGap) {
    const client = new pg.Client(this.options);
    this.#listener = client;
    client.on('error', ignore);
    client.on('notification', ({ payload }) => onMessage(payload));
    client.once('end', () =>
      setTimeout(() => {
        if (this.#closed) return;
        this.listen(channel, onMessage, onGap).then(onGap, ignore);
      }, RELISTEN_DELAY_MS).unref(),
    );
    await client.connect();
    await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
  }

  async close() {
    this.#closed = true;
    await Promise.all([this.#listener?.end(), this.pool.end()]);
  }
}
