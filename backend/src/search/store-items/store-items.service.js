import { Dependencies, Injectable } from '@nestjs/common';
import { itemIsFree, storeCanHandOver } from '../../availability/free-items';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { empty, sql } from '../../common/database/sql';
import { newestFirst, toItemPage } from '../../items/item-reader.service';
import { itemView } from '../../items/item-views';
import { priceBasket } from '../../rules/prices';
import { notFound } from '../../rules/problem';
import { canSeeStore } from '../../stores/store-views';
import { rangeOf } from '../criteria';

@Injectable()
@Dependencies(Database, Clock)
export class StoreItemsService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  async list(storeId, viewerId, query) {
    const range = rangeOf(query);
    const store = await this.db.one(
      sql`SELECT "ownerId", status FROM stores WHERE id = ${storeId}`,
    );
    if (!store || !canSeeStore(store, viewerId)) throw notFound('store');

    const now = this.clock.now();
    const free = range
      ? sql`(s.status = 'active' AND ${storeCanHandOver(range, now)} AND ${itemIsFree(range, now)})`
      : sql`NULL::boolean`;
    const rows = await this.db.rows(sql`
      SELECT i.*, ${free} AS free
      FROM items i JOIN stores s ON s.id = i."storeId"
      WHERE i."storeId" = ${storeId} AND i.status = 'active'
        ${range && query.onlyFree ? sql`AND ${free}` : empty}
        ${newestFirst(query)}`);

    return toItemPage(rows, query, (item) => ({
      ...itemView(item),
      free: item.free,
      price: range && priceBasket([item], range),
    }));
  }
}
