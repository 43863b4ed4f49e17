import { Actor, OrderAction, OrderStatus, RejectReason } from '../../enums';
import { assertDaysFree } from '../date-changes';
import { rentalBlocks } from '../footprint';
import { capture, onCard } from '../payment-steps';
import { reservableIds } from '../rivals';
import { amount, askForAnotherCard, FULL_REFUND, refuse } from './parts';

const { REQUESTED, ACCEPTED, REJECTED, EXPIRED } = OrderStatus;

const REASONS = {
  [RejectReason.DATES]: 'the dates do not work',
  [RejectReason.NOT_READY]: 'the gear is not ready',
  [RejectReason.TOO_FAR]: 'it is too far to deliver',
};

export function reserve(order, reservedIds) {
  for (const line of order.lines)
    line.reserved = reservedIds.includes(line.itemId);
}

export const answering = {
  [OrderAction.ACCEPT]: {
    from: [REQUESTED],
    by: [Actor.PROVIDER],
    to: ACCEPTED,
    guard: (order) =>
      order.change &&
      refuse(
        'offer_open',
        'Withdraw your offer of other dates before accepting these.',
      ),
    needsGear: true,
    prepare(order, context) {
      assertDaysFree(order, order, context);
      return { reservedIds: reservableIds(order, context.gear, order.start) };
    },
    whenTaken: 'displace',
    holds: (order, { reservedIds }) =>
      rentalBlocks(order.lines, order, reservedIds),
    pay: (order) => [
      ...onCard(order, 'hold', order.depositCents),
      capture(order, order.money.authorisation, order.totalCents),
    ],
    apply(order, { reservedIds }, { now }) {
      reserve(order, reservedIds);
      order.answeredAt ??= now;
      order.money.cardNeeded = false;
      return {
        title: 'Request accepted',
        text: `The provider accepted the request, and ${amount(order, order.totalCents)} was charged.`,
      };
    },
    declined(order, _, { now }) {
      order.answeredAt ??= now;
      return askForAnotherCard(
        order,
        'The provider tried to accept, but the card was declined. The request waits for another card.',
      );
    },
  },

  [OrderAction.REJECT]: {
    from: [REQUESTED],
    by: [Actor.PROVIDER],
    to: REJECTED,
    apply(order, { reason, message = '' }, { now }) {
      order.rejection = { reason, message, automatic: false };
      order.answeredAt ??= now;
      const because = REASONS[reason] ? `: ${REASONS[reason]}` : '';
      return {
        title: 'Request rejected',
        text: `The provider rejected the request${because}. ${FULL_REFUND}`,
        note: message,
      };
    },
  },

  displace: {
    from: [REQUESTED],
    by: [Actor.SYSTEM],
    to: REJECTED,
    apply(order, _, { now }) {
      order.rejection = {
        reason: RejectReason.DATES,
        message: '',
        automatic: true,
      };
      order.answeredAt ??= now;
      return {
        title: 'Request rejected',
        text: `The gear is no longer free on these days. ${FULL_REFUND}`,
        tell: [Actor.CUSTOMER],
      };
    },
  },

  expire: {
    from: [REQUESTED],
    by: [Actor.SYSTEM],
    to: EXPIRED,
    dueAt: (order) => order.expiresAt,
    apply: () => ({
      title: 'Request expired',
      text: `The request ran out of time. ${FULL_REFUND}`,
    }),
  },
};
