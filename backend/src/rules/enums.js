/** Youngest first: an item matches every band between its first and its last. */
export const AgeBand = {
  MONTHS_0_6: '0-6m',
  MONTHS_6_12: '6-12m',
  YEARS_1_3: '1-3y',
  YEARS_3_5: '3-5y',
  YEARS_5_UP: '5+',
};

export const Tag = {
  SLEEP: 'sleep',
  TRAVEL: 'travel',
  FEEDING: 'feeding',
  BATHING: 'bathing',
  PLAY: 'play',
  SAFETY: 'safety',
  MOBILITY: 'mobility',
};

export const Category = {
  COT: 'cot',
  STROLLER: 'stroller',
  CAR_SEAT: 'car_seat',
  HIGH_CHAIR: 'high_chair',
  CARRIER: 'carrier',
  BOUNCER: 'bouncer',
  BATH: 'bath',
  MONITOR: 'monitor',
  GATE: 'gate',
  FEEDING: 'feeding',
  TOY: 'toy',
  RIDE_ON: 'ride_on',
  WALKER: 'walker',
  OTHER: 'other',
};

export const ConditionGrade = {
  LIKE_NEW: 'like_new',
  VERY_GOOD: 'very_good',
  GOOD: 'good',
};

export const Role = { CUSTOMER: 'customer', PROVIDER: 'provider' };

export const Actor = { ...Role, SYSTEM: 'system', ADMIN: 'admin' };

export const StoreStatus = {
  DRAFT: 'draft',
  ACTIVE: 'active',
  PAUSED: 'paused',
  DELETED: 'deleted',
};

export const ItemStatus = {
  DRAFT: 'draft',
  ACTIVE: 'active',
  PAUSED: 'paused',
  SOLD: 'sold',
  DELETED: 'deleted',
};

export const BlockReason = { OWNER: 'owner', ORDER: 'order' };

export const OrderStatus = {
  REQUESTED: 'requested',
  ACCEPTED: 'accepted',
  ACTIVE: 'active',
  RETURNED: 'returned',
  COMPLETED: 'completed',
  REJECTED: 'rejected',
  EXPIRED: 'expired',
  CANCELLED: 'cancelled',
};

export const OrderTab = {
  UPCOMING: 'upcoming',
  ACTIVE: 'active',
  PAST: 'past',
};

export const RejectReason = {
  DATES: 'dates',
  NOT_READY: 'not_ready',
  TOO_FAR: 'too_far',
  OTHER: 'other',
};

export const PickupWindow = {
  ANY: 'any',
  MORNING: 'morning',
  AFTERNOON: 'afternoon',
  EVENING: 'evening',
};

export const LinkType = {
  ORDER: 'order',
  CONVERSATION: 'conversation',
  TRIAL: 'trial',
};

export const ServerMode = { SANDBOX: 'sandbox', LIVE: 'live' };
