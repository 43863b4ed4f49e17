import { useNavigation } from '@react-navigation/native';
import {
  describeNextStep,
  FamilyGlance,
  GearAndDates,
  Quotation,
  TimeLeft,
} from '../../../components/orders';
import { ActionButton } from '../../../components/orders/actions';
import { LateGearWarning } from '../../../components/orders/LateGearWarning';
import {
  Icon,
  Notice,
  Stack,
  StatusChip,
  Tappable,
  Text,
} from '../../../components/ui';
import { NextStep, OrderAction } from '../../../generated/enums';
import { formatMoney } from '../../../utils/money';
import { formatDistance } from '../../../utils/text';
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
  const holdUp = order.next.step !== NextStep.ANSWER && describeNextStep(order);
  const button = { order, onStart, compact: true };

  return (
    <Stack
      role="group"
      aria-label={`Request from ${family}`}
      style={styles.card}
    >
      <Stack row wrap gap={1} justify="space-between">
        <TimeLeft until={order.expiresAt} />
        <Text variant="header" plain color="accent">
          <Text variant="caption" color="quiet">
            {'You earn '}
          </Text>
          {formatMoney(order.earningsCents, order.currency)}
        </Text>
      </Stack>
      <Tappable
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
      >
        <GearAndDates order={order}>
          <Icon name="chevron-forward" size={18} color="quiet" />
        </GearAndDates>
      </Tappable>
      {(order.trial || order.delivered) && (
        <Stack row wrap gap={2}>
          {order.trial && (
            <StatusChip tone="info" icon="flask" label={trialLabel(order)} />
          )}
          {order.delivered && (
            <StatusChip
              icon="car"
              label={`Delivery, about ${formatDistance(order.delivery.distanceKm)}`}
            />
          )}
        </Stack>
      )}
      <FamilyGlance customer={order.customer} />
      <Quotation text={order.note} />
      <LateGearWarning order={order} />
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
