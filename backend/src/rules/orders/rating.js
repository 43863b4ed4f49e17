import { OrderStatus } from '../enums';
import { reviewDeadline } from './schedule';

/** Whether the time to review is open. It needs only `status` and `closedAt`. */
export const canRate = (order, now) =>
  order.status === OrderStatus.COMPLETED &&
  new Date(now).toISOString() <= reviewDeadline(order);
