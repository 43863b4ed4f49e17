import { useState } from 'react';
import { fetchCityAt } from '../../api/places';
import { formatCity } from '../../utils/places';
import { CitySheet } from '../places/CitySheet';
import { FieldFrame } from './FieldFrame';
import { FieldButton } from './Input';
import { useField } from './useField';

/** Its value is `{name, region, country, lat, lng}`. */
export function CityField({ name, label, hint, rules }) {
  const { value, onChange, error, anchorRef } = useField({ name, rules });
  const [open, setOpen] = useState(false);

  function choose(city) {
    const { region, country, lat, lng } = city;
    onChange({ name: city.name, region, country, lat, lng });
    setOpen(false);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} anchorRef={anchorRef}>
      <FieldButton
        label={label}
        icon="location-outline"
        placeholder="Find your city"
        text={value && formatCity(value)}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <CitySheet
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        onChoose={choose}
        onLocate={async (point) => choose(await fetchCityAt(point))}
      />
    </FieldFrame>
  );
}
