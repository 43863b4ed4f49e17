import { isProvider, isRequest } from '../../../components/orders';
import { ActionButton } from '../../../components/orders/actions';
import { Notice, Stack, Text } from '../../../components/ui';
import { NextStep, OrderAction, OrderStatus } from '../../../generated/enums';
import { Limits } from '../../../generated/limits';
import { formatInstant } from '../../../utils/instants';

export function CancelTerms({ order, onStart }) {
  const provider = isProvider(order);
  const deadline = formatInstant(order.cancelBy, order.timeZone);
  if (provider && isRequest(order)) return null;

  if (order.actions.includes(OrderAction.CANCEL)) {
    return (
      <Stack gap={2}>
        <ActionButton
          compact
          order={order}
          onStart={onStart}
          action={OrderAction.CANCEL}
        />
        <Text variant="caption" color="quiet" align="center">
          {provider
            ? 'If you cancel, the family is refunded in full.'
            : `Full refund until ${deadline}.`}
        </Text>
      </Stack>
    );
  }

  const isUpcoming = isRequest(order) || order.status === OrderStatus.ACCEPTED;
  if (provider || !isUpcoming || order.next.step === NextStep.PAYMENT)
    return null;
  return (
    <Notice tone="neutral" icon="lock-closed" title="Too late to cancel">
      {`An order can be cancelled up to ${Limits.cancelHours} hours before it starts. For this one that was ${deadline}. If your plans have changed, tell ${order.store.name} in the chat.`}
    </Notice>
  );
}
