/** @backend empty */
import { screen, waitFor } from '@testing-library/react-native';
import { api } from '../src/api/client';
import { useChatQueue } from '../src/state/chatQueue';
import { useJournalQueue } from '../src/state/journalQueue';
import { addPhoto, fill, gone, openAs, see, tap } from './support/phone';
import { describeItem, listOf, messagesOf, rentOnTrial } from './support/steps';

const EXPIRED = 'The photo has expired';

/** The next upload gets an address that the server no longer knows when it is used. */
function sweepNextUpload() {
  const { post } = api;
  const spy = jest.spyOn(api, 'post').mockImplementation((path, ...rest) => {
    if (path !== '/media') return post(path, ...rest);
    spy.mockRestore();
    return { url: '/media/6f1c1f0e-5b0a-4c53-9d57-0d6c1f3a7e42' };
  });
}

test('a listing with a swept photo says so, and keeps what was typed', async () => {
  const provider = await market.openStore();
  await openAs(provider, 'ListingEditor');
  sweepNextUpload();
  await addPhoto('Add photos');
  await describeItem('Harbour cot');
  await tap('Save item');
  await see(EXPIRED);
  expect(screen.getByDisplayValue('Harbour cot')).toBeTruthy();

  await tap(/^Photo 1/);
  await tap('Remove photo');
  await addPhoto('Add photos');
  await tap('Save item');
  await waitFor(async () =>
    expect(await listOf(provider, '/me/items')).toMatchObject([
      { title: 'Harbour cot', status: 'active' },
    ]),
  );
});

test('a queued note with a swept photo stays, and trying again uploads the photo anew', async () => {
  const { family, trialId, candidateId } = await rentOnTrial();
  await openAs(family, 'Journal', { trialId, candidateId });
  await tap('Add a note');
  await fill('What did you notice?', 'Slept all night.');
  await addPhoto('Add a photo');
  sweepNextUpload();
  await tap('Save note');
  await see(EXPIRED);

  await tap('Try again');
  await waitFor(() => expect(useJournalQueue.getState().entries).toEqual([]));
  const { candidates } = (await family.get(`/trials/${trialId}`)).body;
  const [{ note, photos }] = candidates[0].notes;
  expect(note).toBe('Slept all night.');
  await family.get(photos[0]).expect(200);
});

test('so does a queued chat photo', async () => {
  const { family, order } = await rentOnTrial();
  await openAs(family, 'Conversation', { orderId: order.id });
  await see('Say hello');
  sweepNextUpload();
  await addPhoto('Send a photo');
  await see(EXPIRED);

  await tap('Try again');
  await gone(EXPIRED);
  await waitFor(() => expect(useChatQueue.getState().messages).toEqual([]));
  const [{ photoUrl }] = await messagesOf(family);
  await family.get(photoUrl).expect(200);
});
