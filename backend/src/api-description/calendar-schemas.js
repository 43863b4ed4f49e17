import {
  ItemStatus,
  NextStep,
  Obstacle,
  PickupWindow,
  SpanKind,
} from '../rules/enums';
import {
  day,
  flag,
  id,
  instant,
  listOf,
  object,
  oneOf,
  orNull,
  pageOf,
  text,
  whole,
} from './shapes';

const range = { 'start end': day };

const away = {
  ...listOf(object(range)),
  description: 'Days on which no rental may begin or end.',
};

const scheduledItem = {
  id,
  title: text,
  photoUrl: orNull(text),
  status: oneOf(ItemStatus),
  turnaroundDays: whole,
  spans: listOf(
    object({
      kind: oneOf(SpanKind),
      ...range,
      orderId: orNull(id),
      customerName: orNull(text),
    }),
  ),
};

const due = object({
  orderId: id,
  step: oneOf([NextStep.HANDOVER, NextStep.RETURN, NextStep.OVERDUE]),
  daysLate: whole,
  ...range,
  'handoverTime customerName': text,
  pickupWindow: oneOf(PickupWindow),
  delivered: flag,
  titles: listOf(text),
});

const calendar = {
  'today firstStart lastStart': day,
  'minDays maxDays': whole,
  timeZone: text,
  away,
  taken: listOf(
    object({
      ...range,
      reason: oneOf([
        Obstacle.BOOKED,
        Obstacle.TURNAROUND,
        Obstacle.BLOCKED,
        Obstacle.RESERVED,
      ]),
      itemId: id,
    }),
  ),
  items: listOf(
    object({ id, title: text, expiresOn: orNull(day), overdue: flag }),
  ),
};

export const calendarSchemas = {
  Calendar: object(calendar),
  ChangeCalendar: object({
    ...calendar,
    'ownStart ownEnd': day,
    startFixed: flag,
    firstEnd: {
      ...orNull(day),
      description: 'The earliest last day, once the start is fixed.',
    },
  }),
  ItemSchedule: object({ today: day, ...scheduledItem }),
  StoreSchedule: pageOf(object({ ...scheduledItem, createdAt: instant }), {
    today: day,
    period: object(range),
    away,
    due: {
      ...listOf(due),
      description: 'Handovers and returns up to today, on the first page only.',
    },
  }),
};
