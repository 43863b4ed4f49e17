import { useNavigation } from '@react-navigation/native';
import { AddToCalendar } from '../../../components/calendar/AddToCalendar';
import { ItemThumbs, isRequest } from '../../../components/orders';
import { ActionButton } from '../../../components/orders/actions';
import { Panel, Row, Stack, StatusChip, Text } from '../../../components/ui';
import { OrderAction, OrderStatus } from '../../../generated/enums';
import { formatDay } from '../../../utils/days';
import { plural } from '../../../utils/text';
import { useStyles } from '../OrderScreen.styles';

const BOOKED = [OrderStatus.ACCEPTED, OrderStatus.ACTIVE];

function Day({ label, day, hint }) {
  return (
    <Stack gap={0} accessible style={useStyles().day}>
      <Text variant="overline" color="quiet">
        {label}
      </Text>
      <Text variant="strong">{formatDay(day)}</Text>
      <Text variant="caption" color="quiet">
        {hint}
      </Text>
    </Stack>
  );
}

export function GearPanel({ order, onStart }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Panel flush>
      {order.items.map((item) => (
        <Row
          key={item.itemId}
          leading={<ItemThumbs items={[item]} />}
          title={item.title}
          subtitle={item.conditions}
          trailing={
            item.kept ? <StatusChip tone="good" label="Kept" /> : undefined
          }
          onPress={
            item.kept
              ? undefined
              : () => navigation.navigate('Item', { itemId: item.itemId })
          }
        />
      ))}
      <Stack style={styles.inset}>
        <Stack row wrap align="flex-start">
          <Day
            label="From"
            day={order.start}
            hint={`${order.handoverTime}, ${order.store.city} time`}
          />
          <Day label="Until" day={order.end} hint={plural(order.days, 'day')} />
        </Stack>
        {!isRequest(order) && (
          <ActionButton
            compact
            icon="swap-horizontal"
            order={order}
            onStart={onStart}
            action={OrderAction.PROPOSE_CHANGE}
          />
        )}
      </Stack>
      {BOOKED.includes(order.status) && <AddToCalendar order={order} />}
    </Panel>
  );
}
