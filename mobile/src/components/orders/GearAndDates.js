import { useLargeText } from '../../theme';
import { Stack, Text } from '../ui';
import { describeDates, orderTitle } from './facts';
import { ItemThumbs } from './ItemThumbs';

export function GearAndDates({ order, children }) {
  const isLarge = useLargeText();
  return (
    <Stack row>
      {!isLarge && <ItemThumbs items={order.items} />}
      <Stack grow gap={0}>
        <Text variant="strong" numberOfLines={2}>
          {orderTitle(order)}
        </Text>
        <Text color="quiet">{describeDates(order)}</Text>
      </Stack>
      {children}
    </Stack>
  );
}
