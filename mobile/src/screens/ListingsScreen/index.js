import { useState } from 'react';
import { useMyItems } from '../../api/items';
import { useMyStore } from '../../api/stores';
import { PagedList, QueryBoundary, Screen } from '../../components/layout';
import { NoItemsYet } from '../../components/store/NoItemsYet';
import { NoStoreYet } from '../../components/store/NoStoreYet';
import { StoreStatusNotice } from '../../components/store/StoreStatusNotice';
import {
  EmptyState,
  IconButton,
  Panel,
  Row,
  Segmented,
  Stack,
} from '../../components/ui';
import { ListingActions } from './components/ListingActions';
import { ListingCard } from './components/ListingCard';

const SHELVES = [
  { value: false, label: 'My gear' },
  { value: true, label: 'Sold' },
];

export default function ListingsScreen({ navigation }) {
  const storeQuery = useMyStore();
  const [sold, setSold] = useState(false);
  const [opened, setOpened] = useState(null);
  const items = useMyItems({ sold });
  const store = storeQuery.data;
  const addItem = () => navigation.navigate('ListingEditor');

  if (!store) {
    return (
      <Screen large title="Listings">
        <QueryBoundary query={storeQuery}>{() => <NoStoreYet />}</QueryBoundary>
      </Screen>
    );
  }

  const header = (
    <Stack>
      <StoreStatusNotice store={store} />
      <Panel flush>
        <Row
          icon="storefront-outline"
          title={store.name}
          subtitle="Store settings and away dates"
          onPress={() => navigation.navigate('StoreSettings')}
        />
        <Row
          icon="calendar-outline"
          title="Schedule"
          subtitle="Handovers, returns and bookings"
          onPress={() => navigation.navigate('Schedule')}
        />
      </Panel>
      <Segmented
        label="Show"
        options={SHELVES}
        value={sold}
        onChange={setSold}
      />
    </Stack>
  );

  const empty = sold ? (
    <EmptyState
      icon="pricetag-outline"
      title="Nothing sold yet"
      message="Give an item a sale price, and a family can keep it after trying it."
    />
  ) : (
    <NoItemsYet />
  );

  return (
    <Screen
      large
      title="Listings"
      scroll={false}
      padded={false}
      actions={
        <IconButton
          variant="filled"
          icon="add"
          label="Add an item"
          onPress={addItem}
        />
      }
    >
      <PagedList
        query={items}
        header={header}
        empty={empty}
        renderItem={({ item }) => (
          <ListingCard item={item} onMore={() => setOpened(item)} />
        )}
      />
      {opened && (
        <ListingActions item={opened} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}
