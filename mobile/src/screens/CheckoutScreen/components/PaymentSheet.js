import { useChosenCard } from '../../../api/cards';
import { CardPicker } from '../../../components/payments/CardPicker';
import { Button, Notice, Sheet, Text, ValueLine } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { formatMoney } from '../../../utils/money';
import { useIsCancellable } from './Terms';

export function PaymentSheet({ visible, quote, onPay, onClose }) {
  const card = useChosenCard();
  const isCancellable = useIsCancellable(quote);
  const money = (cents) => formatMoney(cents, quote.currency);
  const footer = (
    <Button
      label="Send request"
      icon="lock-closed"
      needsNetwork
      disabled={!card}
      onPress={() => onPay(card.token)}
    />
  );

  return (
    <Sheet visible={visible} title="Payment" onClose={onClose} footer={footer}>
      <ValueLine
        strong
        label="Total"
        hint={`Set aside now, charged only if ${quote.store.name} accepts`}
        value={money(quote.totalCents)}
      />
      {quote.depositCents > 0 && (
        <ValueLine
          label="Deposit"
          hint={`Held from acceptance until ${Limits.claimHours} hours after the return`}
          value={money(quote.depositCents)}
        />
      )}
      {!isCancellable && (
        <Notice tone="waiting">
          {`It starts within ${Limits.cancelHours} hours, so you cannot cancel once you have sent it.`}
        </Notice>
      )}
      <CardPicker />
      <Text variant="caption" color="quiet">
        This card is kept for this order’s later holds and charges: the deposit,
        extra or overdue days, and gear that you choose to keep. By sending the
        request you accept the provider’s conditions.
      </Text>
    </Sheet>
  );
}
