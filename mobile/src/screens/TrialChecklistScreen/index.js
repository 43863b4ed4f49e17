import { useEditTrial, useTrial } from '../../api/trials';
import { Form, TextField, useAppForm } from '../../components/form';
import { QueryBoundary, Screen, useGoBack } from '../../components/layout';
import { Button, toast } from '../../components/ui';
import { CriteriaField } from './components/CriteriaField';

const TITLE = 'Question and checklist';

function ChecklistForm({ trial }) {
  const goBack = useGoBack();
  const edit = useEditTrial(trial.id);
  const form = useAppForm({
    rules: 'EditTrialDto',
    defaultValues: { question: trial.question, criteria: trial.criteria },
    draftKey: `trial:${trial.id}`,
  });
  const save = form.submit(async ({ question, criteria }) => {
    await edit.mutateAsync({
      question,
      criteria: criteria.filter(({ label }) => label.trim()),
    });
    toast.success('Your checklist is saved.');
    goBack();
  });

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Save" needsNetwork onPress={save} />}
    >
      <Form form={form}>
        <TextField
          name="question"
          label="What do you want to find out?"
          rules={{ required: true }}
        />
        <CriteriaField name="criteria" />
      </Form>
    </Screen>
  );
}

export default function TrialChecklistScreen({ route }) {
  const query = useTrial(route.params.trialId);
  if (query.data) return <ChecklistForm trial={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
