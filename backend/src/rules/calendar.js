import { bookingWindow, isOverdue, takenRanges } from './availability';

/** What a calendar needs to tell free days from taken ones. It names no order and no family. */
export function calendarOf(gear, now) {
  const window = bookingWindow(gear, now);
  const current = ({ end }) => end >= window.today;
  return {
    ...window,
    timeZone: gear.store.timeZone,
    away: gear.store.away.filter(current),
    taken: gear.items
      .flatMap(takenRanges)
      .filter(current)
      .map(({ start, end, reason, itemId }) => ({ start, end, reason, itemId }))
      .sort((a, b) => a.start.localeCompare(b.start)),
    items: gear.items.map((item) => ({
      id: item.id,
      title: item.title,
      expiresOn: item.expiresOn,
      overdue: isOverdue(item, window.today),
    })),
  };
}
