import { countDays } from '../rules/days';
import { kmToStore } from '../rules/distance';
import { rentFor, sum, withFee } from '../rules/prices';
import { readTile } from './queries/tiles';

const totalOf = (items, days) =>
  days && withFee(sum(items, (item) => rentFor(item, days))).totalCents;

/** The cheapest item of each category asked for, and the categories that the store lacks. */
function basketOf(items, categories, days) {
  const cheapestOf = (category) =>
    items.find((item) => item.category === category);
  const chosen = categories.map(cheapestOf).filter(Boolean);
  return {
    itemIds: chosen.map(({ id }) => id),
    pricePerDayCents: sum(chosen, (item) => item.pricePerDayCents),
    totalCents: totalOf(chosen, days),
    missing: categories.filter((category) => !cheapestOf(category)),
  };
}

export const toPin = (
  { id, name, publicLat, publicLng, ratingAvg, ratingCount, ownerId },
  viewerId,
) => ({
  id,
  name,
  publicLat,
  publicLng,
  ratingAvg,
  ratingCount,
  isOwn: ownerId === viewerId,
});

function toResult(store, { origin, categories }, days, viewerId) {
  const items = store.tiles.map(readTile);
  return {
    city: store.city,
    currency: store.currency,
    distanceKm: Math.round(kmToStore(origin, store) * 100) / 100,
    matchCount: store.matchCount,
    items: items.map((item) => ({
      id: item.id,
      title: item.title,
      photoUrl: item.photoUrl,
      category: item.category,
      brand: item.brand,
      model: item.model,
      pricePerDayCents: item.pricePerDayCents,
      totalCents: totalOf([item], days),
      keepable: item.keepable,
    })),
    basket:
      categories.length > 1 ? basketOf(items, categories, days) : undefined,
    // Last, because Node 20 is many times slower at an object that starts with a spread.
    ...toPin(store, viewerId),
  };
}

/** The function that turns a found store into a result of this search. */
export function resultMaker(criteria, viewerId) {
  const days = criteria.range && countDays(criteria.range);
  return (store) => toResult(store, criteria, days, viewerId);
}
