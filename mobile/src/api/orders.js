import { useQuery } from '@tanstack/react-query';
import { OrderAction } from '../generated/enums';
import { api } from './client';
import { usePagedQuery } from './paging';
import { queryClient } from './queryClient';
import { postOnce, useWrite } from './writes';

/** The first key part of every query whose answer an order can change. */
const FOLLOWS_ORDERS = [
  'orders',
  'availability',
  'quote',
  'items',
  'search',
  'stores',
  'schedule',
  'trials',
  'conversations',
  'community',
];

/** Every other action is posted under its own name. */
const ACTION_PATHS = {
  [OrderAction.REPLACE_CARD]: 'card',
  [OrderAction.PROPOSE_CHANGE]: 'changes',
  [OrderAction.APPROVE_CHANGE]: 'changes/approve',
  [OrderAction.DECLINE_CHANGE]: 'changes/decline',
  [OrderAction.WITHDRAW_CHANGE]: 'changes/withdraw',
  [OrderAction.END_EARLY]: 'end-early',
  [OrderAction.ADD_PHOTOS]: 'photos',
  [OrderAction.REPORT_RETURN]: 'return-report',
  [OrderAction.DISPUTE_RETURN]: 'return-report/dispute',
  [OrderAction.WAIVE_OVERDUE]: 'overdue/waive',
  [OrderAction.REPORT_LOST]: 'lost',
  [OrderAction.WITHDRAW_CLAIM]: 'damage/withdraw',
  [OrderAction.ANSWER_CLAIM]: 'damage/answer',
  [OrderAction.REPORT_PROBLEM]: 'problem',
  [OrderAction.WITHDRAW_PROBLEM]: 'problem/withdraw',
  [OrderAction.ASK_RELEASE]: 'release',
};

const detailQuery = (orderId) => ({
  queryKey: ['orders', 'detail', orderId],
  queryFn: ({ signal }) => api.get(`/orders/${orderId}`, undefined, { signal }),
});

export function useOrder(orderId, options) {
  return useQuery({ ...detailQuery(orderId), ...options });
}

export function useOrders(role, tab, options) {
  return usePagedQuery({
    queryKey: ['orders', 'list', role, tab],
    path: '/orders',
    params: { role, tab },
    ...options,
  });
}

export function useRequests() {
  return usePagedQuery({
    queryKey: ['orders', 'requests'],
    path: '/orders/requests',
  });
}

export function useEarnings() {
  return usePagedQuery({
    queryKey: ['orders', 'earnings'],
    path: '/orders/earnings',
  });
}

export function useOrderCounts() {
  return useQuery({
    queryKey: ['orders', 'counts'],
    queryFn: () => api.get('/orders/counts'),
  });
}

export async function refreshOrders() {
  const filter = {
    predicate: ({ queryKey }) => FOLLOWS_ORDERS.includes(queryKey[0]),
  };
  // A first load that is under way would otherwise be kept, though it may predate the change.
  await queryClient.cancelQueries({ ...filter, type: 'active' });
  queryClient.invalidateQueries(filter);
}

async function saveDetail(order) {
  const { queryKey } = detailQuery(order.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, order);
}

export async function storeOrder(order) {
  await saveDetail(order);
  await refreshOrders();
}

/** Loads a listed order's details, unless the saved ones are as new as the list. */
export function saveForOffline({ id, status, updatedAt }) {
  const query = detailQuery(id);
  const saved = queryClient.getQueryData(query.queryKey);
  if (saved?.status !== status || saved.updatedAt !== updatedAt)
    queryClient.prefetchQuery(query);
}

/** Performs an action with its body and resolves to the order as it then is. */
export async function performAction(orderId, { action, ...body }) {
  try {
    const order = await postOnce(
      `/orders/${orderId}/${ACTION_PATHS[action] ?? action}`,
      body,
    );
    await storeOrder(order);
    return order;
  } catch (error) {
    await (error.problem?.order
      ? storeOrder(error.problem.order)
      : refreshOrders());
    throw error;
  }
}

export function useOrderAction(orderId) {
  return useWrite({ mutationFn: (request) => performAction(orderId, request) });
}
