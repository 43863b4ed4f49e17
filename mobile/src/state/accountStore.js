import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = [];
let current = null;

const storage = createJSONStorage(() => ({
  getItem: (name) => current?.getItem(name) ?? null,
  setItem: (name, value) => current?.setItem(name, value),
  removeItem: (name) => current?.removeItem(name),
}));

/** A zustand store that is saved for the signed-in account. Raise `version` when its shape changes. */
export function createAccountStore(name, initializer, options) {
  const store = create(
    persist(initializer, { name, storage, version: 1, ...options }),
  );
  stores.push(store);
  return store;
}

/** Empties every account store, then fills it from the given account's storage, if any. */
export function switchAccountStores(accountStorage) {
  current = null;
  for (const store of stores) store.setState(store.getInitialState(), true);
  current = accountStorage;
  for (const store of stores) store.persist.rehydrate();
}
