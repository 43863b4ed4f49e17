import { instantIn } from '../days';
import { Actor, NextStep, OrderStatus } from '../enums';
import { canRate } from './rating';
import {
  claimDeadline,
  disputeDeadline,
  overdueDays,
  reviewDeadline,
  startsAt,
} from './schedule';
import { hasOpenClaim, otherSide } from './states';

const { CUSTOMER, PROVIDER, SYSTEM, ADMIN } = Actor;

const waitsFor = (step, actor, by = null) => ({ step, actor, by });

/** What the order waits for, from whom, and by when. */
export function nextStep(order, { now, today }) {
  const { status, change } = order;
  const isRequest = status === OrderStatus.REQUESTED;

  if (order.pending) return waitsFor(NextStep.PAYMENT, SYSTEM);
  if (order.money.cardNeeded) {
    return waitsFor(
      NextStep.CARD,
      CUSTOMER,
      isRequest ? order.expiresAt : null,
    );
  }
  if (hasOpenClaim(order)) return waitsFor(NextStep.CLAIM, ADMIN);
  if (order.problem) return waitsFor(NextStep.PROBLEM, PROVIDER);
  if (change)
    return waitsFor(
      NextStep.CHANGE_ANSWER,
      otherSide(change.by),
      change.expiresAt,
    );
  if (isRequest) return waitsFor(NextStep.ANSWER, PROVIDER, order.expiresAt);
  if (status === OrderStatus.ACCEPTED)
    return waitsFor(NextStep.HANDOVER, PROVIDER, startsAt(order));
  if (status === OrderStatus.RETURNED)
    return waitsFor(NextStep.INSPECTION, PROVIDER, claimDeadline(order));
  if (status === OrderStatus.ACTIVE) {
    if (order.returnReport?.disputed === false) {
      return waitsFor(NextStep.RETURN_CHECK, PROVIDER, disputeDeadline(order));
    }
    return overdueDays(order, today) > 0
      ? waitsFor(NextStep.OVERDUE, CUSTOMER)
      : waitsFor(
          NextStep.RETURN,
          CUSTOMER,
          instantIn(order.timeZone, order.end, '23:59'),
        );
  }
  return !order.review && canRate(order, now)
    ? waitsFor(NextStep.RATING, CUSTOMER, reviewDeadline(order))
    : null;
}
