import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSearchPlace } from '../state/search';
import { api } from './client';
import { usePagedQuery } from './paging';

const NEARBY_KM = 25;
const FORGET_MS = 30_000;

const commaList = (values) => values.join(',') || undefined;

function toParams({ area, range, filters }) {
  return {
    lat: area.lat,
    lng: area.lng,
    radius: area.radiusKm,
    ...range,
    q: filters.words || undefined,
    categories: commaList(filters.categories),
    age: filters.age ?? undefined,
    tags: commaList(filters.tags),
    minPrice: filters.minPrice ?? undefined,
    maxPrice: filters.maxPrice ?? undefined,
    delivery: filters.delivery || undefined,
    keepable: filters.keepable || undefined,
    sort: filters.sort,
  };
}

/**
 * One request feeds the list and the map: `firstPage` also has `pins` and, when
 * empty, `hints`. Each search has its own key, so a late answer cannot replace a newer one.
 */
export function useStoreSearch(search, { persist }) {
  const params = { ...toParams(search), include: 'pins,hints' };
  return usePagedQuery({
    queryKey: ['search', 'stores', params],
    path: '/stores',
    params,
    placeholderData: keepPreviousData,
    // Earlier searches are large, and must not crowd orders out of the saved cache.
    gcTime: FORGET_MS,
    meta: { persist },
  });
}

/** A search result's items, each with what a tile needs of its store. */
export function gearOf({ items, ...store }) {
  return items.map((item) => ({ ...item, currency: store.currency, store }));
}

/** Other people's gear of a category that is free near a point, nearest first. */
export function useFreeGearNearby({
  category,
  near,
  start,
  end,
  keepable,
  exceptItemIds = [],
  enabled = true,
}) {
  const searchPlace = useSearchPlace();
  const point = near ?? searchPlace;
  const params = {
    lat: point?.lat,
    lng: point?.lng,
    radius: NEARBY_KM,
    categories: category,
    start,
    end,
    keepable,
    limit: 10,
  };
  return useQuery({
    queryKey: ['search', 'nearby', params],
    queryFn: ({ signal }) => api.get('/stores', params, { signal }),
    enabled: enabled && Boolean(point),
    select: ({ results }) =>
      results
        .filter((store) => !store.isOwn)
        .flatMap(gearOf)
        .filter((item) => !exceptItemIds.includes(item.id)),
  });
}
