// Small pieces that the rows of the order machine share.
import { Actor } from '../../enums';
import { formatMoney } from '../../money';

/** A guard's answer when the action is not possible now. */
export const refuse = (code, detail) => ({ code, detail });

const NAMES = {
  [Actor.CUSTOMER]: 'The family',
  [Actor.PROVIDER]: 'The provider',
  [Actor.ADMIN]: 'Support',
  [Actor.SYSTEM]: 'The marketplace',
};

export const who = (actor) => NAMES[actor];

export const amount = (order, cents) => formatMoney(cents, order.currency);

export const FULL_REFUND = 'The family pays nothing for the rental.';

/** Asks the family for another card after a payment that it did not make itself. */
export function askForAnotherCard(order, text, tell = [Actor.CUSTOMER]) {
  order.money.cardNeeded = true;
  return { kind: 'card_declined', title: 'Another card is needed', text, tell };
}
