import sql, { empty, join, raw } from 'sql-template-tag';

export { sql, empty, join, raw };

/** Both drivers take JSON as text, while each would encode an array its own way. */
export const json = (value) => sql`${JSON.stringify(value)}::jsonb`;

/** Several writes as one statement. None of them sees the others' changes. */
export const together = (statements) =>
  sql`WITH ${join(statements.map((statement, index) => sql`${raw(`write${index}`)} AS (${statement})`))} SELECT 1`;
