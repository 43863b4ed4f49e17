import fc from 'fast-check';
import {
  formatMoney,
  minorDigits,
  moneyInputText,
  parseMoney,
} from '../src/utils/money';

const seeded = { seed: 7, numRuns: 300 };
const amounts = fc.integer({ min: 0, max: 1_000_000_000 });
const currencies = fc.constantFrom('EUR', 'USD', 'JPY', 'KWD');
const decimals = fc.constantFrom('.', ',');

test('yen have no decimals and dinars three', () => {
  expect(['EUR', 'JPY', 'KWD'].map(minorDigits)).toEqual([2, 0, 3]);
  expect(formatMoney(1650, 'EUR', 'en-GB')).toBe('€16.50');
  expect(formatMoney(1650, 'JPY', 'en-US')).toBe('¥1,650');
  expect(formatMoney(1650, 'KWD', 'en-GB')).toMatch(/1\.650$/);
});

describe.each(['.', ','])(
  'on a phone whose decimal mark is "%s"',
  (decimal) => {
    test.each([
      ['5', 500],
      ['5.00', 500],
      ['5,00', 500],
      ['5,5', 550],
      [',5', 50],
      ['5.', 500],
      ['5,-', 500],
      ['1 200', 120_000],
      ['€5', 500],
      [' 5 eur ', 500],
      ['1,200.50', 120_050],
      ['1.200,50', 120_050],
      ["1'200.50", 120_050],
      ['1,20,000', 12_000_000],
      ['５', 500],
      ['٥٫٥', 550],
      ['19.99', 1999],
    ])('%s is %i cents', (text, cents) => {
      expect(parseMoney(text, 'EUR', decimal)).toBe(cents);
    });

    test.each([
      '',
      'five',
      '-5',
      '5k',
      '1e3',
      '.',
      '1.2.3',
      '1,2,3.50',
      '5.0001',
      '0.125',
      '5€5',
      '9'.repeat(20),
    ])('"%s" is refused', (text) => {
      expect(parseMoney(text, 'EUR', decimal)).toBeNull();
    });

    test('a fraction of a yen is refused, not rounded', () => {
      expect(parseMoney('500.5', 'JPY', decimal)).toBeNull();
      expect(parseMoney('¥500', 'JPY', decimal)).toBe(500);
    });

    test('yen have no decimals to be in doubt about', () => {
      expect(parseMoney('1,000', 'JPY', decimal)).toBe(1000);
      expect(parseMoney('1.000', 'JPY', decimal)).toBe(1000);
    });
  },
);

test('an ambiguous amount follows the phone', () => {
  expect(parseMoney('1,200', 'EUR', '.')).toBe(120_000);
  expect(parseMoney('1,200', 'EUR', ',')).toBe(120);
  expect(parseMoney('1.200', 'KWD', '.')).toBe(1200);
  expect(parseMoney('1.200', 'KWD', ',')).toBe(1_200_000);
});

test('what a field shows is read back as the same amount', () => {
  fc.assert(
    fc.property(amounts, currencies, decimals, (cents, currency, decimal) => {
      expect(
        parseMoney(moneyInputText(cents, currency, decimal), currency, decimal),
      ).toBe(cents);
    }),
    seeded,
  );
});

test('a price pasted from another country is read right', () => {
  const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(amounts, locales, decimals, (cents, locale, decimal) => {
      expect(
        parseMoney(formatMoney(cents, 'EUR', locale), 'EUR', decimal),
      ).toBe(cents);
    }),
    seeded,
  );
});

test('any text gives whole minor units or nothing', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,€ -e') });
  fc.assert(
    fc.property(texts, currencies, decimals, (text, currency, decimal) => {
      const cents = parseMoney(text, currency, decimal);
      expect(
        cents === null || (Number.isSafeInteger(cents) && cents >= 0),
      ).toBe(true);
    }),
    seeded,
  );
});
