import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES } from '../utils/theme.js';

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet which `defineStyles(theme)` describes, built once per theme. */
export function createStyleHook(defineStyles) {
  const styleSheets = new Map();
  function getStyleSheet(theme) {
    if (!styleSheets.has(theme)) styleSheets.set(theme, StyleSheet.create(defineStyles(theme)));
    return styleSheets.get(theme);
  }
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
