// The instants and days that an order's rules turn on.
import {
  addDays,
  addHours,
  dayIn,
  daysBetween,
  earlier,
  instantIn,
  later,
} from '../days';
import { OrderStatus } from '../enums';
import { Limits } from '../limits';
import { rentedLines } from './states';

/** `terms` is an order or a store: anything with a zone and a handover time. */
export const handoverOn = (terms, day) =>
  instantIn(terms.timeZone, day, terms.handoverTime);

export const startsAt = (order) => handoverOn(order, order.start);

export const cancellationDeadline = (startInstant) =>
  addHours(startInstant, -Limits.cancelHours);

export const requestExpiry = (now, startInstant) =>
  later(
    earlier(addHours(now, Limits.answerHours), startInstant),
    addHours(now, Limits.minAnswerHours),
  );

export const claimDeadline = (order) =>
  addHours(order.returnedAt, Limits.claimHours);

export const disputeDeadline = (order) =>
  addHours(order.returnReport.at, Limits.returnDisputeHours);

export const minimumDays = (order) =>
  Math.max(1, ...rentedLines(order).map((line) => line.minDays));

/** The family's own report of the return stops the count, unless it is disputed. */
export const returnDay = ({ returnReport }, today) =>
  returnReport && !returnReport.disputed ? returnReport.day : today;

export const overdueDays = (order, today) =>
  order.status === OrderStatus.ACTIVE
    ? Math.max(0, daysBetween(order.end, returnDay(order, today)))
    : 0;

/** The previous family has not brought this order's gear back in time. */
export const awaitsOverdueGear = (order, today) =>
  order.status === OrderStatus.ACCEPTED &&
  Boolean(order.gearDueBackOn) &&
  order.gearDueBackOn < today;

/** The first day on which a running rental may be ended early. */
export function earliestEnd(order, now) {
  const threshold = addHours(now, Limits.cancelHours);
  const day = dayIn(order.timeZone, threshold);
  const lastKept = handoverOn(order, day) >= threshold ? addDays(day, -1) : day;
  return later(lastKept, addDays(order.start, minimumDays(order) - 1));
}

export const reviewDeadline = (order) =>
  addHours(order.closedAt, Limits.reviewDays * 24);
