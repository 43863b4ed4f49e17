import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { Access } from '../common/http/route';
import { readCursor, toPage } from '../common/paging';
import { MediaService } from '../media/media.service';
import { NotificationsService } from '../notifications/notifications.service';
import { SocketHub } from '../notifications/socket-hub';
import { LinkType } from '../rules/enums';
import { conflict, invalid, notFound } from '../rules/problem';
import { isPartOf } from './conversations.service';
import { MessageFrame, messageNumber } from './dto/chat.dto';

const PREVIEW_LENGTH = 120;
const UNIQUE_VIOLATION = '23505';

@Injectable()
@Dependencies(Database, Clock, MediaService, NotificationsService, SocketHub)
export class MessagesService {
  constructor(db, clock, media, notifications, sockets) {
    this.db = db;
    this.clock = clock;
    this.media = media;
    this.notifications = notifications;
    this.sockets = sockets;
    sockets.onFrame(
      'message',
      { dto: MessageFrame, access: Access.PARTY },
      async (userId, frame) => ({
        event: 'ack',
        data: await this.send(userId, frame),
      }),
    );
  }

  /** Stores a message once for its `clientId`, and answers with it every time. */
  async send(userId, frame) {
    const { text, photoUrl } = frame;
    if (!text && !photoUrl)
      throw invalid({ text: 'Write something or add a photo.' });
    try {
      const message = photoUrl
        ? await this.db.transaction((tx) =>
            this.#deliverPhoto(tx, userId, frame),
          )
        : (await this.#deliver(this.db, userId, frame))?.message;
      if (message) return message;
    } catch (error) {
      // The same message came in on another socket at the same moment.
      if (error.code !== UNIQUE_VIOLATION) throw error;
    }
    return this.#sentEarlier(userId, frame);
  }

  async #deliverPhoto(tx, userId, frame) {
    await this.media.assertOwned(tx, userId, [frame.photoUrl], {
      field: 'photoUrl',
    });
    const delivered = await this.#deliver(tx, userId, frame);
    if (delivered)
      await this.media.share(tx, [frame.photoUrl], [delivered.recipientId]);
    return delivered?.message;
  }

  async #deliver(
    db,
    userId,
    { conversationId, clientId, text = null, photoUrl = null },
  ) {
    const now = this.clock.now();
    const row = await db.one(sql`
      WITH turn AS (
        UPDATE conversations c SET "lastSeq" = "lastSeq" + 1, "lastMessageAt" = ${now},
          activity = nextval('conversation_activity'),
          "customerUnread" = "customerUnread" + (c."providerId" = ${userId})::int,
          "providerUnread" = "providerUnread" + (c."customerId" = ${userId})::int
        WHERE id = ${conversationId} AND ${isPartOf(userId)}
          AND NOT EXISTS (
            SELECT FROM users
            WHERE id IN (c."customerId", c."providerId") AND "deletedAt" IS NOT NULL)
          AND NOT EXISTS (
            SELECT FROM messages
            WHERE "senderId" = ${userId} AND "conversationId" = c.id AND "clientId" = ${clientId})
        RETURNING "lastSeq",
          CASE WHEN "customerId" = ${userId} THEN "providerId" ELSE "customerId" END AS "recipientId",
          CASE WHEN "customerId" = ${userId}
            THEN (SELECT "displayName" FROM users WHERE id = "customerId")
            ELSE (SELECT name FROM stores WHERE id = "storeId") END AS "senderName"
      ), stored AS (
        INSERT INTO messages ("conversationId", seq, "senderId", "clientId", text, "photoUrl", "createdAt")
        SELECT ${conversationId}, "lastSeq", ${userId}, ${clientId}, ${text}, ${photoUrl}, ${now} FROM turn
        RETURNING *)
      SELECT stored.*, "recipientId", "senderName" FROM stored, turn`);
    if (!row) return null;

    const { recipientId, senderName, ...message } = row;
    this.sockets.emit(db, [userId, recipientId], 'message', message);
    this.notifications.announce(db, [
      {
        userId: recipientId,
        kind: 'message',
        title: senderName,
        body: text?.slice(0, PREVIEW_LENGTH) ?? 'Sent a photo',
        link: { type: LinkType.CONVERSATION, id: conversationId },
      },
    ]);
    return { message, recipientId };
  }

  async #sentEarlier(userId, { conversationId, clientId }) {
    await this.#assertPartOf(userId, conversationId);
    const message = await this.db.prisma.message.findFirst({
      where: { senderId: userId, conversationId, clientId },
    });
    if (message) return message;
    throw conflict(
      'conversation_closed',
      'The other side has deleted their account.',
    );
  }

  async #assertPartOf(userId, conversationId) {
    const isParty = await this.db.one(sql`
      SELECT 1 FROM conversations c WHERE id = ${conversationId} AND ${isPartOf(userId)}`);
    if (!isParty) throw notFound('conversation');
  }

  /** Newest first. */
  async history(userId, conversationId, { cursor, limit }) {
    const [before = messageNumber.schema.maximum] = readCursor(
      cursor,
      messageNumber,
    );
    await this.#assertPartOf(userId, conversationId);
    const rows = await this.db.rows(sql`
      SELECT * FROM messages WHERE "conversationId" = ${conversationId} AND seq < ${before}
      ORDER BY seq DESC LIMIT ${limit + 1}`);
    return toPage(rows, limit, ({ seq }) => [seq]);
  }
}
