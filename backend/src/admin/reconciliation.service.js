import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { sql } from '../common/database/sql';
import { GatewayClient } from '../payments/gateway-client';
import { isUnsettled, statementOf } from '../rules/orders/payment-steps';

const BATCH = 20;
const NOTHING = {
  chargedCents: 0,
  refundedCents: 0,
  heldCents: 0,
  paidOutCents: 0,
};

/** Compares every checkout's money in our records with the gateway's statement. */
@Injectable()
@Dependencies(Database, Clock, GatewayClient)
export class ReconciliationService {
  constructor(db, clock, gateway) {
    this.db = db;
    this.clock = clock;
    this.gateway = gateway;
  }

  async reconcile() {
    const report = { checked: 0, inProgress: 0, differences: [] };
    let after = '00000000-0000-0000-0000-000000000000';
    for (;;) {
      const payments = await this.#read(sql`p.id > ${after}`);
      if (payments.length === 0) return report;
      after = payments.at(-1).reference;
      await Promise.all(
        payments.map((payment) => this.#check(payment, report)),
      );
    }
  }

  #read(which) {
    return this.db.rows(sql`
      SELECT p.id AS reference, p.status, o.id AS "orderId", o.money, o.pending
      FROM payment_intents p LEFT JOIN orders o ON o."paymentIntentId" = p.id
      WHERE ${which} ORDER BY p.id LIMIT ${BATCH}`);
  }

  async #check(payment, report) {
    const { reference, orderId } = payment;
    const skip = () => (report.inProgress += 1);
    if (orderId ? isUnsettled(payment) : payment.status !== 'released')
      return skip();

    const ours = orderId
      ? statementOf(payment, this.clock.now().toISOString())
      : NOTHING;
    const theirs = await this.gateway.call('statement', { reference });
    const differing = Object.keys(NOTHING).filter(
      (figure) => ours[figure] !== theirs[figure],
    );
    if (differing.length > 0) {
      // The order may have moved on while the gateway was being asked.
      const [again] = await this.#read(sql`p.id = ${reference}`);
      if (again.money?.stepCount !== payment.money?.stepCount) return skip();
    }
    report.checked += 1;
    for (const figure of differing) {
      report.differences.push({
        orderId,
        reference,
        figure,
        ours: ours[figure],
        gateway: theirs[figure],
      });
    }
  }
}
