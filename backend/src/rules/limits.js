export const Limits = {
  amountCents: 1_000_000_000,
  bodyBytes: 100_000,
  bodyDepth: 8,
  pageSize: 20,
  maxPageSize: 100,

  displayNameLength: 60,
  addressLength: 200,
  noteLength: 500,

  storeNameLength: 60,
  storeBioLength: 500,
  noticeDays: 14,
  minRadiusKm: 1,
  maxRadiusKm: 50,

  itemTitleLength: 80,
  itemTextLength: 1000,
  itemPhotos: 8,
  turnaroundDays: 7,
  creditDays: 30,
  defaultCreditDays: 7,

  rentalDays: 365,
  daysAhead: 540,
  orderItems: 10,
  openRequests: 50,
  evidencePhotos: 8,

  serviceFeePercent: 10,
  cancelHours: 48,
  answerHours: 24,
  minAnswerHours: 2,
  claimHours: 72,
  returnDisputeHours: 48,
  lostAfterDays: 7,
  reviewDays: 14,
};
