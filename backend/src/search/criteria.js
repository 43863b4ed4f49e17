import { lengthObstacles } from '../rules/availability';
import { Obstacle } from '../rules/enums';
import { Limits } from '../rules/limits';
import { invalid } from '../rules/problem';
import { readWords } from './words';

/** The dates of a query, or null without any. */
export function rangeOf({ start, end }) {
  if (!start && !end) return null;
  if (!start || !end)
    throw invalid({
      [start ? 'end' : 'start']: 'Give both the first and the last day.',
    });
  const [obstacle] = lengthObstacles({ start, end }, 1);
  if (!obstacle) return { start, end };
  throw invalid({
    end:
      obstacle.reason === Obstacle.REVERSED
        ? 'The last day cannot be before the first.'
        : `A rental lasts at most ${Limits.rentalDays} days.`,
  });
}

/** What a SearchQuery asks for, once its fields have been checked against each other. */
export function toCriteria(query, now) {
  const {
    lat,
    lng,
    radius,
    age,
    tags,
    minPrice,
    maxPrice,
    delivery,
    keepable,
    sort,
  } = query;
  if (minPrice > maxPrice)
    throw invalid({
      maxPrice: 'The highest price cannot be below the lowest.',
    });

  const { kinds, words, categories: typed } = readWords(query.q);
  const categories = [
    ...new Set([...query.categories, query.category, ...typed]),
  ].filter(Boolean);
  if (categories.length > Limits.searchCategories) {
    throw invalid({
      categories: `Ask for at most ${Limits.searchCategories} kinds of gear at once.`,
    });
  }
  return {
    origin: { lat, lng },
    radiusKm: radius,
    range: rangeOf(query),
    now,
    categories,
    kinds,
    words,
    age,
    tags,
    minPrice,
    maxPrice,
    delivery,
    keepable,
    sort,
  };
}
