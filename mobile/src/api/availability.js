import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { usePagedQuery } from './paging';
import { useWrite } from './writes';

/** The days on which all of these items can be rented together. */
export function useAvailability(itemIds, options) {
  return useQuery({
    queryKey: ['availability', 'items', itemIds],
    queryFn: () => api.get('/availability', { itemIds: itemIds.join(',') }),
    ...options,
  });
}

/** The days to which an order could be moved. */
export function useOrderAvailability(orderId) {
  return useQuery({
    queryKey: ['availability', 'order', orderId],
    queryFn: () => api.get(`/orders/${orderId}/availability`),
  });
}

export const useSchedule = (from, options) =>
  usePagedQuery({
    queryKey: ['schedule', 'store', from],
    path: '/schedule',
    params: { from },
    ...options,
  });

export function useItemSchedule(itemId) {
  return useQuery({
    queryKey: ['schedule', 'item', itemId],
    queryFn: () => api.get(`/items/${itemId}/schedule`),
  });
}

function useDaysWrite(path) {
  return useWrite({
    mutationFn: (range) => api.post(path, range),
    invalidates: [['schedule'], ['availability'], ['orders'], ['items']],
  });
}

export const useBlockDays = (itemId) => useDaysWrite(`/items/${itemId}/block`);

export const useUnblockDays = (itemId) =>
  useDaysWrite(`/items/${itemId}/unblock`);

export const fetchCalendarFile = (orderId) =>
  api.get(`/orders/${orderId}/calendar.ics`, undefined, {
    responseType: 'text',
  });
