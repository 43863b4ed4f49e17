import { EARTH_RADIUS_KM } from '../../rules/distance';

const DEGREE = Math.PI / 180;

// As the database numbers `stores.area`, but rounding outward.
const below = (degrees) => Math.ceil(degrees * 10 - 0.501);
const above = (degrees) => Math.floor(degrees * 10 + 0.501);
const AREAS_A_ROW = 10_000;

/** The `[west, east]` spans of longitude that a circle touches: two across the date line. */
function longitudesOf({ lat, lng }, angle) {
  if (Math.abs(lat) + angle >= 90) return [[-180, 180]];
  const reach =
    Math.asin(Math.sin(angle * DEGREE) / Math.cos(lat * DEGREE)) / DEGREE;
  return [-360, 0, 360]
    .map((turn) => [
      Math.max(-180, lng - reach + turn),
      Math.min(180, lng + reach + turn),
    ])
    .filter(([west, east]) => west <= east);
}

/** Runs of area numbers, `[first, last]`, that cover the search's circle and never overlap. */
export function areasAround({ origin, radiusKm }) {
  const angle = radiusKm / EARTH_RADIUS_KM / DEGREE;
  const spans = longitudesOf(origin, angle);
  const lastRow = above(origin.lat + angle);
  const runs = [];
  for (let row = below(origin.lat - angle); row <= lastRow; row += 1) {
    for (const [west, east] of spans) {
      const middle = row * AREAS_A_ROW;
      runs.push([middle + below(west), middle + above(east)]);
    }
  }
  return runs;
}
