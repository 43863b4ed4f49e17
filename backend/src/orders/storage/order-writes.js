// The statements that store a draft. They run together as one query.
import { isDeepStrictEqual as isSame } from 'node:util';
import { setDeadline } from '../../common/deadlines/deadlines.service';
import { json, raw, sql } from '../../common/database/sql';
import { blocksOf, itemStatesOf } from '../../rules/orders/footprint';
import { nextTimer } from '../../rules/orders/machine';
import { isUnsettled } from '../../rules/orders/payment-steps';

export const ORDER_DEADLINE = 'order';

/** How long gateway steps are left to the request that made them. */
export const FIRST_RETRY_SECONDS = 2;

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
  if (!stored) {
    return sql`
      INSERT INTO orders (${allColumns})
      SELECT ${allColumns} FROM jsonb_populate_record(NULL::orders, ${json(order)})`;
  }
  const changes = {};
  for (const name of CHANGING) {
    if (!isSame(stored[name], order[name])) changes[name] = order[name] ?? null;
  }
  return sql`
    UPDATE orders
    SET (${changingColumns}) = (
        SELECT ${changingColumns} FROM jsonb_populate_record(orders, ${json(changes)})),
      retries = 0,
      "retryAt" = CASE WHEN ${isUnsettled(order)}
        THEN now() + make_interval(secs => ${FIRST_RETRY_SECONDS}) END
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

const confirmed = (block) => ({ ...block, provisional: false });

function blockRows({ stored, order }) {
  if (!stored) return [];
  const [before, blocks] = [stored, order].map(blocksOf);
  if (isSame(before, blocks)) return [];
  const { id } = order;
  // Unlike a new row, a flag costs the exclusion constraint nothing.
  if (isSame(before.map(confirmed), blocks))
    return [
      sql`UPDATE blocked_ranges SET provisional = false WHERE "orderId" = ${id}`,
    ];
  return [
    before.length > 0 &&
      sql`DELETE FROM blocked_ranges WHERE "orderId" = ${id}`,
    blocks.length > 0 &&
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
    (state, index) => !isSame(state, before[index]),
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

function claimRow({ stored, order }) {
  if (!stored || !order.claim || isSame(stored.claim, order.claim)) return null;
  const record = sql`jsonb_populate_record(NULL::damage_reports, ${json({ ...order.claim, orderId: order.id })})`;
  return sql`
    INSERT INTO damage_reports
    SELECT * FROM ${record}
    ON CONFLICT ("orderId") DO UPDATE
    SET (${claimColumns}) = (SELECT ${claimColumns} FROM ${record})`;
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
