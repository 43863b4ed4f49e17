import { FieldFrame, TextField, useField } from '../form';
import { PinPicker } from '../map/PinPicker';

export function AboutFields() {
  return (
    <>
      <TextField
        name="name"
        label="Store name"
        placeholder="Little Lenders"
        autoCapitalize="words"
      />
      <TextField
        name="bio"
        label="Bio"
        hint="Optional. Families like to know who they are renting from."
        placeholder="Parents of twins, with a cellar full of gear they have outgrown."
        multiline
      />
    </>
  );
}

/** The form holds the pin as `lat` and `lng`, so that the server's errors find it. */
function PinField() {
  const lat = useField({ name: 'lat' });
  const lng = useField({ name: 'lng' });
  return (
    <FieldFrame
      label="Pickup place"
      hint="Move the map until the pin is at your door. Search shows only an area of about 500 m."
      error={lat.error ?? lng.error}
      anchorRef={lat.anchorRef}
    >
      <PinPicker
        value={{ lat: lat.value, lng: lng.value }}
        onChange={(pin) => {
          lat.onChange(pin.lat);
          lng.onChange(pin.lng);
        }}
      />
    </FieldFrame>
  );
}

export function AreaFields() {
  return (
    <>
      <PinField />
      <TextField
        name="address"
        label="Pickup address"
        hint="A family sees it only after you accept its request."
        placeholder="Street, number and doorbell"
        autoComplete="street-address"
      />
    </>
  );
}
