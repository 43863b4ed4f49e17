import { addDays, formatDay, formatDayCount } from '../../days';
import { Actor, OrderAction, OrderStatus, ProblemReason } from '../../enums';
import { conflict } from '../../problem';
import { lacksHold, overdueRent } from '../amounts';
import { disputeDeadline, overdueDays, returnDay } from '../schedule';
import { BOTH_SIDES, hasOpenClaim, rentedLines, UNDER_WAY } from '../states';
import { refuse, who } from './parts';

const { ACCEPTED, ACTIVE, RETURNED } = OrderStatus;

/** Records the gear as back, and says what its lateness costs. */
function takeBack(order, { now, today }) {
  const lateDays = overdueDays(order, today);
  for (const line of rentedLines(order))
    line.overdueCents = overdueRent(order, line, today);
  Object.assign(order, {
    returnedOn: returnDay(order, today),
    returnedAt: now,
    change: null,
  });
  if (hasOpenClaim(order))
    Object.assign(order.claim, { status: 'resolved', withdrawn: true });
  if (lateDays === 0) return '';
  return ` It was ${formatDayCount(lateDays)} late${order.overdueWaived ? ', free of charge' : ''}.`;
}

export const handingOver = {
  [OrderAction.HANDOVER]: {
    from: [ACCEPTED],
    by: [Actor.PROVIDER],
    to: ACTIVE,
    guard(order, { today }) {
      const firstDay = addDays(order.start, -1);
      if (today < firstDay) {
        return refuse(
          'too_early',
          `The gear can be handed over from ${formatDay(firstDay)}.`,
        );
      }
      if (today > order.end)
        return refuse('wrong_state', 'The last day of this rental has passed.');
      return (
        order.gearDueBackOn &&
        refuse('item_overdue', 'The gear is not back from its last rental yet.')
      );
    },
    prepare(order, { input }) {
      if (lacksHold(order) && !input.waiveDeposit) {
        throw conflict(
          'deposit_not_held',
          'The deposit is not held. Wait for another card, or hand over without it.',
        );
      }
      return input;
    },
    apply(order, { photos }) {
      // Only an extension still makes sense once the gear is out.
      const { change } = order;
      if (change && (change.start !== order.start || change.end < order.end))
        order.change = null;
      return {
        title: 'Gear handed over',
        text: `The provider handed the gear over${lacksHold(order) ? ', without a deposit' : ''}.`,
        photos,
      };
    },
  },

  [OrderAction.ADD_PHOTOS]: {
    from: UNDER_WAY,
    by: BOTH_SIDES,
    apply: (_, { photos, note }, { actor }) => ({
      title: 'Condition photos added',
      text: `${who(actor)} added photos of the gear's condition.`,
      note,
      photos,
    }),
  },

  [OrderAction.RETURN]: {
    from: [ACTIVE],
    by: [Actor.PROVIDER],
    to: RETURNED,
    apply(order, { photos, waiveOverdue }, context) {
      order.overdueWaived ||= Boolean(waiveOverdue);
      return {
        title: 'Gear returned',
        text: `The provider has the gear back.${takeBack(order, context)}`,
        photos,
      };
    },
  },

  [OrderAction.REPORT_RETURN]: {
    from: [ACTIVE],
    by: [Actor.CUSTOMER],
    guard: (order) =>
      (order.returnReport &&
        refuse('already_reported', 'You have reported the return already.')) ||
      (hasOpenClaim(order) &&
        refuse(
          'wrong_state',
          'The gear was reported lost. Answer the claim instead.',
        )),
    apply(order, { photos }, { now, today }) {
      order.returnReport = { day: today, at: now, disputed: false };
      order.change = null;
      return {
        title: 'Return reported',
        text: 'The family says that the gear is back. The provider has 48 hours to confirm or dispute it.',
        photos,
      };
    },
  },

  [OrderAction.DISPUTE_RETURN]: {
    from: [ACTIVE],
    by: [Actor.PROVIDER],
    guard: ({ returnReport }) =>
      (!returnReport || returnReport.disputed) &&
      refuse('no_report', 'There is no reported return to dispute.'),
    apply(order, { note }, { now }) {
      order.returnReport.disputed = true;
      // Raised by the system, so that neither side can withdraw it.
      order.problem ??= {
        reason: ProblemReason.OTHER,
        note,
        photos: [],
        by: Actor.SYSTEM,
        at: now,
      };
      return {
        title: 'Return disputed',
        text: 'The provider says that the gear is not back. Support will look into it.',
        note,
      };
    },
  },

  confirm_return: {
    from: [ACTIVE],
    by: [Actor.SYSTEM],
    to: RETURNED,
    dueAt: (order) =>
      order.returnReport?.disputed === false && disputeDeadline(order),
    apply: (order, _, context) => ({
      title: 'Gear returned',
      text: `The reported return was not disputed, so it stands.${takeBack(order, context)}`,
    }),
  },

  [OrderAction.WAIVE_OVERDUE]: {
    from: [ACTIVE],
    by: [Actor.PROVIDER],
    guard: (order, { today }) =>
      (order.overdueWaived || overdueDays(order, today) === 0) &&
      refuse('not_overdue', 'There are no overdue days to waive.'),
    apply(order) {
      order.overdueWaived = true;
      return {
        title: 'Overdue days waived',
        text: 'The provider will not charge for the overdue days.',
      };
    },
  },
};
