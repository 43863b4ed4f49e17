import { useNavigation } from '@react-navigation/native';
import { useFreeGearNearby } from '../../../api/search';
import { GearShelf } from '../../../components/gear/GearShelf';
import { QueryBoundary } from '../../../components/layout';
import { isCalledOff, isProvider } from '../../../components/orders';
import { Section, Skeleton, Text } from '../../../components/ui';
import { openTab } from '../../../navigation/navigationRef';
import { useSearch } from '../../../state/search';
import { formatRange } from '../../../utils/days';

function Suggestions({ order: { start, end, items, store } }) {
  const navigation = useNavigation();
  const query = useFreeGearNearby({
    category: items[0].category,
    near: { lat: store.publicLat, lng: store.publicLng },
    start,
    end,
    exceptItemIds: items.map((item) => item.itemId),
  });

  function search() {
    useSearch.getState().setRange({ start, end });
    openTab('Home');
  }

  return (
    <Section
      title={`Available ${formatRange(start, end)}`}
      action={{ label: 'Search', onPress: search }}
    >
      <QueryBoundary query={query} skeleton={<Skeleton height={180} />}>
        {(gear) =>
          gear.length > 0 ? (
            <GearShelf
              items={gear}
              onOpen={(item) =>
                navigation.navigate('Item', { itemId: item.id, start, end })
              }
            />
          ) : (
            <Text color="quiet">
              Nothing similar is free nearby on these days. Try a wider search.
            </Text>
          )
        }
      </QueryBoundary>
    </Section>
  );
}

/** For a family that was let down and still needs the gear. */
export function SimilarGear({ order }) {
  const wasLetDown =
    !isProvider(order) &&
    isCalledOff(order) &&
    order.cancelledBy !== order.role;
  return wasLetDown && order.start >= order.today ? (
    <Suggestions order={order} />
  ) : null;
}
