import { useState } from 'react';
import { useStartTrial, useTrialOptions } from '../../api/trials';
import {
  ChoiceField,
  Form,
  TextField,
  useAppForm,
} from '../../components/form';
import { QueryBoundary, Screen } from '../../components/layout';
import { TrialPicker } from '../../components/trials/TrialPicker';
import { Button, Notice } from '../../components/ui';
import { categories, toOptions } from '../../utils/labels';

const TITLE = 'Start a trial';

function TrialForm({ rental, trials = [], navigation }) {
  const [trialId, setTrialId] = useState(trials[0]?.id);
  const start = useStartTrial();
  const form = useAppForm({
    rules: 'StartTrialDto',
    defaultValues: { category: null, question: '' },
    draftKey: `trial:new:${rental?.itemId ?? ''}`,
  });
  const submit = form.submit(async (values) => {
    const trial = await start.mutateAsync(
      trialId ? { trialId, ...rental } : { ...values, ...rental },
    );
    navigation.replace('Trial', { trialId: trial.id });
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={trialId ? 'Add to this trial' : 'Start the trial'}
          needsNetwork
          onPress={submit}
        />
      }
    >
      <Form form={form}>
        <TrialPicker trials={trials} value={trialId} onChange={setTrialId} />
        {!rental && (
          <ChoiceField
            name="category"
            label="What are you thinking of buying?"
            options={toOptions(categories)}
            rules={{ required: true }}
          />
        )}
        {!trialId && (
          <TextField
            name="question"
            label="What do you want to find out?"
            hint="Optional. You can change it later."
            placeholder="Which one fits our car?"
          />
        )}
        <Notice icon="lock-closed" title="Free, and private">
          {rental
            ? 'You get a checklist and a journal that only you can see. Your rental stays as it is: a trial that starts after booking does not reserve the item.'
            : 'You get a checklist to make your own, and suggestions of gear that is free nearby. You pay nothing until you book one.'}
        </Notice>
      </Form>
    </Screen>
  );
}

function FromRental({ rental, navigation }) {
  const options = useTrialOptions([rental.itemId]);
  if (options.data)
    return (
      <TrialForm
        rental={rental}
        trials={options.data.trials}
        navigation={navigation}
      />
    );
  return (
    <Screen title={TITLE}>
      <QueryBoundary query={options} />
    </Screen>
  );
}

export default function StartTrialScreen({ route, navigation }) {
  const { orderId, itemId } = route.params ?? {};
  return orderId && itemId ? (
    <FromRental rental={{ orderId, itemId }} navigation={navigation} />
  ) : (
    <TrialForm navigation={navigation} />
  );
}
