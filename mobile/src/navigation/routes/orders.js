import { useOrderCounts } from '../../api/orders';
import { OfflineOrders, OrderUpdates } from '../../api/orderSync';
import { useRole } from '../../state/role';

function useOrdersBadge() {
  const role = useRole();
  return useOrderCounts().data?.[role];
}

const useRequestsBadge = () => useOrderCounts().data?.requests;

export const screens = [
  {
    name: 'Order',
    path: 'orders/:orderId',
    load: () => import('../../screens/OrderScreen'),
  },
  {
    name: 'Earnings',
    path: 'earnings',
    load: () => import('../../screens/EarningsScreen'),
  },
];

export const tabs = [
  {
    name: 'Requests',
    path: 'requests',
    label: 'Requests',
    icon: 'file-tray',
    load: () => import('../../screens/RequestsScreen'),
    useBadge: useRequestsBadge,
  },
  {
    name: 'Orders',
    path: 'orders',
    label: 'Orders',
    icon: 'receipt',
    load: () => import('../../screens/OrdersScreen'),
    useBadge: useOrdersBadge,
  },
];

export const background = [OrderUpdates];

export const afterStart = [OfflineOrders];
