import { useState } from 'react';
import {
  currencySymbol,
  formatMoney,
  minorDigits,
  moneyInputText,
  parseMoney,
} from '../../utils/money';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { useField } from './useField';

/** The value is minor units, null when empty, and NaN while the text is no amount. */
export function MoneyField({
  name,
  label,
  hint,
  rules,
  currency,
  style,
  ...props
}) {
  const example = moneyInputText(12 * 10 ** minorDigits(currency), currency);
  const validate = (cents, values) =>
    Number.isNaN(cents)
      ? `Enter an amount such as ${example}.`
      : rules?.validate?.(cents, values);
  const { value, onChange, error, anchorRef, inputRef } = useField({
    name,
    rules: { ...rules, validate },
    wording: {
      missing: 'Enter an amount.',
      format: (cents) => formatMoney(cents, currency),
    },
  });

  const [typed, setTyped] = useState(null);
  const isAmount = Number.isFinite(value);
  const isTyping = typed !== null && Object.is(typed.cents, value);
  const settledText = isAmount ? moneyInputText(value, currency) : '';

  function type(text) {
    const cents =
      text.trim() === '' ? null : (parseMoney(text, currency) ?? NaN);
    setTyped({ text, cents });
    onChange(cents);
  }

  // `1,200` is one or twelve hundred, so say at once how it was read.
  const echo =
    isTyping &&
    isAmount &&
    /[.,]\d{3}/.test(typed.text) &&
    formatMoney(value, currency);

  return (
    <FieldFrame
      label={label}
      aside={echo}
      hint={hint}
      error={error}
      anchorRef={anchorRef}
      style={style}
    >
      <Input
        ref={inputRef}
        label={label}
        prefix={currencySymbol(currency)}
        inputMode={minorDigits(currency) > 0 ? 'decimal' : 'numeric'}
        value={isTyping ? typed.text : settledText}
        onChangeText={type}
        onBlur={() => isAmount && setTyped(null)}
        invalid={Boolean(error)}
        {...props}
      />
    </FieldFrame>
  );
}
