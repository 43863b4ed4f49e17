// The admin commands' answers as lines of text.
import { formatMoney } from '../rules/money';
import { statementOf } from '../rules/orders/payment-steps';

/** Users' text cannot move the cursor, start a line or turn the text around. */
export const printable = (line) =>
  line.replace(
    /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
    (character) => `\\u{${character.codePointAt(0).toString(16)}}`,
  );

const section = (title, rows, describe) => [
  `${title}: ${rows.length}`,
  ...rows.map((row) => `  ${row.id}  ${row.storeName}  ${describe(row)}`),
];

const describeSteps = (steps, currency) =>
  steps
    .map(
      ({ method, request }) =>
        `${method} ${formatMoney(request.amountCents, currency)}`,
    )
    .join(', ');

export const describeQueue = ({ claims, problems, payments, checkouts }) => [
  ...section(
    'Open claims',
    claims,
    ({ lost, claimCents, currency, answered, note }) =>
      `${lost ? 'loss' : 'damage'} ${formatMoney(claimCents, currency)}, ${answered ? 'answered' : 'not answered'}: ${note}`,
  ),
  ...section(
    'Reported problems',
    problems,
    ({ problem }) => `${problem.reason} (${problem.by}): ${problem.note}`,
  ),
  ...section('Unfinished payments', payments, ({ steps, currency }) =>
    describeSteps(steps, currency),
  ),
  `Abandoned checkouts still to release: ${checkouts.length}`,
  ...checkouts.map(
    ({ id, amountCents, currency }) =>
      `  ${id}  ${formatMoney(amountCents, currency)}`,
  ),
];

export function describeOrder(order) {
  const { claim, money, pending, currency } = order;
  const amount = (cents) => formatMoney(cents, currency);
  const { chargedCents, refundedCents, heldCents, paidOutCents } = statementOf(
    order,
    order.updatedAt,
  );
  const steps = [...(pending?.steps ?? []), ...money.owedSteps];
  return [
    `Order ${order.id}: ${order.status}, ${order.start} to ${order.end}`,
    `Store: ${order.storeName}`,
    `Family: ${order.customer.displayName}`,
    ...order.lines.map(
      (line) => `Item: ${line.title}${line.kept ? ' (kept)' : ''}`,
    ),
    `Total ${amount(order.totalCents)}, deposit ${amount(order.depositCents)}`,
    `Charged ${amount(chargedCents)}, refunded ${amount(refundedCents)}, held ${amount(heldCents)}, paid out ${amount(paidOutCents)}`,
    `Gateway reference: ${order.paymentIntentId}`,
    ...(claim
      ? [
          `Claim: ${amount(claim.claimCents)} (${claim.claimCents} minor units), ${claim.status}`,
        ]
      : []),
    ...(steps.length > 0
      ? [`Unfinished: ${describeSteps(steps, currency)}`]
      : []),
    'Timeline:',
    ...order.timeline.flatMap(({ at, text, note, photos }) => [
      `  ${new Date(at).toISOString()}  ${text}`,
      ...(note ? [`    Note: ${note}`] : []),
      ...photos.map((photo) => `    Photo: ${photo}`),
    ]),
  ];
}

export const describeReconciliation = ({
  checked,
  inProgress,
  differences,
}) => [
  `Checked ${checked} payments; ${inProgress} still in progress; ${differences.length} differences.`,
  ...differences.map(
    ({ orderId, reference, figure, ours, gateway }) =>
      `  ${orderId ?? `checkout ${reference}`}  ${figure}: ours ${ours}, the gateway's ${gateway}`,
  ),
];
