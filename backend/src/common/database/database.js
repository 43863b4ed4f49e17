import { PrismaClient } from '../../../generated/prisma';

/** Runs statements made with the `sql` tag. */
class Queryable {
  constructor(connection) {
    this.connection = connection;
  }

  async rows({ text, values }) {
    return (await this.connection.query(text, values)).rows;
  }

  /** The first row, or undefined. */
  async one(statement) {
    return (await this.rows(statement))[0];
  }

  /** The number of rows changed. */
  async run({ text, values }) {
    return (await this.connection.query(text, values)).count;
  }
}

class Transaction extends Queryable {
  callbacks = [];
  #unanswered = [];

  /**
   * Lets the transaction go on, up to its COMMIT, without waiting for the answer to
   * a statement that has been started. It still fails if that statement does.
   */
  proceedWithout(answer) {
    answer.catch(() => {});
    this.#unanswered.push(answer);
    return answer;
  }

  answered() {
    return Promise.all(this.#unanswered);
  }

  afterCommit(callback) {
    this.callbacks.push(callback);
  }
}

/**
 * Plain reads and writes go through `prisma`; hot paths and transactions are SQL.
 * Inside a transaction use only its `tx`: the embedded database has a single
 * connection, so anything else would wait for ever. Statements started together
 * on a `tx` share a round trip, and still run one by one in the order given.
 */
export class Database extends Queryable {
  constructor(driver) {
    super(driver);
    this.prisma = new PrismaClient({ adapter: driver.prismaAdapter });
  }

  /** Outside a transaction, everything has been committed already. */
  afterCommit(callback) {
    callback();
  }

  async transaction(work) {
    let tx;
    const result = await this.connection.transaction(
      async (connection) => {
        tx = new Transaction(connection);
        try {
          return await work(tx);
        } catch (error) {
          // After one failure every statement fails, so the first is the cause.
          await tx.answered();
          throw error;
        }
      },
      () => tx.answered(),
    );
    for (const callback of tx.callbacks) callback();
    return result;
  }

  listen(channel, onMessage, onGap) {
    return this.connection.listen(channel, onMessage, onGap);
  }

  async close() {
    await this.prisma.$disconnect();
    await this.connection.close();
  }
}
