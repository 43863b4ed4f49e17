import fc from 'fast-check';
import { shiftDay } from '../src/utils/days';
import {
  contendersOf,
  groupRivals,
  layOut,
} from '../src/components/orders/rivalry';

const ranges = fc.array(
  fc.tuple(fc.nat(40), fc.nat(6)).map(([first, extra]) => ({
    start: shiftDay('2027-10-20', first),
    end: shiftDay('2027-10-20', first + extra),
  })),
  { minLength: 1, maxLength: 8 },
);

function inboxOf(list) {
  const requests = list.map((range, index) => ({
    ...range,
    id: `r${index}`,
    customer: {},
  }));
  const overlap = (a, b) => a !== b && a.start <= b.end && b.start <= a.end;
  return requests.map((request) => ({
    ...request,
    rivals: requests.filter((other) => overlap(request, other)),
  }));
}

const check = (property) =>
  fc.assert(fc.property(ranges, property), { seed: 7 });
const idsOf = (list) => list.map(({ id }) => id).sort();

test('each request is in one group with all of its rivals, and groups keep their urgency', () => {
  check((list) => {
    const inbox = inboxOf(list);
    const groups = groupRivals(inbox);
    expect(idsOf(groups.flatMap((group) => group.requests))).toEqual(
      idsOf(inbox),
    );
    expect(groups.map((group) => group.requests[0].id)).toEqual(idsOf(groups));
    for (const { requests } of groups) {
      expect(idsOf(contendersOf(requests))).toEqual(idsOf(requests));
      expect(
        requests.length === 1 ||
          requests.every(({ rivals }) => rivals.length > 0),
      ).toBe(true);
    }
  });
});

test('bars fill their axis and never leave it', () => {
  check((list) => {
    const { bars } = layOut(list);
    expect(Math.min(...bars.map((bar) => bar.offset))).toBe(0);
    expect(Math.max(...bars.map((bar) => bar.offset + bar.share))).toBeCloseTo(
      1,
    );
  });
});
