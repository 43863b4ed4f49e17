import {
  ChipsField,
  FieldFrame,
  TextField,
  useField,
} from '../../../components/form';
import { PinPicker } from '../../../components/map/PinPicker';
import { TrialChoice } from '../../../components/trials/TrialChoice';
import { OptionRow, Stack } from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { pickupWindows, toOptions } from '../../../utils/labels';
import { formatMoney } from '../../../utils/money';

function HandoverField({ quote, delivered }) {
  const { onChange } = useField({ name: 'delivered' });
  const { deliveryOffer: offer, currency, items } = quote;
  const pickupOnly =
    items.length > 1
      ? 'Not offered for every item in this basket'
      : 'Not offered for this item';
  return (
    <FieldFrame label="Getting the gear">
      <Stack gap={2} role="radiogroup" aria-label="Getting the gear">
        <OptionRow
          icon="walk-outline"
          label="Pick it up"
          hint="Free · the address shows once accepted"
          selected={!delivered}
          onPress={() => onChange(false)}
        />
        <OptionRow
          icon="car-outline"
          label="Have it delivered"
          hint={
            offer
              ? `${offer.feeCents > 0 ? formatMoney(offer.feeCents, currency) : 'Free'} · within ${offer.radiusKm} km`
              : pickupOnly
          }
          disabled={!offer}
          selected={delivered}
          onPress={() => onChange(true)}
        />
      </Stack>
    </FieldFrame>
  );
}

function PinField({ quote: { store, deliveryOffer }, refusal }) {
  const { value, onChange, error, anchorRef } = useField({
    name: 'pin',
    rules: {
      required: 'Move the map until the pin is on your door.',
      validate: () => refusal,
    },
  });
  return (
    <FieldFrame
      label="Deliver to"
      hint="Move the map until the pin is on your door, inside the circle."
      error={value ? refusal : error}
      anchorRef={anchorRef}
    >
      <PinPicker
        label="Delivery pin"
        value={value}
        onChange={onChange}
        circle={{
          lat: store.publicLat,
          lng: store.publicLng,
          radiusKm: deliveryOffer.radiusKm,
        }}
      />
    </FieldFrame>
  );
}

function TrialField({ quote }) {
  const { value, onChange } = useField({ name: 'trying' });
  return <TrialChoice quote={quote} value={value} onChange={onChange} />;
}

export function CheckoutFields({ quote, delivered, pinError }) {
  return (
    <>
      <HandoverField quote={quote} delivered={delivered} />
      {delivered && (
        <>
          <PinField quote={quote} refusal={pinError} />
          <TextField
            name="address"
            label="Delivery address"
            hint="The provider sees it once the request is accepted."
            placeholder="Street, number, floor or hotel"
            autoComplete="street-address"
            rules={{
              required: 'Enter the address to deliver to.',
              maxLength: Limits.addressLength,
            }}
          />
        </>
      )}
      <ChipsField
        name="pickupWindow"
        label={delivered ? 'Best time for delivery' : 'Best time for pickup'}
        options={toOptions(pickupWindows)}
        rules={{ required: true }}
      />
      <TextField
        name="note"
        label="Note to the provider (optional)"
        placeholder="Your child’s age, when you arrive…"
        multiline
        rules={{ maxLength: Limits.noteLength }}
      />
      <TrialField quote={quote} />
    </>
  );
}
