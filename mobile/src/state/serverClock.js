import { useEffect, useState } from 'react';
import { create } from 'zustand';

const TICK_MS = 30_000;
// Below this, a difference is network delay and not worth a render.
const TOLERANCE_MS = 5_000;

const clock = create(() => ({ offset: 0 }));

export function noteServerTime(instant) {
  const offset = Date.parse(instant) - Date.now();
  if (Math.abs(offset - clock.getState().offset) > TOLERANCE_MS)
    clock.setState({ offset });
}

/** The marketplace's time, which a wrong phone clock does not change. */
export const serverNow = () => new Date(Date.now() + clock.getState().offset);

export function useNow() {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = clock.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
