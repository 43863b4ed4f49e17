import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(__dirname, '../../prisma');

const SQL_TYPES = {
  String: 'text',
  Int: 'int4',
  BigInt: 'int8',
  Float: 'float8',
  Boolean: 'bool',
  Json: 'jsonb',
  DateTime: 'timestamp',
};

function* columnsOfModel(model, body) {
  const table = body.match(/@@map\("(\w+)"\)/)?.[1] ?? model;
  const fields = body.matchAll(
    /^ +(\w+) +(\w+)(?:\("(\w+)"\))?(\[\]|\?)?(.*)$/gm,
  );
  for (const [, column, type, unsupported, modifier, attributes] of fields) {
    const sqlType =
      unsupported ??
      attributes.match(/@db\.(\w+)/)?.[1].toLowerCase() ??
      SQL_TYPES[type];
    // Anything else is a relation, which has no column.
    if (!sqlType) continue;
    yield `${table}.${column} ${modifier === '[]' ? '_' : ''}${sqlType} ${modifier === '?' ? 'null' : 'not null'}`;
  }
}

/** Every column that the Prisma schema files declare, as `table.column type nullability`. */
export function prismaColumns() {
  const schema = readdirSync(FOLDER)
    .filter((name) => name.endsWith('.prisma'))
    .map((name) => readFileSync(path.join(FOLDER, name), 'utf8'))
    .join('\n');
  return [...schema.matchAll(/^model (\w+) \{$(.*?)^\}/gms)].flatMap(
    ([, model, body]) => [...columnsOfModel(model, body)],
  );
}
