import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { sql } from '../common/database/sql';
import { OrderListeners } from '../orders/order-listeners';
import { OrderStatus, TrialDecision } from '../rules/enums';
import { invalid } from '../rules/problem';
import { groupBasket } from '../rules/trials/candidates';
import { DecisionReminderService } from './decision-reminder.service';
import { insertCandidates, insertTrial, lockTrial } from './trial-records';

const isActive = (order) => order.status === OrderStatus.ACTIVE;

/** The ids of the items whose line has changed in the given way. */
const itemsWhere = (before, after, changed) =>
  after.lines
    .filter((line, index) => changed(before.lines[index], line))
    .map(({ itemId }) => itemId);

/** Keeps trials in step with their orders, inside the transaction that saves the order. */
@Injectable()
@Dependencies(OrderListeners, DecisionReminderService, Clock)
export class OrderFollower {
  constructor(listeners, reminders, clock) {
    this.reminders = reminders;
    this.clock = clock;
    listeners.add((tx, { before, after, input }) =>
      before
        ? this.#follow(tx, before, after)
        : this.#enrol(tx, after, input.trialId),
    );
  }

  async #enrol(tx, order, trialId) {
    if (!order.trial) {
      if (trialId)
        throw invalid({
          trialId: 'Only an order with trial: true can join a trial.',
        });
      return;
    }
    const joined = trialId && (await lockTrial(tx, trialId, order.customerId));
    for (const { category, items } of groupBasket(
      order.lines,
      joined?.category,
    )) {
      if (items.length === 0) {
        throw invalid({
          trialId: 'That trial is about another kind of gear. Start a new one.',
        });
      }
      const trial =
        category === joined?.category
          ? joined
          : await this.#start(tx, order, category);
      await insertCandidates(
        tx,
        trial,
        order.id,
        items.map(({ itemId }) => itemId),
      );
    }
  }

  async #start(tx, { customerId }, category) {
    const trial = { id: randomUUID(), customerId, category };
    await insertTrial(tx, trial, this.clock.now());
    return trial;
  }

  async #follow(tx, before, after) {
    const kept = itemsWhere(before, after, (was, is) => is.kept && !was.kept);
    if (kept.length > 0) return this.#recordKept(tx, after, kept);

    const passed = itemsWhere(
      before,
      after,
      (was, is) => is.passed && !was.passed,
    );
    if (passed.length > 0) return this.#recordPassed(tx, after, passed);

    const hasNewEnd = !isActive(before) || before.end !== after.end;
    if (isActive(after) && hasNewEnd) await this.#remind(tx, after);
  }

  #recordKept(tx, order, itemIds) {
    return tx.run(sql`
      WITH kept AS (
        UPDATE trial_candidates SET decision = ${TrialDecision.KEEP}
        WHERE "orderId" = ${order.id} AND "itemId" = ANY(${itemIds}::uuid[])
        RETURNING "trialId")
      UPDATE trials SET outcome = ${TrialDecision.KEEP}
      WHERE id IN (SELECT "trialId" FROM kept)`);
  }

  #recordPassed(tx, order, itemIds) {
    return tx.run(sql`
      UPDATE trial_candidates SET decision = ${TrialDecision.NOT_FOR_US}
      WHERE "orderId" = ${order.id} AND "itemId" = ANY(${itemIds}::uuid[])
        AND decision IS NULL`);
  }

  async #remind(tx, order) {
    // A plain rental can have joined a trial after checkout.
    const onTrial = await tx.one(
      sql`SELECT 1 FROM trial_candidates WHERE "orderId" = ${order.id} LIMIT 1`,
    );
    if (onTrial) await this.reminders.schedule(tx, order);
  }
}
