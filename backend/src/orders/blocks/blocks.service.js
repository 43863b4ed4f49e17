import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { sql } from '../../common/database/sql';
import { addDays, dayIn, formatRange, widen } from '../../rules/days';
import { Limits } from '../../rules/limits';
import { conflict, invalid } from '../../rules/problem';
import { covering, without } from '../../rules/ranges';
import { lockStore } from '../../stores/lock-store';
import { OrdersService } from '../orders.service';
import { ScheduleService } from '../schedule/schedule.service';

// The last day that any rental can reach.
const HORIZON_DAYS = Limits.daysAhead + Limits.rentalDays;

function assertInOrder({ start, end }) {
  if (end < start)
    throw invalid(
      { end: 'The last day is before the first.' },
      'invalid_dates',
    );
}

function assertBlockable(range, today) {
  assertInOrder(range);
  if (range.start < today)
    throw invalid(
      { start: 'That day has passed at the store.' },
      'invalid_dates',
    );
  if (range.end > addDays(today, HORIZON_DAYS)) {
    throw invalid(
      {
        end: `Days can be blocked up to ${HORIZON_DAYS} days ahead. To stop renting for good, pause the item.`,
      },
      'invalid_dates',
    );
  }
}

async function assertNotBooked(tx, itemId, { start, end }) {
  const booked = await tx.one(sql`
    SELECT start, "end" FROM blocked_ranges
    WHERE "itemId" = ${itemId} AND reason = 'order' AND "end" >= ${start}::date AND start <= ${end}::date
    ORDER BY start LIMIT 1`);
  if (booked) {
    throw conflict(
      'dates_taken',
      `This item is booked ${formatRange(booked)}, and booked days cannot be blocked.`,
    );
  }
}

const removeBlocks = (tx, itemId, { start, end }) =>
  tx.rows(sql`
    DELETE FROM blocked_ranges
    WHERE "itemId" = ${itemId} AND reason = 'owner' AND "end" >= ${start}::date AND start <= ${end}::date
    RETURNING start, "end"`);

const addBlock = (tx, itemId, { start, end }) =>
  tx.run(sql`
    INSERT INTO blocked_ranges ("itemId", start, "end", reason)
    VALUES (${itemId}, ${start}::date, ${end}::date, 'owner')`);

/** A provider's own blocks. They never touch each other: neighbours are joined. */
@Injectable()
@Dependencies(Database, Clock, OrdersService, ScheduleService)
export class BlocksService {
  constructor(db, clock, orders, schedule) {
    this.db = db;
    this.clock = clock;
    this.orders = orders;
    this.schedule = schedule;
  }

  async block(itemId, userId, range) {
    const { storeId, timeZone } = await this.schedule.ownItem(itemId, userId);
    assertBlockable(range, dayIn(timeZone, this.clock.now()));
    await this.orders.takeDays(storeId, itemId, async (tx) => {
      await assertNotBooked(tx, itemId, range);
      const neighbours = await removeBlocks(tx, itemId, widen(range, 1));
      await addBlock(tx, itemId, covering([range, ...neighbours]));
    });
    return this.schedule.ofItem(itemId, userId);
  }

  async unblock(itemId, userId, range) {
    const { storeId } = await this.schedule.ownItem(itemId, userId);
    assertInOrder(range);
    await this.db.transaction(async (tx) => {
      await lockStore(tx, storeId);
      const removed = await removeBlocks(tx, itemId, range);
      for (const rest of removed.flatMap((block) => without(block, range))) {
        await addBlock(tx, itemId, rest);
      }
    });
    return this.schedule.ofItem(itemId, userId);
  }
}
