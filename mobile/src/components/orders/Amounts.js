import { formatMoney } from '../../utils/money';
import { plural } from '../../utils/text';
import { Divider, Stack, ValueLine } from '../ui';

function rentBasis({ mix, pricePerDayCents, rentCents }, { days, currency }) {
  if (rentCents === pricePerDayCents * days) {
    return `${formatMoney(pricePerDayCents, currency)} × ${plural(days, 'day')}`;
  }
  if (!mix) return null;
  const parts = [
    mix.months > 0 && `${mix.months} × 30 days`,
    mix.weeks > 0 && plural(mix.weeks, 'week'),
    mix.days > 0 && plural(mix.days, 'day'),
  ];
  return `Priced as ${parts.filter(Boolean).join(' + ')}`;
}

export function RentLines({ amounts }) {
  const money = (cents) => formatMoney(cents, amounts.currency);
  const otherRentCents = amounts.items.reduce(
    (rest, item) => rest - item.rentCents,
    amounts.rentalCents,
  );
  return (
    <>
      {amounts.items.map((item) => (
        <ValueLine
          key={item.itemId}
          label={item.title}
          hint={rentBasis(item, amounts)}
          value={money(item.rentCents)}
        />
      ))}
      {otherRentCents !== 0 && (
        <ValueLine
          label={otherRentCents > 0 ? 'Extra days' : 'Rent refunded'}
          value={money(otherRentCents)}
        />
      )}
      {amounts.deliveryCents > 0 && (
        <ValueLine label="Delivery" value={money(amounts.deliveryCents)} />
      )}
    </>
  );
}

/** What a family pays, for a quote or an order. */
export function Amounts({ amounts, showDeposit = true }) {
  const money = (cents) => formatMoney(cents, amounts.currency);
  return (
    <Stack>
      <RentLines amounts={amounts} />
      <ValueLine label="Service fee" value={money(amounts.serviceFeeCents)} />
      <Divider />
      <ValueLine
        strong
        label="Total"
        hint={
          amounts.savingCents > 0 &&
          `You save ${money(amounts.savingCents)} on the daily price`
        }
        value={money(amounts.totalCents)}
      />
      {showDeposit && amounts.depositCents > 0 && (
        <ValueLine
          label="Deposit"
          hint="A hold on the card, not a charge"
          value={money(amounts.depositCents)}
        />
      )}
    </Stack>
  );
}
