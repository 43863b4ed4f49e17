import { isProvider } from '../../../components/orders';
import { ActionButton } from '../../../components/orders/actions';
import { Notice, Stack } from '../../../components/ui';
import { OrderAction } from '../../../generated/enums';
import { Limits } from '../../../generated/limits';

export function LateGearWarning({ order, onStart }) {
  if (!order.gearOverdue) return null;
  return (
    <Stack gap={2}>
      <Notice tone="bad" title="The gear is overdue with another family">
        {isProvider(order)
          ? 'It cannot be accepted or handed over until you have marked it as returned.'
          : `It may be back in time. From ${Limits.cancelHours} hours before your start you can leave this order with a full refund.`}
      </Notice>
      <ActionButton
        order={order}
        onStart={onStart}
        action={OrderAction.ASK_RELEASE}
      />
    </Stack>
  );
}
