import { Category } from './enums';

const BED = '(?:crib|cot|cotbed|baby bed|bassinet)s?';
const DROP_SIDE =
  '(?:drop ?(?:down )?(?:sided?|sides|rail)|sliding (?:side|rail))';

const anyOf = (...phrases) => new RegExp(`\\b(?:${phrases.join('|')})\\b`, 'g');

/** `names` are matched in plain lower-case words; `unless` clears a look-alike. */
const REFUSED = [
  {
    reason:
      'Drop-side cribs cannot be listed: the moving side can trap a baby.',
    names: anyOf(
      `${DROP_SIDE} (?:\\w+ )?${BED}`,
      `(?<=${BED} (?:\\w+ ){0,3})${DROP_SIDE}s?`,
      'lit a (?:cote|barriere) (?:abaissable|coulissante?)',
      'absenkbare[mn]? (?:seitengitter|gitterseite)',
    ),
    namesInCategory: { [Category.COT]: anyOf('drop ?side[ds]?') },
    // A bedside crib's fabric wall lowers on purpose.
    unless: /\bbedside (?:crib|cot|bassinet|sleeper)\b(?!.*drop ?side)/,
  },
  {
    reason: 'Crib bumpers cannot be listed: they can suffocate a baby.',
    names: anyOf(
      `${BED} (?:\\w+ )?(?<!\\b(?:no|without) )bumpers?(?! bars?)`,
      `bumpers? (?:\\w+ )?for (?:\\w+ )?${BED}`,
      `padded ${BED} liners?`,
      '(?:bett)?nestchen',
      'tour de lit',
      'chichonera',
    ),
    namesInCategory: { [Category.COT]: anyOf('bumpers?(?! bars?)') },
  },
  {
    reason: 'Inclined sleepers cannot be listed: babies must sleep flat.',
    names: anyOf(
      'inclined? (?:(?:baby|infant|newborn) )?(?:sleepers?|bassinets?|sleep (?:seat|rocker|product)s?)',
      'rock (?:n|and) play',
      'rocknplay',
      'nap nanny',
    ),
  },
  {
    country: 'CA',
    category: Category.WALKER,
    reason: 'Baby walkers are banned in Canada and cannot be listed there.',
    names: anyOf(
      '(?:baby|infant|sit in|seated|wheeled) ?walkers?',
      'marchettes?',
      'trotteurs?',
    ),
    namesInTitle: anyOf('walkers?'),
    // A toy that a child pushes along is not the banned kind.
    unless: /\bpush (?:\w+ ){0,2}walker|walker wagon|\b(?:hill|dog) walkers?\b/,
  },
];

const FILLER =
  '(?:a|an|the|any|it|is|has|have|use|add|fit|with|of|for|include|included|come|comes|old|padded|crib|cot)';
const DENIED_BEFORE = new RegExp(
  `\\b(?:no|not|non|never|without|unlike|instead of|isn t|don t|doesn t|kein\\w*|ohne|sans|sin) ` +
    `(?:(?:\\w+ ){1,5}n?or )?(?:${FILLER} ){0,4}$`,
);
const DENIED_AFTER =
  /^ (?:(?:is|are) )?(?:free$|not (?:included|allowed|supplied|needed))/;

const sentencesOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replaceAll('&', ' and ')
    .split(/[.;!?\n]/)
    .map((sentence) => sentence.replace(/[^\p{L}\p{N}]+/gu, ' ').trim());

/** "No crib bumpers" names the gear only to rule it out. */
const offers = (sentence, names) =>
  [...sentence.matchAll(names)].some(
    ({ 0: name, index }) =>
      !DENIED_BEFORE.test(sentence.slice(0, index)) &&
      !DENIED_AFTER.test(sentence.slice(index + name.length)),
  );

function fieldNaming(gear, item) {
  return ['title', 'model', 'brand', 'description'].find((field) => {
    const patterns = [
      gear.names,
      gear.namesInCategory?.[item.category],
      field === 'title' && gear.namesInTitle,
    ].filter(Boolean);
    return sentencesOf(item[field] ?? '').some(
      (sentence) =>
        !gear.unless?.test(sentence) &&
        patterns.some((names) => offers(sentence, names)),
    );
  });
}

/** `{field: reason}` if the listing offers gear that may not be rented out, else null. */
export function refusedGear(item, country) {
  for (const gear of REFUSED) {
    if (gear.country && gear.country !== country) continue;
    const field =
      gear.category === item.category ? 'category' : fieldNaming(gear, item);
    if (field) return { [field]: gear.reason };
  }
  return null;
}
