// The sorts that a store's own row decides: by distance and by rating.
import { raw, sql } from '../../common/database/sql';
import { SearchSort } from '../../rules/enums';
import {
  hasGear,
  isAfter,
  isInBox,
  storeMatches,
  storeOfCandidate,
  storesWhere,
} from './store-conditions';
import { sweep } from './sweep';

// A constant column in an order would make the planner sort again, after probing every store.
const SORTS = {
  [SearchSort.DISTANCE]: { rank: sql`0`, order: sql`chord, id` },
  [SearchSort.RATING]: {
    rank: sql`-(round("ratingAvg" * 1000)::bigint * 1000000 + "ratingCount")`,
    order: sql`rank, chord, id`,
  },
};

// By then, matches are so scarce that a sweep is cheaper than probing on.
const probesFor = ({ categories }, count) =>
  100 + 10 * count * Math.max(1, categories.length);

const ranked = ({ sort }, stores) =>
  sql`SELECT s.*, ''::text AS tier, ${SORTS[sort].rank} AS rank FROM ${stores}`;

/**
 * Takes the stores in order and probes their gear until `count` match. If that takes
 * too long, it fills up with stores that are `unchecked`.
 */
export function walkStores(criteria, { partial, after }, count) {
  const { order } = SORTS[criteria.sort];
  const stores = ranked(
    criteria,
    sql`(${storesWhere(criteria, isInBox(criteria))}) AS s`,
  );
  const walk = (source, by) => sql`
    SELECT * FROM (
      SELECT *,
        row_number() OVER (ORDER BY ${by} ROWS UNBOUNDED PRECEDING) > ${probesFor(criteria, count)}::int AS unchecked
      FROM (${source}) AS s WHERE ${isAfter(after)}) AS s
    WHERE unchecked OR (${storeMatches(criteria)} AND ${hasGear(criteria, partial)})
    ORDER BY ${by}`;
  if (criteria.sort === SearchSort.RATING)
    return sql`${walk(stores, order)} LIMIT ${count}`;

  // A limit that the planner cannot read makes it prefer the index's own order to a sort.
  const nearestFirst = sql`${stores} ORDER BY chord LIMIT (SELECT NULL::int)`;
  // Stores in one grid cell tie on distance, so all are taken and then ordered by id.
  return sql`
    SELECT * FROM (
      ${walk(nearestFirst, sql`chord`)} FETCH FIRST ${raw(String(count))} ROWS WITH TIES) AS s
    ORDER BY ${order} LIMIT ${count}`;
}

/** The same stores, found by starting from the gear. */
export function sweepStores(criteria, { partial, after }, count) {
  const { order } = SORTS[criteria.sort];
  const needsAll = partial === false && criteria.categories.length > 1;
  const candidates = sweep(
    criteria,
    (matches) => sql`
      SELECT "storeId" FROM (
        SELECT DISTINCT i.area, i."storeId", i.category FROM items i WHERE ${matches}) AS offered
      GROUP BY area, "storeId" HAVING count(*) >= ${needsAll ? criteria.categories.length : 1}::int`,
  );
  return sql`
    SELECT *, false AS unchecked FROM (
      ${ranked(criteria, sql`(${candidates}) AS candidate, ${storeOfCandidate(criteria)}`)}
      ORDER BY ${order} OFFSET 0) AS s
    WHERE ${isAfter(after)} AND ${storeMatches(criteria)} AND ${hasGear(criteria, partial)}
    ORDER BY ${order} LIMIT ${count}`;
}
