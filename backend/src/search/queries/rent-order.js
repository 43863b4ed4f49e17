import { join, sql } from '../../common/database/sql';
import { countDays } from '../../rules/days';
import { mixesFor } from '../../rules/prices';

const ITEM_PRICES = {
  months: sql`i."pricePerMonthCents"`,
  weeks: sql`i."pricePerWeekCents"`,
  days: sql`i."pricePerDayCents"`,
};

export const LOWEST_PRICES = {
  months: sql`"lowestMonthCents"`,
  weeks: sql`"lowestWeekCents"`,
  days: sql`"lowestDayCents"`,
};

/**
 * The rent for the dates, or for one day, to sort by. What is shown comes from
 * rules/prices, which chooses among the same mixes.
 */
export function rentOrder({ range }, prices = ITEM_PRICES) {
  if (!range) return sql`${prices.days}::bigint`;
  const costOf = (mix) =>
    join(
      Object.keys(mix)
        .filter((unit) => mix[unit] > 0)
        .map((unit) => sql`${prices[unit]} * ${mix[unit]}::bigint`),
      ' + ',
    );
  // A price that is not set makes its mixes null, which least() skips.
  return sql`least(${join(mixesFor(countDays(range)).map(costOf))})`;
}
