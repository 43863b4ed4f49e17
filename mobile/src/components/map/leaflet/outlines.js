import { feature, transform } from 'topojson-client';
import world from 'world-atlas/countries-10m.json';
import { lngNear } from '../geometry';

const toDegrees = transform(world.transform);

/** The corners of an arc, whose points are steps from the one before. */
function cornersOf(arc) {
  let [x, y] = [0, 0];
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const step of arc) {
    x += step[0];
    y += step[1];
    west = Math.min(west, x);
    south = Math.min(south, y);
    east = Math.max(east, x);
    north = Math.max(north, y);
  }
  return [toDegrees([west, south]), toDegrees([east, north])];
}

// A ring lists its arcs by number, and as ~number those that it walks backwards.
function withExtent(arcs) {
  const corners = arcs.flatMap((arc) =>
    cornersOf(world.arcs[arc < 0 ? ~arc : arc]),
  );
  const lngs = corners.map(([lng]) => lng);
  const lats = corners.map(([, lat]) => lat);
  return {
    arcs,
    west: Math.min(...lngs),
    east: Math.max(...lngs),
    south: Math.min(...lats),
    north: Math.max(...lats),
  };
}

const rings = world.objects.countries.geometries
  .flatMap(({ type, arcs }) => (type === 'Polygon' ? arcs : arcs.flat()))
  .map(withExtent);

/** A ring as `[lat, lng]` points that do not jump at the date line, on the turn of the Earth nearest to `nearLng`. */
function pointsOf({ arcs }, nearLng) {
  const { coordinates } = feature(world, { type: 'LineString', arcs }).geometry;
  let lng = coordinates[0][0];
  const points = coordinates.map(([rawLng, lat]) => {
    lng = lngNear(rawLng, lng);
    return [lat, lng];
  });
  const middle =
    points.reduce((total, point) => total + point[1], 0) / points.length;
  const shift = lngNear(middle, nearLng) - middle;
  return points.map((point) => [point[0], point[1] + shift]);
}

/** The coasts and borders (Natural Earth, public domain) that may reach into Leaflet bounds. */
export function outlinesIn(bounds) {
  const { lng } = bounds.getCenter();
  return rings
    .filter(({ south, north, west, east }) =>
      [-360, 0, 360].some((turn) =>
        bounds.intersects([
          [south, west + turn],
          [north, east + turn],
        ]),
      ),
    )
    .map((ring) => pointsOf(ring, lng));
}
