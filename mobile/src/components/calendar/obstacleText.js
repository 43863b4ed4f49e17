import { Obstacle } from '../../generated/enums';
import { formatDate, formatDay, formatRange } from '../../utils/days';
import { plural } from '../../utils/text';

const when = ({ start, end }) => formatRange(start, end);

/** `short` follows a day's name for screen readers; `explain` is the full sentence. */
const WORDING = {
  [Obstacle.REVERSED]: {
    short: 'before the first day',
    explain: () => 'The last day cannot come before the first.',
  },
  [Obstacle.PAST]: { short: 'past', explain: () => 'That day has passed.' },
  [Obstacle.NOTICE]: {
    short: 'too little notice',
    explain: (_, { firstStart }) =>
      `This store needs notice. The first possible day is ${formatDay(firstStart)}.`,
  },
  [Obstacle.TOO_FAR_AHEAD]: {
    short: 'too far ahead',
    explain: (_, { lastStart }) =>
      `The calendar is open until ${formatDate(lastStart)}.`,
  },
  [Obstacle.TOO_LONG]: {
    short: 'too long',
    explain: (_, { maxDays }) => `Choose ${maxDays} days at most.`,
  },
  [Obstacle.TOO_SHORT]: {
    short: 'under the minimum days',
    explain: ({ cutShort }, { minDays }) =>
      `The minimum rental is ${plural(minDays, 'day')}${cutShort ? ', and fewer are free from that day' : ''}.`,
  },
  [Obstacle.TOO_LATE]: {
    short: 'too late to give back',
    explain: (_, { firstEnd }) =>
      `It is too late to give those days back. The earliest last day is ${formatDay(firstEnd)}.`,
  },
  [Obstacle.AWAY]: {
    short: 'provider away',
    explain: (away) =>
      `The provider is away ${when(away)}. A rental can run through those days, but not start or end on them.`,
  },
  [Obstacle.EXPIRY]: {
    short: 'after its expiry date',
    explain: ({ expiresOn }, _, subject) =>
      `${subject} expires on ${formatDate(expiresOn)} and cannot be rented after that.`,
  },
  [Obstacle.OVERDUE]: {
    short: 'not back yet',
    explain: (_, __, subject) =>
      `${subject} is late coming back from another family. It can be booked once it is in.`,
  },
  [Obstacle.BOOKED]: {
    short: 'booked',
    explain: (days, _, subject) => `${subject} is booked ${when(days)}.`,
  },
  [Obstacle.TURNAROUND]: {
    short: 'turnaround',
    explain: (days, _, subject) =>
      `${subject} is being cleaned between rentals ${when(days)}.`,
  },
  [Obstacle.BLOCKED]: {
    short: 'not available',
    explain: (days, _, subject) => `${subject} is not available ${when(days)}.`,
  },
  [Obstacle.RESERVED]: {
    short: 'reserved',
    explain: ({ start }, _, subject) =>
      `${subject} is reserved from ${formatDay(start)} for a family that may buy it.`,
  },
};

export const nameObstacle = ({ reason }) => WORDING[reason].short;

export function explainObstacle(obstacle, calendar) {
  const subject =
    calendar.items.find((item) => item.id === obstacle.itemId)?.title ??
    'This item';
  return WORDING[obstacle.reason].explain(obstacle, calendar, subject);
}
