import { useQuery } from '@tanstack/react-query';
import { PayoutStatus } from '../generated/enums';
import { openPage } from '../services/links';
import { api } from './client';
import { meKey, queryClient } from './queryClient';
import { postOnce, useWrite } from './writes';

const PAYOUT_POLL_MS = 2000;

const myStoreKey = ['stores', 'mine'];

const storeWrite = {
  onSuccess: (store) => queryClient.setQueryData(myStoreKey, store),
  invalidates: [
    ['stores'],
    ['items'],
    ['search'],
    ['availability'],
    ['schedule'],
    meKey,
  ],
};

export function useStore(storeId) {
  return useQuery({
    queryKey: ['stores', storeId],
    queryFn: ({ signal }) =>
      api.get(`/stores/${storeId}`, undefined, { signal }),
    enabled: Boolean(storeId),
  });
}

async function fetchMyStore() {
  try {
    return await api.get('/me/store');
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

/** `data` is null for someone with no store. Payout setup ends outside the app, hence `watchPayouts`. */
export function useMyStore({ watchPayouts = false } = {}) {
  return useQuery({
    queryKey: myStoreKey,
    queryFn: fetchMyStore,
    refetchInterval: ({ state }) =>
      watchPayouts &&
      state.data?.payoutStatus === PayoutStatus.PENDING &&
      PAYOUT_POLL_MS,
  });
}

export const useCreateStore = () =>
  useWrite({
    ...storeWrite,
    mutationFn: (fields) => postOnce('/stores', fields),
  });

export const useUpdateStore = () =>
  useWrite({
    ...storeWrite,
    mutationFn: ({ id, ...changes }) => api.patch(`/stores/${id}`, changes),
  });

/** Call it with the store's id. */
export const useOpenPayoutPage = () =>
  useWrite({
    async mutationFn(storeId) {
      const { url } = await api.post(`/stores/${storeId}/payout-link`);
      await openPage(url);
    },
    invalidates: [myStoreKey],
  });
