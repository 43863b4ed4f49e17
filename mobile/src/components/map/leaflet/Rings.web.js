import L from 'leaflet';
import { useCallback } from 'react';
import { useTheme } from '../../../theme';
import { mapColors } from '../../../theme/mapColors';
import { kmPerPixel, lngNear } from '../geometry';
import { useLayer } from './useLeaflet.web';

const RINGS_KM = [0.5, 1, 2, 5, 10, 20, 50];
const SMALLEST_RING_PX = 60;

/** The edge of `circle`, and the distance rings around `origin` that suit the zoom. */
export function ringsFor(view, origin, circle) {
  const smallestKm = SMALLEST_RING_PX * kmPerPixel(view.lat, view.zoom);
  const isClear = (km) =>
    km >= smallestKm &&
    Math.abs(km - (circle?.radiusKm ?? Infinity)) > smallestKm / 3;
  const distances = origin ? RINGS_KM.filter(isClear) : [];
  return [
    ...(circle
      ? [
          {
            id: 'edge',
            lat: circle.lat,
            lng: circle.lng,
            km: circle.radiusKm,
            isEdge: true,
          },
        ]
      : []),
    ...distances.map((km) => ({
      id: km,
      lat: origin.lat,
      lng: origin.lng,
      km,
    })),
  ];
}

export function Ring({ map, lat, lng, km, isEdge }) {
  const theme = useTheme();
  const { ring } = mapColors(theme);
  const { accent } = theme.colors;
  const shownLng = lngNear(lng, Math.round(map.getCenter().lng));

  useLayer(
    map,
    useCallback(() => {
      const look = isEdge
        ? { color: accent, weight: 1.5, opacity: 0.8, fillOpacity: 0.04 }
        : { color: ring, weight: 1, dashArray: '3 5', fill: false };
      return L.circle([lat, shownLng], {
        radius: km * 1000,
        interactive: false,
        ...look,
      });
    }, [lat, shownLng, km, isEdge, accent, ring]),
  );
  return null;
}
