import { AdminService } from '../../src/admin/admin.service';
import { PaymentGateway } from '../../src/payments/payment-gateway';
import { addDays, instantIn } from '../../src/rules/days';
import { ok } from '../support/caller';

/** One provider, one item and one family's order, with shorthands for its life. */
export class Scene {
  /** A request for days 5 to 7 from now: 15.00 rent, 1.50 fee, 20.00 deposit. */
  static async requested(
    server,
    { item, store, days = [5, 7], ...details } = {},
  ) {
    const scene = new Scene();
    scene.server = server;
    scene.provider = await server.openStore(store);
    scene.family = await server.signIn();
    scene.item = await server.listItem(scene.provider, item);
    scene.order = await server.book(scene.family, scene.item, {
      ...(await server.days(...days)),
      ...details,
    });
    return scene;
  }

  static async accepted(server, options) {
    const scene = await Scene.requested(server, options);
    await scene.act('provider', 'accept');
    return scene;
  }

  static async active(server, options) {
    const scene = await Scene.accepted(server, options);
    await scene.goTo(scene.order.start);
    await scene.act('provider', 'handover');
    return scene;
  }

  static async returned(server, options) {
    const scene = await Scene.active(server, options);
    await scene.goTo(scene.order.end, '18:00');
    await scene.act('provider', 'return');
    return scene;
  }

  /** The answer to an action, whether it succeeds or not. */
  try(who, path, body) {
    return this[who].post(`/orders/${this.order.id}/${path}`, body);
  }

  async act(who, path, body) {
    this.order = await ok(this.try(who, path, body));
    return this.order;
  }

  seenBy(who) {
    return ok(this[who].get(`/orders/${this.order.id}`));
  }

  /** `[charged, refunded, held]` on the family's card, as the gateway has it. */
  card() {
    return cardOf(this.server, this.family);
  }

  async paidOut() {
    const statement = await this.server
      .service(PaymentGateway)
      .statement({ reference: this.order.paymentIntentId });
    return statement.paidOutCents;
  }

  admin(command, input) {
    return this.server
      .service(AdminService)
      .run(command, { orderId: this.order.id, ...input });
  }

  goTo(day, time = '09:00') {
    return this.server.moveClockTo(instantIn(this.order.timeZone, day, time));
  }

  afterEnd(days) {
    return addDays(this.order.end, days);
  }

  /** Another family's request for the same item. */
  async rival(range = this.order, details) {
    const family = await this.server.signIn();
    const { start, end } = range;
    const order = await this.server.book(family, this.item, {
      start,
      end,
      ...details,
    });
    return Object.assign(new Scene(), this, { family, order });
  }

  async titlesTold(who) {
    const { results } = await ok(
      this[who].get('/notifications', { limit: 100 }),
    );
    return results.map(({ title }) => title).reverse();
  }
}

export async function cardOf(server, family) {
  const { chargedCents, refundedCents, heldCents } =
    await server.ledger(family);
  return [chargedCents, refundedCents, heldCents];
}

export const refusal = ({ status, body }) => [status, body.code];

/** Noon in Berlin on a day far from a clock change, so that hours and days line up. */
export const startAtWinterNoon = (server) =>
  server.moveClockTo(`${new Date().getUTCFullYear() + 1}-11-05T11:00:00Z`);
