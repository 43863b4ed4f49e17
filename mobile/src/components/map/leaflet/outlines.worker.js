// Runs in a worker: reading the world's outlines would freeze the page for a second.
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

const reaches = (ring, box) =>
  ring.south <= box.north &&
  ring.north >= box.south &&
  [-360, 0, 360].some(
    (turn) => ring.west + turn <= box.east && ring.east + turn >= box.west,
  );

/** Of each run of points on one side of the box, only its two ends can matter within it. */
function thinnedOutside(points, { south, north, west, east }) {
  const sides = points.map(
    ([lat, lng]) =>
      3 * ((lat > north) - (lat < south)) + ((lng > east) - (lng < west)),
  );
  return points.filter(
    (_, index) =>
      sides[index] === 0 ||
      sides[index] !== sides[index - 1] ||
      sides[index] !== sides[index + 1],
  );
}

/** The coasts and borders (Natural Earth, public domain) that may reach into a box. */
const outlinesIn = (box) =>
  rings
    .filter((ring) => reaches(ring, box))
    .map((ring) =>
      thinnedOutside(pointsOf(ring, (box.west + box.east) / 2), box),
    );

globalThis.onmessage = ({ data: box, ports: [port] }) =>
  port.postMessage(outlinesIn(box));
