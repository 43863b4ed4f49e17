import { hasLaterOrder, itemObstacles, withoutOrder } from '../availability';
import { ItemStatus, Obstacle } from '../enums';
import { rentalBlocks } from './footprint';

/** The order's own items, as it sees them. */
export const itemsOf = (order, gear) =>
  withoutOrder(gear, order.id).items.filter((item) =>
    order.lines.some((line) => line.itemId === item.id && !line.kept),
  );

/** A trial reserves each item for sale, unless a later booking already bars the sale. */
export const reservableIds = (order, gear, start) =>
  itemsOf(order, gear)
    .filter((item) => order.trial && !hasLaterOrder(item, start))
    .map((item) => item.id)
    .filter((id) => {
      const line = order.lines.find(({ itemId }) => itemId === id);
      return line.salePriceCents && !line.passed;
    });

/** Whether a request can no longer be had, on its own days or on those offered instead. */
export function isDisplaced(request, gear, today) {
  const items = itemsOf(request, gear);
  const isTaken = (range) =>
    itemObstacles(items, range, today).some(
      ({ reason, provisional }) => reason !== Obstacle.OVERDUE && !provisional,
    );
  return (
    items.some((item) => item.status === ItemStatus.SOLD) ||
    [request, request.change].filter(Boolean).every(isTaken)
  );
}

/** The other requests that accepting this one would reject. */
export function rivalsOf(order, requests, gear, today) {
  const blocks = rentalBlocks(
    order.lines,
    order,
    reservableIds(order, gear, order.start),
  );
  const gearAfter = {
    ...gear,
    items: gear.items.map((item) => ({
      ...item,
      blocks: [
        ...item.blocks,
        ...blocks.filter(({ itemId }) => itemId === item.id),
      ],
    })),
  };
  return requests.filter(
    (request) =>
      request.id !== order.id &&
      request.itemIds.some((id) => order.itemIds.includes(id)) &&
      isDisplaced(request, gearAfter, today),
  );
}
