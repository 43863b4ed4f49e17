import { getLocales } from 'expo-localization';

const [{ languageTag, decimalSeparator }] = getLocales();
const phoneDecimal = decimalSeparator === ',' ? ',' : '.';

const formatters = new Map();

function formatter(locale, currency, digits) {
  const key = `${locale} ${currency} ${digits}`;
  if (!formatters.has(key)) {
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    };
    formatters.set(key, new Intl.NumberFormat(locale, options));
  }
  return formatters.get(key);
}

const knownDigits = {};

/** 2 for euros, 0 for yen, 3 for dinars. */
export function minorDigits(currency) {
  knownDigits[currency] ??= formatter(
    'en',
    currency,
  ).resolvedOptions().maximumFractionDigits;
  return knownDigits[currency];
}

export function formatMoney(cents, currency, locale = languageTag) {
  const digits = minorDigits(currency);
  return formatter(locale, currency, digits).format(cents / 10 ** digits);
}

/** Leaves out the decimals of a whole amount. */
export function formatMoneyShort(cents, currency) {
  const units = cents / 10 ** minorDigits(currency);
  return Number.isInteger(units)
    ? formatter(languageTag, currency, 0).format(units)
    : formatMoney(cents, currency);
}

export function currencySymbol(currency) {
  return formatter(languageTag, currency, 0)
    .format(0)
    .replace(/[0٠۰\s\u200e\u200f]/g, '');
}

/** An amount as it stands in a price field: no symbol and no grouping. */
export function moneyInputText(cents, currency, decimal = phoneDecimal) {
  const digits = minorDigits(currency);
  return (cents / 10 ** digits).toFixed(digits).replace('.', decimal);
}

const plain = (text) =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s'’٬\u200e\u200f]/g, '');

function bareNumber(text, currency) {
  const [, before, number, after] = plain(text)
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/٫/g, '.')
    .replace(/[.,]-$/, '')
    .match(/^([^\d.,]*)([\d.,]*)(.*)$/);
  const names = ['', currency, plain(currencySymbol(currency))];
  const isCurrency = (mark) =>
    names.includes(mark) || /^[$£¥\u20a0-\u20c0]$/.test(mark);
  return isCurrency(before) && isCurrency(after) ? number : '';
}

// Thousands, also in the Indian way (1,20,000).
const GROUPED = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

function splitAtDecimal(number, decimal) {
  const marks = number.match(/[.,]/g) ?? [];
  const couldBeDecimal = marks.length === 1 && marks[0] === decimal;
  if (marks.length === 0 || (GROUPED.test(number) && !couldBeDecimal))
    return [number, ''];
  const mark = marks[marks.length - 1];
  const parts = number.split(mark);
  return parts.length === 2 ? parts : null;
}

/**
 * Reads what people type (`5`, `5,00`, `1 200`, `€5`) as minor units, or null if it is no
 * exact amount. `1,200` could be either, so `decimal` decides.
 */
export function parseMoney(text, currency, decimal = phoneDecimal) {
  const digits = minorDigits(currency);
  const number = bareNumber(text, currency);
  const parts =
    /\d/.test(number) && splitAtDecimal(number, digits > 0 && decimal);
  if (!parts) return null;
  const [whole, fraction] = parts;
  if (/\D/.test(whole) && !GROUPED.test(whole)) return null;
  if (/[^0]/.test(fraction.slice(digits))) return null;
  const cents = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'),
  );
  return Number.isSafeInteger(cents) ? cents : null;
}
