import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { createAccountStore } from '../state/accountStore';
import { api } from './client';
import { usePagedQuery } from './paging';
import { queryClient } from './queryClient';
import { postOnce, useWrite } from './writes';

const invalidates = [
  ['items'],
  ['search'],
  ['availability'],
  ['schedule'],
  ['quote'],
];

const itemKey = (itemId) => ['items', itemId];

const itemQuery = (itemId) => ({
  queryKey: itemKey(itemId),
  queryFn: ({ signal }) => api.get(`/items/${itemId}`, undefined, { signal }),
  enabled: Boolean(itemId),
});

export const useItem = (itemId) => useQuery(itemQuery(itemId));

/** One query for each id, in the same order. */
export const useItems = (itemIds) =>
  useQueries({ queries: itemIds.map(itemQuery) });

/** With `start` and `end`, each item also has `free` and `price`. */
export function useStoreItems(storeId, params = {}) {
  return usePagedQuery({
    queryKey: ['items', 'of-store', storeId, params],
    path: `/stores/${storeId}/items`,
    params,
    enabled: Boolean(storeId),
  });
}

export function useMyItems({ sold }) {
  return usePagedQuery({
    queryKey: ['items', 'mine', { sold }],
    path: '/me/items',
    params: { sold },
  });
}

const NO_ATTEMPT = { first: null, id: null };
const attempt = createAccountStore('unanswered-item', () => NO_ATTEMPT);

/**
 * A second try can differ from the first, as when a photo has uploaded meanwhile. The
 * first may have arrived, so it is repeated as it was and the item is then changed.
 */
async function createItem(fields) {
  if (attempt.getState().first?.title !== fields.title)
    attempt.setState({ first: fields, id: null });
  const { first } = attempt.getState();
  let { id } = attempt.getState();
  try {
    let item = id ? null : await postOnce('/items', first);
    if (first !== fields) {
      id ??= item.id;
      attempt.setState({ id });
      item = await api.patch(`/items/${id}`, fields);
    }
    attempt.setState(NO_ATTEMPT);
    return item;
  } catch (error) {
    const mayExist = error.unanswered || (id && error.status !== 404);
    if (!mayExist) attempt.setState(NO_ATTEMPT);
    throw error;
  }
}

/** Creates the item, or with an `id` changes only the given fields. */
export const useSaveItem = () =>
  useWrite({
    mutationFn: ({ id, ...fields }) =>
      id ? api.patch(`/items/${id}`, fields) : createItem(fields),
    // The editor opens on the cached item, so that must not lag behind a save.
    onSuccess: (item) =>
      queryClient.setQueryData(
        itemKey(item.id),
        (cached) => cached && { ...cached, ...item },
      ),
    invalidates,
  });

export const useBlockNewItem = () =>
  useWrite({
    async mutationFn({ itemId, ranges }) {
      for (const range of ranges)
        await api.post(`/items/${itemId}/block`, range);
    },
    invalidates,
  });

export const useDeleteItem = () =>
  useWrite({
    mutationFn: (itemId) => api.delete(`/items/${itemId}`),
    invalidates,
  });

const whileTyping = {
  placeholderData: keepPreviousData,
  meta: { persist: false },
};

/** Brands that start with `q`, or with `brand` its models. */
export function useNameSuggestions({ q, brand }, enabled) {
  return useQuery({
    ...whileTyping,
    queryKey: ['brands', { q, brand }],
    queryFn: ({ signal }) => api.get('/brands', { q, brand }, { signal }),
    select: ({ results }) => results.map((entry) => entry.model ?? entry.brand),
    enabled,
  });
}

export function useSalePreview(terms) {
  return useQuery({
    ...whileTyping,
    queryKey: ['sale-preview', terms],
    queryFn: ({ signal }) => api.get('/items/sale-preview', terms, { signal }),
    enabled: terms.pricePerDayCents > 0 && terms.salePriceCents > 0,
  });
}
