import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { json, sql } from '../common/database/sql';
import { OrderStatus } from '../rules/enums';
import { Limits } from '../rules/limits';
import { conflict, invalid, notFound } from '../rules/problem';
import { DecisionReminderService } from './decision-reminder.service';
import { insertCandidates, insertTrial, lockTrial } from './trial-records';

const UNDER_WAY = [
  OrderStatus.REQUESTED,
  OrderStatus.ACCEPTED,
  OrderStatus.ACTIVE,
];

/** Locks the order, and before the trial, as saving an order does. */
async function lockRental(tx, userId, { orderId, itemId }) {
  const order = await tx.one(sql`
    SELECT id, status, "end", "timeZone", lines FROM orders
    WHERE id = ${orderId} AND "customerId" = ${userId} FOR NO KEY UPDATE`);
  if (!order) throw notFound('order');
  const line = order.lines.find((other) => other.itemId === itemId);
  if (!line) throw invalid({ itemId: 'Choose an item of this order.' });
  return { order, line };
}

/** Starts and edits trials outside checkout. */
@Injectable()
@Dependencies(Database, Clock, DecisionReminderService)
export class TrialsService {
  constructor(db, clock, reminders) {
    this.db = db;
    this.clock = clock;
    this.reminders = reminders;
  }

  start(userId, id, input) {
    if (!input.orderId && !input.category) {
      throw invalid({ category: 'Choose the kind of gear.' });
    }
    return this.db.transaction(async (tx) => {
      const rental = input.orderId && (await lockRental(tx, userId, input));
      const category = rental ? rental.line.category : input.category;
      const trial = {
        id,
        customerId: userId,
        category,
        question: input.question,
      };
      if (!(await insertTrial(tx, trial, this.clock.now()))) return;

      const { open } = await tx.one(sql`
        SELECT count(*) AS open FROM trials WHERE "customerId" = ${userId} AND outcome IS NULL`);
      if (open > Limits.openTrials) {
        throw conflict(
          'too_many_trials',
          `You can have ${Limits.openTrials} open trials. Finish one first.`,
        );
      }
      if (rental) await this.#enrol(tx, trial, rental);
    });
  }

  addCandidate(userId, trialId, input) {
    return this.db.transaction(async (tx) => {
      const rental = await lockRental(tx, userId, input);
      await this.#enrol(tx, await lockTrial(tx, trialId, userId), rental);
    });
  }

  /** A removed criterion's scores stay stored, and count for nothing. */
  async edit(userId, trialId, { question = null, criteria = null }) {
    if (
      criteria &&
      new Set(criteria.map(({ id }) => id)).size < criteria.length
    ) {
      throw invalid({ criteria: 'Give each criterion an id of its own.' });
    }
    const changed = await this.db.run(sql`
      UPDATE trials SET question = coalesce(${question}, question),
        criteria = ${criteria ? json(criteria) : sql`criteria`}
      WHERE id = ${trialId} AND "customerId" = ${userId}`);
    if (!changed) throw notFound('trial');
  }

  /** The provider accepted a plain rental, so joining a trial later reserves nothing. */
  async #enrol(tx, trial, { order, line }) {
    const existing = await tx.one(sql`
      SELECT "trialId" FROM trial_candidates
      WHERE "orderId" = ${order.id} AND "itemId" = ${line.itemId}`);
    if (existing?.trialId === trial.id) return;
    if (existing)
      throw conflict(
        'already_on_trial',
        `${line.title} is in another of your trials.`,
      );
    if (!UNDER_WAY.includes(order.status) || line.kept) {
      throw conflict(
        'rental_over',
        'This rental is over, so it cannot join a trial.',
      );
    }
    if (line.category !== trial.category) {
      throw invalid({
        itemId: 'That trial is about another kind of gear. Start a new one.',
      });
    }
    await insertCandidates(tx, trial, order.id, [line.itemId]);
    if (order.status === OrderStatus.ACTIVE)
      await this.reminders.schedule(tx, order);
  }
}
