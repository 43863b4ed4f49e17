import { useJournalQueue } from '../../state/journalQueue';
import { plural } from '../../utils/text';
import { Notice } from '../ui';

/** Says that a screen's figures leave out what has not reached the server. */
export function UnsentNotice({ trialId }) {
  const count = useJournalQueue(
    ({ entries }) =>
      entries.filter((entry) => entry.trialId === trialId).length,
  );
  if (count === 0) return null;
  return (
    <Notice tone="waiting" icon="cloud-upload-outline">
      {`${plural(count, 'journal entry', 'journal entries')} saved on this device will count here once synced.`}
    </Notice>
  );
}
