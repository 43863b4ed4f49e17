import { Limits } from '../rules/limits';
import { invalid } from '../rules/problem';
import { Text, Whole, whole } from './validation/fields';

export class PageQuery {
  @Text({ max: 300, optional: true, description: 'A `nextCursor`.' })
  cursor;

  @Whole({ min: 1, max: Limits.maxPageSize, optional: true })
  limit = Limits.pageSize;
}

/** The kind of a cursor part that is a row's sequence number. */
export const sequence = whole({ min: 0, max: Number.MAX_SAFE_INTEGER });

/** The values in a cursor, checked against one field kind each; [] without a cursor. */
export function readCursor(cursor, ...kinds) {
  if (!cursor) return [];
  const malformed = () =>
    invalid({ cursor: 'Send back a nextCursor from this list, unchanged.' });
  let values;
  try {
    values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw malformed();
  }
  const fits =
    Array.isArray(values) &&
    values.length === kinds.length &&
    kinds.every((kind, index) => !kind.fault(values[index]));
  if (!fits) throw malformed();
  return values;
}

/** Makes a page of rows that were fetched with `LIMIT limit + 1`. */
export function toPage(rows, limit, cursorValuesOf, present = (row) => row) {
  const last = rows.length > limit && rows[limit - 1];
  return {
    results: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: last
      ? Buffer.from(JSON.stringify(cursorValuesOf(last))).toString('base64url')
      : null,
  };
}

/** A list that is always short enough for one page. */
export const wholeList = (results) => ({ results, nextCursor: null });
