/** @backend empty */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSearch } from '../src/state/search';
import { launchApp, onboard, tap } from './support/phone';

const POTSDAM = {
  latitude: 52.4,
  longitude: 13.06,
  latitudeDelta: 0.05,
  longitudeDelta: 0.08,
};

beforeAll(async () => {
  await market.listItem(await market.openStore({ name: 'Mitte Cots' }));
  await market.listItem(
    await market.openStore({
      name: 'Havel Cots',
      lat: POTSDAM.latitude,
      lng: POTSDAM.longitude,
    }),
  );
});

/** Opens Home and gives the map the size that a phone's layout would. */
async function openMap() {
  await launchApp(await onboard(await market.signIn()));
  await screen.findByRole('button', { name: 'Where: Berlin' });
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return screen.getByTestId('map');
}

test('the map opens on the radius around home, and a pin opens its store', async () => {
  const { initialRegion } = (await openMap()).props;
  expect(initialRegion).toMatchObject({ latitude: 52.52, longitude: 13.405 });
  const widthKm = initialRegion.longitudeDelta * 67.7;
  expect(widthKm).toBeGreaterThan(20);
  expect(widthKm).toBeLessThan(23);

  fireEvent.press(await screen.findByLabelText('Mitte Cots, new'));
  expect(await screen.findByText('Deposit policy')).toBeOnTheScreen();
});

test('a pan by hand searches the area in view', async () => {
  const map = await openMap();
  await screen.findByLabelText('Mitte Cots, new');
  fireEvent(map, 'panDrag');
  fireEvent(map, 'regionChangeComplete', POTSDAM);

  expect(await screen.findByLabelText('Havel Cots, new')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Mitte Cots, new')).toBeNull();
  expect(useSearch.getState().mapArea).toEqual({
    lat: 52.4,
    lng: 13.06,
    radiusKm: 4,
  });

  await tap('List');
  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: /Havel Cots/ }),
    ).toBeOnTheScreen(),
  );
});
