import { isProvider, Quotation } from '../../../components/orders';
import { Panel, Stars } from '../../../components/ui';

export function ReviewPanel({ order }) {
  return (
    <Panel title={isProvider(order) ? "The family's rating" : 'Your rating'}>
      <Stars value={order.review.stars} size={20} />
      <Quotation text={order.review.comment} />
    </Panel>
  );
}
