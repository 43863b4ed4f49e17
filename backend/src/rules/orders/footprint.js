// What an order does to its items. It is derived from the order, never edited apart.
import { addDays, NO_END } from '../days';
import { BlockReason, ItemStatus, OrderStatus } from '../enums';
import { rentedLines } from './states';

export const laterDays = (itemId, end) => ({
  itemId,
  start: addDays(end, 1),
  end: NO_END,
  reason: BlockReason.TRIAL,
});

/** The days that a rental takes; a reserved item's later days are taken too. */
export const rentalBlocks = (lines, { start, end }, reservedIds) =>
  lines.flatMap(({ itemId }) => [
    { itemId, start, end, reason: BlockReason.ORDER },
    ...(reservedIds.includes(itemId) ? [laterDays(itemId, end)] : []),
  ]);

function settledBlocks(order) {
  const lines = rentedLines(order);
  if ([OrderStatus.ACCEPTED, OrderStatus.ACTIVE].includes(order.status)) {
    const reserved = lines.filter((line) => line.reserved);
    return rentalBlocks(
      lines,
      order,
      reserved.map((line) => line.itemId),
    );
  }
  return lines
    .filter((line) => order.returnedOn && line.turnaroundDays > 0)
    .map(({ itemId, turnaroundDays }) => ({
      itemId,
      start: order.returnedOn,
      end: addDays(order.returnedOn, turnaroundDays),
      reason: BlockReason.TURNAROUND,
    }));
}

export const blocksOf = (order) => [
  ...settledBlocks(order).map((block) => ({ ...block, provisional: false })),
  ...(order.pending?.blocks ?? []).map((block) => ({
    ...block,
    provisional: true,
  })),
];

/** For each item: when it is due back, and the status that the order gives it, if any. */
export function itemStatesOf(order) {
  const lost = order.claim?.lost && order.claim.awardCents !== null;
  // Lost gear stays overdue, so that the next family can still ask to be released.
  const isOut = order.status === OrderStatus.ACTIVE || lost;
  return order.lines.map(({ itemId, kept }) => ({
    id: itemId,
    dueBackOn: isOut && !kept ? order.end : null,
    status: (kept && ItemStatus.SOLD) || (lost && ItemStatus.PAUSED) || null,
  }));
}
