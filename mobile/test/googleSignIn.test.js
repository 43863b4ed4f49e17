import { createHash } from 'node:crypto';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { signInWithGoogle } from '../src/api/auth';
import { queryClient } from '../src/api/queryClient';
import { useGoogleSignIn } from '../src/hooks/useGoogleSignIn';

jest.mock('../src/api/auth');

const issuer = 'https://issuer.test';
const google = {
  issuer,
  iosClientId: 'ios-client',
  androidClientId: 'android-client',
};
const ANSWERS = {
  [`${issuer}/.well-known/openid-configuration`]: {
    authorization_endpoint: `${issuer}/authorize`,
    token_endpoint: `${issuer}/token`,
  },
  [`${issuer}/token`]: { access_token: 'access', id_token: 'the-id-token' },
};

const fieldsOf = (query) => Object.fromEntries(new URLSearchParams(query));
const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = jest.fn(async (url) => ({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => ANSWERS[url],
  }));
});
afterAll(() => queryClient.clear());

/** Signs in through a browser that comes back with `reply(what was asked)`. */
async function signIn(reply) {
  let asked;
  openAuthSessionAsync.mockImplementation(async (url) => {
    asked = fieldsOf(url.split('?')[1]);
    return {
      type: 'success',
      url: `${asked.redirect_uri}?${new URLSearchParams(reply(asked))}`,
    };
  });
  const { result } = renderHook(() => useGoogleSignIn(google), { wrapper });
  await waitFor(() => expect(result.current.isPreparing).toBe(false));
  await act(() => result.current.signIn());
  return asked;
}

test('a phone trades its code for an ID token with PKCE and passes the nonce on', async () => {
  const asked = await signIn(({ state }) => ({ state, code: 'the-code' }));
  expect(asked).toMatchObject({
    client_id: `${Platform.OS}-client`,
    response_type: 'code',
    redirect_uri: 'com.babygear.app:/oauthredirect',
  });
  const exchange = fieldsOf(fetch.mock.lastCall[1].body);
  expect(exchange.code).toBe('the-code');
  expect(
    createHash('sha256').update(exchange.code_verifier).digest('base64url'),
  ).toBe(asked.code_challenge);
  expect(signInWithGoogle).toHaveBeenCalledWith({
    idToken: 'the-id-token',
    nonce: asked.nonce,
  });
});

test('saying no to Google is not an error', async () => {
  await signIn(({ state }) => ({ state, error: 'access_denied' }));
  expect(signInWithGoogle).not.toHaveBeenCalled();
});

test('an answer to another request is refused', async () => {
  await expect(
    signIn(() => ({ state: 'other', code: 'the-code' })),
  ).rejects.toThrow('Google did not sign you in');
  expect(signInWithGoogle).not.toHaveBeenCalled();
});
