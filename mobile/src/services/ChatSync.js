import { useEffect } from 'react';
import { storeMessage } from '../api/chat';
import { useSocketEvent } from '../api/socket';
import {
  dropMessage,
  nextMessage,
  noteFailure,
  transmit,
  useChatQueue,
} from '../state/chatQueue';
import { useOnline } from '../state/network';

const RESEND_MS = 5000;

/** Sends queued messages and takes in new ones, on whichever screen the app is. */
export function ChatSync() {
  const online = useOnline();
  const next = useChatQueue(nextMessage);

  useEffect(() => {
    if (!online || !next) return undefined;
    transmit(next);
    const timer = setInterval(transmit, RESEND_MS, next);
    return () => clearInterval(timer);
  }, [online, next]);

  useSocketEvent('ready', () => next && transmit(next));
  useSocketEvent('message', storeMessage);
  useSocketEvent('ack', (message) => {
    storeMessage(message);
    dropMessage(message.clientId);
  });
  useSocketEvent('error', (problem) => noteFailure(problem.clientId, problem));
  return null;
}
