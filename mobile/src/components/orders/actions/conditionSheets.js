import { Limits } from '../../../generated/limits';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { CheckboxField, SwitchField, TextField } from '../../form';
import { Notice } from '../../ui';
import { otherParty } from '../facts';
import { EvidenceField, FormSheet } from './FormSheet';

function ConditionPhotos() {
  return (
    <EvidenceField
      label="Condition photos (optional)"
      hint="Both of you see them. They help if there is a claim."
    />
  );
}

export function HandoverSheet(props) {
  const { order } = props;
  const depositMissing = order.depositCents > 0 && order.money.heldCents === 0;
  return (
    <FormSheet
      {...props}
      title="Hand over the gear"
      intro={`Confirm once ${otherParty(order)} has everything. The rental then starts.`}
      rules="HandoverDto"
      defaultValues={{ photos: [], waiveDeposit: false }}
      submit={{ label: 'Confirm handover' }}
    >
      <ConditionPhotos />
      {depositMissing && (
        <>
          <Notice tone="bad" title="The deposit is not held">
            The family has been asked for another card. Without a deposit, a
            claim may not be paid.
          </Notice>
          <CheckboxField
            name="waiveDeposit"
            label="Hand over without a deposit"
            rules={{ required: 'Tick this, or wait for another card.' }}
          />
        </>
      )}
    </FormSheet>
  );
}

export function ReturnSheet(props) {
  const { overdue, currency } = props.order;
  return (
    <FormSheet
      {...props}
      title="Take the gear back"
      intro={`You then have ${Limits.claimHours} hours to check it and report any damage.`}
      rules="ReturnDto"
      defaultValues={{ photos: [], waiveOverdue: false }}
      submit={{ label: 'Confirm return' }}
    >
      <ConditionPhotos />
      {overdue && !overdue.waived && (
        <SwitchField
          name="waiveOverdue"
          label="Waive the overdue days"
          hint={`Otherwise the family is charged ${formatMoney(overdue.cents, currency)} for ${plural(overdue.days, 'day')}.`}
        />
      )}
    </FormSheet>
  );
}

export function ReportReturnSheet(props) {
  return (
    <FormSheet
      {...props}
      title="Report the return"
      intro={`From today, no day counts as overdue. ${otherParty(props.order)} has ${Limits.returnDisputeHours} hours to confirm or dispute it.`}
      rules="EvidenceDto"
      defaultValues={{ photos: [] }}
      submit={{ label: 'Report return' }}
    >
      <EvidenceField hint="A photo of where you left it settles any doubt." />
    </FormSheet>
  );
}

export function PhotosSheet(props) {
  return (
    <FormSheet
      {...props}
      title="Add condition photos"
      intro="They go into the order's timeline, where only the two of you and support see them."
      rules="ConditionPhotosDto"
      defaultValues={{ photos: [], note: '' }}
      submit={{ label: 'Add to the timeline' }}
    >
      <EvidenceField label="Photos" />
      <TextField name="note" label="Note (optional)" multiline />
    </FormSheet>
  );
}
