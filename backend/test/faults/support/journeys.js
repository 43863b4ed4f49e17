// Whole rentals whose ending is known to the cent, so a step lost or done twice shows.
import assert from 'node:assert/strict';
import { Limits } from '../../../src/rules/limits';
import { cardOf } from '../../orders/scene';
import { ok } from '../../support/caller';
import { eventually } from './eventually';

async function cancelled({ market, provider, item }) {
  const days = await market.days(5, 7);
  const families = [await market.signIn(), await market.signIn()];
  const orders = await Promise.all(
    families.map((family) => market.book(family, item, days)),
  );
  const answers = await Promise.all(
    orders.map(({ id }) => provider.post(`/orders/${id}/accept`)),
  );
  const statuses = answers.map(({ status }) => status);
  assert.equal([...statuses].sort().join(), '200,409');
  const [winner, loser] = [200, 409]
    .map((status) => statuses.indexOf(status))
    .map((index) => ({ family: families[index], order: orders[index] }));
  await market.act(winner.family, winner.order, 'cancel');
  return [
    { ...winner, steps: 'accept cancel', card: [1650, 1650, 0], paidOut: 0 },
    { ...loser, steps: 'displace', card: [0, 0, 0], paidOut: 0 },
  ];
}

async function extended({ market, provider, item }) {
  const family = await market.signIn();
  const order = await market.book(family, item, await market.days(0, 2));
  await market.act(provider, order, 'accept');
  await market.act(family, order, 'changes', await market.days(0, 4));
  await market.act(provider, order, 'changes/approve');
  await market.act(provider, order, 'handover');
  await market.act(provider, order, 'refund', { amountCents: 100 });
  await market.act(provider, order, 'return');
  const steps =
    'accept propose_change approve_change handover refund return complete';
  return [{ family, order, steps, card: [2750, 110, 0], paidOut: 2400 }];
}

async function kept({ market, provider, item }) {
  const family = await market.signIn();
  const order = await market.book(family, item, {
    ...(await market.days(0, 2)),
    trial: true,
  });
  await market.act(provider, order, 'accept');
  await market.act(provider, order, 'handover');
  await market.act(family, order, 'keep', { itemId: item.id });
  const steps = 'accept handover keep';
  return [{ family, order, steps, card: [30_150, 0, 0], paidOut: 30_000 }];
}

export class Journeys {
  #running = [];

  static async open(market) {
    const journeys = new Journeys();
    // A standing clock keeps midnight from falling inside a journey.
    await market.passHours(1);
    journeys.market = market;
    journeys.provider = await market.openStore();
    journeys.photos = [await market.upload(journeys.provider)];
    return journeys;
  }

  /** Starts one journey of each kind. Resolves when they end, and leaves failures to `finish`. */
  start() {
    const { market, provider, photos } = this;
    const started = [cancelled, extended, kept].map(async (journey) => {
      const fields = { photos, salePriceCents: 30_000 };
      const item = await market.listItem(provider, fields);
      return journey({ market, provider, item });
    });
    this.#running.push(...started);
    return Promise.allSettled(started);
  }

  /** Keeps journeys going for as long as `work` takes. */
  async during(work) {
    let busy = true;
    const load = (async () => {
      while (busy) await this.start();
    })();
    try {
      return await work();
    } finally {
      busy = false;
      await load;
    }
  }

  async finish() {
    return (await Promise.all(this.#running)).flat();
  }

  /** Lets the time for claims run out, which pays for every returned rental. */
  payOut() {
    return this.market.passHours(Limits.claimHours + 1);
  }

  /** Checks every order's timeline and money, and answers how many there were. */
  async verify() {
    const endings = await this.finish();
    await this.payOut();
    for (const ending of endings) await this.#verifyOne(ending);
    return endings.length;
  }

  async #verifyOne({ family, order, steps, card, paidOut }) {
    const { timeline, money } = await eventually(async () => {
      const seen = await ok(this.provider.get(`/orders/${order.id}`));
      assert.ok(seen.closedAt, `Order ${order.id} is still ${seen.status}`);
      assert.ok(!seen.money.settling, `Order ${order.id} is still settling`);
      return seen;
    });
    const { results } = await ok(
      family.get('/orders', { role: 'customer', tab: 'past' }),
    );
    const found = {
      orders: results.map(({ id }) => id),
      steps: timeline.map(({ kind }) => kind).join(' '),
      card: await cardOf(this.market, family),
      paidOut: money.paidOutCents,
    };
    const due = {
      orders: [order.id],
      steps: `request ${steps}`,
      card,
      paidOut,
    };
    // Compared as text, because Jest's arrays are of another realm.
    assert.equal(JSON.stringify(found), JSON.stringify(due));
  }
}
