/** @backend empty */
import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { version } from '../../package.json';
import { api } from '../src/api/client';
import { postOnce } from '../src/api/writes';
import { heldUri } from '../src/services/heldPhotos';
import { addToBasket } from '../src/state/basket';
import { useChatQueue } from '../src/state/chatQueue';
import { useJournalQueue } from '../src/state/journalQueue';
import { readDisk, setOnline, writeDisk } from './support/device';
import { network } from './support/network';
import {
  addPhoto,
  control,
  fill,
  goTo,
  launchApp,
  openAs,
  relaunch,
  see,
  tap,
} from './support/phone';
import { messagesOf, pay, rentOnTrial, say } from './support/steps';

// Each release leaves here what its app had on disk. STORE_RELEASE=1 writes this one's.
const RELEASES = `${__dirname}/releases`;
const NEW_TRIAL = { category: 'stroller' };

afterEach(() => jest.restoreAllMocks());

/** Uses the app on a failing connection until it holds one of everything. */
async function leaveWorkUnsent() {
  const { family, provider, order, trialId, candidateId } = await rentOnTrial();
  const spare = await market.listItem(provider, { title: 'Spare cot' });
  const basket = { itemIds: [spare.id], ...(await market.days(10, 12)) };
  await openAs(family, 'Order', { orderId: order.id });
  await see('Example Street 1');
  await tap('Chat');
  await see('Say hello');
  await addToBasket({ storeId: order.storeId, ...basket });
  await goTo('Basket');
  await see('Spare cot');

  network.block(/^POST \/(orders|trials)$/);
  await goTo('Checkout', basket);
  await pay();
  await see('The server cannot be reached');
  await postOnce('/trials', NEW_TRIAL).catch(() => {});
  await tap('Close');
  await goTo('Journal', { trialId, candidateId });
  await control('Add a note');

  await setOnline(false);
  await tap('Add a note');
  await fill('What did you notice?', 'Slept all night.');
  await addPhoto('Add a photo');
  await tap('Save note');
  await goTo('Conversation', { orderId: order.id });
  await say('Can we keep it longer?');
  await addPhoto('Send a photo');
  await fill('Message', 'Half a sente');
  await goTo('EditProfile');
  await fill('Your name', 'A new name');

  // Answers are saved a moment after they arrive.
  await waitFor(async () =>
    expect((await readDisk()).values[`account:${family.id}:queries`]).toContain(
      candidateId,
    ),
  );
  const known = { orderId: order.id, trialId, candidateId, basket };
  return { family, known };
}

// These turn the clock back, so they go first, before any timer waits for a later time.
test.each(fs.readdirSync(RELEASES))(
  'what the app saved in %s opens whole, with no network',
  async (name) => {
    const { savedAt, known, disk } = require(`${RELEASES}/${name}`);
    const { orderId, trialId, candidateId, basket } = known;
    const { now } = Date;
    const age = now() - savedAt;
    jest.spyOn(Date, 'now').mockImplementation(() => now() - age);
    await setOnline(false);
    await writeDisk(disk);
    await launchApp();

    await goTo('Order', { orderId });
    await see('Example Street 1');
    await goTo('Conversation', { orderId });
    await see('Can we keep it longer?');
    await screen.findByDisplayValue('Half a sente');
    await goTo('Journal', { trialId, candidateId });
    await see('Slept all night.');
    await goTo('Basket');
    await see('Spare cot');
    await goTo('Checkout', basket);
    await see('Finish my request');
    await goTo('EditProfile');
    await screen.findByDisplayValue('A new name');

    const photos = [
      useChatQueue.getState().messages[1].photo,
      ...useJournalQueue.getState().entries[0].photos,
    ];
    expect(photos.map((photo) => new File(heldUri(photo)).exists)).toEqual([
      true,
      true,
    ]);

    const post = jest.spyOn(api, 'post');
    await postOnce('/trials', NEW_TRIAL).catch(() => {});
    expect(JSON.stringify(disk.values)).toContain(
      post.mock.lastCall[2].headers['Idempotency-Key'],
    );

    await goTo('Profile');
    await tap('Sign out');
    await see('Not sent yet: 2 messages and 1 journal entry.');
    await tap('Not now');
  },
);

test('work left unsent is delivered after a relaunch', async () => {
  const { family, known } = await leaveWorkUnsent();
  if (process.env.STORE_RELEASE) {
    const disk = await readDisk();
    disk.session = disk.session.replace(family.token, 'no-longer-valid');
    const release = { savedAt: Date.now(), known, disk };
    fs.writeFileSync(
      `${RELEASES}/${version}.json`,
      `${JSON.stringify(release, null, 2)}\n`,
    );
  }

  await relaunch('Chats');
  await setOnline(true);
  await waitFor(() => {
    expect(useChatQueue.getState().messages).toEqual([]);
    expect(useJournalQueue.getState().entries).toEqual([]);
  });
  expect(await messagesOf(family)).toMatchObject([
    { text: 'Can we keep it longer?' },
    { photoUrl: expect.any(String) },
  ]);
  const { candidates } = (await family.get(`/trials/${known.trialId}`)).body;
  expect(candidates[0].notes).toMatchObject([{ note: 'Slept all night.' }]);
});
