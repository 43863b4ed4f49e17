import { sql } from '../../common/database/sql';
import { Actor, OrderAction, OrderStatus } from '../../rules/enums';
import {
  netChargedCents,
  refundableCents,
  settlement,
} from '../../rules/orders/amounts';
import { awaitsOverdueGear, earliestEnd } from '../../rules/orders/schedule';
import { UNDER_WAY } from '../../rules/orders/states';
import { orderSummary } from './order-summary';
import { backgroundColumns, customerWithBackground } from './request-view';

// More than both sides together can add.
const TIMELINE_ROWS = 1000;

export const detailColumns = sql`${backgroundColumns},
  (SELECT row_to_json(s) FROM (
    SELECT city, "publicLat", "publicLng", address, lat, lng
    FROM stores WHERE id = o."storeId") s) AS place,
  (SELECT json_agg(e ORDER BY seq) FROM (
    SELECT seq, kind, actor, text, note, photos, at FROM order_events
    WHERE "orderId" = o.id ORDER BY seq DESC LIMIT ${TIMELINE_ROWS}) e) AS timeline`;

/** All that a cancellation would give back, whether charged or only authorised. */
const cancelRefundCents = (order) =>
  (order.money.authorisation?.cents ?? netChargedCents(order)) -
  settlement({ ...order, status: OrderStatus.CANCELLED }).dueCents;

export function orderDetail(order, context) {
  const summary = orderSummary(order, context);
  const { address, lat, lng, ...publicPlace } = order.place;
  const showsAddresses = UNDER_WAY.includes(order.status);
  const ownRequest =
    order.status === OrderStatus.REQUESTED && summary.role === Actor.CUSTOMER;
  const ifAllowed = (action, value) =>
    summary.actions.includes(action) ? value() : null;

  return Object.assign(summary, {
    store: { ...summary.store, ...publicPlace },
    customer: customerWithBackground(order),
    pickup: showsAddresses ? { address, lat, lng } : null,
    delivery: showsAddresses || ownRequest ? order.delivery : null,
    timeline: order.timeline.map((event) => ({
      ...event,
      at: new Date(event.at),
    })),
    rivals: [],
    cancelRefundCents: ifAllowed(OrderAction.CANCEL, () =>
      cancelRefundCents(order),
    ),
    refundableCents: ifAllowed(OrderAction.REFUND, () =>
      refundableCents(order),
    ),
    earliestEnd: ifAllowed(OrderAction.END_EARLY, () =>
      earliestEnd(order, context.now),
    ),
    gearOverdue: awaitsOverdueGear(order, context.today),
    review: order.review,
  });
}
