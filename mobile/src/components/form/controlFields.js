import { Checkbox, Chip, Stack, StarInput, Stepper, Toggle } from '../ui';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

export function StepperField({
  name,
  label,
  hint,
  rules: ownRules,
  min,
  max,
  step,
  format,
}) {
  const { value, onChange, error, anchorRef, rules } = useField({
    name,
    rules: ownRules,
  });
  const lowest = min ?? rules.minimum ?? 0;
  return (
    <FieldFrame label={label} hint={hint} error={error} anchorRef={anchorRef}>
      <Stepper
        label={label}
        value={value ?? lowest}
        onChange={onChange}
        min={lowest}
        max={max ?? rules.maximum}
        step={step}
        format={format}
      />
    </FieldFrame>
  );
}

function OnOffField({ control: Control, name, label, hint, rules }) {
  const { value, onChange, error, anchorRef } = useField({ name, rules });
  return (
    <FieldFrame error={error} anchorRef={anchorRef}>
      <Control label={label} hint={hint} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export const SwitchField = (props) => (
  <OnOffField control={Toggle} {...props} />
);
export const CheckboxField = (props) => (
  <OnOffField control={Checkbox} {...props} />
);

export function ChipsField({
  name,
  label,
  hint,
  rules: ownRules,
  options,
  multiple,
}) {
  const { value, onChange, error, anchorRef, rules } = useField({
    name,
    rules: ownRules,
    wording: { missing: 'Choose one.' },
  });
  const chosen = multiple ? (value ?? []) : [value];

  function toggle(option) {
    const isChosen = chosen.includes(option);
    if (multiple)
      onChange(
        isChosen
          ? chosen.filter((other) => other !== option)
          : [...chosen, option],
      );
    else onChange(isChosen && !rules.required ? null : option);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} anchorRef={anchorRef}>
      <Stack
        row
        wrap
        gap={2}
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={{ rowGap: 0 }}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}

export function StarsField({ name, label, hint, rules, size }) {
  const { value, onChange, error, anchorRef } = useField({
    name,
    rules,
    wording: { missing: 'Choose 1 to 5 stars.' },
  });
  return (
    <FieldFrame label={label} hint={hint} error={error} anchorRef={anchorRef}>
      <StarInput label={label} value={value} onChange={onChange} size={size} />
    </FieldFrame>
  );
}
