import { useMe, useUpdateMe } from '../../api/me';
import { uploadPhoto } from '../../api/media';
import { heldUri } from '../../services/heldPhotos';
import { Form, TextField, useAppForm } from '../form';
import { CityField } from '../form/CityField';
import { AvatarField } from './AvatarField';

/** The profile's form and its save action, for onboarding and for later edits. */
export function useProfileForm({ onSaved } = {}) {
  const { displayName, home, photoUrl } = useMe().data;
  const update = useUpdateMe();
  const form = useAppForm({
    rules: 'UpdateMeDto',
    draftKey: 'profile',
    defaultValues: { displayName, home, photo: photoUrl && { url: photoUrl } },
  });

  const save = form.submit(async ({ photo, ...changes }) => {
    if (!photo?.url)
      changes.photoUrl = photo && (await uploadPhoto(heldUri(photo)));
    await update.mutateAsync(changes);
    onSaved?.();
  });

  return { form, save };
}

export function ProfileForm({ form }) {
  return (
    <Form form={form}>
      <AvatarField name="photo" />
      <TextField
        name="displayName"
        label="Your name"
        hint="Other parents see this name."
        rules={{ required: 'Enter your name.' }}
        autoCapitalize="words"
        autoComplete="name"
      />
      <CityField
        name="home"
        label="Your city"
        hint="Search starts here. You can look elsewhere at any time."
        rules={{ required: 'Choose your city.' }}
      />
    </Form>
  );
}
