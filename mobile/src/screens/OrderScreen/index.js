import { useOrder } from '../../api/orders';
import { QueryBoundary, Screen } from '../../components/layout';
import { SkeletonList } from '../../components/ui';
import { OrderStory } from './components/OrderStory';

export default function OrderScreen({ route }) {
  const query = useOrder(route.params.orderId);
  if (query.data)
    return <OrderStory order={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title="Order">
      <QueryBoundary query={query} skeleton={<SkeletonList height={140} />} />
    </Screen>
  );
}
