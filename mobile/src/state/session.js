import { create } from 'zustand';
import { meKey, persistQueries, queryClient } from '../api/queryClient';
import { sweepHeldPhotos } from '../services/heldPhotos';
import { vault } from '../services/vault';
import { openAccountStorage } from './accountStorage';
import { switchAccountStores } from './accountStore';
import { setRole } from './role';

const VAULT_KEY = 'session';
const signedOut = { token: null, userId: null };

export const useSession = create(() => signedOut);
export const useUserId = () => useSession((state) => state.userId);

let account = null;

async function openAccount(userId) {
  const storage = await openAccountStorage(userId);
  switchAccountStores(storage);
  account = { storage, forgetQueries: await persistQueries(storage) };
}

/** Needs no network: a saved session holds until the server refuses it. */
export async function restoreSession() {
  const saved = await vault.read(VAULT_KEY);
  if (!saved) return;
  const session = JSON.parse(saved);
  await openAccount(session.userId);
  useSession.setState(session);
  await sweepHeldPhotos();
}

export async function startSession({ token, user }, role) {
  const session = { token, userId: user.id };
  await vault.write(VAULT_KEY, JSON.stringify(session));
  await openAccount(user.id);
  queryClient.setQueryData(meKey, user);
  if (role) setRole(role);
  useSession.setState(session);
}

/** `keepUnsent` leaves drafts and queues for the account's next sign-in; server data always goes. */
export async function endSession({ keepUnsent = false } = {}) {
  if (!account) return;
  const { storage, forgetQueries } = account;
  account = null;
  useSession.setState(signedOut);
  switchAccountStores(null);
  await Promise.all([
    storage.close({ erase: !keepUnsent }),
    forgetQueries(),
    vault.remove(VAULT_KEY),
  ]);
  await sweepHeldPhotos();
}
