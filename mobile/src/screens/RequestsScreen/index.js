import { useMe } from '../../api/me';
import { useOrderCounts, useRequests } from '../../api/orders';
import { PagedList, Screen } from '../../components/layout';
import { groupRivals } from '../../components/orders';
import { useActionFlow } from '../../components/orders/actions';
import { NoStoreYet } from '../../components/store/NoStoreYet';
import { SkeletonList } from '../../components/ui';
import { plural } from '../../utils/text';
import { NoRequests } from './components/NoRequests';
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
        empty={<NoRequests />}
      />
      {sheet}
    </Screen>
  );
}

export default function RequestsScreen() {
  if (useMe().data.storeId) return <Inbox />;
  return (
    <Screen large title="Requests">
      <NoStoreYet />
    </Screen>
  );
}
