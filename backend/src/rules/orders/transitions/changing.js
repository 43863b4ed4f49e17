import { addHours, formatDay, formatRange } from '../../days';
import { Actor, OrderAction, OrderStatus, RejectReason } from '../../enums';
import { Limits } from '../../limits';
import { conflict, invalid } from '../../problem';
import { priceOfChange, repricedLines } from '../amounts';
import {
  assertCanEndOn,
  assertCanPropose,
  assertStillPossible,
} from '../date-changes';
import { rentalBlocks } from '../footprint';
import { onCard } from '../payment-steps';
import { reservableIds } from '../rivals';
import {
  cancellationDeadline,
  earliestEnd,
  handoverOn,
  requestExpiry,
  startsAt,
} from '../schedule';
import { BOTH_SIDES, hasOpenClaim, hasOpenOffer, rentedLines } from '../states';
import { reserve } from './answering';
import { amount, askForAnotherCard, FULL_REFUND, refuse, who } from './parts';

const { REQUESTED, ACCEPTED, ACTIVE, REJECTED } = OrderStatus;
const CHANGEABLE = [REQUESTED, ACCEPTED, ACTIVE];

const whenWindingUp = (order) =>
  (order.returnReport || hasOpenClaim(order)) &&
  refuse(
    'wrong_state',
    'The dates cannot change once a return or a loss has been reported.',
  );

const unlessAsked = (order, { actor }) =>
  (!order.change || order.change.by === actor) &&
  refuse(
    'no_proposal',
    'There is no proposal of other dates for you to answer.',
  );

/** A proposal can be withdrawn and replaced while the other side is reading it. */
function assertSameAsSeen(
  range,
  { start = range.start, end = range.end } = {},
) {
  if (start !== range.start || end !== range.end) {
    throw conflict(
      'proposal_changed',
      `The proposal is now for ${formatRange(range)}. Look at it again.`,
    );
  }
}

function takeDates(order, { start, end }, now) {
  Object.assign(order, {
    lines: repricedLines(order, { start, end }),
    start,
    end,
    change: null,
  });
  order.reminded.missedHandover = false;
  // No change reopens a deadline that has passed.
  if (now <= order.cancelBy)
    order.cancelBy = cancellationDeadline(startsAt(order));
}

function describeDifference(order, cents) {
  if (cents === 0) return 'The price is the same.';
  return `It costs ${amount(order, Math.abs(cents))} ${cents > 0 ? 'more' : 'less'}.`;
}

export const changing = {
  [OrderAction.PROPOSE_CHANGE]: {
    from: CHANGEABLE,
    by: BOTH_SIDES,
    guard(order, { actor }) {
      if (order.change) {
        return refuse(
          'proposal_open',
          'Another proposal of dates is waiting for its answer.',
        );
      }
      if (order.status === REQUESTED && actor === Actor.CUSTOMER) {
        return refuse(
          'wrong_state',
          'You can ask for other dates once the request is accepted.',
        );
      }
      return whenWindingUp(order);
    },
    needsGear: true,
    prepare(order, context) {
      const { start, end } = context.input;
      assertCanPropose(order, { start, end }, context);
      return { start, end };
    },
    apply(order, range, { actor, now }) {
      const isOffer = order.status === REQUESTED;
      if (isOffer && !order.offered) {
        order.offered = true;
        order.answeredAt ??= now;
        order.expiresAt = requestExpiry(now, handoverOn(order, range.start));
      }
      const expiresAt = isOffer
        ? order.expiresAt
        : addHours(now, Limits.answerHours);
      order.change = { ...range, by: actor, expiresAt };
      const { differenceCents } = priceOfChange(order, range);
      return {
        title: isOffer ? 'Other dates offered' : 'New dates proposed',
        text: `${who(actor)} proposed ${formatRange(range)}. ${describeDifference(order, differenceCents)}`,
      };
    },
  },

  [OrderAction.APPROVE_CHANGE]: {
    from: CHANGEABLE,
    by: BOTH_SIDES,
    to: (order) => (order.status === REQUESTED ? ACCEPTED : order.status),
    guard: unlessAsked,
    needsGear: true,
    prepare(order, context) {
      const range = { start: order.change.start, end: order.change.end };
      assertSameAsSeen(range, context.input);
      assertStillPossible(order, range, context);
      const reservedIds = reservableIds(
        order,
        context.gear,
        range.start,
      ).filter(
        (id) =>
          order.status === REQUESTED ||
          order.lines.some((line) => line.itemId === id && line.reserved),
      );
      return { ...range, reservedIds, ...priceOfChange(order, range) };
    },
    whenTaken: 'drop_change',
    holds: (order, terms) =>
      rentalBlocks(rentedLines(order), terms, terms.reservedIds),
    pay: (order, { totalCents, differenceCents }) =>
      order.status === REQUESTED
        ? [
            ...onCard(order, 'hold', order.depositCents),
            ...onCard(order, 'charge', totalCents),
          ]
        : onCard(order, 'charge', differenceCents),
    apply(order, terms, { actor, now }) {
      const isOffer = order.status === REQUESTED;
      takeDates(order, terms, now);
      reserve(order, terms.reservedIds);
      order.money.cardNeeded &&= !isOffer;
      const money = isOffer
        ? `${amount(order, terms.totalCents)} was charged.`
        : describeDifference(order, terms.differenceCents);
      return {
        title: isOffer ? 'Offer accepted' : 'Dates changed',
        text: `${who(actor)} agreed to ${formatRange(terms)}. ${money}`,
      };
    },
    declined: (order) =>
      askForAnotherCard(
        order,
        'The card was declined for the new dates, so they have not changed yet.',
      ),
  },

  [OrderAction.DECLINE_CHANGE]: {
    from: CHANGEABLE,
    by: BOTH_SIDES,
    to: (order) => (order.status === REQUESTED ? REJECTED : order.status),
    guard: unlessAsked,
    apply(order, _, { actor }) {
      const isOffer = hasOpenOffer(order);
      const text = `${who(actor)} declined ${formatRange(order.change)}.`;
      order.change = null;
      if (!isOffer) return { title: 'New dates declined', text };
      order.rejection = {
        reason: RejectReason.DATES,
        message: '',
        automatic: false,
      };
      return { title: 'Offer declined', text: `${text} ${FULL_REFUND}` };
    },
  },

  [OrderAction.WITHDRAW_CHANGE]: {
    from: CHANGEABLE,
    by: BOTH_SIDES,
    guard: (order, { actor }) =>
      order.change?.by !== actor &&
      refuse('no_proposal', 'You have no open proposal of dates.'),
    apply(order, _, { actor }) {
      const text = `${who(actor)} withdrew the proposal of ${formatRange(order.change)}.`;
      order.change = null;
      return { title: 'Proposal withdrawn', text };
    },
  },

  drop_change: {
    from: CHANGEABLE,
    by: [Actor.SYSTEM],
    // An unanswered offer expires with its request.
    dueAt: (order) => order.status !== REQUESTED && order.change?.expiresAt,
    apply(order, _, { now }) {
      const why =
        now >= order.change.expiresAt ? 'got no answer' : 'is no longer free';
      const text = `${formatRange(order.change)} ${why}, so the dates stay as they were.`;
      order.change = null;
      return { title: 'Dates unchanged', text };
    },
  },

  [OrderAction.END_EARLY]: {
    from: [ACTIVE],
    by: [Actor.CUSTOMER],
    guard: (order, { now }) =>
      whenWindingUp(order) ||
      (earliestEnd(order, now) >= order.end &&
        refuse(
          'too_late_to_shorten',
          'Only days at least 48 hours away can be given back, down to the minimum rental.',
        )),
    prepare(order, { input: { end }, now }) {
      if (end >= order.end)
        throw invalid({ end: 'Choose a day before the current last day.' });
      assertCanEndOn(order, end, now);
      return { start: order.start, end };
    },
    apply(order, range, { now }) {
      const { differenceCents } = priceOfChange(order, range);
      takeDates(order, range, now);
      return {
        title: 'Rental ends early',
        text: `The family ends the rental on ${formatDay(range.end)}. ${describeDifference(order, differenceCents)}`,
      };
    },
  },
};
