import { toOptions } from '../../../utils/labels';
import { formatMoney } from '../../../utils/money';
import { ChipsField, MoneyField, TextField } from '../../form';
import { otherParty } from '../facts';
import { problemReasons } from '../problemReasons';
import { EvidenceField, FormSheet } from './FormSheet';

export function ProblemSheet(props) {
  return (
    <FormSheet
      {...props}
      title="Report a problem"
      intro={`${otherParty(props.order)} and support see this. The payout waits until it is settled.`}
      rules="ProblemDto"
      defaultValues={{ reason: null, note: '', photos: [] }}
      submit={{ label: 'Send report' }}
    >
      <ChipsField
        name="reason"
        label="What went wrong"
        options={toOptions(problemReasons)}
        rules={{ required: 'Choose what went wrong.' }}
      />
      <TextField name="note" label="Details (optional)" multiline />
      <EvidenceField />
    </FormSheet>
  );
}

export function DisputeSheet(props) {
  return (
    <FormSheet
      {...props}
      title="Dispute the return"
      intro={`${otherParty(props.order)} says that the gear is back. If it is not, support takes over.`}
      rules="DisputeReturnDto"
      defaultValues={{ note: '' }}
      submit={{ label: 'Send to support' }}
    >
      <TextField name="note" label="What happened" multiline />
    </FormSheet>
  );
}

export function RefundSheet(props) {
  const { order } = props;
  return (
    <FormSheet
      {...props}
      title="Refund a part"
      intro={`It comes out of your earnings. ${otherParty(order)} also gets back the service fee on refunded rent.${order.problem ? ' This settles the problem.' : ''}`}
      rules="RefundDto"
      defaultValues={{ amountCents: null, note: '' }}
      submit={{ label: 'Send refund' }}
    >
      <MoneyField
        name="amountCents"
        label="Amount"
        currency={order.currency}
        hint={`At most ${formatMoney(order.refundableCents, order.currency)}.`}
        rules={{ maximum: order.refundableCents }}
      />
      <TextField name="note" label="Message (optional)" multiline />
    </FormSheet>
  );
}
