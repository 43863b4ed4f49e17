import { OrderAction } from '../../../generated/enums';
import { formatMoney } from '../../../utils/money';
import { MoneyField, TextField } from '../../form';
import { Notice } from '../../ui';
import { otherParty } from '../facts';
import { EvidenceField, FormSheet } from './FormSheet';

export function ClaimSheet(props) {
  const { order, action } = props;
  const lost = action === OrderAction.REPORT_LOST;
  const hasDeposit = order.depositCents > 0;
  const process = `${otherParty(order)} can answer, then support decides. You can file one claim.`;
  return (
    <FormSheet
      {...props}
      title={lost ? 'Report the gear lost' : 'Report damage'}
      intro={lost ? `This ends the rental. ${process}` : process}
      rules="ClaimDto"
      defaultValues={{
        note: '',
        claimCents: lost || !hasDeposit ? order.depositCents : null,
        photos: [],
      }}
      submit={{ label: 'File the claim' }}
    >
      <TextField
        name="note"
        label={lost ? 'What happened' : 'What is damaged'}
        multiline
      />
      {hasDeposit ? (
        <MoneyField
          name="claimCents"
          label="Amount to claim"
          currency={order.currency}
          hint={`At most the deposit, ${formatMoney(order.depositCents, order.currency)}.`}
          rules={{ maximum: order.depositCents }}
        />
      ) : (
        <Notice>
          This order has no deposit, so the claim goes on record without an
          amount.
        </Notice>
      )}
      <EvidenceField />
    </FormSheet>
  );
}

export function AnswerClaimSheet(props) {
  const { claim, currency } = props.order;
  return (
    <FormSheet
      {...props}
      title="Answer the claim"
      intro={`${otherParty(props.order)} claims ${formatMoney(claim.claimCents, currency)}. Support reads both sides before it decides.`}
      rules="ClaimAnswerDto"
      defaultValues={{ note: '', photos: [] }}
      submit={{ label: 'Send answer' }}
    >
      <TextField name="note" label="Your side" multiline />
      <EvidenceField />
    </FormSheet>
  );
}
