import {
  NextStep,
  OrderAction,
  OrderStatus,
  Role,
} from '../../generated/enums';
import { countDays, formatRange } from '../../utils/days';
import { plural } from '../../utils/text';

export const isProvider = (order) => order.role === Role.PROVIDER;

export function orderTitle({ items: [first, ...others] }) {
  return others.length > 0
    ? `${first.title} + ${others.length} more`
    : first.title;
}

export const otherParty = (order) =>
  isProvider(order) ? order.customer.displayName : order.store.name;

const CALLED_OFF = [
  OrderStatus.REJECTED,
  OrderStatus.EXPIRED,
  OrderStatus.CANCELLED,
];

/** The rental never took place, or was undone. */
export const isCalledOff = (order) => CALLED_OFF.includes(order.status);

export const isRequest = (order) => order.status === OrderStatus.REQUESTED;

export const describeDates = ({ start, end }) =>
  `${formatRange(start, end)} · ${plural(countDays(start, end), 'day')}`;

const QUESTIONS = [
  NextStep.CARD,
  NextStep.CHANGE_ANSWER,
  NextStep.RETURN_CHECK,
  NextStep.PROBLEM,
];

/** Whether the order waits for its reader. New requests have a tab of their own. */
export const needsAnswer = ({ next, role, actions }) =>
  (next?.actor === role && QUESTIONS.includes(next.step)) ||
  actions.includes(OrderAction.ANSWER_CLAIM);
