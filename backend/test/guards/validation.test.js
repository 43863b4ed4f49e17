import { randomUUID } from 'node:crypto';
import { useServer } from '../support/test-server';
import { departuresOf, loadApi } from './support/api';
import { badFieldsOf } from './support/bad-fields';
import {
  goodRequest,
  knownValues,
  rightfulCallers,
} from './support/good-request';
import { send } from './support/send';
import { buildWorld, checksumsOf } from './support/world';

const server = useServer();
let api;
let world;
let before;

beforeAll(async () => {
  api = await loadApi(server);
  // Any refusal of an order releases its payment, so these name one that does not exist.
  world = { ...(await buildWorld(server)), paymentIntentId: randomUUID() };
  before = await checksumsOf(server);
});

afterEach(async () => expect(await checksumsOf(server)).toEqual(before));

function sendSpoiled(operation, spoil) {
  const [caller] = rightfulCallers(operation, world);
  return send(caller, operation, spoil(goodRequest(operation, world, caller)));
}

const namesOnly = (field, { status, body }) =>
  status === 400 && Object.keys(body.errors ?? {}).join() === field;

test('every bad parameter, query field and body field gets a 400 that names it', async () => {
  const missed = [];
  const fields = new Set();
  for (const operation of api.operations) {
    for (const { field, label, spoil } of badFieldsOf(
      operation,
      knownValues(world, world.family),
    )) {
      const answer = await sendSpoiled(operation, spoil);
      fields.add(`${operation.name} ${field}`);
      if (!namesOnly(field, answer))
        missed.push(`${label}: ${answer.text.slice(0, 200)}`);
      missed.push(...departuresOf(operation, answer));
    }
  }
  expect(missed).toEqual([]);
  expect(fields.size).toBeGreaterThan(300);
}, 180_000);

test('every parameter of a path is declared, and every text, number and list has a limit', () => {
  const unlimited = ({ properties = {} }) =>
    Object.entries(properties).flatMap(([name, schema]) => {
      const { type, format, pattern, maxLength, maximum, maxItems } = schema;
      const limit =
        schema.enum ?? format ?? pattern ?? maxLength ?? maximum ?? maxItems;
      const fine = ['boolean', 'object'].includes(type) || limit !== undefined;
      return [...(fine ? [] : [name]), ...unlimited(schema.items ?? schema)];
    });
  for (const { name, path, params, query, body } of api.routes) {
    const inPath = path.match(/(?<={)\w+/g) ?? [];
    expect([name, params.required.toSorted()]).toEqual([name, inPath.sort()]);
    expect([name, [params, query, body ?? {}].flatMap(unlimited)]).toEqual([
      name,
      [],
    ]);
  }
});

test.each(['[]', 'null', '"text"', '{"cut": '])(
  'a body of %s is a 400 on every route',
  async (raw) => {
    for (const operation of api.routes.filter(({ body }) => body)) {
      const { status } = await sendSpoiled(operation, (request) => ({
        ...request,
        raw,
      }));
      expect([operation.name, status]).toEqual([operation.name, 400]);
    }
  },
);

test('a body that is not sent as JSON does not pass for an empty one', async () => {
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  for (const operation of api.routes.filter(({ body }) => body)) {
    const answer = await sendSpoiled(operation, (request) => ({
      ...request,
      headers,
    }));
    expect([operation.name, namesOnly('body', answer)]).toEqual([
      operation.name,
      true,
    ]);
  }
});

test('every POST that needs a session takes an Idempotency-Key of limited length', async () => {
  const posts = api.routes.filter(
    ({ method, access }) => method === 'post' && access !== 'public',
  );
  for (const operation of posts) {
    const { maxLength } = operation.headers.properties['Idempotency-Key'];
    const headers = { 'Idempotency-Key': 'k'.repeat(maxLength + 1) };
    const answer = await sendSpoiled(operation, (request) => ({
      ...request,
      headers,
    }));
    expect([operation.name, namesOnly('Idempotency-Key', answer)]).toEqual([
      operation.name,
      true,
    ]);
  }
});
