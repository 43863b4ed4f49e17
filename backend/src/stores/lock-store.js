import { sql } from '../common/database/sql';

/**
 * Whatever changes a store's items, days or orders takes this lock first.
 * With one lock to wait for, such changes queue and cannot deadlock.
 */
export const lockStore = (tx, storeId, columns = sql`*`) =>
  tx.one(
    sql`SELECT ${columns} FROM stores WHERE id = ${storeId} FOR NO KEY UPDATE`,
  );
