export const EARTH_RADIUS_KM = 6371;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two `{lat, lng}` points. */
export function distanceKm(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Measured to the store's public position, so that no distance gives its home away. */
export const kmToStore = (origin, { publicLat, publicLng }) =>
  distanceKm(origin, { lat: publicLat, lng: publicLng });
