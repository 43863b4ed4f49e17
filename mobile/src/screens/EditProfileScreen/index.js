import { Screen, useGoBack } from '../../components/layout';
import {
  ProfileForm,
  useProfileForm,
} from '../../components/profile/ProfileForm';
import { Button, toast } from '../../components/ui';

export default function EditProfileScreen() {
  const goBack = useGoBack();
  const { form, save } = useProfileForm({
    onSaved() {
      toast.success('Profile saved.');
      goBack();
    },
  });
  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" needsNetwork onPress={save} />}
    >
      <ProfileForm form={form} />
    </Screen>
  );
}
