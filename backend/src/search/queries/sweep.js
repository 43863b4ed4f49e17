import { sql } from '../../common/database/sql';
import { areasAround } from './areas';
import { itemMatches } from './item-conditions';

/**
 * Runs `query(matches)` on all gear nearby that matches regardless of dates. Each
 * run of areas is one read of the index, in which a store's gear lies together.
 */
export function sweep(criteria, query) {
  const runs = areasAround(criteria);
  const matches = itemMatches(
    { ...criteria, range: null },
    sql`i.area BETWEEN run.first AND run.last`,
  );
  return sql`
    SELECT found.* FROM unnest(
        (SELECT ${runs.map(([first]) => first)}::int[]),
        (SELECT ${runs.map(([, last]) => last)}::int[])) AS run (first, last),
      LATERAL (${query(matches)} OFFSET 0) AS found`;
}
