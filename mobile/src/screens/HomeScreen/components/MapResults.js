import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { useScreenWidth } from '../../../components/layout';
import { Button, Panel, Skeleton, Text } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { makeStyles, useTheme } from '../../../theme';
import { MapCard, MAP_CARD_HEIGHT } from './MapCard';
import { NO_RESULTS, WaysOut } from './NoResults';

const GAP = 10;
const PEEK = 36;
const MOSTLY_VISIBLE = { itemVisiblePercentThreshold: 60, minimumViewTime: 80 };

function Cards({ query, onSelect }) {
  const { tabBar } = useTheme();
  const rowWidth = useScreenWidth();
  const { results } = query.data;
  const width = rowWidth - 2 * tabBar.inset - (results.length > 1 ? PEEK : 0);
  const select = useCallback(
    ({ viewableItems }) => viewableItems[0] && onSelect(viewableItems[0].key),
    [onSelect],
  );

  return (
    <FlatList
      // Another search starts again at its first card.
      key={results[0].id}
      horizontal
      data={results}
      renderItem={({ item }) => <MapCard store={item} width={width} />}
      initialNumToRender={2}
      windowSize={5}
      snapToInterval={width + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      viewabilityConfig={MOSTLY_VISIBLE}
      onViewableItemsChanged={select}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isPlaceholderData &&
        query.fetchNextPage({ cancelRefetch: false })
      }
      contentContainerStyle={{ gap: GAP, paddingHorizontal: tabBar.inset }}
    />
  );
}

function Message({ text, children }) {
  const styles = useStyles();
  return (
    <Panel style={styles.inset}>
      <Text variant="strong" align="center" role="status">
        {text}
      </Text>
      {children}
    </Panel>
  );
}

function Content({ query, onSelect, onChangePlace }) {
  const styles = useStyles();
  const { radius } = useTheme();
  const { data, isPlaceholderData } = query;
  const isUnanswered = !data || isPlaceholderData;

  if (isUnanswered && query.isPaused)
    return <Message text="This search will run once you are back online." />;
  if (isUnanswered && query.isError) {
    return (
      <Message text={query.error.message}>
        <Button
          compact
          variant="secondary"
          label="Try again"
          onPress={() => query.refetch()}
        />
      </Message>
    );
  }
  if (data?.results.length > 0) {
    return (
      <View
        aria-busy={isPlaceholderData}
        style={isPlaceholderData && styles.stale}
      >
        {data.firstPage.pins.length === Limits.mapPins && (
          <Text variant="caption" color="onFill" style={styles.crowded}>
            The nearest {Limits.mapPins} stores are pinned
          </Text>
        )}
        <Cards query={query} onSelect={onSelect} />
      </View>
    );
  }
  if (isUnanswered) {
    return (
      <View style={styles.inset}>
        <Skeleton height={MAP_CARD_HEIGHT} radius={radius.card} />
      </View>
    );
  }
  return (
    <Message text={NO_RESULTS}>
      <WaysOut hints={data.firstPage.hints} onChangePlace={onChangePlace} />
    </Message>
  );
}

/** What lies over the bottom of the map: a card for each store, or why there is none. */
export function MapResults(props) {
  return (
    <View style={useStyles().frame}>
      <Content {...props} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, tabBar }) => ({
  crowded: {
    alignSelf: 'center',
    marginBottom: GAP,
    paddingHorizontal: space(3),
    paddingVertical: space(1),
    borderRadius: radius.button,
    backgroundColor: colors.overlay,
  },
  frame: { paddingBottom: GAP },
  inset: { marginHorizontal: tabBar.inset },
  stale: { opacity: 0.7 },
}));
