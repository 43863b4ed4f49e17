import fc from 'fast-check';
import { json, sql } from '../../src/common/database/sql';
import { SearchSort } from '../../src/rules/enums';
import { areasAround } from '../../src/search/queries/areas';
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

test('the areas around a search hold every store in its circle, once', async () => {
  const near = (centre, reach) =>
    fc
      .noBias(fc.integer({ min: -1e6, max: 1e6 }))
      .map((n) => centre + (reach * n) / 1e6);
  const circles = fc.sample(
    fc.record({
      origin: fc.record({
        lat: fc.oneof(near(0, 90), near(89, 1), near(-89, 1)),
        lng: fc.oneof(near(0, 180), near(179.5, 0.5), near(-179.5, 0.5)),
      }),
      radiusKm: near(25.5, 24.5),
      bearing: near(180, 180),
    }),
    { seed: 8, numRuns: 3000 },
  );
  // The database places a store on the rim of each circle, and numbers its area.
  const rim = await server.db.rows(sql`
    SELECT round(north * 10) * 10000 + round((east - 360 * floor((east + 180) / 360)) * 10) AS area
    FROM ROWS FROM (jsonb_to_recordset(${json(circles)}) AS (origin jsonb, "radiusKm" float8, bearing float8))
        WITH ORDINALITY AS circle,
      LATERAL (SELECT (origin->'lat')::float8 AS lat, degrees("radiusKm" / 6371) AS angle) AS start,
      asind(sind(lat) * cosd(angle) + cosd(lat) * sind(angle) * cosd(bearing)) AS north,
      LATERAL (SELECT (origin->'lng')::float8 + atan2d(
        sind(bearing) * sind(angle) * cosd(lat), cosd(angle) - sind(lat) * sind(north)) AS east) AS place
    ORDER BY ordinality`);

  const runsHolding = circles.map(
    (circle, index) =>
      areasAround(circle).filter(
        ([first, last]) => first <= rim[index].area && rim[index].area <= last,
      ).length,
  );
  expect(new Set(runsHolding)).toEqual(new Set([1]));
});
