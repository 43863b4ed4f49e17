import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { AdminService } from '../../src/admin/admin.service';
import { sql } from '../../src/common/database/sql';
import { PHOTO_STORAGE } from '../../src/media/storage/photo-storage';
import { OrderUpkeep } from '../../src/orders/order-upkeep';
import { PaymentGateway } from '../../src/payments/payment-gateway';
import { refusal, Scene } from '../orders/scene';
import { ok } from '../support/caller';
import { plainPhoto } from '../support/marketplace';
import { useServer } from '../support/test-server';
import { eventually } from './support/eventually';
import { Journeys } from './support/journeys';
import { PatientMarketplace } from './support/patient-marketplace';

const server = useServer({ GATEWAY_TIMEOUT_MS: '1000', LOG_LEVEL: 'silent' });
let market;
let journeys;

jest.setTimeout(180_000);

beforeEach(async () => {
  market = new PatientMarketplace(server.url);
  journeys = await Journeys.open(market);
});
afterEach(() => jest.restoreAllMocks());

/** Every other call is carried out, and none is answered. */
function hangGateway() {
  const gateway = server.service(PaymentGateway);
  let calls = 0;
  for (const method of PaymentGateway.methods) {
    const real = gateway[method].bind(gateway);
    jest.spyOn(gateway, method).mockImplementation(async (request) => {
      if (calls++ % 2 === 0) await real(request);
      await new Promise(() => {});
    });
  }
}

test('a gateway that hangs under load gives 503s, and its payments finish by themselves', async () => {
  const waiting = await Scene.requested(server);
  const leaving = await Scene.accepted(server);

  await journeys.during(async () => {
    for (let sent = 0; sent < 20; sent += 1)
      await once(market.requests, 'sent');
    hangGateway();
    const accepting = await waiting.try('provider', 'accept');
    const cancelling = await leaving.try('family', 'cancel');
    const health = await server.nobody.get('/health');
    jest.restoreAllMocks();

    expect(refusal(accepting)).toEqual([503, 'gateway_unavailable']);
    expect(cancelling.body).toMatchObject({
      status: 'cancelled',
      money: { settling: true },
    });
    expect(health.status).toBe(200);
  });

  await eventually(async () => {
    expect((await waiting.seenBy('family')).status).toBe('accepted');
    expect(await waiting.card()).toEqual([1650, 0, 2000]);
    expect(await leaving.card()).toEqual([1650, 1650, 0]);
  });
  await journeys.verify();
  expect(await server.service(AdminService).run('reconcile')).toMatchObject({
    inProgress: 0,
    differences: [],
  });
});

test('a gateway that stays down is asked less and less often, and the refund still arrives', async () => {
  const scene = await Scene.accepted(server);
  const upkeep = server.service(OrderUpkeep);
  const refund = jest
    .spyOn(server.service(PaymentGateway), 'refund')
    .mockRejectedValue(new Error('Down'));
  const { id } = await ok(scene.try('family', 'cancel'));

  for (const seconds of [2, 4, 8, 16, 30, 30]) {
    const before = new Date();
    await upkeep.retryPaymentsNow();
    const { retryAt } = await server.db.prisma.order.findUnique({
      where: { id },
    });
    // The background sweep may have had a turn too, which only lengthens the wait.
    expect(retryAt - before).toBeGreaterThanOrEqual(seconds * 1000 - 1);
    expect(retryAt - new Date()).toBeLessThanOrEqual(30_001);
  }

  refund.mockRestore();
  await upkeep.retryPaymentsNow();
  expect(await scene.card()).toEqual([1650, 1650, 0]);
});

test('a full photo disk refuses uploads only, and keeps no half-written file', async () => {
  const { provider, photos } = journeys;
  const photo = await plainPhoto();
  const storage = server.service(PHOTO_STORAGE);
  const write = storage.write.bind(storage);
  jest.spyOn(storage, 'write').mockImplementation(async (name, bytes) => {
    await write(name, bytes.subarray(0, 100));
    throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
  });

  const answers = await journeys.during(() =>
    Promise.all(
      Array.from({ length: 8 }, () =>
        provider.request('post', '/media').attach('file', photo, 'a.jpg'),
      ),
    ),
  );
  expect(answers.map(refusal)).toEqual(
    Array(8).fill([503, 'storage_unavailable']),
  );
  await ok(provider.get(photos[0]));

  jest.restoreAllMocks();
  await ok(provider.get(await server.upload(provider)));
  await journeys.verify();
  const { count } = await server.db.one(sql`SELECT count(*) FROM media`);
  const files = await readdir(path.join(server.dataDir, 'photos'), {
    recursive: true,
  });
  expect(files.filter((name) => name.endsWith('.jpg'))).toHaveLength(2 * count);
});
