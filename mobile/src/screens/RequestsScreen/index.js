import { useMe } from '../../api/me';
import { useOrderCounts, useRequests } from '../../api/orders';
import { PagedList, Screen } from '../../components/layout';
import { groupRivals } from '../../components/orders';
import { useActionFlow } from '../../components/orders/actions';
import { EmptyState, SkeletonList } from '../../components/ui';
import { openTab } from '../../navigation/navigationRef';
import { plural } from '../../utils/text';
import { RequestGroup } from './components/RequestGroup';

function Inbox() {
  const query = useRequests();
  const waiting = useOrderCounts().data?.requests;
  const requests = query.data?.results ?? [];
  const { start, sheet } = useActionFlow(requests);

  return (
    <Screen
      large
      title="Requests"
      subtitle={
        waiting > 0 &&
        `${plural(waiting, 'request')} to answer, most urgent first`
      }
      scroll={false}
      padded={false}
    >
      <PagedList
        query={query}
        data={groupRivals(requests)}
        gap={4}
        renderItem={({ item }) => (
          <RequestGroup requests={item.requests} onStart={start} />
        )}
        skeleton={<SkeletonList height={280} count={2} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title="No requests waiting"
            message="When a family asks for your gear, you answer it here."
            action={{
              label: 'See my listings',
              onPress: () => openTab('Listings'),
            }}
          />
        }
      />
      {sheet}
    </Screen>
  );
}

export default function RequestsScreen({ navigation }) {
  if (useMe().data.storeId) return <Inbox />;
  return (
    <Screen large title="Requests">
      <EmptyState
        icon="storefront-outline"
        title="Lend what you have outgrown"
        message="A store is free and takes about ten minutes. You set the prices and choose whom you lend to."
        action={{
          label: 'Open your store',
          onPress: () => navigation.navigate('StoreWizard'),
        }}
      />
    </Screen>
  );
}
