import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { MAX_ZOOM } from '../../components/map/geometry';

// In pixels of a 256-pixel tile: about the width of a pin.
const OPTIONS = { radius: 44, extent: 256, maxZoom: MAX_ZOOM };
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
  const index = useMemo(
    () => new Supercluster(OPTIONS).load(stores.map(toFeature)),
    [stores],
  );
  const level = Math.round(zoom);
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
          const splitZoom = index.getClusterExpansionZoom(id);
          return {
            id: `${members[0].id}+${members.length}`,
            lat,
            lng,
            stores: members,
            splitZoom: splitZoom <= MAX_ZOOM ? splitZoom : null,
          };
        }),
    [index, level],
  );
}
