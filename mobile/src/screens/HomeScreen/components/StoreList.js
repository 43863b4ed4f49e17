import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { PagedList, useBottomClearance } from '../../../components/layout';
import {
  EmptyState,
  Segmented,
  SkeletonList,
  Stack,
  Text,
} from '../../../components/ui';
import { SearchSort } from '../../../generated/enums';
import { useSearch } from '../../../state/search';
import { makeStyles, useTheme } from '../../../theme';
import { countDays } from '../../../utils/days';
import { plural } from '../../../utils/text';
import { NO_RESULTS, WaysOut } from './NoResults';
import { StoreCard } from './StoreCard';

const SORTS = [
  { value: SearchSort.DISTANCE, label: 'Nearest' },
  { value: SearchSort.PRICE, label: 'Cheapest' },
  { value: SearchSort.RATING, label: 'Best rated' },
];

// A late page would have several cards drawn in one go, which stalls the scroll.
const SCREENS_AHEAD = 3;

const renderStore = ({ item }) => <StoreCard store={item} />;
const cardShape = ({ items }) => items.length;

export function StoreList({ query, area, onChangePlace }) {
  'use memo';
  const styles = useStyles();
  const { space, tabBar } = useTheme();
  const clearance = useBottomClearance();
  const { range, filters, setFilters } = useSearch();
  const list = useRef(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [area.lat, area.lng, area.radiusKm, range, filters]);

  // The map keeps its last pins while it waits, but a list must not show another search's prices.
  const shown = query.isPlaceholderData
    ? { ...query, data: undefined, hasNextPage: false }
    : query;
  const prices = range
    ? `Totals for ${plural(countDays(range.start, range.end), 'day')}, fee included`
    : 'Add dates to see totals';
  const hints = shown.data?.firstPage.hints;

  const header = (
    <Stack gap={2}>
      <Segmented
        label="Sort by"
        options={SORTS}
        value={filters.sort}
        onChange={(sort) => setFilters({ sort })}
      />
      <Text variant="caption" color="quiet" align="center">
        Within {area.radiusKm} km · {prices}
      </Text>
    </Stack>
  );
  return (
    <View style={styles.page}>
      <PagedList
        ref={list}
        query={shown}
        renderItem={renderStore}
        getItemType={cardShape}
        onEndReachedThreshold={SCREENS_AHEAD}
        header={!hints && header}
        skeleton={<SkeletonList count={3} height={230} />}
        empty={
          hints && (
            <>
              <EmptyState
                icon="search-outline"
                title={NO_RESULTS}
                style={styles.empty}
              />
              <WaysOut hints={hints} onChangePlace={onChangePlace} />
            </>
          )
        }
        contentContainerStyle={{
          paddingHorizontal: tabBar.inset,
          paddingTop: space(3),
          paddingBottom: clearance + space(18),
        }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  empty: { paddingBottom: space(5) },
}));
