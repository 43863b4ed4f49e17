import { ok } from '../backend/test/support/caller';
import { useMarketplace } from './support';

const market = useMarketplace();
const NARROW = { width: 320, height: 640 };
const TITLE = 'Reversible all-terrain stroller with rain cover and footmuff';
let provider, family, item, done, request;

beforeAll(async () => {
  provider = await market.openStore(
    { name: 'The Featherstonehaugh Family Lending Library' },
    await market.signIn('Bartholomew Featherstonehaugh'),
  );
  family = await market.signIn('Maximiliane Wolkenstein-Oberhauser');
  item = await market.listItem(provider, {
    title: TITLE,
    pricePerDayCents: 12500,
  });
  done = await market.book(family, item, await market.days(1, 1));
  for (const step of ['accept', 'handover', 'return'])
    await market.act(provider, done, step);
  await market.passHours(72);
  request = await market.book(family, item, await market.days(5, 14));
  await market.book(await market.signIn(), item, await market.days(4, 6));
  await ok(family.post('/conversations', { orderId: request.id }));
});

/** Each stop is the text to wait for, after a path to open or controls to tap. */
async function visit(app, stops) {
  for (const { path, taps = [], text } of stops) {
    if (path) await app.goto(path);
    for (const name of taps) await app.tap(name);
    await app.see(text);
    await app.checkScreen();
  }
}

test("the provider's screens fit a narrow phone with large text", async () => {
  const app = await market.openApp({
    as: provider,
    path: 'requests',
    largeText: true,
    ...NARROW,
  });
  await visit(app, [
    { text: '2 requests compete' },
    { taps: ['Accept'], text: 'This rejects 1 other request' },
    { taps: ['Close', 'Reject'], text: 'Reject this request?' },
    { taps: ['Close', /^Orders/], text: 'Waiting for your answer' },
    { taps: ['Earnings'], text: 'Paid out' },
    { taps: ['Back', 'Schedule'], text: 'Nothing is due' },
    { taps: [new RegExp(`^${TITLE}`)], text: 'Coming up' },
    { taps: ['Back', 'Back', 'Listings'], text: 'a day' },
    { taps: ['Add an item'], text: 'Category' },
    { taps: ['Close', /Store settings/], text: 'Handover time' },
    { taps: ['Back', /^Profile/], text: 'Payouts ready' },
    { taps: [/^Sandbox/], text: 'Nothing yet' },
    { taps: ['Close', 'Edit profile'], text: 'Your name' },
    { taps: ['Close', /^Notifications/], text: 'You would earn €1,250.00.' },
    { path: `orders/${request.id}`, text: 'Timeline' },
  ]);
});

test("the family's orders and chats fit a narrow phone in the light theme", async () => {
  const app = await market.openApp({
    as: family,
    path: 'chats',
    theme: 'light',
    ...NARROW,
  });
  await visit(app, [
    { text: 'Chats' },
    { taps: [/^Orders/], text: 'Waiting for an answer' },
    { taps: [/Waiting for an answer/], text: 'Timeline' },
    { taps: ['Chat'], text: 'Say hello' },
  ]);
  await app.fill('Message', 'Does it fit the boot of a small car?');
  await visit(app, [
    { taps: ['Send'], text: 'Does it fit' },
    { taps: ['Back', 'Back', /^Chats/], text: 'You: Does it fit' },
    { path: `orders/${done.id}/rate`, text: 'How was it?' },
    { path: 'my-store/setup', text: 'Step 1 of 3' },
  ]);
});
