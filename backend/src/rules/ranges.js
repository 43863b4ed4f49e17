import { addDays, earlier, later } from './days';

/** What is left of a range without the days of `cut`: none, one or two parts. */
export const without = (range, cut) =>
  [
    { ...range, end: earlier(range.end, addDays(cut.start, -1)) },
    { ...range, start: later(range.start, addDays(cut.end, 1)) },
  ].filter(({ start, end }) => start <= end);

/** The shortest range that covers all of these. */
export const covering = (ranges) => ({
  start: ranges.map(({ start }) => start).reduce(earlier),
  end: ranges.map(({ end }) => end).reduce(later),
});
