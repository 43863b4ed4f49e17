import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

const KEEP_MS = 14 * 24 * 60 * 60 * 1000;
// Raise this when an answer's shape changes, so that old caches are dropped.
const CACHE_FORMAT = '1';
// Android cannot read back a stored value over 2 MB, and a character can take three bytes.
const MAX_SAVED_CHARACTERS = 650_000;

// Saving blocks the screen, and every saved page is fetched again at the next start.
const MAX_SAVED_PAGES = 2;

export const meKey = ['me'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEEP_MS,
      // A refusal would only repeat, and after a timeout the user has waited long enough.
      retry: (failures, error) =>
        failures < 1 && error.unanswered && error.code !== 'timeout',
    },
    // Writes fail at once when offline; nothing is sent later behind the user's back.
    mutations: { networkMode: 'always' },
  },
});

const withFirstPages = (data) =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_SAVED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_SAVED_PAGES),
      }
    : data;

function serializeNewest(saved) {
  let room = MAX_SAVED_CHARACTERS;
  const queries = [...saved.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: withFirstPages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

/** Restores an account's cache and keeps saving it. Resolves to a function that erases it. */
export async function persistQueries(storage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queries',
    serialize: serializeNewest,
  });
  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEEP_MS,
    buster: CACHE_FORMAT,
    dehydrateOptions: {
      // Also after a failed refresh: that is when the saved answer matters most.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
  // An unreadable cache has been discarded by now, and the server fills a new one.
  await restored.catch(() => {});
  return () => {
    stopSaving();
    queryClient.clear();
    return persister.removeClient();
  };
}
