import { randomUUID } from 'node:crypto';
import { ok } from '../support/caller';

const STROLLER = {
  title: 'City stroller',
  category: 'stroller',
  tags: ['mobility'],
  pricePerDayCents: 800,
  depositCents: 5000,
  salePriceCents: 30_000,
  newPriceCents: 52_000,
};

/** Strollers at 8.00 a day that are for sale at 300.00, on any `Marketplace`. */
export function trialFixtures(market) {
  const listStroller = (provider, fields) =>
    market.listItem(provider, { ...STROLLER, ...fields });

  /** Requests a week from today. With no `items`, a new store lists a stroller with `fields`. */
  async function request({
    fields,
    days = [0, 6],
    family,
    provider,
    items,
    ...details
  } = {}) {
    const owner = provider ?? (await market.openStore());
    const customer = family ?? (await market.signIn());
    const basket = items ?? [await listStroller(owner, fields)];
    const order = await market.book(customer, basket, {
      ...(await market.days(...days)),
      trial: true,
      ...details,
    });
    const {
      results: [trial],
    } = await ok(customer.get(`/orders/${order.id}/trials`));
    const candidate = trial?.candidates.find(
      ({ orderId }) => orderId === order.id,
    );
    return {
      family: customer,
      provider: owner,
      item: basket[0],
      order,
      trial,
      candidate,
      path: trial && `/trials/${trial.id}/candidates/${candidate.id}`,
    };
  }

  /** The same, accepted and handed over. */
  async function rent(options) {
    const rental = await request(options);
    await market.act(rental.provider, rental.order, 'accept');
    await market.act(rental.provider, rental.order, 'handover');
    return rental;
  }

  const write = ({ family, path }, entry) =>
    family.post(`${path}/entries`, { id: randomUUID(), ...entry });

  /** Scores the checklist from the top. Null leaves a criterion unscored. */
  async function score(rental, scores) {
    for (const [index, value] of scores.entries()) {
      if (value)
        await ok(
          write(rental, {
            criterionId: rental.trial.criteria[index].id,
            score: value,
          }),
        );
    }
  }

  const read = ({ family, trial }) => ok(family.get(`/trials/${trial.id}`));

  const joining = ({ family, trial }) => ({ family, trialId: trial.id });

  async function isFreeLater({ item }) {
    const other = await market.signIn();
    const { status } = await other.post('/orders/quote', {
      itemIds: [item.id],
      ...(await market.days(30, 32)),
    });
    return status === 200;
  }

  /** Pays for a trial and answers with what placing its order answered. */
  async function place(family, items, details) {
    const basket = {
      itemIds: items.map(({ id }) => id),
      ...(await market.days(0, 6)),
      trial: true,
    };
    const { paymentIntentId } = await ok(
      family.post('/payments/intent', { ...basket, card: 'card_ok' }),
    );
    return family.post('/orders', { ...basket, paymentIntentId, ...details });
  }

  return {
    listStroller,
    request,
    rent,
    joining,
    place,
    isFreeLater,
    write,
    score,
    read,
  };
}
