import { trialOffer } from '../rules/listing';

const SHOWN_COLUMNS =
  `id storeId status createdAt title description photos pendingPhotos
  category brand model conditionGrade weightLimitKg ageBand oldestAgeBand tags
  currency pricePerDayCents pricePerWeekCents pricePerMonthCents minDays turnaroundDays
  depositCents conditions deliveryOffered deliveryFeeCents salePriceCents creditDays
  newPriceCents safetyConfirmed expiresOn noCrashConfirmed`.split(/\s+/);

export const itemView = (row) => ({
  trialOffer: trialOffer(row),
  ...Object.fromEntries(SHOWN_COLUMNS.map((name) => [name, row[name]])),
});
