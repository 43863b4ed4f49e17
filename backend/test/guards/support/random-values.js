import { randomUUID } from 'node:crypto';
import { addDays, addHours } from '../../../src/rules/days';

const AWKWARD_TEXTS = [
  'Travel cot',
  'stroller, high chair and pram',
  'München, DE',
  '<script>alert(1)</script>',
  "'); DROP TABLE orders; --",
  '100% _ \\ $1 ? {"a"} & | ! :*',
  'line\r\nbreak\u2028here',
  '\u001b[2J\u0007red',
  '\u202eright to left',
  '👩‍👩‍👧‍👦 ﷺ İ ẞ',
  '__proto__',
  'constructor',
  'NULL',
  ',',
  '\\u0000',
];

/** Values of any type. Nothing is promised for them but that they cause no 500. */
export const WILD_VALUES = [
  ...AWKWARD_TEXTS,
  null,
  true,
  '',
  ' ',
  0,
  -1,
  0.1,
  5e-324,
  1e-7,
  2 ** 31,
  2 ** 53,
  1e308,
  '1e-400',
  '-0',
  'NaN',
  [],
  [[]],
  [null],
  [{}],
  {},
  { length: 1e9 },
  { toString: 1, valueOf: 1 },
  { constructor: { name: 'x' } },
  JSON.parse('{"__proto__": {"isOwn": true}}'),
  '2999-12-31',
  '2000-01-01',
  '2027-01-01T24:00:00Z',
  '2027-01-01T00:00:00+23:59',
  `2027-01-01T00:00:00.${'1'.repeat(150)}Z`,
  '00000000-0000-0000-0000-000000000000',
  '\0',
  '\ud800',
];

export const WILD_BODIES = [
  '',
  '{',
  '\ufeff{}',
  '1e999',
  '['.repeat(9000),
  '{"a":1,"a":2}',
  '{"event":{},"data":[]}',
  '{"event":"constructor"}',
  '\xff\xd8\xff\xe0',
];

function randomText(dice, { format, maxLength }, { now, today }) {
  if (format === 'uuid') return randomUUID();
  if (format === 'date') {
    return dice.chance(0.05)
      ? dice.pick(['2000-01-01', '2999-12-31'])
      : addDays(
          today,
          dice.pick([
            dice.between(-2, 12),
            dice.between(0, 40),
            dice.between(0, 1000),
          ]),
        );
  }
  if (format === 'date-time') return addHours(now, dice.between(-24, 120));
  return dice.chance(0.1)
    ? dice.pick(['😀', 'ﷺ', 'é', 'x']).repeat(maxLength)
    : dice.pick(AWKWARD_TEXTS).slice(0, maxLength);
}

function randomNumber(dice, { type, minimum, maximum }) {
  if (dice.chance(0.25)) return dice.pick([minimum, maximum]);
  return type === 'integer'
    ? dice.between(minimum, Math.min(maximum, minimum + dice.pick([3, 3000])))
    : minimum + dice.fraction() * (maximum - minimum);
}

/** A value that fits the schema: mostly the `known` one for its name, else an awkward one. */
function randomValue(dice, schema, known, name) {
  if (name in known && (schema.pattern || dice.chance(0.9))) return known[name];
  if (schema.nullable && dice.chance(0.2)) return null;
  if (schema.enum) return dice.pick(schema.enum);
  if (schema.type === 'object') return randomObject(dice, schema, known);
  if (schema.type === 'boolean') return dice.chance(0.7);
  if (schema.type === 'string') return randomText(dice, schema, known);
  if (schema.type !== 'array') return randomNumber(dice, schema);
  const length = dice.between(schema.minItems, Math.min(3, schema.maxItems));
  return Array.from({ length }, () => randomValue(dice, schema.items, known));
}

export function randomObject(
  dice,
  { properties, required = [] },
  known,
  also = [],
) {
  const share = dice.pick([0.1, 0.4, 1]);
  const names = Object.keys(properties).filter(
    (name) =>
      required.includes(name) || dice.chance(also.includes(name) ? 0.9 : share),
  );
  return Object.fromEntries(
    names.map((name) => [
      name,
      randomValue(dice, properties[name], known, name),
    ]),
  );
}

/** A real cursor with one of its parts replaced. */
export function tamperWith(dice, cursor) {
  const parts = JSON.parse(Buffer.from(cursor, 'base64url'));
  parts[dice.between(0, parts.length - 1)] = dice.pick(WILD_VALUES);
  return Buffer.from(JSON.stringify(parts)).toString('base64url');
}
