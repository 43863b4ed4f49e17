import { join, raw, sql } from './sql';

// Keys become column names, so they must come from code or a DTO, never from a caller.
const column = (name) => raw(`"${name}"`);

/** `(a, b) VALUES ($1, $2)` */
export const insertedColumns = (row) =>
  sql`(${join(Object.keys(row).map(column))}) VALUES (${join(Object.values(row))})`;

/** `a = $1, b = $2` */
export const assignedColumns = (row) =>
  join(
    Object.entries(row).map(([name, value]) => sql`${column(name)} = ${value}`),
  );
