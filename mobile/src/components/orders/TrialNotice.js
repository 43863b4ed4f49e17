import { formatMoney } from '../../utils/money';
import { Notice } from '../ui';

/** Tells a provider what accepting a trial commits them to. */
export function TrialNotice({ order }) {
  if (!order.trial) return null;
  const forSale = order.items
    .filter((item) => item.reserved)
    .map(
      (item) =>
        `${item.title} (${formatMoney(item.salePriceCents, order.currency)})`,
    );
  return (
    <Notice icon="flask" title="This is a trial">
      {forSale.length > 0
        ? `The family may buy ${forSale.join(' and ')}. Accepting reserves the later days too, until they decide or return it.`
        : 'The family is deciding whether to buy this model. No later days are reserved.'}
    </Notice>
  );
}
