import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../theme';
import { Button } from '../ui';
import { QueryBoundary } from './QueryBoundary';
import { useBottomClearance } from './useBottomClearance';
import { useRefreshControl } from './useRefreshControl';

const NO_ROWS = [];
const byId = (row) => row.id;
// New rows at the top should show, not push the list down out of sight.
const FROM_THE_TOP = { disabled: true };

function NextPage({ query }) {
  const { colors, space } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.accent}
        style={{ margin: space(5) }}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="quiet"
      label="The rest did not load. Try again"
      onPress={() => query.fetchNextPage()}
    />
  );
}

export function PagedList({
  query,
  empty,
  header,
  skeleton,
  gap = 3,
  padded = true,
  ...props
}) {
  const { gutter, space } = useTheme();
  const clearance = useBottomClearance();
  const spacing = space(gap);
  const Gap = useCallback(
    () => <View style={{ height: spacing }} />,
    [spacing],
  );

  function loadMore() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={query.data?.results ?? NO_ROWS}
      keyExtractor={byId}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        header ? (
          <View style={{ paddingBottom: space(4) }}>{header}</View>
        ) : null
      }
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => empty}
        </QueryBoundary>
      }
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={loadMore}
      onEndReachedThreshold={0.6}
      refreshControl={useRefreshControl(query.refetch)}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: padded ? gutter : 0,
        paddingTop: space(2),
        paddingBottom: clearance + space(6),
      }}
      {...props}
    />
  );
}
