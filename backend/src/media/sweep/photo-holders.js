import { join, sql } from '../../common/database/sql';

const PHOTO_ID = '/media/([0-9a-f-]{36})';

/**
 * By table, the rows that can refer to a user's photos. People attach only their own
 * uploads, and an order copies its covers from its store, so these few rows are all.
 */
export function holdersOf(userId) {
  const store = sql`(SELECT id FROM stores WHERE "ownerId" = ${userId})`;
  const isParty = sql`(o."customerId" = ${userId} OR o."storeId" = ${store})`;
  return {
    users: sql`SELECT * FROM users WHERE id = ${userId}`,
    // A deleted listing is never shown again. Its orders keep its cover.
    items: sql`SELECT * FROM items WHERE "storeId" = ${store} AND status <> 'deleted'`,
    orders: sql`SELECT * FROM orders o WHERE ${isParty}`,
    order_events: sql`
      SELECT e.* FROM orders o JOIN order_events e ON e."orderId" = o.id WHERE ${isParty}`,
    damage_reports: sql`
      SELECT d.* FROM orders o JOIN damage_reports d ON d."orderId" = o.id WHERE ${isParty}`,
    messages: sql`SELECT * FROM messages WHERE "senderId" = ${userId}`,
    trial_entries: sql`
      SELECT e.* FROM trials t
      JOIN trial_candidates c ON c."trialId" = t.id
      JOIN trial_entries e ON e."candidateId" = c.id
      WHERE t."customerId" = ${userId}`,
  };
}

/** Selects the `id`, as text, of every photo in those rows, in any column and at any depth. */
export function photosHeldFor(userId) {
  const rows = Object.values(holdersOf(userId)).map(
    (holders) => sql`SELECT holder::text AS content FROM (${holders}) holder`,
  );
  return sql`
    SELECT DISTINCT found[1] AS id
    FROM (${join(rows, ' UNION ALL ')}) held,
      regexp_matches(content COLLATE "C", ${PHOTO_ID}, 'g') found`;
}
