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
// When matches are scarce, one sweep of the gear nearby is cheaper than probing on.
const PROBES_BEFORE_SWEEP = 500;

const chordOf = (km) =>
  2 * EARTH_RADIUS_KM * Math.sin(km / (2 * EARTH_RADIUS_KM));

const centreOf = ({ origin }) =>
  sql`earth_position(${origin.lat}, ${origin.lng})`;

const isInBox = (criteria) => sql`"earthPosition" <@ (
  SELECT cube_enlarge(${centreOf(criteria)}, ${chordOf(criteria.radiusKm)}, 3))`;

/**
 * Active stores, each with its `chord`: the straight line through the Earth from
 * the origin, which the index sorts by.
 */
const storesWhere = (criteria, condition) => sql`
  SELECT id, area, "ownerId", name, city, currency, "publicLat", "publicLng", "ratingAvg",
    "ratingCount", "timeZone", "noticeDays", away, "deliveryRadiusKm",
    "earthPosition" <-> (SELECT ${centreOf(criteria)}) AS chord
  FROM stores WHERE status = 'active' AND ${condition}`;

const storesInBox = (criteria) => storesWhere(criteria, isInBox(criteria));

/** Runs `query(matches)` once for each area nearby, on the gear that matches regardless of dates. */
const sweep = (criteria, query) => sql`
  SELECT found.*
  FROM (SELECT DISTINCT area FROM stores WHERE status = 'active' AND ${isInBox(criteria)}) AS nearby,
    LATERAL (${query(itemMatches({ ...criteria, range: null }, sql`i.area = nearby.area`))} OFFSET 0) AS found`;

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

const lowestRents = (criteria, matches) => sql`
  SELECT i."storeId", min(${rentOrder(criteria)}) AS rent FROM items i
  WHERE ${matches} GROUP BY i."storeId"`;

/** For each store, the rent of its cheapest match in each category asked for, together. */
function basketRents(criteria, matches, partial) {
  if (criteria.categories.length < 2) return lowestRents(criteria, matches);
  return sql`
    SELECT "storeId", sum(rent)::bigint AS rent
    FROM (${lowestRents(criteria, matches)}, i.category) AS cheapest
    GROUP BY "storeId" HAVING count(*) >= ${partial ? 1 : criteria.categories.length}::int`;
}

const isAfter = (after) =>
  after
    ? sql`(rank, chord, id) > (${after.rank}::bigint, ${after.chord}, ${after.id}::uuid)`
    : sql`true`;

/** Those of the stores that match, taken in `order`. The sweep runs only if the walk gets that far. */
const walk = (criteria, { partial, after }, stores, order) => sql`
  SELECT * FROM (
    SELECT *, row_number() OVER (ORDER BY ${order} ROWS UNBOUNDED PRECEDING) AS step
    FROM (${stores}) AS s WHERE ${isAfter(after)}) AS s
  WHERE CASE WHEN step <= ${PROBES_BEFORE_SWEEP}::int OR id IN (
      ${sweep(criteria, (matches) => sql`SELECT i."storeId" FROM items i WHERE ${matches}`)})
    THEN ${storeMatches(criteria)} AND ${hasGear(criteria, partial)} END`;

// Stores in one grid cell tie on distance, so all are taken and then ordered by id.
// A limit that the planner cannot read makes it prefer the index's own order to a sort.
function byDistance(criteria, position, count) {
  const nearestFirst = sql`
    SELECT *, 0 AS rank FROM (${storesInBox(criteria)}) AS s
    ORDER BY chord LIMIT (SELECT NULL::int)`;
  return sql`
    SELECT * FROM (
      ${walk(criteria, position, nearestFirst, sql`chord`)}
      ORDER BY chord FETCH FIRST ${raw(String(count))} ROWS WITH TIES) AS s
    ORDER BY chord, id LIMIT ${count}`;
}

function byRating(criteria, position, count) {
  const order = sql`rank, chord, id`;
  const rated = sql`
    SELECT *, -(round("ratingAvg" * 1000)::bigint * 1000000 + "ratingCount") AS rank
    FROM (${storesInBox(criteria)}) AS s`;
  return sql`
    ${walk(criteria, position, rated, order)} ORDER BY ${order} LIMIT ${count}`;
}

// Calendars are the costly part. No store can be cheaper than its floor, the lowest
// rent regardless of them, so any `count` stores rule out all whose floor is dearer.
function byPrice(criteria, { partial, after }, count) {
  // A partial store may end up with a single category free.
  const floorsOf = partial ? lowestRents : basketRents;
  const rents = basketRents(criteria, itemMatches(criteria), partial);
  const priced = (floors) => sql`
    SELECT * FROM (
      SELECT s.*, (SELECT rent FROM (${rents}) AS free) AS rank
      FROM (${floors}) AS floor,
        LATERAL (${storesWhere(criteria, sql`id = floor."storeId"`)} OFFSET 0) AS s
      WHERE ${storeMatches(criteria)} OFFSET 0) AS s
    WHERE rank IS NOT NULL AND ${isAfter(after)} AND ${hasGear(criteria, partial)}`;
  return sql`
    WITH floors AS MATERIALIZED (
      ${sweep(criteria, (matches) => floorsOf(criteria, matches))}),
    ceiling AS (
      SELECT max(rank) AS rank FROM (
        SELECT rank FROM (
          ${priced(sql`SELECT * FROM floors ORDER BY rent OFFSET 0`)} LIMIT ${4 * count}) AS likely
        ORDER BY rank LIMIT ${count}) AS best)
    ${priced(sql`SELECT * FROM floors WHERE rent <= (SELECT rank FROM ceiling)`)}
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
