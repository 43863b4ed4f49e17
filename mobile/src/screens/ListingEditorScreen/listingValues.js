import { Category } from '../../generated/enums';
import { Limits } from '../../generated/limits';
import { photosOf } from '../../state/unsentPhotos';

const BLANK = {
  photos: [],
  title: '',
  description: '',
  category: null,
  ageBand: null,
  oldestAgeBand: null,
  tags: [],
  brand: '',
  model: '',
  conditionGrade: null,
  weightLimitKg: '',
  pricePerDayCents: null,
  pricePerWeekCents: null,
  pricePerMonthCents: null,
  depositCents: null,
  minDays: 1,
  turnaroundDays: 0,
  conditions: '',
  deliveryOffered: false,
  deliveryFeeCents: null,
  forSale: false,
  salePriceCents: null,
  creditDays: Limits.defaultCreditDays,
  newPriceCents: null,
  blockedDates: [],
  safetyConfirmed: false,
  expiresOn: null,
  noCrashConfirmed: false,
};

/** Null when empty and NaN when it is no number. Takes "9,5" and "15 kg". */
export function parseWeight(text) {
  const number = text
    .replace(/kg\s*$/i, '')
    .replace(',', '.')
    .trim();
  return number === '' ? null : Number(number);
}

export function toFormValues(item) {
  if (!item) return BLANK;
  return {
    ...Object.fromEntries(
      Object.entries(BLANK).map(([name, blank]) => [name, item[name] ?? blank]),
    ),
    photos: photosOf(item),
    weightLimitKg: String(item.weightLimitKg ?? ''),
    depositCents: item.depositCents || null,
    deliveryFeeCents: item.deliveryFeeCents || null,
    forSale: item.salePriceCents !== null,
  };
}

/** The request's fields, but for the photos. A field that is switched off is cleared. */
export function toItemFields(values) {
  const isCarSeat = values.category === Category.CAR_SEAT;
  const fields = {
    ...values,
    weightLimitKg: parseWeight(values.weightLimitKg),
    depositCents: values.depositCents ?? 0,
    deliveryFeeCents: (values.deliveryOffered && values.deliveryFeeCents) || 0,
    salePriceCents: values.forSale ? values.salePriceCents : null,
    expiresOn: isCarSeat ? values.expiresOn : null,
    noCrashConfirmed: isCarSeat && values.noCrashConfirmed,
  };
  for (const name of ['photos', 'forSale', 'blockedDates']) delete fields[name];
  return fields;
}
