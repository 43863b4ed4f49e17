import { Actor, OrderAction, OrderStatus } from '../../enums';
import { Limits } from '../../limits';
import { invalid } from '../../problem';
import { capture, onCard } from '../payment-steps';
import { claimDeadline, overdueDays } from '../schedule';
import { hasOpenClaim } from '../states';
import { closeBooks } from './closing';
import { amount, askForAnotherCard, refuse } from './parts';

const { ACTIVE, RETURNED, COMPLETED } = OrderStatus;

const unlessClaimOpen = (order) =>
  !hasOpenClaim(order) && refuse('no_claim', 'This order has no open claim.');

const ONE_CLAIM = refuse(
  'already_claimed',
  'An order can have only one claim.',
);

const filing = (lost) => ({
  by: [Actor.PROVIDER],
  prepare(order, { input, requestId }) {
    if (input.claimCents > order.depositCents) {
      throw invalid({
        claimCents: `Claim at most the deposit, ${amount(order, order.depositCents)}.`,
      });
    }
    return { ...input, id: requestId };
  },
  apply(order, { id, note, photos = [], claimCents }, { now }) {
    order.change = null;
    order.claim = {
      id,
      lost,
      note,
      photos,
      claimCents,
      awardCents: null,
      answer: null,
      withdrawn: false,
      status: 'open',
      createdAt: now,
    };
    return {
      title: lost ? 'Gear reported lost' : 'Damage reported',
      text: `The provider reported ${lost ? 'the gear lost' : 'damage'} and claims ${amount(order, claimCents)} of the deposit. Support will decide.`,
      note,
      photos,
    };
  },
});

export const claims = {
  [OrderAction.DAMAGE]: {
    ...filing(false),
    from: [RETURNED],
    // Gear that was reported lost and then came back can still be damaged.
    guard: (order, { now }) =>
      (order.claim && !order.claim.lost && ONE_CLAIM) ||
      (now >= claimDeadline(order) &&
        refuse(
          'deadline_passed',
          'Damage can be reported for 72 hours after the return.',
        )),
  },

  [OrderAction.REPORT_LOST]: {
    ...filing(true),
    from: [ACTIVE],
    guard: (order, { today }) =>
      (order.claim && ONE_CLAIM) ||
      (order.returnReport?.disputed === false &&
        refuse(
          'wrong_state',
          'The family has reported the return. Dispute it first.',
        )) ||
      (overdueDays(order, today) < Limits.lostAfterDays &&
        refuse(
          'too_early',
          `Gear can be reported lost once it is ${Limits.lostAfterDays} days overdue.`,
        )),
  },

  [OrderAction.WITHDRAW_CLAIM]: {
    from: [ACTIVE, RETURNED],
    by: [Actor.PROVIDER],
    guard: unlessClaimOpen,
    apply(order) {
      Object.assign(order.claim, { status: 'resolved', withdrawn: true });
      return {
        title: 'Claim withdrawn',
        text: 'The provider withdrew the claim.',
      };
    },
  },

  [OrderAction.ANSWER_CLAIM]: {
    from: [ACTIVE, RETURNED],
    by: [Actor.CUSTOMER],
    guard: (order) =>
      unlessClaimOpen(order) ||
      (order.claim.answer &&
        refuse('already_answered', 'You have answered this claim already.')),
    apply(order, { note, photos = [] }) {
      order.claim.answer = { note, photos };
      return {
        title: 'Claim answered',
        text: 'The family answered the claim.',
        note,
        photos,
      };
    },
  },

  resolve_claim: {
    from: [ACTIVE, RETURNED],
    by: [Actor.ADMIN],
    to: COMPLETED,
    guard: unlessClaimOpen,
    prepare(order, { input }) {
      if (input.awardCents > order.claim.claimCents) {
        throw invalid({
          awardCents: `Award at most the claim, ${amount(order, order.claim.claimCents)}.`,
        });
      }
      return input;
    },
    pay: (order, { awardCents }) =>
      order.money.hold && awardCents > 0
        ? [capture(order, order.money.hold, awardCents)]
        : onCard(order, 'charge', awardCents),
    apply(order, { awardCents, note }) {
      Object.assign(order.claim, { status: 'resolved', awardCents });
      return {
        title: 'Claim decided',
        text: `Support awarded the provider ${amount(order, awardCents)}, and the rest of the deposit was released.${closeBooks(order)}`,
        note,
      };
    },
    declined: (order) =>
      askForAnotherCard(
        order,
        'The card was declined for the claim that support awarded.',
      ),
  },
};
