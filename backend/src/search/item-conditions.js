// SQL about an item `i` of a store `s`.
import { itemIsFree } from '../availability/free-items';
import { empty, join, sql } from '../common/database/sql';
import { countDays } from '../rules/days';
import { AgeBand } from '../rules/enums';
import { spellingsOf } from './words';

const BANDS = Object.values(AgeBand);
// Shorter words would turn up inside too many others.
const SHORTEST_INFIX = 4;

const literal = (text) => text.replace(/[\\%_]/g, '\\$&');

const startsAWord = (word) =>
  word.length < SHORTEST_INFIX && /^[a-z]+$/.test(word);

function hasWords(words) {
  const starts = words.filter(startsAWord).map((word) => `% ${word}%`);
  const infixes = words
    .filter((word) => !startsAWord(word))
    .map((word) => `%${literal(word)}%`);
  // Without its spaces, "Maxi-Cosi" is also found as "maxicosi".
  return sql`i."searchText" LIKE ALL (${starts}::text[])
    AND replace(i."searchText", ' ', '') LIKE ALL (${infixes}::text[])`;
}

const isOfKind = (category) => sql`(i.category = ${category}
  OR i."searchText" LIKE ANY (${spellingsOf(category).map((name) => `% ${name} %`)}::text[]))`;

function suitsAge(age) {
  const band = BANDS.indexOf(age);
  return sql`i."ageBand" = ANY (${BANDS.slice(0, band + 1)}::text[])
    AND coalesce(i."oldestAgeBand", i."ageBand") = ANY (${BANDS.slice(band)}::text[])`;
}

/** It is for sale, and no later booking would stand in the way of keeping it. */
export const canBeKept = ({ range }) =>
  sql`(i."salePriceCents" IS NOT NULL ${
    range
      ? sql`AND NOT EXISTS (
        SELECT FROM blocked_ranges later
        WHERE later."itemId" = i.id AND later."end" > ${range.start}::date
          AND later.start > ${range.start}::date AND later.reason = 'order' OFFSET 0)`
      : empty
  })`;

const IN_STORE = sql`i.area = s.area AND i."storeId" = s.id`;

/** It is on offer in `place`, passes every filter and is free for the dates. */
export function itemMatches(criteria, place = IN_STORE) {
  const {
    categories,
    kinds,
    words,
    age,
    tags,
    minPrice,
    maxPrice,
    range,
    now,
  } = criteria;
  const conditions = [
    sql`${place} AND i.status = 'active'`,
    sql`i."pricePerDayCents" BETWEEN ${minPrice} AND ${maxPrice}`,
    categories.length > 0 && sql`i.category = ANY (${categories}::text[])`,
    age && suitsAge(age),
    tags.length > 0 && sql`i.tags && ${tags}::text[]`,
    criteria.delivery && sql`i."deliveryOffered"`,
    ...kinds.map(isOfKind),
    words.length > 0 && hasWords(words),
    criteria.keepable && canBeKept(criteria),
    range && itemIsFree(range, now),
  ];
  return join(conditions.filter(Boolean), ' AND ');
}

/**
 * Its rent for the dates, or for one day, to sort by. What is shown comes from
 * rules/prices, whose cheapest mix this follows; a property test ties the two.
 */
export function rentOrder({ range }) {
  if (!range) return sql`i."pricePerDayCents"::bigint`;
  const days = countDays(range);
  const mixes = [];
  for (let months = 0; months <= Math.ceil(days / 30); months += 1) {
    const rest = Math.max(0, days - months * 30);
    // A price that is not set makes its mixes null, which least() skips.
    const ofMonths =
      months > 0 ? sql`i."pricePerMonthCents" * ${months}::bigint +` : empty;
    mixes.push(
      sql`${ofMonths} i."pricePerDayCents" * ${rest}::bigint`,
      sql`${ofMonths} i."pricePerWeekCents" * ${Math.floor(rest / 7)}::bigint + i."pricePerDayCents" * ${rest % 7}::bigint`,
      sql`${ofMonths} i."pricePerWeekCents" * ${Math.ceil(rest / 7)}::bigint`,
    );
  }
  return sql`least(${join(mixes)})`;
}
