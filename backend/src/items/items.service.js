import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { assignedColumns, insertedColumns } from '../common/database/columns';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { MediaService } from '../media/media.service';
import { dayIn } from '../rules/days';
import { ItemStatus, Visibility } from '../rules/enums';
import { Limits } from '../rules/limits';
import { listingFaults, listingStatus } from '../rules/listing';
import { productKeys } from '../rules/model-key';
import { OPEN } from '../rules/orders/states';
import { conflict, invalid, notFound } from '../rules/problem';
import { refusedGear } from '../rules/refused-gear';
import { assertOwner } from '../stores/assert-owner';
import { lockStore } from '../stores/lock-store';
import { itemView } from './item-views';

const NO_ITEM = { photos: [], pendingPhotos: 0 };

async function assertRoomFor(tx, storeId, itemId) {
  const { listed } = await tx.one(sql`
    SELECT count(*) AS listed FROM items
    WHERE "storeId" = ${storeId} AND id <> ${itemId} AND status NOT IN ('sold', 'deleted')`);
  if (listed >= Limits.storeItems) {
    throw conflict(
      'store_full',
      `A store holds ${Limits.storeItems} listings. Delete one first.`,
    );
  }
}

/** Lost gear is paused and overdue. Listing it again says that it has turned up. */
const forgetLoss = (tx, item) =>
  tx.run(sql`
    UPDATE items SET "dueBackOn" = NULL
    WHERE id = ${item.id} AND NOT EXISTS (
      SELECT FROM orders
      WHERE "storeId" = ${item.storeId} AND status = 'active' AND items.id = ANY ("itemIds"))`);

/** Adds, edits and deletes a provider's listings. */
@Injectable()
@Dependencies(Database, Clock, MediaService)
export class ItemsService {
  constructor(db, clock, media) {
    this.db = db;
    this.clock = clock;
    this.media = media;
  }

  create(userId, { storeId, ...input }, id) {
    return this.db.transaction(async (tx) => {
      const own = await tx.one(
        sql`SELECT id FROM stores WHERE "ownerId" = ${userId}`,
      );
      if (storeId && storeId !== own?.id) throw notFound('store');
      if (!own)
        throw conflict(
          'store_needed',
          'Open your store before you add an item.',
        );
      const store = await lockStore(tx, own.id);
      assertOwner(store, userId);
      await assertRoomFor(tx, store.id, id);
      const row = {
        ...(await this.#checkedColumns(tx, store, NO_ITEM, input)),
        id,
        storeId: store.id,
        currency: store.currency,
        createdAt: this.clock.now(),
      };
      return itemView(
        await tx.one(sql`
          INSERT INTO items ${insertedColumns(row)}
          ON CONFLICT (id) DO UPDATE SET id = excluded.id RETURNING *`),
      );
    });
  }

  update(userId, itemId, input) {
    return this.db.transaction(async (tx) => {
      const { store, item } = await this.#lockItem(tx, userId, itemId);
      if (item.status === ItemStatus.SOLD) {
        throw conflict(
          'item_sold',
          'This item was sold, so it cannot be changed.',
        );
      }
      // Taking an item off the market always works, even once it has expired.
      const onlyPauses =
        input.status === ItemStatus.PAUSED && Object.keys(input).length === 1;
      const changes = onlyPauses
        ? input
        : await this.#checkedColumns(tx, store, item, input);
      if (item.dueBackOn && changes.status === ItemStatus.ACTIVE)
        await forgetLoss(tx, item);
      return itemView(
        await tx.one(
          sql`UPDATE items SET ${assignedColumns(changes)} WHERE id = ${itemId} RETURNING *`,
        ),
      );
    });
  }

  remove(userId, itemId) {
    return this.db.transaction(async (tx) => {
      const { store } = await this.#lockItem(tx, userId, itemId);
      const openOrder = await tx.one(sql`
        SELECT id FROM orders
        WHERE "storeId" = ${store.id} AND ${itemId}::uuid = ANY ("itemIds")
          AND status = ANY (${OPEN}::text[])
        LIMIT 1`);
      if (openOrder) {
        throw conflict(
          'item_in_open_order',
          'This item is in an open order. Pause it now and delete it once the order has ended.',
          { orderId: openOrder.id },
        );
      }
      await tx.run(
        sql`UPDATE items SET status = 'deleted' WHERE id = ${itemId}`,
      );
    });
  }

  async #lockItem(tx, userId, itemId) {
    const found = await tx.one(
      sql`SELECT "storeId" FROM items WHERE id = ${itemId}`,
    );
    if (!found) throw notFound('item');
    const store = await lockStore(tx, found.storeId);
    assertOwner(store, userId);
    const item = await tx.one(
      sql`SELECT * FROM items WHERE id = ${itemId} AND status <> 'deleted'`,
    );
    if (!item) throw notFound('item');
    return { store, item };
  }

  /** The columns to write, once the listing as a whole has passed every rule. */
  async #checkedColumns(tx, store, current, input) {
    const changes = { ...input };
    if (input.photos) changes.pendingPhotos ??= 0;
    if (input.brand === '') changes.brand = null;
    if (input.model === '') changes.model = null;
    const item = { ...current, ...changes };

    const refusal = refusedGear(item, store.country);
    if (refusal) throw invalid(refusal, 'gear_refused');
    const faults = listingFaults(item, dayIn(store.timeZone, this.clock.now()));
    if (Object.keys(faults).length > 0) throw invalid(faults);
    await this.media.assertOwned(tx, store.ownerId, item.photos, {
      visibility: Visibility.PUBLIC,
      attached: current.photos,
    });
    return { ...changes, ...productKeys(item), status: listingStatus(item) };
  }
}
