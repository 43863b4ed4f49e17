import { orderStatuses } from '../../utils/labels';
import { StatusChip } from '../ui';

export function OrderStatusChip({ order }) {
  return <StatusChip {...orderStatuses[order.status]} />;
}
