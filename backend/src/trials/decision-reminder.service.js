import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import {
  DeadlinesService,
  setDeadline,
} from '../common/deadlines/deadlines.service';
import { NotificationsService } from '../notifications/notifications.service';
import { formatDay } from '../rules/days';
import { LinkType } from '../rules/enums';
import { askAt } from '../rules/trials/candidates';
import { isWithFamily } from './trial-records';

const KIND = 'trial_decision';

function reminder(order, { trialId, itemId }) {
  const line = order.lines.find((other) => other.itemId === itemId);
  const choices = line.salePriceCents ? 'Keep it, extend' : 'Extend';
  return {
    userId: order.customerId,
    kind: KIND,
    title: `Time to decide: ${line.title}`,
    body: `Your trial ends on ${formatDay(order.end)}. ${choices}, or try another? If you do nothing, just return it. Nothing is bought unless you say so.`,
    link: { type: LinkType.TRIAL, id: trialId },
  };
}

/** Asks the family for its decision on the day before a candidate's last. */
@Injectable()
@Dependencies(Database, Clock, DeadlinesService, NotificationsService)
export class DecisionReminderService {
  constructor(db, clock, deadlines, notifications) {
    this.db = db;
    this.clock = clock;
    this.notifications = notifications;
    deadlines.handle(KIND, (orderId) => this.#ask(orderId));
  }

  /** Sets the reminder, or moves it after a change of dates. */
  schedule(tx, order) {
    return tx.run(setDeadline(KIND, order.id, askAt(order)));
  }

  #ask(orderId) {
    return this.db.transaction(async (tx) => {
      const order = await tx.one(sql`
        SELECT "customerId", "end", "timeZone", lines FROM orders o
        WHERE id = ${orderId} AND ${isWithFamily}`);
      // The dates may have moved since this deadline was claimed.
      if (!order || new Date(askAt(order)) > this.clock.now()) return;

      const undecided = await tx.rows(sql`
        UPDATE trial_candidates SET "askedForEnd" = ${order.end}
        WHERE "orderId" = ${orderId} AND decision IS NULL
          AND "askedForEnd" IS DISTINCT FROM ${order.end}
        RETURNING "trialId", "itemId"`);
      if (undecided.length === 0) return;
      await this.notifications.send(
        tx,
        undecided.map((candidate) => reminder(order, candidate)),
      );
    });
  }
}
