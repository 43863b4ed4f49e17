import { sql } from '../common/database/sql';
import { countDays } from '../rules/days';
import { Limits } from '../rules/limits';

// rules/availability as SQL conditions on a store `s` and an item `i`.
// A range's own length and order are checked before these run.

const storeToday = (now) =>
  sql`(${now}::timestamptz AT TIME ZONE s."timeZone")::date`;

/** Store `s` can start and end a rental on these days. */
export const storeCanHandOver = ({ start, end }, now) => sql`(
  ${start}::date - ${storeToday(now)} BETWEEN s."noticeDays" AND ${Limits.daysAhead}::int
  AND (s.away = '[]' OR NOT EXISTS (
    SELECT FROM jsonb_to_recordset(s.away) AS away (start date, "end" date)
    WHERE ${start}::date BETWEEN away.start AND away."end"
       OR ${end}::date BETWEEN away.start AND away."end")))`;

/** Item `i` of store `s` is free on every one of these days. */
export const itemIsFree = ({ start, end }, now) => sql`(
  i."minDays" <= ${countDays({ start, end })}::int
  AND (i."expiresOn" IS NULL OR i."expiresOn" >= ${end}::date)
  AND (i."dueBackOn" IS NULL OR i."dueBackOn" >= ${storeToday(now)})
  AND NOT EXISTS (
    SELECT FROM blocked_ranges b
    WHERE b."itemId" = i.id
      AND b."end" >= ${start}::date - i."turnaroundDays"
      AND CASE b.reason
        WHEN 'order' THEN b.start <= ${end}::date + i."turnaroundDays"
        ELSE b.start <= ${end}::date AND b."end" >= ${start}::date END))`;
