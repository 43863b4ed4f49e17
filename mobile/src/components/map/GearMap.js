import Constants from 'expo-constants';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../../theme';
import {
  cameraFor,
  KM_PER_DEGREE,
  kmPerPixel,
  lngDeltaAt,
  viewOf,
  zoomOf,
} from './geometry';
import { googleStyle } from './googleStyle';
import { MapPin, OriginDot } from './MapPin';

// An iOS build has Google's map only if it was given a key; without one it shows Apple's.
const chooseProvider = () =>
  Platform.OS === 'android' || Constants.expoConfig.extra.hasIosMapsKey
    ? PROVIDER_GOOGLE
    : undefined;
const CENTRED = { x: 0.5, y: 0.5 };
const MOVE_MS = 300;
const NO_INSETS = { top: 0, bottom: 0 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const regionOf = (camera, { width, height }) => ({
  ...coordinateOf(camera),
  latitudeDelta: (height * kmPerPixel(camera.lat, camera.zoom)) / KM_PER_DEGREE,
  longitudeDelta: lngDeltaAt(camera.zoom, width),
});

function SizedMap({
  ref,
  frame,
  label,
  focus,
  insets = NO_INSETS,
  origin,
  circle,
  pins = [],
  onView,
}) {
  const theme = useTheme();
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  // Only Google's map says whether a move was a gesture, so touches are noted here.
  const movedByUser = useRef(false);
  const customMapStyle = useMemo(() => googleStyle(theme), [theme]);
  // The padding keeps Google's logo in sight, and regions describe what lies inside it.
  const size = {
    width: frame.width,
    height: frame.height - insets.top - insets.bottom,
  };
  const focusRegion = regionOf(cameraFor(focus, size), size);

  // Apple's map may not report where it is put, so the view is reported from here too.
  function showFocus(duration) {
    movedByUser.current = false;
    map.current.animateToRegion(focusRegion, duration);
    report(focusRegion);
  }

  // The first move is a jump: an animation to where Apple's map already is mutes its next report.
  const onReady = useEffectEvent(() => showFocus(0));
  const onNewFocus = useEffectEvent(() => isReady && showFocus(MOVE_MS));
  useEffect(() => {
    if (isReady) onReady();
  }, [isReady]);
  useEffect(() => {
    onNewFocus();
  }, [focus]);

  useImperativeHandle(ref, () => ({
    zoomTo(camera) {
      movedByUser.current = true;
      map.current.animateToRegion(regionOf(camera, size), MOVE_MS);
    },
  }));

  function report({ latitude, longitude, longitudeDelta }) {
    // Across the date line the width comes out negative.
    const zoom = zoomOf((longitudeDelta + 360) % 360, size.width);
    onView(
      viewOf({ lat: latitude, lng: longitude, zoom }, size),
      movedByUser.current,
    );
  }

  function noteGesture() {
    movedByUser.current = true;
  }

  return (
    <MapView
      ref={map}
      aria-label={label}
      provider={chooseProvider()}
      style={StyleSheet.absoluteFill}
      initialRegion={focusRegion}
      // Android's map crashes on a padding that changes before it is ready.
      mapPadding={{ ...(isReady ? insets : NO_INSETS), left: 0, right: 0 }}
      onMapReady={() => setReady(true)}
      customMapStyle={customMapStyle}
      userInterfaceStyle={theme.dark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onTouchStart={noteGesture}
      onPanDrag={noteGesture}
      onRegionChangeComplete={report}
    >
      {circle && (
        <Circle
          center={coordinateOf(circle)}
          radius={circle.radiusKm * 1000}
          strokeColor={theme.colors.accent}
          fillColor={`${theme.colors.accent}14`}
        />
      )}
      {origin && (
        <Marker
          coordinate={coordinateOf(origin)}
          anchor={CENTRED}
          tappable={false}
        >
          <OriginDot />
        </Marker>
      )}
      {pins.map((pin) => (
        <Marker
          // Android draws a marker into a picture, and again only when its size changes.
          key={`${pin.id} ${pin.text} ${pin.selected}`}
          coordinate={coordinateOf(pin)}
          anchor={CENTRED}
          zIndex={pin.selected ? 2 : 1}
          accessibilityLabel={pin.label}
          onPress={pin.onPress}
        >
          <MapPin {...pin} />
        </Marker>
      ))}
    </MapView>
  );
}

/**
 * Fills its parent, and moves to `focus` (`{lat, lng, radiusKm}`) whenever that is a
 * new object. `onView(view, byUser)` follows every move; `ref` has `zoomTo(camera)`.
 */
export function GearMap(props) {
  const [size, setSize] = useState(null);
  return (
    <View
      testID="map-frame"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size?.width > 0 && <SizedMap frame={size} {...props} />}
    </View>
  );
}
