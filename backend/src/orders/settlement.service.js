import { Dependencies, Injectable } from '@nestjs/common';
import { GatewayClient, isCardDeclined } from '../payments/gateway-client';
import { isUnsettled } from '../rules/orders/payment-steps';
import { OrderEditor } from './order-editor';

const firstKey = (pending) => pending?.steps[0].request.key;

/**
 * Carries out an order's stored gateway steps and books what came of them.
 * Steps have fixed keys, so any number of runs at once, or after a crash, agree.
 */
@Injectable()
@Dependencies(GatewayClient, OrderEditor)
export class SettlementService {
  constructor(gateway, editor) {
    this.gateway = gateway;
    this.editor = editor;
  }

  /**
   * Answers `{order, failure, shown}`. The failure is the 402 or 503 of the payment that
   * the order was waiting for. Whatever is left over is retried in the background.
   * `readBack` and `shown` are those of the edit that settles the order.
   */
  async settle(order, readBack) {
    const awaited = order.pending;
    let failure;
    let shown;
    while (isUnsettled(order)) {
      const { id, pending, money } = order;
      const [payment, doneKeys] = await Promise.all([
        pending && this.#pay(pending.steps),
        this.#payOwed(money.owedSteps),
      ]);
      if (pending === awaited) failure = payment?.failure;
      if (!payment?.answers && doneKeys.length === 0) break;

      const edited = await this.editor.edit(
        id,
        (draft) => {
          draft.finishOwed(doneKeys);
          if (
            payment?.answers &&
            firstKey(draft.order.pending) === firstKey(pending)
          ) {
            draft.finishPending(payment.answers);
          }
        },
        { readBack },
      );
      await this.settleAll(edited.displaced);
      ({ order, shown } = edited);

      const gatewayIsFailing =
        (pending && !payment.answers) ||
        doneKeys.length < money.owedSteps.length;
      if (gatewayIsFailing) break;
    }
    return { order, failure, shown };
  }

  settleAll(orders) {
    return Promise.all(orders.map((order) => this.settle(order)));
  }

  /** The answers up to a decline, or none while the outcome is unknown. */
  async #pay(steps) {
    const answers = [];
    try {
      for (const { method, request } of steps) {
        answers.push(await this.gateway.call(method, request));
      }
      return { answers };
    } catch (failure) {
      return { failure, answers: isCardDeclined(failure) ? answers : null };
    }
  }

  async #payOwed(steps) {
    const outcomes = await Promise.allSettled(
      steps.map(({ method, request }) => this.gateway.call(method, request)),
    );
    return steps
      .filter((_, index) => outcomes[index].status === 'fulfilled')
      .map(({ request }) => request.key);
  }
}
