// Every way of breaking one field that an operation's schemas allow for.
import { randomUUID } from 'node:crypto';
import { goodObject, goodValue } from './good-request';

const BAD_FORMATS = {
  uuid: ['1', `${randomUUID()}0`, "' OR 1=1 --"],
  date: ['2027-02-30', '30.10.2027', '2027-10-30T00:00:00Z', '0000-01-01'],
  'date-time': [
    '2027-10-30',
    '2027-10-30T09:00:00',
    '2027-10-30T09:00:00+23:00',
  ],
};

function badTexts(
  { format, enum: choices, pattern, minLength, maxLength },
  inUrl,
) {
  if (format) return BAD_FORMATS[format];
  if (choices || pattern) return ['nonsense', 'toString'];
  return [
    'x'.repeat(maxLength + 1),
    'a\0b',
    ...(minLength > 0 ? [' ', '\u200b'] : []),
    ...(inUrl ? [] : ['half \ud83d']),
  ];
}

function tooMany({ items, maxItems }, known) {
  if (items.enum) return items.enum.length > maxItems ? [items.enum] : [];
  const distinct = () =>
    items.type === 'object' ? goodObject(items, known) : randomUUID();
  return [Array.from({ length: maxItems + 1 }, distinct)];
}

function badValues(schema, known, inUrl) {
  const { type, minimum, maximum, items, minItems } = schema;
  if (type === 'string')
    return [...badTexts(schema, inUrl), ['a', 'b'], ...(inUrl ? [] : [7, {}])];
  if (type === 'boolean') return ['yes', 1];
  if (type === 'object') return ['text', 7, []];
  if (type === 'array') {
    return [
      ...(inUrl ? [] : [7, {}, [null]]),
      ...(minItems > 0 ? [[]] : []),
      ...tooMany(schema, known),
      ...badValues(items, known, inUrl).map((value) => [value]),
    ];
  }
  const fractions = type === 'integer' ? [minimum + 0.5] : [];
  return [minimum - 1, maximum + 1, 1e300, 'many', true, [1, 1], ...fractions];
}

/** `{field, change}` pairs: `change`, laid over a good object, breaks only `field`. */
function* badFields({ properties, required = [] }, known, inUrl) {
  for (const [name, schema] of Object.entries(properties)) {
    const absent = required.includes(name)
      ? [undefined, ...(inUrl ? [] : [null])]
      : [];
    const forged = name === 'cursor' ? ['bm9uc2Vuc2U', 'WyJhIl0'] : [];
    for (const value of [
      ...badValues(schema, known, inUrl),
      ...absent,
      ...forged,
    ]) {
      yield { field: name, change: { [name]: value } };
    }

    const nested = schema.items ?? schema;
    if (nested.type !== 'object') continue;
    for (const { field, change } of badFields(nested, known, inUrl)) {
      const value = { ...goodValue(nested, known), ...change };
      yield schema.items
        ? { field: `${name}.0.${field}`, change: { [name]: [value] } }
        : { field: `${name}.${field}`, change: { [name]: value } };
    }
  }
}

/** Each has the `field` that it breaks, and `spoil`, which breaks it in a request. */
export function badFieldsOf(operation, known) {
  return ['params', 'query', 'body'].flatMap((part) =>
    [
      ...(operation[part]
        ? badFields(operation[part], known, part !== 'body')
        : []),
    ].map(({ field, change }) => ({
      field,
      label: `${operation.name} ${part} ${field} in ${JSON.stringify(change).slice(0, 80)}`,
      spoil: (request) => ({
        ...request,
        [part]: { ...request[part], ...change },
      }),
    })),
  );
}
