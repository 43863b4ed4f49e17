import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { readCursor, toPage } from '../common/paging';
import {
  choice,
  decimal,
  flag,
  id,
  text,
  whole,
} from '../common/validation/fields';
import { Limits } from '../rules/limits';
import { toCriteria } from './criteria';
import { Extra } from './dto/search.dto';
import { HintsService } from './hints.service';
import { findNearest, findStores } from './queries/find-stores';
import { resultMaker, toPin } from './search-views';

const TIER = text({ max: 3, blank: true });
const RANK = whole({
  min: Number.MIN_SAFE_INTEGER,
  max: Number.MAX_SAFE_INTEGER,
});
const CHORD = decimal({ min: 0, max: Limits.maxRadiusKm });

function positionIn(cursor, sort) {
  if (!cursor) return { partial: false, after: null };
  const [, partial, tier, rank, chord, storeId] = readCursor(
    cursor,
    choice([sort]),
    flag,
    TIER,
    RANK,
    CHORD,
    id,
  );
  return { partial, after: { tier, rank, chord, id: storeId } };
}

@Injectable()
@Dependencies(Database, Clock, HintsService)
export class SearchService {
  constructor(db, clock, hints) {
    this.db = db;
    this.clock = clock;
    this.hints = hints;
  }

  async search(query, viewerId) {
    const { cursor, limit, sort, include } = query;
    const criteria = toCriteria(query, this.clock.now());
    const stores = await this.#stores(criteria, {
      ...positionIn(cursor, sort),
      limit,
    });
    const page = toPage(
      stores,
      limit,
      ({ partial, tier, rank, chord, id: storeId }) => [
        sort,
        partial,
        tier,
        rank,
        chord,
        storeId,
      ],
      resultMaker(criteria, viewerId),
    );
    if (cursor) return page;

    if (include.includes(Extra.PINS)) {
      const pinned = page.nextCursor
        ? await findNearest(this.db, criteria, Limits.mapPins)
        : stores;
      page.pins = pinned.map((store) => toPin(store, viewerId));
    }
    if (include.includes(Extra.HINTS) && stores.length === 0) {
      page.hints = await this.hints.find(criteria);
    }
    return page;
  }

  /** The stores that have every category asked for, and then those that have some. */
  async #stores(criteria, position) {
    const { partial, limit } = position;
    const stores = await findStores(this.db, criteria, position);
    for (const store of stores) store.partial = partial;
    if (partial || criteria.categories.length < 2 || stores.length > limit)
      return stores;
    return [
      ...stores,
      ...(await this.#stores(criteria, {
        partial: true,
        after: null,
        limit: limit - stores.length,
      })),
    ];
  }
}
