import { Actor } from '../enums';
import { currentAmounts, hasUseForCard } from './amounts';
import { assertAllowed, contextOf, nextTimer } from './machine';
import { bookStep, planOwedSteps, undoStep } from './payment-steps';
import { BOTH_SIDES, isOpen } from './states';
import { TRANSITIONS } from './transitions';

const REMEMBERED_REQUESTS = 50;

/** An order being changed, with the events that tell of it. It does no I/O. */
export class OrderDraft {
  events = [];
  changed = false;

  /** `stored` is the order as the database has it, and null for a new one. */
  constructor(stored, now, order = structuredClone(stored)) {
    this.stored = stored;
    this.order = order;
    this.now = now;
  }

  contextFor(actor) {
    return contextOf(this.order, actor, this.now);
  }

  /** Does an action, or leaves it pending if it needs a payment. Throws a refusal. */
  begin(action, actor, { input = {}, gear, requestId } = {}) {
    const { order } = this;
    const row = TRANSITIONS[action];
    const context = { ...this.contextFor(actor), input, gear, requestId };
    assertAllowed(order, action, context);
    const terms = row.prepare?.(order, context) ?? input;

    this.changed = true;
    if (requestId) {
      order.requestIds = [...order.requestIds, requestId].slice(
        -REMEMBERED_REQUESTS,
      );
    }
    const steps = row.pay?.(order, terms) ?? [];
    if (steps.length === 0) return this.#apply(action, actor, terms);

    const blocks = row.holds?.(order, terms) ?? [];
    order.pending = { action, actor, terms, steps, blocks, requestId };
  }

  /** Ends the pending action. `answers` is shorter than its steps if one was declined. */
  finishPending(answers) {
    const { order } = this;
    const { action, actor, terms, steps, requestId } = order.pending;
    const paid = answers.length === steps.length;
    order.pending = null;
    this.changed = true;

    answers.forEach((answer, index) =>
      (paid ? bookStep : undoStep)(order, steps[index], answer),
    );
    if (paid) return this.#apply(action, actor, terms, answers);

    order.requestIds = order.requestIds.filter((id) => id !== requestId);
    const event = TRANSITIONS[action].declined?.(
      order,
      terms,
      this.contextFor(actor),
    );
    if (event) this.record(event.kind, Actor.SYSTEM, event);
  }

  /** Strikes off the owed steps that the gateway has carried out. */
  finishOwed(keys) {
    const { money } = this.order;
    const left = money.owedSteps.filter(
      ({ request }) => !keys.includes(request.key),
    );
    this.changed ||= left.length < money.owedSteps.length;
    money.owedSteps = left;
  }

  /** Does all that has fallen due, so that nothing depends on when the sweep ran. */
  catchUp() {
    while (!this.order.pending) {
      const timer = nextTimer(this.order, this.now);
      if (!timer || timer.at > this.now) return;
      this.begin(timer.action, Actor.SYSTEM);
    }
  }

  #apply(action, actor, terms, answers = []) {
    const { order, now } = this;
    const { apply, to } = TRANSITIONS[action];
    const event = apply(order, terms, { ...this.contextFor(actor), answers });
    order.status = (typeof to === 'function' ? to(order) : to) ?? order.status;
    if (!isOpen(order)) {
      order.closedAt ??= now;
      order.change = null;
    }
    Object.assign(order, currentAmounts(order));
    planOwedSteps(order);
    order.money.cardNeeded &&= hasUseForCard(order);
    if (event) this.record(action, actor, event);
  }

  /** By default an event is told to each side that did not cause it. */
  record(
    kind,
    actor,
    { tell, note, photos = [], inTimeline = true, ...event },
  ) {
    this.order.updatedAt = this.now;
    this.changed = true;
    this.events.push({
      ...event,
      kind,
      actor,
      note: note || null,
      photos,
      inTimeline,
      tell: tell ?? BOTH_SIDES.filter((side) => side !== actor),
      at: this.now,
    });
  }
}
