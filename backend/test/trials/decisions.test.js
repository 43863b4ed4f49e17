import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { trialFixtures } from './trial-fixtures';

const server = useServer();
const { listStroller, request, rent, joining, place, isFreeLater, read } =
  trialFixtures(server);

const decide = ({ family, path }, decision) =>
  family.post(`${path}/decision`, { decision });

beforeAll(async () =>
  server.moveClockTo(`${(await server.days(1, 1)).start}T11:00:00Z`),
);

describe('deciding', () => {
  test.each([
    ['try_another', null],
    ['not_for_us', null],
    ['buy_new', 'buy_new'],
  ])(
    '%s frees the later days and leaves the rental running',
    async (decision, outcome) => {
      const rental = await rent();
      expect(await isFreeLater(rental)).toBe(false);
      const trial = await ok(decide(rental, decision));
      expect(trial).toMatchObject({
        outcome,
        next: { step: 'return' },
        candidates: [{ decision, stage: 'trying', reserved: false }],
      });
      expect(await isFreeLater(rental)).toBe(true);
    },
  );

  test('letting an item go on its order is a decision too', async () => {
    const rental = await rent();
    await server.act(rental.family, rental.order, 'pass', {
      itemId: rental.item.id,
    });
    expect((await read(rental)).candidates[0].decision).toBe('not_for_us');
  });

  test('a family that has reported the return is not asked, and can still free the item', async () => {
    const rental = await rent({ days: [0, 3] });
    await server.passHours(24);
    await server.act(rental.family, rental.order, 'return-report');
    await server.passHours(24);
    expect(await ok(rental.family.get('/trials/counts'))).toEqual({
      decisionsDue: 0,
    });
    const { results } = await ok(rental.family.get('/notifications'));
    expect(results.map(({ kind }) => kind)).not.toContain('trial_decision');

    const trial = await ok(decide(rental, 'not_for_us'));
    expect(trial.candidates).toMatchObject([
      { stage: 'returned', reserved: false },
    ]);
  });

  test('a candidate can be decided on after its return, but not after it was kept', async () => {
    const returned = await rent();
    const kept = await rent(joining(returned));
    await server.act(returned.provider, returned.order, 'return');
    expect(
      (await ok(decide(returned, 'try_another'))).candidates[0].decision,
    ).toBe('try_another');

    await server.act(kept.family, kept.order, 'keep', { itemId: kept.item.id });
    expect((await decide(kept, 'not_for_us')).body.code).toBe('already_kept');
  });

  test('a family can turn down every candidate that it has had', async () => {
    const first = await rent();
    const second = await request(joining(first));
    const turnDown = () =>
      first.family.post(`/trials/${first.trial.id}/turn-down`);
    expect((await turnDown()).body.code).toBe('candidate_coming');
    expect((await decide(second, 'not_for_us')).body.code).toBe('not_tried');

    await server.act(second.provider, second.order, 'accept');
    await server.act(second.provider, second.order, 'handover');
    expect(await ok(turnDown())).toMatchObject({
      outcome: 'not_for_us',
      placesLeft: 0,
    });
    expect([await isFreeLater(first), await isFreeLater(second)]).toEqual([
      true,
      true,
    ]);
    const late = await place(
      first.family,
      [await listStroller(first.provider)],
      { trialId: first.trial.id },
    );
    expect(late.body.code).toBe('trial_closed');
  });

  test('the family is asked once the day before the end, again after extending, and silence buys nothing', async () => {
    const rental = await rent({ days: [0, 3] });
    const decided = await rent({ ...joining(rental), days: [0, 3] });
    await ok(decide(decided, 'not_for_us'));
    const { family, provider, order } = rental;
    const asked = async () =>
      (await ok(family.get('/notifications', { limit: 100 }))).results.filter(
        ({ kind }) => kind === 'trial_decision',
      );
    const due = async () =>
      (await ok(family.get('/trials/counts'))).decisionsDue;

    await server.passHours(24);
    expect([await asked(), await due()]).toEqual([[], 0]);
    await server.passHours(24);
    expect(await asked()).toMatchObject([
      { link: { type: 'trial', id: rental.trial.id } },
    ]);
    expect([(await read(rental)).next.step, await due()]).toEqual([
      'decide',
      1,
    ]);

    await server.act(family, order, 'changes', await server.days(-2, 4));
    await server.act(provider, order, 'changes/approve');
    await server.passHours(2 * 24);
    expect([(await asked()).length, await due()]).toEqual([1, 0]);
    await server.passHours(2 * 24);
    expect(await asked()).toHaveLength(2);

    await server.act(provider, order, 'return');
    expect((await server.ledger(family)).chargedCents).toBe((7 + 4) * 880);
    expect(await isFreeLater(rental)).toBe(true);
  });
});

describe('verdicts', () => {
  const share = ({ family, path }, wouldBuy, ageBand = '6-12m') =>
    family.put(`${path}/verdict`, { wouldBuy, ageBand });
  const summaryOf = async ({ item }) =>
    (await ok(server.nobody.get(`/items/${item.id}/verdicts`))).summary;

  test('they show from three families, across stores and spellings, and can be withdrawn', async () => {
    const first = await rent({
      fields: { brand: 'Bébé Mobil', model: 'Fold 2' },
    });
    const again = await rent({
      family: first.family,
      fields: { brand: 'Bébé Mobil', model: 'Fold 2' },
    });
    const second = await rent({
      fields: { brand: ' bebe-mobil', model: 'FOLD2' },
    });
    const third = await rent({
      fields: { brand: 'BEBEMOBIL', model: 'Bebe Mobil fold 2' },
    });
    await ok(share(first, false));
    await ok(share(again, true));
    await ok(share(second, true, '0-6m'));
    expect(await summaryOf(first)).toBeNull();

    const trial = await ok(share(third, false));
    expect(trial.candidates[0].verdict).toEqual({
      wouldBuy: false,
      ageBand: '6-12m',
    });
    expect(await summaryOf(second)).toEqual({
      families: 3,
      wouldBuy: 2,
      ageBands: [
        { ageBand: '0-6m', families: 1 },
        { ageBand: '6-12m', families: 2 },
      ],
    });

    await ok(third.family.delete(`${third.path}/verdict`));
    expect(await summaryOf(second)).toBeNull();
  });

  test('one needs gear that the family had, with a brand and model', async () => {
    const waiting = await request({ fields: { brand: 'Pipit', model: 'Air' } });
    expect((await share(waiting, true)).body.code).toBe('not_tried');
    expect((await share(await rent(), true)).body.code).toBe('no_model');
  });
});
