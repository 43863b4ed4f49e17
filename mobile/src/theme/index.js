import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { ThemeChoice, useThemeChoice } from '../state/themeChoice';
import { useTextScale } from './textScale';
import { darkTheme, lightTheme } from './themes';

export { scaleText } from './textScale';

export const MAX_TEXT_SCALE = 2;
const LARGE_TEXT_SCALE = 1.4;

/** True when text is so large that what stood side by side should be stacked. */
export const useLargeText = () => useTextScale() > LARGE_TEXT_SCALE;

function currentTheme() {
  const { choice } = useThemeChoice.getState();
  const scheme =
    choice === ThemeChoice.SYSTEM ? Appearance.getColorScheme() : choice;
  return scheme === ThemeChoice.LIGHT ? lightTheme : darkTheme;
}

// Nearly every view asks for the theme, so they share one listener to the system.
export const useTheme = create(currentTheme);
const updateTheme = () => useTheme.setState(currentTheme(), true);
useThemeChoice.subscribe(updateTheme);
Appearance.addChangeListener(updateTheme);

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

const knownStyles = new Map();

/** A style made from props, built once for each `key`. On the web it is far cheaper than an inline one. */
export function styleOnce(key, describe) {
  if (!knownStyles.has(key))
    knownStyles.set(key, StyleSheet.create({ style: describe() }).style);
  return knownStyles.get(key);
}
