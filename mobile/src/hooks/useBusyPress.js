import { useRef, useState } from 'react';
import { toastFailure } from '../state/toasts';

/** Runs a handler that may be async: one run at a time, and a failure is shown. */
export function useBusyPress(handler) {
  const [busy, setBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const running = useRef(false);

  async function press() {
    if (running.current) return;
    const outcome = handler?.();
    if (!outcome?.then) return;
    running.current = true;
    setBusy(true);
    try {
      await outcome;
    } catch (error) {
      toastFailure(error, press);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [press, busy];
}
