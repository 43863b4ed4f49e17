import fc from 'fast-check';
import { v5 as uuidOf } from 'uuid';
import { json, raw, sql } from '../../src/common/database/sql';
import { addDays } from '../../src/rules/days';
import { AgeBand, Tag } from '../../src/rules/enums';
import { publicPosition } from '../../src/rules/public-grid';

export const CENTRES = [
  { lat: 52.52, lng: 13.405, timeZone: 'Europe/Berlin' },
  { lat: -16.8, lng: 179.99, timeZone: 'Pacific/Fiji' },
  { lat: 78.22, lng: -179.9, timeZone: 'Pacific/Pago_Pago' },
  { lat: 89.93, lng: 20, timeZone: 'Arctic/Longyearbyen' },
];
export const CATEGORIES = ['cot', 'stroller', 'high_chair'];
export const BANDS = Object.values(AgeBand);
export const TAGS = Object.values(Tag).slice(0, 3);

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const rarely = (value, otherwise = null) =>
  fc.oneof(
    { arbitrary: fc.constant(otherwise), weight: 4 },
    { arbitrary: value, weight: 1 },
  );
const perhaps = (value) => fc.option(value, { freq: 2 });
const idOf = (...parts) => uuidOf(parts.join(), uuidOf.URL);

/** A point some km north and east of a centre, over the pole or the date line if need be. */
export function offset(centre, northKm, eastKm) {
  const lat = centre.lat + northKm / 111.2;
  const lng =
    centre.lng +
    eastKm / (111.2 * Math.cos((centre.lat * Math.PI) / 180)) +
    (lat > 90 ? 180 : 0);
  return { lat: lat > 90 ? 180 - lat : lat, lng: ((lng + 900) % 360) - 180 };
}

function arbitraryStore(today) {
  const day = between(-3, 30).map((days) => addDays(today, days));
  const span = fc
    .tuple(day, between(0, 4))
    .map(([start, days]) => ({ start, end: addDays(start, days) }));
  const item = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    bands: fc.tuple(between(0, 4), between(0, 2)),
    tags: fc.subarray(TAGS),
    pricePerDayCents: between(1, 9).map((euros) => euros * 100),
    pricePerWeekCents: perhaps(between(500, 5000)),
    pricePerMonthCents: perhaps(between(2000, 15000)),
    minDays: rarely(between(2, 5), 1),
    turnaroundDays: rarely(between(1, 3), 0),
    deliveryOffered: fc.boolean(),
    salePriceCents: perhaps(fc.constant(20000)),
    expiresOn: rarely(day),
    dueBackOn: rarely(day),
    status: rarely(
      fc.constantFrom('draft', 'paused', 'sold', 'deleted'),
      'active',
    ),
    blocks: fc.array(
      fc.record({
        span,
        reason: fc.constantFrom('owner', 'order', 'trial', 'turnaround'),
      }),
      { maxLength: 2 },
    ),
  });
  return fc.record({
    // Few positions and prices, so that many stores tie.
    northKm: between(-3, 3).map((steps) => steps * 7),
    eastKm: between(-3, 3).map((steps) => steps * 7),
    status: rarely(fc.constantFrom('draft', 'paused', 'deleted'), 'active'),
    currency: rarely(fc.constantFrom('CHF', 'PLN'), 'EUR'),
    noticeDays: rarely(between(1, 14), 0),
    deliveryRadiusKm: between(1, 30),
    away: rarely(fc.array(span, { minLength: 1, maxLength: 2 }), []),
    ratingAvg: fc.constantFrom(3.5, 4.25, 5),
    ratingCount: between(1, 2),
    items: fc.array(item, { minLength: 1, maxLength: 4 }),
  });
}

function toItem({ bands: [youngest, more], blocks, ...fields }, id) {
  return {
    ...fields,
    id,
    ageBand: BANDS[youngest],
    oldestAgeBand: more > 0 ? BANDS[Math.min(4, youngest + more)] : null,
    blocks: blocks.map(({ span, reason }) => ({
      ...span,
      reason,
      itemId: id,
      orderId: reason === 'owner' ? null : id,
    })),
  };
}

/** Stores with items and blocks around each centre, the same for the same seed. */
export function randomStores(today, seed, storesPerCentre) {
  return fc
    .sample(arbitraryStore(today), {
      seed,
      numRuns: storesPerCentre * CENTRES.length,
    })
    .map(({ northKm, eastKm, items, ...fields }, index) => {
      const centre = CENTRES[index % CENTRES.length];
      const pin = offset(centre, northKm, eastKm);
      const shown = publicPosition(pin);
      return {
        ...fields,
        ...pin,
        id: idOf(index),
        publicLat: shown.lat,
        publicLng: shown.lng,
        timeZone: centre.timeZone,
        items: items.map((item, place) => toItem(item, idOf(index, place))),
      };
    });
}

const without = (key, { [key]: _, ...rest }) => rest;

/** Writes rows directly: the API would refuse many of these states, or take minutes to reach them. */
export async function saveStores(tx, stores) {
  // No owners or orders stand behind these rows, so their references go unchecked.
  await tx.run(sql`SET LOCAL session_replication_role = replica`);
  await tx.run(
    sql`ALTER TABLE items ENABLE ALWAYS TRIGGER listed, ENABLE ALWAYS TRIGGER priced`,
  );
  const createdAt = new Date().toISOString();
  function insert(table, rows) {
    const columns = raw(
      Object.keys(rows[0])
        .map((name) => `"${name}"`)
        .join(),
    );
    return tx.run(sql`INSERT INTO ${raw(table)} (${columns})
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::${raw(table)}, ${json(rows)})`);
  }
  const items = stores.flatMap(({ id, currency, items: own }) =>
    own.map((item) => ({ ...item, storeId: id, currency })),
  );

  await insert(
    'stores',
    stores.map((store) => ({
      ...without('items', store),
      ownerId: store.id,
      name: 'Store',
      address: 'Street',
      city: 'Town',
      country: 'DE',
      createdAt,
    })),
  );
  await insert(
    'items',
    items.map((item) => ({
      ...without('blocks', item),
      title: 'Gear',
      photos: ['/media/cover'],
      createdAt,
    })),
  );
  await insert(
    'blocked_ranges',
    items.flatMap(({ blocks }) => blocks),
  );
}
