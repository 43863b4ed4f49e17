import { useEffect, useEffectEvent } from 'react';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../api/notifications';
import { PagedList, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { useNow } from '../../state/serverClock';
import { NotificationCard } from './components/NotificationCard';

export default function NotificationsScreen() {
  const notifications = useNotifications();
  const unread = useUnreadCount();
  const markRead = useMarkNotificationsRead();
  const now = useNow();

  // On leaving, so that the new ones stand out for as long as they are being read.
  const onLeave = useEffectEvent(() => unread > 0 && markRead.mutate());
  useEffect(() => () => void onLeave(), []);

  return (
    <Screen
      title="Notifications"
      subtitle={unread > 0 && `${unread} new`}
      scroll={false}
      padded={false}
    >
      <PagedList
        query={notifications}
        gap={2}
        extraData={now}
        renderItem={({ item }) => (
          <NotificationCard notification={item} now={now} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="Answers to your requests, reminders and receipts will appear here."
          />
        }
      />
    </Screen>
  );
}
