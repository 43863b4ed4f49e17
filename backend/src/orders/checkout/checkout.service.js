import { Dependencies, Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { loadGear } from '../../availability/load-gear';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { sql } from '../../common/database/sql';
import { PaymentIntentsService } from '../../payments/payment-intents.service';
import { Limits } from '../../rules/limits';
import { draftRequest } from '../../rules/orders/new-order';
import { quoteBasket } from '../../rules/orders/quote';
import { conflict, notFound } from '../../rules/problem';
import { OrderWriter } from '../storage/order-writer';
import { OrderReader, readForDetail } from '../views/order-reader';

function assertSameQuote(quote, quoteId) {
  if (quoteId !== quote.quoteId) {
    throw conflict(
      'quote_changed',
      'The price or the terms have changed. Check the new total; nothing was charged.',
      { quote },
    );
  }
}

/** Quote, authorise, place: the three steps from a basket to a request. */
@Injectable()
@Dependencies(Database, Clock, PaymentIntentsService, OrderWriter, OrderReader)
export class CheckoutService {
  constructor(db, clock, intents, writer, reader) {
    this.db = db;
    this.clock = clock;
    this.intents = intents;
    this.writer = writer;
    this.reader = reader;
  }

  async quote(userId, basket) {
    const now = this.clock.now().toISOString();
    return quoteBasket(
      await loadGear(this.db, basket.itemIds, now),
      basket,
      userId,
      now,
    );
  }

  async authorise(userId, paymentIntentId, input) {
    const quote = await this.quote(userId, input);
    if (input.quoteId) assertSameQuote(quote, input.quoteId);
    await this.intents.authorise({
      id: paymentIntentId,
      customerId: userId,
      quoteId: quote.quoteId,
      amountCents: quote.totalCents,
      currency: quote.currency,
      card: input.card,
    });
    return { paymentIntentId };
  }

  /** A payment that has made its order answers with that order. */
  async place(userId, input) {
    const { orderId, shown } = await this.db.transaction(async (tx) => {
      const now = this.clock.now().toISOString();
      const [{ payoutAccountId, openRequests }, gear] = await Promise.all([
        this.#shareLocks(tx, userId, input.itemIds[0]),
        loadGear(tx, input.itemIds, now),
      ]);
      const intent = await this.intents.use(tx, input.paymentIntentId, userId);
      if (!intent)
        return {
          orderId: await this.#orderPaidWith(tx, input.paymentIntentId),
        };
      if (openRequests >= Limits.openRequests) {
        throw conflict(
          'too_many_requests_open',
          `You have ${Limits.openRequests} requests waiting for an answer, which is the most allowed.`,
        );
      }

      const quote = quoteBasket(gear, input, userId, now);
      assertSameQuote(quote, intent.quoteId);

      const draft = draftRequest(
        { id: newId(), gear, quote, input, intent, payoutAccountId },
        now,
      );
      await this.writer.save(tx, draft, input);
      const { id } = draft.order;
      return { orderId: id, shown: tx.proceedWithout(readForDetail(tx, id)) };
    });
    return this.reader.detail(orderId, userId, await shown);
  }

  /** Requests run side by side, but not beside an accept or the deletion of either account. */
  async #shareLocks(tx, userId, itemId) {
    // Shown the status, PostgreSQL may read the index of everybody's requests instead.
    const locked = await tx.one(sql`
      SELECT s."payoutAccountId",
        (SELECT count(*) FROM orders
         WHERE "customerId" = ${userId} AND status = (SELECT 'requested')) AS "openRequests"
      FROM stores s, users u
      WHERE s.id = (SELECT "storeId" FROM items WHERE id = ${itemId})
        AND u.id = ${userId} AND u."deletedAt" IS NULL
      FOR SHARE`);
    if (!locked) throw notFound('item');
    return locked;
  }

  async #orderPaidWith(tx, paymentIntentId) {
    const { id } = await tx.one(
      sql`SELECT id FROM orders WHERE "paymentIntentId" = ${paymentIntentId}`,
    );
    return id;
  }
}
