import fc from 'fast-check';
import { readCursor, sequence, toPage } from '../../src/common/paging';
import { id } from '../../src/common/validation/fields';

const encode = (text) => Buffer.from(text).toString('base64url');

test('following the cursors visits every row once', () => {
  const walk = (seqs, limit) => {
    const rows = seqs.toSorted((a, b) => a - b);
    const seen = [];
    let cursor;
    do {
      const [after = -1] = readCursor(cursor, sequence);
      const fetched = rows.filter((seq) => seq > after).slice(0, limit + 1);
      const page = toPage(
        fetched.map((seq) => ({ seq })),
        limit,
        ({ seq }) => [seq],
      );
      seen.push(...page.results.map(({ seq }) => seq));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen).toEqual(rows);
  };
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.maxSafeNat()),
      fc.integer({ min: 1, max: 5 }),
      walk,
    ),
    { seed: 1 },
  );
});

test.each([
  '%%%',
  encode('null'),
  encode('{}'),
  encode('[1]'),
  encode('[1,"x"]'),
  encode('[1.5,null]'),
  encode('[1,[],3]'),
])('the cursor %s is refused by name', (cursor) => {
  expect(() => readCursor(cursor, sequence, id)).toThrow(
    expect.objectContaining({
      status: 400,
      extra: { errors: { cursor: expect.any(String) } },
    }),
  );
});
