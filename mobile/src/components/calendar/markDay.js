import { nameObstacle } from './obstacleText';
import {
  completeRange,
  contains,
  endObstacle,
  startObstacle,
} from './rangeRules';

function placeInRange(day, { start, end }) {
  if (day === start)
    return day === end ? 'selected, first and last day' : 'selected, first day';
  return day === end ? 'selected, last day' : 'selected';
}

/** The first day, while taps choose the last one. */
export const anchorOf = (calendar, value) =>
  (calendar.startFixed ? calendar.ownStart : !value?.end && value?.start) ||
  null;

/** Whether a tap on this day sets the range's end, as opposed to beginning a new range. */
export const tapEnds = (calendar, anchor, day) =>
  Boolean(anchor) && (calendar.startFixed || day >= anchor);

/** How one day looks, and what is said after its name. Plain values only, so that unchanged days are not redrawn. */
export function markDay(day, { calendar, value, highlights }) {
  const anchor = anchorOf(calendar, value);
  const ends = tapEnds(calendar, anchor, day);
  const taken =
    day >= calendar.today &&
    calendar.taken.find((range) => contains(range, day));
  const obstacle =
    taken ||
    (ends
      ? endObstacle(calendar, { start: anchor, end: day })
      : startObstacle(calendar, day));
  const chosen = completeRange(value);
  const selected = Boolean(chosen) && contains(chosen, day);
  const highlight = highlights.find((range) => contains(range, day));
  const band = selected ? chosen : highlight;
  const liesBeyond = !taken && calendar.taken.includes(obstacle);

  const remarks = [
    day === calendar.today && 'today',
    selected && placeInRange(day, value),
    highlight?.label.toLowerCase(),
    obstacle &&
      (taken || !selected) &&
      (liesBeyond ? 'taken days in between' : nameObstacle(obstacle)),
  ];
  return {
    remarks: remarks.filter(Boolean).join(', '),
    today: day === calendar.today,
    past: day < calendar.today && day !== calendar.ownStart,
    taken: Boolean(taken),
    dimmed: Boolean(obstacle) || (Boolean(anchor) && !ends),
    offered: ends && !obstacle && !value?.end,
    selected,
    tone: highlight?.tone,
    opens: band?.start === day,
    closes: band?.end === day,
  };
}
