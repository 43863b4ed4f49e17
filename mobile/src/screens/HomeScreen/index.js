import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreSearch } from '../../api/search';
import { BasketButton } from '../../components/basket/BasketButton';
import { DatesSheet } from '../../components/calendar/DatesSheet';
import { Screen, useBottomClearance } from '../../components/layout';
import { CitySheet } from '../../components/places/CitySheet';
import { Button, IconButton, Stack } from '../../components/ui';
import { findDevice } from '../../services/location';
import { useOnline } from '../../state/network';
import { useSearch, useSearchPlace } from '../../state/search';
import { FilterSheet } from './components/FilterSheet';
import { GearSheet } from './components/GearSheet';
import { MapResults } from './components/MapResults';
import { QuickFilters } from './components/QuickFilters';
import { ResultsMap } from './components/ResultsMap';
import { SearchCapsule } from './components/SearchCapsule';
import { StoreList } from './components/StoreList';
import { RESULTS_HEIGHT, useStyles } from './HomeScreen.styles';
import { useHasBeenShown } from './useHasBeenShown';
import { useRefreshOnReturn } from './useRefreshOnReturn';

const CONTROLS_HEIGHT = 116;

function Search({ place }) {
  'use memo';
  const styles = useStyles();
  const safeTop = useSafeAreaInsets().top;
  // Offline, the banner above has taken the status bar's place.
  const top = useOnline() ? safeTop : 0;
  const bottom = useBottomClearance();
  const {
    mapArea,
    radiusKm,
    range,
    filters,
    recentPlaces,
    setPlace,
    setRange,
  } = useSearch();
  const area = useMemo(
    () => mapArea ?? { lat: place.lat, lng: place.lng, radiusKm },
    [mapArea, place, radiusKm],
  );
  const query = useStoreSearch({ area, range, filters }, { persist: !mapArea });

  useRefreshOnReturn(query);
  // The map is slow to set up, so the first results, or a linked screen on top, come before it.
  const isAnswered = query.isFetched || !query.isLoading;
  const hasMap = useDeferredValue(useHasBeenShown() && isAnswered, false);

  const [listed, setListed] = useState(false);
  const [sheet, setSheet] = useState(null);
  const [locationFailure, setLocationFailure] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const closeSheet = () => setSheet(null);

  function openWhere(failure = null) {
    setLocationFailure(failure);
    setSheet('where');
  }

  function goToDevice(point) {
    setPlace({ ...point, name: 'Near me', isDevice: true });
    closeSheet();
  }

  function goToCity(city) {
    setPlace(city);
    // Someone who set out to search somewhere needs dates next.
    setSheet(range || locationFailure ? null : 'when');
  }

  async function locate() {
    const { point, failure } = await findDevice();
    if (point) goToDevice(point);
    else openWhere(failure);
  }

  const results = { query, area, onChangePlace: () => openWhere() };
  return (
    <View style={styles.fill}>
      <View
        style={[
          styles.controls,
          listed && styles.solidControls,
          { paddingTop: top },
        ]}
      >
        <SearchCapsule
          placeName={mapArea ? 'Map area' : place.name}
          onWhere={() => openWhere()}
          onWhen={() => setSheet('when')}
          onFilters={() => setSheet('filters')}
        />
        <QuickFilters onSearchGear={() => setSheet('gear')} />
      </View>

      <View aria-hidden={listed} inert={listed} style={styles.layer}>
        {hasMap && (
          <ResultsMap
            place={place}
            area={area}
            pins={query.data?.firstPage.pins}
            selectedId={selectedId}
            insets={{
              top: top + CONTROLS_HEIGHT,
              bottom: bottom + RESULTS_HEIGHT,
            }}
          />
        )}
      </View>
      {listed && <StoreList {...results} />}

      <View style={[styles.dock, { bottom }]}>
        <View style={styles.buttons}>
          <Stack row grow style={styles.untouchable}>
            <BasketButton />
          </Stack>
          <Button
            compact
            label={listed ? 'Map' : 'List'}
            icon={listed ? 'map' : 'list'}
            onPress={() => setListed(!listed)}
            style={styles.toggle}
          />
          <Stack row grow justify="flex-end" style={styles.untouchable}>
            {!listed && (
              <IconButton
                variant="outlined"
                icon="navigate"
                color="accent"
                label="Search near me"
                onPress={locate}
              />
            )}
          </Stack>
        </View>
        {!listed && <MapResults {...results} onSelect={setSelectedId} />}
      </View>

      <CitySheet
        visible={sheet === 'where'}
        title="Where do you need gear?"
        recent={recentPlaces}
        locationFailure={locationFailure}
        onChoose={goToCity}
        onLocate={goToDevice}
        onClose={closeSheet}
      />
      <DatesSheet
        visible={sheet === 'when'}
        value={range}
        onChange={setRange}
        onClose={closeSheet}
      />
      {sheet === 'gear' && <GearSheet onClose={closeSheet} />}
      {sheet === 'filters' && (
        <FilterSheet place={mapArea ?? place} onClose={closeSheet} />
      )}
    </View>
  );
}

export default function HomeScreen() {
  // Onboarding has given everyone who gets here a home city.
  const place = useSearchPlace();
  return (
    <Screen header={false} scroll={false} padded={false}>
      <Search place={place} />
    </Screen>
  );
}
