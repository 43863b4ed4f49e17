import { randomUUID } from 'node:crypto';
import { addHours } from '../../src/rules/days';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { trialFixtures } from './trial-fixtures';

const server = useServer();
const { rent, write, score, read } = trialFixtures(server);

const candidateOf = async (rental) => (await read(rental)).candidates[0];

beforeAll(async () =>
  server.moveClockTo(`${(await server.days(1, 1)).start}T11:00:00Z`),
);

test('two devices lose no note, and sending one again adds nothing, even after it was deleted', async () => {
  const rental = await rent();
  const [phone, tablet] = ['Fits the boot', 'Slept for an hour'].map(
    (note) => ({ id: randomUUID(), note }),
  );
  await Promise.all(
    [phone, tablet, phone, tablet].map((entry) => ok(write(rental, entry))),
  );
  expect(
    (await candidateOf(rental)).notes.map(({ note }) => note).sort(),
  ).toEqual([phone.note, tablet.note]);

  await ok(rental.family.delete(`${rental.path}/entries/${phone.id}`));
  await ok(write(rental, phone));
  expect((await candidateOf(rental)).notes).toMatchObject([tablet]);
});

test('the score written last counts, whenever it arrives and however fast a clock runs', async () => {
  const rental = await rent();
  const criterionId = rental.trial.criteria[1].id;
  const now = await server.now();
  const send = async (value, hours) => {
    const trial = await ok(
      write(rental, {
        criterionId,
        score: value,
        writtenAt: addHours(now, hours),
      }),
    );
    return trial.candidates[0].average;
  };
  expect(await send(4, -1)).toBe(4);
  expect(await send(2, -3)).toBe(4);
  expect(await send(5, 1000)).toBe(5);
  expect(await send(3, 0)).toBe(3);
  expect(await send(null, 0)).toBeNull();
});

test('entries written offline are taken after the return and after the checklist has changed', async () => {
  const rental = await rent();
  const [removed, ...criteria] = rental.trial.criteria;
  await ok(rental.family.patch(`/trials/${rental.trial.id}`, { criteria }));
  await server.act(rental.provider, rental.order, 'return');

  await ok(write(rental, { criterionId: removed.id, score: 1 }));
  await ok(write(rental, { criterionId: criteria[0].id, score: 5 }));
  expect(await candidateOf(rental)).toMatchObject({
    scored: 1,
    average: 5,
    failedMustHaves: [],
  });
});

test('a bad entry is refused with its field named', async () => {
  const rental = await rent();
  const criterionId = rental.trial.criteria[0].id;
  const strangersPhoto = await server.upload(rental.provider, 'private');
  const cases = [
    ...[0, 6, 2.5, 'good', undefined].map((value) => [
      { criterionId, score: value },
      'score',
    ]),
    [{ score: 3 }, 'criterionId'],
    [{ note: '  ' }, 'note'],
    [{ note: 'x'.repeat(501) }, 'note'],
    [{ photos: [strangersPhoto] }, 'photos'],
    [{ photos: [await server.upload(rental.family, 'public')] }, 'photos'],
  ];
  for (const [entry, field] of cases) {
    const { status, body } = await write(rental, entry);
    expect([status, Object.keys(body.errors)]).toEqual([400, [field]]);
  }
  expect(await candidateOf(rental)).toMatchObject({ notes: [], scored: 0 });
});

test('nobody else can read or change a journal or open its photos', async () => {
  const rental = await rent({ fields: { brand: 'Pipit', model: 'Air' } });
  const { family, provider, trial, order, path } = rental;
  const photo = await server.upload(family, 'private');
  const entry = {
    id: randomUUID(),
    note: 'The brake squeaks',
    photos: [photo],
  };
  await ok(write(rental, entry));
  expect((await family.get(photo)).status).toBe(200);

  for (const other of [provider, await server.signIn()]) {
    const answers = await Promise.all([
      other.get(`/trials/${trial.id}`),
      other.get(`/trials/${trial.id}/compare`),
      other.get(`${path}/rent-or-buy`, { months: 3 }),
      other.patch(`/trials/${trial.id}`, { question: 'Mine now' }),
      other.post(`/trials/${trial.id}/turn-down`),
      other.post(`${path}/decision`, { decision: 'not_for_us' }),
      other.put(`${path}/verdict`, { wouldBuy: true, ageBand: '0-6m' }),
      other.delete(`${path}/verdict`),
      other.delete(`${path}/entries/${entry.id}`),
      write({ ...rental, family: other }, { note: 'Hello' }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 404));
    expect([403, 404]).toContain((await other.get(photo)).status);
    expect((await ok(other.get(`/orders/${order.id}/trials`))).results).toEqual(
      [],
    );
  }
  const providersView = JSON.stringify(
    await ok(provider.get(`/orders/${order.id}`)),
  );
  for (const secret of [entry.note, trial.question, trial.id])
    expect(providersView).not.toContain(secret);
  expect((await candidateOf(rental)).notes).toMatchObject([entry]);
});

test('the comparison shows what is unscored or fails, and a failed must-have cannot lead', async () => {
  const city = await rent();
  const fields = {
    title: 'Trail stroller',
    pricePerDayCents: 1000,
    salePriceCents: undefined,
  };
  const trail = await rent({
    family: city.family,
    trialId: city.trial.id,
    fields,
  });
  await score(city, [4, 3, null]);
  await score(trail, [2, 5, 5]);
  await ok(write(trail, { note: 'Kept out of the message' }));

  const { leaderId, candidates, rows, text } = await ok(
    city.family.get(`/trials/${city.trial.id}/compare`),
  );
  expect(leaderId).toBe(city.candidate.id);
  expect(candidates).toMatchObject([
    {
      average: 3.5,
      scored: 2,
      rentPaidCents: 5600,
      keepCents: 24_400,
      newPriceCents: 52_000,
    },
    {
      average: 4,
      failedMustHaves: ['Fits the car'],
      rentPaidCents: 7000,
      keepCents: null,
    },
  ]);
  expect(rows[0].cells).toMatchObject([{ best: true }, { failed: true }]);
  expect(rows[2].cells).toMatchObject([
    { score: null },
    { score: 5, best: false },
  ]);
  expect(text).toContain('- Our child sleeps in it: not scored');
  expect(text).toContain('Rent paid €56.00 · To keep €244.00 · New €520.00');
  expect(text).not.toContain('Kept out');
});

test('rent or buy prices renting on exactly as an extension would be', async () => {
  const { family, order, path } = await rent({
    fields: { pricePerWeekCents: 4000 },
  });
  const costs = await ok(family.get(`${path}/rent-or-buy`, { months: 3 }));
  const extendTo = async (day) =>
    (
      await ok(
        family.post(
          `/orders/${order.id}/changes/quote`,
          await server.days(0, day),
        ),
      )
    ).differenceCents;
  const [renting, keeping, buying] = costs.options;

  expect(renting.cents).toBe(await extendTo(90));
  expect([costs.cheapest, keeping.cents, buying.cents]).toEqual([
    'keep',
    26_000,
    52_000,
  ]);
  expect(await extendTo(keeping.breakEven.day - 1)).toBeLessThanOrEqual(26_000);
  expect(await extendTo(keeping.breakEven.day)).toBeGreaterThan(26_000);
  expect(
    (await family.get(`${path}/rent-or-buy`, { months: 37 })).body.errors,
  ).toHaveProperty('months');
});
