import { formatMoney } from '../../utils/money';
import { Divider, ValueLine } from '../ui';

/** The whole sum of keeping an item, before it is paid or as its receipt. */
export function KeepSum({ sum, currency, paid }) {
  const money = (cents) => formatMoney(cents, currency);
  return (
    <>
      <ValueLine label="Sale price" value={money(sum.salePriceCents)} />
      <ValueLine
        label="Rent that counts"
        value={`−${money(sum.creditCents)}`}
        color="good"
      />
      {sum.overdueCents > 0 && (
        <ValueLine
          label="Overdue days"
          hint="With their service fee"
          value={money(sum.overdueCents)}
        />
      )}
      <Divider />
      <ValueLine
        strong
        label={paid ? 'Paid' : 'To pay now'}
        hint="No service fee on the sale"
        value={money(sum.chargeCents)}
      />
      {(sum.refundCents > 0 || sum.depositCents > 0) && <Divider />}
      {sum.refundCents > 0 && (
        <ValueLine
          label={paid ? 'Unused rent refunded' : 'Unused rent comes back'}
          hint="With its service fee"
          value={money(sum.refundCents)}
          color="good"
        />
      )}
      {sum.depositCents > 0 && (
        <ValueLine
          label={paid ? 'Deposit released' : 'Deposit is released'}
          value={money(sum.depositCents)}
        />
      )}
    </>
  );
}
