import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database';
import { empty, sql } from '../../common/database/sql';
import { readCursor, sequence, toPage } from '../../common/paging';
import { day, instant } from '../../common/validation/fields';
import { OrderStatus, OrderTab, Role } from '../../rules/enums';
import { OPEN, STATUSES_OF_TAB, UNDER_WAY } from '../../rules/orders/states';
import { readOrders } from '../storage/read-orders';
import { OrderReader } from '../views/order-reader';
import { summaryColumns } from '../views/order-summary';
import { backgroundColumns } from '../views/request-view';

const storeOf = (userId) =>
  sql`(SELECT id FROM stores WHERE "ownerId" = ${userId})`;

const ordersOf = (role, userId) =>
  role === Role.PROVIDER
    ? sql`"storeId" = ${storeOf(userId)}`
    : sql`"customerId" = ${userId}`;

/** What is still to come is listed by its due day. A partial index needs its statuses spelt out. */
const DUE_DAYS = {
  [OrderTab.UPCOMING]: {
    name: 'start',
    column: sql`start`,
    statuses: sql`status IN ('requested', 'accepted')`,
  },
  [OrderTab.ACTIVE]: {
    name: 'end',
    column: sql`"end"`,
    statuses: sql`status IN ('active', 'returned')`,
  },
};

@Injectable()
@Dependencies(Database, OrderReader)
export class OrderListsService {
  constructor(db, reader) {
    this.db = db;
    this.reader = reader;
  }

  list(userId, { role, tab, ...page }) {
    const statuses = STATUSES_OF_TAB[tab] ?? Object.values(OrderStatus);
    const which = ordersOf(role, userId);
    return DUE_DAYS[tab]
      ? this.#soonestFirst(userId, which, DUE_DAYS[tab], page)
      : this.#newestFirst(userId, which, statuses, page);
  }

  async #soonestFirst(userId, which, due, { cursor, limit }) {
    const [dueOn, seq] = readCursor(cursor, day, sequence);
    const orders = await readOrders(
      this.db,
      sql`WHERE ${which} AND ${due.statuses}
        ${cursor ? sql`AND (${due.column}, seq) > (${dueOn}::date, ${seq}::bigint)` : empty}
        ORDER BY ${due.column}, seq LIMIT ${limit + 1}`,
      summaryColumns,
    );
    return toPage(
      orders,
      limit,
      (order) => [order[due.name], order.seq],
      (order) => this.reader.summarise(order, userId),
    );
  }

  /** Reads one short index range for each status, however many orders there are. */
  async #newestFirst(userId, which, statuses, { cursor, limit }) {
    const [before = Number.MAX_SAFE_INTEGER] = readCursor(cursor, sequence);
    const orders = await readOrders(
      this.db,
      sql`JOIN (
        SELECT id FROM unnest(${statuses}::text[]) AS wanted, LATERAL (
          SELECT id, seq FROM orders WHERE ${which} AND status = wanted AND seq < ${before}
          ORDER BY seq DESC LIMIT ${limit + 1}) newest
        ORDER BY seq DESC LIMIT ${limit + 1}) page USING (id)
      ORDER BY o.seq DESC`,
      summaryColumns,
    );
    return toPage(
      orders,
      limit,
      (order) => [order.seq],
      (order) => this.reader.summarise(order, userId),
    );
  }

  async inbox(userId, { cursor, limit }) {
    const [expiresAt, seq] = readCursor(cursor, instant, sequence);
    const requests = await readOrders(
      this.db,
      sql`WHERE o."storeId" = ${storeOf(userId)} AND o.status = 'requested'
        ${cursor ? sql`AND (o."expiresAt", o.seq) > (${expiresAt}::timestamptz, ${seq}::bigint)` : empty}
        ORDER BY o."expiresAt", o.seq LIMIT ${limit + 1}`,
      backgroundColumns,
    );
    const addConsequences =
      requests.length > 0 && (await this.reader.consequencesOf(requests));
    return toPage(
      requests,
      limit,
      (order) => [order.expiresAt, order.seq],
      (order) => addConsequences(this.reader.summarise(order, userId), order),
    );
  }

  /** How many orders wait for this user's answer, for the tabs' badges. */
  counts(userId) {
    const asProvider = ordersOf(Role.PROVIDER, userId);
    return this.db.one(sql`
      SELECT
        (SELECT count(*) FROM orders WHERE ${asProvider} AND status = 'requested'
          AND change IS NULL AND money->>'cardNeeded' = 'false') AS requests,
        (SELECT count(*) FROM orders WHERE ${asProvider} AND status = ANY (${UNDER_WAY})
          AND (change->>'by' = 'customer' OR problem IS NOT NULL
            OR (status = 'active' AND "returnReport"->>'disputed' = 'false'))) AS provider,
        (SELECT count(*) FROM orders o WHERE ${ordersOf(Role.CUSTOMER, userId)}
          AND status = ANY (${OPEN})
          AND (change->>'by' = 'provider' OR money->>'cardNeeded' = 'true' OR EXISTS (
            SELECT FROM damage_reports
            WHERE "orderId" = o.id AND status = 'open' AND answer IS NULL))) AS customer`);
  }

  async earnings(userId, page) {
    const earning = sql`${ordersOf(Role.PROVIDER, userId)} AND "earningsCents" > 0`;
    const statuses = [
      ...UNDER_WAY,
      OrderStatus.COMPLETED,
      OrderStatus.CANCELLED,
    ];
    const [list, totals] = await Promise.all([
      this.#newestFirst(userId, earning, statuses, page),
      this.db.one(sql`
        SELECT (SELECT currency FROM stores WHERE "ownerId" = ${userId}),
          coalesce(sum("earningsCents" - paid), 0) AS "pendingCents",
          coalesce(sum(paid), 0) AS "paidCents"
        FROM orders, CAST(money->>'paidOutCents' AS bigint) AS paid
        WHERE ${earning} AND status = ANY (${statuses})`),
    ]);
    return { ...list, ...totals };
  }
}
