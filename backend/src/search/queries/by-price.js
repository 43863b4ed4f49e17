import { empty, sql } from '../../common/database/sql';
import { filtersOf, itemMatches } from './item-conditions';
import { LOWEST_PRICES, rentOrder } from './rent-order';
import {
  chordToStore,
  hasGear,
  isAfter,
  isInBox,
  STORE_ORDER,
  storeMatches,
  storeOfCandidate,
  storesWhere,
} from './store-conditions';
import { sweep } from './sweep';

const lowestRents = (criteria, matches) => sql`
  SELECT i.area, i."storeId", min(i.currency) AS currency, min(${rentOrder(criteria)}) AS rent
  FROM items i WHERE ${matches} GROUP BY i.area, i."storeId"`;

/** For each store, the rent of its cheapest match in each category asked for, together. */
function basketRents(criteria, matches, partial) {
  if (criteria.categories.length < 2) return lowestRents(criteria, matches);
  return sql`
    SELECT area, "storeId", min(currency) AS currency, sum(rent)::bigint AS rent
    FROM (${lowestRents(criteria, matches)}, i.category) AS cheapest
    GROUP BY area, "storeId" HAVING count(*) >= ${partial ? 1 : criteria.categories.length}::int`;
}

/** For each store nearby, a rent that it cannot beat on any dates, and how far it is if that is at hand. */
function floors(criteria, partial) {
  if (filtersOf(criteria).length === 0) {
    return sql`
      SELECT id AS "storeId", currency, ${rentOrder(criteria, LOWEST_PRICES)} AS rent,
        ${chordToStore(criteria)} AS far
      FROM stores WHERE status = 'active' AND "lowestDayCents" IS NOT NULL AND ${isInBox(criteria)}`;
  }
  // A partial store may end up with a single category free.
  const rentsOf = partial ? lowestRents : basketRents;
  return sql`
    SELECT *, 0 AS far FROM (${sweep(criteria, (matches) => rentsOf(criteria, matches))}) AS swept`;
}

// Amounts in two currencies cannot be compared, so each is a tier. The nearest store's leads.
const tierOf = (criteria) => sql`
  CASE currency WHEN (
      SELECT currency FROM (
        ${storesWhere(criteria, sql`true`)} ORDER BY chord FETCH FIRST ROW WITH TIES) AS nearest
      ORDER BY id LIMIT 1)
    THEN '' ELSE currency END`;

// Roughly the order of results, as one number, which sorts several times faster than three.
const PROMISE = sql`length(tier) * 1e13::float8 + rent + far / 100`;

/**
 * Calendars are the costly part. No store can be cheaper than its floor, so any
 * `count` stores rule out all whose floor is dearer.
 */
export function cheapestStores(criteria, { partial, after }, count) {
  const rents = basketRents(criteria, itemMatches(criteria), partial);
  const priced = (candidates, isWorthIt = sql`true`) => sql`
    SELECT * FROM (
      SELECT s.*, candidate.tier, (SELECT rent FROM (${rents}) AS free) AS rank
      FROM (${candidates}) AS candidate, ${storeOfCandidate(criteria)}
      WHERE ${isWorthIt} AND ${storeMatches(criteria)} OFFSET 0) AS s
    WHERE rank IS NOT NULL AND ${isAfter(after)}
      ${partial ? sql`AND ${hasGear(criteria, partial)}` : empty}`;

  return sql`
    WITH floors AS MATERIALIZED (
      SELECT "storeId", ${tierOf(criteria)} AS tier, rent, far
      FROM (${floors(criteria, partial)}) AS found),
    ceiling AS MATERIALIZED (
      SELECT tier, rank, chord FROM (
        SELECT * FROM (
          ${priced(sql`SELECT * FROM floors ORDER BY ${PROMISE} OFFSET 0`)} LIMIT ${2 * count}) AS likely
        ORDER BY ${STORE_ORDER} LIMIT ${count}) AS best
      ORDER BY tier DESC, rank DESC, chord DESC LIMIT 1)
    SELECT *, false AS unchecked FROM (${priced(
      sql`SELECT * FROM floors WHERE (tier, rent) <= (SELECT tier, rank FROM ceiling)`,
      sql`(tier, rent, chord) <= (SELECT * FROM ceiling)`,
    )}) AS s
    ORDER BY ${STORE_ORDER} LIMIT ${count}`;
}
