import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { palettes } from './tokens';

export const ThemeContext = createContext(palettes.light);

export function ThemeProvider({ children }) {
  const setting = useSelector(state => state.settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = palettes[setting === 'system' ? systemTheme : setting];
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

export const useColors = () => useContext(ThemeContext);

/** Returns a hook for a style sheet that is created once per palette. */
export function createStylesHook(createStyles) {
  const styleSheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!styleSheets.has(colors)) {
      styleSheets.set(colors, StyleSheet.create(createStyles(colors)));
    }
    return styleSheets.get(colors);
  };
}
