import { sql } from '../../common/database/sql';
import { takenRanges } from '../../rules/availability';
import { overlaps, widen } from '../../rules/days';
import { SpanKind } from '../../rules/enums';
import { Limits } from '../../rules/limits';

/** The columns of item `i` that `withSpans` needs for a period. */
export function spanColumns(period) {
  const reach = widen(period, Limits.turnaroundDays);
  return sql`
    i.id, i.title, i.photos[1] AS "photoUrl", i.status, i."turnaroundDays",
    (SELECT coalesce(json_agg(b), '[]') FROM (
      SELECT b.start, b."end", b.reason, b."orderId", u."displayName" AS "customerName"
      FROM blocked_ranges b
      LEFT JOIN orders o ON o.id = b."orderId"
      LEFT JOIN users u ON u.id = o."customerId"
      WHERE b."itemId" = i.id AND NOT b.provisional
        AND b."end" >= ${reach.start}::date AND b.start <= ${reach.end}::date) b) AS blocks,
    (SELECT coalesce(json_agg(r), '[]') FROM (
      SELECT o.start, o."end", o.id AS "orderId", u."displayName" AS "customerName"
      FROM orders o JOIN users u ON u.id = o."customerId"
      WHERE o."storeId" = i."storeId" AND o.status = 'requested' AND i.id = ANY (o."itemIds")
        AND o."end" >= ${period.start}::date AND o.start <= ${period.end}::date) r) AS requests`;
}

/** An item with everything that fills its days in the period, earliest first. */
export function withSpans({ blocks, requests, ...item }, period) {
  const taken = blocks.flatMap((block) =>
    takenRanges({ ...item, blocks: [block] }).map(({ start, end, reason }) => ({
      kind: reason,
      start,
      end,
      orderId: block.orderId,
      customerName: block.customerName,
    })),
  );
  const requested = requests.map((request) => ({
    kind: SpanKind.REQUESTED,
    ...request,
  }));
  return {
    ...item,
    spans: [...taken, ...requested]
      .filter((span) => overlaps(span, period))
      .sort((a, b) => a.start.localeCompare(b.start)),
  };
}
