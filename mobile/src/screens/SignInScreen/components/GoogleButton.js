import { Button, Text } from '../../../components/ui';
import { useGoogleSignIn } from '../../../hooks/useGoogleSignIn';
import { googleFlow } from '../../../services/googleFlow';

const look = { label: 'Continue with Google', icon: 'logo-google' };

function ReadyButton({ google }) {
  const { signIn, isPreparing } = useGoogleSignIn(google);
  return (
    <Button
      {...look}
      needsNetwork
      loading={isPreparing}
      disabled={isPreparing}
      onPress={signIn}
    />
  );
}

export function GoogleButton({ google }) {
  if (google && googleFlow.request(google).clientId)
    return <ReadyButton google={google} />;
  return (
    <>
      <Button {...look} variant="secondary" disabled />
      <Text variant="caption" color="quiet" align="center">
        Google sign-in is not set up on this server.
      </Text>
    </>
  );
}
