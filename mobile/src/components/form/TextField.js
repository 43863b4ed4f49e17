import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { useField } from './useField';

const COUNTER_FROM = 0.8;

export function TextField({
  name,
  label,
  hint,
  rules: ownRules,
  style,
  ...props
}) {
  const { value, onChange, error, anchorRef, inputRef, rules } = useField({
    name,
    rules: ownRules,
  });
  const text = value ?? '';
  const length = [...text].length;
  // Pasted text is never cut: the counter and the error say what to shorten.
  const counter =
    length >= rules.maxLength * COUNTER_FROM &&
    `${length} / ${rules.maxLength}`;

  return (
    <FieldFrame
      label={label}
      aside={counter}
      hint={hint}
      error={error}
      anchorRef={anchorRef}
      style={style}
    >
      <Input
        ref={inputRef}
        label={label}
        value={text}
        onChangeText={onChange}
        invalid={Boolean(error)}
        {...props}
      />
    </FieldFrame>
  );
}
