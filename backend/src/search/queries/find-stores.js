import { sql } from '../../common/database/sql';
import { SearchSort } from '../../rules/enums';
import { cheapestStores } from './by-price';
import { sweepStores, walkStores } from './by-store';
import { itemMatches } from './item-conditions';
import { withTiles } from './tiles';

/** The rows of `queryWith(walkStores)`, unless the walk gave up. */
async function walkOrSweep(db, queryWith) {
  const stores = await db.rows(queryWith(walkStores));
  return stores.some((store) => store.unchecked)
    ? db.rows(queryWith(sweepStores))
    : stores;
}

/** Up to `limit + 1` stores after a cursor. The one that is too many has no gear. */
export function findStores(db, criteria, position) {
  const { limit } = position;
  const pageWith = (find) =>
    withTiles(criteria, find(criteria, position, limit + 1), limit);
  return criteria.sort === SearchSort.PRICE
    ? db.rows(pageWith(cheapestStores))
    : walkOrSweep(db, pageWith);
}

/** The nearest stores that have any match, without their gear. */
export const findNearest = (db, criteria, count) =>
  walkOrSweep(
    db,
    (find) => sql`
      SELECT id, "ownerId", name, "publicLat", "publicLng", "ratingAvg", "ratingCount", unchecked
      FROM (${find({ ...criteria, sort: SearchSort.DISTANCE }, {}, count)}) AS s
      ORDER BY chord, id`,
  );

/** The ids of a store's matching items. */
export async function findMatchIds(db, criteria, storeId, count) {
  const matches = await db.rows(sql`
    SELECT i.id FROM stores s, items i
    WHERE s.id = ${storeId} AND ${itemMatches(criteria)}
    ORDER BY i.id LIMIT ${count}`);
  return matches.map(({ id }) => id);
}
