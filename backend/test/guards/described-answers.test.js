// The fuzzer checks every answer against the document, but seldom meets a full one.
import { randomUUID } from 'node:crypto';
import { ok } from '../support/caller';
import { useServer } from '../support/test-server';
import { trialFixtures } from '../trials/trial-fixtures';
import { departuresOf, loadApi } from './support/api';

const CANDIDATE = '/trials/{id}/candidates/{candidateId}';
const MODEL = { brand: 'Rollo', model: 'One', turnaroundDays: 1 };
const VERDICT = { wouldBuy: true, ageBand: '0-6m' };

const server = useServer();
const trials = trialFixtures(server);
let api;

beforeAll(async () => {
  api = await loadApi(server);
});

/** Calls a route that must succeed, and holds its answer to the document. */
async function described(caller, name, params = {}, input = undefined) {
  const operation = api.named(name);
  const path = operation.path.replace(/{(\w+)}/g, (_, key) => params[key]);
  const answer = await caller[operation.method](path, input);
  expect([name, answer.status, ...departuresOf(operation, answer)]).toEqual([
    name,
    operation.status,
  ]);
  // An answer that is described only as an object would pass whatever it held.
  expect([name, operation.checkAnswer({})]).not.toEqual([name, []]);
  return answer.body;
}

test('a trial answers as described, from its start to its decision', async () => {
  const first = await trials.rent({ fields: MODEL });
  const { family, item, order, trial, candidate } = first;
  const second = await trials.rent(trials.joining(first));
  const ids = {
    id: trial.id,
    candidateId: candidate.id,
    entryId: randomUUID(),
  };
  const call = (name, input) => described(family, name, ids, input);
  async function readAll() {
    await call('GET /trials');
    await call('GET /trials/counts');
    await call('GET /trials/{id}');
    await call('GET /trials/{id}/compare');
    await described(family, 'GET /orders/{id}/trials', order);
  }
  await readAll();

  await trials.score(first, [5, 1]);
  await trials.score(second, [3, 4]);
  await call(`POST ${CANDIDATE}/entries`, {
    id: randomUUID(),
    criterionId: trial.criteria[1].id,
    score: null,
  });
  await call(`POST ${CANDIDATE}/entries`, {
    id: ids.entryId,
    note: 'Fits the lift.',
    photos: [await server.upload(family, 'private')],
  });
  await call('PATCH /trials/{id}', { question: 'Which one?' });
  await call(`PUT ${CANDIDATE}/verdict`, VERDICT);
  await call(`GET ${CANDIDATE}/rent-or-buy`, { months: 12 });
  await call('GET /trials/options', { itemIds: item.id });
  await readAll();

  await call(`DELETE ${CANDIDATE}/entries/{entryId}`);
  await call(`DELETE ${CANDIDATE}/verdict`);
  await call(`POST ${CANDIDATE}/decision`, { decision: 'try_another' });
  await server.act(first.provider, order, 'return');
  await call(`GET ${CANDIDATE}/rent-or-buy`, { months: 1 });
  await server.act(family, second.order, 'keep', { itemId: second.item.id });
  await readAll();
});

test('so do a trial made from a rental, offers and verdicts', async () => {
  const { family, item, order } = await trials.rent({
    trial: false,
    fields: { salePriceCents: null, newPriceCents: null },
  });
  const trial = await described(
    family,
    'POST /trials',
    {},
    { category: 'stroller' },
  );
  await described(family, 'POST /trials/{id}/candidates', trial, {
    orderId: order.id,
    itemId: item.id,
  });
  await described(family, 'POST /trials/{id}/turn-down', trial);
  await described(family, 'GET /items/{id}/trial-offer', item);
  await described(family, 'GET /items/{id}/verdicts', item);

  let judged;
  for (let families = 0; families < 3; families += 1) {
    judged = await trials.rent({ fields: MODEL });
    await ok(judged.family.put(`${judged.path}/verdict`, VERDICT));
  }
  const forSale = await trials.listStroller(judged.provider, MODEL);
  await described(family, 'GET /items/{id}/trial-offer', forSale);
  const verdicts = await described(family, 'GET /items/{id}/verdicts', forSale);
  expect(verdicts.summary.families).toBe(3);
});

test('calendars and schedules answer as described', async () => {
  const provider = await server.openStore({
    away: [await server.days(25, 26)],
  });
  const reserved = await trials.rent({ provider, days: [0, 0] });
  const item = await server.listItem(provider, MODEL);
  const family = await server.signIn();
  const booked = await server.book(family, item, await server.days(0, 3));
  await server.act(provider, booked, 'accept');
  const requested = await server.book(family, item, await server.days(8, 9));

  const days = await server.days(12, 14);
  await described(provider, 'POST /items/{id}/block', item, days);
  await described(provider, 'GET /items/{id}/schedule', item);
  const { due, results } = await described(provider, 'GET /schedule');
  const kinds = results.flatMap(({ spans }) => spans.map(({ kind }) => kind));
  expect([due.length, new Set(kinds).size]).toEqual([2, 5]);

  await described(family, 'GET /items/{id}/availability', item);
  await described(
    family,
    'GET /availability',
    {},
    {
      itemIds: `${item.id},${reserved.item.id}`,
    },
  );
  for (const order of [requested, reserved.order])
    await described(provider, 'GET /orders/{id}/availability', order);
  await described(provider, 'POST /items/{id}/unblock', item, days);
});
