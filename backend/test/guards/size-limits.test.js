// Against a server process whose heap is capped, which would die of holding what it is sent.
import { once } from 'node:events';
import http from 'node:http';
import { Readable } from 'node:stream';
import { crc32, gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { startServerProcess } from '../../../scripts/lib/server-process';
import { Limits } from '../../src/rules/limits';
import { ok } from '../support/caller';
import { Marketplace } from '../support/marketplace';
import { openSocket } from '../support/socket';
import { createTestDatabase } from '../support/test-database';

const HEAP_CAP_MB = 192;
const AT_ONCE = 8;
const MEGABYTE = Buffer.alloc(1e6, 'a');
const FORM = 'multipart/form-data; boundary=x';
const FORM_START =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

let database;
let server;
let market;
let parent;

beforeAll(async () => {
  database = await createTestDatabase();
  server = await startServerProcess({
    env: {
      DATABASE_URL: database.url,
      NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
    },
  });
  market = new Marketplace(server.url);
  parent = await market.signIn();
}, 120_000);

afterEach(() => ok(parent.get('/me')));

afterAll(async () => {
  await server.remove();
  await database.drop();
});

/** Starts a POST, lets `write` send its body, and gives the status. */
async function statusOf(path, headers, write) {
  const request = http.request(server.url + path, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: {
      Authorization: `Bearer ${parent.token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
  write(request);
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

async function expectEach(call, expected) {
  const outcomes = await Promise.all(Array.from({ length: AT_ONCE }, call));
  expect(outcomes).toEqual(Array(AT_ONCE).fill(expected));
}

describe.each([
  ['JSON', '/stores', {}, '{"name": "'],
  ['a photo', '/media', { 'Content-Type': FORM }, FORM_START],
])('%s', (_, path, headers, start) => {
  test('that is announced as a gigabyte is refused before it is sent', () =>
    expectEach(
      () =>
        statusOf(path, { ...headers, 'Content-Length': 1e9 }, (request) =>
          request.write(start),
        ),
      413,
    ));

  test('of 40 MB and no stated length is refused', () =>
    expectEach(
      () =>
        statusOf(path, headers, (request) =>
          Readable.from([start, ...Array(40).fill(MEGABYTE)]).pipe(request),
        ),
      413,
    ));
});

test('a small gzip body that would unpack to 90 MB is refused', () => {
  const packed = gzipSync(Buffer.alloc(90e6, ' '));
  expect(packed.length).toBeLessThan(Limits.bodyBytes);
  return expectEach(
    () =>
      statusOf('/stores', { 'Content-Encoding': 'gzip' }, (request) =>
        request.end(packed),
      ),
    413,
  );
});

test('a small PNG that claims 2,500 megapixels is refused by its header', async () => {
  const png = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  png.writeUInt32BE(50_000, 16);
  png.writeUInt32BE(50_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await expectEach(async () => {
    const { body } = await parent
      .request('post', '/media')
      .attach('file', png, 'a.png');
    return body.code;
  }, 'photo_too_large');
});

// Each fits the byte limit, and would take quadratic or recursive work to check.
test.each([
  [
    'nested lists',
    `{"name": ${'['.repeat(45_000)}${']'.repeat(45_000)}}`,
    /levels deep/,
  ],
  ['nested objects in a list', { away: Array(30_000).fill({}) }, /1000 values/],
  [
    'keys',
    {
      name: Object.fromEntries(
        Array.from({ length: 10_000 }, (_, key) => [key, 0]),
      ),
    },
    /1000 values/,
  ],
  [
    'accents on one letter',
    { name: `a${'\u0301'.repeat(24_000)}${'\u0323'.repeat(24_000)}` },
    /fewer accents/,
  ],
])('a body full of %s is refused', async (_, body, detail) => {
  await expectEach(
    async () => (await parent.post('/stores', body).type('json')).body.detail,
    expect.stringMatching(detail),
  );
});

test('text with as many accents as languages use is taken', async () => {
  const displayName = 'Nguyễn Thị Hường བསྒྲུབས စက္ကြာ 👩‍👩‍👧'.normalize('NFD');
  const me = await ok(parent.patch('/me', { displayName }));
  expect(me.displayName).toBe(displayName.normalize('NFC'));
});

test('an address or a header past 16 KB is refused', async () => {
  const long = 'a'.repeat(20_000);
  await parent.get('/cities', { q: long }).expect(431);
  await parent.get('/me').set('Cookie', long).expect(431);
});

test('a frame past the limit closes its socket, in one piece or in many', async () => {
  for (const pieces of [
    [MEGABYTE],
    Array(50).fill(MEGABYTE.subarray(0, 1000)),
  ]) {
    await expectEach(async () => {
      const socket = await openSocket(market, parent);
      for (const piece of pieces) socket.ws.send(piece, { fin: false });
      return socket.closed;
    }, 1009);
  }
});
