import {
  AgeBand,
  Category,
  ConditionGrade,
  ItemStatus,
  PayoutStatus,
  StoreStatus,
  Tag,
} from '../rules/enums';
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

const pin = {
  id,
  name: text,
  'publicLat publicLng ratingAvg': number,
  ratingCount: whole,
  isOwn: flag,
};

const store = {
  ...pin,
  'bio depositPolicy city country currency timeZone handoverTime': text,
  'noticeDays deliveryRadiusKm': whole,
  status: oneOf(StoreStatus),
  createdAt: instant,
};

export const keepPrice = { 'salePriceCents creditCents keepCents': cents };

const item = {
  'id storeId': id,
  status: oneOf(ItemStatus),
  createdAt: instant,
  'title description conditions currency': text,
  photos: listOf(text),
  category: oneOf(Category),
  'brand model': orNull(text),
  conditionGrade: orNull(oneOf(ConditionGrade)),
  weightLimitKg: orNull(number),
  ageBand: oneOf(AgeBand),
  oldestAgeBand: orNull(oneOf(AgeBand)),
  tags: listOf(oneOf(Tag)),
  'pendingPhotos minDays turnaroundDays creditDays': whole,
  'pricePerDayCents depositCents deliveryFeeCents': cents,
  'pricePerWeekCents pricePerMonthCents salePriceCents newPriceCents':
    orNull(cents),
  'deliveryOffered safetyConfirmed noCrashConfirmed': flag,
  expiresOn: orNull(day),
  trialOffer: orNull(object({ days: whole, rentCents: cents, ...keepPrice })),
};

export const gearSchemas = {
  City: object({ 'name region country': text, 'lat lng': number }),
  Store: object(store),
  StoreProfile: object({
    ...store,
    owner: object({ displayName: text, photoUrl: orNull(text) }),
    answers: orNull(
      object({ 'requests ratePercent': whole, typicalMinutes: orNull(whole) }),
    ),
  }),
  OwnStore: object({
    ...store,
    ownerId: id,
    'lat lng': number,
    address: text,
    away: listOf(object({ 'start end': day })),
    payoutStatus: oneOf(PayoutStatus),
  }),
  StorePin: object(pin),
  FoundStore: object({
    ...pin,
    'city currency': text,
    distanceKm: number,
    matchCount: whole,
    items: listOf(
      object({
        id,
        'title photoUrl': text,
        category: oneOf(Category),
        'brand model': orNull(text),
        pricePerDayCents: cents,
        totalCents: orNull(cents),
        keepable: flag,
      }),
    ),
    'basket?': object({
      itemIds: listOf(id),
      pricePerDayCents: cents,
      totalCents: orNull(cents),
      missing: listOf(oneOf(Category)),
    }),
  }),
  Item: object(item),
  ItemWithStore: object({ ...item, store: named('Store') }),
  PricedItem: object({
    ...item,
    free: orNull(flag),
    price: orNull(
      object({
        days: whole,
        'rentalCents deliveryCents? serviceFeeCents totalCents depositCents':
          cents,
      }),
    ),
  }),
};
