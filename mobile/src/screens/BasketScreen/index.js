import { useItems } from '../../api/items';
import { OtherGear } from '../../components/booking/OtherGear';
import { PriceBar } from '../../components/booking/PriceBar';
import { RentalDates } from '../../components/booking/RentalDates';
import { useRental } from '../../components/booking/useRental';
import { Screen } from '../../components/layout';
import { Button, EmptyState, Panel, Section, Text } from '../../components/ui';
import { openTab } from '../../navigation/navigationRef';
import {
  addToBasket,
  removeFromBasket,
  setBasketDates,
  useBasket,
} from '../../state/basket';
import { plural } from '../../utils/text';
import { useStyles } from './BasketScreen.styles';
import { BasketLine, isWithdrawn } from './components/BasketLine';

function FilledBasket({
  basket: { storeId, itemIds, start, end },
  navigation,
}) {
  const styles = useStyles();
  const items = useItems(itemIds);
  const forRent = !items.some(isWithdrawn);
  const rental = useRental(itemIds, start ? { start, end } : null, {
    enabled: forRent,
  });
  const { chosen } = rental;

  const footer = (
    <PriceBar
      rental={forRent ? rental : {}}
      idle={{
        figure: plural(itemIds.length, 'item'),
        caption: forRent ? 'Choose your days' : 'Not all are for rent',
      }}
    >
      <Button
        label="Book"
        needsNetwork
        disabled={!chosen}
        style={styles.action}
        onPress={() => navigation.navigate('Checkout', { itemIds, ...chosen })}
      />
    </PriceBar>
  );

  return (
    <Screen
      title="Basket"
      subtitle={items.find((item) => item.data)?.data.store.name}
      footer={footer}
    >
      <Panel flush>
        {itemIds.map((itemId, index) => (
          <BasketLine
            key={itemId}
            query={items[index]}
            onRemove={() => removeFromBasket([itemId])}
          />
        ))}
      </Panel>
      {forRent && (
        <Section title="Your dates">
          {itemIds.length > 1 && (
            <Text color="quiet">
              A day is free here when every item is. They are booked and
              accepted together.
            </Text>
          )}
          <RentalDates rental={rental} onChange={setBasketDates} />
        </Section>
      )}
      <OtherGear
        storeId={storeId}
        exceptIds={itemIds}
        dates={end && chosen}
        onAdd={(itemId) => addToBasket({ storeId, itemIds: [itemId] })}
      />
    </Screen>
  );
}

export default function BasketScreen({ navigation }) {
  const basket = useBasket();
  if (basket.itemIds.length > 0)
    return <FilledBasket basket={basket} navigation={navigation} />;
  return (
    <Screen title="Basket">
      <EmptyState
        icon="basket-outline"
        title="Your basket is empty"
        message="Add several things from one store and collect them in one trip."
        action={{ label: 'Find gear', onPress: () => openTab('Home') }}
      />
    </Screen>
  );
}
