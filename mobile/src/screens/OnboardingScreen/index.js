import { signOut } from '../../api/auth';
import { Screen } from '../../components/layout';
import {
  ProfileForm,
  useProfileForm,
} from '../../components/profile/ProfileForm';
import { Button, IconButton } from '../../components/ui';

export default function OnboardingScreen() {
  const { form, save } = useProfileForm();
  return (
    <Screen
      large
      title="Welcome"
      subtitle="Tell other parents who you are."
      actions={
        <IconButton
          variant="outlined"
          icon="log-out-outline"
          label="Sign out"
          onPress={signOut}
        />
      }
      footer={<Button label="Find gear" needsNetwork onPress={save} />}
    >
      <ProfileForm form={form} />
    </Screen>
  );
}
