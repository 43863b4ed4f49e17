// Draws docs/images/screens.png from the demo data.
require('../backend/register');
const fs = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');
const { ok } = require('../backend/test/support/caller');
const { withMarketplace } = require('../e2e/support');
const { main } = require('./lib/main');
const { fromRoot } = require('./lib/paths');

const PICTURE = fromRoot('docs/images/screens.png');
const PHONE = { width: 390, height: 844 };
const GAP = 24;
const ROUNDED = Buffer.from(
  `<svg width="${PHONE.width}" height="${PHONE.height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

async function takePictures(market) {
  const files = [];
  async function take(app, words) {
    await app.see(words);
    await app.page.waitForTimeout(2000);
    files.push(await app.screenshot(`demo-${files.length}`));
  }

  const family = await market.openApp({ name: 'Maya Demo', ...PHONE });
  const list = async (route) => (await ok(family.caller.get(route))).results;
  await take(family, 'Neukölln');
  await family.tap('List');
  await take(family, 'Nearest');

  const [store] = await list('/stores?lat=52.52&lng=13.405&categories=cot');
  const { start, end } = await market.days(45, 51);
  await family.goto(`items/${store.items[0].id}?start=${start}&end=${end}`);
  await family.see('Service fee');
  await family.text('Your dates').evaluate((heading) => {
    heading.style.scrollMarginTop = '76px';
    heading.scrollIntoView();
  });
  await take(family, 'Service fee');

  const provider = await market.openApp({
    name: 'Jonas Demo',
    path: 'requests',
    ...PHONE,
  });
  await take(provider, 'Accept');

  const [order] = await list('/orders?role=customer&tab=upcoming');
  await family.goto(`orders/${order.id}`);
  await take(family, order.items[0].title);

  const [trial] = await list('/trials');
  await family.goto(`trials/${trial.id}/compare`);
  await take(family, 'Average score');
  return files;
}

async function sideBySide(files) {
  const step = PHONE.width + GAP;
  const phones = await Promise.all(
    files.map(async (file, index) => ({
      input: await sharp(file)
        .composite([{ input: ROUNDED, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * step,
      top: GAP,
    })),
  );
  const create = {
    width: GAP + files.length * step,
    height: PHONE.height + 2 * GAP,
    channels: 3,
    background: '#e0e7ff',
  };
  await fs.mkdir(path.dirname(PICTURE), { recursive: true });
  await sharp({ create })
    .composite(phones)
    .png({ palette: true, dither: 0.3 })
    .toFile(PICTURE);
}

main(async () => {
  await withMarketplace({ demo: true }, async (market) =>
    sideBySide(await takePictures(market)),
  );
  console.log(`Wrote ${PICTURE}`);
});
