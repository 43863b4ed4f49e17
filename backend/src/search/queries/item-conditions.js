// SQL about an item `i` of a store `s`.
import { itemIsFree } from '../../availability/free-items';
import { empty, join, sql } from '../../common/database/sql';
import { AgeBand } from '../../rules/enums';
import { Limits } from '../../rules/limits';
import { spellingsOf } from '../words';

const BANDS = Object.values(AgeBand);
// Shorter words would turn up inside too many others.
const SHORTEST_INFIX = 4;

const literal = (text) => text.replace(/[\\%_]/g, '\\$&');

// Hidden from the planner, whose guesses about a value would make it plan each call afresh.
const opaque = (value) => sql`(SELECT ${value}::text)`;

function hasWord(word) {
  if (word.length < SHORTEST_INFIX && /^[a-z]+$/.test(word))
    return sql`i."searchText" LIKE ${opaque(`% ${word}%`)}`;
  // Without its spaces, "Maxi-Cosi" is also found as "maxicosi". Removing them is
  // slow, so it waits until the word's letters have been seen in order.
  const lettersInOrder = `%${[...word].map(literal).join('%')}%`;
  return sql`(i."searchText" LIKE ${opaque(lettersInOrder)}
    AND strpos(replace(i."searchText", ' ', ''), ${word}) > 0)`;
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

/** What an item must pass, apart from the dates. */
export function filtersOf(criteria) {
  const { categories, kinds, words, age, tags, minPrice, maxPrice } = criteria;
  return [
    // The index can check one category itself, which is far quicker than a list of one.
    categories.length === 1 && sql`i.category = ${categories[0]}`,
    categories.length > 1 && sql`i.category = ANY (${categories}::text[])`,
    (minPrice > 0 || maxPrice < Limits.amountCents) &&
      sql`i."pricePerDayCents" BETWEEN ${minPrice} AND ${maxPrice}`,
    age && suitsAge(age),
    tags.length > 0 && sql`i.tags && ${tags}::text[]`,
    criteria.delivery && sql`i."deliveryOffered"`,
    ...kinds.map(isOfKind),
    ...words.map(hasWord),
    criteria.keepable && canBeKept(criteria),
  ].filter(Boolean);
}

/** It is on offer in `place`, passes every filter and is free for the dates. */
export function itemMatches(criteria, place = IN_STORE) {
  const { range, now } = criteria;
  const conditions = [
    sql`${place} AND i.status = 'active'`,
    ...filtersOf(criteria),
    range && itemIsFree(range, now),
  ];
  return join(conditions.filter(Boolean), ' AND ');
}
