import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { GoogleTokens } from '../../src/auth/google-tokens';
import { Caller, ok } from '../support/caller';
import { IOS_CLIENT, LocalGoogle, WEB_CLIENT } from '../support/google';
import { useServer } from '../support/test-server';

const google = new LocalGoogle();
const server = useServer(async () => (await google.start()).settings);
afterAll(() => google.stop());
afterEach(() => jest.restoreAllMocks());

const signIn = (idToken, nonce) =>
  server.nobody.post('/auth/google', { idToken, nonce });
const secondsFromNow = (seconds) => Math.floor(Date.now() / 1000) + seconds;

function passRealMinutes(minutes) {
  const later = Date.now() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(later);
}

async function expectRefused(idToken, nonce) {
  const { status, body } = await signIn(idToken, nonce);
  expect([status, body.code]).toEqual([401, 'invalid_google_token']);
}

test('the app learns the issuer and client ids', async () => {
  expect((await ok(server.nobody.get('/config'))).google).toEqual({
    issuer: google.issuer,
    webClientId: WEB_CLIENT,
    iosClientId: IOS_CLIENT,
  });
});

test('the first sign-in makes an account, and later ones find it from any client', async () => {
  const first = await ok(signIn(await google.idToken({ sub: '42' })));
  const again = await ok(
    signIn(await google.idToken({ sub: '42', aud: IOS_CLIENT, name: 'Other' })),
  );

  expect([first.isNew, again.isNew]).toEqual([true, false]);
  expect(await ok(new Caller(server, again).get('/me'))).toEqual(first.user);
  expect(first.user).toMatchObject({
    displayName: 'Ana Silva',
    onboarded: false,
  });
  expect(first.user).not.toHaveProperty('googleSub');
  expect((await server.signIn('42')).id).not.toBe(first.user.id);
});

test('a missing or very long name still makes a valid profile', async () => {
  const nameless = await ok(
    signIn(await google.idToken({ sub: '43', name: undefined })),
  );
  const long = await ok(
    signIn(await google.idToken({ sub: '44', name: '🐣'.repeat(99) })),
  );
  expect(nameless.user.displayName).toBe('Parent');
  expect(long.user.displayName).toBe('🐣'.repeat(60));
});

test('the issuer may be written without its scheme', async () => {
  const iss = new URL(google.issuer).host;
  await signIn(await google.idToken({ iss })).expect(200);
});

test.each([
  ['for another app', { aud: 'someone-else.test' }],
  ['from another issuer', { iss: 'https://accounts.example.com' }],
  ['that has expired', { exp: secondsFromNow(-120) }],
  ['that never expires', { exp: undefined }],
  ['without a subject', { sub: undefined }],
])('a token %s is refused', async (_, claims) => {
  await expectRefused(await google.idToken(claims));
});

test('only an RS256 signature by a published key counts', async () => {
  const claims = decodeJwt(await google.idToken());
  const signed = (alg, kid, key) =>
    new SignJWT(claims).setProtectedHeader({ alg, kid }).sign(key);
  const { privateKey } = await generateKeyPair('RS256');

  await expectRefused('not a token');
  await expectRefused(new UnsecuredJWT(claims).encode());
  await expectRefused(await signed('HS256', google.keyId, new Uint8Array(32)));
  await expectRefused(await signed('RS256', google.keyId, privateKey));
  await expectRefused(await signed('RS256', 'unknown', privateKey));
  await expectRefused(await google.idToken({}, await google.addKey('ES256')));
});

test('the nonce must be the one in the token', async () => {
  const idToken = await google.idToken({ nonce: 'n-1' });
  await expectRefused(idToken, 'n-2');
  await expectRefused(idToken);
  await expectRefused(await google.idToken(), 'n-1');
  await signIn(idToken, 'n-1').expect(200);
});

test('a newly published key works without a restart', async () => {
  await signIn(await google.idToken()).expect(200);
  const idToken = await google.idToken({}, await google.addKey());
  passRealMinutes(1);
  await signIn(idToken).expect(200);
});

test('while the key server is away, kept keys work and otherwise the answer is 503', async () => {
  const idToken = await google.idToken();
  await signIn(idToken).expect(200);
  const justStarted = new GoogleTokens({ get: () => server.settings.google });
  await google.stop();

  await signIn(idToken).expect(200);
  await expect(justStarted.verify(idToken)).rejects.toMatchObject({
    status: 503,
  });
  passRealMinutes(30);
  const { body } = await signIn(idToken).expect(503);
  expect(body.code).toBe('google_unavailable');

  await google.listen();
  await signIn(idToken).expect(200);
  expect(await justStarted.verify(idToken)).toMatchObject({ sub: '1001' });
});
