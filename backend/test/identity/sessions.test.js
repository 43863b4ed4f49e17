import { JwtService } from '@nestjs/jwt';
import { SessionGuard } from '../../src/auth/session.guard';
import { Reflector } from '@nestjs/core';
import { Limits } from '../../src/rules/limits';
import { Caller, ok } from '../support/caller';
import { openSocket } from '../support/socket';
import { useServer } from '../support/test-server';

const server = useServer();
const LISBON = {
  name: 'Lisbon',
  region: 'Lisbon',
  country: 'PT',
  lat: 38.72,
  lng: -9.14,
};

const statusWith = async (token) =>
  (await new Caller(server, { token }).get('/me')).status;
const signInAs = (name) => ok(server.nobody.post('/sandbox/sign-in', { name }));

afterEach(() => jest.restoreAllMocks());

describe('sessions', () => {
  test('the same name is the same account, whatever its case and spaces', async () => {
    const first = await signInAs('Zoë Berg');
    const again = await signInAs('  zoë   BERG ');
    expect([first.isNew, again.isNew]).toEqual([true, false]);
    expect(again.user).toEqual(first.user);
    expect(first.user).toMatchObject({
      displayName: 'Zoë Berg',
      onboarded: false,
      storeId: null,
    });
  });

  test('first sign-ins at the same moment make one account', async () => {
    const answers = await Promise.all([1, 2, 3, 4].map(() => signInAs('Twin')));
    expect(new Set(answers.map(({ user }) => user.id)).size).toBe(1);
    expect(answers.filter(({ isNew }) => isNew)).toHaveLength(1);
  });

  test('a route needs a token that this server signed', async () => {
    const { token } = await server.signIn();
    const claims = new JwtService().decode(token);
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${token.split('.')[1]}.`;
    const foreign = new JwtService({ secret: 'another server' }).sign(claims);

    expect(await statusWith(token)).toBe(200);
    for (const bad of [undefined, 'nonsense', unsigned, foreign]) {
      expect(await statusWith(bad)).toBe(401);
    }
    const { body, headers } = await server.nobody.get('/me');
    expect(body.code).toBe('unauthorised');
    expect(headers['www-authenticate']).toBe('Bearer');
  });

  test('a public route ignores a bad token', async () => {
    const config = await ok(
      new Caller(server, { token: 'stale' }).get('/config'),
    );
    expect(config).toEqual({ mode: 'sandbox', google: null });
  });

  test('a route that states no rule is refused', async () => {
    const guard = new SessionGuard(new Reflector());
    await expect(
      guard.canActivate({ getHandler: () => () => {} }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('signing out ends this session and its socket, and no other', async () => {
    const [phone, tablet] = [
      await server.signIn('Ida'),
      await server.signIn('Ida'),
    ];
    const [phoneSocket, tabletSocket] = [
      await openSocket(server, phone),
      await openSocket(server, tablet),
    ];

    await phone.post('/auth/sign-out').expect(204);

    expect(await statusWith(phone.token)).toBe(401);
    expect(await phoneSocket.next('error')).toMatchObject({ status: 401 });
    expect(await phoneSocket.closed).toBe(4401);
    expect(await statusWith(tablet.token)).toBe(200);
    expect(tabletSocket.frames).toEqual([]);
    await tabletSocket.close();
  });

  test("a session expires in real time, not on the marketplace's clock", async () => {
    const parent = await server.signIn();
    await server.passHours(24 * (Limits.sessionDays + 1));
    expect(await statusWith(parent.token)).toBe(200);

    const later = Date.now() + (Limits.sessionDays + 1) * 86_400_000;
    jest.spyOn(Date, 'now').mockReturnValue(later);
    expect(await statusWith(parent.token)).toBe(401);
  });

  test('a known session costs no query', async () => {
    const parent = await server.signIn();
    await ok(parent.get('/config'));
    const queries = jest.spyOn(server.db, 'rows');
    await ok(parent.get('/config'));
    expect(
      queries.mock.calls.filter(([{ text }]) => text.includes('sessions')),
    ).toEqual([]);
  });

  test('Google sign-in is refused while no client id is set', async () => {
    const { status, body } = await server.nobody.post('/auth/google', {
      idToken: 'a.b.c',
    });
    expect([status, body.detail]).toEqual([
      401,
      expect.stringContaining('not set up'),
    ]);
  });
});

describe('the profile', () => {
  test('a home completes onboarding, and absent fields stay as they are', async () => {
    const parent = await server.signIn();
    const photoUrl = await server.upload(parent);
    await ok(
      parent.patch('/me', { displayName: ' Ana ', home: LISBON, photoUrl }),
    );

    expect(await ok(parent.patch('/me', { pushEnabled: false }))).toEqual({
      id: parent.id,
      displayName: 'Ana',
      photoUrl,
      city: 'Lisbon',
      home: LISBON,
      pushEnabled: false,
      onboarded: true,
      storeId: null,
      createdAt: parent.user.createdAt,
    });
    expect(
      (await ok(parent.patch('/me', { photoUrl: null }))).photoUrl,
    ).toBeNull();
  });

  test('bad fields are named, and nothing is saved', async () => {
    const parent = await server.signIn();
    const { body } = await parent
      .patch('/me', {
        displayName: ' ',
        pushEnabled: false,
        home: { ...LISBON, lat: 91, country: 'Portugal' },
      })
      .expect(400);
    expect(Object.keys(body.errors).sort()).toEqual([
      'displayName',
      'home.country',
      'home.lat',
    ]);
    expect(await ok(parent.get('/me'))).toEqual(parent.user);
  });

  test("the photo must be one's own public upload", async () => {
    const parent = await server.signIn();
    const refused = [
      await server.upload(await server.signIn()),
      await server.upload(parent, 'private'),
      'https://example.com/me.jpg',
    ];
    for (const photoUrl of refused) {
      const { body } = await parent.patch('/me', { photoUrl }).expect(400);
      expect(body.errors).toHaveProperty('photoUrl');
    }
  });
});

test('a restart keeps sessions, photos and the clock', async () => {
  const parent = await server.signIn();
  const photoUrl = await server.upload(parent);
  await server.passHours(5);
  const now = await server.now();

  await server.restart();

  expect(await statusWith(parent.token)).toBe(200);
  await server.nobody.get(photoUrl).expect(200);
  expect(await ok(server.nobody.get('/sandbox/clock'))).toEqual({ now });
});
