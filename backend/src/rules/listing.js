import { priceToKeep } from './credit';
import { AgeBand, Category, ItemStatus } from './enums';
import { Limits } from './limits';
import { rentFor } from './prices';

const AGE_ORDER = Object.values(AgeBand);

/** What a whole listing still lacks, as `{field: message}`. */
export function listingFaults(item, today) {
  const faults = {};
  const chosenPhotos = item.photos.length + item.pendingPhotos;
  if (chosenPhotos === 0) faults.photos = 'Add at least one photo.';
  if (chosenPhotos > Limits.itemPhotos) {
    faults.photos = `Use at most ${Limits.itemPhotos} photos.`;
  }
  if (
    item.oldestAgeBand &&
    AGE_ORDER.indexOf(item.oldestAgeBand) < AGE_ORDER.indexOf(item.ageBand)
  ) {
    faults.oldestAgeBand = 'The oldest age cannot be below the youngest.';
  }
  if (!item.safetyConfirmed) {
    faults.safetyConfirmed =
      'Confirm that the item is complete, clean and not recalled.';
  }
  if (item.category === Category.CAR_SEAT) {
    if (!item.expiresOn) faults.expiresOn = 'A car seat needs its expiry date.';
    if (!item.noCrashConfirmed) {
      faults.noCrashConfirmed =
        'Confirm that this seat has never been in a crash.';
    }
  }
  if (item.expiresOn && item.expiresOn < today) {
    faults.expiresOn =
      'This date has passed, so the item cannot be rented out.';
  }
  return faults;
}

/** A listing that is not paused goes live as soon as all of its photos are in. */
export function listingStatus({ status, pendingPhotos }) {
  if (status === ItemStatus.PAUSED) return status;
  return pendingPhotos > 0 ? ItemStatus.DRAFT : ItemStatus.ACTIVE;
}

/** The sum for trying an item over its credit days and then keeping it. */
export function trialOffer(item) {
  if (!item.salePriceCents) return null;
  const days = Math.max(
    item.creditDays || Limits.defaultCreditDays,
    item.minDays,
  );
  const rentCents = rentFor(item, days);
  return { days, rentCents, ...priceToKeep(item, rentCents, days) };
}
