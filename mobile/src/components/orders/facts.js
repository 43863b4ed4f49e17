import { OrderStatus, Role } from '../../generated/enums';

export const isProvider = (order) => order.role === Role.PROVIDER;

export function orderTitle({ items: [first, ...others] }) {
  return others.length > 0
    ? `${first.title} + ${others.length} more`
    : first.title;
}

export const otherParty = (order) =>
  isProvider(order) ? order.customer.displayName : order.store.name;

const CALLED_OFF = [
  OrderStatus.REJECTED,
  OrderStatus.EXPIRED,
  OrderStatus.CANCELLED,
];

/** The rental never took place, or was undone. */
export const isCalledOff = (order) => CALLED_OFF.includes(order.status);

export const isRequest = (order) => order.status === OrderStatus.REQUESTED;
