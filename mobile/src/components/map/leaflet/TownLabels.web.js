import L from 'leaflet';
import { useTheme } from '../../../theme';
import { mapColors } from '../../../theme/mapColors';
import { Text } from '../../ui';
import { lngNear } from '../geometry';
import { LeafletMarker } from './LeafletMarker.web';

const CITY_POPULATION = 400_000;
// A name that would lie under a pin may step aside by these many pixels.
const STEPS_PX = [0, 20, -20, 32, -32];

function fontOf({ population, isDistrict }) {
  if (isDistrict) return { fontSize: 11, fontWeight: '500' };
  return population >= CITY_POPULATION
    ? { fontSize: 17, fontWeight: '700' }
    : { fontSize: 12, fontWeight: '600' };
}

const boxAround = (centre, width, height) =>
  L.bounds(
    centre.subtract([width / 2, height / 2]),
    centre.add([width / 2, height / 2]),
  );

/** Gives room to the largest towns first, and leaves out those that find none. */
function placeLabels(map, view, towns, pins, origin) {
  const pixelOf = ({ lat, lng }) =>
    map.project([lat, lngNear(lng, view.lng)], view.zoom);
  const pinBoxes = pins.map((pin) =>
    boxAround(pixelOf(pin), pin.isCluster ? 36 : 58, 32),
  );
  if (origin) pinBoxes.push(boxAround(pixelOf(origin), 16, 16));
  const labelBoxes = [];

  return towns.flatMap((town) => {
    const { fontSize } = fontOf(town);
    const width = town.name.length * fontSize * 0.58;
    for (const step of STEPS_PX) {
      const centre = pixelOf(town).add([0, step]);
      const box = boxAround(centre, width, fontSize + 2);
      if (pinBoxes.some((pin) => pin.overlaps(box))) continue;
      if (labelBoxes.some((label) => label.overlaps(box))) break;
      labelBoxes.push(boxAround(centre, width + 28, fontSize + 36));
      return [{ town, point: map.unproject(centre, view.zoom) }];
    }
    return [];
  });
}

export function TownLabels({ map, view, towns, pins, origin }) {
  const colors = mapColors(useTheme());
  return placeLabels(map, view, towns, pins, origin).map(({ town, point }) => {
    const isCity = !town.isDistrict && town.population >= CITY_POPULATION;
    return (
      <LeafletMarker
        key={`${town.name} ${town.lat} ${town.lng}`}
        map={map}
        point={point}
        pane="labels"
      >
        <Text
          style={[
            fontOf(town),
            { color: isCity ? colors.town : colors.district },
          ]}
        >
          {town.name}
        </Text>
      </LeafletMarker>
    );
  });
}
