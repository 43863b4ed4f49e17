import { onlineManager } from '@tanstack/react-query';
import { uploadPhoto } from '../api/media';
import { sendJournalEntry, storeTrial } from '../api/trials';
import { heldUri } from '../services/heldPhotos';
import { newId } from '../utils/ids';
import { createAccountStore } from './accountStore';
import { serverNow } from './serverClock';

// Refusals that say nothing about the entry itself.
const PASSING_STATUSES = [401, 429];

/** Journal entries that the server has not confirmed, oldest first. */
export const useJournalQueue = createAccountStore('journal-queue', () => ({
  entries: [],
}));

const queued = () => useJournalQueue.getState().entries;
const find = (id) => queued().find((entry) => entry.id === id);

function change(id, changes) {
  useJournalQueue.setState({
    entries: queued().map((entry) =>
      entry.id === id ? { ...entry, ...changes } : entry,
    ),
  });
}

export function dropEntry(id) {
  useJournalQueue.setState({
    entries: queued().filter((entry) => entry.id !== id),
  });
}

/** `after` is when the score that this one replaces was written: a slow clock must not lose to it. */
export function writeEntry({ after, ...entry }) {
  const writtenAt = new Date(
    Math.max(serverNow().getTime(), after ? Date.parse(after) + 1 : 0),
  ).toISOString();
  useJournalQueue.setState({
    entries: [...queued(), { id: newId(), writtenAt, photos: [], ...entry }],
  });
  syncJournal();
}

/** Its photos go up again, as the server removes uploads that stay unused for long. */
export function retryEntry(id) {
  const photos = find(id)?.photos.map(({ url: _url, ...held }) => held);
  change(id, { refusal: null, photos });
  return syncJournal();
}

/** One request at a time, so that an entry that is gone after a sign-out is sent no further. */
async function advance({
  trialId,
  candidateId,
  refusal: _refusal,
  photos,
  ...entry
}) {
  const unsent = photos.find((photo) => !photo.url);
  if (unsent) {
    const url = await uploadPhoto(heldUri(unsent), { isPrivate: true });
    change(entry.id, {
      photos: photos.map((photo) =>
        photo === unsent ? { ...photo, url } : photo,
      ),
    });
    return;
  }
  const trial = await sendJournalEntry(trialId, candidateId, {
    ...entry,
    photos: photos.map(({ url }) => url),
  });
  if (find(entry.id)) await storeTrial(trial);
  dropEntry(entry.id);
}

// On a weak signal, photos must not hold up the scores behind them.
function nextEntry() {
  const waiting = queued().filter((entry) => !entry.refusal);
  return waiting.find((entry) => entry.photos.length === 0) ?? waiting[0];
}

let isSyncing = false;

export async function syncJournal() {
  if (isSyncing) return;
  isSyncing = true;
  for (
    let entry = nextEntry();
    entry && onlineManager.isOnline();
    entry = nextEntry()
  ) {
    try {
      await advance(entry);
    } catch (error) {
      if (error.unanswered || PASSING_STATUSES.includes(error.status)) break;
      change(entry.id, { refusal: error.message });
    }
  }
  isSyncing = false;
}
