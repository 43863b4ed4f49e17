import { forgetEntryLink } from '../navigation/entryLink';
import { endSession, startSession } from '../state/session';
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

export const deleteAccount = () => api.delete('/me').then(leave);
