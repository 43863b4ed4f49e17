import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../App';
import { queryClient } from '../../src/api/queryClient';
import { vault } from '../../src/services/vault';
import { endSession } from '../../src/state/session';

// A screen's first use compiles its code.
configure({ asyncUtilTimeout: 60_000 });

afterEach(async () => {
  await endSession();
  queryClient.clear();
});

/** Renders the whole app, signed in as one of `market`'s callers if one is given. */
export async function launchApp(caller) {
  if (caller)
    await vault.write(
      'session',
      JSON.stringify({ token: caller.token, userId: caller.user.id }),
    );
  render(<App />);
}

export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function fill(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Gives one of `market`'s callers a home in Berlin, so that the app opens past onboarding. */
export async function onboard(caller) {
  const home = {
    name: 'Berlin',
    region: 'Berlin',
    country: 'DE',
    lat: 52.52,
    lng: 13.405,
  };
  const { displayName } = caller.user;
  await caller.patch('/me', { displayName, home }).expect(200);
  return caller;
}
