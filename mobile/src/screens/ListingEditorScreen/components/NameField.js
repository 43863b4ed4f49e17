import { useFormContext, useWatch } from 'react-hook-form';
import { useNameSuggestions } from '../../../api/items';
import { TextField } from '../../../components/form';
import { Chip, Stack } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';

const TYPING_PAUSE_MS = 250;

/** A brand, or with `brand` one of its models, with known names to tap. */
export function NameField({ name, label, brand }) {
  const { setValue } = useFormContext();
  const typed = useWatch({ name }).trim();
  const q = useDebounced(typed, TYPING_PAUSE_MS);
  const settledBrand = useDebounced(brand, TYPING_PAUSE_MS);
  const hasLead = Boolean(settledBrand ?? q);
  const { data = [] } = useNameSuggestions({ q, brand: settledBrand }, hasLead);
  const suggestions = hasLead && !data.includes(typed) ? data : [];

  return (
    <Stack gap={1}>
      <TextField
        name={name}
        label={label}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Stack
          row
          wrap
          gap={1}
          role="group"
          aria-label={`${label} suggestions`}
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() =>
                setValue(name, suggestion, { shouldValidate: true })
              }
            />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
