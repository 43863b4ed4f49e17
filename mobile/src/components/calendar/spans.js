import { SpanKind } from '../../generated/enums';
import { Limits } from '../../generated/limits';
import { countDays, formatDay, formatRange } from '../../utils/days';

/** How each kind of span in a provider's schedule is named and coloured. */
export const spanKinds = {
  [SpanKind.BOOKED]: {
    label: 'Booked',
    tone: 'good',
    icon: 'checkmark-circle-outline',
  },
  [SpanKind.REQUESTED]: {
    label: 'Requested',
    tone: 'waiting',
    icon: 'time-outline',
  },
  [SpanKind.BLOCKED]: { label: 'Blocked', tone: 'bad', icon: 'ban-outline' },
  [SpanKind.TURNAROUND]: {
    label: 'Turnaround',
    tone: 'neutral',
    icon: 'sparkles-outline',
  },
  [SpanKind.RESERVED]: {
    label: 'Reserved',
    tone: 'info',
    icon: 'bookmark-outline',
  },
};

export function spanDates({ start, end }) {
  const openEnded =
    countDays(start, end) > Limits.daysAhead + Limits.rentalDays + 1;
  return openEnded ? `From ${formatDay(start)}` : formatRange(start, end);
}

export const spanTitle = ({ kind, customerName }) =>
  [spanKinds[kind].label, kind !== SpanKind.TURNAROUND && customerName]
    .filter(Boolean)
    .join(' · ');

export const spanKey = ({ kind, start, orderId }) =>
  [kind, start, orderId].join();
