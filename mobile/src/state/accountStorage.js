import AsyncStorage from '@react-native-async-storage/async-storage';
import { toast } from './toasts';

const reportFullDisk = () =>
  toast.error('This device could not save your work. Free up some space.');

/**
 * One account's saved values. They are read into memory once, so that stores have
 * their state on first render, and written through. A closed storage ignores late writes.
 */
export async function openAccountStorage(userId) {
  const prefix = `account:${userId}:`;
  const keys = await AsyncStorage.getAllKeys();
  const values = new Map(
    await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(prefix))),
  );
  let isOpen = true;

  return {
    getItem: (name) => values.get(prefix + name) ?? null,
    setItem(name, value) {
      if (!isOpen || values.get(prefix + name) === value) return;
      values.set(prefix + name, value);
      AsyncStorage.setItem(prefix + name, value).catch(reportFullDisk);
    },
    removeItem(name) {
      values.delete(prefix + name);
      return AsyncStorage.removeItem(prefix + name);
    },
    async close({ erase }) {
      isOpen = false;
      if (erase && values.size > 0)
        await AsyncStorage.multiRemove([...values.keys()]);
    },
  };
}
