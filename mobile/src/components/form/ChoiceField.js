import { useState } from 'react';
import { OptionRow, Sheet, Stack } from '../ui';
import { FieldFrame } from './FieldFrame';
import { FieldButton } from './Input';
import { useField } from './useField';

/** A short list of choices in a sheet, usable outside a form. */
export function ChoicePicker({
  label,
  options,
  value,
  onChange,
  placeholder,
  icon,
  invalid,
}) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(option) {
    setOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <FieldButton
        label={label}
        text={chosen?.label}
        icon={chosen?.icon ?? icon}
        placeholder={placeholder}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <Stack gap={2} role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              label={option.label}
              hint={option.hint}
              icon={option.icon}
              selected={option === chosen}
              onPress={() => choose(option)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

export function ChoiceField({ name, label, hint, rules, style, ...props }) {
  const { value, onChange, error, anchorRef } = useField({
    name,
    rules,
    wording: { missing: 'Choose one.' },
  });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      anchorRef={anchorRef}
      style={style}
    >
      <ChoicePicker
        label={label}
        value={value}
        onChange={onChange}
        invalid={Boolean(error)}
        {...props}
      />
    </FieldFrame>
  );
}
