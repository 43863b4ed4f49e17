import {
  Actor,
  Category,
  NextStep,
  OrderAction,
  OrderStatus,
  PickupWindow,
  ProblemReason,
  RejectReason,
  Role,
} from '../rules/enums';
import { keepPrice } from './gear-schemas';
import {
  cents,
  day,
  flag,
  id,
  instant,
  listOf,
  named,
  number,
  object,
  oneOf,
  orNull,
  text,
  whole,
} from './shapes';

const actor = oneOf(Actor);
const evidence = { note: text, photos: listOf(text) };
const customer = { id, displayName: text, photoUrl: orNull(text) };

const rental = {
  'start end': day,
  days: whole,
  'currency timeZone handoverTime': text,
  'rentalCents deliveryCents serviceFeeCents totalCents depositCents': cents,
  'startsAt cancelBy': instant,
};

const line = {
  itemId: id,
  'title photoUrl conditions': text,
  'pricePerDayCents depositCents rentCents': cents,
  newPriceCents: orNull(cents),
};

const purchase = {
  ...keepPrice,
  'retainedRentCents overdueRentCents overdueCents chargeCents refundCents depositCents':
    cents,
};

export const keepOffer = orNull(object({ ...purchase, 'blocked?': flag }));

const summary = {
  'id customerId storeId paymentIntentId': id,
  itemIds: listOf(id),
  role: oneOf(Role),
  status: oneOf(OrderStatus),
  actions: {
    ...listOf(oneOf(OrderAction)),
    description: 'What the caller may do now.',
  },
  ...rental,
  today: day,
  'trial delivered': flag,
  note: text,
  pickupWindow: oneOf(PickupWindow),
  'saleCents earningsCents?': cents,
  depositHoldId: orNull(text),
  'createdAt updatedAt expiresAt': instant,
  closedAt: orNull(instant),
  returnedOn: orNull(day),
  cancelledBy: orNull(actor),
  store: object({ id, name: text }),
  customer: object(customer),
  items: listOf(named('OrderItem')),
  money: object({
    'authorisedCents chargedCents refundedCents heldCents owedCents paidOutCents?':
      cents,
    heldUntil: orNull(instant),
    'cardNeeded settling': flag,
  }),
  next: orNull(object({ step: oneOf(NextStep), actor, by: orNull(instant) })),
  overdue: orNull(object({ days: whole, cents, waived: flag })),
  change: orNull(
    object({
      'start end': day,
      by: actor,
      expiresAt: instant,
      isOffer: flag,
      differenceCents: whole,
      totalCents: cents,
    }),
  ),
  rejection: orNull(
    object({
      reason: oneOf(RejectReason),
      message: orNull(text),
      automatic: flag,
    }),
  ),
  problem: orNull(
    object({
      reason: oneOf(ProblemReason),
      ...evidence,
      by: actor,
      at: instant,
    }),
  ),
  returnReport: orNull(object({ day, at: instant, disputed: flag })),
  claim: orNull(
    object({
      id,
      status: oneOf(['open', 'resolved']),
      ...evidence,
      claimCents: cents,
      awardCents: orNull(cents),
      answer: orNull(object(evidence)),
      'lost withdrawn': flag,
      createdAt: instant,
    }),
  ),
};

const request = {
  gearOverdue: flag,
  customer: object({
    ...customer,
    memberSince: instant,
    completedRentals: whole,
  }),
  delivery: {
    ...orNull(object({ 'address?': text, 'lat? lng? distanceKm?': number })),
    description: 'Until it accepts, the provider sees only the distance.',
  },
  rivals: listOf(
    object({
      id,
      customerName: text,
      'start end': day,
      earningsCents: cents,
      titles: listOf(text),
    }),
  ),
};

export const orderSchemas = {
  Quote: object({
    quoteId: text,
    ...rental,
    savingCents: cents,
    freeExtraDays: whole,
    cancellable: flag,
    deliveryOffer: orNull(object({ feeCents: cents, radiusKm: whole })),
    store: object({ id, name: text, 'publicLat publicLng': number }),
    items: listOf(
      object({
        ...line,
        mix: object({ 'months weeks days': whole }),
        keep: orNull(object({ ...keepPrice, blocked: flag })),
      }),
    ),
  }),
  OrderItem: object({
    ...line,
    category: oneOf(Category),
    'brand model': orNull(text),
    'pricePerWeekCents pricePerMonthCents salePriceCents': orNull(cents),
    'deliveryFeeCents overdueCents': cents,
    'minDays creditDays turnaroundDays': whole,
    'reserved passed': flag,
    keep: keepOffer,
    kept: orNull(object({ ...purchase, at: instant })),
  }),
  OrderSummary: object(summary),
  OrderRequest: object({ ...summary, ...request }),
  Order: object({
    ...summary,
    ...request,
    store: object({ id, 'name city': text, 'publicLat publicLng': number }),
    pickup: {
      ...orNull(object({ address: text, 'lat lng': number })),
      description: 'From acceptance until completion.',
    },
    timeline: listOf(
      object({
        seq: whole,
        'kind text': text,
        actor,
        ...evidence,
        note: orNull(text),
        at: instant,
      }),
    ),
    'cancelRefundCents refundableCents': orNull(cents),
    earliestEnd: orNull(day),
    review: orNull(object({ stars: whole, comment: text })),
  }),
};
