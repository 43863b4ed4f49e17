import { useMyItems } from '../../../api/items';
import { useMyStore } from '../../../api/stores';
import { NoItemsYet } from '../../../components/store/NoItemsYet';
import { StoreStatusNotice } from '../../../components/store/StoreStatusNotice';
import { EmptyState, SkeletonList } from '../../../components/ui';
import { openTab } from '../../../navigation/navigationRef';

/** An empty inbox names whatever keeps families from asking. */
export function NoRequests() {
  const store = useMyStore().data;
  const items = useMyItems({ sold: false });
  if (items.isLoading) return <SkeletonList height={280} count={2} />;
  return (
    <>
      {store && <StoreStatusNotice store={store} />}
      {items.data?.results.length === 0 ? (
        <NoItemsYet />
      ) : (
        <EmptyState
          icon="file-tray-outline"
          title="No requests waiting"
          message="When a family asks for your gear, you answer it here. Those that you accept are under Orders."
          action={{ label: 'See orders', onPress: () => openTab('Orders') }}
        />
      )}
    </>
  );
}
