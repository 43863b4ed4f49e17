import { useState } from 'react';
import { View } from 'react-native';
import { useCitySuggestions } from '../../api/places';
import { Limits } from '../../generated/limits';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useDebounced } from '../../hooks/useDebounced';
import { findDevice, LocationFailure } from '../../services/location';
import { makeStyles } from '../../theme';
import { formatRegion } from '../../utils/places';
import { Input } from '../form/Input';
import { Notice, Row, Sheet, SkeletonList, Text } from '../ui';

const FAILURE_NOTICES = {
  [LocationFailure.DENIED]:
    'Location is not allowed for this app. Type a city instead.',
  [LocationFailure.UNAVAILABLE]:
    'Your location could not be found. Type a city instead.',
};

function CityRows({ cities, icon, onChoose }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {cities.map((city) => (
        <Row
          key={`${city.name} ${city.lat} ${city.lng}`}
          icon={icon}
          title={city.name}
          subtitle={formatRegion(city)}
          onPress={() => onChoose(city)}
        />
      ))}
    </View>
  );
}

function Suggestions({ query, typed, onChoose }) {
  if (query.isPaused)
    return (
      <Notice tone="waiting">
        Cities can be looked up once you are back online.
      </Notice>
    );
  if (query.isError) {
    return (
      <Notice
        tone="bad"
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      >
        {query.error.message}
      </Notice>
    );
  }
  if (query.data?.length)
    return (
      <CityRows
        cities={query.data}
        icon="location-outline"
        onChoose={onChoose}
      />
    );
  if (!query.data || query.isPlaceholderData)
    return <SkeletonList count={3} height={52} />;
  return (
    <Text color="quiet" role="status">
      No city called “{typed}” was found. Check the spelling, or try a larger
      town nearby.
    </Text>
  );
}

function CityFinder({ onChoose, onLocate, recent = [], locationFailure }) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState(locationFailure);
  const typed = useDebounced(text.trim(), 150);
  const query = useCitySuggestions(typed);

  const [locate, locating] = useBusyPress(async () => {
    const found = await findDevice();
    setFailure(found.failure);
    if (found.point) await onLocate(found.point);
  });

  function chooseFirst() {
    const isCurrent = typed === text.trim() && !query.isPlaceholderData;
    if (isCurrent && query.data?.length) onChoose(query.data[0]);
  }

  return (
    <View style={styles.finder}>
      {failure && <Notice tone="waiting">{FAILURE_NOTICES[failure]}</Notice>}
      <Input
        autoFocus
        label="City name"
        icon="search"
        placeholder="City or town"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        submitBehavior="submit"
        maxLength={Limits.searchTextLength}
        value={text}
        onChangeText={setText}
        onSubmitEditing={chooseFirst}
      />
      {typed ? (
        <Suggestions query={query} typed={typed} onChoose={onChoose} />
      ) : (
        <View>
          <View style={styles.rows}>
            <Row
              icon="navigate"
              title={locating ? 'Finding you…' : 'Use my location'}
              onPress={locate}
            />
          </View>
          <CityRows cities={recent} icon="time-outline" onChoose={onChoose} />
        </View>
      )}
      <Text
        variant="caption"
        color="quiet"
        align="center"
        style={styles.credit}
      >
        Place names from GeoNames, CC BY 4.0
      </Text>
    </View>
  );
}

/** Asks for a city (`onChoose`) or the device's position (`onLocate`). The caller closes it. */
export function CitySheet({ visible, title, onClose, ...finder }) {
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <CityFinder {...finder} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // Tall enough for every suggestion, so that the field stays put while typing.
  finder: { minHeight: 710, gap: space(3) },
  credit: { marginTop: 'auto' },
  rows: { marginHorizontal: -space(4) },
}));
