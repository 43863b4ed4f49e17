import { Dependencies, Injectable } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import {
  DeadlinesService,
  setDeadline,
} from '../common/deadlines/deadlines.service';
import { MediaService } from '../media/media.service';
import { Role } from '../rules/enums';
import { OPEN } from '../rules/orders/states';
import { conflict } from '../rules/problem';
import { erasuresOf, ordersAs } from './erasures';

// A request that was under way during the deletion may still store something.
const ERASE_AGAIN = 'erase-account-again';
const ERASE_AGAIN_AFTER_MS = 60_000;

/** The stores come first and in a fixed order, as in every change to an order. */
async function lockAccount(tx, userId) {
  await tx.run(sql`
    SELECT FROM stores WHERE id IN (
      SELECT id FROM stores WHERE "ownerId" = ${userId}
      UNION SELECT "storeId" FROM orders WHERE "customerId" = ${userId})
    ORDER BY id FOR NO KEY UPDATE`);
  await tx.run(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
}

async function assertNoOpenOrders(tx, userId) {
  // A reported problem can outlast its order, and still holds the payout.
  const { openOrders } = await tx.one(sql`
    SELECT count(*) AS "openOrders" FROM orders
    WHERE (${ordersAs(Role.CUSTOMER, userId)} OR ${ordersAs(Role.PROVIDER, userId)})
      AND (status = ANY(${OPEN}::text[]) OR problem IS NOT NULL)`);
  if (openOrders === 0) return;
  throw conflict(
    'open_orders',
    openOrders === 1
      ? 'You have an open order. Finish or cancel it, then delete your account.'
      : `You have ${openOrders} open orders. Finish or cancel them, then delete your account.`,
    { openOrders },
  );
}

async function coversInOrdersOf(tx, providerId) {
  const covers = await tx.rows(sql`
    SELECT DISTINCT line ->> 'photoUrl' AS url
    FROM orders, jsonb_array_elements(lines) line
    WHERE ${ordersAs(Role.PROVIDER, providerId)}`);
  return covers.map(({ url }) => url);
}

@Injectable()
@Dependencies(Database, Clock, DeadlinesService, MediaService, SessionsService)
export class AccountDeletionService {
  constructor(db, clock, deadlines, media, sessions) {
    this.db = db;
    this.clock = clock;
    this.media = media;
    this.sessions = sessions;
    deadlines.handle(ERASE_AGAIN, (userId) =>
      db.transaction(async (tx) => {
        await lockAccount(tx, userId);
        await this.#erase(tx, userId);
      }),
    );
  }

  delete(userId) {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, userId);
      await assertNoOpenOrders(tx, userId);
      await this.#erase(tx, userId);
      await this.sessions.end(tx, userId);
      const again = new Date(this.clock.now().getTime() + ERASE_AGAIN_AFTER_MS);
      await tx.run(setDeadline(ERASE_AGAIN, userId, again));
    });
  }

  async #erase(tx, userId) {
    for (const statement of erasuresOf(userId, this.clock.now()))
      await tx.run(statement);
    await this.media.removeAllOf(
      tx,
      userId,
      await coversInOrdersOf(tx, userId),
    );
  }
}
