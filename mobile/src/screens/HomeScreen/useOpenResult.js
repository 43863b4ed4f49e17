import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { addToBasket } from '../../state/basket';
import { useSearch } from '../../state/search';

/** The ways out of a search, each of which takes its dates along. */
export function useOpenResult() {
  const navigation = useNavigation();
  const range = useSearch((state) => state.range);
  return useMemo(
    () => ({
      openStore: ({ id }) =>
        navigation.navigate('Store', { storeId: id, ...range }),
      openItem: ({ id }) =>
        navigation.navigate('Item', { itemId: id, ...range }),
      async fillBasket({ id, basket }) {
        const filled = await addToBasket({
          storeId: id,
          itemIds: basket.itemIds,
          replace: true,
          ...range,
        });
        if (filled) navigation.navigate('Basket');
      },
    }),
    [navigation, range],
  );
}
