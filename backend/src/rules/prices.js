import { countDays } from './days';
import { Limits } from './limits';

const WEEK = 7;
const MONTH = 30;

export const sum = (list, valueOf) =>
  list.reduce((total, entry) => total + valueOf(entry), 0);

/**
 * The cheapest mix of 30-day, weekly and daily prices that covers the days.
 * The mix may cover more days than were asked for.
 */
export function cheapestMix(prices, days) {
  const { pricePerDayCents, pricePerWeekCents, pricePerMonthCents } = prices;
  const mostMonths = pricePerMonthCents ? Math.ceil(days / MONTH) : 0;
  let best = null;

  for (let months = 0; months <= mostMonths; months += 1) {
    const rest = Math.max(0, days - months * MONTH);
    // Cost is linear in whole weeks, so only the two ends can be cheapest.
    const weekCounts = pricePerWeekCents
      ? [0, Math.floor(rest / WEEK), Math.ceil(rest / WEEK)]
      : [0];
    for (const weeks of weekCounts) {
      const singleDays = Math.max(0, rest - weeks * WEEK);
      const cents =
        months * (pricePerMonthCents ?? 0) +
        weeks * (pricePerWeekCents ?? 0) +
        singleDays * pricePerDayCents;
      if (!best || cents < best.cents) {
        best = { months, weeks, days: singleDays, cents };
      }
    }
  }
  return best;
}

export const rentFor = (prices, days) => cheapestMix(prices, days).cents;

/** Rounded half up, in whole numbers throughout. */
export const serviceFee = (rentalCents) =>
  Math.floor((rentalCents * Limits.serviceFeePercent + 50) / 100);

export function withFee(rentalCents, deliveryCents = 0) {
  const serviceFeeCents = serviceFee(rentalCents);
  return {
    rentalCents,
    deliveryCents,
    serviceFeeCents,
    totalCents: rentalCents + deliveryCents + serviceFeeCents,
  };
}

/** The amounts of an order for these items, which all belong to one store. */
export function priceBasket(items, range, delivered = false) {
  const days = countDays(range);
  const deliveryCents = delivered
    ? Math.max(...items.map((item) => item.deliveryFeeCents))
    : 0;
  return {
    days,
    ...withFee(
      sum(items, (item) => rentFor(item, days)),
      deliveryCents,
    ),
    depositCents: sum(items, (item) => item.depositCents),
  };
}

/** How many days can be added to a rental without raising its rent. */
export function freeExtraDays(items, days) {
  const rent = (count) => sum(items, (item) => rentFor(item, count));
  const cents = rent(days);
  let extra = 0;
  while (days + extra < Limits.rentalDays && rent(days + extra + 1) === cents) {
    extra += 1;
  }
  return extra;
}
