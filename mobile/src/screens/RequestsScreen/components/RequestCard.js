import { useNavigation } from '@react-navigation/native';
import {
  describeNextStep,
  FamilyGlance,
  ItemThumbs,
  orderTitle,
  Quotation,
  TimeLeft,
} from '../../../components/orders';
import { ActionButton } from '../../../components/orders/actions';
import {
  Notice,
  Stack,
  StatusChip,
  Tappable,
  Text,
} from '../../../components/ui';
import { NextStep, OrderAction } from '../../../generated/enums';
import { formatRange } from '../../../utils/days';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { useStyles } from '../RequestsScreen.styles';

function trialLabel({ items }) {
  return items.some((item) => item.reserved)
    ? 'Trial · reserves the item'
    : 'Trial';
}

export function RequestCard({ order, onStart }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const family = order.customer.displayName;
  const dates = `${formatRange(order.start, order.end)} · ${plural(order.days, 'day')}`;
  const earnings = formatMoney(order.earningsCents, order.currency);
  const holdUp = order.next.step !== NextStep.ANSWER && describeNextStep(order);
  const button = { order, onStart, compact: true };

  return (
    <Stack
      role="group"
      aria-label={`Request from ${family}`}
      style={styles.card}
    >
      <Stack row wrap gap={2}>
        <TimeLeft until={order.expiresAt} />
        {order.trial && (
          <StatusChip tone="info" icon="flask" label={trialLabel(order)} />
        )}
        {order.delivered && <StatusChip icon="car" label="You deliver" />}
      </Stack>
      <Tappable
        label={`${orderTitle(order)}, ${dates}, you earn ${earnings}`}
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
      >
        <Stack row>
          <ItemThumbs items={order.items} />
          <Stack grow gap={0}>
            <Text variant="strong" numberOfLines={2}>
              {orderTitle(order)}
            </Text>
            <Text variant="caption" color="quiet">
              {dates}
            </Text>
          </Stack>
          <Stack gap={0} align="flex-end">
            <Text variant="header" plain color="accent">
              {earnings}
            </Text>
            <Text variant="caption" color="quiet">
              you earn
            </Text>
          </Stack>
        </Stack>
      </Tappable>
      <FamilyGlance customer={order.customer} />
      <Quotation text={order.note} />
      {holdUp && (
        <Notice tone={holdUp.tone} icon={holdUp.icon} title={holdUp.title}>
          {holdUp.text}
        </Notice>
      )}
      <Stack gap={1}>
        <Stack row>
          <ActionButton {...button} grow action={OrderAction.REJECT} />
          <ActionButton {...button} grow action={OrderAction.ACCEPT} />
        </Stack>
        <ActionButton
          {...button}
          variant="quiet"
          action={OrderAction.PROPOSE_CHANGE}
        />
        <ActionButton
          {...button}
          variant="quiet"
          action={OrderAction.WITHDRAW_CHANGE}
        />
      </Stack>
    </Stack>
  );
}
