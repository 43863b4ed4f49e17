/** @backend empty */
import { screen } from '@testing-library/react-native';
import { fill, launchApp, onboard, tap } from './support/phone';

test('the engine lacks what a phone lacks', () => {
  expect([
    Intl.PluralRules,
    Intl.RelativeTimeFormat,
    globalThis.crypto,
  ]).toEqual([undefined, undefined, undefined]);
});

test('a new account signs in and is asked who it is', async () => {
  await launchApp();

  await tap(/^New account/);
  await fill('Account name', 'Nora');
  await tap('Continue');

  expect(await screen.findByDisplayValue('Nora')).toBeOnTheScreen();
  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

test('a returning parent lands on the search and can open their profile', async () => {
  await launchApp(await onboard(await market.signIn('Jonas')));

  expect(await screen.findByText(/No gear here yet/)).toBeOnTheScreen();
  await tap('Profile', 'tab');

  expect(await screen.findByText('Jonas')).toBeOnTheScreen();
});
