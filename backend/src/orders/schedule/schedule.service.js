import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { empty, sql } from '../../common/database/sql';
import { readCursor, toPage } from '../../common/paging';
import { id, instant } from '../../common/validation/fields';
import {
  addDays,
  dayIn,
  daysBetween,
  NO_END,
  overlaps,
} from '../../rules/days';
import { NextStep, OrderStatus } from '../../rules/enums';
import { Limits } from '../../rules/limits';
import { forbidden, notFound } from '../../rules/problem';
import { spanColumns, withSpans } from './spans';

const DAYS_SHOWN = 28;

function presentDue({ status, ...order }, today) {
  if (status === OrderStatus.ACCEPTED) {
    return {
      ...order,
      step: NextStep.HANDOVER,
      daysLate: daysBetween(order.start, today),
    };
  }
  const daysLate = daysBetween(order.end, today);
  return {
    ...order,
    step: daysLate > 0 ? NextStep.OVERDUE : NextStep.RETURN,
    daysLate,
  };
}

@Injectable()
@Dependencies(Database, Clock)
export class ScheduleService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  /** A page of the provider's items over four weeks, and what is due today. */
  async ofStore(userId, { from, cursor, limit }) {
    const [afterCreation, afterId] = readCursor(cursor, instant, id);
    const store = await this.db.one(sql`
      SELECT id, "timeZone", away FROM stores WHERE "ownerId" = ${userId} AND status <> 'deleted'`);
    if (!store) throw notFound('store');

    const today = dayIn(store.timeZone, this.clock.now());
    const start = from ?? today;
    const period = { start, end: addDays(start, DAYS_SHOWN - 1) };
    const items = await this.db.rows(sql`
      SELECT i."createdAt", ${spanColumns(period)} FROM items i
      WHERE i."storeId" = ${store.id} AND i.status IN ('active', 'paused')
        ${afterId ? sql`AND (i."createdAt", i.id) > (${afterCreation}::timestamptz, ${afterId}::uuid)` : empty}
      ORDER BY i."createdAt", i.id LIMIT ${limit + 1}`);

    return {
      today,
      period,
      away: store.away.filter((range) => overlaps(range, period)),
      due: cursor ? [] : await this.#due(store.id, today),
      ...toPage(
        items,
        limit,
        (item) => [item.createdAt, item.id],
        (item) => withSpans(item, period),
      ),
    };
  }

  /** Everything that fills one item's days from today on. */
  async ofItem(itemId, userId) {
    const { timeZone } = await this.ownItem(itemId, userId);
    const today = dayIn(timeZone, this.clock.now());
    const period = { start: today, end: NO_END };
    const item = await this.db.one(
      sql`SELECT ${spanColumns(period)} FROM items i WHERE i.id = ${itemId}`,
    );
    return { today, ...withSpans(item, period) };
  }

  /** The item's store and zone, for its owner only. */
  async ownItem(itemId, userId) {
    const item = await this.db.one(sql`
      SELECT i."storeId", s."ownerId", s."timeZone"
      FROM items i JOIN stores s ON s.id = i."storeId"
      WHERE i.id = ${itemId} AND i.status <> 'deleted'`);
    if (!item) throw notFound('item');
    if (item.ownerId !== userId)
      throw forbidden('Only its provider can manage the days of this item.');
    return item;
  }

  async #due(storeId, today) {
    const orders = await this.db.rows(sql`
      SELECT o.id AS "orderId", o.status, o.start, o."end", o."handoverTime", o."pickupWindow",
        o.delivery IS NOT NULL AS delivered, u."displayName" AS "customerName",
        jsonb_path_query_array(o.lines, '$[*].title') AS titles
      FROM orders o JOIN users u ON u.id = o."customerId"
      WHERE o."storeId" = ${storeId}
        AND (o.status = 'accepted' AND o.start <= ${today}::date
          OR o.status = 'active' AND o."end" <= ${today}::date)
      ORDER BY o."end" < ${today}::date DESC, o.status DESC, o.seq
      LIMIT ${Limits.maxPageSize}`);
    return orders.map((order) => presentDue(order, today));
  }
}
