import * as Location from 'expo-location';

const PATIENCE_MS = 8000;

export const LocationFailure = { DENIED: 'denied', UNAVAILABLE: 'unavailable' };

/** `{point}`, or `{failure}` when location is denied, switched off or too slow. */
export async function findDevice() {
  let timer;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { failure: LocationFailure.DENIED };
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
      }),
      new Promise((_, reject) => {
        timer = setTimeout(reject, PATIENCE_MS);
      }),
    ]);
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { failure: LocationFailure.UNAVAILABLE };
  } finally {
    clearTimeout(timer);
  }
}
