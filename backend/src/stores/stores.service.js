import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { assignedColumns, insertedColumns } from '../common/database/columns';
import { Database } from '../common/database/database';
import { json, sql } from '../common/database/sql';
import { PlacesService } from '../places/places.service';
import { StoreStatus } from '../rules/enums';
import { conflict, invalid, notFound } from '../rules/problem';
import { assertOwner } from './assert-owner';
import { lockStore } from './lock-store';
import { PayoutsService } from './payouts.service';
import { ownStore } from './store-views';

function awayColumn(away) {
  if (!away) return {};
  if (away.some(({ start, end }) => end < start)) {
    throw invalid({ away: 'The last day is before the first.' });
  }
  return {
    away: json(away.toSorted((a, b) => a.start.localeCompare(b.start))),
  };
}

/** A provider's own store. */
@Injectable()
@Dependencies(Database, Clock, PlacesService, PayoutsService)
export class StoresService {
  constructor(db, clock, places, payouts) {
    this.db = db;
    this.clock = clock;
    this.places = places;
    this.payouts = payouts;
  }

  async create(ownerId, input, id) {
    const row = {
      ...input,
      ...awayColumn(input.away),
      ...this.#placeAt(input),
      id,
      ownerId,
      createdAt: this.clock.now(),
    };
    await this.db.run(
      sql`INSERT INTO stores ${insertedColumns(row)} ON CONFLICT DO NOTHING`,
    );
    const store = await this.db.prisma.store.findUnique({ where: { ownerId } });
    if (store.id !== id) {
      throw conflict('store_exists', 'You have a store already.', {
        storeId: store.id,
      });
    }
    return ownStore(store);
  }

  async own(ownerId) {
    const store = await this.db.prisma.store.findUnique({ where: { ownerId } });
    if (!store) throw notFound('store');
    return ownStore(await this.payouts.refresh(store));
  }

  async update(userId, storeId, input) {
    const moves = 'lat' in input || 'lng' in input;
    const changes = {
      ...input,
      ...awayColumn(input.away),
      ...(moves && this.#placeAt(input)),
    };
    return this.db.transaction(async (tx) => {
      const store = await lockStore(tx, storeId);
      assertOwner(store, userId);
      if (changes.status && store.status === StoreStatus.DRAFT) {
        throw conflict('payouts_needed', 'Set up payouts to open your store.');
      }
      if (moves && changes.currency !== store.currency) {
        await this.#assertNothingPriced(tx, store);
        // A payout account belongs to one currency.
        Object.assign(changes, {
          payoutAccountId: null,
          status: StoreStatus.DRAFT,
        });
      }
      if (Object.keys(changes).length === 0) return ownStore(store);
      return ownStore(
        await tx.one(
          sql`UPDATE stores SET ${assignedColumns(changes)} WHERE id = ${storeId} RETURNING *`,
        ),
      );
    });
  }

  #placeAt({ lat, lng }) {
    if (lat === undefined || lng === undefined) {
      throw invalid({
        [lat === undefined ? 'lat' : 'lng']: 'Send lat and lng together.',
      });
    }
    const { city, country, currency, timeZone, publicLat, publicLng } =
      this.places.locate({ lat, lng });
    return { city, country, currency, timeZone, publicLat, publicLng };
  }

  async #assertNothingPriced(tx, { id, currency }) {
    const { priced } = await tx.one(sql`
      SELECT EXISTS (SELECT FROM items WHERE "storeId" = ${id} AND status <> 'deleted')
        OR EXISTS (SELECT FROM orders WHERE "storeId" = ${id}) AS priced`);
    if (priced) {
      throw invalid(
        {
          lat: `Your prices are in ${currency}, so the store cannot move to a country with another currency.`,
        },
        'currency_fixed',
      );
    }
  }
}
