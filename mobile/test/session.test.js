/**
 * @backend empty
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../src/api/client';
import { ApiError } from '../src/api/ApiError';
import { socket } from '../src/api/socket';
import { postOnce } from '../src/api/writes';
import { readDraft, saveDraft } from '../src/state/drafts';
import { endSession, startSession, useSession } from '../src/state/session';

afterEach(async () => {
  jest.restoreAllMocks();
  socket.disconnect();
  await endSession();
});

const nextFrame = (event) =>
  new Promise((resolve) => socket.on(event, resolve));

test('a write whose answer was lost is not repeated, even after a relaunch', async () => {
  const provider = await market.openStore();
  const item = await market.listItem(provider);
  const customer = await market.signIn();
  const basket = {
    itemIds: [item.id],
    ...(await market.days(5, 7)),
    card: 'card_ok',
  };
  await startSession(customer);

  const post = api.post;
  let lost;
  jest.spyOn(api, 'post').mockImplementationOnce(async (...call) => {
    lost = await post(...call);
    throw new ApiError('No answer.', {});
  });
  await expect(postOnce('/payments/intent', basket)).rejects.toMatchObject({
    unanswered: true,
  });
  await endSession({ keepUnsent: true });
  await startSession(customer);

  expect(await postOnce('/payments/intent', basket)).toEqual(lost);
  expect((await market.ledger(customer)).heldCents).toBe(1650);
  expect(await postOnce('/payments/intent', basket)).not.toEqual(lost);
});

test('a refusal names its field and keeps the session', async () => {
  await startSession(await market.signIn());
  await expect(api.patch('/me', { displayName: ' ' })).rejects.toMatchObject({
    status: 400,
    unanswered: false,
    errors: { displayName: expect.any(String) },
  });
  expect(useSession.getState().token).not.toBeNull();
});

test('a 401 signs out, and keeps drafts for that account alone', async () => {
  const ana = await market.signIn('Ana');
  await startSession(ana);
  saveDraft('note', { text: 'Half a thought' });
  await api.post('/auth/sign-out');
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().token).toBeNull();

  await startSession(await market.signIn('Ben'));
  expect(readDraft('note')).toBeUndefined();
  await endSession();

  await startSession(await market.signIn('Ana'));
  expect(readDraft('note')).toEqual({ text: 'Half a thought' });
  await endSession();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the socket signs in, and comes back by itself when it is cut', async () => {
  const opened = jest.spyOn(WebSocket.prototype, 'send');
  socket.connect((await market.signIn()).token);
  expect(socket.send('message', {})).toBe(false);
  await nextFrame('ready');

  opened.mock.contexts[0].terminate();
  await nextFrame('ready');
  expect(opened.mock.contexts[1]).not.toBe(opened.mock.contexts[0]);
});
