import { Dependencies, Injectable } from '@nestjs/common';
import { loadGear } from '../availability/load-gear';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import {
  bookingWindow,
  hasLaterOrder,
  nearestFreeRanges,
} from '../rules/availability';
import { addDays } from '../rules/days';
import { ItemStatus, StoreStatus } from '../rules/enums';
import { Limits } from '../rules/limits';
import { trialOffer } from '../rules/listing';
import { notFound } from '../rules/problem';
import { rentFor } from '../rules/prices';
import { groupBasket, placesLeft } from '../rules/trials/candidates';
import { placesTaken } from './trial-records';

/** What a family sees before it books a trial. */
@Injectable()
@Dependencies(Database, Clock)
export class OffersService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  /** A trial as long as its rent counts toward the price, on the first free days. */
  async offer(itemId) {
    const now = this.clock.now();
    const gear = await this.#listedGear([itemId], now);
    const [item] = gear.items;
    const sale = trialOffer(item);
    const days = sale?.days ?? Math.max(item.minDays, Limits.defaultCreditDays);
    // From tomorrow, so that the provider has time to answer.
    const start = addDays(bookingWindow(gear, now).today, 1);
    const range =
      nearestFreeRanges(
        gear,
        { start, end: addDays(start, days - 1) },
        now,
      ).find((free) => free.start >= start) ?? null;
    return {
      currency: gear.store.currency,
      days,
      range,
      rentCents: rentFor(item, days),
      newPriceCents: item.newPriceCents,
      keep: sale && {
        salePriceCents: sale.salePriceCents,
        creditCents: sale.creditCents,
        keepCents: sale.keepCents,
        blocked: range !== null && hasLaterOrder(item, range.start),
      },
    };
  }

  /** Whether these items can start a trial, and the open trials that have room for them. */
  async options(userId, itemIds) {
    const { items } = await loadGear(this.db, itemIds, this.clock.now());
    const fits = (groups) =>
      groups.every((group) => group.items.length <= Limits.trialCandidates);
    const trials = await this.db.rows(sql`
      SELECT id, question, category, ${placesTaken(sql`t.id`)} AS taken FROM trials t
      WHERE "customerId" = ${userId} AND outcome IS NULL
        AND category = ANY(${items.map(({ category }) => category)}::text[])
      ORDER BY seq DESC LIMIT ${Limits.openTrials}`);
    return {
      canStart: fits(groupBasket(items)),
      trials: trials
        .filter(({ category, taken }) => {
          const groups = groupBasket(items, category);
          return fits(groups) && groups[0].items.length <= placesLeft(taken);
        })
        .map(({ id, question, taken }) => ({
          id,
          question,
          candidates: taken,
        })),
    };
  }

  async #listedGear(itemIds, now) {
    const gear = await loadGear(this.db, itemIds, now);
    const isListed =
      gear.store.status === StoreStatus.ACTIVE &&
      gear.items[0].status === ItemStatus.ACTIVE;
    if (!isListed) throw notFound('listing');
    return gear;
  }
}
