import { useNavigation } from '@react-navigation/native';
import { useBasket } from '../../state/basket';
import { IconButton } from '../ui';

export function BasketButton({ variant = 'outlined' }) {
  const navigation = useNavigation();
  const count = useBasket((basket) => basket.itemIds.length);
  if (count === 0) return null;
  return (
    <IconButton
      icon="basket-outline"
      label="Basket"
      badge={count}
      variant={variant}
      onPress={() => navigation.navigate('Basket')}
    />
  );
}
