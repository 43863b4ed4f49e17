import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { empty, sql } from '../common/database/sql';
import { readCursor, toPage } from '../common/paging';
import { id, instant } from '../common/validation/fields';
import { ItemStatus } from '../rules/enums';
import { notFound } from '../rules/problem';
import { canSeeStore, publicStore } from '../stores/store-views';
import { itemView } from './item-views';

const PUBLIC_STATUSES = [ItemStatus.ACTIVE, ItemStatus.SOLD];

/** Pages items `i` newest first: `WHERE … ${newestFirst(query)}`, then `toItemPage`. */
export function newestFirst({ cursor, limit }) {
  const [createdAt, itemId] = readCursor(cursor, instant, id);
  return sql`
    ${createdAt ? sql`AND (i."createdAt", i.id) < (${createdAt}::timestamptz, ${itemId}::uuid)` : empty}
    ORDER BY i."createdAt" DESC, i.id DESC LIMIT ${limit + 1}`;
}

export const toItemPage = (rows, { limit }, present = itemView) =>
  toPage(rows, limit, (row) => [row.createdAt, row.id], present);

@Injectable()
@Dependencies(Database)
export class ItemReaderService {
  constructor(db) {
    this.db = db;
  }

  async read(itemId, viewerId) {
    const item = await this.db.one(sql`
      SELECT i.*, row_to_json(s) AS store
      FROM items i JOIN stores s ON s.id = i."storeId"
      WHERE i.id = ${itemId} AND i.status <> 'deleted'`);
    const visible =
      item &&
      canSeeStore(item.store, viewerId) &&
      (PUBLIC_STATUSES.includes(item.status) ||
        item.store.ownerId === viewerId);
    if (!visible) throw notFound('item');
    return { ...itemView(item), store: publicStore(item.store, viewerId) };
  }

  async own(ownerId, query) {
    const rows = await this.db.rows(sql`
      SELECT i.* FROM items i
      WHERE i."storeId" = (SELECT id FROM stores WHERE "ownerId" = ${ownerId})
        AND ${query.sold ? sql`i.status = 'sold'` : sql`i.status <> 'deleted'`}
        ${query.sold === false ? sql`AND i.status <> 'sold'` : empty}
        ${newestFirst(query)}`);
    return toItemPage(rows, query);
  }
}
