import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { DatesSheet } from '../../../components/calendar/DatesSheet';
import { GearTile } from '../../../components/gear/GearTile';
import { QueryBoundary } from '../../../components/layout';
import { Button, Chip, Skeleton, Stack, Text } from '../../../components/ui';
import { useLargeText } from '../../../theme';
import { formatRange } from '../../../utils/days';
import { formatAgeRange } from '../../../utils/labels';
import { useStyles } from '../StoreScreen.styles';

const toTile = (item) => ({
  ...item,
  photoUrl: item.photos[0],
  totalCents: item.free ? item.price.totalCents : null,
  keepable: item.salePriceCents !== null,
});

export function GearGrid({ query, range, onChangeRange }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const [choosing, setChoosing] = useState(false);

  function tileOf(item) {
    const isTaken = item.free === false;
    return (
      <GearTile
        key={item.id}
        item={toTile(item)}
        width={isLarge ? '100%' : '48%'}
        dimmed={isTaken}
        caption={
          isTaken
            ? 'Not free for these dates'
            : formatAgeRange(item.ageBand, item.oldestAgeBand)
        }
        onPress={() =>
          navigation.navigate('Item', { itemId: item.id, ...range })
        }
      />
    );
  }

  return (
    <Stack>
      <Stack row wrap justify="space-between" style={styles.gearHeading}>
        <Text variant="section">Gear</Text>
        <Chip
          icon="calendar-outline"
          label={range ? formatRange(range.start, range.end) : 'Add dates'}
          onPress={() => setChoosing(true)}
        />
      </Stack>
      <QueryBoundary query={query} skeleton={<Skeleton height={200} />}>
        {({ results }) =>
          results.length > 0 ? (
            <View style={styles.grid}>{results.map(tileOf)}</View>
          ) : (
            <Text color="quiet">Nothing is listed right now.</Text>
          )
        }
      </QueryBoundary>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label="Show more gear"
          onPress={() => query.fetchNextPage({ throwOnError: true })}
        />
      )}
      <DatesSheet
        visible={choosing}
        value={range}
        onChange={onChangeRange}
        onClose={() => setChoosing(false)}
      />
    </Stack>
  );
}
