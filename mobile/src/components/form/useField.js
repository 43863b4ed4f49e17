import { useContext, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { RevealContext } from '../ui/RevealingScroll';
import { checkValue } from './checkValue';
import { AppFormContext } from './Form';

/** Binds a control to the form: its value, its rules, and being scrolled to when it is wrong. */
export function useField({ name, rules: ownRules, wording }) {
  const { fieldRules, shownFields } = useContext(AppFormContext);
  const reveal = useContext(RevealContext);
  const anchorRef = useRef(null);
  const inputRef = useRef(null);
  const rules = { ...fieldRules?.[name], ...ownRules };

  const { field, fieldState } = useController({
    name,
    rules: {
      validate: (value, values) =>
        checkValue(value, rules, wording) ?? rules.validate?.(value, values),
    },
  });

  const { ref: register } = field;
  useEffect(() => {
    register({
      focus() {
        inputRef.current?.focus();
        if (anchorRef.current) reveal?.(anchorRef.current);
      },
    });
  });

  useEffect(() => {
    shownFields.add(name);
    return () => {
      shownFields.delete(name);
    };
  }, [shownFields, name]);

  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    anchorRef,
    inputRef,
    rules,
  };
}
