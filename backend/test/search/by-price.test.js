import { ok } from '../support/caller';
import { BERLIN } from '../support/marketplace';
import { useServer } from '../support/test-server';

const GOERLITZ = { lat: 51.153, lng: 14.96 };
const ZGORZELEC = { lat: 51.145, lng: 15.03 };

const server = useServer();

async function storeWithGear(place, pricePerDayCents) {
  const provider = await server.openStore(place);
  const item = await server.listItem(provider, { pricePerDayCents });
  return { provider, item, id: provider.store.id };
}

async function cheapestFirst(query) {
  const ids = [];
  let cursor;
  do {
    const page = await ok(
      server.nobody.get('/stores', {
        ...query,
        sort: 'price',
        limit: 1,
        cursor,
      }),
    );
    ids.push(...page.results.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test('across a border, prices are compared only within a currency, the nearest one first', async () => {
  const euros5 = await storeWithGear(GOERLITZ, 500);
  const euros30 = await storeWithGear(GOERLITZ, 3000);
  const zloty10 = await storeWithGear(ZGORZELEC, 1000);
  const zloty20 = await storeWithGear(ZGORZELEC, 2000);
  const inEuros = [euros5.id, euros30.id];
  const inZloty = [zloty10.id, zloty20.id];

  expect(await cheapestFirst(GOERLITZ)).toEqual([...inEuros, ...inZloty]);
  expect(await cheapestFirst(ZGORZELEC)).toEqual([...inZloty, ...inEuros]);
});

test('the order follows every change to a price, and gear that is paused and offered again', async () => {
  const stores = [];
  for (let euros = 1; euros <= 9; euros += 1)
    stores.push(await storeWithGear(BERLIN, euros * 100));
  const { provider, item, id } = stores.at(-1);
  const week = await server.days(3, 9);
  const placeAfter = async (changes) => {
    await ok(provider.patch(`/items/${item.id}`, changes));
    return (await cheapestFirst({ ...BERLIN, ...week })).indexOf(id);
  };

  expect(await placeAfter({ pricePerWeekCents: 1000 })).toBe(1);
  expect(await placeAfter({ pricePerMonthCents: 600 })).toBe(0);
  expect(await placeAfter({ status: 'paused' })).toBe(-1);
  expect(await placeAfter({ status: 'active' })).toBe(0);
  expect(
    await placeAfter({ pricePerWeekCents: null, pricePerMonthCents: null }),
  ).toBe(8);
  expect(await placeAfter({ pricePerDayCents: 50 })).toBe(0);
});
