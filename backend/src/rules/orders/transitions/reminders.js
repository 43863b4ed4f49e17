// Reminders notify, but leave no row in the timeline.
import {
  addDays,
  addHours,
  formatDayCount,
  HOUR,
  instantIn,
  later,
} from '../../days';
import { Actor, OrderStatus } from '../../enums';
import { handoverOn, overdueDays } from '../schedule';
import { hasOpenClaim, hasOpenOffer } from '../states';

const { REQUESTED, ACCEPTED, ACTIVE } = OrderStatus;

const ANSWER_REMINDER_HOURS = 3;

const isStillOut = (order) =>
  order.returnReport?.disputed !== false && !hasOpenClaim(order);

/** Sent once for each value of `subject`, and dropped when `until` has passed. */
const reminder = (name, { from, subject, at, until, say }) => ({
  from: [from],
  by: [Actor.SYSTEM],
  dueAt: (order, now) =>
    order.reminded[name] !== subject(order) && now < until(order) && at(order),
  apply(order) {
    order.reminded[name] = subject(order);
    return { ...say(order), inTimeline: false };
  },
});

export const reminders = {
  remind_answer: reminder('answer', {
    from: REQUESTED,
    subject: (order) => order.expiresAt,
    at({ createdAt, expiresAt }) {
      const halfTheTime =
        (Date.parse(expiresAt) - Date.parse(createdAt)) / 2 / HOUR;
      return addHours(expiresAt, -Math.min(ANSWER_REMINDER_HOURS, halfTheTime));
    },
    until: (order) => order.expiresAt,
    say: (order) => ({
      title: 'A request is about to expire',
      text: 'Only a few hours are left to answer.',
      tell: [
        hasOpenOffer(order) || order.money.cardNeeded
          ? Actor.CUSTOMER
          : Actor.PROVIDER,
      ],
    }),
  }),

  remind_pickup: reminder('pickup', {
    from: ACCEPTED,
    subject: (order) => order.start,
    at(order) {
      const dayBefore = handoverOn(order, addDays(order.start, -1));
      return order.answeredAt < dayBefore && dayBefore;
    },
    until: (order) => instantIn(order.timeZone, order.start, '00:00'),
    say: (order) => ({
      title: order.delivery ? 'Delivery tomorrow' : 'Pickup tomorrow',
      text: `The rental starts tomorrow at ${order.handoverTime}.`,
    }),
  }),

  remind_return: reminder('return', {
    from: ACTIVE,
    subject: (order) => order.end,
    at: (order) =>
      isStillOut(order) &&
      order.start < order.end &&
      handoverOn(order, addDays(order.end, -1)),
    until: (order) => instantIn(order.timeZone, order.end, '00:00'),
    say: () => ({
      title: 'Due back tomorrow',
      text: 'Tomorrow is the last day of the rental.',
    }),
  }),

  remind_overdue: {
    from: [ACTIVE],
    by: [Actor.SYSTEM],
    dueAt: (order) =>
      isStillOut(order) &&
      handoverOn(
        order,
        addDays(later(order.end, order.reminded.overdue ?? order.end), 1),
      ),
    apply(order, _, { today }) {
      const isFirst = !(order.reminded.overdue > order.end);
      order.reminded.overdue = today;
      const cost = order.overdueWaived
        ? ''
        : ' Each day is charged at the daily price.';
      return {
        title: 'Gear is overdue',
        text: `It is ${formatDayCount(overdueDays(order, today))} late.${cost}`,
        inTimeline: false,
        warnsNextFamily: { isFirst },
      };
    },
  },
};
