// What an order is worth. Every amount follows from its lines.
import { priceToKeep, rentOfFirstDays } from '../credit';
import { countDays, daysBetween } from '../days';
import { OrderStatus } from '../enums';
import { rentFor, serviceFee, sum, withFee } from '../prices';
import { overdueDays } from './schedule';
import { hasOpenClaim, isOpen, rentedLines, UNDER_WAY, VOID } from './states';

/** A line's rent less what the provider has refunded of it. */
export const paidRent = (line) => line.rentCents - line.discountCents;

const rentOf = (lines) =>
  sum(lines, (line) => paidRent(line) + line.overdueCents);

export const saleCents = (order) =>
  sum(order.lines, (line) => line.kept?.keepCents ?? 0);

const quotedAmounts = (order) =>
  withFee(
    rentOf(order.lines),
    order.deliveryFeeCents - order.deliveryDiscountCents,
  );

/** What the family pays in the end and the provider gets. A sale survives a cancellation. */
export function settlement(order) {
  const { totalCents, serviceFeeCents } = VOID.includes(order.status)
    ? withFee(rentOf(order.lines.filter((line) => line.kept)))
    : quotedAmounts(order);
  const dueCents =
    totalCents + saleCents(order) + (order.claim?.awardCents ?? 0);
  return { dueCents, earningsCents: dueCents - serviceFeeCents };
}

/** The stored amounts, brought up to date with the lines. */
export const currentAmounts = (order) => ({
  ...quotedAmounts(order),
  depositCents: sum(rentedLines(order), (line) => line.depositCents),
  earningsCents: settlement(order).earningsCents,
});

export const chargeTotals = ({ money }) => ({
  chargedCents: sum(money.charges, (charge) => charge.cents),
  refundedCents: sum(money.charges, (charge) => charge.refundedCents),
});

export function netChargedCents(order) {
  const { chargedCents, refundedCents } = chargeTotals(order);
  return chargedCents - refundedCents;
}

/** Overdue days that the card has not paid for. */
export const owedCents = (order) =>
  order.status === OrderStatus.RETURNED
    ? Math.max(0, settlement(order).dueCents - netChargedCents(order))
    : 0;

export const depositNeeded = (order) =>
  UNDER_WAY.includes(order.status) && !order.money.depositReleased
    ? order.depositCents
    : 0;

export const lacksHold = (order) =>
  depositNeeded(order) > 0 && !order.money.hold;

/** Whether anything is left that a declined card could have been needed for. */
export const hasUseForCard = (order) =>
  isOpen(order) &&
  (order.status === OrderStatus.REQUESTED ||
    Boolean(order.change || order.money.hold?.renewalDeclined) ||
    lacksHold(order) ||
    hasOpenClaim(order) ||
    owedCents(order) > 0);

/** The lines priced whole for another range, at their frozen prices. */
export const repricedLines = (order, range) =>
  order.lines.map((line) => {
    if (line.kept) return line;
    const rentCents = rentFor(line, countDays(range));
    const discountCents = Math.min(line.discountCents, rentCents);
    return { ...line, rentCents, discountCents };
  });

export function priceOfChange(order, range) {
  const amounts = quotedAmounts({
    ...order,
    lines: repricedLines(order, range),
  });
  return { ...amounts, differenceCents: amounts.totalCents - order.totalCents };
}

export const overdueRent = (order, line, today) =>
  order.overdueWaived ? 0 : overdueDays(order, today) * line.pricePerDayCents;

/** More or less rent, with the fee that follows it. */
export const withFeeChange = (order, rentChange) =>
  rentChange +
  serviceFee(order.rentalCents + rentChange) -
  serviceFee(order.rentalCents);

/** The whole sum of keeping one item today. */
export function priceOfKeeping(order, line, today) {
  const days = countDays(order);
  const rent = paidRent(line);
  const price = priceToKeep(line, rent, days);
  const usedRent = rentOfFirstDays(
    rent,
    days,
    daysBetween(order.start, today) + 1,
  );
  const retainedRentCents = Math.max(price.creditCents, usedRent);
  const overdueRentCents = overdueRent(order, line, today);
  const overdueCents = withFeeChange(order, overdueRentCents);
  return {
    ...price,
    retainedRentCents,
    overdueRentCents,
    overdueCents,
    chargeCents: price.keepCents + overdueCents,
    refundCents: Math.abs(withFeeChange(order, retainedRentCents - rent)),
    depositCents: line.depositCents,
  };
}

/** The rent and delivery that the provider can still give back. */
export const refundableCents = (order) =>
  sum(rentedLines(order), (line) => paidRent(line) + line.overdueCents) +
  order.deliveryCents;

/** Takes a refund off overdue days first, then rent, then delivery. */
export function applyDiscount(order, amountCents) {
  let left = amountCents;
  const take = (available) => {
    const cents = Math.min(left, available);
    left -= cents;
    return cents;
  };
  const lines = rentedLines(order);
  for (const line of lines) line.overdueCents -= take(line.overdueCents);
  for (const line of lines) line.discountCents += take(paidRent(line));
  order.deliveryDiscountCents += take(order.deliveryCents);
}
