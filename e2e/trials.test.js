import { randomUUID } from 'node:crypto';
import { Limits } from '../backend/src/rules/limits';
import { ok } from '../backend/test/support/caller';
import { trialFixtures } from '../backend/test/trials/trial-fixtures';
import { useMarketplace } from './support';
import { addNote } from './support/journal';

const market = useMarketplace({ demo: false });
const { listStroller, rent, write, score, read } = trialFixtures(market);

beforeAll(async () =>
  market.moveClockTo(`${(await market.days(1, 1)).start}T11:00:00Z`),
);

async function pay(app, total) {
  await app.tap(`Continue to payment · ${total}`);
  await app.tap('Send request');
  await app.see('Open your trial');
}

test('a family tries two strollers from two stores, keeps one and returns the other', async () => {
  const lena = await market.openStore({ name: 'Kiez Kids' });
  const tarek = await market.openStore({ name: 'Twice Loved', lng: 13.45 });
  const city = await listStroller(lena, { brand: 'Pipit', model: 'Fold 2' });
  await listStroller(tarek, {
    title: 'Same again',
    brand: 'pipit',
    model: 'FOLD-2',
  });
  await listStroller(tarek, {
    title: 'Trail stroller',
    pricePerDayCents: 1000,
    salePriceCents: 36_000,
  });
  const app = await market.openApp({ name: 'Ana', path: `items/${city.id}` });
  const ledger = () => market.ledger(app.caller);

  await app.see(
    'Try it for 7 days for €56.00, then keep it for €244.00 more. New, it costs €520.00.',
  );
  await app.tap('Start a trial');
  await app.see('it is reserved for you');
  await pay(app, '€61.60');
  await app.tap(/^Open your trial/);
  await app.see('Waiting for Kiez Kids');
  await app.see('Trail stroller');
  await app.gone('Same again');
  await app.tap(/Trail stroller/);
  await app.tap('Add to my trial');
  await app.see('Compare it with 1 other candidate');
  await pay(app, '€77.00');

  const [trial] = (await ok(app.caller.get('/trials'))).results;
  const [cityOrder, trailOrder] = trial.candidates.map(({ orderId }) => ({
    id: orderId,
  }));
  for (const action of ['accept', 'handover']) {
    await market.act(lena, cityOrder, action);
    await market.act(tarek, trailOrder, action);
  }
  expect(await ledger()).toEqual({
    chargedCents: 6160 + 7700,
    refundedCents: 0,
    heldCents: 10_000,
  });

  await market.passHours(2 * 24);
  await app.goto('trials');
  await app.see('5 days left');
  await app.checkAccess();
  await app.tap(/Which stroller suits our days/);
  await app.tap('Score it');
  await app.tap('Fits the car: 5, Great');
  await app.tap('Folds with one hand: 4, Good');
  await app.see('Synced');
  await app.checkAccess();

  await app.setOffline(true);
  await app.tap('Next one: Trail stroller');
  await app.tap('Fits the car: 2, Barely');
  await app.tap('Kerbs and stairs: 5, Great');
  await addNote(app, 'The wheels have to come off.', { photo: true });
  await app.see('3 to sync');
  await app.setOffline(false);
  await app.see('Synced');

  await app.tap('Back');
  await app.see('Fails a must-have: Fits the car');
  await app.tap('Compare');
  await app.see('City stroller is ahead');
  await app.see('Not scored');
  await app.see('€290.00');
  await app.checkAccess();
  await app.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap('Share as text');
  await app.see('Copied');
  expect(
    await app.page.evaluate(() => navigator.clipboard.readText()),
  ).toContain('Ahead so far: City stroller');

  await app.tap('Decide: City stroller');
  await app.tap(/^Extend/);
  await app.tap('+3 days');
  await app.see('€26.40');
  await app.tap('Ask to extend');
  await app.see('What will it be?');
  await app.see('Sent.');
  await market.act(lena, cityOrder, 'changes/approve');
  await app.see('8 days left');
  expect((await ledger()).chargedCents).toBe(6160 + 7700 + 2640);

  await app.tap(/^Rent or buy\?/);
  await app.see('Keeping it costs least');
  await app.checkAccess();
  await app.tap('Decide');
  await app.tap(/^Keep it/);
  await app.see('Unused rent comes back');
  await app.checkAccess();
  await app.tap('Pay €244.00 and keep it');
  await app.see('City stroller is yours');
  for (const amount of ['€300.00', '−€56.00', '€244.00', '€26.40', '€50.00'])
    await app.see(amount);
  expect(await ledger()).toEqual({
    chargedCents: 6160 + 7700 + 2640 + 24_400,
    refundedCents: 2640,
    heldCents: 5000,
  });

  await app.tap('Done');
  await app.see('You kept City stroller');
  await app.tap('Decide: Trail stroller');
  await app.tap(/^Not for us/);
  await app.tap('Yes, that is our decision');
  await app.see('Return Trail stroller');
  await market.act(tarek, trailOrder, 'return');
  await app.gone('Return Trail stroller');

  await app.tap(/^Share your verdict/);
  await app.tap('We would buy it');
  await app.tap('6–12 m');
  await app.tap('Share verdict');
  await app.tap(/^Verdict shared/);
  await app.tap('Withdraw verdict');
  await app.see('Share your verdict');

  await market.passHours(73);
  expect(await ledger()).toEqual({
    chargedCents: 40_900,
    refundedCents: 2640,
    heldCents: 0,
  });
  const seller = await market.openApp({
    as: lena,
    path: `orders/${cityOrder.id}`,
  });
  await seller.see('Sold: City stroller');
  await seller.see('€244.00');
  await seller.gone(trial.question);
});

test('unsent entries survive a relaunch, and one whose answer was lost is stored once', async () => {
  const rental = await rent();
  const path = `${rental.path}/journal`;
  const app = await market.openApp({ as: rental.family, path });
  const writes = /\/(entries|media\?visibility=private)$/;
  await app.page.route(writes, (route) => route.abort());
  await app.tap('Fits the car: 4, Good');
  await addNote(app, 'Slept all the way home.', { photo: true });
  await app.see('2 to sync');

  await app.page.reload();
  await app.see('2 to sync');
  await app.see('Slept all the way home.');
  await score(rental, [null, 3]);

  await app.page.unroute(writes);
  let isLost = false;
  await app.page.route(/\/entries$/, async (route) => {
    if (isLost || !route.request().postDataJSON().note) return route.continue();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
  await app.page.reload();
  await app.see('Synced');
  await app.see('2 of 6 scored');

  const [candidate] = (await read(rental)).candidates;
  expect(isLost).toBe(true);
  expect(candidate.notes).toMatchObject([
    { note: 'Slept all the way home.', photos: [expect.any(String)] },
  ]);
  expect(candidate.average).toBe(3.5);
});

test('a note that the server refuses stays on the device with the reason, until it fits', async () => {
  const rental = await rent();
  const ids = Array.from({ length: Limits.journalNotes }, () => randomUUID());
  for (const id of ids)
    await ok(write(rental, { id, note: 'An earlier note' }));
  const app = await market.openApp({
    as: rental.family,
    path: `${rental.path}/journal`,
  });
  await addNote(app, 'One too many.');
  await app.see('A journal holds 100 notes');
  await app.tap('Fits the car: 4, Good');
  await app.see('1 to sync');

  await ok(rental.family.delete(`${rental.path}/entries/${ids[0]}`));
  await app.tap('Try again');
  await app.see('Synced');
  const [{ notes, average }] = (await read(rental)).candidates;
  expect([notes[0].note, average]).toEqual(['One too many.', 4]);
});

test('a declined card leaves the rental as it was, and another card keeps it', async () => {
  const { family, order } = await rent({
    trial: false,
    fields: { depositCents: 0 },
  });
  await market.act(family, order, 'card', { card: 'card_declined' });
  const app = await market.openApp({ as: family, path: `orders/${order.id}` });
  await app.tap('Keep it');
  await app.tap('Pay €244.00 and keep it');
  await app.see('Nothing was charged');
  expect((await market.ledger(family)).chargedCents).toBe(6160);

  await app.tap('Pay €244.00 and keep it');
  await app.see('City stroller is yours');
  expect((await market.ledger(family)).chargedCents).toBe(6160 + 24_400);
});

test('a running rental becomes a trial with its own checklist, and three candidates fit a narrow phone', async () => {
  const { family, order, provider } = await rent({ trial: false });
  const app = await market.openApp({
    as: family,
    path: `orders/${order.id}`,
    width: 320,
    theme: 'light',
  });
  await app.tap(/^Start a trial/);
  await app.fill('What do you want to find out?', 'Which one fits our lift?');
  await app.tap('Start the trial');
  await app.tap(/^Question and checklist/);
  await app.tap('Remove check 1');
  await app.tap('Add a check');
  await app.fill('Check 6', 'Fits in our lift');
  await app.tap('Check 6 is a must-have');
  await app.checkAccess();
  await app.tap('Save');
  await app.see('Your checklist is saved.');

  const [trial] = (await ok(family.get('/trials'))).results;
  expect(trial.question).toBe('Which one fits our lift?');
  expect(trial.criteria.filter(({ mustHave }) => mustHave)).toMatchObject([
    { label: 'Fits in our lift' },
  ]);
  for (const [title, scores] of [
    ['Reversible city stroller with footmuff', [2, 5, 3]],
    ['All-terrain stroller', [5, 4]],
  ]) {
    await score(
      await rent({
        family,
        provider,
        trialId: trial.id,
        fields: { title, newPriceCents: 129_900 },
      }),
      scores,
    );
  }

  await app.goto(`trials/${trial.id}/compare`);
  const cells = app.page.getByRole('img', { name: /, (\d of 5|Not scored|€)/ });
  await cells.first().waitFor();
  await app.screenshot('compare-narrow');
  const overflowing = await cells.evaluateAll((all) =>
    all
      .filter(
        (cell) =>
          cell.getBoundingClientRect().right > 320 ||
          cell.scrollWidth > cell.clientWidth,
      )
      .map((cell) => cell.textContent),
  );
  expect(overflowing).toEqual([]);

  await app.goto(`trials/${trial.id}`);
  await app.tap('Turn them all down');
  await app.tap('End the trial');
  await app.see('You turned them all down');
});
