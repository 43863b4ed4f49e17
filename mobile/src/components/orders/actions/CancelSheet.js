import { formatMoney } from '../../../utils/money';
import { Button, Sheet, Stack, Text, ValueLine } from '../../ui';
import { isProvider, isRequest, otherParty } from '../facts';

export function CancelSheet({ order, send, onClose }) {
  const money = (cents) => formatMoney(cents, order.currency);
  const { heldCents } = order.money;
  const provider = isProvider(order);
  return (
    <Sheet
      visible
      title={isRequest(order) ? 'Cancel this request?' : 'Cancel this order?'}
      onClose={onClose}
      footer={
        <>
          <Button
            needsNetwork
            variant="danger"
            label="Yes, cancel it"
            onPress={() => send()}
          />
          <Button variant="quiet" label="Do not cancel" onPress={onClose} />
        </>
      }
    >
      <Stack gap={2}>
        {isRequest(order) ? (
          <ValueLine
            strong
            color="good"
            label="Released on the card"
            hint="Nothing has been charged"
            value={money(order.cancelRefundCents)}
          />
        ) : (
          <ValueLine
            strong
            color="good"
            label={provider ? 'Refund to the family' : 'Your refund'}
            hint="In full, service fee included"
            value={money(order.cancelRefundCents)}
          />
        )}
        {heldCents > 0 && (
          <ValueLine label="Deposit released" value={money(heldCents)} />
        )}
        {provider && (
          <ValueLine
            label="You no longer earn"
            value={money(order.earningsCents)}
          />
        )}
      </Stack>
      <Text color="quiet">{`${otherParty(order)} is told at once. This cannot be undone.`}</Text>
    </Sheet>
  );
}
