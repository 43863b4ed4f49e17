import fc from 'fast-check';
import { parseInput } from '../../src/common/validation/parse-input';
import { hasLaterOrder, obstaclesTo } from '../../src/rules/availability';
import { addDays, countDays } from '../../src/rules/days';
import { kmToStore } from '../../src/rules/distance';
import { priceBasket, rentFor, sum } from '../../src/rules/prices';
import { toCriteria } from '../../src/search/criteria';
import { SearchQuery } from '../../src/search/dto/search.dto';
import { sweepStores, walkStores } from '../../src/search/queries/by-store';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import {
  BANDS,
  CATEGORIES,
  CENTRES,
  offset,
  randomStores,
  saveStores,
  TAGS,
} from './random-world';

const server = useServer();

// Just before midnight in Berlin, when the stores' zones are on different days.
const TODAY = `${new Date().getUTCFullYear() + 1}-03-10`;
const NOW = `${TODAY}T22:30:00.000Z`;
const stores = randomStores(TODAY, 6, 60);

beforeAll(async () => {
  await server.moveClockTo(NOW);
  await server.db.transaction((tx) => saveStores(tx, stores));
});

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const sometimes = (value) =>
  fc.oneof(fc.constant(undefined), fc.constant(undefined), value);

const arbitrarySearch = fc.record({
  origin: fc
    .tuple(fc.constantFrom(...CENTRES), between(-12, 12), between(-12, 12))
    .map((parts) => offset(...parts)),
  radius: between(8, 50),
  range: fc.option(
    fc
      .tuple(between(-1, 25), fc.oneof(between(0, 9), between(0, 70)))
      .map(([first, more]) => ({
        start: addDays(TODAY, first),
        end: addDays(TODAY, first + more),
      })),
  ),
  categories: fc.subarray(CATEGORIES),
  age: sometimes(fc.constantFrom(...BANDS)),
  tags: sometimes(fc.subarray(TAGS, { minLength: 1 })),
  minPrice: sometimes(between(100, 400)),
  maxPrice: sometimes(between(400, 900)),
  delivery: sometimes(fc.boolean()),
  keepable: sometimes(fc.boolean()),
  sort: fc.constantFrom('distance', 'price', 'rating'),
  limit: between(1, 8),
});

function isMatch(item, store, km, search) {
  const {
    range,
    categories,
    age,
    tags,
    minPrice = 0,
    maxPrice = Infinity,
  } = search;
  const bands = BANDS.slice(
    BANDS.indexOf(item.ageBand),
    BANDS.indexOf(item.oldestAgeBand ?? item.ageBand) + 1,
  );
  const isKeepable =
    item.salePriceCents !== null &&
    !(range && hasLaterOrder(item, range.start));
  return (
    item.status === 'active' &&
    (categories.length === 0 || categories.includes(item.category)) &&
    (!age || bands.includes(age)) &&
    (!tags || tags.some((tag) => item.tags.includes(tag))) &&
    item.pricePerDayCents >= minPrice &&
    item.pricePerDayCents <= maxPrice &&
    (!search.delivery ||
      (item.deliveryOffered && km <= store.deliveryRadiusKm)) &&
    (!search.keepable || isKeepable) &&
    (!range || obstaclesTo({ store, items: [item] }, range, NOW).length === 0)
  );
}

/** Prices in the nearest store's currency come first, then each other currency by its code. */
function currencyRank({ currency }, origin) {
  const [nearest] = stores
    .filter(({ status }) => status === 'active')
    .sort(
      (a, b) =>
        kmToStore(origin, a) - kmToStore(origin, b) || (a.id < b.id ? -1 : 1),
    );
  return currency === nearest.currency ? 0 : Number.parseInt(currency, 36);
}

function sortKey(store, items, km, { origin, categories, range, sort }) {
  const rent = (item) =>
    range ? rentFor(item, countDays(range)) : item.pricePerDayCents;
  const groups =
    categories.length > 1
      ? categories.map((category) =>
          items.filter((item) => item.category === category),
        )
      : [items];
  const offered = groups.filter((group) => group.length > 0);
  const ranks = {
    distance: [],
    price: [
      currencyRank(store, origin),
      sum(offered, (group) => Math.min(...group.map(rent))),
    ],
    rating: [-store.ratingAvg, -store.ratingCount],
  };
  return [
    Number(offered.length < groups.length),
    ...ranks[sort],
    Math.round(km * 1e6),
  ];
}

const compareKeys = (a, b) =>
  a.map((part, index) => part - b[index]).find(Boolean) ?? 0;

function bruteForce(search) {
  const found = new Map();
  for (const store of stores) {
    const km = kmToStore(search.origin, store);
    const items = store.items.filter(
      (item) =>
        store.status === 'active' &&
        km <= search.radius &&
        isMatch(item, store, km, search),
    );
    if (items.length === 0) continue;
    const totals = items.map((item) => [
      item.id,
      search.range && priceBasket([item], search.range).totalCents,
    ]);
    found.set(store.id, {
      totals: Object.fromEntries(totals),
      key: sortKey(store, items, km, search),
    });
  }
  return found;
}

const queryOf = ({ origin, range, categories, tags, ...rest }) => ({
  ...origin,
  ...range,
  ...rest,
  categories: categories.join() || undefined,
  tags: tags?.join(),
});

async function everyPage(search) {
  const query = queryOf(search);
  const results = [];
  let cursor;
  do {
    const page = await ok(server.nobody.get('/stores', { ...query, cursor }));
    results.push(...page.results);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}

test('search finds, prices, orders and pages exactly what a brute-force filter does', async () => {
  let storesCompared = 0;
  await fc.assert(
    fc.asyncProperty(arbitrarySearch, async (search) => {
      const expected = bruteForce(search);
      const results = await everyPage(search);
      expect(results.map(({ id }) => id).sort()).toEqual(
        [...expected.keys()].sort(),
      );

      for (const { id, items } of results) {
        expect(
          Object.fromEntries(items.map((item) => [item.id, item.totalCents])),
        ).toEqual(expected.get(id).totals);
      }
      const keys = results.map(({ id }) => expected.get(id).key);
      expect(keys).toEqual(keys.toSorted(compareKeys));
      storesCompared += results.length;
    }),
    { seed: 6, numRuns: 150, endOnFailure: true },
  );
  expect(storesCompared).toBeGreaterThan(1000);
}, 120_000);

// The route sweeps only where hundreds of stores have nothing to offer.
test('a sweep finds the same stores as a walk, in the same order', async () => {
  let storesCompared = 0;
  await fc.assert(
    fc.asyncProperty(
      arbitrarySearch.filter(({ sort }) => sort !== 'price'),
      fc.constantFrom(false, true, undefined),
      async (search, partial) => {
        const query = parseInput(SearchQuery, queryOf(search));
        const criteria = toCriteria(query, new Date(NOW));
        const find = (finder, after) =>
          server.db.rows(finder(criteria, { partial, after }, 30));

        const walked = await find(walkStores);
        expect(await find(sweepStores)).toEqual(walked);
        expect(await find(sweepStores, walked[2])).toEqual(
          await find(walkStores, walked[2]),
        );
        storesCompared += walked.length;
      },
    ),
    { seed: 7, numRuns: 60, endOnFailure: true },
  );
  expect(storesCompared).toBeGreaterThan(300);
}, 120_000);
