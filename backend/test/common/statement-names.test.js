import {
  MOST_PREPARED,
  StatementNames,
} from '../../src/common/database/statement-names';

test('endless kinds of search neither fill the database nor crowd out other statements', () => {
  const names = new StatementNames();
  const useOften = (text) =>
    Array.from({ length: 10 }, () => names.of(text)).at(-1);

  const searches = Array.from({ length: 1000 }, (_, n) =>
    useOften(`SELECT ${n}`.padEnd(5000)),
  );
  expect(new Set(searches.filter(Boolean)).size).toBe(MOST_PREPARED.long);
  expect(names.of('SELECT 0'.padEnd(5000))).toBe(searches[0]);

  expect(names.of('SELECT now()')).toBeUndefined();
  expect(useOften('SELECT now()')).toEqual(expect.any(String));
});
