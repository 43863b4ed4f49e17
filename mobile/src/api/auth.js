import { forgetEntryLink } from '../navigation/entryLink';
import { openAccountStorage } from '../state/accountStorage';
import { endSession, startSession, useSession } from '../state/session';
import { api } from './client';

export const signInWithGoogle = (proof) =>
  api.post('/auth/google', proof).then(startSession);

async function leave() {
  await endSession();
  forgetEntryLink();
}

/** This device forgets the account even when the server cannot be told. */
export function signOut() {
  api.post('/auth/sign-out').catch(() => {});
  return leave();
}

export async function deleteAccount() {
  const { userId } = useSession.getState();
  await api.delete('/me');
  await leave();
  // A 401 can overtake the answer and end the session in the way that keeps drafts.
  const leftovers = await openAccountStorage(userId);
  await leftovers.close({ erase: true });
}
