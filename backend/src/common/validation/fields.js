// One decorator for each kind of field. It cleans the value, checks it and
// describes it in OpenAPI, from which the app's forms take their rules.
// Every one takes `optional` (may be left out) and `nullable` (may also be null).
import { ApiProperty } from '@nestjs/swagger';
import { Expose, Transform, Type } from 'class-transformer';
import { isUUID, ValidateBy, ValidateNested } from 'class-validator';
import { isDay } from '../../rules/days';
import { Limits } from '../../rules/limits';

/** `kind` is `{schema, clean, fault}`; `fault` returns a message for a bad value. */
export function Field(kind, { optional, nullable, description } = {}) {
  const { schema, clean, fault } = kind;
  const faultOf = (value) => {
    if (value === undefined || value === null) {
      const allowed = nullable || (optional && value === undefined);
      return allowed ? null : 'This is required.';
    }
    return fault(value);
  };
  const decorators = [
    ApiProperty({
      ...schema,
      description,
      nullable,
      required: !optional && !nullable,
    }),
    Expose(),
    Transform(({ value }) => {
      // Clients often send null for "not given".
      if (value === null) return nullable ? null : undefined;
      return clean && value !== undefined ? clean(value) : value;
    }),
    ValidateBy({
      name: 'field',
      validator: {
        validate: (value) => !faultOf(value),
        defaultMessage: ({ value }) => faultOf(value),
      },
    }),
    ...(kind.decorators ?? []),
  ];
  return (target, name) => {
    for (const decorate of decorators) decorate(target, name);
  };
}

const ifText = (change) => (value) =>
  typeof value === 'string' ? change(value) : value;

// No language stacks so many, and normalising a run of them takes quadratic time.
const PILE_OF_ACCENTS = /\p{M}{31}/u;
const INVISIBLE = /^[\s\p{Cf}\p{Cc}]*$/u;

export const text = ({ max, blank = false, multiline = false }) => ({
  schema: { type: String, maxLength: max, minLength: blank ? 0 : 1 },
  clean: ifText((value) => {
    const trimmed = (multiline ? value : value.replace(/\s+/g, ' ')).trim();
    return PILE_OF_ACCENTS.test(trimmed) ? trimmed : trimmed.normalize('NFC');
  }),
  fault: (value) => {
    if (typeof value !== 'string') return 'This must be text.';
    if (value.includes('\0') || !value.isWellFormed()) {
      return 'This holds a character that cannot be stored.';
    }
    if (PILE_OF_ACCENTS.test(value)) return 'Put fewer accents on one letter.';
    if (!blank && INVISIBLE.test(value)) return 'This cannot be blank.';
    return [...value].length > max && `Use at most ${max} characters.`;
  },
});

// Query strings carry numbers as text.
const numeric = ifText((value) =>
  /^-?\d+(\.\d+)?(e-\d+)?$/.test(value) ? Number(value) : value,
);

export const whole = ({ min, max }) => ({
  schema: { type: 'integer', minimum: min, maximum: max },
  clean: numeric,
  fault: (value) =>
    !(Number.isInteger(value) && value >= min && value <= max) &&
    `Use a whole number from ${min} to ${max}.`,
});

export const decimal = ({ min, max }) => ({
  schema: { type: Number, minimum: min, maximum: max },
  clean: numeric,
  fault: (value) =>
    !(Number.isFinite(value) && value >= min && value <= max) &&
    `Use a number from ${min} to ${max}.`,
});

export const choice = (choices) => {
  const values = Object.values(choices);
  return {
    schema: { type: String, enum: values },
    clean: ifText((value) => value.trim().toLowerCase()),
    fault: (value) =>
      !values.includes(value) && `Choose one of: ${values.join(', ')}.`,
  };
};

export const flag = {
  schema: { type: Boolean },
  clean: (value) =>
    value === 'true' || value === 'false' ? value === 'true' : value,
  fault: (value) => typeof value !== 'boolean' && 'Use true or false.',
};

export const id = {
  schema: { type: String, format: 'uuid' },
  clean: ifText((value) => value.toLowerCase()),
  fault: (value) => !isUUID(value, 'loose') && 'This is not a valid id.',
};

export const day = {
  schema: { type: String, format: 'date' },
  fault: (value) => !isDay(value) && 'Use a real date, written YYYY-MM-DD.',
};

// JavaScript reads offsets, hours and fractions that PostgreSQL refuses.
const INSTANT =
  /^.{10}T([01]\d|2[0-3]):\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):\d\d)$/;

export const instant = {
  schema: { type: String, format: 'date-time' },
  fault: (value) =>
    !(
      typeof value === 'string' &&
      INSTANT.test(value) &&
      isDay(value.slice(0, 10)) &&
      !Number.isNaN(Date.parse(value))
    ) && 'Use an instant such as 2027-05-01T09:00:00Z.',
};

/** A list of one kind without repeats. A query gives it separated by commas. */
export const listOf = (kind, { min = 0, max }) => ({
  schema: {
    type: 'array',
    items: {
      ...kind.schema,
      type: kind.schema.type.name?.toLowerCase() ?? kind.schema.type,
    },
    minItems: min,
    maxItems: max,
  },
  clean: (value) => {
    const list =
      typeof value === 'string' ? value.split(',').filter(Boolean) : value;
    if (!Array.isArray(list)) return list;
    return [...new Set(kind.clean ? list.map(kind.clean) : list)];
  },
  fault: (value) =>
    lengthFault(value, min, max) || value.map(kind.fault).find(Boolean),
});

function lengthFault(value, min, max) {
  if (!Array.isArray(value)) return 'This must be a list.';
  if (value.length < min) return `Add at least ${min}.`;
  return value.length > max && `Use at most ${max}.`;
}

const objectFault = (Dto) => (value) =>
  !(value instanceof Dto) && 'This must be an object.';

const nestedDecorators = (Dto) => [Type(() => Dto), ValidateNested()];

export const Text = (options) => Field(text(options), options);
export const Whole = (options) => Field(whole(options), options);
export const Decimal = (options) => Field(decimal(options), options);
export const Choice = (choices, options) => Field(choice(choices), options);
export const Flag = (options) => Field(flag, options);
export const Id = (options) => Field(id, options);
export const Day = (options) => Field(day, options);
export const Instant = (options) => Field(instant, options);
export const List = (kind, options) => Field(listOf(kind, options), options);

export const Cents = (options) =>
  Whole({ min: 0, max: Limits.amountCents, ...options });
export const Latitude = (options) => Decimal({ min: -90, max: 90, ...options });
export const Longitude = (options) =>
  Decimal({ min: -180, max: 180, ...options });

/** Addresses that POST /media answered with. Who uploaded them is checked apart. */
export const Photos = (options) => List(text({ max: 300 }), options);

export const Nested = (Dto, options) =>
  Field(
    {
      schema: { type: Dto },
      fault: objectFault(Dto),
      decorators: nestedDecorators(Dto),
    },
    options,
  );

export const NestedList = (Dto, { min = 0, max, ...options }) =>
  Field(
    {
      schema: { type: [Dto], minItems: min, maxItems: max },
      fault: (value) =>
        lengthFault(value, min, max) ||
        value.map(objectFault(Dto)).find(Boolean),
      decorators: nestedDecorators(Dto),
    },
    options,
  );
