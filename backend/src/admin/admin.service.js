import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { parseInput } from '../common/validation/parse-input';
import { OrderUpkeep } from '../orders/order-upkeep';
import { OrdersService } from '../orders/orders.service';
import { readOrder } from '../orders/storage/read-orders';
import { detailColumns } from '../orders/views/order-detail';
import { OrderAction } from '../rules/enums';
import { notFound } from '../rules/problem';
import { AwardCommand, OrderCommand, RefundCommand } from './dto/admin.dto';
import { ReconciliationService } from './reconciliation.service';

/** What support can do, by command name. It has no routes; see `baby-gear admin`. */
@Injectable()
@Dependencies(Database, OrdersService, OrderUpkeep, ReconciliationService)
export class AdminService {
  constructor(db, orders, upkeep, reconciliation) {
    this.db = db;
    this.orders = orders;
    this.commands = new Map(
      Object.entries({
        list: () => this.#list(),
        show: (input) => this.#show(parseInput(OrderCommand, input).orderId),
        award: (input) => this.#act('resolve_claim', AwardCommand, input),
        refund: (input) => this.#act(OrderAction.REFUND, RefundCommand, input),
        cancel: (input) => this.#act(OrderAction.CANCEL, OrderCommand, input),
        complete: (input) => this.#act('close_problem', OrderCommand, input),
        retry: () => upkeep.retryPaymentsNow().then(() => this.#list()),
        reconcile: () => reconciliation.reconcile(),
      }),
    );
  }

  async run(command, input) {
    if (!this.commands.has(command)) throw notFound('command');
    return this.commands.get(command)(input);
  }

  async #act(action, Command, fields) {
    const { orderId, ...input } = parseInput(Command, fields);
    await this.orders.performAsAdmin({ orderId, action, input });
    return this.#show(orderId);
  }

  async #show(orderId) {
    const order = await readOrder(this.db, orderId, detailColumns);
    if (!order) throw notFound('order');
    return order;
  }

  async #list() {
    const columns = sql`o.id, o."storeName", o.currency`;
    return {
      claims: await this.db.rows(sql`
        SELECT ${columns}, d.lost, d."claimCents", d.note, d.answer IS NOT NULL AS answered
        FROM damage_reports d JOIN orders o ON o.id = d."orderId"
        WHERE d.status = 'open' ORDER BY d."createdAt"`),
      problems: await this.db.rows(sql`
        SELECT ${columns}, problem FROM orders o WHERE problem IS NOT NULL ORDER BY seq`),
      payments: await this.db.rows(sql`
        SELECT ${columns}, coalesce(pending->'steps', '[]') || (money->'owedSteps') AS steps
        FROM orders o WHERE "retryAt" IS NOT NULL ORDER BY seq`),
      checkouts: await this.db.rows(sql`
        SELECT id, "amountCents", currency FROM payment_intents WHERE status = 'abandoned'`),
    };
  }
}
