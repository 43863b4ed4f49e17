import { countDays } from './days';
import { Limits } from './limits';

const WEEK = 7;
const MONTH = 30;

export const sum = (list, valueOf) =>
  list.reduce((total, entry) => total + valueOf(entry), 0);

/** The mixes of 30-day months, weeks and single days that can be the cheapest cover of the days. */
export function mixesFor(days) {
  const mixes = [];
  for (let months = 0; months <= Math.ceil(days / MONTH); months += 1) {
    const rest = Math.max(0, days - months * MONTH);
    // Cost is linear in whole weeks, so only the two ends can be cheapest.
    mixes.push({ months, weeks: 0, days: rest });
    const weeks = Math.floor(rest / WEEK);
    if (weeks > 0) mixes.push({ months, weeks, days: rest % WEEK });
    if (rest % WEEK > 0) mixes.push({ months, weeks: weeks + 1, days: 0 });
  }
  return mixes;
}

/**
 * The cheapest mix of 30-day, weekly and daily prices that covers the days.
 * The mix may cover more days than were asked for.
 */
export function cheapestMix(prices, dayCount) {
  const { pricePerDayCents, pricePerWeekCents, pricePerMonthCents } = prices;
  let best = null;
  for (const { months, weeks, days } of mixesFor(dayCount)) {
    if ((months && !pricePerMonthCents) || (weeks && !pricePerWeekCents))
      continue;
    const cents =
      months * (pricePerMonthCents ?? 0) +
      weeks * (pricePerWeekCents ?? 0) +
      days * pricePerDayCents;
    if (!best || cents < best.cents) best = { months, weeks, days, cents };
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
