import { useState } from 'react';
import { useShareVerdict, useWithdrawVerdict } from '../../api/trials';
import { Limits } from '../../generated/limits';
import { ageBands, toOptions } from '../../utils/labels';
import { ChipsField, Form, useAppForm } from '../form';
import { Button, Row, Sheet, Text, toast } from '../ui';

const ANSWERS = [
  { value: 'yes', label: 'We would buy it', icon: 'thumbs-up-outline' },
  { value: 'no', label: 'We would not', icon: 'thumbs-down-outline' },
];

function VerdictSheet({
  trialId,
  candidate: { id, brand, model, verdict },
  onClose,
}) {
  const share = useShareVerdict(trialId, id);
  const withdraw = useWithdrawVerdict(trialId, id);
  const form = useAppForm({
    rules: 'VerdictDto',
    defaultValues: {
      answer: verdict && (verdict.wouldBuy ? 'yes' : 'no'),
      ageBand: verdict?.ageBand ?? null,
    },
  });

  const send = form.submit(async ({ answer, ageBand }) => {
    await share.mutateAsync({ wouldBuy: answer === 'yes', ageBand });
    onClose();
    toast.success('Thank you. Your verdict is shared.');
  });

  async function takeBack() {
    await withdraw.mutateAsync();
    onClose();
    toast.success('Your verdict is withdrawn.');
  }

  const footer = (
    <>
      <Button label="Share verdict" needsNetwork onPress={send} />
      {verdict && (
        <Button
          variant="danger"
          label="Withdraw verdict"
          needsNetwork
          onPress={takeBack}
        />
      )}
    </>
  );
  return (
    <Sheet
      visible
      title={`Your verdict on the ${brand} ${model}`}
      onClose={onClose}
      footer={footer}
    >
      <Form form={form}>
        <ChipsField
          name="answer"
          label="Would you buy it?"
          options={ANSWERS}
          rules={{ required: true }}
        />
        <ChipsField
          name="ageBand"
          label="Your child’s age"
          options={toOptions(ageBands)}
        />
        <Text variant="caption" color="quiet">
          {`Only these two answers are shared, without your name, and only as a count once ${Limits.verdictsShownFrom} families have answered. You can withdraw them at any time.`}
        </Text>
      </Form>
    </Sheet>
  );
}

export function VerdictRow({ trialId, candidate }) {
  const [isOpen, setOpen] = useState(false);
  const { verdict } = candidate;
  return (
    <>
      <Row
        icon={verdict ? 'people' : 'people-outline'}
        title={verdict ? 'Verdict shared' : 'Share your verdict'}
        subtitle={
          verdict
            ? `You ${verdict.wouldBuy ? 'would' : 'would not'} buy it`
            : 'Optional, and without your name'
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <VerdictSheet
          trialId={trialId}
          candidate={candidate}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
