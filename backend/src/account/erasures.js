// What deleting an account does to each table. Rows that other people's orders
// refer to stay, emptied. Every statement is safe to run again.
import { sql } from '../common/database/sql';
import { Role } from '../rules/enums';

const FORMER_MEMBER = 'Former member';

const storeOf = (userId) =>
  sql`(SELECT id FROM stores WHERE "ownerId" = ${userId})`;

/** The user's orders on one side, as an SQL condition on `orders`. */
export const ordersAs = (role, userId) =>
  role === Role.CUSTOMER
    ? sql`orders."customerId" = ${userId}`
    : sql`orders."storeId" = ${storeOf(userId)}`;

const profile = (userId, now) => [
  sql`
    UPDATE users SET "googleSub" = NULL, "sandboxName" = NULL,
      "displayName" = ${FORMER_MEMBER}, "photoUrl" = NULL, city = '', home = NULL,
      "pushEnabled" = false, "deletedAt" = coalesce("deletedAt", ${now})
    WHERE id = ${userId}`,
  sql`DELETE FROM notifications WHERE "userId" = ${userId}`,
  sql`DELETE FROM idempotency_keys WHERE "userId" = ${userId}`,
];

const store = (userId) => [
  // The town stays for past orders; a tenth of a degree is about 10 km.
  sql`
    UPDATE stores SET status = 'deleted', name = ${FORMER_MEMBER}, bio = '',
      "depositPolicy" = '', address = '', lat = 0, lng = 0, away = '[]',
      "publicLat" = round("publicLat"::numeric, 1),
      "publicLng" = round("publicLng"::numeric, 1),
      "payoutAccountId" = NULL
    WHERE "ownerId" = ${userId}`,
  sql`
    UPDATE items SET status = 'deleted', title = '', description = '',
      conditions = '', photos = '{}'
    WHERE "storeId" = ${storeOf(userId)}`,
  sql`
    DELETE FROM blocked_ranges
    WHERE "itemId" IN (SELECT id FROM items WHERE "storeId" = ${storeOf(userId)})`,
];

function orders(userId) {
  const placed = ordersAs(Role.CUSTOMER, userId);
  const received = ordersAs(Role.PROVIDER, userId);
  return [
    // An empty address still says that the gear was delivered.
    sql`
      UPDATE orders SET note = '',
        delivery = CASE WHEN delivery IS NOT NULL THEN '{}'::jsonb END
      WHERE ${placed}`,
    sql`
      UPDATE orders SET rejection = rejection || '{"message": null}'
      WHERE ${received} AND rejection IS NOT NULL`,
    sql`
      UPDATE damage_reports SET answer = '{"note": "", "photos": []}'
      FROM orders WHERE orders.id = "orderId" AND ${placed} AND answer IS NOT NULL`,
    sql`
      UPDATE damage_reports SET note = '', photos = '{}'
      FROM orders WHERE orders.id = "orderId" AND ${received}`,
    ...Object.values(Role).map(
      (role) => sql`
        UPDATE order_events SET note = NULL, photos = '{}'
        FROM orders
        WHERE orders.id = "orderId" AND ${ordersAs(role, userId)} AND actor = ${role}`,
    ),
  ];
}

// The other side keeps its own messages, and has none left to read.
const chat = (userId) => [
  sql`
    UPDATE conversations SET "customerUnread" = 0, "providerUnread" = 0
    WHERE "customerId" = ${userId} OR "providerId" = ${userId}`,
  sql`DELETE FROM messages WHERE "senderId" = ${userId}`,
];

const opinions = (userId) => [
  sql`DELETE FROM trials WHERE "customerId" = ${userId}`,
  sql`DELETE FROM verdicts WHERE "customerId" = ${userId}`,
  sql`DELETE FROM community_totals WHERE subject = ${userId}`,
  sql`
    UPDATE reviews SET "customerId" = NULL
    WHERE "orderId" IN (SELECT id FROM orders WHERE "customerId" = ${userId})`,
];

export const erasuresOf = (userId, now) => [
  ...profile(userId, now),
  ...store(userId),
  ...orders(userId),
  ...chat(userId),
  ...opinions(userId),
];
