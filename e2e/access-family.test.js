import { trialFixtures } from '../backend/test/trials/trial-fixtures';
import { useMarketplace } from './support';

const market = useMarketplace({ demo: false });
const { listStroller, rent, score, joining } = trialFixtures(market);

const NARROW = { width: 320, height: 640 };
const STORE = 'The Lending Cupboard of the Great-Grandparents’ Association';
const TITLE =
  'Extra-lightweight reversible all-terrain stroller with carrycot and rain cover';

let trying;
let spare;
let days;

beforeAll(async () => {
  const provider = await market.openStore({ name: STORE });
  trying = await rent({ provider, fields: { title: TITLE } });
  await score(trying, [5, 2]);
  await rent(joining(trying));
  await rent(joining(trying));
  spare = await listStroller(provider, {
    title: TITLE,
    pricePerWeekCents: 4000,
  });
  days = await market.days(3, 8);
});

/** Each step is what to tap, or an address to open, and the words that show it has arrived. */
async function walk(app, steps) {
  for (const [way, words] of steps) {
    await (way.path === undefined ? app.tap(way) : app.goto(way.path));
    await app.see(words);
    await app.checkScreen();
  }
}

describe.each([
  { look: 'dark', theme: 'dark' },
  { look: 'light, with large text', theme: 'light', largeText: true },
])('at 320 wide, $look', ({ theme, largeText }) => {
  const open = (options) =>
    market.openApp({ ...NARROW, theme, largeText, path: null, ...options });

  test('signing in', async () => {
    await walk(await open(), [[{ path: '' }, 'New account']]);
    await walk(await open({ as: await market.signIn(), onboard: false }), [
      [{ path: '' }, 'Your city'],
    ]);
  });

  test('finding and booking', async () => {
    await walk(await open({ as: trying.family }), [
      [{ path: '' }, ' a day'],
      ['List', 'Nearest'],
      [/^Filters/, 'Search radius'],
      [{ path: `stores/${spare.storeId}` }, TITLE],
      [
        { path: `items/${spare.id}?start=${days.start}&end=${days.end}` },
        'Service fee',
      ],
      ['Add to basket', 'Basket'],
      ['Book', 'Getting the gear'],
      [/^Continue to payment ·/, 'Send request'],
      [{ path: `orders/${trying.order.id}/dates` }, 'Tap the new last day'],
    ]);
  });

  test('trying before buying', async () => {
    await walk(await open({ as: trying.family }), [
      [{ path: 'trials' }, TITLE],
      [{ path: 'start-trial' }, 'What are you thinking of buying?'],
      [{ path: `trials/${trying.trial.id}` }, 'Rent paid'],
      ['Compare', 'Average score'],
      [{ path: `${trying.path}/journal` }, 'Synced'],
      ['Edit the checklist', 'Add a check'],
      [{ path: `${trying.path}/rent-or-buy` }, 'costs least'],
      ['Decide', 'Not for us'],
      [/^Keep it/, 'To pay now'],
    ]);
  });
});
