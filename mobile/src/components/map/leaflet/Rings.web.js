import L from 'leaflet';
import { useCallback } from 'react';
import { useTheme } from '../../../theme';
import { mapColors } from '../../../theme/mapColors';
import { Text } from '../../ui';
import { KM_PER_DEGREE, kmPerPixel, lngNear } from '../geometry';
import { LeafletMarker } from './LeafletMarker.web';
import { useLayer } from './useLeaflet.web';

const RINGS_KM = [0.5, 1, 2, 5, 10, 20, 50];
const SMALLEST_RING_PX = 60;

function Ring({ map, centre, km, isEdge }) {
  const theme = useTheme();
  const { ring, land, district } = mapColors(theme);
  const { accent } = theme.colors;
  const { lat } = centre;
  const lng = lngNear(centre.lng, Math.round(map.getCenter().lng));

  useLayer(
    map,
    useCallback(() => {
      const look = isEdge
        ? { color: accent, weight: 1.5, opacity: 0.8, fillOpacity: 0.05 }
        : { color: ring, weight: 1, dashArray: '2 5', fill: false };
      return L.circle([lat, lng], {
        radius: km * 1000,
        interactive: false,
        ...look,
      });
    }, [lat, lng, km, isEdge, accent, ring]),
  );

  return (
    <LeafletMarker map={map} point={{ lat: lat + km / KM_PER_DEGREE, lng }}>
      <Text
        style={{
          fontSize: 11,
          lineHeight: 16,
          fontWeight: '600',
          paddingHorizontal: 6,
          borderRadius: 8,
          color: isEdge ? accent : district,
          backgroundColor: land,
        }}
      >
        {km < 1 ? `${km * 1000} m` : `${km} km`}
      </Text>
    </LeafletMarker>
  );
}

/** Distance rings around `origin`, and the edge of `circle`. */
export function Rings({ map, view, origin, circle }) {
  const smallestKm = SMALLEST_RING_PX * kmPerPixel(view.lat, view.zoom);
  const rings = origin
    ? RINGS_KM.filter(
        (km) =>
          km >= smallestKm &&
          Math.abs(km - (circle?.radiusKm ?? Infinity)) > smallestKm / 3,
      )
    : [];
  return (
    <>
      {rings.map((km) => (
        <Ring key={km} map={map} centre={origin} km={km} />
      ))}
      {circle && <Ring map={map} centre={circle} km={circle.radiusKm} isEdge />}
    </>
  );
}
