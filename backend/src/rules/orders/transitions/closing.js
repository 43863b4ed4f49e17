import { Actor, OrderStatus } from '../../enums';
import { depositNeeded, owedCents } from '../amounts';
import { claimDeadline } from '../schedule';
import { hasOpenClaim, rentedLines, UNDER_WAY } from '../states';
import { refuse } from './parts';

const { ACCEPTED, RETURNED, COMPLETED } = OrderStatus;

/** Ends the order's open matters. Overdue days that no card paid are written off. */
export function closeBooks(order) {
  order.problem = null;
  if (owedCents(order) === 0) return '';
  for (const line of rentedLines(order)) line.overdueCents = 0;
  return ' The overdue days could not be collected.';
}

function completionTime(order) {
  if (order.problem || hasOpenClaim(order)) return null;
  if (order.status === RETURNED) return claimDeadline(order);
  // A rental that never took place ends as soon as its problem is settled.
  return order.reminded.missedHandover && order.updatedAt;
}

export const closing = {
  complete: {
    from: [ACCEPTED, RETURNED],
    by: [Actor.SYSTEM],
    to: COMPLETED,
    dueAt: completionTime,
    apply: (order) => ({
      title: 'Order completed',
      text: `The order is complete${depositNeeded(order) > 0 ? ' and the deposit was released' : ''}.${closeBooks(order)}`,
    }),
  },

  // A problem holds the payout, but not the family's deposit.
  release_deposit: {
    from: [RETURNED],
    by: [Actor.SYSTEM],
    dueAt: (order) =>
      order.problem &&
      !hasOpenClaim(order) &&
      depositNeeded(order) > 0 &&
      claimDeadline(order),
    apply(order) {
      order.money.depositReleased = true;
      return {
        title: 'Deposit released',
        text: 'The deposit was released.',
        tell: [Actor.CUSTOMER],
      };
    },
  },

  close_problem: {
    from: [...UNDER_WAY, COMPLETED],
    by: [Actor.ADMIN],
    to: COMPLETED,
    guard: (order) =>
      (!order.problem &&
        refuse('no_problem', 'This order has no open problem.')) ||
      (hasOpenClaim(order) &&
        refuse(
          'claim_open',
          'Resolve the claim instead; that completes the order.',
        )),
    apply: (order, { note }) => ({
      title: 'Order completed',
      text: `Support looked into the problem and completed the order.${closeBooks(order)}`,
      note,
    }),
  },
};
