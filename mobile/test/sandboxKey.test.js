/**
 * @backend empty
 * @sandboxKey K7QM-2XDP-9WHT
 */
import { act, screen } from '@testing-library/react-native';
import { signOut } from '../src/api/auth';
import { queryClient } from '../src/api/queryClient';
import { vault } from '../src/services/vault';
import { useSession } from '../src/state/session';
import { fill, gone, launchApp, see, tap } from './support/phone';

afterEach(() => vault.remove('sandbox-key'));

test('a wrong key is refused beside the field, and stays there to be corrected', async () => {
  await launchApp();
  await tap('Unlock');
  await see('Enter the key.');

  await fill('Sandbox key', 'K7QM-2XDP-9WHX');
  await tap('Unlock');
  await see('That is not this sandbox’s key.');
  await act(() => queryClient.refetchQueries());

  expect(screen.getByDisplayValue('K7QM-2XDP-9WHX')).toBeTruthy();
  expect(await vault.read('sandbox-key')).toBeNull();
});

test('the key is asked for once, however it is typed', async () => {
  await launchApp();
  await fill('Sandbox key', ' k7qm — 2xdp\u00a09wht ');
  await tap('Unlock');
  await tap(/^New account/);
  await fill('Account name', 'Ana');
  await tap('Continue');
  await gone('Demo accounts');
  expect(useSession.getState().token).not.toBeNull();

  await act(signOut);
  await see('New account');
});

test('a kept key that the sandbox no longer takes is asked for again', async () => {
  await vault.write('sandbox-key', 'AAAA-BBBB-CCCC');
  await launchApp();
  await fill('Sandbox key', 'K7QM2XDP9WHT');
  await tap('Unlock');
  await see('New account');
});
