import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Panel, Row, Section, StatusChip } from '../../../components/ui';
import { NextStep, PickupWindow } from '../../../generated/enums';
import { formatDay } from '../../../utils/days';
import { pickupWindows } from '../../../utils/labels';
import { plural } from '../../../utils/text';

function describe({
  step,
  daysLate,
  start,
  handoverTime,
  pickupWindow,
  delivered,
}) {
  if (step === NextStep.OVERDUE)
    return {
      label: 'Overdue',
      tone: 'bad',
      detail: `${plural(daysLate, 'day')} late`,
    };
  if (step === NextStep.RETURN)
    return { label: 'Return', tone: 'info', detail: 'Due back today' };
  const time =
    pickupWindow === PickupWindow.ANY
      ? `From ${handoverTime}`
      : pickupWindows[pickupWindow].label;
  return {
    label: delivered ? 'Deliver' : 'Handover',
    tone: daysLate > 0 ? 'waiting' : 'good',
    detail: daysLate > 0 ? `Was due ${formatDay(start)}` : time,
  };
}

export function DueToday({ today, due }) {
  const navigation = useNavigation();
  return (
    <Section title={`Today, ${formatDay(today)}`}>
      <Panel flush>
        {due.length === 0 && (
          <Row
            icon="cafe-outline"
            title="Nothing is due"
            subtitle="No handovers, returns or overdue gear."
          />
        )}
        {due.map((order) => {
          const { label, tone, detail } = describe(order);
          const title = order.titles.join(', ');
          const subtitle = `${order.customerName} · ${detail}`;
          return (
            <Row
              key={order.orderId}
              title={title}
              subtitle={subtitle}
              label={`${title}, ${subtitle}, ${label}`}
              trailing={
                <View>
                  <StatusChip label={label} tone={tone} />
                </View>
              }
              onPress={() =>
                navigation.navigate('Order', { orderId: order.orderId })
              }
            />
          );
        })}
      </Panel>
    </Section>
  );
}
