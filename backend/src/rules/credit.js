/** What the first `count` of `days` days cost, rounded down. */
export const rentOfFirstDays = (rentCents, days, count) =>
  Math.floor((rentCents * Math.min(Math.max(count, 0), days)) / days);

/** The part of the rent that counts toward the sale price, and what is left to pay. */
export function priceToKeep({ salePriceCents, creditDays }, rentCents, days) {
  const creditCents = Math.min(
    rentOfFirstDays(rentCents, days, creditDays),
    Math.floor(salePriceCents / 2),
  );
  return {
    salePriceCents,
    creditCents,
    keepCents: salePriceCents - creditCents,
  };
}
