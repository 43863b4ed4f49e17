// Written by `npm run api:generate` from the backend. Do not edit.

export const Actor = {
  CUSTOMER: 'customer',
  PROVIDER: 'provider',
  SYSTEM: 'system',
  ADMIN: 'admin',
};

export const AgeBand = {
  MONTHS_0_6: '0-6m',
  MONTHS_6_12: '6-12m',
  YEARS_1_3: '1-3y',
  YEARS_3_5: '3-5y',
  YEARS_5_UP: '5+',
};

export const BlockReason = {
  OWNER: 'owner',
  ORDER: 'order',
  TRIAL: 'trial',
  TURNAROUND: 'turnaround',
};

export const CandidateAction = {
  JOURNAL: 'journal',
  KEEP: 'keep',
  EXTEND: 'extend',
  TURN_DOWN: 'turn_down',
  RENT_OR_BUY: 'rent_or_buy',
  SHARE_VERDICT: 'share_verdict',
};

export const CandidateStage = {
  REQUESTED: 'requested',
  UPCOMING: 'upcoming',
  TRYING: 'trying',
  RETURNED: 'returned',
  KEPT: 'kept',
  FELL_THROUGH: 'fell_through',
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

export const CostOption = { RENT: 'rent', KEEP: 'keep', BUY_NEW: 'buy_new' };

export const ItemStatus = {
  DRAFT: 'draft',
  ACTIVE: 'active',
  PAUSED: 'paused',
  SOLD: 'sold',
  DELETED: 'deleted',
};

export const LinkType = {
  ORDER: 'order',
  CONVERSATION: 'conversation',
  TRIAL: 'trial',
};

export const NextStep = {
  PAYMENT: 'payment',
  CARD: 'card',
  ANSWER: 'answer',
  CHANGE_ANSWER: 'change_answer',
  HANDOVER: 'handover',
  RETURN: 'return',
  OVERDUE: 'overdue',
  RETURN_CHECK: 'return_check',
  INSPECTION: 'inspection',
  CLAIM: 'claim',
  PROBLEM: 'problem',
  RATING: 'rating',
};

export const Obstacle = {
  REVERSED: 'reversed',
  TOO_LONG: 'too_long',
  TOO_SHORT: 'too_short',
  PAST: 'past',
  NOTICE: 'notice',
  TOO_FAR_AHEAD: 'too_far_ahead',
  TOO_LATE: 'too_late',
  AWAY: 'away',
  EXPIRY: 'expiry',
  OVERDUE: 'overdue',
  BOOKED: 'booked',
  TURNAROUND: 'turnaround',
  BLOCKED: 'blocked',
  RESERVED: 'reserved',
};

export const OrderAction = {
  ACCEPT: 'accept',
  REJECT: 'reject',
  CANCEL: 'cancel',
  REPLACE_CARD: 'replace_card',
  PROPOSE_CHANGE: 'propose_change',
  APPROVE_CHANGE: 'approve_change',
  DECLINE_CHANGE: 'decline_change',
  WITHDRAW_CHANGE: 'withdraw_change',
  END_EARLY: 'end_early',
  HANDOVER: 'handover',
  ADD_PHOTOS: 'add_photos',
  RETURN: 'return',
  REPORT_RETURN: 'report_return',
  DISPUTE_RETURN: 'dispute_return',
  WAIVE_OVERDUE: 'waive_overdue',
  KEEP: 'keep',
  PASS: 'pass',
  DAMAGE: 'damage',
  REPORT_LOST: 'report_lost',
  WITHDRAW_CLAIM: 'withdraw_claim',
  ANSWER_CLAIM: 'answer_claim',
  REPORT_PROBLEM: 'report_problem',
  WITHDRAW_PROBLEM: 'withdraw_problem',
  REFUND: 'refund',
  ASK_RELEASE: 'ask_release',
  RATE: 'rate',
};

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

export const PayoutStatus = {
  NOT_STARTED: 'not_started',
  PENDING: 'pending',
  READY: 'ready',
};

export const PhotoSize = { FULL: 'full', THUMB: 'thumb' };

export const PickupWindow = {
  ANY: 'any',
  MORNING: 'morning',
  AFTERNOON: 'afternoon',
  EVENING: 'evening',
};

export const ProblemReason = {
  NO_SHOW: 'no_show',
  UNSAFE: 'unsafe',
  WRONG_GEAR: 'wrong_gear',
  OTHER: 'other',
};

export const PushPlatform = { IOS: 'ios', ANDROID: 'android', WEB: 'web' };

export const RejectReason = {
  DATES: 'dates',
  NOT_READY: 'not_ready',
  TOO_FAR: 'too_far',
  OTHER: 'other',
};

export const Role = { CUSTOMER: 'customer', PROVIDER: 'provider' };

export const SearchSort = {
  DISTANCE: 'distance',
  PRICE: 'price',
  RATING: 'rating',
};

export const ServerMode = { SANDBOX: 'sandbox', LIVE: 'live' };

export const SpanKind = {
  BOOKED: 'booked',
  TURNAROUND: 'turnaround',
  BLOCKED: 'blocked',
  RESERVED: 'reserved',
  REQUESTED: 'requested',
};

export const StoreStatus = {
  DRAFT: 'draft',
  ACTIVE: 'active',
  PAUSED: 'paused',
  DELETED: 'deleted',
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

export const TrialDecision = {
  KEEP: 'keep',
  TRY_ANOTHER: 'try_another',
  BUY_NEW: 'buy_new',
  NOT_FOR_US: 'not_for_us',
};

export const TrialStep = {
  DECIDE: 'decide',
  SCORE: 'score',
  RETURN: 'return',
  PICK_UP: 'pick_up',
  WAIT: 'wait',
  WEIGH_UP: 'weigh_up',
  FIND: 'find',
};

export const Visibility = { PUBLIC: 'public', PRIVATE: 'private' };
