import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './client';
import { refreshOrders } from './orders';
import { usePagedQuery } from './paging';
import { queryClient } from './queryClient';
import { postOnce, useWrite } from './writes';

const query = (path, params) => ({
  queryKey: ['trials', path, params ?? null],
  queryFn: ({ signal }) => api.get(path, params, { signal }),
});

const trialPath = (trialId) => `/trials/${trialId}`;
const candidatePath = (trialId, candidateId) =>
  `/trials/${trialId}/candidates/${candidateId}`;

export const useTrials = () =>
  usePagedQuery({ queryKey: ['trials', 'list'], path: '/trials' });
export const useTrialCounts = () => useQuery(query('/trials/counts'));
export const useTrial = (trialId) => useQuery(query(trialPath(trialId)));
export const useComparison = (trialId) =>
  useQuery(query(`${trialPath(trialId)}/compare`));
export const useVerdicts = (itemId) =>
  useQuery(query(`/items/${itemId}/verdicts`));
export const useTrialOffer = (itemId) =>
  useQuery(query(`/items/${itemId}/trial-offer`));
export const useOrderTrials = (orderId) =>
  useQuery(query(`/orders/${orderId}/trials`));

export const useTrialOptions = (itemIds) =>
  useQuery(query('/trials/options', { itemIds: itemIds.join(',') }));

export const useRentOrBuy = (trialId, candidateId, months) =>
  useQuery({
    ...query(`${candidatePath(trialId, candidateId)}/rent-or-buy`, { months }),
    placeholderData: keepPreviousData,
  });

/** Saves the open trials on the device, so that their journals open with no signal. */
export function useTrialsSavedForOffline() {
  const { data, dataUpdatedAt } = useTrials();
  useEffect(() => {
    for (const { id, next, candidates } of data?.results ?? []) {
      if (!next || candidates.length === 0) continue;
      for (const path of [trialPath(id), `${trialPath(id)}/compare`]) {
        queryClient.prefetchQuery({ ...query(path), staleTime: Infinity });
      }
    }
  }, [data, dataUpdatedAt]);
}

/** Shows a write's answer at once, and refreshes what is derived from it. */
export async function storeTrial(trial) {
  const { queryKey } = query(trialPath(trial.id));
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, trial);
  queryClient.invalidateQueries({
    queryKey: ['trials'],
    predicate: (other) => other.queryKey[1] !== queryKey[1],
  });
  return trial;
}

export const sendJournalEntry = (trialId, candidateId, entry) =>
  api.post(`${candidatePath(trialId, candidateId)}/entries`, entry);

const useTrialWrite = (send, options) =>
  useWrite({
    mutationFn: async (input) => storeTrial(await send(input)),
    ...options,
  });

// A decision frees reserved days, and a refusal means that the order has moved on.
const TOUCHES_ORDERS = { onSettled: () => refreshOrders() };

export const useStartTrial = () =>
  useTrialWrite(({ trialId, ...input }) =>
    postOnce(trialId ? `${trialPath(trialId)}/candidates` : '/trials', input),
  );

export const useEditTrial = (trialId) =>
  useTrialWrite((changes) => api.patch(trialPath(trialId), changes));

export const useDecision = (trialId, candidateId) =>
  useTrialWrite(
    (decision) =>
      postOnce(`${candidatePath(trialId, candidateId)}/decision`, { decision }),
    TOUCHES_ORDERS,
  );

export const useTurnDownAll = (trialId) =>
  useTrialWrite(
    () => postOnce(`${trialPath(trialId)}/turn-down`),
    TOUCHES_ORDERS,
  );

export const useRemoveNote = (trialId, candidateId) =>
  useTrialWrite((entryId) =>
    api.delete(`${candidatePath(trialId, candidateId)}/entries/${entryId}`),
  );

export const useShareVerdict = (trialId, candidateId) =>
  useTrialWrite((verdict) =>
    api.put(`${candidatePath(trialId, candidateId)}/verdict`, verdict),
  );

export const useWithdrawVerdict = (trialId, candidateId) =>
  useTrialWrite(() =>
    api.delete(`${candidatePath(trialId, candidateId)}/verdict`),
  );
