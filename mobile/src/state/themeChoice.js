import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const ThemeChoice = { DARK: 'dark', LIGHT: 'light', SYSTEM: 'system' };

/** Belongs to the phone, not to an account, so it also holds on the sign-in screen. */
export const useThemeChoice = create(
  persist(() => ({ choice: ThemeChoice.DARK }), {
    name: 'theme',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const setThemeChoice = (choice) => useThemeChoice.setState({ choice });
