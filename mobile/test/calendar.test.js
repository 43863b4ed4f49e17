import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { useState } from 'react';
import { RangeCalendar } from '../src/components/calendar/RangeCalendar';
import {
  mergeRanges,
  nearestFreeRanges,
  openCalendar,
} from '../src/components/calendar/rangeRules';
import { RevealContext } from '../src/components/ui/RevealingScroll';

const october = (first, last) => ({
  start: `2027-10-${first}`,
  end: `2027-10-${last}`,
});

const calendar = openCalendar('2027-10-04', {
  minDays: 2,
  items: [{ id: 'cot', title: 'Travel cot' }],
  taken: [{ ...october(18, 20), reason: 'booked', itemId: 'cot' }],
  away: [october(11, 12)],
});

function Picker({ availability = calendar, initial = null }) {
  const [value, setValue] = useState(initial);
  return (
    <RevealContext value={jest.fn()}>
      <RangeCalendar
        availability={availability}
        value={value}
        onChange={setValue}
      />
    </RevealContext>
  );
}

const tap = (name) =>
  fireEventAsync.press(screen.getByRole('button', { name }));

test('two taps choose a range across a month and a change of the clocks', async () => {
  await renderAsync(<Picker />);
  await tap('Saturday 30 October 2027');
  await tap('Next month');
  await tap('Monday 1 November 2027');
  expect(screen.getByText('30 Oct – 1 Nov · 3 days')).toBeTruthy();
});

test('a rental may run through away dates, but not end on them', async () => {
  await renderAsync(<Picker />);
  await tap('Friday 8 October 2027');
  await tap('Monday 11 October 2027, provider away');
  expect(screen.getByText(/The provider is away 11–12 Oct/)).toBeTruthy();
  await tap('Wednesday 13 October 2027');
  expect(screen.getByText(/6 days/)).toBeTruthy();
});

test('given dates that are taken are explained, with free ones to choose', async () => {
  await renderAsync(<Picker initial={october(19, 21)} />);
  expect(screen.getByText('Travel cot is booked 18–20 Oct.')).toBeTruthy();
  await tap('21–23 Oct');
  expect(screen.queryByText(/is booked/)).toBeNull();
});

test('a shortcut with no first day takes the first free stretch', async () => {
  await renderAsync(<Picker />);
  await tap('1 month');
  expect(screen.getByText('21 Oct – 19 Nov · 30 days')).toBeTruthy();
});

test('overdue gear says so before any tap', async () => {
  await renderAsync(
    <Picker
      availability={{
        ...calendar,
        items: [{ id: 'cot', title: 'Travel cot', overdue: true }],
      }}
    />,
  );
  expect(screen.getByText(/Travel cot is late coming back/)).toBeTruthy();
});

test('free ranges are offered on both sides, at least as long as the minimum', () => {
  expect(nearestFreeRanges(calendar, october(19, 19))).toEqual([
    october(16, 17),
    october(21, 22),
  ]);
});

test('drawn ranges are joined where they touch', () => {
  expect(
    mergeRanges([
      october(20, 22),
      october(10, 15),
      october(16, 17),
      october(11, 12),
    ]),
  ).toEqual([october(10, 17), october(20, 22)]);
});
