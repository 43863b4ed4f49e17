import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database';
import { sql } from '../../common/database/sql';
import { OrderListeners } from '../../orders/order-listeners';
import { OrderStatus } from '../../rules/enums';
import { sum } from '../../rules/prices';
import { savedAgainstNew } from '../../rules/savings';

function addToTotals(tx, order) {
  return tx.run(sql`
    INSERT INTO community_totals AS totals
    SELECT subject, ${order.currency}, 1, ${savedAgainstNew(order)}
    FROM stores, unnest(ARRAY[${order.customerId}::text, country || '/' || city]) AS subject
    WHERE id = ${order.storeId}
    ON CONFLICT (subject, currency) DO UPDATE
    SET "completedRentals" = totals."completedRentals" + 1,
      "savedCents" = totals."savedCents" + excluded."savedCents"`);
}

const figuresOf = (rows) => ({
  completedRentals: sum(rows, (row) => row.completedRentals),
  savings: rows
    .filter((row) => row.savedCents > 0)
    .map(({ currency, savedCents }) => ({ currency, cents: savedCents })),
});

/** A completed rental counts for its family, and for the city of its store. */
@Injectable()
@Dependencies(Database, OrderListeners)
export class CommunityService {
  constructor(db, orderListeners) {
    this.db = db;
    orderListeners.add(
      (tx, { before, after }) =>
        after.status === OrderStatus.COMPLETED &&
        before.status !== OrderStatus.COMPLETED &&
        addToTotals(tx, after),
    );
  }

  async figures(userId) {
    const { city, home } = await this.db.prisma.user.findUnique({
      where: { id: userId },
    });
    const rows = await this.db.rows(sql`
      SELECT * FROM community_totals
      WHERE subject IN (${userId}, ${`${home?.country}/${city}`}) ORDER BY currency`);
    return {
      family: figuresOf(rows.filter(({ subject }) => subject === userId)),
      city: {
        name: city,
        ...figuresOf(rows.filter(({ subject }) => subject !== userId)),
      },
    };
  }
}
