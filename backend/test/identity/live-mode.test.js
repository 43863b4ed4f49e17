import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { readSettings } from '../../src/common/settings';
import { PaymentGateway } from '../../src/payments/payment-gateway';
import { startServer } from '../../src/server';
import { Caller, ok } from '../support/caller';
import { LocalGoogle } from '../support/google';
import { createTestDatabase, onPostgres } from '../support/test-database';
import { useServer } from '../support/test-server';

const ADAPTER = `
  const methods = ${JSON.stringify(PaymentGateway.methods)};
  exports.createGateway = () => ({
    ...Object.fromEntries(methods.map((name) => [name, async () => ({})])),
    cards: async () => [{ token: 'outside', label: 'From the adapter' }],
  });`;

describe('settings', () => {
  test('live mode names everything that it lacks at once', () => {
    const read = () => readSettings({ MODE: 'live', SESSION_SECRET: 'short' });
    for (const name of [
      'DATABASE_URL',
      'PUBLIC_URL',
      'PAYMENT_GATEWAY',
      'SESSION_SECRET',
      'GOOGLE_WEB_CLIENT_ID',
    ]) {
      expect(read).toThrow(name);
    }
  });

  test('half a photo store is refused', () => {
    expect(() => readSettings({ S3_BUCKET: 'photos' })).toThrow(
      /S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
    );
  });
});

// Live mode needs a PostgreSQL server, so only that run has these tests.
if (onPostgres) {
  describe('a live server', () => {
    const google = new LocalGoogle();
    let folder;
    const server = useServer(async () => {
      folder = await mkdtemp(path.join(os.tmpdir(), 'gateway-'));
      await writeFile(path.join(folder, 'adapter.js'), ADAPTER);
      await writeFile(
        path.join(folder, 'partial.js'),
        'exports.createGateway = () => ({ cards() {} });',
      );
      return {
        MODE: 'live',
        PUBLIC_URL: 'https://gear.test',
        PAYMENT_GATEWAY: path.join(folder, 'adapter.js'),
        SESSION_SECRET: 's'.repeat(32),
        DEMO: undefined,
        ...(await google.start()).settings,
      };
    });
    afterAll(() =>
      Promise.all([google.stop(), rm(folder, { recursive: true })]),
    );

    const signIn = async () =>
      new Caller(
        server,
        await ok(
          server.nobody.post('/auth/google', {
            idToken: await google.idToken(),
          }),
        ),
      );

    test('starts empty, with rate limits that no setting turns off', async () => {
      expect(await server.db.prisma.user.count()).toBe(0);
      expect(server.settings.rateLimits).toBe(true);
      expect(
        (await ok(server.nobody.get('/config').set('Host', 'gear.test'))).mode,
      ).toBe('live');
    });

    test('signs in through Google and uses the outside gateway', async () => {
      const { results } = await ok((await signIn()).get('/payments/cards'));
      expect(results).toEqual([
        { token: 'outside', label: 'From the adapter' },
      ]);
    });

    test('has no sandbox routes', async () => {
      const parent = await signIn();
      const { paths } = await ok(parent.get('/openapi.json'));
      expect(
        Object.keys(paths).filter((route) => /sandbox/i.test(route)),
      ).toEqual([]);
      for (const route of [
        'sign-in',
        'clock',
        'ledger',
        'accounts',
        `payout/${parent.id}`,
      ]) {
        await parent.get(`/sandbox/${route}`).expect(404);
        await parent.post(`/sandbox/${route}`, { name: 'Ana' }).expect(404);
      }
    });

    test('refuses a gateway that lacks methods', async () => {
      const paymentGateway = path.join(folder, 'partial.js');
      await expect(
        startServer({ ...server.settings, paymentGateway, logLevel: 'silent' }),
      ).rejects.toThrow(/lacks authorise, hold/);
    });

    test('shares no database with a sandbox', async () => {
      const sandboxOn = (DATABASE_URL) =>
        startServer(
          readSettings({
            PORT: '0',
            DEMO: 'off',
            DATA_DIR: folder,
            DATABASE_URL,
          }),
        );
      await expect(sandboxOn(server.database.url)).rejects.toThrow(
        'belongs to live mode',
      );

      const other = await createTestDatabase();
      await (await sandboxOn(other.url)).close();
      await expect(
        startServer({ ...server.settings, databaseUrl: other.url }),
      ).rejects.toThrow('belongs to sandbox mode');
      await other.drop();
    });
  });
}
