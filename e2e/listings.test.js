import { ok } from '../backend/test/support/caller';
import { formatDayLong } from '../mobile/src/utils/days';
import { useMarketplace } from './support';

const market = useMarketplace();

async function openAsProvider(name, path, store) {
  const provider = await market.openStore(store, await market.signIn(name));
  return { provider, app: await market.openApp({ name, path }) };
}

const itemsOf = async (provider) =>
  (await ok(provider.get('/me/items'))).results;

const textIn = (app, name) =>
  app.page.getByRole('textbox', { name, exact: true }).inputValue();

async function addPhotos(app, count) {
  await app.tap('Add photos');
  await app.choosePhotos(() => app.tap('Choose from library'), count);
  await app.see(/\d of 8/);
}

async function describeItem(app, title, category = 'Cot') {
  await app.fill('Title', title);
  await app.tap(category);
  await app.tap('0–6 m');
  await app.fill('Price per day', '8,00');
  await app.tap('It is complete, clean and not recalled');
}

async function drawDays(app, { start, end }) {
  for (const day of [start, end]) {
    const cell = app.control(new RegExp(`^${formatDayLong(day)}`));
    await app.control('Add these days').waitFor();
    if ((await cell.count()) === 0) await app.tap('Next month');
    await cell.click();
  }
  await app.tap('Add these days');
}

test('acceptance check 2, store setup: from sign-in to a listing found in search', async () => {
  const app = await market.openApp();
  await app.tap(/^New account/);
  await app.fill('Account name', 'Lea');
  await app.tap('Continue');
  await app.tap(/^Your city/);
  await app.fill('City name', 'hamburg');
  await app.page
    .getByRole('button', { name: /^Hamburg/ })
    .first()
    .click();
  await app.tap('Find gear');
  await app.tap('Profile');
  await app.tap('Provider');
  await app.tap('Listings');
  await app.tap('Open your store');

  await app.tap('Continue');
  await app.see('Fill this in.');
  await app.fill('Store name', 'Harbour Babies');
  await app.tap('Continue');
  await app.fill('Pickup address', 'Example Street 2');
  await app.checkAccess();
  await app.tap('Continue');
  await app.see('Step 3 of 3');
  const [payoutPage] = await Promise.all([
    app.page.context().waitForEvent('page'),
    app.tap('Set up payouts'),
  ]);
  await payoutPage.getByRole('button', { name: 'Finish payout setup' }).click();
  await payoutPage.getByText('Payouts are set up').waitFor();
  await payoutPage.close();
  await app.see('Your store is open');

  await app.tap('Add your first item');
  await addPhotos(app);
  await describeItem(app, 'Harbour cot');
  await app.checkAccess();
  await app.tap('Save item');
  await app.control('Harbour cot, €8 a day, Listed').waitFor();
  await app.checkAccess();

  const lea = await market.signIn('Lea');
  expect(await ok(lea.get('/me/store'))).toMatchObject({
    status: 'active',
    city: 'Hamburg',
  });
  const { home } = await ok(lea.get('/me'));
  const family = await market.openApp({ name: 'Finn', home });
  await family.tap('List');
  await family.see('Harbour cot');
});

test('acceptance check 3, listing validation: no photo, no listing', async () => {
  const { provider, app } = await openAsProvider('Mara', 'listings');
  await app.see('Add your first item.');
  await app.tap('Add your first item');
  await describeItem(app, 'Travel cot');
  await app.tap('Save item');
  await app.see('Add at least one photo.');
  expect(await itemsOf(provider)).toEqual([]);
});

test('the wizard resumes where it stopped', async () => {
  const app = await market.openApp({ name: 'Wim', path: 'my-store/setup' });
  await app.fill('Store name', 'Half Way');
  await app.tap('Continue');
  await app.fill('Pickup address', 'Example Street 3');
  await app.page.reload();
  await app.see('Step 2 of 3');
  expect(await textIn(app, 'Pickup address')).toBe('Example Street 3');
  await app.tap('Continue');
  await app.see('Step 3 of 3');

  await app.goto('listings');
  await app.tap('Finish setup');
  await app.see('Step 3 of 3');
  await app.tap('Previous');
  await app.tap('Previous');
  expect(await textIn(app, 'Store name')).toBe('Half Way');
});

test('a half-filled listing survives a restart, and can be discarded', async () => {
  const { app } = await openAsProvider('Hal', 'listings/edit');
  await addPhotos(app);
  await describeItem(app, 'Half a cot');
  await app.page.reload();
  await app.see('1 of 8');
  expect(await textIn(app, 'Title')).toBe('Half a cot');
  await app.tap('Discard changes');
  await app.gone('1 of 8');
  expect(await textIn(app, 'Title')).toBe('');
});

test('a failed upload leaves a draft, whose retry works after a restart', async () => {
  const { provider, app } = await openAsProvider('Uma', 'listings/edit');
  await app.page.route('**/media', (route) => route.abort());
  await addPhotos(app, 2);
  await describeItem(app, 'Draft cot');
  await app.tap('Save item');
  await app.see('2 photos did not upload');
  const [draft] = await itemsOf(provider);
  expect(draft.status).toBe('draft');
  await market.nobody.get(`/items/${draft.id}`).expect(404);

  await app.page.unroute('**/media');
  await app.page.reload();
  await app.tap('Retry upload');
  await app.see('All photos are uploaded.');
  expect(
    (await ok(market.nobody.get(`/items/${draft.id}`))).photos,
  ).toHaveLength(2);
});

test('a bad photo or refused gear gets a clear message, and the form keeps its contents', async () => {
  const { provider, app } = await openAsProvider('Bea', 'listings/edit');
  await describeItem(app, 'Drop-side crib');
  await app.tap('Add photos');
  const [dialog] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose from library'),
  ]);
  await dialog.setFiles({
    name: 'cot.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('no photo'),
  });
  await app.see('That file is not a photo');
  await app.choosePhotos(() => app.tap('Choose from library'));
  await app.see('1 of 8');

  await app.tap('Save item');
  await app.see('the moving side can trap a baby');
  expect(await textIn(app, 'Title')).toBe('Drop-side crib');
  expect(await itemsOf(provider)).toEqual([]);
});

test('a car seat is listed with its statements, sale terms, brand and blocked dates', async () => {
  const { provider, app } = await openAsProvider('Cai', 'listings/edit');
  const blocked = await market.days(3, 5);
  const year = String(Number(blocked.start.slice(0, 4)) + 3);
  await addPhotos(app);
  await describeItem(app, 'Infant seat', 'Car seat');
  await app.tap(/^Try before buying/);
  await app.tap('Offer it for sale');
  await app.tap(/^Try before buying/);
  await app.tap('Save item');
  await app.see('Enter an amount.');
  await app.see('Choose the month and the year.');

  await app.fill('Sale price', '300');
  await app.see('€244.00');
  await app.tap(/^Brand and details/);
  await app.fill('Brand', 'maxi c');
  await app.tap('Maxi-Cosi');
  await app.fill('Weight limit in kg', '12,5');
  await app.tap(/^Availability/);
  await app.tap('Block dates');
  await drawDays(app, blocked);
  await app.tap(/^Expiry month/);
  await app.tap('March');
  await app.tap(/^Expiry year/);
  await app.tap(year);
  await app.tap('This seat has never been in a crash');
  await app.checkAccess();
  await app.page.route('**/block', (route) => route.abort(), { times: 1 });
  await app.tap('Save item');
  await app.see('The item is saved, but its blocked dates are not.');
  await Promise.all([app.page.waitForResponse('**/block'), app.tap('Retry')]);
  await app.control('More for Infant seat').waitFor();

  const [item] = await itemsOf(provider);
  expect(item).toMatchObject({
    brand: 'Maxi-Cosi',
    weightLimitKg: 12.5,
    salePriceCents: 30000,
    expiresOn: `${year}-03-01`,
    tags: ['travel', 'safety'],
  });
  expect(
    (await ok(provider.get(`/items/${item.id}/availability`))).taken,
  ).toMatchObject([blocked]);
});

test('a listing is edited, reordered, paused and deleted', async () => {
  const { provider, app } = await openAsProvider('Edda', 'profile');
  const photos = [await market.upload(provider), await market.upload(provider)];
  const item = await market.listItem(provider, { photos });
  const order = await market.book(
    await market.signIn(),
    item,
    await market.days(4, 5),
  );
  await app.goto('listings');
  await app.tap(/^Travel cot, €5/);
  await app.fill('Price per day', '6.50');
  await app.tap('Photo 2: move or remove');
  await app.tap('Make it the cover');
  await app.tap('Save item');
  await app.see('€6.50 a day');
  expect(await itemsOf(provider)).toEqual([
    { ...item, pricePerDayCents: 650, photos: photos.toReversed() },
  ]);

  await app.tap('More for Travel cot');
  await app.tap('Delete');
  await app.tap('Delete item');
  await app.see('This item is in an open order.');
  await app.tap('Pause');
  await app.control('Travel cot, €6.50 a day, Paused').waitFor();

  await market.act(provider, order, 'reject');
  await app.tap('More for Travel cot');
  await app.tap('Delete');
  await app.tap('Delete item');
  await app.see('Add your first item.');
});

test('store settings are saved, and the store is paused and reopened', async () => {
  const { provider, app } = await openAsProvider('Sven', 'listings');
  const away = await market.days(2, 4);
  await app.tap(/Store settings/);
  await app.tap('Add away dates');
  await drawDays(app, away);
  await app.tap('Handover time: 09:00');
  await app.tap('17:00');
  await app.tap('Increase Notice');
  await app.fill('Deposit policy', 'Only for real damage.');
  await app.checkAccess();
  await app.tap('Save');
  await app.see('Store saved.');

  await app.tap(/Store settings/);
  await app.tap('Pause store');
  await app.tap('Pause');
  await app.see('Your store is paused');
  expect(await ok(provider.get('/me/store'))).toMatchObject({
    status: 'paused',
    away: [away],
    handoverTime: '17:00',
    noticeDays: 1,
    depositPolicy: 'Only for real damage.',
  });
  await app.tap('Reopen store');
  await app.gone('Your store is paused');
});
