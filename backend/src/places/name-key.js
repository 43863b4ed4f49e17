// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};

/** A place name without case, accents, punctuation or stray spaces. */
export const nameKey = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}'’‘ʼʻ`]/gu, '')
    .replace(/[ßæœøłđðþıħ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(/(^| )(?:saint|sankt) /g, '$1st ');
