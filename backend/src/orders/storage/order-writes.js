// The statements that store a draft. They run together as one query.
import { isDeepStrictEqual } from 'node:util';
import { setDeadline } from '../../common/deadlines/deadlines.service';
import { json, raw, sql } from '../../common/database/sql';
import { blocksOf, itemStatesOf } from '../../rules/orders/footprint';
import { nextTimer } from '../../rules/orders/machine';
import { isUnsettled } from '../../rules/orders/payment-steps';

export const ORDER_DEADLINE = 'order';

/** How long gateway steps are left to the request that made them. */
export const nextRetry = sql`now() + interval '2 seconds'`;

const columns = (names) => raw(names.map((name) => `"${name}"`).join(', '));

const CHANGING = [
  'status',
  'start',
  'end',
  'lines',
  'rentalCents',
  'deliveryCents',
  'serviceFeeCents',
  'totalCents',
  'depositCents',
  'earningsCents',
  'deliveryDiscountCents',
  'money',
  'pending',
  'change',
  'problem',
  'returnReport',
  'rejection',
  'cancelledBy',
  'offered',
  'overdueWaived',
  'returnedOn',
  'reminded',
  'requestIds',
  'updatedAt',
  'expiresAt',
  'cancelBy',
  'answeredAt',
  'returnedAt',
  'closedAt',
];
const FIXED = [
  'id',
  'customerId',
  'providerId',
  'storeId',
  'paymentIntentId',
  'itemIds',
  'trial',
  'storeName',
  'currency',
  'timeZone',
  'handoverTime',
  'deliveryFeeCents',
  'delivery',
  'pickupWindow',
  'note',
  'createdAt',
];
const changingColumns = columns(CHANGING);
const claimColumns = columns([
  'id',
  'lost',
  'note',
  'photos',
  'claimCents',
  'awardCents',
  'answer',
  'withdrawn',
  'status',
  'createdAt',
]);
const allColumns = columns([...FIXED, ...CHANGING]);

function orderRow({ stored, order }) {
  const record = sql`jsonb_populate_record(NULL::orders, ${json(order)})`;
  if (!stored) {
    return sql`INSERT INTO orders (${allColumns}) SELECT ${allColumns} FROM ${record}`;
  }
  return sql`
    UPDATE orders SET (${changingColumns}) = (SELECT ${changingColumns} FROM ${record}),
      "retryAt" = CASE WHEN ${isUnsettled(order)} THEN ${nextRetry} END
    WHERE id = ${order.id}`;
}

function timelineRows({ order, events }) {
  const rows = events.filter((event) => event.inTimeline);
  return (
    rows.length > 0 &&
    sql`
      INSERT INTO order_events ("orderId", kind, actor, text, note, photos, at)
      SELECT ${order.id}, kind, actor, text, note, photos, at
      FROM jsonb_populate_recordset(NULL::order_events, ${json(rows)})`
  );
}

/** What `derive` gives now, if that differs from what is stored. */
function ifChanged({ stored, order }, derive) {
  const current = derive(order);
  return stored && !isDeepStrictEqual(derive(stored), current) ? current : null;
}

function blockRows(draft) {
  const blocks = ifChanged(draft, blocksOf);
  if (!blocks) return [];
  const { id } = draft.order;
  return [
    sql`DELETE FROM blocked_ranges WHERE "orderId" = ${id}`,
    sql`
      INSERT INTO blocked_ranges ("orderId", "itemId", start, "end", reason, provisional)
      SELECT ${id}, "itemId", start, "end", reason, provisional
      FROM jsonb_populate_recordset(NULL::blocked_ranges, ${json(blocks)})`,
  ];
}

function itemRows({ stored, order }) {
  if (!stored) return null;
  const before = itemStatesOf(stored);
  const states = itemStatesOf(order).filter(
    (state, index) => !isDeepStrictEqual(state, before[index]),
  );
  return (
    states.length > 0 &&
    sql`
      UPDATE items SET "dueBackOn" = state."dueBackOn",
        status = coalesce(state.status, items.status)
      FROM jsonb_to_recordset(${json(states)}) AS state (id uuid, "dueBackOn" date, status text)
      WHERE items.id = state.id`
  );
}

function claimRow(draft) {
  const claim = ifChanged(draft, (order) => order.claim);
  const record = sql`jsonb_populate_record(NULL::damage_reports, ${json({ ...claim, orderId: draft.order.id })})`;
  return (
    claim &&
    sql`
      INSERT INTO damage_reports
      SELECT * FROM ${record}
      ON CONFLICT ("orderId") DO UPDATE
      SET (${claimColumns}) = (SELECT ${claimColumns} FROM ${record})`
  );
}

// Timers wait while a payment is pending; its outcome sets the deadline again.
const deadlineRow = ({ order, now }) =>
  !order.pending &&
  setDeadline(ORDER_DEADLINE, order.id, nextTimer(order, now)?.at);

export const writesOf = (draft) =>
  [
    orderRow(draft),
    timelineRows(draft),
    ...blockRows(draft),
    itemRows(draft),
    claimRow(draft),
    deadlineRow(draft),
  ].filter(Boolean);
