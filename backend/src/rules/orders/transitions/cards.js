import { addHours } from '../../days';
import { Actor, OrderAction, OrderStatus } from '../../enums';
import { depositNeeded, owedCents } from '../amounts';
import { onCard, release } from '../payment-steps';
import { BOTH_SIDES, OPEN, UNDER_WAY } from '../states';
import { amount, askForAnotherCard } from './parts';

const RENEW_HOURS_BEFORE_LAPSE = 24;

export const cards = {
  [OrderAction.REPLACE_CARD]: {
    from: OPEN,
    by: [Actor.CUSTOMER],
    pay: (order, { card }) =>
      order.status === OrderStatus.REQUESTED
        ? onCard(order, 'authorise', order.totalCents, card)
        : [
            ...onCard(order, 'hold', depositNeeded(order), card),
            ...onCard(order, 'charge', owedCents(order), card),
          ],
    apply(order, { card }, { answers }) {
      const tell = order.money.cardNeeded ? [Actor.PROVIDER] : [];
      Object.assign(order.money, {
        card: answers[0]?.card ?? card,
        cardNeeded: false,
      });
      return {
        title: 'A new card is ready',
        text: 'The family gave another card.',
        tell,
      };
    },
  },

  renew_hold: {
    from: UNDER_WAY,
    by: [Actor.SYSTEM],
    dueAt: ({ money: { hold } }) =>
      hold &&
      !hold.renewalDeclined &&
      addHours(hold.expiresAt, -RENEW_HOURS_BEFORE_LAPSE),
    pay: (order) => onCard(order, 'hold', depositNeeded(order)),
    apply: () => null,
    declined(order) {
      order.money.hold.renewalDeclined = true;
      return askForAnotherCard(
        order,
        'The deposit hold could not be renewed. The family needs to give another card.',
        BOTH_SIDES,
      );
    },
  },

  lose_hold: {
    from: UNDER_WAY,
    by: [Actor.SYSTEM],
    dueAt: ({ money: { hold } }) => hold?.renewalDeclined && hold.expiresAt,
    apply(order) {
      // The gateway's clock may differ from ours, so the hold is freed outright.
      release(order, 'hold');
      return { text: 'The deposit hold lapsed.', tell: [] };
    },
  },

  collect_overdue: {
    from: [OrderStatus.RETURNED],
    by: [Actor.SYSTEM],
    dueAt: (order) =>
      !order.reminded.overdueUnpaid && owedCents(order) > 0 && order.returnedAt,
    prepare: (order) => ({ cents: owedCents(order) }),
    pay: (order, { cents }) => onCard(order, 'charge', cents),
    apply: (order, { cents }) => ({
      title: 'Overdue days charged',
      text: `${amount(order, cents)} was charged for the overdue days.`,
      tell: [Actor.CUSTOMER],
    }),
    declined(order, { cents }) {
      order.reminded.overdueUnpaid = true;
      return askForAnotherCard(
        order,
        `The card was declined for ${amount(order, cents)} of overdue days. The family needs to give another card.`,
        BOTH_SIDES,
      );
    },
  },
};
