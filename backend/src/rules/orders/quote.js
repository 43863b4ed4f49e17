// What a basket costs and whether it can be booked.
import { NIL, v5 as nameBasedUuid } from 'uuid';
import { hasLaterOrder, nearestFreeRanges, obstaclesTo } from '../availability';
import { priceToKeep } from '../credit';
import { countDays } from '../days';
import { kmToStore } from '../distance';
import { ItemStatus, StoreStatus } from '../enums';
import { refusalFor } from '../obstacle-refusal';
import {
  cheapestMix,
  freeExtraDays,
  priceBasket,
  rentFor,
  sum,
} from '../prices';
import { conflict, forbidden, invalid, notFound } from '../problem';
import { cancellationDeadline, handoverOn } from './schedule';

const FROZEN_TERMS = [
  'title',
  'photoUrl',
  'pricePerDayCents',
  'pricePerWeekCents',
  'pricePerMonthCents',
  'depositCents',
  'deliveryFeeCents',
  'minDays',
  'conditions',
  'salePriceCents',
  'creditDays',
];
const COPIED_DETAILS = [
  'category',
  'brand',
  'model',
  'newPriceCents',
  'turnaroundDays',
];

const pick = (item, names) =>
  Object.fromEntries(names.map((name) => [name, item[name]]));

export const freezeLine = (item, range) => ({
  itemId: item.id,
  ...pick(item, [...FROZEN_TERMS, ...COPIED_DETAILS]),
  rentCents: rentFor(item, countDays(range)),
  discountCents: 0,
  overdueCents: 0,
  reserved: false,
  passed: false,
  kept: null,
});

function assertOnOffer({ store, items }, customerId) {
  if (store.ownerId === customerId) {
    throw forbidden(
      'This is your own store, so you cannot book it.',
      'own_store',
    );
  }
  const withdrawn = items.find((item) => item.status !== ItemStatus.ACTIVE);
  if ([ItemStatus.DRAFT, ItemStatus.DELETED].includes(withdrawn?.status))
    throw notFound('item');
  if (withdrawn || store.status !== StoreStatus.ACTIVE) {
    const { id: itemId, title } = withdrawn ?? items[0];
    throw conflict('item_unavailable', `${title} is not for rent just now.`, {
      itemId,
    });
  }
}

function assertDeliverable({ store, items }, destination) {
  const pickupOnly = items.find((item) => !item.deliveryOffered);
  if (pickupOnly)
    throw invalid({ delivery: `${pickupOnly.title} can only be picked up.` });
  const km = kmToStore(destination, store);
  if (km > store.deliveryRadiusKm) {
    throw invalid({
      delivery: `This pin is ${km.toFixed(1)} km away, and the store delivers within ${store.deliveryRadiusKm} km.`,
    });
  }
}

/** It changes whenever anything that the order would freeze does. */
function fingerprint({ store, items }, { start, end, delivery }) {
  const terms = items
    .map((item) =>
      JSON.stringify([item.id, FROZEN_TERMS.map((name) => item[name])]),
    )
    .sort();
  const { currency, timeZone, handoverTime } = store;
  const frozen = [
    terms,
    start,
    end,
    Boolean(delivery),
    currency,
    timeZone,
    handoverTime,
  ];
  return nameBasedUuid(JSON.stringify(frozen), NIL);
}

function quoteItem(item, basket) {
  const days = countDays(basket);
  const { cents: rentCents, ...mix } = cheapestMix(item, days);
  return {
    itemId: item.id,
    ...pick(item, [
      'title',
      'photoUrl',
      'conditions',
      'depositCents',
      'pricePerDayCents',
      'newPriceCents',
    ]),
    rentCents,
    mix,
    keep: item.salePriceCents
      ? {
          ...priceToKeep(item, rentCents, days),
          blocked: hasLaterOrder(item, basket.start),
        }
      : null,
  };
}

/** The quote for a basket, or a refusal that says why it cannot be booked. */
export function quoteBasket(gear, basket, customerId, now) {
  const { store, items } = gear;
  assertOnOffer(gear, customerId);
  const obstacles = obstaclesTo(gear, basket, now);
  if (obstacles.length > 0) {
    throw refusalFor(obstacles, items, nearestFreeRanges(gear, basket, now));
  }
  if (basket.delivery) assertDeliverable(gear, basket.delivery);

  const amounts = priceBasket(items, basket, Boolean(basket.delivery));
  const startsAt = handoverOn(store, basket.start);
  const cancelBy = cancellationDeadline(startsAt);
  return {
    quoteId: fingerprint(gear, basket),
    start: basket.start,
    end: basket.end,
    ...amounts,
    ...pick(store, ['currency', 'timeZone', 'handoverTime']),
    savingCents:
      sum(items, (item) => item.pricePerDayCents * amounts.days) -
      amounts.rentalCents,
    freeExtraDays: freeExtraDays(items, amounts.days),
    startsAt,
    cancelBy,
    cancellable: now <= cancelBy,
    deliveryOffer: items.every((item) => item.deliveryOffered)
      ? {
          feeCents: priceBasket(items, basket, true).deliveryCents,
          radiusKm: store.deliveryRadiusKm,
        }
      : null,
    store: pick(store, ['id', 'name', 'publicLat', 'publicLng']),
    items: items.map((item) => quoteItem(item, basket)),
  };
}
