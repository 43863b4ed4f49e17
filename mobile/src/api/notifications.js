import { api } from './client';
import { usePagedQuery } from './paging';
import { useWrite } from './writes';

export const notificationsKey = ['notifications'];

export const useNotifications = () =>
  usePagedQuery({ queryKey: notificationsKey, path: '/notifications' });

export const useUnreadCount = () =>
  useNotifications().data?.firstPage.unreadCount ?? 0;

export function useMarkNotificationsRead() {
  return useWrite({
    mutationFn: () => api.post('/notifications/read'),
    invalidates: [notificationsKey],
  });
}
