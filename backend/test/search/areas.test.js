import { sql } from '../../src/common/database/sql';
import { SearchSort } from '../../src/rules/enums';
import { ok } from '../support/caller';
import { BERLIN } from '../support/marketplace';
import { useServer } from '../support/test-server';

const POTSDAM = { lat: 52.39, lng: 13.06 };
const HAMBURG = { lat: 53.55, lng: 9.99 };

const server = useServer();

async function storesFound(query) {
  const { results } = await ok(server.nobody.get('/stores', query));
  return results.map(({ id }) => id);
}

describe.each(Object.values(SearchSort))('a search by %s', (sort) => {
  test('finds the one match behind 600 nearer and better-rated stores', async () => {
    const provider = await server.openStore(POTSDAM);
    await server.listItem(provider, { title: `Cot ${sort}` });
    await server.db.run(sql`
      WITH owners AS (
        INSERT INTO users ("displayName", "createdAt")
        SELECT 'Neighbour', now() FROM generate_series(1, 600) RETURNING id)
      INSERT INTO stores ("ownerId", name, address, lat, lng, "publicLat", "publicLng", city,
        country, currency, "timeZone", status, "ratingAvg", "createdAt")
      SELECT id, 'Empty', '', lat, lng, lat, lng, 'Berlin', 'DE', 'EUR', 'Europe/Berlin',
        'active', 5, now()
      FROM owners, (SELECT ${BERLIN.lat}::float8 AS lat, ${BERLIN.lng}::float8 AS lng) pin`);

    const days = await server.days(3, 5);
    const query = { ...BERLIN, ...days, radius: 40, sort, q: sort };
    expect(await storesFound(query)).toEqual([provider.store.id]);
    await ok(provider.patch(`/stores/${provider.store.id}`, { away: [days] }));
    expect(await storesFound(query)).toEqual([]);
  });

  test('follows a store that moves', async () => {
    const provider = await server.openStore(POTSDAM);
    await server.listItem(provider, { title: `Moved ${sort}` });
    await ok(provider.patch(`/stores/${provider.store.id}`, HAMBURG));

    const query = { sort, q: `moved ${sort}` };
    expect(await storesFound({ ...POTSDAM, ...query })).toEqual([]);
    expect(await storesFound({ ...HAMBURG, ...query })).toEqual([
      provider.store.id,
    ]);
  });
});
