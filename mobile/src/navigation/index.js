import { useEffect } from 'react';
import { useMe } from '../api/me';
import { QueryBoundary } from '../components/layout/QueryBoundary';
import { Screen } from '../components/layout/Screen';
import { getRole } from '../state/role';
import { useUserId } from '../state/session';
import { lazyScreen, preloadScreen } from './lazyScreen';
import { tabs } from './registry';
import { SignedInApp } from './SignedInApp';
import { tabSets } from './tabSets';

const SignIn = lazyScreen({
  name: 'SignIn',
  load: () => import('../screens/SignInScreen'),
});
const Onboarding = lazyScreen({
  name: 'Onboarding',
  load: () => import('../screens/OnboardingScreen'),
});

function preloadFirstTab() {
  const [first] = tabSets[getRole()];
  preloadScreen(tabs.find(({ name }) => name === first));
}

function Account() {
  useEffect(preloadFirstTab, []);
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
