import { StoreStatus } from '../rules/enums';
import { forbidden, notFound } from '../rules/problem';

export function assertOwner(store, userId) {
  if (!store || store.status === StoreStatus.DELETED) throw notFound('store');
  if (store.ownerId !== userId)
    throw forbidden('This store belongs to someone else.');
}
