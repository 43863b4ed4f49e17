// The resizing process. It is CommonJS so that it starts without a compiler.
const sharp = require('sharp');

const FULL_EDGE = 1600;
const THUMB_EDGE = 480;

// Each photo is read once: a cache or more threads would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

const shrink = (image, edge, quality) =>
  image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();

/** `{full, thumb}`, or `{}` if the photo is damaged. */
async function resize(source) {
  // Phones write JPEGs with harmless faults, which the default would refuse.
  const upright = sharp(source, { failOn: 'error', limitInputPixels: false })
    .autoOrient()
    .flatten({ background: 'white' });
  const full = await shrink(upright, FULL_EDGE, 82).catch(() => null);
  return full ? { full, thumb: await shrink(sharp(full), THUMB_EDGE, 75) } : {};
}

process.on('message', async ({ id, source }) => {
  const sizes = await resize(source);
  if (process.connected) process.send({ id, sizes });
});
