import { addDays, daysBetween } from '../days';
import { CostOption } from '../enums';
import { Limits } from '../limits';
import { rentFor, withFee } from '../prices';

const MONTH = 30;
const CHART_STEPS = 30;

/** Rent and fee for any length: past the longest rental, another one follows. */
function rentWithFee(prices, days) {
  const total = (count) => withFee(rentFor(prices, count)).totalCents;
  const whole = Math.floor(days / Limits.rentalDays);
  return whole * total(Limits.rentalDays) + total(days % Limits.rentalDays);
}

/** The first of the days on which renting has cost more than `cents`. Rent never falls. */
function firstDayAbove(rentUntil, cents, lastDay) {
  if (rentUntil(lastDay) <= cents) return null;
  let [low, high] = [1, lastDay];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (rentUntil(middle) > cents) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * What is still to pay, from today, for having the gear `months` longer.
 * `rental` is the running rental's `{start, end}`, or null: renting on extends it,
 * priced whole like any change of dates. A price that is null is not an option.
 */
export function rentOrBuy({
  prices,
  rental,
  today,
  months,
  keepCents,
  newPriceCents,
}) {
  const days = months * MONTH;
  const daysSoFar = rental ? daysBetween(rental.start, today) + 1 : 0;
  const paidCents = rental
    ? rentWithFee(prices, daysBetween(rental.start, rental.end) + 1)
    : 0;
  const rentUntil = (day) =>
    Math.max(0, rentWithFee(prices, daysSoFar + day) - paidCents);

  const purchases = [
    [CostOption.KEEP, keepCents],
    [CostOption.BUY_NEW, newPriceCents],
  ]
    .filter(([, cents]) => cents !== null)
    .map(([option, cents]) => {
      const day = firstDayAbove(rentUntil, cents, Limits.monthsNeeded * MONTH);
      return {
        option,
        cents,
        breakEven: day && { day, on: addDays(today, day) },
      };
    });
  const options = [
    { option: CostOption.RENT, cents: rentUntil(days), breakEven: null },
    ...purchases,
  ];
  const [cheapest, runnerUp] = options.toSorted((a, b) => a.cents - b.cents);

  return {
    months,
    days,
    until: addDays(today, days),
    options,
    cheapest: cheapest.option,
    savingCents: runnerUp ? runnerUp.cents - cheapest.cents : 0,
    rentCurve: Array.from({ length: CHART_STEPS + 1 }, (_, step) => {
      const day = (step * days) / CHART_STEPS;
      return { day, cents: rentUntil(day) };
    }),
  };
}
