import { useState } from 'react';
import { useChosenCard } from '../../../api/cards';
import { useOrderAction } from '../../../api/orders';
import { Screen } from '../../../components/layout';
import { CardPicker } from '../../../components/payments/CardPicker';
import { GearLine } from '../../../components/trials/GearLine';
import { KeepSum } from '../../../components/trials/KeepSum';
import { Button, Notice, Panel, Text } from '../../../components/ui';
import { OrderAction } from '../../../generated/enums';
import { haptics } from '../../../services/haptics';
import { formatMoney } from '../../../utils/money';

export function Purchase({ order, item }) {
  const act = useOrderAction(order.id);
  const card = useChosenCard();
  const [refusal, setRefusal] = useState(null);
  const [needsCard, setNeedsCard] = useState(false);
  const { itemId, keep } = item;
  const money = (cents) => formatMoney(cents, order.currency);
  const isOpen = order.actions.includes(OrderAction.KEEP);

  async function pay() {
    setRefusal(null);
    try {
      if (needsCard)
        await act.mutateAsync({
          action: OrderAction.REPLACE_CARD,
          card: card.token,
        });
      await act.mutateAsync({
        action: OrderAction.KEEP,
        itemId,
        expectedChargeCents: keep.chargeCents,
      });
      haptics.success();
    } catch (error) {
      if (error.unanswered) throw error;
      haptics.failure();
      setRefusal(error);
      if (error.code === 'card_declined') setNeedsCard(true);
    }
  }

  const footer = (
    <>
      {refusal && (
        <Notice
          tone="bad"
          title={refusal.code === 'card_declined' && 'Nothing was charged'}
        >
          {refusal.message}
        </Notice>
      )}
      {needsCard && <CardPicker />}
      <Button
        label={`Pay ${money(keep.chargeCents)} and keep it`}
        needsNetwork
        disabled={!isOpen || (needsCard && !card)}
        onPress={pay}
      />
    </>
  );
  return (
    <Screen title="Keep it" footer={footer}>
      <GearLine
        item={item}
        size={72}
        caption={`Used, from ${order.store.name}`}
      />
      <Panel>
        <KeepSum sum={keep} currency={order.currency} />
      </Panel>
      {!isOpen && (
        <Notice tone="waiting">
          {order.money.settling
            ? 'A payment on this order is still going through. This page will update by itself.'
            : 'It can be kept only while you have it, between handover and return.'}
        </Notice>
      )}
      {item.newPriceCents > keep.salePriceCents && (
        <Notice
          tone="good"
          icon="leaf"
        >{`Its price is ${money(item.newPriceCents - keep.salePriceCents)} less than the provider says a new one costs.`}</Notice>
      )}
      <Text variant="caption" color="quiet">
        This order’s card is charged once. From then on it is yours, and there
        is nothing to return.
      </Text>
    </Screen>
  );
}
