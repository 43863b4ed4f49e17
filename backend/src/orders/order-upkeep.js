import { Dependencies, Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { BackgroundTask } from '../common/background-task';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { DeadlinesService } from '../common/deadlines/deadlines.service';
import { OrderEditor } from './order-editor';
import { SettlementService } from './settlement.service';
import { FIRST_RETRY_SECONDS, ORDER_DEADLINE } from './storage/order-writes';
import { readOrders } from './storage/read-orders';

const RETRY_EVERY_MS = 1000;
const RETRY_BATCH = 50;
// A gateway that is down gets room to recover, but an order is not kept waiting long after.
const LONGEST_RETRY_SECONDS = 30;

/** Moves orders on with nobody asking: at their deadlines, and after a gateway fault or a crash. */
@Injectable()
@Dependencies(Database, DeadlinesService, OrderEditor, SettlementService)
export class OrderUpkeep {
  #retries = new BackgroundTask('Payment retries', () =>
    this.#resume(sql`now()`),
  );

  constructor(db, deadlines, editor, settlement) {
    this.db = db;
    this.editor = editor;
    this.settlement = settlement;
    deadlines.handle(ORDER_DEADLINE, (orderId) => this.#meetDeadline(orderId));
  }

  async #meetDeadline(orderId) {
    const { order, displaced } = await this.editor.edit(orderId, (draft) => {
      // Saving sets the next deadline, even if this one turned out to be stale.
      draft.changed = true;
    });
    await this.settlement.settleAll([order, ...displaced]);
  }

  @Interval(RETRY_EVERY_MS)
  retryPayments() {
    this.#retries.tick();
  }

  /** Tries unfinished gateway steps without waiting for their turn. */
  retryPaymentsNow() {
    return this.#retries.runAlone(() => this.#resume(sql`'infinity'`));
  }

  async #resume(dueBy) {
    const claimed = await this.db.rows(sql`
      UPDATE orders SET retries = retries + 1, "retryAt" = now() + make_interval(secs =>
        least(${FIRST_RETRY_SECONDS} * 2 ^ least(retries, 10), ${LONGEST_RETRY_SECONDS}))
      WHERE id IN (
        SELECT id FROM orders WHERE "retryAt" <= ${dueBy}
        ORDER BY "retryAt" LIMIT ${RETRY_BATCH}
        FOR NO KEY UPDATE SKIP LOCKED)
      RETURNING id`);
    if (claimed.length === 0) return;
    const ids = claimed.map(({ id }) => id);
    await this.settlement.settleAll(
      await readOrders(this.db, sql`WHERE o.id = ANY (${ids}::uuid[])`),
    );
  }

  onModuleDestroy() {
    return this.#retries.stop();
  }
}
