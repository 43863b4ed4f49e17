import { sql } from '../common/database/sql';
import { Actor, OrderAction } from '../rules/enums';
import { Limits } from '../rules/limits';
import { conflict } from '../rules/problem';

// Every other action happens once, or answers one of these.
const REPEATABLE = [
  OrderAction.ADD_PHOTOS,
  OrderAction.REPORT_PROBLEM,
  OrderAction.PROPOSE_CHANGE,
  OrderAction.END_EARLY,
  OrderAction.REPLACE_CARD,
  OrderAction.REFUND,
];

/** Neither side can flood the timeline until the other's evidence falls off it. */
export async function assertBelowRepeatLimit(tx, orderId, action, actor) {
  if (actor === Actor.ADMIN || !REPEATABLE.includes(action)) return;
  const { repeats } = await tx.one(sql`
    SELECT count(*) AS repeats FROM order_events
    WHERE "orderId" = ${orderId} AND kind = ${action} AND actor = ${actor}`);
  if (repeats >= Limits.actionRepeats) {
    throw conflict(
      'too_many_repeats',
      `This can be done ${Limits.actionRepeats} times on one order.`,
    );
  }
}
