import { isProvider, otherParty } from '../../components/orders';
import { Actor, OrderStatus, RejectReason } from '../../generated/enums';
import { rejectReasons } from '../../utils/labels';
import { formatMoney } from '../../utils/money';

function costToFamily(order) {
  const { refundedCents } = order.money;
  const provider = isProvider(order);
  if (refundedCents === 0)
    return provider ? 'The family paid nothing.' : 'You pay nothing.';
  return `${formatMoney(refundedCents, order.currency)} went back to ${provider ? "the family's" : 'your'} card.`;
}

function canceller(order) {
  if (order.cancelledBy === Actor.SYSTEM) return 'This order was cancelled';
  return `${order.cancelledBy === order.role ? 'You' : otherParty(order)} cancelled this order`;
}

function rejected(order) {
  const { automatic, reason } = order.rejection;
  if (automatic)
    return {
      title: 'Rejected automatically',
      why: 'The gear is no longer free on these days.',
    };
  const named = reason && reason !== RejectReason.OTHER;
  return {
    title: 'This request was rejected',
    why: named ? `${rejectReasons[reason].label}.` : null,
  };
}

const OUTCOMES = {
  [OrderStatus.COMPLETED]: (order) => ({
    icon: 'checkmark-circle',
    tone: 'good',
    title: 'All done',
    text: isProvider(order)
      ? `You earned ${formatMoney(order.earningsCents, order.currency)} from this order.`
      : 'Nothing more is due, and nothing is held on your card.',
  }),
  [OrderStatus.REJECTED]: (order) => {
    const { title, why } = rejected(order);
    return {
      icon: 'close-circle',
      tone: 'bad',
      title,
      text: [why, costToFamily(order)].filter(Boolean).join(' '),
    };
  },
  [OrderStatus.EXPIRED]: (order) => ({
    icon: 'time',
    tone: 'neutral',
    title: 'The request ran out of time',
    text: `It was not accepted before its deadline. ${costToFamily(order)}`,
  }),
  [OrderStatus.CANCELLED]: (order) => ({
    icon: 'close-circle',
    tone: 'neutral',
    title: canceller(order),
    text: costToFamily(order),
  }),
};

/** How a closed order ended, in the shape of a next step. */
export const describeOutcome = (order) => OUTCOMES[order.status](order);
