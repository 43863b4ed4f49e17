import { Category } from '../rules/enums';

/** What people call each kind of gear, as `wordsOf` spells it. */
const NAMES = {
  [Category.COT]: ['cot', 'crib', 'bassinet'],
  [Category.STROLLER]: [
    'stroller',
    'pram',
    'buggy',
    'buggies',
    'pushchair',
    'push chair',
  ],
  [Category.CAR_SEAT]: ['car seat', 'carseat', 'child seat'],
  [Category.HIGH_CHAIR]: ['high chair', 'highchair'],
  [Category.CARRIER]: ['carrier', 'sling'],
  [Category.BOUNCER]: ['bouncer', 'rocker'],
  [Category.BATH]: ['bath', 'bathtub', 'tub'],
  [Category.MONITOR]: ['monitor', 'babyphone'],
  [Category.GATE]: ['gate', 'safety gate', 'stair gate', 'stairgate'],
  [Category.TOY]: ['toy'],
  [Category.RIDE_ON]: ['ride on'],
  [Category.WALKER]: ['walker'],
};

const FILLERS = ['a', 'an', 'and', 'the', 'for', 'with', 'baby', '&', '+'];

/** Every spelling that stands for a category in a title. */
export const spellingsOf = (category) =>
  NAMES[category].flatMap((name) => [name, `${name}s`]);

const CATEGORY_BY_NAME = new Map(
  Object.keys(NAMES).flatMap((category) =>
    spellingsOf(category).map((name) => [name, category]),
  ),
);

/** Splits text as the database does for an item's "searchText". */
export const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\ufe0f'’]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ')
    .split(/[-–—\s,.;:!?/()"“”]+/)
    .filter(Boolean);

/** Typed text as the kinds of gear that it names and its other words. */
function termsOf(text) {
  const rest = wordsOf(text);
  const kinds = new Set();
  const words = [];
  while (rest.length > 0) {
    const length = CATEGORY_BY_NAME.has(rest.slice(0, 2).join(' ')) ? 2 : 1;
    const name = rest.splice(0, length).join(' ');
    if (CATEGORY_BY_NAME.has(name)) kinds.add(CATEGORY_BY_NAME.get(name));
    else words.push(name);
  }
  const telling = words.filter((word) => !FILLERS.includes(word));
  return {
    kinds: [...kinds],
    words: kinds.size + telling.length > 0 ? telling : words,
  };
}

/**
 * "Cot, pram and high chair" asks for several `categories`. Anything else describes
 * one item, which must be of all its `kinds` and have all its `words`.
 */
export function readWords(text = '') {
  const { kinds, words } = termsOf(text);
  if (kinds.length > 1 && words.length === 0)
    return { categories: kinds, kinds: [], words };
  // Punctuation alone is still something to look for, and no item has it.
  const isPunctuation = text !== '' && kinds.length + words.length === 0;
  return { categories: [], kinds, words: isPunctuation ? [text] : words };
}
