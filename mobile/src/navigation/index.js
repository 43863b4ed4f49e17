import { useMe } from '../api/me';
import { QueryBoundary } from '../components/layout/QueryBoundary';
import { Screen } from '../components/layout/Screen';
import { useUserId } from '../state/session';
import { lazyScreen } from './lazyScreen';
import { SignedInApp } from './SignedInApp';

const SignIn = lazyScreen({
  name: 'SignIn',
  load: () => import('../screens/SignInScreen'),
});
const Onboarding = lazyScreen({
  name: 'Onboarding',
  load: () => import('../screens/OnboardingScreen'),
});

function Account() {
  const me = useMe();
  if (me.data) return me.data.onboarded ? <SignedInApp /> : <Onboarding />;
  return (
    <Screen header={false}>
      <QueryBoundary query={me} skeleton={null} />
    </Screen>
  );
}

export function RootNavigation() {
  const userId = useUserId();
  return userId ? <Account key={userId} /> : <SignIn />;
}
