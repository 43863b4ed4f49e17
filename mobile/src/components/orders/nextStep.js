import { NextStep, OrderAction } from '../../generated/enums';
import { formatDay } from '../../utils/days';
import { formatInstant } from '../../utils/instants';
import { formatMoney } from '../../utils/money';
import { plural } from '../../utils/text';
import { isProvider, otherParty } from './facts';

function overdueCost({ overdue, currency }) {
  if (!overdue || overdue.waived) return 'The extra days are not charged.';
  return `The extra days cost ${formatMoney(overdue.cents, currency)} so far, charged when the gear is back.`;
}

function payoutLine({ depositCents, earningsCents, currency }) {
  const payout = `you are paid ${formatMoney(earningsCents, currency)}`;
  return depositCents > 0 ? `the deposit is released and ${payout}` : payout;
}

/** Each takes `{order, provider, mine, other, by}`; `mine` says that the step is the reader's. */
const STEPS = {
  [NextStep.PAYMENT]: () => ({
    icon: 'sync',
    tone: 'waiting',
    title: 'Waiting for the bank',
    text: 'The payment is on its way. This order updates by itself.',
  }),
  [NextStep.CARD]: ({ mine, other, by }) => ({
    icon: 'card',
    tone: mine ? 'bad' : 'waiting',
    title: mine ? 'Your card was declined' : 'Waiting for another card',
    text: mine
      ? `Give another card${by ? ` by ${by}` : ''} to keep this order going.`
      : `The card was declined. ${other} has been asked for another one.`,
  }),
  [NextStep.ANSWER]: ({ mine, other, by }) => ({
    icon: 'hourglass',
    tone: 'waiting',
    title: mine ? 'Waiting for your answer' : 'Waiting for an answer',
    text: mine
      ? `Accept or reject by ${by}, or the request expires.`
      : `${other} has until ${by} to answer. You are charged only if they accept.`,
  }),
  [NextStep.CHANGE_ANSWER]: ({ mine, other, by }) => ({
    icon: 'calendar',
    tone: 'waiting',
    title: mine ? 'New dates need your answer' : 'New dates proposed',
    text: mine
      ? `Approve or decline them by ${by}.`
      : `${other} has until ${by} to answer.`,
  }),
  [NextStep.HANDOVER]: ({ order, provider, other }) => ({
    icon: order.delivered ? 'car' : 'bag-handle',
    tone: 'good',
    title: `${order.delivered ? 'Delivery' : 'Pickup'} on ${formatInstant(order.startsAt, order.timeZone)}`,
    text: provider
      ? `Mark the gear as handed over once ${other} has it. You can do so from the day before.`
      : `The days are yours. Agree on the details with ${other} in the chat.`,
  }),
  [NextStep.RETURN]: ({ order, provider, other }) => ({
    icon: 'return-down-back',
    tone: 'info',
    title: `Due back ${order.end === order.today ? 'today' : `on ${formatDay(order.end)}`}`,
    text: provider
      ? `Mark the gear as returned once ${other} has brought it back.`
      : `Bring the gear back to ${other} by the end of that day. Later days cost the daily price.`,
  }),
  [NextStep.OVERDUE]: ({ order }) => ({
    icon: 'alert-circle',
    tone: 'bad',
    title: order.overdue
      ? `${plural(order.overdue.days, 'day')} overdue`
      : 'Overdue',
    text: `The gear was due back on ${formatDay(order.end)}. ${overdueCost(order)}`,
  }),
  [NextStep.RETURN_CHECK]: ({ provider, other, by }) => ({
    icon: 'return-down-back',
    tone: 'waiting',
    title: 'Return reported',
    text: provider
      ? `${other} says that the gear is back. Confirm or dispute it by ${by}, or it counts as returned.`
      : `Unless ${other} disputes it by ${by}, the gear counts as returned.`,
  }),
  [NextStep.INSPECTION]: ({ order, provider, other, by }) => ({
    icon: 'search',
    tone: 'info',
    title: provider ? 'Check the gear' : 'The gear is back',
    text: provider
      ? `Report any damage by ${by}. Then ${payoutLine(order)}.`
      : `${other} has until ${by} to check it. Then the order completes${order.depositCents > 0 ? ' and your deposit is released' : ''}.`,
  }),
  [NextStep.CLAIM]: ({ order }) => ({
    icon: 'shield-half',
    tone: 'waiting',
    title: order.actions.includes(OrderAction.ANSWER_CLAIM)
      ? 'A claim needs your answer'
      : 'Support is deciding on a claim',
    text: 'The deposit stays held until support has decided. No more than the claim can be taken from it.',
  }),
  [NextStep.PROBLEM]: ({ provider, other }) => ({
    icon: 'flag',
    tone: 'bad',
    title: 'A problem is open',
    text: provider
      ? `Your payout waits until you settle it with ${other}, or support decides.`
      : `${other} is not paid until you have settled it together, or support decides.`,
  }),
  [NextStep.RATING]: ({ other, by }) => ({
    icon: 'star',
    tone: 'good',
    title: 'How was it?',
    text: `Help the next family: rate ${other} by ${by}.`,
  }),
};

/** What the order waits for, as `{icon, tone, title, text, mine}`, or null once nothing is left. */
export function describeNextStep(order) {
  const { next } = order;
  // Only the family has anything left to do on a completed order.
  if (!next || (next.step === NextStep.RATING && isProvider(order)))
    return null;
  const mine = next.actor === order.role;
  const words = STEPS[next.step]({
    order,
    mine,
    provider: isProvider(order),
    other: otherParty(order),
    by: next.by && formatInstant(next.by, order.timeZone),
  });
  return { ...words, mine };
}
