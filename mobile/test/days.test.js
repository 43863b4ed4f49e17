import fc from 'fast-check';
import {
  countDays,
  dayOf,
  eachDay,
  formatDate,
  formatDay,
  formatDayLong,
  formatRange,
  shiftDay,
} from '../src/utils/days';
import {
  formatDuration,
  formatInstant,
  timeAgo,
  timeLeft,
} from '../src/utils/instants';

const seeded = { seed: 11, numRuns: 200 };
const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2037-01-01'),
  noInvalidDate: true,
});
const days = instants.map((date) => date.toISOString().slice(0, 10));

test('a day reads as it is written', () => {
  expect(formatDay('2027-10-30')).toBe('Sat 30 Oct');
  expect(formatDayLong('2027-10-30')).toBe('Saturday 30 October 2027');
  expect(formatDate('2028-02-29')).toBe('29 Feb 2028');
});

test.each([
  ['2027-10-30', '2027-10-30', '30 Oct'],
  ['2027-10-03', '2027-10-09', '3–9 Oct'],
  ['2027-10-30', '2027-11-01', '30 Oct – 1 Nov'],
  ['2027-12-30', '2028-01-02', '30 Dec – 2 Jan 2028'],
])('%s to %s reads "%s"', (start, end, text) => {
  expect(formatRange(start, end)).toBe(text);
});

test('both ends count, also when the clocks change', () => {
  expect(eachDay('2027-10-30', '2027-11-01')).toEqual([
    '2027-10-30',
    '2027-10-31',
    '2027-11-01',
  ]);
});

test('shifting and counting agree with plain calendar arithmetic', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: 0, max: 900 }), (day, steps) => {
      const later = shiftDay(day, steps);
      expect(later).toBe(
        new Date(Date.parse(day) + steps * 86_400_000)
          .toISOString()
          .slice(0, 10),
      );
      expect(countDays(day, later)).toBe(steps + 1);
    }),
    seeded,
  );
});

test("an instant is shown on the store's clock", () => {
  expect(formatInstant('2027-10-30T07:00:00Z', 'Europe/Berlin')).toBe(
    'Sat 30 Oct, 09:00',
  );
  expect(formatInstant('2027-11-01T08:00:00Z', 'Europe/Berlin')).toBe(
    'Mon 1 Nov, 09:00',
  );
  expect(formatInstant('2027-10-29T18:15:00Z', 'Asia/Kathmandu')).toBe(
    'Sat 30 Oct, 00:00',
  );
});

test("an instant's day is the store's day", () => {
  const zones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'America/Santiago',
    'Australia/Lord_Howe',
  );
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      expect(dayOf(instant, timeZone)).toBe(
        instant.toLocaleDateString('sv-SE', { timeZone }),
      );
    }),
    seeded,
  );
});

test('time left is rounded down', () => {
  const now = new Date('2027-10-30T07:00:00Z');
  expect(timeLeft('2027-10-30T12:20:59Z', now)).toBe('5 h 20 min');
  expect(timeLeft('2027-10-30T06:00:00Z', now)).toBe('under a minute');
  expect([59, 60, 2879, 2880].map(formatDuration)).toEqual([
    '59 min',
    '1 h',
    '47 h 59 min',
    '2 days',
  ]);
  expect(timeAgo('2027-10-29T06:00:00Z', now)).toBe('1 day ago');
});
