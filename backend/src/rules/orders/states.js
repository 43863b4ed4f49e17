import { Actor, OrderStatus, OrderTab } from '../enums';

const { REQUESTED, ACCEPTED, ACTIVE, RETURNED, COMPLETED } = OrderStatus;

/** From acceptance until the order closes. */
export const UNDER_WAY = [ACCEPTED, ACTIVE, RETURNED];
export const OPEN = [REQUESTED, ...UNDER_WAY];
/** Closed without a rental to pay for. */
export const VOID = [
  OrderStatus.REJECTED,
  OrderStatus.EXPIRED,
  OrderStatus.CANCELLED,
];

export const STATUSES_OF_TAB = {
  [OrderTab.UPCOMING]: [REQUESTED, ACCEPTED],
  [OrderTab.ACTIVE]: [ACTIVE, RETURNED],
  [OrderTab.PAST]: [COMPLETED, ...VOID],
};

export const BOTH_SIDES = [Actor.CUSTOMER, Actor.PROVIDER];

export const isOpen = (order) => OPEN.includes(order.status);

export function roleIn(order, userId) {
  if (userId === order.customerId) return Actor.CUSTOMER;
  return userId === order.providerId ? Actor.PROVIDER : null;
}

export const otherSide = (role) =>
  role === Actor.CUSTOMER ? Actor.PROVIDER : Actor.CUSTOMER;

/** A kept item has left the rental. */
export const rentedLines = (order) => order.lines.filter((line) => !line.kept);

export const hasOpenClaim = (order) => order.claim?.status === 'open';

export const hasOpenOffer = (order) =>
  order.status === REQUESTED && order.change !== null;
