import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { readCursor, sequence, toPage } from '../common/paging';
import { NotificationsService } from '../notifications/notifications.service';
import { readOrder } from '../orders/storage/read-orders';
import { LinkType, OrderStatus, Role } from '../rules/enums';
import { Limits } from '../rules/limits';
import { canRate } from '../rules/orders/rating';
import { roleIn } from '../rules/orders/states';
import { conflict, forbidden, notFound } from '../rules/problem';
import { lockStore } from '../stores/lock-store';

const OWN_COLUMNS = sql`id, "orderId", "customerId", "storeId", stars, comment, "createdAt"`;

function assertCanReview(order, userId, now) {
  const role = order && roleIn(order, userId);
  if (!role) throw notFound('order');
  if (role !== Role.CUSTOMER)
    throw forbidden('Only the family can rate an order.');
  if (order.status !== OrderStatus.COMPLETED) {
    throw conflict(
      'wrong_state',
      'An order can be rated once it is completed.',
    );
  }
  if (!canRate(order, now)) {
    throw conflict(
      'deadline_passed',
      `An order can be rated for ${Limits.reviewDays} days after it is completed.`,
    );
  }
}

@Injectable()
@Dependencies(Database, Clock, NotificationsService)
export class ReviewsService {
  constructor(db, clock, notifications) {
    this.db = db;
    this.clock = clock;
    this.notifications = notifications;
  }

  async create(userId, id, { orderId, stars, comment = '' }) {
    const now = this.clock.now();
    const order = await readOrder(this.db, orderId);
    assertCanReview(order, userId, now);

    return this.db.transaction(async (tx) => {
      // With the store locked, the average sees every review before this one.
      await lockStore(tx, order.storeId);
      const earlier = await tx.one(
        sql`SELECT ${OWN_COLUMNS} FROM reviews WHERE "orderId" = ${orderId}`,
      );
      if (earlier?.id === id) return earlier;
      if (earlier)
        throw conflict(
          'already_reviewed',
          'You have rated this order already.',
        );

      const review = await tx.one(sql`
        INSERT INTO reviews (${OWN_COLUMNS})
        VALUES (${id}, ${orderId}, ${userId}, ${order.storeId}, ${stars}, ${comment}, ${now})
        RETURNING ${OWN_COLUMNS}`);
      await tx.run(sql`
        UPDATE stores SET ("ratingAvg", "ratingCount") = (
          SELECT avg(stars), count(*) FROM reviews WHERE "storeId" = stores.id)
        WHERE id = ${order.storeId}`);
      await this.notifications.send(tx, [
        {
          userId: order.providerId,
          kind: 'review',
          title: 'A new review',
          body: `A family gave ${order.lines[0].title} ${stars} of 5 stars.`,
          link: { type: LinkType.ORDER, id: orderId },
        },
      ]);
      return review;
    });
  }

  async ofStore(storeId, { cursor, limit }) {
    const [before = Number.MAX_SAFE_INTEGER] = readCursor(cursor, sequence);
    const rows = await this.db.rows(sql`
      SELECT r.id, r.seq, r.stars, r.comment, r."createdAt",
        (SELECT json_build_object('displayName', "displayName", 'photoUrl', "photoUrl")
         FROM users WHERE id = r."customerId") AS author
      FROM reviews r JOIN stores s ON s.id = r."storeId" AND s.status <> 'deleted'
      WHERE r."storeId" = ${storeId} AND r.seq < ${before}
      ORDER BY r.seq DESC LIMIT ${limit + 1}`);
    return toPage(
      rows,
      limit,
      ({ seq }) => [seq],
      ({ seq: _, ...review }) => review,
    );
  }
}
