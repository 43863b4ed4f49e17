import { Dependencies, Injectable } from '@nestjs/common';
import { loadGear } from '../../availability/load-gear';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { sql } from '../../common/database/sql';
import { countDays } from '../../rules/days';
import { Actor, OrderAction, OrderStatus } from '../../rules/enums';
import { priceOfChange } from '../../rules/orders/amounts';
import { isEarlyEnd } from '../../rules/orders/date-changes';
import { assertAllowed, contextOf } from '../../rules/orders/machine';
import { roleIn } from '../../rules/orders/states';
import { TRANSITIONS } from '../../rules/orders/transitions';
import { isSaleBarred } from '../../rules/orders/transitions/keeping';
import { notFound } from '../../rules/problem';
import {
  itemIdsOf,
  readOrder,
  readOrders,
  readRequestsFor,
} from '../storage/read-orders';
import { detailColumns, orderDetail } from './order-detail';
import { orderSummary, summaryColumns } from './order-summary';
import { withConsequences } from './request-view';

export const readForDetail = (db, orderId) =>
  readOrder(db, orderId, detailColumns);

/** Shows orders to their two sides, and to nobody else. */
@Injectable()
@Dependencies(Database, Clock)
export class OrderReader {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  #contextFor(order, userId) {
    const role = order && roleIn(order, userId);
    if (!role) throw notFound('order');
    return contextOf(order, role, this.clock.now().toISOString());
  }

  summarise(order, userId) {
    return orderSummary(order, this.#contextFor(order, userId));
  }

  async summaries(orderIds, userId) {
    const orders = await readOrders(
      this.db,
      sql`WHERE o.id = ANY (${orderIds}::uuid[])`,
      summaryColumns,
    );
    return orders.map((order) => this.summarise(order, userId));
  }

  /** `justRead` is an answer of `readForDetail` that the caller already has. */
  async detail(orderId, userId, justRead) {
    const order = justRead ?? (await readForDetail(this.db, orderId));
    const context = this.#contextFor(order, userId);
    const detail = orderDetail(order, context);

    if (
      order.status === OrderStatus.REQUESTED &&
      context.actor === Actor.PROVIDER
    ) {
      const addConsequences = await this.consequencesOf([order]);
      return addConsequences(detail, order);
    }
    const forSale = detail.items.filter((item) => item.keep);
    if (forSale.length > 0) {
      const gear = await loadGear(this.db, order.itemIds, context.now);
      for (const { keep, itemId } of forSale) {
        keep.blocked = isSaleBarred(order, gear, itemId, context.today);
      }
    }
    return detail;
  }

  /** Loads what these requests of one store compete with, in two queries. */
  async consequencesOf(orders) {
    const requests = await readRequestsFor(
      this.db,
      orders[0].storeId,
      itemIdsOf(orders),
      summaryColumns,
    );
    const gear = await loadGear(
      this.db,
      itemIdsOf([...orders, ...requests]),
      this.clock.now(),
    );
    return (view, order) => withConsequences(view, order, requests, gear);
  }

  /** The price of other dates, or the refusal that proposing them would get. */
  async quoteChange(orderId, userId, range) {
    const order = await readOrder(this.db, orderId);
    const context = this.#contextFor(order, userId);
    const needsApproval = !isEarlyEnd(order, range, context.actor);
    const action = needsApproval
      ? OrderAction.PROPOSE_CHANGE
      : OrderAction.END_EARLY;

    assertAllowed(order, action, context);
    const gear = await loadGear(this.db, order.itemIds, context.now);
    TRANSITIONS[action].prepare(order, { ...context, input: range, gear });
    return {
      ...range,
      days: countDays(range),
      ...priceOfChange(order, range),
      needsApproval,
    };
  }
}
