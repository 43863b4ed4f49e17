import { useNavigation } from '@react-navigation/native';
import { makeStyles, useLargeText, useTheme } from '../../theme';
import { formatRange } from '../../utils/days';
import { formatMoney } from '../../utils/money';
import { plural } from '../../utils/text';
import { Divider, Icon, Panel, Stack, Text } from '../ui';
import { ItemThumbs } from './ItemThumbs';
import { isCalledOff, isProvider, orderTitle, otherParty } from './facts';
import { describeNextStep } from './nextStep';
import { OrderStatusChip } from './OrderStatusChip';

function NextLine({ step }) {
  const styles = useStyles();
  const { text, wash } = useTheme().tones[step.tone];
  return (
    <Stack row gap={2} style={[styles.next, { backgroundColor: wash }]}>
      <Icon name={step.icon} size={16} style={{ color: text }} />
      <Text variant="label" style={[styles.shrink, { color: text }]}>
        {step.title}
      </Text>
    </Stack>
  );
}

export function OrderCard({ order }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const step = describeNextStep(order);
  const dates = formatRange(order.start, order.end);
  const amount = formatMoney(
    isProvider(order) ? order.earningsCents : order.totalCents,
    order.currency,
  );

  return (
    <Panel onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Stack row>
        {!isLarge && <ItemThumbs items={order.items} />}
        <Stack grow gap={1}>
          <Text variant="strong" numberOfLines={2}>
            {orderTitle(order)}
          </Text>
          <Stack row={!isLarge} gap={isLarge ? 1 : 2} justify="space-between">
            <Text
              variant="caption"
              color="quiet"
              numberOfLines={1}
              style={styles.shrink}
            >
              {order.trial && 'Trial · '}
              {otherParty(order)}
            </Text>
            <OrderStatusChip order={order} />
          </Stack>
        </Stack>
      </Stack>
      <Divider />
      <Stack row wrap gap={1} justify="space-between">
        <Text>
          {dates}
          <Text color="quiet"> · {plural(order.days, 'day')}</Text>
        </Text>
        <Text
          variant="strong"
          color={isCalledOff(order) ? 'quiet' : 'accent'}
          style={isCalledOff(order) && styles.struck}
        >
          {amount}
        </Text>
      </Stack>
      {step && <NextLine step={step} />}
    </Panel>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  next: {
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderRadius: radius.field,
  },
  shrink: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
