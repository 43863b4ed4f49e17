import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { Button, Notice, Sheet, Stack, toast, ValueLine } from '../../ui';
import { GearAndDates } from '../GearAndDates';
import { contendersOf } from '../rivalry';
import { RivalsTimeline } from '../RivalsTimeline';
import { TrialNotice } from '../TrialNotice';

function Displaced({ order }) {
  if (order.rivals.length === 0)
    return <Notice tone="good">No other request wants these days.</Notice>;
  const names = order.rivals.map((rival) => rival.customerName).join(' and ');
  return (
    <>
      <Notice
        tone="waiting"
        icon="people"
        title={`This rejects ${plural(order.rivals.length, 'other request')}`}
      >
        {`${names} will be told that the days are taken, and will pay nothing.`}
      </Notice>
      <RivalsTimeline
        contenders={contendersOf([order])}
        currency={order.currency}
        chosenId={order.id}
      />
    </>
  );
}

export function AcceptSheet({ order, send, onClose }) {
  const navigation = useNavigation();
  const money = (cents) => formatMoney(cents, order.currency);

  async function accept() {
    try {
      await send();
    } catch (error) {
      if (error.code === 'gateway_unavailable') {
        onClose();
        toast.info(
          'The bank is slow to answer. There is no need to accept again.',
        );
        return;
      }
      if (error.unanswered) throw error;
      onClose();
      toast.error(error);
      if (error.problem.order?.rejection)
        navigation.navigate('Order', { orderId: order.id });
    }
  }

  return (
    <Sheet
      visible
      title={`Lend to ${order.customer.displayName}?`}
      onClose={onClose}
      footer={
        <Button
          needsNetwork
          variant="success"
          label="Accept and charge"
          onPress={accept}
        />
      }
    >
      <GearAndDates order={order} />
      <Stack gap={2}>
        <ValueLine
          strong
          label="You earn"
          color="good"
          value={money(order.earningsCents)}
        />
        <ValueLine
          label="Charged to the family now"
          value={money(order.totalCents)}
        />
        {order.depositCents > 0 && (
          <ValueLine label="Deposit held" value={money(order.depositCents)} />
        )}
      </Stack>
      <TrialNotice order={order} />
      <Displaced order={order} />
    </Sheet>
  );
}
