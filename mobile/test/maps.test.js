import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { meKey, queryClient } from '../src/api/queryClient';
import { GearMap } from '../src/components/map/GearMap';
import { PinPicker } from '../src/components/map/PinPicker';

const BERLIN = { lat: 52.52, lng: 13.405 };
const FOCUS = { ...BERLIN, radiusKm: 5 };
const REGION = { latitude: 52.4, longitude: 13.06, longitudeDelta: 0.1 };

const map = () => screen.getByTestId('map');
const moves = () =>
  screen.UNSAFE_getByType(MapView).instance.animateToRegion.mock.calls;

function show(element) {
  render(element);
  const layout = { width: 390, height: 600 };
  const frame = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.onLayout,
  );
  fireEvent(frame, 'layout', { nativeEvent: { layout } });
}

beforeEach(() => {
  // Icons redraw when their font has loaded.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => queryClient.clear());

test.each([
  [true, 'google'],
  [false, Platform.OS === 'android' ? 'google' : undefined],
])('with hasIosMapsKey %s, the provider is %s', (hasKey, provider) => {
  Constants.expoConfig.extra.hasIosMapsKey = hasKey;
  show(<GearMap focus={FOCUS} onView={() => {}} />);
  expect(map().props.provider).toBe(provider);
});

test('the map is neither padded nor moved until it is ready, and then jumps', () => {
  const onView = jest.fn();
  const insets = { top: 120, bottom: 200 };
  show(<GearMap focus={FOCUS} insets={insets} onView={onView} />);
  expect(map().props.mapPadding).toMatchObject({ top: 0, bottom: 0 });
  expect(moves()).toEqual([]);

  fireEvent(map(), 'mapReady');
  expect(map().props.mapPadding).toMatchObject(insets);
  expect(moves()).toEqual([[expect.objectContaining({ latitude: 52.52 }), 0]]);
  expect(onView).toHaveBeenCalledWith(expect.objectContaining(BERLIN), false);
});

test('a marker answers a tap, and is made anew when its look changes', () => {
  const pin = { ...BERLIN, id: 1, text: '4.8', label: 'A', onPress: jest.fn() };
  const mapWith = (selected) => (
    <GearMap focus={FOCUS} pins={[{ ...pin, selected }]} onView={() => {}} />
  );
  show(mapWith(false));
  const marker = screen.getByLabelText('A');
  fireEvent.press(marker);
  expect(pin.onPress).toHaveBeenCalledTimes(1);

  screen.rerender(mapWith(true));
  expect(screen.getByLabelText('A') === marker).toBe(false);
});

test('the pin follows a drag but not the map’s own moves, and the buttons zoom', () => {
  const onChange = jest.fn();
  queryClient.setQueryData(meKey, { home: BERLIN });
  show(
    <QueryClientProvider client={queryClient}>
      <PinPicker value={null} onChange={onChange} />
    </QueryClientProvider>,
  );
  fireEvent(map(), 'mapReady');
  fireEvent(map(), 'regionChangeComplete', map().props.initialRegion);
  expect(onChange).not.toHaveBeenCalled();

  fireEvent(map(), 'panDrag');
  fireEvent(map(), 'regionChangeComplete', REGION);
  expect(onChange).toHaveBeenLastCalledWith({ lat: 52.4, lng: 13.06 });

  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(moves().at(-1)[0].longitudeDelta).toBeCloseTo(0.05);
});
