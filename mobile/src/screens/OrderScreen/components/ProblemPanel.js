import { problemReasons, Quotation } from '../../../components/orders';
import { ActionButton } from '../../../components/orders/actions';
import { Panel, Text } from '../../../components/ui';
import { Actor, OrderAction } from '../../../generated/enums';
import { formatInstant } from '../../../utils/instants';

export function ProblemPanel({ order, onStart }) {
  const { reason, note, photos, by, at } = order.problem;
  const reporter = {
    [Actor.CUSTOMER]: order.customer.displayName,
    [Actor.PROVIDER]: order.store.name,
  }[by];
  const button = { order, onStart, compact: true };
  return (
    <Panel
      title={
        order.returnReport?.disputed
          ? 'The return is disputed'
          : problemReasons[reason].label
      }
    >
      <Text color="quiet">{`Reported on ${formatInstant(at, order.timeZone)}`}</Text>
      <Quotation by={reporter} text={note} photos={photos} />
      <ActionButton {...button} action={OrderAction.WITHDRAW_PROBLEM} />
      <ActionButton {...button} action={OrderAction.REFUND} />
    </Panel>
  );
}
