import { fireEvent, render, screen } from '@testing-library/react-native';
import { ApiError } from '../src/api/ApiError';
import { CrashBoundary } from '../src/components/layout/CrashBoundary';
import { Text } from '../src/components/ui';
import { reportCrash, startCrashReports } from '../src/services/crashReports';

jest.mock('../src/config', () => ({
  ...jest.requireActual('../src/config'),
  bugsnagKey: 'a'.repeat(32),
}));

jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem() {} }));

// The real notifier builds each report, and this takes the place of its delivery.
let mockDeliver;
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendSession() {},
  sendEvent: (payload) => mockDeliver(payload),
}));

function nextReport() {
  const { event: serialize } = require('@bugsnag/core/lib/json-payload');
  const { redactedKeys } = require('@bugsnag/expo')._client._config;
  return new Promise((resolve) => {
    mockDeliver = (payload) => resolve(serialize(payload, redactedKeys));
  });
}

beforeAll(() => {
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
  startCrashReports();
});

test.each([
  [
    'an answer from the server',
    new ApiError('Refused.', {
      status: 409,
      problem: { address: 'Example Street 1' },
    }),
  ],
  ['a thrown value that is no error', { text: 'Meet me at Example Street 1' }],
])('a report holds nothing from logs or from %s', async (_, thrown) => {
  console.warn('Bearer secret-token');
  const report = nextReport();
  reportCrash(thrown);
  expect(await report).toContain('stacktrace');
  expect(await report).not.toMatch(/Example Street|secret-token/);
});

test('a screen that crashes is reported and can be tried again', async () => {
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken screen');
    return <Text>Working</Text>;
  }
  const report = nextReport();
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(await report).toContain('Broken screen');

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});
