import { sql } from './sql';

/** Stores `value` unless the name has one already, and returns the one that stands. */
export async function rememberFirst(db, name, value) {
  const stored = await db.one(sql`
    INSERT INTO stored_values (name, value) VALUES (${name}, ${value})
    ON CONFLICT (name) DO UPDATE SET name = excluded.name
    RETURNING value`);
  return stored.value;
}
