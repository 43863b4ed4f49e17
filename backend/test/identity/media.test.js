import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Logger } from '@nestjs/common';
import sharp from 'sharp';
import { MediaService } from '../../src/media/media.service';
import { PHOTO_STORAGE } from '../../src/media/storage/photo-storage';
import { Limits } from '../../src/rules/limits';
import { ok } from '../support/caller';
import { plainPhoto } from '../support/marketplace';
import { useServer } from '../support/test-server';

const server = useServer();
let parent;
beforeAll(async () => {
  parent = await server.signIn();
});
afterEach(() => jest.restoreAllMocks());

const canvas = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

const upload = (bytes, field = 'file') =>
  parent.request('post', '/media').attach(field, bytes, 'photo.jpg');

async function roundTrip(image, query) {
  const { url } = await ok(upload(await image.toBuffer()));
  const stored = sharp(await ok(server.nobody.get(url, query)));
  const colourAt = async (left, top) => [
    ...(await stored
      .clone()
      .extract({ left, top, width: 1, height: 1 })
      .raw()
      .toBuffer()),
  ];
  return { ...(await stored.metadata()), colourAt };
}

const near = (...channels) =>
  channels.map((value) => expect.closeTo(value, -1.5));
const photoCount = () => server.db.prisma.media.count();

describe('a stored photo', () => {
  test('is turned upright and loses its metadata', async () => {
    const blueLeft = {
      input: await canvas(100, 100, 'blue').png().toBuffer(),
      left: 0,
      top: 0,
    };
    const sideways = sharp(
      await canvas(200, 100).composite([blueLeft]).png().toBuffer(),
    )
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' },
      })
      .jpeg();
    expect(
      (await sharp(await sideways.toBuffer()).metadata()).exif,
    ).toBeDefined();

    const photo = await roundTrip(sideways);

    expect([photo.width, photo.height]).toEqual([100, 200]);
    expect(await photo.colourAt(50, 20)).toEqual(near(0, 0, 255));
    expect(
      [photo.exif, photo.xmp, photo.icc, photo.orientation].filter(Boolean),
    ).toEqual([]);
  });

  test('keeps its colours when it came as CMYK', async () => {
    const photo = await roundTrip(
      canvas(40, 40, '#b06050')
        .removeAlpha()
        .withIccProfile('cmyk')
        .toColourspace('cmyk')
        .jpeg(),
    );
    expect(photo.space).toBe('srgb');
    expect(await photo.colourAt(5, 5)).toEqual(near(176, 96, 80));
  });

  test.each(['png', 'webp'])(
    'is white where a %s was transparent',
    async (format) => {
      const photo = await roundTrip(
        canvas(40, 40, '#00000000').toFormat(format),
      );
      expect(photo.format).toBe('jpeg');
      expect(await photo.colourAt(5, 5)).toEqual(near(255, 255, 255));
    },
  );

  test('is scaled down from 48 megapixels, with a small thumbnail', async () => {
    const { url } = await ok(
      upload(await canvas(8064, 6048).jpeg().toBuffer()),
    );
    const sizeOf = async (query) => {
      const { width, height } = await sharp(
        await ok(parent.get(url, query)),
      ).metadata();
      return [width, height];
    };
    expect(await sizeOf({})).toEqual([1600, 1200]);
    expect(await sizeOf({ size: 'thumb' })).toEqual([480, 360]);
  });

  test('can be cached for ever and shown anywhere when public', async () => {
    const { headers } = await server.nobody.get(await server.upload(parent));
    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  test('opens only for its uploader and those it was shared with when private', async () => {
    const [friend, stranger] = [await server.signIn(), await server.signIn()];
    const url = await server.upload(parent, 'private');
    await friend.get(url).expect(404);

    await server.service(MediaService).share(server.db, [url], [friend.id]);

    await parent.get(url).expect(200).expect('Cache-Control', 'no-store');
    await friend.get(url, { size: 'thumb' }).expect(200);
    await stranger.get(url, { size: 'thumb' }).expect(404);
    await server.nobody.get(url).expect(401);
    await friend.patch('/me', { photoUrl: url }).expect(400);
  });

  test('is one of many sent at once', async () => {
    const urls = await Promise.all(
      Array.from({ length: 24 }, () => server.upload(parent)),
    );
    expect(new Set(urls).size).toBe(24);
  });
});

describe('a refused upload says why and leaves nothing', () => {
  const cutShort = (format) => async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const whole = await sharp({
      create: { width: 400, height: 400, channels: 3, noise },
    })
      .toFormat(format)
      .toBuffer();
    return whole.subarray(0, whole.length / 2);
  };
  const text = (content) => () => Buffer.from(content, 'latin1');

  test.each([
    ['text', text('Dear diary'), 400, /not a photo/],
    ['an empty file', text(''), 400, /not a photo/],
    [
      'SVG',
      text('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      400,
      /not a photo/,
    ],
    ['HEIC', text('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 400, /HEIC.*JPEG/],
    ['half a JPEG', cutShort('jpeg'), 400, /cut short/],
    ['half a PNG', cutShort('png'), 400, /cut short/],
    ['half a WebP', cutShort('webp'), 400, /cut short/],
    [
      'too many pixels',
      () => canvas(8200, 8200).jpeg().toBuffer(),
      400,
      /65 megapixels/,
    ],
    [
      'a huge interlaced PNG',
      () => canvas(4100, 4100).png({ progressive: true }).toBuffer(),
      400,
      /16 megapixels/,
    ],
    ['too many bytes', () => Buffer.alloc(Limits.photoBytes + 1), 413, /30 MB/],
  ])('%s', async (_, make, status, message) => {
    const before = await photoCount();
    const { body } = await upload(await make()).expect(status);
    expect(body.errors.file).toMatch(message);
    expect(await photoCount()).toBe(before);
    expect(await readdir(path.join(server.dataDir, 'incoming'))).toEqual([]);
  });

  test('a request without the file field', async () => {
    const broken = parent
      .request('post', '/media')
      .type('multipart/form-data; boundary=x')
      .send(
        '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
      );
    for (const call of [
      upload(await plainPhoto(), 'photo'),
      parent.post('/media', {}),
      broken,
    ]) {
      expect((await call.expect(400)).body.errors.file).toMatch(/named "file"/);
    }
  });

  test('a full disk is a 503, and uploads work again once there is room', async () => {
    jest.spyOn(Logger.prototype, 'error').mockImplementation();
    const storage = server.service(PHOTO_STORAGE);
    const full = Object.assign(new Error('no space left on device'), {
      code: 'ENOSPC',
    });
    jest.spyOn(storage, 'write').mockRejectedValueOnce(full);
    const before = await photoCount();

    const { body } = await upload(await plainPhoto()).expect(503);

    expect(body.code).toBe('storage_unavailable');
    expect(await photoCount()).toBe(before);
    await upload(await plainPhoto()).expect(201);
  });

  test('so is a folder that cannot take the incoming file', async () => {
    jest.spyOn(Logger.prototype, 'error').mockImplementation();
    const incoming = path.join(server.dataDir, 'incoming');
    await rename(incoming, `${incoming}-away`);
    await writeFile(incoming, '');

    await upload(await plainPhoto()).expect(503);

    await rm(incoming);
    await rename(`${incoming}-away`, incoming);
    await upload(await plainPhoto()).expect(201);
  });
});
