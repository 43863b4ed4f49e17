import { OrderAction } from '../../../generated/enums';
import { isRequest } from '../facts';
import { AcceptSheet } from './AcceptSheet';
import { CancelSheet } from './CancelSheet';
import { CardSheet } from './CardSheet';
import { AnswerClaimSheet, ClaimSheet } from './claimSheets';
import {
  HandoverSheet,
  PhotosSheet,
  ReportReturnSheet,
  ReturnSheet,
} from './conditionSheets';
import { DisputeSheet, ProblemSheet, RefundSheet } from './problemSheets';
import { questions } from './questions';
import { RejectSheet } from './RejectSheet';

/**
 * Every action that the server can offer, most pressing first. One opens a `Sheet`, opens a
 * `screen` or asks a `question`. The first that is `main` takes the bottom bar, with its `beside`
 * and `below`. An `inline` one shows only in the panel that it concerns. The rest go in a menu.
 */
const ACTIONS = {
  [OrderAction.REPLACE_CARD]: (order) => ({
    label: 'Use another card',
    icon: 'card-outline',
    main: order.money.cardNeeded,
    Sheet: CardSheet,
    asksBank: true,
    done: 'The new card is saved for this order.',
  }),
  [OrderAction.APPROVE_CHANGE]: ({ change }) => ({
    label: 'Approve',
    icon: 'checkmark-circle-outline',
    variant: 'success',
    main: true,
    beside: OrderAction.DECLINE_CHANGE,
    question: questions.approveChange,
    body: { start: change?.start, end: change?.end },
    done: 'The new dates are booked.',
  }),
  [OrderAction.DECLINE_CHANGE]: () => ({
    label: 'Decline',
    icon: 'close-circle-outline',
    variant: 'danger',
    question: questions.declineChange,
    done: 'You declined the new dates.',
  }),
  [OrderAction.ACCEPT]: (order) => ({
    label: 'Accept',
    icon: 'checkmark-circle-outline',
    variant: 'success',
    main: true,
    beside: OrderAction.REJECT,
    below: OrderAction.PROPOSE_CHANGE,
    Sheet: AcceptSheet,
    asksBank: true,
    done: `Accepted. ${order.customer.displayName} has been told.`,
  }),
  [OrderAction.REJECT]: (order) => ({
    label: 'Reject',
    icon: 'close-circle-outline',
    variant: 'danger',
    Sheet: RejectSheet,
    done: `Rejected. ${order.customer.displayName} pays nothing.`,
  }),
  [OrderAction.ANSWER_CLAIM]: () => ({
    label: 'Answer the claim',
    icon: 'chatbox-ellipses-outline',
    main: true,
    Sheet: AnswerClaimSheet,
    done: 'Your answer is with support.',
  }),
  [OrderAction.HANDOVER]: () => ({
    label: 'Mark handed over',
    icon: 'bag-handle-outline',
    main: true,
    Sheet: HandoverSheet,
    done: 'Handed over. The rental is running.',
  }),
  [OrderAction.RETURN]: () => ({
    label: 'Mark returned',
    icon: 'return-down-back-outline',
    main: true,
    below: OrderAction.DISPUTE_RETURN,
    Sheet: ReturnSheet,
    done: 'The gear is marked as returned.',
  }),
  [OrderAction.REPORT_RETURN]: (order) => ({
    label: 'I have returned it',
    icon: 'return-down-back-outline',
    main: order.today >= order.end,
    Sheet: ReportReturnSheet,
    done: 'Your return is reported.',
  }),
  [OrderAction.DISPUTE_RETURN]: () => ({
    label: 'It is not back',
    icon: 'help-circle-outline',
    Sheet: DisputeSheet,
    done: 'Support will look into the return.',
  }),
  [OrderAction.DAMAGE]: () => ({
    label: 'Report damage',
    icon: 'bandage-outline',
    variant: 'secondary',
    main: true,
    Sheet: ClaimSheet,
    done: 'Your claim is with support.',
  }),
  [OrderAction.RATE]: () => ({
    label: 'Rate',
    icon: 'star-outline',
    main: true,
    screen: 'RateOrder',
  }),
  [OrderAction.PROPOSE_CHANGE]: (order) => ({
    label: isRequest(order) ? 'Offer other dates' : 'Change dates',
    icon: 'calendar-outline',
    variant: 'secondary',

    screen: 'ChangeDates',
  }),
  [OrderAction.END_EARLY]: () => ({
    label: 'End early',
    icon: 'play-skip-back-outline',
    screen: 'ChangeDates',
  }),
  [OrderAction.WITHDRAW_CHANGE]: () => ({
    label: 'Withdraw the proposal',
    variant: 'secondary',
    inline: true,
    question: questions.withdrawChange,
    done: 'The proposal is withdrawn.',
  }),
  [OrderAction.CANCEL]: (order) => ({
    label: isRequest(order) ? 'Cancel request' : 'Cancel order',
    icon: 'close-circle-outline',
    variant: 'danger',

    Sheet: CancelSheet,
    done: 'The order is cancelled.',
  }),
  [OrderAction.ASK_RELEASE]: () => ({
    label: 'Ask to be released',
    variant: 'secondary',
    inline: true,
    question: questions.askRelease,
    done: 'You are released, with a full refund.',
  }),
  [OrderAction.WITHDRAW_CLAIM]: () => ({
    label: 'Withdraw the claim',
    variant: 'secondary',
    inline: true,
    question: questions.withdrawClaim,
    done: 'The claim is withdrawn.',
  }),
  [OrderAction.WITHDRAW_PROBLEM]: () => ({
    label: 'It is settled',
    variant: 'secondary',
    inline: true,
    question: questions.withdrawProblem,
    done: 'The problem is closed.',
  }),
  [OrderAction.KEEP]: () => ({ inline: true }),
  [OrderAction.PASS]: () => ({ inline: true }),
  [OrderAction.ADD_PHOTOS]: () => ({
    label: 'Add condition photos',
    icon: 'camera-outline',
    Sheet: PhotosSheet,
    done: 'The photos are in the timeline.',
  }),
  [OrderAction.WAIVE_OVERDUE]: () => ({
    label: 'Waive the overdue days',
    icon: 'gift-outline',
    question: questions.waiveOverdue,
    done: 'The overdue days are free.',
  }),
  [OrderAction.REFUND]: () => ({
    label: 'Refund a part',
    icon: 'cash-outline',
    variant: 'secondary',
    Sheet: RefundSheet,
    done: 'The refund is on its way.',
  }),
  [OrderAction.REPORT_PROBLEM]: () => ({
    label: 'Report a problem',
    icon: 'flag-outline',
    Sheet: ProblemSheet,
    done: 'The problem is reported.',
  }),
  [OrderAction.REPORT_LOST]: () => ({
    label: 'Report it lost',
    icon: 'help-buoy-outline',
    Sheet: ClaimSheet,
    done: 'Your claim is with support.',
  }),
};

export const describeAction = (action, order) => ACTIONS[action](order);

/** Sorts what the server offers into `main`, `beside`, `below` and the menu's `more`. */
export function arrangeActions(order) {
  const offered = Object.keys(ACTIONS).filter((action) =>
    order.actions.includes(action),
  );
  const main = offered.find((action) => describeAction(action, order).main);
  const { beside, below } = main ? describeAction(main, order) : {};
  const more = offered.filter(
    (action) =>
      ![main, beside, below].includes(action) &&
      !describeAction(action, order).inline,
  );
  return { main, beside, below, more };
}
