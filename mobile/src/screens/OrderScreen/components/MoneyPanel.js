import {
  Amounts,
  isCalledOff,
  isProvider,
  isRequest,
  RentLines,
} from '../../../components/orders';
import { Divider, Panel, Text, ValueLine } from '../../../components/ui';
import { NextStep } from '../../../generated/enums';
import { Limits } from '../../../generated/limits';
import { formatInstant } from '../../../utils/instants';
import { formatMoney } from '../../../utils/money';

/** Only the lines that hold any money. */
function MoneyLines({ lines, currency }) {
  return lines
    .filter(({ cents }) => cents > 0)
    .map(({ cents, ...line }) => (
      <ValueLine
        key={line.label}
        {...line}
        value={formatMoney(cents, currency)}
      />
    ));
}

function holdEnd({ next, timeZone }) {
  if (next?.step === NextStep.INSPECTION)
    return formatInstant(next.by, timeZone);
  return next?.step === NextStep.CLAIM
    ? 'the claim is decided'
    : `${Limits.claimHours} hours after the return`;
}

const heldLine = (order) => ({
  label: 'Deposit held',
  hint: `Until ${holdEnd(order)}`,
  cents: order.money.heldCents,
});

function FamilyMoney({ order }) {
  const { authorisedCents, chargedCents, refundedCents, owedCents } =
    order.money;
  const lines = [
    {
      label: 'Authorised',
      hint: 'Charged only if the request is accepted',
      cents: authorisedCents,
    },
    { label: 'Charged', cents: chargedCents },
    { label: 'Refunded', color: 'good', cents: refundedCents },
    { label: 'Still owed', color: 'bad', cents: owedCents },
    heldLine(order),
  ];
  return (
    <>
      <Panel title="Your card">
        <MoneyLines lines={lines} currency={order.currency} />
        {lines.every(({ cents }) => cents === 0) && (
          <Text color="quiet">Nothing was charged, and nothing is held.</Text>
        )}
      </Panel>
      {!isCalledOff(order) && (
        <Panel title="Rental price">
          <Amounts amounts={order} showDeposit={isRequest(order)} />
        </Panel>
      )}
    </>
  );
}

function payoutNote(order) {
  if (isRequest(order)) return 'If you accept';
  if (order.money.paidOutCents >= order.earningsCents) return 'Paid out';
  return order.problem
    ? 'On hold until the problem is settled'
    : 'Paid out when the order completes';
}

function ProviderMoney({ order }) {
  const { currency, money } = order;
  if (isCalledOff(order) && order.earningsCents === 0) return null;
  const extras = [
    { label: 'Sale', cents: order.saleCents },
    { label: 'Claim awarded', cents: order.claim?.awardCents },
  ];
  const familyCard = [
    { label: 'Refunded to the family', cents: money.refundedCents },
    { label: 'Still owed by the family', color: 'bad', cents: money.owedCents },
    isRequest(order)
      ? {
          label: 'Deposit',
          hint: 'Held when you accept',
          cents: order.depositCents,
        }
      : heldLine(order),
  ];
  return (
    <Panel title="Your earnings">
      {!isCalledOff(order) && <RentLines amounts={order} />}
      <MoneyLines lines={extras} currency={currency} />
      <Divider />
      <ValueLine
        strong
        label="You earn"
        hint={payoutNote(order)}
        value={formatMoney(order.earningsCents, currency)}
      />
      <MoneyLines lines={familyCard} currency={currency} />
    </Panel>
  );
}

export function MoneyPanel({ order }) {
  return isProvider(order) ? (
    <ProviderMoney order={order} />
  ) : (
    <FamilyMoney order={order} />
  );
}
