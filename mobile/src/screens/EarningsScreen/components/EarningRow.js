import { useNavigation } from '@react-navigation/native';
import { ItemThumbs, orderTitle } from '../../../components/orders';
import { Panel, Row, Stack, Text } from '../../../components/ui';
import { useLargeText } from '../../../theme';
import { formatRange } from '../../../utils/days';
import { formatMoney } from '../../../utils/money';

function payoutState({ money, earningsCents, problem }) {
  if (money.paidOutCents >= earningsCents)
    return { label: 'Paid', color: 'good' };
  return problem
    ? { label: 'On hold', color: 'bad' }
    : { label: 'Pending', color: 'waiting' };
}

export function EarningRow({ order }) {
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const amount = formatMoney(order.earningsCents, order.currency);
  const subtitle = `${order.customer.displayName} · ${formatRange(order.start, order.end)}`;
  const payout = payoutState(order);
  return (
    <Panel flush>
      <Row
        label={`${orderTitle(order)}, ${subtitle}, ${amount}, ${payout.label}`}
        leading={<ItemThumbs items={order.items} size={44} />}
        title={orderTitle(order)}
        subtitle={subtitle}
        trailing={
          <Stack gap={0} align={isLarge ? 'flex-start' : 'flex-end'}>
            <Text variant="strong">{amount}</Text>
            <Text variant="caption" color={payout.color}>
              {payout.label}
            </Text>
          </Stack>
        }
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
      />
    </Panel>
  );
}
