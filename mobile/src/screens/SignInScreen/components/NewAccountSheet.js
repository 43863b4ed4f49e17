import { signInToSandbox } from '../../../api/sandbox';
import { Form, TextField, useAppForm } from '../../../components/form';
import { Button, Sheet } from '../../../components/ui';
import { useBusyPress } from '../../../hooks/useBusyPress';

export function NewAccountSheet({ onClose }) {
  const form = useAppForm({
    rules: 'SandboxSignInDto',
    defaultValues: { name: '' },
  });
  const [signIn, busy] = useBusyPress(
    form.submit(({ name }) => signInToSandbox(name)),
  );
  return (
    <Sheet
      visible
      title="New account"
      onClose={onClose}
      footer={
        <Button label="Continue" needsNetwork loading={busy} onPress={signIn} />
      }
    >
      <Form form={form}>
        <TextField
          name="name"
          label="Account name"
          hint="Type the same name later to come back to this account."
          autoFocus
          autoCapitalize="words"
          returnKeyType="go"
          onSubmitEditing={signIn}
        />
      </Form>
    </Sheet>
  );
}
