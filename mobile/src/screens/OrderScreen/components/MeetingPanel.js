import { isProvider, isRequest } from '../../../components/orders';
import { Button, Panel, Text, ValueLine } from '../../../components/ui';
import { PickupWindow } from '../../../generated/enums';
import { openDirections } from '../../../services/directions';
import { pickupWindows } from '../../../utils/labels';
import { formatDistance } from '../../../utils/text';

function Address({ place, label, navigable }) {
  return (
    <>
      <Text selectable>
        {Boolean(label) && <Text color="quiet">{`${label}: `}</Text>}
        {place.address}
      </Text>
      {navigable && (
        <Button
          compact
          variant="secondary"
          icon="navigate-outline"
          label="Directions"
          role="link"
          onPress={() => openDirections(place)}
        />
      )}
    </>
  );
}

function approximately(order) {
  const later = 'The exact address shows once the request is accepted.';
  if (order.delivered)
    return `${formatDistance(order.delivery.distanceKm)} from your store. ${later}`;
  return isProvider(order)
    ? 'The family comes to you, and sees your address once you accept.'
    : `In ${order.store.city}. ${later}`;
}

export function MeetingPanel({ order }) {
  const { delivered, delivery, pickup, pickupWindow } = order;
  if (!pickup && !isRequest(order)) return null;
  const provider = isProvider(order);
  const place = delivered ? delivery : pickup;
  // Whoever has to travel gets the directions.
  const travels = delivered === provider;

  return (
    <Panel title={delivered ? 'Delivery' : 'Pickup'}>
      {place?.address ? (
        <Address place={place} navigable={travels} />
      ) : (
        <Text color="quiet">{approximately(order)}</Text>
      )}
      {delivered && pickup && !provider && (
        <Address label="The store" place={pickup} navigable />
      )}
      {pickupWindow !== PickupWindow.ANY && (
        <ValueLine
          label="Preferred time"
          value={pickupWindows[pickupWindow].label}
        />
      )}
    </Panel>
  );
}
