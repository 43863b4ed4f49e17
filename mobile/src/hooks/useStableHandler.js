import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the newest `handler`, so that what receives it is not redrawn. */
export function useStableHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
