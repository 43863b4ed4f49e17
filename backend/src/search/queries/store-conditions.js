// SQL about a store `s`. `OFFSET 0` keeps the planner from turning a probe of one
// store's gear into a join over every store nearby.
import { storeCanHandOver } from '../../availability/free-items';
import { join, sql } from '../../common/database/sql';
import { EARTH_RADIUS_KM } from '../../rules/distance';
import { itemMatches } from './item-conditions';

/** The length of the straight line through the Earth, which the index sorts by. */
const chordOf = (km) =>
  2 * EARTH_RADIUS_KM * Math.sin(km / (2 * EARTH_RADIUS_KM));

const centreOf = ({ origin }) =>
  sql`earth_position(${origin.lat}, ${origin.lng})`;

/** It lies in the box around the search's circle. */
export const isInBox = (criteria) => sql`"earthPosition" <@ (
  SELECT cube_enlarge(${centreOf(criteria)}, ${chordOf(criteria.radiusKm)}, 3))`;

export const chordToStore = (criteria) =>
  sql`"earthPosition" <-> (SELECT ${centreOf(criteria)})`;

/** Active stores, each with its `chord` from the origin. */
export const storesWhere = (criteria, condition) => sql`
  SELECT id, area, "ownerId", name, city, currency, "publicLat", "publicLng", "ratingAvg",
    "ratingCount", "timeZone", "noticeDays", away, "deliveryRadiusKm",
    ${chordToStore(criteria)} AS chord
  FROM stores WHERE status = 'active' AND ${condition}`;

/** The active store that a `candidate` row names, if there is one. */
export const storeOfCandidate = (criteria) =>
  sql`LATERAL (${storesWhere(criteria, sql`id = candidate."storeId"`)} OFFSET 0) AS s`;

/** It is in reach and can hand over on the dates. */
export function storeMatches({ radiusKm, range, now, delivery }) {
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
  SELECT FROM unnest((SELECT ${criteria.categories}::text[])) AS wanted (category)
  WHERE NOT EXISTS (
    SELECT FROM items i WHERE i.category = wanted.category AND ${itemMatches(criteria)} OFFSET 0)
  OFFSET 0)`;

/** With several categories, `partial` asks for stores with only some of them, or with all; unset, for both. */
export function hasGear(criteria, partial) {
  if (criteria.categories.length < 2 || partial === undefined)
    return hasMatch(criteria);
  return partial
    ? sql`${hasMatch(criteria)} AND ${lacksACategory(criteria)}`
    : sql`NOT ${lacksACategory(criteria)}`;
}

/** The order of results. Only a sort by price has more than one `tier`. */
export const STORE_ORDER = sql`tier, rank, chord, id`;

export const isAfter = (after) =>
  after
    ? sql`(${STORE_ORDER}) > (${after.tier}, ${after.rank}::bigint, ${after.chord}, ${after.id}::uuid)`
    : sql`true`;
