import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addDays, addHours, dayIn } from '../../src/rules/days';
import { Caller, ok } from './caller';

export const BERLIN = { lat: 52.52, lng: 13.405 };

const COT = {
  title: 'Travel cot',
  description: 'Folds into its own bag.',
  category: 'cot',
  ageBand: '0-6m',
  tags: ['sleep', 'travel'],
  pricePerDayCents: 500,
  minDays: 1,
  depositCents: 2000,
  conditions: 'Please wash the sheet.',
  safetyConfirmed: true,
};

export const plainPhoto = (background = '#818cf8') =>
  sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** Sets up people, gear and orders through the API of any sandbox server. */
export class Marketplace {
  constructor(url) {
    this.url = url;
    this.nobody = new Caller(this);
  }

  async signIn(name = `Parent ${randomUUID().slice(0, 8)}`) {
    const session = await ok(this.nobody.post('/sandbox/sign-in', { name }));
    return new Caller(this, session);
  }

  async upload(caller, visibility = 'public') {
    const { url } = await ok(
      caller
        .request('post', '/media')
        .query({ visibility })
        .attach('file', await plainPhoto(), 'photo.jpg'),
    );
    return url;
  }

  /** A provider whose active `store` is in Berlin unless `fields` say otherwise. */
  async openStore(fields = {}, owner) {
    const provider = owner ?? (await this.signIn());
    const { id } = await ok(
      provider.post('/stores', {
        name: 'Little Lenders',
        bio: 'Gear that our twins have outgrown.',
        address: 'Example Street 1',
        ...BERLIN,
        ...fields,
      }),
    );
    const link = await ok(provider.post(`/stores/${id}/payout-link`));
    await ok(this.nobody.post(new URL(link.url).pathname));
    provider.store = await ok(provider.get(`/stores/${id}`));
    return provider;
  }

  /** A cot at 5.00 a day with a 20.00 deposit, unless `fields` say otherwise. */
  async listItem(provider, fields = {}) {
    const photos = fields.photos ?? [await this.upload(provider)];
    return ok(provider.post('/items', { ...COT, photos, ...fields }));
  }

  /** Pays for a basket and requests it. */
  async book(customer, items, { card = 'card_ok', ...details }) {
    const basket = { itemIds: [items].flat().map(({ id }) => id), ...details };
    const { paymentIntentId } = await ok(
      customer.post('/payments/intent', { ...basket, card }),
    );
    return ok(customer.post('/orders', { ...basket, paymentIntentId }));
  }

  /** An action that has to succeed, such as `act(provider, order, 'accept')`. */
  act(caller, order, path, body) {
    return ok(caller.post(`/orders/${order.id}/${path}`, body));
  }

  ledger(customer) {
    return ok(customer.get('/sandbox/ledger'));
  }

  async now() {
    return (await this.nobody.get('/health/live')).headers['x-server-time'];
  }

  /** The range from `first` to `last` days after the store's today. */
  async days(first, last, timeZone = 'Europe/Berlin') {
    const today = dayIn(timeZone, await this.now());
    return { start: addDays(today, first), end: addDays(today, last) };
  }

  async moveClockTo(now) {
    this.timekeeper ??= await this.signIn();
    await ok(this.timekeeper.post('/sandbox/clock', { now }));
  }

  async passHours(hours) {
    await this.moveClockTo(addHours(await this.now(), hours));
  }
}
