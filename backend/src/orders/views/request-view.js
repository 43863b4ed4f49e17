// What a provider needs to know before answering a request.
import { sql } from '../../common/database/sql';
import { isOverdue } from '../../rules/availability';
import { kmToStore } from '../../rules/distance';
import { reservableIds, rivalsOf } from '../../rules/orders/rivals';
import { summaryColumns } from './order-summary';

export const backgroundColumns = sql`${summaryColumns},
  (SELECT "createdAt" FROM users WHERE id = o."customerId") AS "memberSince",
  (SELECT count(*) FROM orders
   WHERE "customerId" = o."customerId" AND status = 'completed') AS "completedRentals"`;

export const customerWithBackground = ({
  customer,
  memberSince,
  completedRentals,
}) => ({
  ...customer,
  memberSince,
  completedRentals,
});

/** Before acceptance the provider learns only roughly how far a delivery goes. */
const deliveryDistance = (order, store) => ({
  distanceKm: Math.max(1, Math.round(kmToStore(order.delivery, store))),
});

/** Adds to a summary what accepting would reserve, and whom it would turn away. */
export function withConsequences(summary, order, requests, gear) {
  const reserved = reservableIds(order, gear, order.start);
  return {
    ...summary,
    customer: customerWithBackground(order),
    delivery: order.delivery && deliveryDistance(order, gear.store),
    items: summary.items.map((item) => ({
      ...item,
      reserved: reserved.includes(item.itemId),
    })),
    gearOverdue: gear.items.some(
      (item) =>
        order.itemIds.includes(item.id) && isOverdue(item, summary.today),
    ),
    rivals: rivalsOf(order, requests, gear, summary.today).map((rival) => ({
      id: rival.id,
      customerName: rival.customer.displayName,
      start: rival.start,
      end: rival.end,
      earningsCents: rival.earningsCents,
      titles: rival.lines.map((line) => line.title),
    })),
  };
}
