import { Limits } from '../../../generated/limits';
import { Form, PhotosField, settlePhotos, useAppForm } from '../../form';
import { Button, Sheet, Text } from '../../ui';

export function EvidenceField({ label = 'Photos (optional)', ...props }) {
  return (
    <PhotosField
      name="photos"
      label={label}
      max={Limits.evidencePhotos}
      isPrivate
      {...props}
    />
  );
}

async function withUploadedPhotos(values) {
  if (!values.photos) return values;
  const { urls, failed } = await settlePhotos(values.photos, {
    isPrivate: true,
  });
  if (failed.length > 0)
    throw new Error('A photo did not upload. Try again, or remove it.');
  return { ...values, photos: urls };
}

/** An action's form. What was typed is kept until it has been sent. */
export function FormSheet({
  order,
  action,
  send,
  onClose,
  title,
  intro,
  rules,
  defaultValues,
  submit,
  children,
}) {
  const form = useAppForm({
    rules,
    defaultValues,
    draftKey: `order:${order.id}:${action}`,
  });
  const onPress = form.submit(async (values) =>
    send(await withUploadedPhotos(values)),
  );
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button needsNetwork onPress={onPress} {...submit} />}
    >
      <Text color="quiet">{intro}</Text>
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
