// The gear that a result shows for its store.
import { sql } from '../../common/database/sql';
import { Category, SearchSort } from '../../rules/enums';
import { Limits } from '../../rules/limits';
import { canBeKept, itemMatches } from './item-conditions';
import { rentOrder } from './rent-order';
import { STORE_ORDER } from './store-conditions';

// A page shares these tiles among its stores, which keeps it under 30 kB.
const TILES_A_PAGE = 80;
const MOST_TILES_A_STORE = 12;
const CATEGORIES = `{${Object.values(Category)}}`;

// PostgreSQL writes a list of texts as JSON in under half the time of an object.
const tileColumns = (criteria) => sql`ARRAY[
  i.id::text, i.title, i.photos[1], i.category, i.brand, i.model, i."pricePerDayCents"::text,
  i."pricePerWeekCents"::text, i."pricePerMonthCents"::text, ${canBeKept(criteria)}::text]`;

export function readTile(columns) {
  const [id, title, photoUrl, category, brand, model, day, week, month, keep] =
    columns;
  return {
    id,
    title,
    photoUrl,
    category,
    brand,
    model,
    pricePerDayCents: Number(day),
    pricePerWeekCents: week && Number(week),
    pricePerMonthCents: month && Number(month),
    keepable: keep === 'true',
  };
}

/**
 * Gives the first `limit` stores their `matchCount` and, as `tiles`, their cheapest
 * matches, one of each category first.
 */
export function withTiles(criteria, stores, limit) {
  // Unless price is the point, the main kinds of gear lead: a cot before a bath toy.
  const turn =
    criteria.sort === SearchSort.PRICE
      ? sql`rent`
      : sql`array_position(${CATEGORIES}::text[], category)`;
  const fewestTiles = Math.max(
    TILES_A_PAGE / Limits.pageSize,
    criteria.categories.length,
  );
  return sql`
    SELECT id, "ownerId", name, city, currency, "publicLat", "publicLng", "ratingAvg",
      "ratingCount", tier, rank, chord, unchecked, gear.*
    FROM (
      SELECT *, count(*) OVER page AS "pageSize",
        row_number() OVER page <= ${limit}::int AND NOT bool_or(unchecked) OVER page AS "isShown"
      FROM (${stores}) AS found
      WINDOW page AS (ORDER BY ${STORE_ORDER} ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING)) AS s
    CROSS JOIN LATERAL (
      SELECT max("matchCount") AS "matchCount", to_json(array_agg(${tileColumns(criteria)})) AS tiles
      FROM (
        SELECT *, count(*) OVER () AS "matchCount"
        FROM (
          SELECT *, row_number() OVER (PARTITION BY category ORDER BY rent, id ROWS UNBOUNDED PRECEDING) AS place
          FROM (
            SELECT i.id, i.title, i.photos[:1], i.category, i.brand, i.model, i."salePriceCents",
              i."pricePerDayCents", i."pricePerWeekCents", i."pricePerMonthCents",
              ${rentOrder(criteria)} AS rent
            FROM items i WHERE s."isShown" AND ${itemMatches(criteria)}) AS matches) AS placed
        ORDER BY place, ${turn}, id
        LIMIT greatest(${fewestTiles}::int, least(${MOST_TILES_A_STORE}::int, ${TILES_A_PAGE}::int / s."pageSize"))
      ) AS i) AS gear
    ORDER BY ${STORE_ORDER}`;
}
