import { useState } from 'react';
import { useBlockNewItem, useSaveItem } from '../../../api/items';
import { Form, useAppForm } from '../../../components/form';
import { Screen, useGoBack } from '../../../components/layout';
import { Button, Notice, toast } from '../../../components/ui';
import { StoreStatus } from '../../../generated/enums';
import { openTab } from '../../../navigation/navigationRef';
import { readDraft } from '../../../state/drafts';
import { saveWithPhotos } from '../../../state/unsentPhotos';
import { changedFields } from '../../../utils/changedFields';
import { toFormValues, toItemFields } from '../listingValues';
import { BasicFields } from './BasicFields';
import { MoreFields } from './MoreFields';
import { SafetyFields } from './SafetyFields';

export function ListingForm({ title, store, item }) {
  const goBack = useGoBack();
  const saveItem = useSaveItem();
  const blockDays = useBlockNewItem();
  const [before] = useState(() => toFormValues(item));
  const draftKey = `listing:${item?.id ?? 'new'}`;
  const form = useAppForm({
    rules: 'CreateItemDto',
    draftKey,
    defaultValues: before,
  });

  const [isResumed, setResumed] = useState(
    () => Object.keys(readDraft(draftKey) ?? {}).length > 0,
  );

  function discard() {
    form.reset(before);
    form.clearDraft();
    setResumed(false);
  }

  function requestFor(values, photoFields) {
    if (!item) return { ...toItemFields(values), ...photoFields };
    const keepsPhotos =
      item.pendingPhotos === 0 && !('photos' in changedFields(values, before));
    return {
      id: item.id,
      ...changedFields(toItemFields(values), toItemFields(before)),
      ...(!keepsPhotos && photoFields),
    };
  }

  function announce(saved) {
    if (saved.pendingPhotos > 0)
      toast.info('Saved as a draft, because a photo did not upload.');
    else if (item || store.status !== StoreStatus.ACTIVE)
      toast.success('Item saved.');
    else toast.success('Listed. Families nearby can find it now.');
  }

  // The item exists by now, so a failure here must not lead to saving it again.
  async function block(itemId, ranges) {
    try {
      await blockDays.mutateAsync({ itemId, ranges });
    } catch {
      toast.error('The item is saved, but its blocked dates are not.', {
        retry: () => block(itemId, ranges),
      });
    }
  }

  const save = form.submit(async (values) => {
    const saved = await saveWithPhotos(values.photos, (photoFields) =>
      saveItem.mutateAsync(requestFor(values, photoFields)),
    );
    announce(saved);
    if (item) return goBack();
    await block(saved.id, values.blockedDates);
    return openTab('Listings');
  });

  return (
    <Screen
      title={title}
      footer={<Button label="Save item" needsNetwork onPress={save} />}
    >
      {isResumed && (
        <Notice action={{ label: 'Discard changes', onPress: discard }}>
          Your unsaved changes from last time are still here.
        </Notice>
      )}
      <Form form={form}>
        <BasicFields currency={store.currency} />
        <MoreFields store={store} itemId={item?.id} />
        <SafetyFields timeZone={store.timeZone} />
      </Form>
    </Screen>
  );
}
