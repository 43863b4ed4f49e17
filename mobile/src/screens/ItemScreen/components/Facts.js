import { Panel, Row, Section } from '../../../components/ui';
import { formatDate } from '../../../utils/days';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';

function describeDelivery({
  deliveryOffered,
  deliveryFeeCents,
  currency,
  store,
}) {
  if (!deliveryOffered)
    return {
      icon: 'walk-outline',
      title: 'Pickup only',
      subtitle: `In ${store.city}, from ${store.handoverTime}.`,
    };
  return {
    icon: 'car-outline',
    title:
      deliveryFeeCents > 0
        ? `Delivery for ${formatMoney(deliveryFeeCents, currency)}`
        : 'Free delivery',
    subtitle: `Within ${store.deliveryRadiusKm} km, or pick it up in ${store.city} from ${store.handoverTime}.`,
  };
}

function describeDeposit({ depositCents, currency }) {
  return depositCents > 0
    ? {
        title: `${formatMoney(depositCents, currency)} deposit`,
        subtitle: 'Held on your card, not charged.',
      }
    : { title: 'No deposit' };
}

export function Facts({ item }) {
  const { minDays, store } = item;
  const model = [item.brand, item.model].filter(Boolean).join(' ');
  const statements = [
    item.safetyConfirmed && 'Complete, clean and not recalled.',
    item.noCrashConfirmed && 'Never in a crash.',
    item.expiresOn && `Expires on ${formatDate(item.expiresOn)}.`,
  ].filter(Boolean);

  return (
    <Section title="Good to know">
      <Panel flush>
        {Boolean(model) && <Row icon="pricetag-outline" title={model} />}
        <Row icon="lock-closed-outline" {...describeDeposit(item)} />
        <Row {...describeDelivery(item)} />
        {minDays > 1 && (
          <Row
            icon="calendar-outline"
            title={`At least ${plural(minDays, 'day')}`}
          />
        )}
        {store.noticeDays > 0 && (
          <Row
            icon="time-outline"
            title={`Book ${plural(store.noticeDays, 'day')} ahead`}
          />
        )}
        {Boolean(item.weightLimitKg) && (
          <Row icon="scale-outline" title={`Up to ${item.weightLimitKg} kg`} />
        )}
        {Boolean(item.conditions) && (
          <Row
            icon="document-text-outline"
            title="Conditions"
            subtitle={item.conditions}
          />
        )}
        {statements.length > 0 && (
          <Row
            icon="shield-outline"
            title="Safety, as stated by the provider"
            subtitle={statements.join(' ')}
          />
        )}
      </Panel>
    </Section>
  );
}
