import { useChosenCard } from '../../../api/cards';
import { CardPicker } from '../../payments/CardPicker';
import { Button, Sheet, Text } from '../../ui';
import { isRequest } from '../facts';

export function CardSheet({ order, send, onClose }) {
  const card = useChosenCard();
  return (
    <Sheet
      visible
      title="Use another card"
      onClose={onClose}
      footer={
        <Button
          needsNetwork
          disabled={!card}
          label="Use this card"
          onPress={() => send({ card: card.token })}
        />
      }
    >
      <Text color="quiet">
        {isRequest(order)
          ? `The total is reserved on the new card and released on the old one. ${order.store.name} can then accept.`
          : 'The new card takes over the deposit and anything that is still owed on this order.'}
      </Text>
      <CardPicker />
    </Sheet>
  );
}
