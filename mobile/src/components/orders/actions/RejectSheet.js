import { RejectReason } from '../../../generated/enums';
import { rejectReasons, toOptions } from '../../../utils/labels';
import { ChipsField, TextField } from '../../form';
import { FormSheet } from './FormSheet';

export function RejectSheet(props) {
  const { customer, delivered } = props.order;
  const reasons = toOptions(rejectReasons).filter(
    ({ value }) => delivered || value !== RejectReason.TOO_FAR,
  );
  return (
    <FormSheet
      {...props}
      title="Reject this request?"
      intro={`${customer.displayName} pays nothing, sees your reason and is shown similar gear nearby.`}
      rules="RejectDto"
      defaultValues={{ reason: null, message: '' }}
      submit={{ label: 'Reject request', variant: 'danger' }}
    >
      <ChipsField
        name="reason"
        label="Reason"
        options={reasons}
        rules={{ required: 'Choose a reason.' }}
      />
      <TextField name="message" label="Message (optional)" multiline />
    </FormSheet>
  );
}
