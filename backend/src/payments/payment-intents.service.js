import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { json, sql } from '../common/database/sql';
import {
  DeadlinesService,
  setDeadline,
} from '../common/deadlines/deadlines.service';
import { addHours } from '../rules/days';
import { conflict, notFound } from '../rules/problem';
import { GatewayClient, isCardDeclined } from './gateway-client';

const DEADLINE = 'payment_intent';
const UNUSED_HOURS = 1;

/** Authorises a checkout's total, and frees it again if no order follows. */
@Injectable()
@Dependencies(Database, Clock, GatewayClient, DeadlinesService)
export class PaymentIntentsService {
  constructor(db, clock, gateway, deadlines) {
    this.db = db;
    this.clock = clock;
    this.gateway = gateway;
    deadlines.handle(DEADLINE, (id) => this.#release(id));
  }

  async authorise(intent) {
    const { id, customerId, quoteId, amountCents, currency, card } = intent;
    // Written first, so that an authorisation whose answer is lost is still freed.
    const stored = await this.db.one(sql`
      WITH deadline AS (
        ${setDeadline(DEADLINE, id, addHours(this.clock.now(), UNUSED_HOURS))})
      INSERT INTO payment_intents (id, "customerId", "quoteId", "amountCents", currency, card)
      VALUES (${id}, ${customerId}, ${quoteId}, ${amountCents}, ${currency}, ${card})
      ON CONFLICT (id) DO UPDATE SET id = excluded.id
      RETURNING *`);
    const authorisation = await this.#ask(stored);
    await this.db.run(sql`
      UPDATE payment_intents SET authorisation = ${json(authorisation)}
      WHERE id = ${id}`);
  }

  #ask({ id, customerId, card, amountCents, currency }) {
    return this.gateway.call('authorise', {
      key: `${id}:authorise`,
      reference: id,
      customerId,
      card,
      amountCents,
      currency,
    });
  }

  /** Hands the intent to an order. Null if an order has it already. */
  async use(tx, id, customerId) {
    const mine = sql`id = ${id} AND "customerId" = ${customerId}`;
    const intent = await tx.one(sql`
      WITH used AS (
        UPDATE payment_intents SET status = 'used'
        WHERE ${mine} AND status = 'open' AND authorisation IS NOT NULL
        RETURNING *
      ), deadline AS (
        DELETE FROM deadlines
        WHERE kind = ${DEADLINE} AND "subjectId" IN (SELECT id FROM used))
      SELECT * FROM used`);
    if (intent) return intent;

    const spent = await tx.one(
      sql`SELECT status FROM payment_intents WHERE ${mine}`,
    );
    if (!spent) throw notFound('payment');
    if (spent.status === 'used') return null;
    throw conflict(
      'payment_released',
      'This payment was released. Check out again; nothing was charged.',
    );
  }

  /** Frees the money now. If the gateway is away, the intent's deadline keeps trying. */
  async abandon(id, customerId) {
    const isUnused = await this.db.run(sql`
      UPDATE deadlines SET "dueAt" = ${this.clock.now()}
      WHERE kind = ${DEADLINE} AND "subjectId" = (
        SELECT id FROM payment_intents WHERE id = ${id} AND "customerId" = ${customerId})`);
    if (isUnused) await this.#release(id);
  }

  async #release(id) {
    const intent = await this.db.one(sql`
      UPDATE payment_intents SET status = 'abandoned'
      WHERE id = ${id} AND status IN ('open', 'abandoned') RETURNING *`);
    if (!intent) return;
    try {
      // Asking again with the same key is the only way to learn a lost answer.
      const authorisation = intent.authorisation ?? (await this.#ask(intent));
      await this.gateway.call('release', {
        key: `${intent.id}:abandon`,
        paymentId: authorisation.id,
        amountCents: intent.amountCents,
      });
    } catch (error) {
      if (!isCardDeclined(error)) throw error;
    }
    await this.db.run(
      sql`UPDATE payment_intents SET status = 'released' WHERE id = ${id}`,
    );
  }
}
