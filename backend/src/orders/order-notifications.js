import { sql } from '../common/database/sql';
import { addHours, dayIn, formatRange } from '../rules/days';
import { Actor, LinkType } from '../rules/enums';
import { Limits } from '../rules/limits';

/** An event's `notice` stands in for a timeline text that tells its reader too little. */
function about(order, userId, { kind, title, text, notice = text }) {
  const [first, ...more] = order.lines;
  const gear =
    more.length > 0 ? `${first.title} and ${more.length} more` : first.title;
  return {
    userId,
    kind: `order_${kind}`,
    title,
    body: `${gear}, ${formatRange(order)}. ${notice}`,
    link: { type: LinkType.ORDER, id: order.id },
  };
}

/** The family booked next hears at once that the gear is late, and daily near its start. */
async function warningsForNextFamilies(tx, { order, now }, { isFirst }) {
  const soon = dayIn(order.timeZone, addHours(now, Limits.cancelHours));
  const waiting = await tx.rows(sql`
    SELECT id, "customerId", lines, start, "end" FROM orders
    WHERE id IN (
      SELECT DISTINCT ON ("itemId") "orderId" FROM blocked_ranges
      WHERE "itemId" = ANY (${order.itemIds}::uuid[]) AND reason = 'order'
        AND NOT provisional AND "orderId" <> ${order.id}
        AND "end" >= ${dayIn(order.timeZone, now)}
      ORDER BY "itemId", start)`);
  return waiting
    .filter((next) => isFirst || next.start <= soon)
    .map((next) =>
      about(next, next.customerId, {
        kind: 'gear_overdue',
        title: 'Your gear is late coming back',
        text: 'The family before you has not returned it yet. Within 48 hours of your start you can ask to be released with a full refund.',
      }),
    );
}

export async function notificationsOf(tx, draft) {
  const { order, events } = draft;
  const notifications = events.flatMap((event) =>
    event.tell.map((side) =>
      about(
        order,
        side === Actor.CUSTOMER ? order.customerId : order.providerId,
        event,
      ),
    ),
  );
  for (const { warnsNextFamily } of events) {
    if (warnsNextFamily) {
      notifications.push(
        ...(await warningsForNextFamilies(tx, draft, warnsNextFamily)),
      );
    }
  }
  return notifications;
}
