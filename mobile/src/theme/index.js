import { StyleSheet, useColorScheme } from 'react-native';
import { ThemeChoice, useThemeChoice } from '../state/themeChoice';
import { useTextScale } from './textScale';
import { darkTheme, lightTheme } from './themes';

export { scaleText } from './textScale';

export const MAX_TEXT_SCALE = 2;
const LARGE_TEXT_SCALE = 1.4;

/** True when text is so large that what stood side by side should be stacked. */
export const useLargeText = () => useTextScale() > LARGE_TEXT_SCALE;

export function useTheme() {
  const choice = useThemeChoice((state) => state.choice);
  const system = useColorScheme();
  const scheme = choice === ThemeChoice.SYSTEM ? system : choice;
  return scheme === ThemeChoice.LIGHT ? lightTheme : darkTheme;
}

/** Turns a function of the theme into a hook; each theme's sheet is built once. */
export function makeStyles(describe) {
  const sheets = new Map();
  function sheetFor(theme) {
    if (!sheets.has(theme))
      sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
