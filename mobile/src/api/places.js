import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Limits } from '../generated/limits';
import { api } from './client';
import { queryClient } from './queryClient';

// The city list changes only with a new server, and is not worth the room on the device.
const UNCHANGING = {
  staleTime: Infinity,
  gcTime: 10 * 60_000,
  meta: { persist: false },
};

const toResults = (page) => page.results;

export function useCitySuggestions(typed) {
  return useQuery({
    ...UNCHANGING,
    queryKey: ['cities', 'named', typed],
    queryFn: ({ signal }) => api.get('/cities', { q: typed }, { signal }),
    enabled: typed !== '',
    placeholderData: keepPreviousData,
    select: toResults,
  });
}

const cityAt = ({ lat, lng }) => ({
  ...UNCHANGING,
  queryKey: ['cities', 'at', lat, lng],
  queryFn: () => api.get('/cities/at', { lat, lng }),
});

/** The city that a point belongs to, with its `currency`. */
export const useCityAt = (point) => useQuery(cityAt(point));

export const fetchCityAt = (point) =>
  queryClient.fetchQuery({ ...cityAt(point), networkMode: 'always' });

/** Map labels for a view. Views are rounded, so that a small move asks nothing new. */
export function useTownsAround({ lat, lng, radiusKm }) {
  const radius = Math.min(
    Limits.mapLabelRadiusKm,
    Math.max(8, 2 ** Math.ceil(Math.log2(radiusKm * 1.2))),
  );
  const step = radius / 800;
  const snap = (degrees) =>
    Number((Math.trunc(degrees / step) * step).toFixed(3));
  const params = { lat: snap(lat), lng: snap(lng), radius };
  return useQuery({
    ...UNCHANGING,
    queryKey: ['cities', 'around', params],
    queryFn: ({ signal }) => api.get('/cities/around', params, { signal }),
    placeholderData: keepPreviousData,
    select: toResults,
  });
}
