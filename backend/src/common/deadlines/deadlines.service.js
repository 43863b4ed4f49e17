import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { BackgroundTask } from '../background-task';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { sql } from '../database/sql';

const SWEEP_MS = 1000;
const BATCH = 8;
// How long a claimed deadline stays with one instance before another may retry it.
const LEASE = '15 seconds';

/** The statement that sets, moves or (with no `dueAt`) drops a subject's deadline. */
export const setDeadline = (kind, subjectId, dueAt) =>
  dueAt
    ? sql`
      INSERT INTO deadlines (kind, "subjectId", "dueAt")
      VALUES (${kind}, ${subjectId}, ${dueAt})
      ON CONFLICT (kind, "subjectId")
      DO UPDATE SET "dueAt" = excluded."dueAt", "leasedUntil" = NULL`
    : sql`DELETE FROM deadlines WHERE kind = ${kind} AND "subjectId" = ${subjectId}`;

/**
 * Runs stored deadlines when the marketplace's clock reaches them. A handler
 * that fails or is cut off runs again, so it must check whether its work is done.
 */
@Injectable()
@Dependencies(Database, Clock)
export class DeadlinesService {
  #handlers = new Map();
  #logger = new Logger('Deadlines');
  #task = new BackgroundTask('Deadlines', () => this.#runDue());

  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  handle(kind, handler) {
    this.#handlers.set(kind, handler);
  }

  @Interval(SWEEP_MS)
  sweep() {
    this.#task.tick();
  }

  /** Runs what falls due up to `instant` in order, calling `moveClock` to each. */
  runUntil(instant, moveClock) {
    return this.#task.runAlone(async () => {
      for (;;) {
        const { dueAt } = await this.db.one(sql`
          SELECT min("dueAt") AS "dueAt" FROM deadlines
          WHERE "dueAt" <= ${instant}
            AND ("leasedUntil" IS NULL OR "leasedUntil" < now())`);
        if (!dueAt) return moveClock(instant);
        if (dueAt > this.clock.now()) await moveClock(dueAt);
        await this.#runDue();
      }
    });
  }

  async #runDue() {
    let claimed;
    do {
      claimed = await this.db.rows(sql`
        UPDATE deadlines SET "leasedUntil" = now() + ${LEASE}::interval
        WHERE (kind, "subjectId") IN (
          SELECT kind, "subjectId" FROM deadlines
          WHERE "dueAt" <= ${this.clock.now()}
            AND ("leasedUntil" IS NULL OR "leasedUntil" < now())
          ORDER BY "dueAt" LIMIT ${BATCH}
          FOR UPDATE SKIP LOCKED)
        RETURNING kind, "subjectId", "leasedUntil"::text AS lease`);
      await Promise.all(claimed.map((deadline) => this.#run(deadline)));
    } while (claimed.length > 0 && !this.#task.stopped);
  }

  async #run({ kind, subjectId, lease }) {
    try {
      await this.#handlers.get(kind)(subjectId);
      // A handler that set a new deadline cleared the lease, and its row stays.
      await this.db.run(sql`
        DELETE FROM deadlines
        WHERE kind = ${kind} AND "subjectId" = ${subjectId}
          AND "leasedUntil"::text = ${lease}`);
    } catch (error) {
      this.#logger.error(error);
    }
  }

  onModuleDestroy() {
    return this.#task.stop();
  }
}
