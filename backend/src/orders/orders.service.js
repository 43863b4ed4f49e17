import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { MediaService } from '../media/media.service';
import { cardDeclined, isCardDeclined } from '../payments/gateway-client';
import { Actor, OrderAction } from '../rules/enums';
import { isEarlyEnd } from '../rules/orders/date-changes';
import { roleIn } from '../rules/orders/states';
import { TRANSITIONS } from '../rules/orders/transitions';
import { notFound, Problem } from '../rules/problem';
import { OrderEditor } from './order-editor';
import { assertBelowRepeatLimit } from './repeat-limit';
import { SettlementService } from './settlement.service';
import { OrderReader, readForDetail } from './views/order-reader';

// About two seconds in all: enough for a healthy gateway to answer.
const WAITS_FOR_PAYMENT_MS = [10, 20, 40, 80, 150, 300, 500, 900];

/** The one way in which people and other modules act on an order. */
@Injectable()
@Dependencies(OrderEditor, SettlementService, OrderReader, MediaService)
export class OrdersService {
  constructor(editor, settlement, reader, media) {
    this.editor = editor;
    this.settlement = settlement;
    this.reader = reader;
    this.media = media;
  }

  /** Acts as one of the order's two sides, and answers with the order as they see it. */
  async perform(command) {
    const { orderId, userId } = command;
    const { refusal, actor, shown } = await this.#performPatiently(command);
    if (!refusal) return this.reader.detail(orderId, userId, await shown);

    if (isCardDeclined(refusal) && actor === Actor.PROVIDER) {
      throw cardDeclined(
        'The card was declined. The family has been asked for another one.',
      );
    }
    if (refusal.status === 409)
      refusal.extra.order = await this.detail(orderId, userId);
    throw refusal;
  }

  async performAsAdmin(command) {
    const { refusal, order } = await this.#performPatiently({
      ...command,
      asAdmin: true,
    });
    if (refusal) throw refusal;
    return order;
  }

  detail(orderId, userId) {
    return this.reader.detail(orderId, userId);
  }

  summaries(orderIds, userId) {
    return this.reader.summaries(orderIds, userId);
  }

  async takeDays(storeId, itemId, work) {
    const { result, displaced } = await this.editor.takeDays(
      storeId,
      itemId,
      work,
    );
    await this.settlement.settleAll(displaced);
    return result;
  }

  async #performPatiently(command) {
    let outcome = await this.#attempt(command);
    for (const wait of WAITS_FOR_PAYMENT_MS) {
      if (outcome.refusal?.code !== 'payment_pending') break;
      await sleep(wait);
      outcome = await this.#attempt(command);
    }
    return outcome;
  }

  async #attempt(command) {
    let actor;
    let refusal;
    const { needsGear } = TRANSITIONS[command.action];
    const readBack = (tx) => readForDetail(tx, command.orderId);
    const edited = await this.editor.edit(
      command.orderId,
      async (draft, tx, gear) => {
        actor = command.asAdmin
          ? Actor.ADMIN
          : roleIn(draft.order, command.userId);
        if (!actor) throw notFound('order');
        refusal = await this.#begin(draft, tx, { actor, gear }, command);
      },
      { needsGear, readBack },
    );
    // Somebody else's payment is theirs to see through.
    if (refusal && edited.order.pending) return { refusal, actor };

    const [{ order, failure, shown = edited.shown }] = await Promise.all([
      this.settlement.settle(edited.order, readBack),
      this.settlement.settleAll(edited.displaced),
    ]);
    const own = edited.order.pending?.actor === actor;
    return {
      order,
      actor,
      shown,
      refusal: refusal ?? (own ? failure : undefined),
    };
  }

  /** Returns a refusal instead of throwing it, so that missed deadlines are still saved. */
  async #begin(
    draft,
    tx,
    { actor, gear },
    { userId, input = {}, requestId, ...command },
  ) {
    const { order } = draft;
    if (order.requestIds.includes(requestId)) return undefined;

    const action =
      command.action === OrderAction.PROPOSE_CHANGE &&
      isEarlyEnd(order, input, actor)
        ? OrderAction.END_EARLY
        : command.action;
    const { whenTaken } = TRANSITIONS[action];
    await this.media.assertOwned(tx, userId, input.photos);
    await assertBelowRepeatLimit(tx, order.id, action, actor);

    try {
      draft.begin(action, actor, { input, gear, requestId });
      return undefined;
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const stillApplies = TRANSITIONS[whenTaken]?.from.includes(order.status);
      if (error.code === 'dates_taken' && stillApplies)
        draft.begin(whenTaken, Actor.SYSTEM);
      return error;
    }
  }
}
