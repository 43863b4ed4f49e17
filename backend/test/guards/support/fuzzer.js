import { ACTION_ROUTES } from '../../../src/orders/action-routes';
import { addDays, dayIn } from '../../../src/rules/days';
import { ok } from '../../support/caller';
import { departuresOf } from './api';
import { badFieldsOf } from './bad-fields';
import {
  ALSO_NEEDED,
  goodParams,
  knownValues,
  rightfulCallers,
} from './good-request';
import {
  randomObject,
  tamperWith,
  WILD_BODIES,
  WILD_VALUES,
} from './random-values';
import { send } from './send';
import { buildWorld, STROLLER } from './world';

const ENDS_SESSION = ['POST /auth/sign-out', 'DELETE /me'];

const BUSIEST = ['GET /stores', 'POST /orders', 'POST /items', 'frame message'];

/** The steps that bring an order to each state that the fuzzing starts from. */
const HISTORIES = [
  [],
  [],
  ['accept'],
  ['accept', 'handover'],
  ['accept', 'handover', 'return'],
];

const routeOfAction = (action) => {
  const row = ACTION_ROUTES.find(([name]) => name === action);
  return row ? `POST /orders/{id}/${row[1]}` : 'POST /reviews';
};

/**
 * Sends random requests to a world of its own. Most are well formed and name real
 * records, and many follow an order's `actions`, so that they get past validation.
 */
export class Fuzzer {
  #badFields = new Map();
  #cursors = new Map();
  #orders = new Map();

  /** `tally` gathers `faults`, the count of each status, and the operations that succeeded. */
  constructor(server, api, dice, tally) {
    Object.assign(this, { server, api, dice, tally });
  }

  async setUp() {
    const { server } = this;
    this.world = await buildWorld(server);
    const { family, provider, order } = this.world;
    this.#orders.set(order.id, order);
    for (const steps of HISTORIES) {
      const item = await server.listItem(provider, {
        ...STROLLER,
        photos: [provider.photo],
      });
      const first = steps.includes('handover') ? 0 : 5;
      const booked = await server.book(
        family,
        item,
        await server.days(first, first + this.dice.between(0, 6)),
      );
      for (const step of steps) await server.act(provider, booked, step);
      this.#orders.set(booked.id, booked);
    }
  }

  async sendOne() {
    const { dice, world, server } = this;
    const order = dice.pick([...this.#orders.values()]);
    const { operation, caller } = dice.chance(0.25)
      ? await this.#nextMove(order)
      : await this.#anyMove();
    const known = this.#knownValues(operation, caller, order);
    let request = this.#randomRequest(operation, known);
    if (operation.name === 'POST /orders')
      await this.#payFor(request.body, caller);

    const bad = dice.chance(0.25) && dice.pick(this.#badFieldsOf(operation));
    if (bad) request = bad.spoil(request);
    else if (dice.chance(0.2)) request = this.#madeWild(operation, request);

    const answer = await send(caller, operation, request);
    const faults = departuresOf(operation, answer);
    if (bad && ![400, 401].includes(answer.status))
      faults.push(`took a bad ${bad.field}`);
    this.#record(operation, request, answer, faults);
    if (answer.status < 400) this.#learn(operation, answer.body);
    if (operation.name === 'POST /sandbox/clock')
      world.now = await server.now();
  }

  async #anyMove() {
    const { dice, world, server } = this;
    const operation = dice.chance(0.1)
      ? this.api.named(dice.pick(BUSIEST))
      : dice.pick(this.api.operations);
    if (
      ENDS_SESSION.includes(operation.name) ||
      operation.name === 'POST /stores'
    ) {
      return { operation, caller: await server.signIn() };
    }
    const anyone = [
      server.nobody,
      world.stranger,
      world.family,
      world.provider,
    ];
    const callers = dice.chance(0.85)
      ? rightfulCallers(operation, world)
      : anyone;
    return { operation, caller: dice.pick(callers) };
  }

  async #nextMove(order) {
    const { dice, world } = this;
    const caller = dice.pick([world.family, world.provider]);
    const { actions } = await ok(caller.get(`/orders/${order.id}`));
    // Orders would not last long if they were ended as often as anything else is done.
    const lasting = actions.filter(
      (action) =>
        !['cancel', 'reject', 'keep'].includes(action) || dice.chance(0.15),
    );
    if (lasting.length === 0) return this.#anyMove();
    return {
      operation: this.api.named(routeOfAction(dice.pick(lasting))),
      caller,
    };
  }

  #knownValues(operation, caller, order) {
    const { dice, world } = this;
    const known = knownValues(world, caller);
    const today = dayIn(order.timeZone, world.now);
    const start = dice.pick([order.start, addDays(today, dice.between(0, 30))]);
    const cursor = this.#cursors.get(operation.name);
    return {
      ...known,
      today,
      orderId: order.id,
      itemId: order.itemIds[0],
      photos:
        dice.chance(0.3) && caller.privatePhoto
          ? [caller.privatePhoto]
          : known.photos,
      card: dice.pick(['card_ok', 'card_ok', 'card_declined']),
      limit: dice.pick([1, 20]),
      cursor: cursor && (dice.chance(0.5) ? tamperWith(dice, cursor) : cursor),
      quoteId: undefined,
      // The clock moves a few days at a time.
      ...(operation.name === 'POST /sandbox/clock' && {
        now: `${addDays(today, dice.between(1, 4))}T08:00:00Z`,
      }),
      start,
      end: addDays(start, dice.between(0, 9)),
    };
  }

  #randomRequest(operation, known) {
    const { dice } = this;
    const { query, body, name } = operation;
    return {
      params: randomObject(
        dice,
        operation.params ?? { properties: {} },
        goodParams(operation, known, this.world),
      ),
      query: query && randomObject(dice, query, known),
      body: body && randomObject(dice, body, known, ALSO_NEEDED[name]),
    };
  }

  #madeWild(operation, request) {
    const { dice } = this;
    const part = dice.pick(['query', 'body', 'body', 'raw', 'headers']);
    if (part === 'raw') return { ...request, raw: dice.pick(WILD_BODIES) };
    if (part === 'headers')
      return {
        ...request,
        headers: { 'Idempotency-Key': dice.pick(['same', "é'\\", '%00']) },
      };
    const name = dice.pick([
      ...Object.keys(operation[part]?.properties ?? {}),
      'status',
      'id',
    ]);
    const value = dice.pick(WILD_VALUES);
    const sendable =
      part === 'query' && typeof value === 'object'
        ? JSON.stringify(value)
        : value;
    return { ...request, [part]: { ...request[part], [name]: sendable } };
  }

  #record({ name }, request, { status }, faults) {
    const { tally } = this;
    tally.statuses[status] = (tally.statuses[status] ?? 0) + 1;
    if (status < 400) tally.succeeded.add(name);
    if (faults.length > 0)
      tally.faults.push(
        `${name} ${faults.join('; ')}: ${JSON.stringify(request).slice(0, 600)}`,
      );
  }

  #learn({ name }, body) {
    const { world } = this;
    if (body?.nextCursor) this.#cursors.set(name, body.nextCursor);
    if (
      name === 'POST /orders' &&
      body.storeId === world.provider.store.id &&
      body.customerId === world.family.id
    ) {
      this.#orders.set(body.id, body);
    }
  }

  async #payFor(basket, caller) {
    const { body } = await caller.post('/payments/intent', {
      ...basket,
      card: 'card_ok',
    });
    basket.paymentIntentId = body.paymentIntentId ?? basket.paymentIntentId;
  }

  #badFieldsOf(operation) {
    if (!this.#badFields.has(operation)) {
      this.#badFields.set(
        operation,
        badFieldsOf(operation, knownValues(this.world, this.world.family)),
      );
    }
    return this.#badFields.get(operation);
  }
}
