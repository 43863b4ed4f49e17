import { Dependencies, Injectable } from '@nestjs/common';
import { loadGear } from '../availability/load-gear';
import { Database } from '../common/database/database';
import { hasLaterOrder, nearestFreeRanges } from '../rules/availability';
import { daysBetween } from '../rules/days';
import { kmToStore } from '../rules/distance';
import { Limits } from '../rules/limits';
import { findMatchIds, findNearest } from './queries/find-stores';

const STORES_ASKED = 3;
const ITEMS_ASKED = 10;

const radiusTo = (store, { origin }) =>
  store ? Math.ceil(kmToStore(origin, store)) : null;

/** What would turn a search that finds nothing into one that does. */
@Injectable()
@Dependencies(Database)
export class HintsService {
  constructor(db) {
    this.db = db;
  }

  async find(criteria) {
    const widest = { ...criteria, radiusKm: Limits.maxRadiusKm };
    const onAnyDates = await findNearest(
      this.db,
      { ...widest, range: null },
      STORES_ASKED,
    );
    if (!criteria.range || onAnyDates.length === 0) {
      return { radiusKm: radiusTo(onAnyDates[0], criteria), range: null };
    }
    const inReach = onAnyDates.filter(
      (store) => kmToStore(criteria.origin, store) <= criteria.radiusKm,
    );
    const [nearest] = await findNearest(this.db, widest, 1);
    return {
      radiusKm: radiusTo(nearest, criteria),
      range: await this.#otherDates(inReach, criteria),
    };
  }

  /** The closest dates on which any matching gear of these stores is free. */
  async #otherDates(stores, criteria) {
    const { range, now, keepable } = criteria;
    const undated = { ...criteria, range: null };
    const offers = [];
    for (const { id } of stores) {
      const itemIds = await findMatchIds(this.db, undated, id, ITEMS_ASKED);
      if (itemIds.length === 0) continue;
      const { store, items } = await loadGear(this.db, itemIds, now);
      for (const item of items) {
        const free = nearestFreeRanges({ store, items: [item] }, range, now);
        offers.push(
          ...free.filter(
            ({ start }) => !keepable || !hasLaterOrder(item, start),
          ),
        );
      }
    }
    const shift = ({ start, end }) =>
      Math.abs(daysBetween(range.start, start)) +
      Math.abs(daysBetween(range.end, end));
    return offers.sort((a, b) => shift(a) - shift(b))[0] ?? null;
  }
}
