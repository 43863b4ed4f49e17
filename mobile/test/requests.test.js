/** @backend empty */
import { screen } from '@testing-library/react-native';
import { act } from 'react';
import { Role } from '../src/generated/enums';
import { setRole } from '../src/state/role';
import { launchApp, tap } from './support/phone';

const HOME = {
  name: 'Berlin',
  region: 'Berlin',
  country: 'DE',
  lat: 52.52,
  lng: 13.405,
};

test('a provider accepts a request and hands the gear over', async () => {
  const provider = await market.openStore();
  const { body: user } = await provider.patch('/me', {
    displayName: 'Jonas',
    home: HOME,
  });
  const family = await market.signIn();
  await market.book(
    family,
    await market.listItem(provider),
    await market.days(1, 3),
  );
  await launchApp({ token: provider.token, user });
  await screen.findByRole('tab', { name: /^Orders/ });
  await act(async () => setRole(Role.PROVIDER));
  await tap(/^Requests/, 'tab');

  await tap('Accept');
  await tap('Accept and charge');
  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();

  await tap(/^Orders/, 'tab');
  await tap(/Travel cot/);
  await tap('Mark handed over');
  await tap('Confirm handover');
  expect(
    await screen.findByRole('button', { name: 'Mark returned' }),
  ).toBeOnTheScreen();
  expect(await market.ledger(family)).toEqual({
    chargedCents: 1650,
    refundedCents: 0,
    heldCents: 2000,
  });
});
