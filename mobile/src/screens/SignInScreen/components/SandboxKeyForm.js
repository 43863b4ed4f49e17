import { unlockSandbox } from '../../../api/sandbox';
import { Form, TextField, useAppForm } from '../../../components/form';
import { Button, Panel, Text } from '../../../components/ui';
import { useBusyPress } from '../../../hooks/useBusyPress';

export function SandboxKeyForm() {
  const form = useAppForm({ defaultValues: { key: '' } });
  const [unlock, busy] = useBusyPress(
    form.submit(async ({ key }) => {
      if (await unlockSandbox(key)) return;
      form.setError(
        'key',
        { message: 'That is not this sandbox’s key. Check it and try again.' },
        { shouldFocus: true },
      );
    }),
  );
  return (
    <Panel>
      <Text color="quiet">
        Enter the key that the server printed when it started. This device will
        remember it.
      </Text>
      <Form form={form}>
        <TextField
          name="key"
          label="Sandbox key"
          hint="Capitals, spaces and dashes do not matter."
          placeholder="XXXX-XXXX-XXXX"
          rules={{ required: 'Enter the key.' }}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={unlock}
        />
      </Form>
      <Button label="Unlock" needsNetwork loading={busy} onPress={unlock} />
    </Panel>
  );
}
