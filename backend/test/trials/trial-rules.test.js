import fc from 'fast-check';
import { addDays } from '../../src/rules/days';
import { Category } from '../../src/rules/enums';
import { Limits } from '../../src/rules/limits';
import { priceOfKeeping } from '../../src/rules/orders/amounts';
import { rentFor, withFee } from '../../src/rules/prices';
import { rentOrBuy } from '../../src/rules/trials/rent-or-buy';
import { compare, standingOf } from '../../src/rules/trials/scores';
import { STARTERS } from '../../src/rules/trials/starters';

const SEEDED = { seed: 5, numRuns: 300 };
const START = '2027-10-25';

const between = (min, max) => fc.integer({ min, max });
const prices = fc.record({
  pricePerDayCents: between(1, 5000),
  pricePerWeekCents: fc.option(between(1, 30_000)),
  pricePerMonthCents: fc.option(between(1, 90_000)),
});

test('credit never exceeds the rent paid or half the price, and no rent is both credited and refunded', () => {
  const sale = fc.record({
    salePriceCents: between(1, 200_000),
    creditDays: between(0, 30),
  });
  fc.assert(
    fc.property(
      prices,
      sale,
      between(1, 90),
      between(-1, 100),
      between(0, 100),
      between(0, 9000),
      (rates, terms, days, day, refundedPercent, otherRent) => {
        const rentCents = rentFor(rates, days);
        const discountCents = Math.floor((rentCents * refundedPercent) / 100);
        const paid = rentCents - discountCents;
        const line = {
          ...rates,
          ...terms,
          rentCents,
          discountCents,
          depositCents: 0,
        };
        const order = {
          status: 'active',
          start: START,
          end: addDays(START, days - 1),
          rentalCents: paid + otherRent,
          lines: [line],
        };

        const { creditCents, keepCents, retainedRentCents, refundCents } =
          priceOfKeeping(order, line, addDays(START, day));
        const refundedRent = paid - retainedRentCents;
        expect(creditCents).toBeLessThanOrEqual(paid);
        expect(creditCents * 2).toBeLessThanOrEqual(terms.salePriceCents);
        expect(creditCents + keepCents).toBe(terms.salePriceCents);
        expect(refundedRent).toBeGreaterThanOrEqual(0);
        expect(creditCents + refundedRent).toBeLessThanOrEqual(paid);
        // Only days after today come back, give or take the rounding of one cent.
        expect(refundedRent).toBeLessThanOrEqual(
          Math.ceil((paid * Math.max(0, days - day - 1)) / days),
        );
        expect(refundCents).toBe(
          withFee(order.rentalCents).totalCents -
            withFee(order.rentalCents - refundedRent).totalCents,
        );
      },
    ),
    SEEDED,
  );
});

test('rent never falls over time, and passes a price on its break-even day', () => {
  fc.assert(
    fc.property(
      prices,
      between(1, 36),
      between(1, 100_000),
      fc.option(between(0, 364)),
      (rates, months, newPriceCents, lastDay) => {
        const rental =
          lastDay === null
            ? null
            : { start: START, end: addDays(START, lastDay) };
        const { rentCurve, options } = rentOrBuy({
          prices: rates,
          rental,
          today: START,
          months,
          keepCents: null,
          newPriceCents,
        });
        const breakEvenDay = options[1].breakEven?.day ?? Infinity;
        const curve = rentCurve.map(({ cents }) => cents);

        expect(curve).toEqual(curve.toSorted((a, b) => a - b));
        expect([curve[0], curve.at(-1)]).toEqual([0, options[0].cents]);
        expect(curve.map((cents) => cents > newPriceCents)).toEqual(
          rentCurve.map(({ day }) => day >= breakEvenDay),
        );
      },
    ),
    SEEDED,
  );
});

test('a short need is cheaper to rent', () => {
  const costs = rentOrBuy({
    prices: { pricePerDayCents: 500 },
    rental: null,
    today: START,
    months: 1,
    keepCents: null,
    newPriceCents: 52_000,
  });
  expect(costs).toMatchObject({ cheapest: 'rent', savingCents: 35_500 });
  expect(costs.options[1].breakEven).toEqual({ day: 95, on: '2028-01-28' });
});

describe('who is ahead', () => {
  const criteria = [0, 1, 2].map((id) => ({
    id,
    label: `Check ${id}`,
    mustHave: id === 0,
  }));
  const leaderOf = (...columns) => {
    const candidates = columns.map((column, id) => {
      const scores = column.map((score) => ({ score }));
      return { id, scores, ...standingOf(criteria, scores) };
    });
    return compare({ criteria, candidates }).leaderId;
  };

  test.each([
    ['only shared criteria count', [4, 4, 1], [3, 4, null], 0],
    ['a tie has no leader', [4, 3, 5], [3, 4, null], null],
    ['nothing shared has no leader', [5, null, null], [null, 1, null], null],
    ['an unscored rival is not beaten', [5, 5, 5], [], null],
    ['a failed must-have loses', [2, 5, 5], [3, 1, 1], 1],
    ['all can fail', [2, 5, 5], [1, 1, 1], null],
  ])('%s', (_, first, second, leader) => {
    expect(leaderOf(first, second)).toBe(leader);
  });
});

test.each(Object.values(Category))(
  '%s has a starter checklist that the editor would accept',
  (category) => {
    const { question, criteria } = STARTERS[category];
    expect(question.length).toBeLessThanOrEqual(Limits.trialQuestionLength);
    expect(criteria.length).toBeGreaterThanOrEqual(5);
    expect(criteria.some(({ mustHave }) => mustHave)).toBe(true);
    expect(
      criteria.filter(({ label }) => label.length > Limits.criterionLength),
    ).toEqual([]);
  },
);
