import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useOrder } from '../../../api/orders';
import {
  ItemThumbs,
  OrderStatusChip,
  orderTitle,
} from '../../../components/orders';
import { Panel, Stack, Text } from '../../../components/ui';
import { useLargeText } from '../../../theme';
import { formatRange } from '../../../utils/days';
import { useStyles } from '../ConversationScreen.styles';

export function OrderBanner({ orderId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const order = useOrder(orderId).data;
  if (!order) return null;

  const dates = formatRange(order.start, order.end);
  return (
    <Panel
      style={styles.banner}
      onPress={() => navigation.navigate('Order', { orderId }, { pop: true })}
    >
      <Stack row>
        <ItemThumbs items={order.items} size={40} />
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {orderTitle(order)}
          </Text>
          <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.4}>
            {dates}
          </Text>
        </Stack>
        {!isLarge && (
          <View>
            <OrderStatusChip order={order} />
          </View>
        )}
      </Stack>
    </Panel>
  );
}
