import { useNavigation } from '@react-navigation/native';
import { useMyItems } from '../../../api/items';
import { Screen } from '../../../components/layout';
import { Button, EmptyState } from '../../../components/ui';
import { openTab } from '../../../navigation/navigationRef';

export function StoreOpened({ store }) {
  const navigation = useNavigation();
  const hasItems = useMyItems({ sold: false }).data?.results.length > 0;
  return (
    <Screen
      title="Open your store"
      footer={
        <>
          <Button
            label={hasItems ? 'Add an item' : 'Add your first item'}
            onPress={() => navigation.replace('ListingEditor')}
          />
          <Button
            variant="quiet"
            label="Go to my listings"
            onPress={() => openTab('Listings')}
          />
        </>
      }
    >
      <EmptyState
        icon="checkmark-circle-outline"
        title="Your store is open"
        message={`Families around ${store.city} will find every item that you list in ${store.name}.`}
      />
    </Screen>
  );
}
