import { useItem } from '../../api/items';
import { useMyStore } from '../../api/stores';
import { QueryBoundary, Screen } from '../../components/layout';
import { NoStoreYet } from '../../components/store/NoStoreYet';
import { ListingForm } from './components/ListingForm';

export default function ListingEditorScreen({ route }) {
  const itemId = route.params?.itemId;
  const storeQuery = useMyStore();
  const itemQuery = useItem(itemId);
  const title = itemId ? 'Edit item' : 'New item';

  if (storeQuery.data && (!itemId || itemQuery.data)) {
    return (
      <ListingForm
        key={itemId}
        title={title}
        store={storeQuery.data}
        item={itemQuery.data}
      />
    );
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={storeQuery.data ? itemQuery : storeQuery}>
        {() => <NoStoreYet />}
      </QueryBoundary>
    </Screen>
  );
}
