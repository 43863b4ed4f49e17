import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { readCursor, sequence, toPage } from '../common/paging';
import { StoreStatus } from '../rules/enums';
import { forbidden, invalid, notFound } from '../rules/problem';

export const isPartOf = (userId) =>
  sql`(c."customerId" = ${userId} OR c."providerId" = ${userId})`;

const unreadOf = (userId) =>
  sql`CASE WHEN c."customerId" = ${userId} THEN "customerUnread" ELSE "providerUnread" END`;

/** A family sees the store's name, and a provider the family's. */
const conversationsOf = (userId, rest) => sql`
  SELECT c.id, c.id AS "chatChannelId", c."customerId", c."storeId", c."orderId",
    c."lastMessageAt", c.activity, ${unreadOf(userId)} AS "unreadCount",
    CASE WHEN c."customerId" = ${userId} THEN 'customer' ELSE 'provider' END AS role,
    CASE WHEN c."customerId" = ${userId} THEN s.name ELSE other."displayName" END AS title,
    other."photoUrl", other."deletedAt" IS NOT NULL AS closed,
    (SELECT row_to_json(m) FROM (
      SELECT "senderId", text, "photoUrl" FROM messages
      WHERE "conversationId" = c.id ORDER BY seq DESC LIMIT 1) m) AS "lastMessage"
  FROM conversations c
  JOIN stores s ON s.id = c."storeId"
  JOIN users other
    ON other.id = CASE WHEN c."customerId" = ${userId} THEN c."providerId" ELSE c."customerId" END
  WHERE ${isPartOf(userId)} ${rest}`;

const present = ({ activity: _, ...conversation }) => conversation;

@Injectable()
@Dependencies(Database)
export class ConversationsService {
  constructor(db) {
    this.db = db;
  }

  /** Finds or starts the conversation. Opening it from an order ties it to that order. */
  async open(userId, { storeId, orderId }) {
    if (!storeId && !orderId)
      throw invalid({ storeId: 'Name a store or an order.' });
    const sides = orderId
      ? await this.#sidesOfOrder(userId, orderId)
      : await this.#sidesAtStore(userId, storeId);
    const { id } = await this.db.one(sql`
      INSERT INTO conversations AS c ("customerId", "providerId", "storeId", "orderId")
      VALUES (${sides.customerId}, ${sides.providerId}, ${sides.storeId}, ${orderId ?? null})
      ON CONFLICT ("customerId", "storeId")
      DO UPDATE SET "orderId" = coalesce(excluded."orderId", c."orderId")
      RETURNING id`);
    return this.find(userId, id);
  }

  async #sidesOfOrder(userId, orderId) {
    const sides = await this.db.prisma.order.findFirst({
      where: {
        id: orderId,
        OR: [{ customerId: userId }, { providerId: userId }],
      },
      select: { customerId: true, providerId: true, storeId: true },
    });
    if (!sides) throw notFound('order');
    return sides;
  }

  async #sidesAtStore(userId, storeId) {
    const store = await this.db.prisma.store.findFirst({
      where: {
        id: storeId,
        status: { in: [StoreStatus.ACTIVE, StoreStatus.PAUSED] },
      },
      select: { ownerId: true },
    });
    if (!store) throw notFound('store');
    if (store.ownerId === userId)
      throw forbidden('This is your own store.', 'own_store');
    return { customerId: userId, providerId: store.ownerId, storeId };
  }

  async find(userId, id) {
    const conversation = await this.db.one(
      conversationsOf(userId, sql`AND c.id = ${id}`),
    );
    if (!conversation) throw notFound('conversation');
    return present(conversation);
  }

  /** Those that have a message, the latest first, with the unread count of them all. */
  async list(userId, { cursor, limit }) {
    const [before = Number.MAX_SAFE_INTEGER] = readCursor(cursor, sequence);
    const [rows, totals] = await Promise.all([
      this.db.rows(
        conversationsOf(
          userId,
          sql`AND c.activity < ${before} ORDER BY c.activity DESC LIMIT ${limit + 1}`,
        ),
      ),
      this.db.one(sql`
        SELECT coalesce(sum(${unreadOf(userId)}), 0) AS "unreadCount"
        FROM conversations c WHERE ${isPartOf(userId)}`),
    ]);
    return {
      ...toPage(rows, limit, ({ activity }) => [activity], present),
      ...totals,
    };
  }

  markRead(userId, id, seq) {
    return this.db.transaction(async (tx) => {
      // Locked first, so that the count includes a message that is being sent.
      const conversation = await tx.one(sql`
        SELECT "customerId" FROM conversations c
        WHERE id = ${id} AND ${isPartOf(userId)} FOR NO KEY UPDATE`);
      if (!conversation) throw notFound('conversation');
      const unread =
        conversation.customerId === userId
          ? sql`"customerUnread"`
          : sql`"providerUnread"`;
      await tx.run(sql`
        UPDATE conversations SET ${unread} = least(${unread}, (
          SELECT count(*) FROM messages
          WHERE "conversationId" = ${id} AND seq > ${seq} AND "senderId" <> ${userId}))
        WHERE id = ${id}`);
    });
  }
}
