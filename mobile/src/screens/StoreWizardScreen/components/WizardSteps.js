import { useWatch } from 'react-hook-form';
import {
  useCreateStore,
  useOpenPayoutPage,
  useUpdateStore,
} from '../../../api/stores';
import { Form, useAppForm } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { AboutFields, AreaFields } from '../../../components/store/StoreFields';
import { Button, ProgressBar, Stack, Text } from '../../../components/ui';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { PayoutStep } from './PayoutStep';

const [ABOUT, AREA, PAYOUTS] = [0, 1, 2];
const HEADINGS = ['Name your store', 'Where do families pick up?', 'Get paid'];

export function WizardSteps({ store, home }) {
  const create = useCreateStore();
  const update = useUpdateStore();
  const payoutPage = useOpenPayoutPage();
  // The step is part of the draft, so the wizard reopens where it was left.
  const form = useAppForm({
    rules: 'CreateStoreDto',
    draftKey: 'store-wizard',
    defaultValues: {
      step: store ? PAYOUTS : ABOUT,
      name: store?.name ?? '',
      bio: store?.bio ?? '',
      address: store?.address ?? '',
      lat: (store ?? home).lat,
      lng: (store ?? home).lng,
    },
  });
  const step = useWatch({ control: form.control, name: 'step' });
  const goTo = (next) => form.setValue('step', next);
  useHardwareBack(step > ABOUT && (() => goTo(step - 1)));

  const saveStore = form.submit(async ({ name, bio, address, lat, lng }) => {
    const fields = { name, bio, address, lat, lng };
    await (store
      ? update.mutateAsync({ id: store.id, ...fields })
      : create.mutateAsync(fields));
    goTo(PAYOUTS);
  });

  const mainAction = [
    { label: 'Continue', onPress: () => form.handleSubmit(() => goTo(AREA))() },
    { label: 'Continue', onPress: saveStore, needsNetwork: true },
    {
      label: 'Set up payouts',
      icon: 'open-outline',
      onPress: () => payoutPage.mutateAsync(store.id),
      needsNetwork: true,
    },
  ][step];

  return (
    <Screen
      title="Open your store"
      footer={
        <Stack row>
          {step > ABOUT && (
            <Button
              variant="secondary"
              label="Previous"
              onPress={() => goTo(step - 1)}
            />
          )}
          <Button grow {...mainAction} />
        </Stack>
      }
    >
      <Stack gap={2}>
        <ProgressBar label="Store setup" value={(step + 1) / HEADINGS.length} />
        <Text variant="overline" color="quiet">
          Step {step + 1} of {HEADINGS.length}
        </Text>
        <Text variant="detail">{HEADINGS[step]}</Text>
      </Stack>
      <Form form={form}>
        {step === ABOUT && <AboutFields />}
        {step === AREA && <AreaFields />}
        {step === PAYOUTS && store && <PayoutStep store={store} />}
      </Form>
    </Screen>
  );
}
