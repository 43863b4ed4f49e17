import { calendarOf } from '../calendar';
import { earlier } from '../days';
import { OrderStatus } from '../enums';
import { without } from '../ranges';
import { itemsToChange, storeAsSeenBy } from './date-changes';
import { earliestEnd, minimumDays } from './schedule';

function firstEndOf(order, now) {
  if (order.status === OrderStatus.ACTIVE) return earliestEnd(order, now);
  const tooLate = order.status === OrderStatus.ACCEPTED && now > order.cancelBy;
  return tooLate ? order.end : null;
}

/** The calendar on which one side of an order looks for other dates. */
export function changeCalendar(order, gear, actor, now) {
  const calendar = calendarOf(
    {
      store: storeAsSeenBy(gear.store, actor),
      items: itemsToChange(order, gear),
    },
    now,
  );
  const holdsItsDays = order.status !== OrderStatus.REQUESTED;
  const firstEnd = firstEndOf(order, now);
  return {
    ...calendar,
    minDays: minimumDays(order),
    taken: holdsItsDays
      ? calendar.taken.flatMap((range) => without(range, order))
      : calendar.taken,
    ownStart: order.start,
    ownEnd: order.end,
    startFixed: firstEnd !== null,
    firstEnd: firstEnd && earlier(firstEnd, order.end),
  };
}
