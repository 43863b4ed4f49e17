import { Actor, OrderAction, OrderStatus } from '../../enums';
import { awaitsOverdueGear, cancellationDeadline, startsAt } from '../schedule';
import { BOTH_SIDES, OPEN } from '../states';
import { FULL_REFUND, refuse, who } from './parts';

const { REQUESTED, ACCEPTED, CANCELLED } = OrderStatus;

function cancelAs(order, cancelledBy) {
  order.cancelledBy = cancelledBy;
  order.problem = null;
  // A cancelled order has no deposit left to claim from.
  if (order.claim) order.claim.status = 'resolved';
}

export const cancelling = {
  [OrderAction.CANCEL]: {
    from: OPEN,
    by: [...BOTH_SIDES, Actor.ADMIN],
    to: CANCELLED,
    guard(order, { actor, now }) {
      const beforeHandover = [REQUESTED, ACCEPTED].includes(order.status);
      if (!beforeHandover && (actor === Actor.CUSTOMER || !order.problem)) {
        return refuse(
          'wrong_state',
          'The gear has been handed over, so this order cannot be cancelled.',
        );
      }
      return (
        actor === Actor.CUSTOMER &&
        now > order.cancelBy &&
        refuse(
          'deadline_passed',
          'An order can be cancelled only up to 48 hours before it starts.',
        )
      );
    },
    apply(order, { note }, { actor }) {
      cancelAs(order, actor === Actor.ADMIN ? Actor.SYSTEM : actor);
      return {
        title: 'Order cancelled',
        text: `${who(actor)} cancelled the order, with a full refund.`,
        note,
      };
    },
  },

  [OrderAction.ASK_RELEASE]: {
    from: [ACCEPTED],
    by: [Actor.CUSTOMER],
    to: CANCELLED,
    guard: (order, { now, today }) =>
      !(
        awaitsOverdueGear(order, today) &&
        now >= cancellationDeadline(startsAt(order))
      ) &&
      refuse(
        'not_overdue',
        'You can ask to be released within 48 hours of the start, if the gear is overdue.',
      ),
    apply(order) {
      cancelAs(order, Actor.SYSTEM);
      return {
        title: 'Order cancelled',
        text: `The gear was not back in time, so the family was released. ${FULL_REFUND}`,
      };
    },
  },
};
