import { useOrderAvailability } from '../../api/availability';
import { useOrder } from '../../api/orders';
import { QueryBoundary, Screen, useGoBack } from '../../components/layout';
import { EmptyState, SkeletonList } from '../../components/ui';
import { OrderAction } from '../../generated/enums';
import { DatesEditor } from './components/DatesEditor';

const CHANGES = [OrderAction.PROPOSE_CHANGE, OrderAction.END_EARLY];

function CannotChange({ order }) {
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="calendar-outline"
      title="The dates cannot change now"
      message={
        order.change
          ? 'A proposal of other dates is waiting for its answer.'
          : 'Dates can change from acceptance until the gear is back.'
      }
      action={{ label: 'Back to the order', onPress: goBack }}
    />
  );
}

export default function ChangeDatesScreen({ route }) {
  const { orderId } = route.params;
  const order = useOrder(orderId);
  const availability = useOrderAvailability(orderId);
  const canChange = order.data?.actions.some((action) =>
    CHANGES.includes(action),
  );
  if (canChange && availability.data)
    return <DatesEditor order={order.data} calendar={availability.data} />;

  return (
    <Screen title="Change dates">
      <QueryBoundary
        query={order.data && canChange ? availability : order}
        skeleton={<SkeletonList count={2} height={220} />}
      >
        {() => <CannotChange order={order.data} />}
      </QueryBoundary>
    </Screen>
  );
}
