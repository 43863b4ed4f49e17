// A short notation for the JSON Schemas of answers.

export const text = { type: 'string' };
export const id = { type: 'string', format: 'uuid' };
export const day = { type: 'string', format: 'date' };
export const instant = { type: 'string', format: 'date-time' };
export const whole = { type: 'integer' };
export const cents = { type: 'integer', minimum: 0 };
export const number = { type: 'number' };
export const flag = { type: 'boolean' };

export const oneOf = (choices) => ({ ...text, enum: Object.values(choices) });
export const listOf = (items) => ({ type: 'array', items });
export const named = (name) => ({ $ref: `#/components/schemas/${name}` });

export const orNull = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** `object({'lat lng': number, 'note?': text})`. A name with `?` may be absent. */
export function object(groups) {
  const fields = Object.entries(groups).flatMap(([names, schema]) =>
    names.split(' ').map((name) => [name, schema]),
  );
  const required = fields
    .map(([name]) => name)
    .filter((name) => !name.endsWith('?'));
  return {
    type: 'object',
    properties: Object.fromEntries(
      fields.map(([name, schema]) => [name.replace('?', ''), schema]),
    ),
    ...(required.length > 0 && { required }),
  };
}

export const pageOf = (item, extra) =>
  object({
    results: listOf(item),
    nextCursor: {
      ...orNull(text),
      description: 'Send it as `cursor` for the next page. Null on the last.',
    },
    ...extra,
  });
