import fc from 'fast-check';
import {
  itemObstacles,
  nearestFreeRanges,
  obstaclesTo,
} from '../../src/rules/availability';
import {
  addDays,
  countDays,
  dayIn,
  instantIn,
  isDay,
} from '../../src/rules/days';
import {
  cancellationDeadline,
  requestExpiry,
} from '../../src/rules/orders/schedule';
import {
  cheapestMix,
  freeExtraDays,
  priceBasket,
  rentFor,
  serviceFee,
} from '../../src/rules/prices';
import { without } from '../../src/rules/ranges';

const SEEDED = { seed: 20271030, numRuns: 300 };

describe('days', () => {
  test('both ends count, although the clocks change', () => {
    expect(countDays({ start: '2027-10-30', end: '2027-11-01' })).toBe(3);
  });

  test.each([
    '2027-02-29',
    '2027-13-01',
    '2027-04-31',
    '2027-4-1',
    '2027-04-01T00:00:00Z',
    '',
  ])('"%s" is no day', (text) => {
    expect(isDay(text)).toBe(false);
  });

  test.each([
    ['America/Los_Angeles', '2027-06-01'],
    ['Asia/Tokyo', '2027-06-01'],
    ['Pacific/Kiritimati', '2027-06-02'],
    ['Pacific/Pago_Pago', '2027-05-31'],
  ])("today is the store's today in %s", (zone, day) => {
    expect(dayIn(zone, '2027-06-01T10:30:00Z')).toBe(day);
  });

  test('the cancellation deadline is 48 real hours before the handover', () => {
    const start = instantIn('Europe/Berlin', '2027-11-01', '09:00');
    expect(start).toBe('2027-11-01T08:00:00.000Z');
    expect(cancellationDeadline(start)).toBe(
      instantIn('Europe/Berlin', '2027-10-30', '10:00'),
    );
  });

  test.each([
    ['after 24 hours', '2027-06-09T09:00:00.000Z', '2027-06-02T08:00:00.000Z'],
    [
      'at the start if that is sooner',
      '2027-06-01T15:00:00.000Z',
      '2027-06-01T15:00:00.000Z',
    ],
    [
      'never in under 2 hours',
      '2027-06-01T07:00:00.000Z',
      '2027-06-01T10:00:00.000Z',
    ],
  ])('a request expires %s', (_, start, expiry) => {
    expect(requestExpiry('2027-06-01T08:00:00.000Z', start)).toBe(expiry);
  });

  test('cutting a range leaves exactly the other days', () => {
    const anyRange = fc.tuple(fc.nat(12), fc.nat(12)).map(([first, more]) => ({
      start: addDays('2028-02-20', first),
      end: addDays('2028-02-20', first + more),
    }));
    const daysOf = (range) =>
      Array.from({ length: countDays(range) }, (_, index) =>
        addDays(range.start, index),
      );
    fc.assert(
      fc.property(anyRange, anyRange, (range, cut) => {
        expect(without(range, cut).flatMap(daysOf)).toEqual(
          daysOf(range).filter((day) => !daysOf(cut).includes(day)),
        );
      }),
      SEEDED,
    );
  });
});

describe('prices', () => {
  const anyPrices = fc.record({
    pricePerDayCents: fc.integer({ min: 1, max: 2000 }),
    pricePerWeekCents: fc.option(fc.integer({ min: 1, max: 15_000 })),
    pricePerMonthCents: fc.option(fc.integer({ min: 1, max: 60_000 })),
  });
  const anyDays = fc.integer({ min: 1, max: 365 });

  /** Tries every count of months and of weeks. */
  function bruteForce(
    { pricePerDayCents, pricePerWeekCents, pricePerMonthCents },
    days,
  ) {
    let cheapest = Infinity;
    for (let months = 0; months <= (pricePerMonthCents ? 13 : 0); months += 1) {
      for (let weeks = 0; weeks <= (pricePerWeekCents ? 53 : 0); weeks += 1) {
        const rest = Math.max(0, days - 30 * months - 7 * weeks);
        cheapest = Math.min(
          cheapest,
          months * pricePerMonthCents +
            weeks * pricePerWeekCents +
            rest * pricePerDayCents,
        );
      }
    }
    return cheapest;
  }

  test.each([
    [4, 2000],
    [6, 2500],
    [9, 3500],
  ])('at 5.00 a day and 25.00 a week, %i days cost %i', (days, cents) => {
    expect(
      rentFor({ pricePerDayCents: 500, pricePerWeekCents: 2500 }, days),
    ).toBe(cents);
  });

  test.each([
    [1500, 150],
    [14, 1],
    [15, 2],
    [4, 0],
  ])('the fee on %i is %i', (rent, fee) => {
    expect(serviceFee(rent)).toBe(fee);
  });

  test('a basket adds deposits, rounds the fee once and charges the highest delivery fee', () => {
    const items = [
      { pricePerDayCents: 105, depositCents: 2000, deliveryFeeCents: 300 },
      { pricePerDayCents: 105, depositCents: 500, deliveryFeeCents: 700 },
    ];
    expect(
      priceBasket(items, { start: '2027-06-01', end: '2027-06-01' }, true),
    ).toEqual({
      days: 1,
      rentalCents: 210,
      serviceFeeCents: 21,
      deliveryCents: 700,
      totalCents: 931,
      depositCents: 2500,
    });
  });

  test('the rent is the cheapest mix that covers the days, and never falls as days are added', () => {
    fc.assert(
      fc.property(anyPrices, anyDays, (prices, days) => {
        const mix = cheapestMix(prices, days);
        expect(mix.cents).toBe(bruteForce(prices, days));
        expect(
          30 * mix.months + 7 * mix.weeks + mix.days,
        ).toBeGreaterThanOrEqual(days);
        expect(rentFor(prices, days + 1)).toBeGreaterThanOrEqual(mix.cents);
      }),
      SEEDED,
    );
  });

  test('free extra days cost nothing, and the day after them does', () => {
    fc.assert(
      fc.property(
        anyPrices,
        fc.integer({ min: 1, max: 300 }),
        (prices, days) => {
          const longest = days + freeExtraDays([prices], days);
          expect(bruteForce(prices, longest)).toBe(bruteForce(prices, days));
          expect(bruteForce(prices, longest + 1)).toBeGreaterThan(
            bruteForce(prices, days),
          );
        },
      ),
      SEEDED,
    );
  });
});

describe('free days', () => {
  const NOW = '2027-06-01T10:00:00Z';
  const june = (first, last) => ({
    start: addDays('2027-05-31', first),
    end: addDays('2027-05-31', last),
  });
  const gearWith = (item, store) => ({
    store: { timeZone: 'Europe/Berlin', noticeDays: 0, away: [], ...store },
    items: [
      {
        id: 'cot',
        minDays: 1,
        turnaroundDays: 0,
        expiresOn: null,
        dueBackOn: null,
        blocks: [],
        ...item,
      },
    ],
  });
  const reasons = (gear, range) =>
    obstaclesTo(gear, range, NOW).map(({ reason }) => reason);

  test('every day of a range must be free, not only its ends', () => {
    expect(
      reasons(
        gearWith({ blocks: [{ ...june(12, 12), reason: 'owner' }] }),
        june(10, 14),
      ),
    ).toEqual(['blocked']);
  });

  test('turnaround lies on both sides of an order, and on neither side of a block', () => {
    const blocks = [
      { ...june(10, 12), reason: 'order' },
      { ...june(20, 21), reason: 'owner' },
    ];
    const gear = gearWith({ turnaroundDays: 2, blocks });
    expect(reasons(gear, june(5, 8))).toEqual(['turnaround']);
    expect(reasons(gear, june(14, 16))).toEqual(['turnaround']);
    expect(reasons(gear, june(15, 19))).toEqual([]);
  });

  test('away dates bar only the first and the last day', () => {
    const gear = gearWith({}, { away: [june(10, 12)] });
    expect(reasons(gear, june(9, 13))).toEqual([]);
    expect(reasons(gear, june(12, 14))).toEqual(['away']);
    expect(reasons(gear, june(8, 10))).toEqual(['away']);
  });

  test('today can be booked unless the store asks for notice', () => {
    expect(reasons(gearWith({}), june(1, 1))).toEqual([]);
    expect(reasons(gearWith({}, { noticeDays: 2 }), june(2, 5))).toEqual([
      'notice',
    ]);
  });

  test('a car seat can be rented up to its expiry date', () => {
    const gear = gearWith({ expiresOn: '2027-06-10' });
    expect(reasons(gear, june(8, 10))).toEqual([]);
    expect(reasons(gear, june(8, 11))).toEqual(['expiry']);
  });

  test('gear is overdue from the day after its last', () => {
    const { items } = gearWith({ dueBackOn: '2027-06-01' });
    expect(itemObstacles(items, june(20, 21), '2027-06-01')).toEqual([]);
    expect(itemObstacles(items, june(20, 21), '2027-06-02')).toMatchObject([
      { reason: 'overdue' },
    ]);
  });

  test('the nearest free ranges keep the length, the nearer first', () => {
    const gear = gearWith({ blocks: [{ ...june(10, 14), reason: 'order' }] });
    expect(nearestFreeRanges(gear, june(13, 15), NOW)).toEqual([
      june(15, 17),
      june(7, 9),
    ]);
  });
});
