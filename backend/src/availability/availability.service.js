import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { calendarOf } from '../rules/calendar';
import { ItemStatus, StoreStatus } from '../rules/enums';
import { notFound } from '../rules/problem';
import { loadGear } from './load-gear';

const HIDDEN_STORES = [StoreStatus.DRAFT, StoreStatus.DELETED];
const HIDDEN_ITEMS = [ItemStatus.DRAFT, ItemStatus.PAUSED, ItemStatus.DELETED];

@Injectable()
@Dependencies(Database, Clock)
export class AvailabilityService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  async calendar(itemIds, userId) {
    const now = this.clock.now();
    const gear = await loadGear(this.db, itemIds, now);
    const hidden =
      HIDDEN_STORES.includes(gear.store.status) ||
      gear.items.some((item) => HIDDEN_ITEMS.includes(item.status));
    if (hidden && gear.store.ownerId !== userId) throw notFound('item');
    return calendarOf(gear, now);
  }
}
