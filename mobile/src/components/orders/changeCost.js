import { formatMoney } from '../../utils/money';
import { isProvider } from './facts';

/** What approving the open change of dates does to the family's card. */
export function describeChangeCost(order) {
  const { differenceCents, totalCents, isOffer } = order.change;
  const money = (cents) => formatMoney(Math.abs(cents), order.currency);
  const who = isProvider(order)
    ? `${order.customer.displayName} would be`
    : 'You would be';
  if (isOffer)
    return `${who} charged ${money(totalCents)} in place of ${money(order.totalCents)}.`;
  if (differenceCents === 0) return 'The price would stay the same.';
  return differenceCents > 0
    ? `${who} charged ${money(differenceCents)} more.`
    : `${who} refunded ${money(differenceCents)}.`;
}
