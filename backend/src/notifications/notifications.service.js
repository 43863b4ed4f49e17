import { Dependencies, Injectable } from '@nestjs/common';
import { v7 as timeBasedUuid } from 'uuid';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { json, sql } from '../common/database/sql';
import { EventBus } from '../common/event-bus';
import { readCursor, sequence, toPage } from '../common/paging';
import { SocketHub } from './socket-hub';

const NOTIFIED = 'notified';

/** Each entry of a `list` is `{userId, kind, title, body, link}`. */
@Injectable()
@Dependencies(Database, Clock, EventBus, SocketHub)
export class NotificationsService {
  constructor(db, clock, events, hub) {
    this.db = db;
    this.clock = clock;
    this.events = events;
    this.hub = hub;
    events.on(NOTIFIED, (notification) => this.#deliverHere(notification));
  }

  /** Stores notifications and, once `db` commits, shows them on the users' devices. */
  async send(db, list) {
    if (list.length === 0) return;
    const notifications = this.#complete(list);
    await db.run(insertStatement(notifications));
    this.#publish(db, notifications);
  }

  /** As `send`, but returns the INSERT for the caller to run in the transaction `tx`. */
  prepare(tx, list) {
    const notifications = this.#complete(list);
    this.#publish(tx, notifications);
    return insertStatement(notifications);
  }

  /** Shows banners without keeping them, for news that has a list of its own. */
  announce(db, list) {
    this.#publish(db, this.#complete(list));
  }

  async list(userId, { cursor, limit }) {
    const [before = Number.MAX_SAFE_INTEGER] = readCursor(cursor, sequence);
    const [rows, unreadCount] = await Promise.all([
      this.db.rows(sql`
        SELECT seq, id, kind, title, body, link, "readAt", "createdAt"
        FROM notifications WHERE "userId" = ${userId} AND seq < ${before}
        ORDER BY seq DESC LIMIT ${limit + 1}`),
      this.db.prisma.notification.count({ where: { userId, readAt: null } }),
    ]);
    const page = toPage(
      rows,
      limit,
      ({ seq }) => [seq],
      ({ seq: _, ...notification }) => notification,
    );
    return { ...page, unreadCount };
  }

  async markAllRead(userId) {
    await this.db.prisma.notification.updateMany({
      where: { userId, readAt: null },
      data: { readAt: this.clock.now() },
    });
  }

  #complete(list) {
    const createdAt = this.clock.now().toISOString();
    return list.map(({ userId, kind, title, body, link = null }) => ({
      id: timeBasedUuid(),
      userId,
      kind,
      // Text that was shortened may end in half an emoji, which jsonb refuses.
      title: title.toWellFormed(),
      body: body.toWellFormed(),
      link,
      readAt: null,
      createdAt,
    }));
  }

  #publish(db, notifications) {
    for (const notification of notifications)
      this.events.publish(db, NOTIFIED, notification);
  }

  async #deliverHere({ userId, ...notification }) {
    if (this.hub.connectionsOf(userId).length === 0) return;
    const { pushEnabled } = await this.db.one(sql`
      SELECT "pushEnabled" FROM users WHERE id = ${userId}`);
    this.hub.sendHere(userId, 'notification', {
      ...notification,
      banner: pushEnabled,
    });
  }
}

const insertStatement = (notifications) => sql`
  INSERT INTO notifications (id, "userId", kind, title, body, link, "createdAt")
  SELECT id, "userId", kind, title, body, link, "createdAt"
  FROM jsonb_populate_recordset(NULL::notifications, ${json(notifications)}) fresh
  WHERE (SELECT "deletedAt" FROM users WHERE id = fresh."userId") IS NULL`;
