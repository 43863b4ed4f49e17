import { isProvider, isRequest } from '../../../components/orders';
import { ValueLine } from '../../../components/ui';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';

function whoPays(order, cents) {
  if (cents === 0) return 'The price stays the same';
  if (isProvider(order))
    return `${order.customer.displayName} ${cents > 0 ? 'pays more' : isRequest(order) ? 'pays less' : 'gets back'}`;
  return cents > 0 ? 'You pay more' : 'You get back';
}

/** The price of a change, shown before anything is sent. */
export function Difference({
  order,
  quote: { days, totalCents, differenceCents },
}) {
  const money = (cents) => formatMoney(Math.abs(cents), order.currency);
  return (
    <ValueLine
      strong
      label={whoPays(order, differenceCents)}
      hint={`${plural(days, 'day')} for ${money(totalCents)}, fee included`}
      value={money(differenceCents)}
      color={differenceCents < 0 ? 'good' : 'text'}
    />
  );
}
