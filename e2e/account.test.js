import { OAuth2Server } from 'oauth2-mock-server';
import { ok } from '../backend/test/support/caller';
import { useMarketplace } from './support';

const CLIENT_ID = 'web-client';
const google = new OAuth2Server();

const market = useMarketplace(async () => {
  await google.issuer.keys.generate('RS256');
  await google.start(0, '127.0.0.1');
  return {
    env: { GOOGLE_ISSUER: google.issuer.url, GOOGLE_WEB_CLIENT_ID: CLIENT_ID },
  };
});
afterAll(() => google.stop());

/** The mock server knows only the code flow, so its authorize page is answered here, with a token that it signs. */
function consentAs(app, claims) {
  return app.page
    .context()
    .route(`${google.issuer.url}/authorize*`, async (route) => {
      const asked = Object.fromEntries(
        new URL(route.request().url()).searchParams,
      );
      const idToken = await google.issuer.buildToken({
        scopesOrTransform: (_, payload) =>
          Object.assign(payload, {
            aud: asked.client_id,
            nonce: asked.nonce,
            ...claims,
          }),
      });
      const answer = new URLSearchParams({
        [asked.response_type]: idToken,
        state: asked.state,
      });
      await route.fulfill({
        status: 302,
        headers: { location: `${asked.redirect_uri}#${answer}` },
      });
    });
}

const savedValues = (app) =>
  app.page.evaluate(() => JSON.stringify({ ...window.localStorage }));
const waitUntilSaved = (app, text) =>
  app.page.waitForFunction(
    (wanted) => JSON.stringify({ ...window.localStorage }).includes(wanted),
    text,
  );

async function signInAs(app, name) {
  await app.tap(/^New account/);
  await app.fill('Account name', name);
  await app.tap('Continue');
}

async function signOut(app) {
  await app.tap('Sign out');
  await app.see('Sign out?');
  await app.tap('Sign out');
  await app.see('Continue with Google');
}

test('a first Google sign-in leads through onboarding, and the next one straight home', async () => {
  const app = await market.openApp();
  await consentAs(app, { sub: 'google-1', name: 'Greta' });
  await app.see('Continue with Google');
  await app.checkAccess();
  await app.tap('Continue with Google');

  await app.tap('Find gear');
  await app.see('Choose your city.');
  await app.checkAccess();
  await app.fill('Your name', 'Greta Lind');
  await app.tap('Add a photo');
  await app.choosePhotos(() => app.tap('Choose from library'));
  await app.tap(/^Your city/);
  await app.fill('City name', 'munich');
  await app.tap(/^Munich/);
  await app.tap('Find gear');
  await app.see('No gear here yet');

  await app.tap('Profile');
  await app.see('Greta Lind');
  await app.page.locator('img[src*="/media/"]').waitFor();
  await signOut(app);
  expect(await savedValues(app)).not.toMatch(/Greta|account:|token/);

  await app.tap('Continue with Google');
  await app.see('No gear here yet');
});

test('a Google token for another app is refused', async () => {
  const app = await market.openApp();
  await consentAs(app, { sub: 'google-2', aud: 'another-client' });
  await app.tap('Continue with Google');
  await app.see('We could not confirm this Google sign-in');
  expect(await savedValues(app)).not.toContain('session');
});

test('a refused session returns to sign-in, and the open link is followed afterwards', async () => {
  const app = await market.openApp({ name: 'Nora', path: 'notifications' });
  await app.see('Nothing new');
  await ok(app.caller.post('/auth/sign-out'));
  await app.see('Your session has ended');
  await signInAs(app, 'Nora');
  await app.see('Nothing new');
});

test('the role and the theme outlast a restart', async () => {
  const app = await market.openApp({ name: 'Theo', path: 'profile' });
  const headingColor = () =>
    app.page
      .getByRole('heading', { name: 'Profile' })
      .evaluate((node) => window.getComputedStyle(node).color);
  expect(await headingColor()).toBe('rgb(255, 255, 255)');
  await app.checkAccess();
  await app.tap('Provider');
  await app.tap('Light');
  await app.page.reload();

  expect(await headingColor()).toBe('rgb(17, 24, 39)');
  const tabs = await app.page
    .getByRole('tab')
    .evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
  expect(tabs).toEqual(['Requests', 'Orders', 'Listings', 'Chats', 'Profile']);
  await app.checkAccess();
});

test('a half-filled form survives leaving the app, and a wrong field says why', async () => {
  const app = await market.openApp({ name: 'Dana', path: 'profile/edit' });
  await app.fill('Your name', 'D'.repeat(61));
  await app.page.reload();
  await app.tap('Save');
  await app.see('Use at most 60 characters.');

  await app.fill('Your name', 'Dana Roth');
  await app.tap('Save');
  await app.see('Profile saved.');
  expect((await ok(app.caller.get('/me'))).displayName).toBe('Dana Roth');
  expect(await savedValues(app)).not.toContain('DDDD');
});

test('a banner opens its order, unless banners are switched off', async () => {
  const provider = await market.openStore({ lat: 48.85, lng: 2.35 });
  const item = await market.listItem(provider);
  const app = await market.openApp({ name: 'Bea', path: 'profile' });
  const connected = app.page.waitForRequest('**/me/push-token');
  const first = await market.book(app.caller, item, await market.days(5, 7));
  const second = await market.book(app.caller, item, await market.days(15, 17));
  await connected;

  await market.act(provider, first, 'accept');
  await app.page.getByRole('alert').getByRole('button').first().click();
  await app.page.waitForURL(`**/orders/${first.id}`);

  await app.tap('Back');
  const saved = app.page.waitForResponse(
    (answer) => answer.request().method() === 'PATCH',
  );
  await app.tap('Notification banners');
  await saved;
  const { unreadCount } = await ok(app.caller.get('/notifications'));
  await market.act(provider, second, 'accept');
  await app.control(`Notifications, ${unreadCount + 1} new`).waitFor();
  expect(await app.page.getByRole('alert').count()).toBe(0);

  await app.tap(/^Notifications, /);
  await app.see(`${unreadCount + 1} new`);
  await app.checkAccess();
  await app.tap('Back');
  await app.control('Notifications').waitFor();
});

test('an account is deleted only once it has no open order', async () => {
  const provider = await market.openStore({ lat: 48.85, lng: 2.35 });
  const app = await market.openApp({ name: 'Dario', path: 'profile' });
  const order = await market.book(
    app.caller,
    await market.listItem(provider),
    await market.days(5, 7),
  );
  await app.tap('Delete account');
  await app.tap('Delete for good');
  await app.see('Your account cannot be deleted yet');

  await market.act(app.caller, order, 'cancel');
  await app.tap('Delete account');
  await app.tap('Delete for good');
  await app.see('Your account has been deleted.');
  await app.see('Continue with Google');
  expect((await app.caller.get('/me')).status).toBe(401);
  expect(await savedValues(app)).not.toContain('account:');
});

test('a cold start with no network shows what was saved and stays signed in', async () => {
  const app = await market.openApp({ name: 'Olga', path: 'profile' });
  await waitUntilSaved(app, 'completedRentals');

  // A phone has the app's code at hand; only the server is out of reach.
  await app.page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await app.page.addInitScript(() =>
    Object.defineProperty(window.navigator, 'onLine', { value: false }),
  );
  await app.page.reload();
  await app.see('You are offline');
  await app.see('Olga');
  await app.see('saved by renting');
  expect(await app.control('Delete account').isDisabled()).toBe(true);
});

test('a save that gets no answer times out and can be retried', async () => {
  const app = await market.openApp({ name: 'Tim', path: 'profile/edit' });
  let isStalled = true;
  await app.page.route(`${market.url}/me`, (route) =>
    isStalled && route.request().method() === 'PATCH'
      ? undefined
      : route.continue(),
  );
  await app.fill('Your name', 'Timo');
  await app.tap('Save');
  await app.see('The server took too long to answer.');

  isStalled = false;
  await app.tap('Retry');
  await app.see('Profile saved.');
  expect((await ok(app.caller.get('/me'))).displayName).toBe('Timo');
});

test('the sandbox panel moves the clock and shows the card', async () => {
  const provider = await market.openStore({ lat: 48.85, lng: 2.35 });
  const caller = await market.signIn('Sam');
  const order = await market.book(
    caller,
    await market.listItem(provider),
    await market.days(5, 7),
  );
  const app = await market.openApp({ as: caller, path: 'profile' });
  await app.tap(/^Sandbox/);
  await app.see('€16.50');
  await app.checkAccess();
  await app.tap('+3 days');
  await app.gone('€16.50');
  expect((await ok(caller.get(`/orders/${order.id}`))).status).toBe('expired');
});
