// 0.0045 degrees of latitude are about 500 m.
const STEP_DEGREES = 0.0045;

const tidy = (degrees) => Number(degrees.toFixed(5)) + 0;

/**
 * The centre of the fixed cell of about 500 m that holds a point. Each row has
 * as many cells as fit around the Earth there, so they stay wide near the poles.
 */
export function publicPosition({ lat, lng }) {
  const rowLat = Math.round(lat / STEP_DEGREES) * STEP_DEGREES;
  const cells = Math.max(
    1,
    Math.floor((360 * Math.cos((rowLat * Math.PI) / 180)) / STEP_DEGREES),
  );
  const cell = Math.floor(((lng + 180) / 360) * cells) % cells;
  return { lat: tidy(rowLat), lng: tidy(((cell + 0.5) / cells) * 360 - 180) };
}
