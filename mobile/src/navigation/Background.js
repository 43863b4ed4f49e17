import { useEffect, useState } from 'react';
import { queryClient } from '../api/queryClient';
import { preloadScreen } from './lazyScreen';
import { afterStart, background, screens, tabs } from './registry';

const LULL_MS = 250;
const LONGEST_WAIT_MS = 3000;

/** Calls back once the first screen has its code and its answers, or is slow to get them. */
function whenSettled(callback) {
  const limit = setTimeout(callback, LONGEST_WAIT_MS);
  let lull;
  function awaitLull() {
    clearTimeout(lull);
    if (queryClient.isFetching() === 0) lull = setTimeout(callback, LULL_MS);
  }
  const unsubscribe = queryClient.getQueryCache().subscribe(awaitLull);
  awaitLull();
  return () => {
    unsubscribe();
    clearTimeout(limit);
    clearTimeout(lull);
  };
}

// One by one, so that every screen opens once the network has gone.
async function preloadScreens() {
  for (const route of [...tabs, ...screens]) await preloadScreen(route);
}

/** The work that belongs to no screen. What can wait lets the first screen go first. */
export function Background() {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    if (!started) return whenSettled(() => setStarted(true));
    preloadScreens();
    return undefined;
  }, [started]);
  const workers = started ? [...background, ...afterStart] : background;
  return workers.map((Worker, index) => <Worker key={index} />);
}
