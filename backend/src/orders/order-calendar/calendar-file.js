import { createEvents } from 'ics';
import { addDays, instantIn } from '../../rules/days';
import { PickupWindow, Role } from '../../rules/enums';

// The library escapes line feeds, but a lone carriage return would also end a line.
const oneLine = (text) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');

const dateParts = (day) => day.split('-').map(Number);

const remind = (description, hours) => [
  { action: 'display', description, trigger: { hours, before: true } },
];

/** An order's handover and return as an iCalendar file, for one of its two sides. */
export function calendarFileOf(order, now) {
  const providing = order.role === Role.PROVIDER;
  const gear = order.items.map((item) => item.title).join(', ');
  const other = providing ? order.customer.displayName : order.store.name;
  const address = (order.delivered ? order.delivery : order.pickup)?.address;
  const shared = {
    timestamp: new Date(now).getTime(),
    // A calendar replaces an event when the same uid arrives with a higher sequence.
    sequence: order.timeline.length,
    status: 'CONFIRMED',
    ...(address && { location: oneLine(address) }),
  };

  const pickUp = order.delivered ? 'Delivery' : 'Pick up';
  const preferred =
    order.pickupWindow === PickupWindow.ANY
      ? ''
      : ` Preferred time: ${order.pickupWindow}.`;
  const { error, value } = createEvents(
    [
      {
        ...shared,
        uid: `${order.id}-handover`,
        title: oneLine(`${providing ? 'Hand over' : pickUp}: ${gear}`),
        description: oneLine(`With ${other}.${preferred}`),
        start: Date.parse(
          instantIn(order.timeZone, order.start, order.handoverTime),
        ),
        duration: { minutes: 30 },
        alarms: remind('Rental starts tomorrow', 24),
      },
      {
        ...shared,
        uid: `${order.id}-return`,
        title: oneLine(`${providing ? 'Take back' : 'Return'}: ${gear}`),
        description: oneLine(`The last day of the rental with ${other}.`),
        start: dateParts(order.end),
        end: dateParts(addDays(order.end, 1)),
        alarms: remind('Rental ends tomorrow', 6),
      },
    ],
    { productId: 'baby-gear' },
  );
  if (error) throw error;
  return value;
}
