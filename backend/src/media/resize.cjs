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

// Phones write JPEGs with harmless faults, which the default would refuse.
const open = (source) =>
  sharp(source, { failOn: 'error', limitInputPixels: false });

const TASKS = {
  async measure(source) {
    const { width, height, format, isProgressive } =
      await open(source).metadata();
    return { width, height, format, isProgressive };
  },

  async resize(source) {
    const upright = open(source).autoOrient().flatten({ background: 'white' });
    const full = await shrink(upright, FULL_EDGE, 82);
    return { full, thumb: await shrink(sharp(full), THUMB_EDGE, 75) };
  },
};

process.on('message', async ({ id, task, source }) => {
  const answer = await TASKS[task](source).catch(() => null);
  if (process.connected) process.send({ id, answer });
});
