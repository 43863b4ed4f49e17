import L from 'leaflet';
import { useTheme } from '../../../theme';
import { mapColors } from '../../../theme/mapColors';
import { Text } from '../../ui';
import { kmPerPixel, lngNear } from '../geometry';
import { LeafletMarker } from './LeafletMarker.web';

const CITY_POPULATION = 400_000;
// Where a name may step to, in pixels, when a pin lies on it.
const TOWN_STEPS = [0, 14, -14, 24, -24].map((y) => [0, y]);
const CITY_STEPS = [0, 24, -24, 44, -44].flatMap((y) =>
  [0, -44, 44].map((x) => [x, y]),
);
const RING_BEARINGS = [0, -30, 30, -60, 60, 180].map(
  (degrees) => (degrees * Math.PI) / 180,
);

function ringLabel({ id, km, isEdge, ...centre }, view, theme) {
  const { land, district } = mapColors(theme);
  const radius = km / kmPerPixel(centre.lat, view.zoom);
  return {
    id,
    anchor: centre,
    pane: 'markerPane',
    text: km < 1 ? `${km * 1000} m` : `${km} km`,
    steps: RING_BEARINGS.map((bearing) => [
      radius * Math.sin(bearing),
      -radius * Math.cos(bearing),
    ]),
    style: {
      fontSize: 11,
      lineHeight: 16,
      fontWeight: '600',
      paddingHorizontal: 6,
      borderRadius: 8,
      color: isEdge ? theme.colors.accent : district,
      backgroundColor: land,
    },
  };
}

function townLabel(town, theme) {
  const colors = mapColors(theme);
  const isCity = !town.isDistrict && town.population >= CITY_POPULATION;
  return {
    id: `${town.name} ${town.lat} ${town.lng}`,
    anchor: town,
    pane: 'labels',
    text: town.name,
    steps: isCity ? CITY_STEPS : TOWN_STEPS,
    style: isCity
      ? { fontSize: 17, fontWeight: '700', color: colors.town }
      : {
          fontSize: 11,
          fontWeight: town.isDistrict ? '500' : '600',
          color: colors.district,
        },
  };
}

const boxAround = (centre, width, height) =>
  L.bounds(
    centre.subtract([width / 2, height / 2]),
    centre.add([width / 2, height / 2]),
  );

/** Gives room to the labels in order, and leaves out those that find none. */
function place(labels, pixelOf, pinBoxes) {
  const labelBoxes = [];
  return labels.flatMap((label) => {
    const { fontSize } = label.style;
    const width = label.text.length * fontSize * 0.58;
    const overlaps = (boxes, centre) =>
      boxes.some((box) => box.overlaps(boxAround(centre, width, fontSize + 2)));
    const pixel = label.steps
      .map((step) => pixelOf(label.anchor).add(step))
      .find((centre) => !overlaps(pinBoxes, centre));
    if (!pixel || overlaps(labelBoxes, pixel)) return [];
    labelBoxes.push(boxAround(pixel, width + 24, fontSize + 28));
    return [{ ...label, pixel }];
  });
}

/** The rings' distances and the towns' names, the largest first, clear of the pins and of each other. */
export function Labels({ map, view, rings, towns, pins, origin }) {
  const theme = useTheme();
  const pixelOf = ({ lat, lng }) =>
    map.project([lat, lngNear(lng, view.lng)], view.zoom);
  const pinBoxes = pins.map((pin) =>
    boxAround(pixelOf(pin), pin.isCluster ? 38 : 34 + 7 * pin.text.length, 34),
  );
  if (origin) pinBoxes.push(boxAround(pixelOf(origin), 16, 16));
  const labels = [
    ...rings.map((ring) => ringLabel(ring, view, theme)),
    ...towns.map((town) => townLabel(town, theme)),
  ];

  return place(labels, pixelOf, pinBoxes).map(
    ({ id, pixel, pane, text, style }) => (
      <LeafletMarker
        key={id}
        map={map}
        point={map.unproject(pixel, view.zoom)}
        pane={pane}
      >
        <Text style={style}>{text}</Text>
      </LeafletMarker>
    ),
  );
}
