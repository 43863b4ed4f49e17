// Each query walks the stores in the order asked for, probes their gear one store
// at a time and stops when it has enough. `OFFSET 0` keeps the planner from
// turning the probes into joins over every store in the area.
import { storeCanHandOver } from '../availability/free-items';
import { join, raw, sql } from '../common/database/sql';
import { EARTH_RADIUS_KM } from '../rules/distance';
import { Category, SearchSort } from '../rules/enums';
import { Limits } from '../rules/limits';
import { canBeKept, itemMatches, rentOrder } from './item-conditions';

// A page shares these tiles among its stores, which keeps it under 30 kB.
const ITEMS_A_PAGE = 80;
const MOST_ITEMS_A_STORE = 12;

const chordOf = (km) =>
  2 * EARTH_RADIUS_KM * Math.sin(km / (2 * EARTH_RADIUS_KM));

/**
 * The active stores in the box around the search, each with its `chord`: the
 * straight line through the Earth from the origin, which the index sorts by.
 */
function storesInBox({ origin, radiusKm }) {
  const centre = sql`earth_position(${origin.lat}, ${origin.lng})`;
  return sql`
    SELECT id, "ownerId", name, city, currency, "publicLat", "publicLng", "ratingAvg",
      "ratingCount", "timeZone", "noticeDays", away, "deliveryRadiusKm",
      "earthPosition" <-> (SELECT ${centre}) AS chord
    FROM stores
    WHERE status = 'active'
      AND "earthPosition" <@ (SELECT cube_enlarge(${centre}, ${chordOf(radiusKm)}, 3))`;
}

function storeMatches({ radiusKm, range, now, delivery }) {
  const conditions = [
    sql`s.chord <= ${chordOf(radiusKm)}`,
    delivery && sql`s.chord <= s."deliveryRadiusKm"`,
    range && storeCanHandOver(range, now),
  ];
  return join(conditions.filter(Boolean), ' AND ');
}

const hasMatch = (criteria) =>
  sql`EXISTS (SELECT FROM items i WHERE ${itemMatches(criteria)} OFFSET 0)`;

const lacksACategory = (criteria) => sql`EXISTS (
  SELECT FROM unnest(${criteria.categories}::text[]) AS wanted (category)
  WHERE NOT EXISTS (
    SELECT FROM items i WHERE i.category = wanted.category AND ${itemMatches(criteria)} OFFSET 0)
  OFFSET 0)`;

/** With several categories, `partial` asks for stores with only some of them, or with all; unset, for both. */
function hasGear(criteria, partial) {
  if (criteria.categories.length < 2 || partial === undefined)
    return hasMatch(criteria);
  return partial
    ? sql`${hasMatch(criteria)} AND ${lacksACategory(criteria)}`
    : sql`NOT ${lacksACategory(criteria)}`;
}

const lowestRent = (criteria, matches) =>
  sql`(SELECT min(${rentOrder(criteria)}) FROM items i WHERE ${matches})`;

/** The rent of the store's cheapest match in each category asked for, together. */
function basketRent(criteria, matches, partial) {
  if (criteria.categories.length < 2) return lowestRent(criteria, matches);
  return sql`(SELECT sum(rent)::bigint FROM (
    SELECT min(${rentOrder(criteria)}) AS rent FROM items i
    WHERE ${matches} GROUP BY i.category) AS cheapest
    HAVING count(*) >= ${partial ? 1 : criteria.categories.length}::int)`;
}

const isAfter = (after) =>
  after
    ? sql`(rank, chord, id) > (${after.rank}::bigint, ${after.chord}, ${after.id}::uuid)`
    : sql`true`;

// Stores in one grid cell tie on distance, so all are taken and then ordered by id.
// A limit that the planner cannot read makes it prefer the index's own order to a sort.
const byDistance = (criteria, { partial, after }, count) => sql`
  SELECT * FROM (
    SELECT * FROM (
      SELECT *, 0 AS rank FROM (${storesInBox(criteria)}) AS s
      ORDER BY chord LIMIT (SELECT NULL::int)) AS s
    WHERE ${isAfter(after)} AND ${storeMatches(criteria)} AND ${hasGear(criteria, partial)}
    ORDER BY chord FETCH FIRST ${raw(String(count))} ROWS WITH TIES) AS s
  ORDER BY chord, id LIMIT ${count}`;

const byRating = (criteria, { partial, after }, count) => sql`
  SELECT * FROM (
    SELECT *, -(round("ratingAvg" * 1000)::bigint * 1000000 + "ratingCount") AS rank
    FROM (${storesInBox(criteria)}) AS s
    ORDER BY rank, chord, id OFFSET 0) AS s
  WHERE ${isAfter(after)} AND ${storeMatches(criteria)} AND ${hasGear(criteria, partial)}
  ORDER BY rank, chord, id LIMIT ${count}`;

// Calendars are the costly part. No store can be cheaper than its `floor`, the lowest
// rent regardless of them, so any `count` stores rule out all whose floor is dearer.
function byPrice(criteria, { partial, after }, count) {
  const undated = itemMatches({ ...criteria, range: null });
  // A partial store may end up with a single category free.
  const floor = partial
    ? lowestRent(criteria, undated)
    : basketRent(criteria, undated);
  const priced = (stores) => sql`
    SELECT * FROM (
      SELECT *, ${basketRent(criteria, itemMatches(criteria), partial)} AS rank
      FROM (${stores}) AS s WHERE ${storeMatches(criteria)} OFFSET 0) AS s
    WHERE rank IS NOT NULL AND ${isAfter(after)} AND ${hasGear(criteria, partial)}`;
  return sql`
    WITH floors AS MATERIALIZED (
      SELECT * FROM (
        SELECT *, ${floor} AS floor
        FROM (${storesInBox(criteria)}) AS s OFFSET 0) AS s
      WHERE floor IS NOT NULL),
    ceiling AS (
      SELECT max(rank) AS rank FROM (
        SELECT rank FROM (
          ${priced(sql`SELECT * FROM floors ORDER BY floor OFFSET 0`)} LIMIT ${4 * count}) AS likely
        ORDER BY rank LIMIT ${count}) AS best)
    ${priced(sql`SELECT * FROM floors WHERE floor <= (SELECT rank FROM ceiling)`)}
    ORDER BY rank, chord, id LIMIT ${count}`;
}

const FINDERS = {
  [SearchSort.DISTANCE]: byDistance,
  [SearchSort.PRICE]: byPrice,
  [SearchSort.RATING]: byRating,
};

/** Up to `limit + 1` stores after a cursor, each with its cheapest matches, one of each category first. */
export function storesQuery(criteria, position) {
  const find = FINDERS[criteria.sort];
  // Unless price is the point, the main kinds of gear lead: a cot before a bath toy.
  const turn =
    criteria.sort === SearchSort.PRICE
      ? sql`rent`
      : sql`array_position(${Object.values(Category)}::text[], category)`;
  const fewestItems = Math.max(
    ITEMS_A_PAGE / Limits.pageSize,
    criteria.categories.length,
  );
  return sql`
    SELECT s.*, gear.items, gear."matchCount"
    FROM (
      SELECT *, count(*) OVER () AS "pageSize"
      FROM (${find(criteria, position, position.limit + 1)}) AS found) AS s
    CROSS JOIN LATERAL (
      SELECT max(shown."matchCount") AS "matchCount", json_agg(json_build_object(
          'id', i.id, 'title', i.title, 'photoUrl', i.photos[1], 'category', i.category,
          'brand', i.brand, 'model', i.model,
          'pricePerDayCents', i."pricePerDayCents", 'pricePerWeekCents', i."pricePerWeekCents",
          'pricePerMonthCents', i."pricePerMonthCents", 'keepable', ${canBeKept(criteria)}
        ) ORDER BY shown.place, shown.turn, i.id) AS items
      FROM (
        SELECT id, ${turn} AS turn, count(*) OVER () AS "matchCount",
          row_number() OVER (PARTITION BY category ORDER BY rent, id) AS place
        FROM (
          SELECT i.id, i.category, ${rentOrder(criteria)} AS rent
          FROM items i WHERE ${itemMatches(criteria)}) AS matches
        ORDER BY place, turn, id
        LIMIT greatest(${fewestItems}::int, least(${MOST_ITEMS_A_STORE}::int, ${ITEMS_A_PAGE}::int / s."pageSize"))) AS shown
      JOIN items i USING (id)) AS gear
    ORDER BY s.rank, s.chord, s.id`;
}

/** The nearest stores that have any match, without their gear. */
export const nearestQuery = (criteria, count) =>
  byDistance(criteria, {}, count);

/** The ids of a store's matching items. */
export const matchesQuery = (criteria, storeId, count) => sql`
  SELECT i.id FROM stores s, items i
  WHERE s.id = ${storeId} AND ${itemMatches(criteria)}
  ORDER BY i.id LIMIT ${count}`;
