import { PayoutStatus, StoreStatus } from '../rules/enums';

/** Lists what anyone may see, so that a new column stays private by default. */
export const publicStore = (store, viewerId) => ({
  id: store.id,
  name: store.name,
  bio: store.bio,
  depositPolicy: store.depositPolicy,
  city: store.city,
  country: store.country,
  publicLat: store.publicLat,
  publicLng: store.publicLng,
  currency: store.currency,
  timeZone: store.timeZone,
  noticeDays: store.noticeDays,
  handoverTime: store.handoverTime,
  deliveryRadiusKm: store.deliveryRadiusKm,
  status: store.status,
  ratingAvg: store.ratingAvg,
  ratingCount: store.ratingCount,
  createdAt: new Date(store.createdAt),
  isOwn: store.ownerId === viewerId,
});

function payoutStatusOf({ status, payoutAccountId }) {
  if (status !== StoreStatus.DRAFT) return PayoutStatus.READY;
  return payoutAccountId ? PayoutStatus.PENDING : PayoutStatus.NOT_STARTED;
}

export const ownStore = (store) => ({
  ...publicStore(store, store.ownerId),
  ownerId: store.ownerId,
  lat: store.lat,
  lng: store.lng,
  address: store.address,
  away: store.away,
  payoutStatus: payoutStatusOf(store),
});

/** A paused store stays visible, because its customers' orders lead to it. */
export const canSeeStore = (store, viewerId) =>
  store.status !== StoreStatus.DELETED &&
  (store.status !== StoreStatus.DRAFT || store.ownerId === viewerId);
