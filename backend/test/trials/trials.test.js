import { randomUUID } from 'node:crypto';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { trialFixtures } from './trial-fixtures';

const server = useServer();
const { listStroller, request, rent, joining, place, isFreeLater, read } =
  trialFixtures(server);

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
