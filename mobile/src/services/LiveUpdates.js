import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { notificationsKey } from '../api/notifications';
import { queryClient } from '../api/queryClient';
import { socket, useSocketEvent } from '../api/socket';
import { useOnline } from '../state/network';
import { useSession } from '../state/session';
import { PushService } from './PushService';

const subscribeToFocus = (listener) => focusManager.subscribe(listener);
const isFocused = () => focusManager.isFocused();

function receive(notification) {
  queryClient.invalidateQueries({ queryKey: notificationsKey });
  if (notification.banner) PushService.show(notification);
}

/** Keeps the socket open while the app is online and in front, and shows its banners. */
export function LiveUpdates() {
  const token = useSession((state) => state.token);
  const online = useOnline();
  const inFront = useSyncExternalStore(subscribeToFocus, isFocused);

  // A phone may cut a background socket without a word, so it is opened afresh on return.
  useEffect(() => {
    if (!token || !online || !inFront) return undefined;
    socket.connect(token);
    return socket.disconnect;
  }, [token, online, inFront]);

  useEffect(() => PushService.onMessage(receive), []);

  useSocketEvent('ready', () => {
    // Whatever changed while there was no connection.
    queryClient.invalidateQueries({}, { cancelRefetch: false });
    // The next connection registers again, so a failure needs no report.
    PushService.register().catch(() => {});
  });

  // The socket was refused; a call tells whether that is because the session has ended.
  useSocketEvent('error', (problem) => {
    if (problem.status === 401)
      queryClient.invalidateQueries({ queryKey: notificationsKey });
  });

  return null;
}
