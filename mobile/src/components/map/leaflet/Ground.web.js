import L from 'leaflet';
import { useCallback } from 'react';
import { useTheme } from '../../../theme';
import { mapColors } from '../../../theme/mapColors';
import { lngNear } from '../geometry';
import { useLayer } from './useLeaflet.web';
import { useOutlines } from './useOutlines.web';

const PEOPLE_PER_KM2 = 6000;
const GRID_PX = 64;

/** A soft patch, as large as the town's people would need. */
function builtUpPatch({ lat, lng, population }, nearLng, color) {
  const metres =
    2400 * Math.sqrt(population / (Math.PI * PEOPLE_PER_KM2)) + 1200;
  const patch = document.createElementNS('http://www.w3.org/2000/svg', 'svg');
  patch.style.background = `radial-gradient(closest-side, ${color}88, ${color}55 50%, ${color}00)`;
  return L.svgOverlay(
    patch,
    L.latLng(lat, lngNear(lng, nearLng)).toBounds(metres),
    { pane: 'builtUp' },
  );
}

function gridLines(color) {
  const grid = L.gridLayer({ pane: 'grid', tileSize: GRID_PX * 4 });
  grid.createTile = () => {
    const tile = document.createElement('div');
    tile.style.backgroundImage = `linear-gradient(${color} 1px, transparent 0), linear-gradient(90deg, ${color} 1px, transparent 0)`;
    tile.style.backgroundSize = '12.5% 12.5%';
    return tile;
  };
  return grid;
}

/** Water is a sheet over the view with the land cut out of it. */
function water(
  { box: { south, north, west, east }, outlines },
  colors,
  renderer,
) {
  const sheet = [
    [south, west],
    [north, west],
    [north, east],
    [south, east],
  ];
  const land = outlines.map((points) =>
    L.PolyUtil.clipPolygon(
      points.map((point) => L.point(point)),
      L.bounds(sheet),
    ).map(({ x, y }) => [x, y]),
  );
  return L.polygon([sheet, ...land.filter((points) => points.length > 2)], {
    renderer,
    interactive: false,
    color: colors.coast,
    weight: 1,
    fillColor: colors.water,
    fillOpacity: 1,
  });
}

export function Ground({ map, view, towns }) {
  const colors = mapColors(useTheme());
  const land = useOutlines(
    L.latLng(view.lat, lngNear(view.lng, map.getCenter().lng)).toBounds(
      view.radiusKm * 8000,
    ),
  );

  useLayer(
    map,
    useCallback(() => gridLines(colors.grid), [colors]),
  );
  useLayer(
    map,
    useCallback(
      () =>
        L.layerGroup(
          towns.map((town) =>
            builtUpPatch(town, map.getCenter().lng, colors.builtUp),
          ),
        ),
      [map, towns, colors],
    ),
  );
  useLayer(
    map,
    useCallback(() => {
      if (!land) return L.layerGroup();
      const renderer = L.svg({ pane: 'water', padding: 1 });
      return L.layerGroup([renderer, water(land, colors, renderer)]);
    }, [land, colors]),
  );
  return null;
}
