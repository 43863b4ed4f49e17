import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createAccountStore } from '../state/accountStore';
import { api } from './client';
import { storeOrder } from './orders';
import { queryClient } from './queryClient';
import { postOnce, useWrite } from './writes';

/** The server has answered, and its answer is no. */
export const refusalOf = ({ error }) =>
  error && !error.unanswered ? error : null;

const QUOTE_OPTIONS = {
  placeholderData: keepPreviousData,
  meta: { persist: false },
  gcTime: 5 * 60_000,
};

export function useQuote(
  { itemIds, start, end, delivery },
  { enabled = true } = {},
) {
  const basket = { itemIds, start, end, delivery };
  return useQuery({
    queryKey: ['quote', 'basket', basket],
    queryFn: ({ signal }) => api.post('/orders/quote', basket, { signal }),
    enabled: enabled && Boolean(start && end),
    ...QUOTE_OPTIONS,
  });
}

export function useChangeQuote(orderId, range, options) {
  return useQuery({
    queryKey: ['quote', 'change', orderId, range],
    queryFn: ({ signal }) =>
      api.post(`/orders/${orderId}/changes/quote`, range, { signal }),
    ...QUOTE_OPTIONS,
    ...options,
  });
}

// Paid-for orders whose answer has not arrived, by their items. Sending one again is safe:
// its payment makes one order at most.
const useUnanswered = createAccountStore('unanswered-orders', () => ({}));

const keyOf = (itemIds) => [...itemIds].sort().join();

export const useUnansweredOrder = (itemIds) =>
  useUnanswered((orders) => orders[keyOf(itemIds)]);

async function sendOrder(request) {
  const remember = (value) =>
    useUnanswered.setState({ [keyOf(request.itemIds)]: value });
  remember(request);
  try {
    const order = await postOnce('/orders', request);
    remember(undefined);
    await storeOrder(order);
    return order;
  } catch (error) {
    if (!error.unanswered) remember(undefined);
    throw error;
  }
}

async function placeOrder({ basket, card, quoteId, details }) {
  const earlier = useUnanswered.getState()[keyOf(basket.itemIds)];
  if (earlier) return sendOrder(earlier);
  const { paymentIntentId } = await postOnce('/payments/intent', {
    ...basket,
    card,
    quoteId,
  });
  return sendOrder({ ...basket, ...details, paymentIntentId });
}

export function usePlaceOrder() {
  return useWrite({
    mutationFn: placeOrder,
    onError() {
      for (const key of ['quote', 'availability'])
        queryClient.invalidateQueries({ queryKey: [key] });
    },
  });
}
