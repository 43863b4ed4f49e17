import { feature } from 'topojson-client';
import world from 'world-atlas/countries-10m.json';
import { lngNear } from '../geometry';

/** A ring as `[lat, lng]` points that do not jump at the date line, with its extent. */
function toOutline(ring) {
  const outline = { south: 90, north: -90, west: Infinity, east: -Infinity };
  let lng = ring[0][0];
  outline.points = ring.map(([rawLng, lat]) => {
    lng = lngNear(rawLng, lng);
    outline.south = Math.min(outline.south, lat);
    outline.north = Math.max(outline.north, lat);
    outline.west = Math.min(outline.west, lng);
    outline.east = Math.max(outline.east, lng);
    return [lat, lng];
  });
  return outline;
}

const outlines = feature(world, world.objects.countries)
  .features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon'
      ? geometry.coordinates
      : geometry.coordinates.flat(),
  )
  .map(toOutline);

/** The coasts and borders (Natural Earth, public domain) that reach into Leaflet bounds. */
export function outlinesIn(bounds) {
  return outlines.flatMap(({ south, north, west, east, points }) => {
    const middle = (west + east) / 2;
    const shift = Math.round((bounds.getCenter().lng - middle) / 360) * 360;
    const isSeen = bounds.intersects([
      [south, west + shift],
      [north, east + shift],
    ]);
    return isSeen ? [points.map(([lat, lng]) => [lat, lng + shift])] : [];
  });
}
