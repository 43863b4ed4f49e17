import { randomUUID } from 'node:crypto';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { trialFixtures } from './trial-fixtures';

const server = useServer();
const { listStroller, request, rent, read } = trialFixtures(server);

const decide = ({ family, path }, decision) =>
  family.post(`${path}/decision`, { decision });
const joining = ({ family, trial }) => ({ family, trialId: trial.id });

async function isFreeLater({ item }) {
  const other = await server.signIn();
  const { status } = await other.post('/orders/quote', {
    itemIds: [item.id],
    ...(await server.days(30, 32)),
  });
  return status === 200;
}

/** Pays for a trial and answers with what placing its order answered. */
async function place(family, items, details) {
  const basket = {
    itemIds: items.map(({ id }) => id),
    ...(await server.days(0, 6)),
    trial: true,
  };
  const { paymentIntentId } = await ok(
    family.post('/payments/intent', { ...basket, card: 'card_ok' }),
  );
  return family.post('/orders', { ...basket, paymentIntentId, ...details });
}

beforeAll(async () =>
  server.moveClockTo(`${(await server.days(1, 1)).start}T11:00:00Z`),
);

describe('starting a trial', () => {
  test('an item offers a trial on its first free days, with the sum', async () => {
    const { item, provider, order } = await request({
      days: [2, 4],
      trial: false,
    });
    await server.act(provider, order, 'accept');
    expect(
      await ok(server.nobody.get(`/items/${item.id}/trial-offer`)),
    ).toEqual({
      currency: 'EUR',
      days: 7,
      range: await server.days(5, 11),
      rentCents: 5600,
      newPriceCents: 52_000,
      keep: {
        salePriceCents: 30_000,
        creditCents: 5600,
        keepCents: 24_400,
        blocked: false,
      },
    });
  });

  test('checkout starts one with a checklist, and its next step follows the order', async () => {
    const rental = await request();
    const step = async () => (await read(rental)).next.step;
    expect(rental.trial.criteria.map(({ label }) => label)).toContain(
      'Folds with one hand',
    );
    expect(await step()).toBe('wait');
    await server.act(rental.provider, rental.order, 'accept');
    expect(await step()).toBe('pick_up');
    await server.act(rental.provider, rental.order, 'handover');
    expect(await step()).toBe('score');
    expect((await read(rental)).candidates).toMatchObject([
      { daysLeft: 6, rentPaidCents: 5600, keepCents: 24_400 },
    ]);
  });

  test('a fourth candidate is refused with no money held, until one falls through', async () => {
    const first = await request();
    const { family, provider, trial } = first;
    await request({ ...joining(first), provider });
    const items = [await listStroller(provider), await listStroller(provider)];

    const answers = await Promise.all(
      items.map((item) => place(family, [item], { trialId: trial.id })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    const refused = answers.findIndex(({ status }) => status === 409);
    expect(answers[refused].body).toMatchObject({
      code: 'trial_full',
      detail: expect.stringContaining('up to 3'),
    });
    expect((await server.ledger(family)).heldCents).toBe(3 * 6160);
    const options = () =>
      ok(family.get('/trials/options', { itemIds: items[refused].id }));
    expect((await options()).trials).toEqual([]);

    await server.act(provider, first.order, 'reject');
    expect((await options()).trials).toMatchObject([
      { id: trial.id, candidates: 2 },
    ]);
    expect(
      (await place(family, [items[refused]], { trialId: trial.id })).status,
    ).toBe(201);
    expect((await read(first)).candidates.map(({ stage }) => stage)).toEqual([
      'fell_through',
      'requested',
      'requested',
      'requested',
    ]);
  });

  test('of a basket, extras are on trial only if they are for sale', async () => {
    const provider = await server.openStore();
    const items = [
      await server.listItem(provider),
      await listStroller(provider),
      await listStroller(provider),
      await server.listItem(provider, {
        category: 'carrier',
        salePriceCents: 9000,
      }),
    ];
    const { family, order } = await request({ provider, items });
    const { results } = await ok(family.get(`/orders/${order.id}/trials`));
    expect(
      results.map(({ category, candidates }) => [category, candidates.length]),
    ).toEqual([
      ['stroller', 2],
      ['carrier', 1],
    ]);
  });

  test('an order cannot join a trial of another family or of another kind of gear', async () => {
    const { family, provider, trial } = await request();
    const stranger = await server.signIn();
    expect(
      (
        await place(stranger, [await listStroller(provider)], {
          trialId: trial.id,
        })
      ).status,
    ).toBe(404);
    expect((await server.ledger(stranger)).heldCents).toBe(0);
    const cot = await place(family, [await server.listItem(provider)], {
      trialId: trial.id,
    });
    expect(cot.body.errors.trialId).toContain('another kind of gear');
  });

  test('a running rental starts or joins one, once, and reserves nothing', async () => {
    const rental = await rent({ trial: false });
    const { family } = rental;
    const source = { orderId: rental.order.id, itemId: rental.item.id };
    const empty = await ok(
      family.post('/trials', {
        category: 'stroller',
        question: '  Which   fits our car? ',
      }),
    );
    expect(empty).toMatchObject({
      question: 'Which fits our car?',
      placesLeft: 3,
      next: { step: 'find' },
    });

    await ok(family.post(`/trials/${empty.id}/candidates`, source));
    const again = await ok(
      family.post(`/trials/${empty.id}/candidates`, source),
    );
    expect(again.candidates).toMatchObject([
      { stage: 'trying', reserved: false },
    ]);
    expect((await family.post('/trials', source)).body.code).toBe(
      'already_on_trial',
    );
    expect((await rental.provider.post('/trials', source)).status).toBe(404);
    expect((await ok(family.get('/trials'))).results).toHaveLength(1);
    expect(await isFreeLater(rental)).toBe(true);
  });

  test('the list pages through open trials first', async () => {
    const family = await server.signIn();
    const ids = [];
    for (const category of ['cot', 'bath', 'toy'])
      ids.push((await ok(family.post('/trials', { category }))).id);
    await ok(family.post(`/trials/${ids[2]}/turn-down`));

    const first = await ok(family.get('/trials', { limit: 2 }));
    const second = await ok(
      family.get('/trials', { limit: 2, cursor: first.nextCursor }),
    );
    expect([...first.results, ...second.results].map(({ id }) => id)).toEqual([
      ids[1],
      ids[0],
      ids[2],
    ]);
  });

  test('the checklist refuses blank, repeated and too many criteria', async () => {
    const { family, trial } = await request();
    const criterion = (label) => ({ id: randomUUID(), label });
    const twice = criterion('Light');
    for (const criteria of [
      [],
      [criterion(' ')],
      [twice, twice],
      Array.from({ length: 16 }, () => criterion('Light')),
    ]) {
      expect(
        (await family.patch(`/trials/${trial.id}`, { criteria })).status,
      ).toBe(400);
    }
    expect(
      (await ok(family.patch(`/trials/${trial.id}`, { question: 'Which?' })))
        .criteria,
    ).toEqual(trial.criteria);
  });
});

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
