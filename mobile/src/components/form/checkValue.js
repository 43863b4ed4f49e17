import { plural } from '../../utils/text';

function isBlank(value) {
  if (typeof value === 'string') return value.trim() === '';
  if (Array.isArray(value)) return value.length === 0;
  return value === undefined || value === null;
}

/**
 * What is wrong with a value under a request's field rules, if anything.
 * `wording` has the field's own `missing` message, its `noun` for a list and its number `format`.
 */
export function checkValue(
  value,
  rules,
  { missing = 'Fill this in.', noun = 'option', format = String } = {},
) {
  const { required, maxLength, minimum, maximum, minItems, maxItems } = rules;
  // A required switch may be off; a statement, which comes with a message, must be ticked.
  if (typeof required === 'string' && (isBlank(value) || value === false))
    return required;
  if (Array.isArray(value)) {
    if (value.length < minItems && (required || value.length > 0))
      return `Add at least ${plural(minItems, noun)}.`;
    return value.length > maxItems
      ? `Keep it to ${plural(maxItems, noun)}.`
      : undefined;
  }
  if (isBlank(value)) return required ? missing : undefined;
  if (typeof value === 'string' && [...value.trim()].length > maxLength) {
    return `Use at most ${plural(maxLength, 'character')}.`;
  }
  if (value < minimum) return `Enter at least ${format(minimum)}.`;
  if (value > maximum) return `Enter at most ${format(maximum)}.`;
  return undefined;
}
