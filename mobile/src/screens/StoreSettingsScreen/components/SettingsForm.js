import { useState } from 'react';
import { useUpdateStore } from '../../../api/stores';
import { RangesField } from '../../../components/calendar/RangesField';
import {
  ChoiceField,
  Form,
  StepperField,
  TextField,
  useAppForm,
} from '../../../components/form';
import { Screen, useGoBack } from '../../../components/layout';
import { AboutFields, AreaFields } from '../../../components/store/StoreFields';
import { Button, Text, toast } from '../../../components/ui';
import { changedFields } from '../../../utils/changedFields';
import { todayIn } from '../../../utils/days';
import { plural } from '../../../utils/text';
import { StoreActions } from './StoreActions';

const FULL_HOURS = Array.from(
  { length: 16 },
  (_, index) => `${String(index + 6).padStart(2, '0')}:00`,
);

const timeOptions = (current) =>
  [...new Set([...FULL_HOURS, current])]
    .sort()
    .map((value) => ({ value, label: value }));

const settingsOf = (store) => ({
  name: store.name,
  bio: store.bio,
  depositPolicy: store.depositPolicy,
  lat: store.lat,
  lng: store.lng,
  address: store.address,
  handoverTime: store.handoverTime,
  noticeDays: store.noticeDays,
  deliveryRadiusKm: store.deliveryRadiusKm,
  away: store.away.filter(({ end }) => end >= todayIn(store.timeZone)),
});

export function SettingsForm({ store }) {
  const goBack = useGoBack();
  const update = useUpdateStore();
  const [before] = useState(() => settingsOf(store));
  const form = useAppForm({
    rules: 'CreateStoreDto',
    draftKey: 'store-settings',
    defaultValues: before,
  });

  const save = form.submit(async (values) => {
    const changes = changedFields(values, before);
    const moved = 'lat' in changes || 'lng' in changes;
    await update.mutateAsync({
      id: store.id,
      ...changes,
      ...(moved && { lat: values.lat, lng: values.lng }),
    });
    toast.success('Store saved.');
    goBack();
  });

  return (
    <Screen
      title="Store settings"
      footer={<Button label="Save" needsNetwork onPress={save} />}
    >
      <StoreActions store={store} />
      <Form form={form}>
        <Text variant="section">Handovers</Text>
        <RangesField
          name="away"
          label="Away dates"
          addLabel="Add away dates"
          hint="No rental starts or ends on these days. One can still run across them."
          timeZone={store.timeZone}
        />
        <ChoiceField
          name="handoverTime"
          label="Handover time"
          icon="time-outline"
          hint="When a rental starts on its first day."
          options={timeOptions(store.handoverTime)}
        />
        <StepperField
          name="noticeDays"
          label="Notice"
          hint="How long before the first day a family has to ask."
          format={(days) =>
            days === 0 ? 'Same day is fine' : plural(days, 'day')
          }
        />
        <StepperField
          name="deliveryRadiusKm"
          label="Delivery radius"
          hint="For the items that you offer to deliver."
          format={(km) => `${km} km`}
        />

        <Text variant="section">Store page</Text>
        <AboutFields />
        <TextField
          name="depositPolicy"
          label="Deposit policy"
          hint="Optional. Say when you would claim from a deposit."
          placeholder="Only for real damage or missing parts."
          multiline
        />

        <Text variant="section">Area</Text>
        <AreaFields />
      </Form>
    </Screen>
  );
}
