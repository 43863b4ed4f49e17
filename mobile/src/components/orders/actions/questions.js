import { formatRange } from '../../../utils/days';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { describeChangeCost } from '../changeCost';
import { otherParty } from '../facts';

const datesOf = ({ start, end }) => formatRange(start, end);

/** What the confirmation sheet asks before an action that takes no input. */
export const questions = {
  approveChange: (order) => ({
    title: `Book ${datesOf(order.change)}?`,
    message: describeChangeCost(order),
    confirmLabel: 'Book these dates',
  }),
  declineChange: (order) => ({
    title: 'Decline the new dates?',
    message: order.change.isOffer
      ? 'This ends your request, and you pay nothing.'
      : `The order keeps its dates, ${datesOf(order)}.`,
    confirmLabel: 'Decline these dates',
    cancelLabel: 'Not now',
    danger: true,
  }),
  withdrawChange: (order) => ({
    title: 'Withdraw the proposal?',
    message: `The order keeps its dates, ${datesOf(order)}.`,
    confirmLabel: 'Withdraw',
  }),
  askRelease: (order) => ({
    title: 'Leave this order?',
    message: `It is cancelled at once. You are refunded in full, and ${otherParty(order)} is told.`,
    confirmLabel: 'Release me',
    cancelLabel: 'Keep waiting',
    danger: true,
  }),
  withdrawClaim: () => ({
    title: 'Withdraw the claim?',
    message:
      'Nothing is taken from the deposit, and you cannot file another claim on this order.',
    confirmLabel: 'Withdraw',
    danger: true,
  }),
  withdrawProblem: () => ({
    title: 'Close the problem?',
    message:
      'The order carries on as usual, and support stops looking into it.',
    confirmLabel: 'Close the problem',
  }),
  waiveOverdue: (order) => ({
    title: 'Waive the overdue days?',
    message: `${otherParty(order)} will not pay for returning late. So far that is ${formatMoney(order.overdue.cents, order.currency)} for ${plural(order.overdue.days, 'day')}.`,
    confirmLabel: 'Waive them',
  }),
};
