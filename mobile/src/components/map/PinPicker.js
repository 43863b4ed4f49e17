import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useMe } from '../../api/me';
import { findDevice } from '../../services/location';
import { makeStyles } from '../../theme';
import { CitySheet } from '../places/CitySheet';
import { Icon, IconButton, Stack } from '../ui';
import { GearMap } from './GearMap';
import { MAX_ZOOM, MIN_ZOOM } from './geometry';

const STREET_KM = 1;
const CITY_KM = 3;
const PIN_SIZE = 44;
const NOWHERE = { lat: 0, lng: 0 };

/** A map under a centred pin. `onChange({lat, lng})` follows each move by the user. */
export function PinPicker({
  value,
  onChange,
  circle,
  height = 260,
  label = 'Map. Move it to place the pin',
}) {
  const styles = useStyles();
  const home = useMe().data?.home;
  const map = useRef(null);
  const view = useRef(null);
  const [focus, setFocus] = useState(() => ({
    ...(value ?? circle ?? home ?? NOWHERE),
    radiusKm: circle?.radiusKm ?? CITY_KM,
  }));
  const [prompt, setPrompt] = useState(null);

  function jumpTo({ lat, lng }, radiusKm) {
    setPrompt(null);
    setFocus({ lat, lng, radiusKm });
    onChange({ lat, lng });
  }

  async function locate() {
    const { point, failure } = await findDevice();
    if (point) jumpTo(point, STREET_KM);
    else setPrompt({ failure });
  }

  function follow(next, byUser) {
    view.current = next;
    if (byUser) onChange({ lat: next.lat, lng: next.lng });
  }

  const zoomBy = (steps) =>
    view.current &&
    map.current.zoomTo({
      ...view.current,
      zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, view.current.zoom + steps)),
    });

  return (
    <View style={[styles.frame, { height }]}>
      <GearMap
        ref={map}
        label={label}
        focus={focus}
        circle={circle}
        onView={follow}
      />
      <View style={styles.pin}>
        <Icon name="location-sharp" size={PIN_SIZE} color="accent" />
      </View>
      <Stack gap={2} style={[styles.buttons, styles.left]}>
        <IconButton
          variant="outlined"
          icon="add"
          label="Zoom in"
          onPress={() => zoomBy(1)}
        />
        <IconButton
          variant="outlined"
          icon="remove"
          label="Zoom out"
          onPress={() => zoomBy(-1)}
        />
      </Stack>
      <Stack gap={2} style={[styles.buttons, styles.right]}>
        <IconButton
          variant="outlined"
          icon="search"
          label="Go to a city"
          onPress={() => setPrompt({})}
        />
        <IconButton
          variant="outlined"
          icon="navigate"
          color="accent"
          label="Go to my location"
          onPress={locate}
        />
      </Stack>
      <CitySheet
        visible={prompt !== null}
        title="Go to a city"
        locationFailure={prompt?.failure}
        onClose={() => setPrompt(null)}
        onChoose={(city) => jumpTo(city, CITY_KM)}
        onLocate={(point) => jumpTo(point, STREET_KM)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
  },
  // The pin's tip, not its middle, marks the centre.
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginBottom: -3,
    pointerEvents: 'none',
  },
  // The bottom corners hold the map maker's logo and legal link, which must stay in sight.
  buttons: { position: 'absolute', top: space(2) },
  left: { left: space(2) },
  right: { right: space(2) },
}));
