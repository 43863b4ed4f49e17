import {
  AgeBand,
  Category,
  ConditionGrade,
  ItemStatus,
  OrderStatus,
  PickupWindow,
  RejectReason,
  Tag,
} from '../generated/enums';

export const categories = {
  [Category.COT]: { label: 'Cot', icon: 'gear-cot' },
  [Category.STROLLER]: { label: 'Stroller', icon: 'gear-stroller' },
  [Category.CAR_SEAT]: { label: 'Car seat', icon: 'gear-car-seat' },
  [Category.HIGH_CHAIR]: { label: 'High chair', icon: 'gear-high-chair' },
  [Category.CARRIER]: { label: 'Carrier', icon: 'gear-carrier' },
  [Category.BOUNCER]: { label: 'Bouncer', icon: 'gear-bouncer' },
  [Category.BATH]: { label: 'Bath', icon: 'gear-bath' },
  [Category.MONITOR]: { label: 'Monitor', icon: 'gear-monitor' },
  [Category.GATE]: { label: 'Safety gate', icon: 'gear-gate' },
  [Category.FEEDING]: { label: 'Feeding', icon: 'gear-bottle' },
  [Category.TOY]: { label: 'Toy', icon: 'extension-puzzle-outline' },
  [Category.RIDE_ON]: { label: 'Ride-on', icon: 'bicycle-outline' },
  [Category.WALKER]: { label: 'Walker', icon: 'footsteps-outline' },
  [Category.OTHER]: { label: 'Other', icon: 'cube-outline' },
};

export const ageBands = {
  [AgeBand.MONTHS_0_6]: { label: '0–6 m', from: '0 m', to: '6 m' },
  [AgeBand.MONTHS_6_12]: { label: '6–12 m', from: '6 m', to: '12 m' },
  [AgeBand.YEARS_1_3]: { label: '1–3 y', from: '1 y', to: '3 y' },
  [AgeBand.YEARS_3_5]: { label: '3–5 y', from: '3 y', to: '5 y' },
  [AgeBand.YEARS_5_UP]: { label: '5+', from: '5 y', to: '5+ y' },
};

export const tags = {
  [Tag.SLEEP]: { label: 'Sleep', icon: 'moon-outline' },
  [Tag.TRAVEL]: { label: 'Travel', icon: 'airplane-outline' },
  [Tag.FEEDING]: { label: 'Feeding', icon: 'restaurant-outline' },
  [Tag.BATHING]: { label: 'Bathing', icon: 'water-outline' },
  [Tag.PLAY]: { label: 'Play', icon: 'balloon-outline' },
  [Tag.SAFETY]: { label: 'Safety', icon: 'shield-checkmark-outline' },
  [Tag.MOBILITY]: { label: 'Mobility', icon: 'walk-outline' },
};

export const conditionGrades = {
  [ConditionGrade.LIKE_NEW]: { label: 'Like new' },
  [ConditionGrade.VERY_GOOD]: { label: 'Very good' },
  [ConditionGrade.GOOD]: { label: 'Good' },
};

export const orderStatuses = {
  [OrderStatus.REQUESTED]: { label: 'Requested', tone: 'waiting' },
  [OrderStatus.ACCEPTED]: { label: 'Accepted', tone: 'good' },
  [OrderStatus.ACTIVE]: { label: 'Active', tone: 'info' },
  [OrderStatus.RETURNED]: { label: 'Returned', tone: 'info' },
  [OrderStatus.COMPLETED]: { label: 'Completed', tone: 'good' },
  [OrderStatus.REJECTED]: { label: 'Rejected', tone: 'bad' },
  [OrderStatus.EXPIRED]: { label: 'Expired', tone: 'neutral' },
  [OrderStatus.CANCELLED]: { label: 'Cancelled', tone: 'neutral' },
};

export const itemStatuses = {
  [ItemStatus.DRAFT]: { label: 'Draft', tone: 'waiting' },
  [ItemStatus.ACTIVE]: { label: 'Listed', tone: 'good' },
  [ItemStatus.PAUSED]: { label: 'Paused', tone: 'neutral' },
  [ItemStatus.SOLD]: { label: 'Sold', tone: 'info' },
  [ItemStatus.DELETED]: { label: 'Deleted', tone: 'neutral' },
};

export const rejectReasons = {
  [RejectReason.DATES]: {
    label: 'The dates do not work',
    icon: 'calendar-outline',
  },
  [RejectReason.NOT_READY]: {
    label: 'The gear is not ready',
    icon: 'construct-outline',
  },
  [RejectReason.TOO_FAR]: { label: 'Too far to deliver', icon: 'car-outline' },
  [RejectReason.OTHER]: {
    label: 'Another reason',
    icon: 'ellipsis-horizontal',
  },
};

export const pickupWindows = {
  [PickupWindow.ANY]: { label: 'Any time' },
  [PickupWindow.MORNING]: { label: 'Morning' },
  [PickupWindow.AFTERNOON]: { label: 'Afternoon' },
  [PickupWindow.EVENING]: { label: 'Evening' },
};

export function toOptions(table) {
  return Object.entries(table).map(([value, { label, icon }]) => ({
    value,
    label,
    icon,
  }));
}

export function formatAgeRange(youngest, oldest) {
  if (!oldest || oldest === youngest) return ageBands[youngest].label;
  const [from, fromUnit] = ageBands[youngest].from.split(' ');
  const { to } = ageBands[oldest];
  return from === '0' || to.endsWith(fromUnit)
    ? `${from}–${to}`
    : `${from} ${fromUnit} – ${to}`;
}
