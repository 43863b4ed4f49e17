import { useMe } from '../api/me';
import { SearchSort } from '../generated/enums';
import { Limits } from '../generated/limits';
import { shiftDay, todayIn } from '../utils/days';
import { createAccountStore } from './accountStore';

const RECENT_PLACES = 5;

export const noFilters = {
  words: '',
  categories: [],
  age: null,
  tags: [],
  minPrice: null,
  maxPrice: null,
  delivery: false,
  keepable: false,
  sort: SearchSort.DISTANCE,
};

const isSamePlace = (a, b) => a.lat === b.lat && a.lng === b.lng;

// Yesterday here may still be today at the store.
const unlessPast = (range) =>
  range && range.start >= shiftDay(todayIn(), -1) ? range : null;

export const useSearch = createAccountStore(
  'search',
  (set) => ({
    place: null,
    recentPlaces: [],
    radiusKm: Limits.defaultRadiusKm,
    /** Where the map has been moved to, `{lat, lng, radiusKm}`. It overrides place and radius. */
    mapArea: null,
    /** Counts the times that the map was sent back to the place. */
    recentred: 0,
    range: null,
    filters: noFilters,

    setPlace: (place) =>
      set(({ recentPlaces, recentred }) => ({
        place,
        mapArea: null,
        recentred: recentred + 1,
        recentPlaces: place.isDevice
          ? recentPlaces
          : [
              place,
              ...recentPlaces.filter((other) => !isSamePlace(other, place)),
            ].slice(0, RECENT_PLACES),
      })),
    /** A new radius keeps the centre, also after the map has been moved. */
    setRadius: (radiusKm) =>
      set(({ mapArea, recentred }) => ({
        radiusKm,
        mapArea: mapArea && { ...mapArea, radiusKm },
        recentred: recentred + 1,
      })),
    setMapArea: (mapArea) => set({ mapArea }),
    setRange: (range) => set({ range }),
    setFilters: (changes) =>
      set(({ filters }) => ({ filters: { ...filters, ...changes } })),
  }),
  {
    partialize: ({ place, recentPlaces, radiusKm, range, filters }) => ({
      place,
      recentPlaces,
      radiusKm,
      range,
      filters,
    }),
    merge: (saved, state) => ({
      ...state,
      ...saved,
      range: unlessPast(saved?.range),
    }),
  },
);

/** The chosen place, or else the user's home city. */
export function useSearchPlace() {
  const home = useMe().data?.home;
  return useSearch((state) => state.place) ?? home;
}
