import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { loadGear, loadGearOfOrder } from '../availability/load-gear';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { Actor, OrderStatus } from '../rules/enums';
import { blocksOf, itemStatesOf } from '../rules/orders/footprint';
import { OrderDraft } from '../rules/orders/order-draft';
import { isUnsettled } from '../rules/orders/payment-steps';
import { isDisplaced } from '../rules/orders/rivals';
import { isOpen } from '../rules/orders/states';
import { notFound } from '../rules/problem';
import { lockStore } from '../stores/lock-store';
import { OrderWriter } from './storage/order-writer';
import { itemIdsOf, readOrder, readRequestsFor } from './storage/read-orders';

// Read with the order, because it usually spares the search for displaced requests.
const contestedColumn = sql`, EXISTS (
  SELECT FROM orders WHERE "storeId" = o."storeId" AND status = 'requested'
    AND "itemIds" && o."itemIds" AND id <> o.id) AS "isContested"`;

const settledFootprint = (order) => [
  blocksOf({ ...order, pending: null }),
  itemStatesOf(order).map(({ status }) => status),
];

/** Whether a change may have cost a request its days, this order included. */
function mayDisplace({ stored, order }) {
  if (order.pending) return false;
  if (order.status === OrderStatus.REQUESTED)
    return Boolean(stored.pending || stored.change);
  const takesDays = isOpen(order) || order.lines.some((line) => line.kept);
  return (
    stored.isContested &&
    takesDays &&
    !isDeepStrictEqual(settledFootprint(stored), settledFootprint(order))
  );
}

/**
 * Changes orders under their store's lock. No money moves in here: each method
 * answers with the orders that it saved, for the caller to settle afterwards.
 */
@Injectable()
@Dependencies(Database, Clock, OrderWriter)
export class OrderEditor {
  constructor(db, clock, writer) {
    this.db = db;
    this.clock = clock;
    this.writer = writer;
  }

  /**
   * Runs `work(draft, tx, gear)` on an order that has caught up with its deadlines.
   * If that leaves no money to move, `readBack(tx)` travels with the commit, and
   * the promise of its answer is `shown`.
   */
  edit(orderId, work, { needsGear, readBack } = {}) {
    return this.db.transaction(async (tx) => {
      const storeId = sql`(SELECT "storeId" FROM orders WHERE id = ${orderId})`;
      const [store, stored, gear] = await Promise.all([
        lockStore(tx, storeId, sql`id`),
        readOrder(tx, orderId, contestedColumn),
        needsGear && loadGearOfOrder(tx, orderId, this.clock.now()),
      ]);
      if (!store) throw notFound('order');

      const draft = new OrderDraft(stored, this.clock.now().toISOString());
      draft.catchUp();
      await work(draft, tx, gear);
      draft.catchUp();
      if (!draft.changed) return { order: draft.order, displaced: [] };

      await this.writer.save(tx, draft);
      const displaced = mayDisplace(draft)
        ? await this.#rejectDisplaced(tx, store.id, draft.order.itemIds)
        : [];
      const order = displaced.find(({ id }) => id === orderId) ?? draft.order;
      return {
        order,
        displaced: displaced.filter(({ id }) => id !== orderId),
        shown:
          readBack && !isUnsettled(order)
            ? tx.proceedWithout(readBack(tx))
            : undefined,
      };
    });
  }

  /** Runs `work(tx)`, which takes days of an item, and rejects the requests on them. */
  takeDays(storeId, itemId, work) {
    return this.db.transaction(async (tx) => {
      await lockStore(tx, storeId);
      const result = await work(tx);
      return {
        result,
        displaced: await this.#rejectDisplaced(tx, storeId, [itemId]),
      };
    });
  }

  async #rejectDisplaced(tx, storeId, itemIds) {
    // A request that waits for a payment is looked at when that ends.
    const requests = (await readRequestsFor(tx, storeId, itemIds)).filter(
      ({ pending }) => !pending,
    );
    if (requests.length === 0) return [];

    const now = this.clock.now().toISOString();
    const gear = await loadGear(tx, itemIdsOf(requests), now);
    const displaced = [];
    for (const request of requests) {
      const draft = new OrderDraft(request, now);
      if (!isDisplaced(request, gear, draft.contextFor(Actor.SYSTEM).today))
        continue;
      draft.catchUp();
      if (isOpen(draft.order)) draft.begin('displace', Actor.SYSTEM);
      await this.writer.save(tx, draft);
      displaced.push(draft.order);
    }
    return displaced;
  }
}
