import { refreshOrders } from './orders';
import { usePagedQuery } from './paging';
import { postOnce, useWrite } from './writes';

const REVIEWS_AT_A_TIME = 5;

export function useStoreReviews(storeId) {
  return usePagedQuery({
    queryKey: ['stores', storeId, 'reviews'],
    path: `/stores/${storeId}/reviews`,
    params: { limit: REVIEWS_AT_A_TIME },
  });
}

export function useRateOrder(orderId) {
  return useWrite({
    mutationFn: (review) => postOnce('/reviews', { orderId, ...review }),
    onSettled: refreshOrders,
  });
}
