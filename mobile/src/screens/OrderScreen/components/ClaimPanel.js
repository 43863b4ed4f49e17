import { Quotation } from '../../../components/orders';
import { ActionButton } from '../../../components/orders/actions';
import { Panel, Text, ValueLine } from '../../../components/ui';
import { OrderAction } from '../../../generated/enums';
import { formatMoney } from '../../../utils/money';

export function ClaimPanel({ order, onStart }) {
  const { lost, note, photos, claimCents, awardCents, answer, withdrawn } =
    order.claim;
  const money = (cents) => formatMoney(cents, order.currency);
  return (
    <Panel title={lost ? 'Claim for lost gear' : 'Damage claim'}>
      <ValueLine label="Claimed" value={money(claimCents)} />
      {awardCents !== null && (
        <ValueLine
          strong
          label="Awarded by support"
          value={money(awardCents)}
        />
      )}
      {withdrawn && (
        <Text color="good">Withdrawn. Nothing is taken from the deposit.</Text>
      )}
      <Quotation by={order.store.name} text={note} photos={photos} />
      {answer && (
        <Quotation
          by={order.customer.displayName}
          text={answer.note}
          photos={answer.photos}
        />
      )}
      <ActionButton
        compact
        order={order}
        onStart={onStart}
        action={OrderAction.WITHDRAW_CLAIM}
      />
    </Panel>
  );
}
