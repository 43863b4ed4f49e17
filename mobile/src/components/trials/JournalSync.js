import { useEffect } from 'react';
import { useTrialsSavedForOffline } from '../../api/trials';
import { syncJournal, useJournalQueue } from '../../state/journalQueue';
import { useOnline } from '../../state/network';

const RETRY_MS = 10_000;

/** Keeps journals usable offline, and sends what was written, on whichever screen the app is. */
export function JournalSync() {
  useTrialsSavedForOffline();
  const online = useOnline();
  const isWaiting = useJournalQueue(({ entries }) =>
    entries.some((entry) => !entry.refusal),
  );

  useEffect(() => {
    if (!online || !isWaiting) return undefined;
    syncJournal();
    const timer = setInterval(syncJournal, RETRY_MS);
    return () => clearInterval(timer);
  }, [online, isWaiting]);

  return null;
}
