import { empty, sql } from '../../common/database/sql';

const INSTANTS = [
  'createdAt',
  'updatedAt',
  'expiresAt',
  'cancelBy',
  'answeredAt',
  'returnedAt',
  'closedAt',
];

/** The rules compare instants as ISO strings. */
function toOrder({ stored: order, ...additions }) {
  for (const name of INSTANTS) {
    order[name] &&= new Date(order[name]).toISOString();
  }
  return Object.assign(order, additions);
}

/**
 * Orders as the rules take them. `rest` continues the query from `orders o`,
 * and `columns` adds to each order.
 */
export async function readOrders(db, rest, columns = empty) {
  // The driver reads one JSON value much faster than fifty columns.
  const rows = await db.rows(sql`
    SELECT to_json(o) AS stored,
      CASE WHEN o.status NOT IN ('requested', 'accepted') THEN (
        SELECT to_jsonb(d) - 'orderId' FROM damage_reports d WHERE d."orderId" = o.id
      ) END AS claim,
      CASE WHEN o.status = 'completed' THEN (
        SELECT json_build_object('stars', stars, 'comment', comment)
        FROM reviews WHERE "orderId" = o.id
      ) END AS review,
      CASE WHEN o.status = 'accepted' THEN (
        SELECT min("dueBackOn") FROM items WHERE id = ANY (o."itemIds")
      ) END AS "gearDueBackOn"
      ${columns}
    FROM orders o ${rest}`);
  return rows.map(toOrder);
}

export const readOrder = async (db, id, columns) =>
  (await readOrders(db, sql`WHERE o.id = ${id}`, columns))[0];

/** The store's requests that ask for any of these items. */
export const readRequestsFor = (db, storeId, itemIds, columns) =>
  readOrders(
    db,
    sql`WHERE o."storeId" = ${storeId} AND o.status = 'requested'
      AND o."itemIds" && ${itemIds}::uuid[] ORDER BY o.seq`,
    columns,
  );

export const itemIdsOf = (orders) => [
  ...new Set(orders.flatMap((order) => order.itemIds)),
];
