import { addDays, instantIn } from '../../days';
import { Actor, OrderAction, OrderStatus, ProblemReason } from '../../enums';
import { invalid } from '../../problem';
import { applyDiscount, currentAmounts, refundableCents } from '../amounts';
import { startsAt } from '../schedule';
import { BOTH_SIDES, UNDER_WAY } from '../states';
import { amount, refuse, who } from './parts';

const { ACCEPTED, COMPLETED } = OrderStatus;

const REASONS = {
  [ProblemReason.NO_SHOW]: ': nobody came',
  [ProblemReason.UNSAFE]: ': the gear is unsafe',
  [ProblemReason.WRONG_GEAR]: ': it is the wrong gear',
  [ProblemReason.OTHER]: '',
};

export const problems = {
  [OrderAction.REPORT_PROBLEM]: {
    from: UNDER_WAY,
    by: BOTH_SIDES,
    guard: (order, { now }) =>
      (order.problem &&
        refuse(
          'already_reported',
          'A problem is already open on this order.',
        )) ||
      (order.status === ACCEPTED &&
        now < startsAt(order) &&
        refuse(
          'too_early',
          'A problem can be reported once the rental has started.',
        )),
    apply(order, { reason, note = '', photos = [] }, { actor, now }) {
      order.problem = { reason, note, photos, by: actor, at: now };
      return {
        title: 'Problem reported',
        text: `${who(actor)} reported a problem${REASONS[reason]}. The payout is on hold.`,
        note,
        photos,
      };
    },
  },

  // A purchase can complete an order while a problem still holds its payout.
  [OrderAction.WITHDRAW_PROBLEM]: {
    from: [...UNDER_WAY, COMPLETED],
    by: BOTH_SIDES,
    guard: (order, { actor }) =>
      order.problem?.by !== actor &&
      refuse('no_problem', 'You have no open problem report.'),
    apply(order, _, { actor }) {
      order.problem = null;
      return {
        title: 'Problem withdrawn',
        text: `${who(actor)} withdrew the problem report.`,
      };
    },
  },

  miss_handover: {
    from: [ACCEPTED],
    by: [Actor.SYSTEM],
    dueAt: (order) =>
      !order.reminded.missedHandover &&
      instantIn(order.timeZone, addDays(order.end, 1), '00:00'),
    apply(order, _, { now }) {
      order.reminded.missedHandover = true;
      order.change = null;
      order.problem = {
        reason: ProblemReason.NO_SHOW,
        note: '',
        photos: [],
        at: now,
        ...order.problem,
        by: Actor.SYSTEM,
      };
      return {
        title: 'The gear was never handed over',
        text: 'The last day passed without a handover. The provider can cancel or refund a part; otherwise support decides.',
      };
    },
  },

  [OrderAction.REFUND]: {
    from: UNDER_WAY,
    by: [Actor.PROVIDER, Actor.ADMIN],
    guard: (order) =>
      refundableCents(order) === 0 &&
      refuse('nothing_to_refund', 'Everything has been refunded already.'),
    prepare(order, { input }) {
      const most = refundableCents(order);
      if (input.amountCents > most) {
        throw invalid({
          amountCents: `Refund at most ${amount(order, most)}.`,
        });
      }
      return input;
    },
    apply(order, { amountCents, note }, { actor }) {
      applyDiscount(order, amountCents);
      const refunded = order.totalCents - currentAmounts(order).totalCents;
      const settles = order.problem ? ' That settles the problem.' : '';
      order.problem = null;
      return {
        title: 'Refund on its way',
        text: `${who(actor)} refunded ${amount(order, refunded)}, its share of the service fee included.${settles}`,
        note,
      };
    },
  },
};
