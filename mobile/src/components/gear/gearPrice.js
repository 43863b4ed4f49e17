import { formatMoney, formatMoneyShort } from '../../utils/money';

/** The total for the chosen dates, fee included, or else the daily price. */
export function gearPrice({ totalCents, pricePerDayCents, currency }) {
  return totalCents === null
    ? { amount: formatMoneyShort(pricePerDayCents, currency), unit: 'a day' }
    : { amount: formatMoney(totalCents, currency), unit: 'total' };
}
