import { useOrder } from '../../api/orders';
import { QueryBoundary, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { Purchase } from './components/Purchase';
import { Receipt } from './components/Receipt';

function whyNot(item) {
  if (!item?.salePriceCents) return 'It is not for sale.';
  return item.keep?.blocked
    ? 'Another family has booked it after you.'
    : 'Gear can be kept only while you have it on rent.';
}

export default function KeepScreen({ route, navigation }) {
  const { orderId, itemId } = route.params;
  const query = useOrder(orderId);
  const order = query.data;
  const item = order?.items.find((other) => other.itemId === itemId);

  if (item?.kept) return <Receipt order={order} item={item} />;
  if (item?.keep && !item.keep.blocked)
    return <Purchase order={order} item={item} />;
  return (
    <Screen title="Keep it">
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="heart-dislike-outline"
            title="This cannot be kept"
            message={whyNot(item)}
            action={{
              label: 'See the order',
              onPress: () => navigation.popTo('Order', { orderId }),
            }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
