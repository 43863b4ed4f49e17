import { sql } from '../common/database/sql';
import { Limits } from '../rules/limits';
import { invalid, notFound } from '../rules/problem';

// Older blocks cannot reach today in any zone, even with their turnaround.
const LOOK_BACK_DAYS = Limits.turnaroundDays + 2;

// If PostgreSQL could count the ids, it would plan this afresh on every call.
const gearQuery = (selectIds, now) => sql`
    SELECT i.id, i."storeId", i.status, i.title, i.photos[1] AS "photoUrl", i.category,
      i.brand, i.model, i."pricePerDayCents", i."pricePerWeekCents", i."pricePerMonthCents",
      i."minDays", i."turnaroundDays", i."depositCents", i.conditions, i."deliveryOffered",
      i."deliveryFeeCents", i."salePriceCents", i."creditDays", i."newPriceCents",
      i."expiresOn", i."dueBackOn",
      (SELECT row_to_json(s) FROM (
        SELECT id, "ownerId", name, status, currency, "timeZone", "noticeDays",
          "handoverTime", "deliveryRadiusKm", "publicLat", "publicLng", away
        FROM stores WHERE id = i."storeId") s) AS store,
      (SELECT coalesce(json_agg(b ORDER BY b.start), '[]') FROM (
        SELECT start, "end", reason, "orderId", provisional FROM blocked_ranges
        WHERE "itemId" = i.id
          AND "end" >= ${now}::timestamptz::date - ${LOOK_BACK_DAYS}::int) b) AS blocks
    FROM unnest((${selectIds})) WITH ORDINALITY AS wanted (id, position)
    JOIN items i USING (id)
    ORDER BY position`;

/**
 * Items of one store with their current blocks, as rules/availability takes them:
 * `{store, items}` in the order asked for, whatever their status. One query.
 */
export async function loadGear(db, itemIds, now) {
  const rows = await db.rows(gearQuery(sql`SELECT ${itemIds}::uuid[]`, now));
  if (rows.length < itemIds.length) throw notFound('item');
  const [{ store }] = rows;
  if (rows.some((item) => item.storeId !== store.id)) {
    throw invalid({ itemIds: 'One order holds items of one store only.' });
  }
  return { store, items: rows };
}

/** The same for an order's items, without having to read the order first. */
export async function loadGearOfOrder(db, orderId, now) {
  const items = await db.rows(
    gearQuery(sql`SELECT "itemIds" FROM orders WHERE id = ${orderId}`, now),
  );
  return { store: items[0]?.store, items };
}
