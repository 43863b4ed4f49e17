import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { MAX_ZOOM } from '../../components/map/geometry';

const PIN_SPACING_PX = 44;
const WHOLE_WORLD = [-180, -90, 180, 90];

const toFeature = (store) => ({
  type: 'Feature',
  properties: store,
  geometry: { type: 'Point', coordinates: [store.publicLng, store.publicLat] },
});

/**
 * Pins that would overlap, in groups of `{id, lat, lng, stores, splitZoom}`.
 * Stores in one grid cell never split, and have no `splitZoom`.
 */
export function useClusters(stores, zoom) {
  // Supercluster knows whole zoom levels; the rest of the zoom goes into its radius.
  const level = Math.floor(zoom);
  const fraction = zoom - level;
  const index = useMemo(
    () =>
      new Supercluster({
        radius: PIN_SPACING_PX / 2 ** fraction,
        extent: 256,
        minZoom: level,
        maxZoom: MAX_ZOOM,
      }).load(stores.map(toFeature)),
    [stores, level, fraction],
  );
  return useMemo(
    () =>
      index
        .getClusters(WHOLE_WORLD, level)
        .map(({ id, properties, geometry }) => {
          const [lng, lat] = geometry.coordinates;
          if (!properties.cluster)
            return { id: properties.id, lat, lng, stores: [properties] };
          const members = index
            .getLeaves(id, Infinity)
            .map((leaf) => leaf.properties);
          const splitZoom = index.getClusterExpansionZoom(id) + fraction;
          return {
            id: `${members[0].id}+${members.length}`,
            lat,
            lng,
            stores: members,
            splitZoom: splitZoom <= MAX_ZOOM ? splitZoom : null,
          };
        }),
    [index, level, fraction],
  );
}
