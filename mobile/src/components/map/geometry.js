export const KM_PER_DEGREE = 111.2;
const TILE_PX = 256;

export const MIN_ZOOM = 7;
export const MAX_ZOOM = 17;

const kmPerLngDegree = (lat) =>
  KM_PER_DEGREE * Math.max(0.01, Math.cos((lat * Math.PI) / 180));

const wrapLng = (lng) => ((((lng + 180) % 360) + 360) % 360) - 180;

/** The longitude, give or take whole turns, that lies closest to `nearLng`. */
export const lngNear = (lng, nearLng) => nearLng + wrapLng(lng - nearLng);

export const kmPerPixel = (lat, zoom) =>
  (360 * kmPerLngDegree(lat)) / (TILE_PX * 2 ** zoom);

export const lngDeltaAt = (zoom, width) =>
  (360 * width) / (TILE_PX * 2 ** zoom);

export const zoomOf = (lngDelta, width) =>
  Math.log2((360 * width) / (TILE_PX * lngDelta));

/** The centre and zoom that show a circle in the part of the map between its insets. */
export function cameraFor(
  { lat, lng, radiusKm },
  { width, height },
  { top = 0, bottom = 0 } = {},
) {
  const roomPx = Math.max(120, Math.min(width, height - top - bottom)) * 0.94;
  const fitting = Math.log2((kmPerPixel(lat, 0) * roomPx) / (2 * radiusKm));
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, fitting));
  const shiftKm = ((top - bottom) / 2) * kmPerPixel(lat, zoom);
  return { lat: lat + shiftKm / KM_PER_DEGREE, lng, zoom };
}

/** What a camera shows; `radiusKm` reaches into the corners. */
export function viewOf({ lat, lng, zoom }, { width, height }) {
  const round = (degrees) => Number(degrees.toFixed(6));
  return {
    lat: round(Math.max(-90, Math.min(90, lat))),
    lng: round(wrapLng(lng)),
    zoom,
    radiusKm: (Math.hypot(width, height) / 2) * kmPerPixel(lat, zoom),
  };
}
