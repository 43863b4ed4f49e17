import { countDays } from '../../utils/days';

/** A request in the shape in which the server lists its rivals. */
function asContender({ id, customer, start, end, earningsCents }) {
  return { id, customerName: customer.displayName, start, end, earningsCents };
}

function competes(one, other) {
  return (
    one.rivals.some(({ id }) => id === other.id) ||
    other.rivals.some(({ id }) => id === one.id)
  );
}

/** Gathers requests that compete, directly or through another, at the most urgent one's place. */
export function groupRivals(requests) {
  const placed = new Set();
  const groups = [];
  for (const first of requests) {
    if (placed.has(first)) continue;
    // A Set's loop also visits what is added on the way.
    const members = new Set([first]);
    for (const member of members) {
      placed.add(member);
      requests
        .filter((other) => competes(member, other))
        .forEach((other) => members.add(other));
    }
    groups.push({
      id: first.id,
      requests: requests.filter((request) => members.has(request)),
    });
  }
  return groups;
}

/** Everybody in a contest, once each, including rivals on pages that have not loaded. */
export function contendersOf(requests) {
  const all = [
    ...requests.map(asContender),
    ...requests.flatMap((request) => request.rivals),
  ];
  return [
    ...new Map(all.map((contender) => [contender.id, contender])).values(),
  ];
}

/** Places each range on one axis, as shares of its whole length. */
export function layOut(ranges) {
  const start = ranges.map((range) => range.start).sort()[0];
  const end = ranges
    .map((range) => range.end)
    .sort()
    .pop();
  const length = countDays(start, end);
  const bars = ranges.map((range) => ({
    ...range,
    offset: (countDays(start, range.start) - 1) / length,
    share: countDays(range.start, range.end) / length,
  }));
  return { start, end, bars };
}
