import { useEffect, useEffectEvent } from 'react';
import { apiUrl } from '../config';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const HANDSHAKE_MS = 15_000;

const listeners = new Map();
let connection = null;
let isReady = false;
let failures = 0;
let timer;

function disconnect() {
  clearTimeout(timer);
  isReady = false;
  if (!connection) return;
  connection.onopen = connection.onmessage = connection.onclose = null;
  connection.close();
  connection = null;
}

function retryLater(token) {
  disconnect();
  const delay = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
  // Spread out, so that a restarted server is not met by every phone at once.
  timer = setTimeout(connect, delay * (0.5 + Math.random() / 2), token);
}

function receive({ event, data }) {
  if (event === 'ready') {
    clearTimeout(timer);
    isReady = true;
    failures = 0;
  }
  listeners.get(event)?.forEach((listener) => listener(data));
}

function connect(token) {
  disconnect();
  connection = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
  timer = setTimeout(retryLater, HANDSHAKE_MS, token);
  connection.onopen = () =>
    connection.send(JSON.stringify({ event: 'auth', data: { token } }));
  connection.onmessage = (frame) => receive(JSON.parse(frame.data));
  // Every error is followed by a close, which retries.
  connection.onerror = () => {};
  connection.onclose = () => retryLater(token);
}

export const socket = {
  connect,
  disconnect,
  on(event, listener) {
    if (!listeners.has(event)) listeners.set(event, new Set());
    listeners.get(event).add(listener);
    return () => {
      listeners.get(event).delete(listener);
    };
  },
  /** False when there is no connection; `ready` announces the next one. */
  send(event, data) {
    if (isReady) connection.send(JSON.stringify({ event, data }));
    return isReady;
  },
};

export function useSocketEvent(event, listener) {
  const onEvent = useEffectEvent(listener);
  useEffect(() => socket.on(event, (data) => onEvent(data)), [event]);
}
