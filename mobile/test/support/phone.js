import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../../App';
import { queryClient } from '../../src/api/queryClient';
import { endSession, startSession } from '../../src/state/session';

// A screen's first use compiles its code.
configure({ asyncUtilTimeout: 60_000 });

afterEach(async () => {
  await endSession();
  queryClient.clear();
});

/** Renders the whole app, signed in as one of `market`'s callers if one is given. */
export async function launchApp(caller) {
  if (caller) await startSession(caller);
  render(<App />);
}

export async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function fill(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}
