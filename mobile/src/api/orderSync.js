import { useEffect, useRef } from 'react';
import { OrderStatus, OrderTab, Role } from '../generated/enums';
import { useMe } from './me';
import { refreshOrders, saveForOffline, useOrders } from './orders';
import { useSocketEvent } from './socket';

// One acceptance sends a frame for each request that it displaces.
const BURST_MS = 80;

/** Keeps open screens in step with what the other side, or a deadline, has done. */
export function OrderUpdates() {
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);
  useSocketEvent('order', () => {
    timer.current ??= setTimeout(() => {
      timer.current = null;
      refreshOrders();
    }, BURST_MS);
  });
  return null;
}

function useSavedDetails(role, tab, enabled = true) {
  const orders = useOrders(role, tab, { enabled }).data?.results;
  useEffect(() => {
    orders
      ?.filter(({ status }) => status !== OrderStatus.REQUESTED)
      .forEach(saveForOffline);
  }, [orders]);
}

/** Saves booked orders ahead of time, so that an address can be read with no signal. */
export function OfflineOrders() {
  const hasStore = Boolean(useMe().data.storeId);
  useSavedDetails(Role.CUSTOMER, OrderTab.UPCOMING);
  useSavedDetails(Role.CUSTOMER, OrderTab.ACTIVE);
  useSavedDetails(Role.PROVIDER, OrderTab.UPCOMING, hasStore);
  useSavedDetails(Role.PROVIDER, OrderTab.ACTIVE, hasStore);
  return null;
}
