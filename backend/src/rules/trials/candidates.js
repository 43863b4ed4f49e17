import { addDays, daysBetween, instantIn } from '../days';
import {
  CandidateAction,
  CandidateStage as Stage,
  OrderAction,
  OrderStatus,
  TrialStep,
} from '../enums';
import { Limits } from '../limits';

const STAGE_OF_STATUS = {
  [OrderStatus.REQUESTED]: Stage.REQUESTED,
  [OrderStatus.ACCEPTED]: Stage.UPCOMING,
  [OrderStatus.ACTIVE]: Stage.TRYING,
  [OrderStatus.RETURNED]: Stage.RETURNED,
  [OrderStatus.COMPLETED]: Stage.RETURNED,
  [OrderStatus.REJECTED]: Stage.FELL_THROUGH,
  [OrderStatus.EXPIRED]: Stage.FELL_THROUGH,
  [OrderStatus.CANCELLED]: Stage.FELL_THROUGH,
};

/** A candidate whose order ended like this gives its place back. */
export const FELL_THROUGH = Object.keys(STAGE_OF_STATUS).filter(
  (status) => STAGE_OF_STATUS[status] === Stage.FELL_THROUGH,
);

const RESERVING = [OrderStatus.ACCEPTED, OrderStatus.ACTIVE];
const ASKING_TIME = '09:00';

/** When the family is asked to decide: the morning before the last day. */
export const askAt = ({ timeZone, end }) =>
  instantIn(timeZone, addDays(end, -1), ASKING_TIME);

export const placesLeft = (taken) =>
  Math.max(0, Limits.trialCandidates - taken);

/**
 * Which items of a basket are on trial, by category, the main category first.
 * An extra from another category gets a trial of its own only if it is for sale,
 * because then it is reserved and somebody has to decide about it.
 */
export function groupBasket(items, category) {
  const main =
    category ??
    (items.find((item) => item.salePriceCents) ?? items[0]).category;
  const groups = new Map([[main, []]]);
  for (const item of items) {
    if (item.category !== main && !item.salePriceCents) continue;
    groups.set(item.category, [...(groups.get(item.category) ?? []), item]);
  }
  return [...groups].map(([key, members]) => ({
    category: key,
    items: members,
  }));
}

function stageOf(order, line) {
  if (line.kept) return Stage.KEPT;
  const stage = STAGE_OF_STATUS[order.status];
  return stage === Stage.TRYING && order.returnReport?.disputed === false
    ? Stage.RETURNED
    : stage;
}

function actionsOf(order, line, stage, decision) {
  const isTrying = stage === Stage.TRYING;
  const hadGear = isTrying || stage === Stage.RETURNED || stage === Stage.KEPT;
  // Support can also complete an order whose gear was never handed over.
  const isInDoubt =
    order.status === OrderStatus.COMPLETED && !order.returnedOn && !line.kept;
  const allowed = {
    [CandidateAction.JOURNAL]: hadGear,
    [CandidateAction.KEEP]:
      isTrying &&
      Boolean(line.keep) &&
      order.actions.includes(OrderAction.KEEP),
    [CandidateAction.EXTEND]:
      isTrying && order.actions.includes(OrderAction.PROPOSE_CHANGE),
    [CandidateAction.TURN_DOWN]: hadGear && !decision,
    [CandidateAction.RENT_OR_BUY]:
      (isTrying || stage === Stage.RETURNED) &&
      Boolean((isTrying && line.keep) || line.newPriceCents),
    [CandidateAction.SHARE_VERDICT]:
      hadGear && !isInDoubt && Boolean(line.brand && line.model),
  };
  return Object.keys(allowed).filter((action) => allowed[action]);
}

/** A stored candidate, told from its order's summary. A later booking has `barred` its sale. */
export function describeCandidate({ id, itemId, decision, barred }, order) {
  const terms = order.items.find((item) => item.itemId === itemId);
  const line = barred ? { ...terms, keep: null } : terms;
  const stage = stageOf(order, line);
  const daysLeft =
    stage === Stage.TRYING ? daysBetween(order.today, order.end) : null;
  const isPaid = stage !== Stage.REQUESTED && stage !== Stage.FELL_THROUGH;
  return {
    id,
    orderId: order.id,
    itemId,
    title: line.title,
    photoUrl: line.photoUrl,
    brand: line.brand,
    model: line.model,
    storeName: order.store.name,
    currency: order.currency,
    start: order.start,
    end: order.end,
    stage,
    daysLeft,
    decision,
    decisionDue: stage === Stage.TRYING && !decision && daysLeft <= 1,
    reserved: line.reserved && RESERVING.includes(order.status),
    rentPaidCents: isPaid ? line.rentCents : 0,
    salePriceCents: line.salePriceCents,
    keepCents: (line.kept ?? line.keep)?.keepCents ?? null,
    barred: barred && Boolean(terms.keep),
    newPriceCents: line.newPriceCents,
    actions: actionsOf(order, line, stage, decision),
  };
}

/** The most useful thing that the family can do next, or null when all is settled. */
export function nextStep({ outcome, criteria }, candidates) {
  const isOpen = (candidate) => !outcome && !candidate.decision;
  const isTrying = ({ stage }) => stage === Stage.TRYING;
  const steps = [
    [TrialStep.DECIDE, (c) => c.decisionDue],
    [
      TrialStep.SCORE,
      (c) => isOpen(c) && isTrying(c) && c.scored < criteria.length,
    ],
    [TrialStep.RETURN, (c) => isTrying(c) && !isOpen(c)],
    [TrialStep.PICK_UP, (c) => c.stage === Stage.UPCOMING],
    [TrialStep.WAIT, (c) => c.stage === Stage.REQUESTED],
    [TrialStep.WEIGH_UP, (c) => isOpen(c) && isTrying(c)],
    [TrialStep.WEIGH_UP, (c) => isOpen(c) && c.stage === Stage.RETURNED],
  ];
  for (const [step, applies] of steps) {
    const candidate = candidates.find(applies);
    if (candidate) return { step, candidateId: candidate.id };
  }
  return outcome ? null : { step: TrialStep.FIND, candidateId: null };
}
