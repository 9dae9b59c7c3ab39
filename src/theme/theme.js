import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes.js';

/** The least width and height of a control. */
export const TOUCH = 48;
/** From this window width, lists show their detail beside them. */
export const TWO_PANE_WIDTH = 700;

const shared = {
  column: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', alignContent: 'center', gap: 10 },
};

export const THEMES = {
  light: {
    ...shared,
    isDark: false,
    colors: PALETTES.light,
    raised: { borderRadius: 10, boxShadow: '0 2px 4px #00000040' },
  },
  dark: {
    ...shared,
    isDark: true,
    colors: PALETTES.dark,
    raised: { borderRadius: 10, borderWidth: 1, borderColor: PALETTES.dark.navy },
  },
};

// Dark until the learner's choice is known, so that a dark start never flashes.
export const ThemeContext = createContext(THEMES.dark);

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for a stylesheet that is built once for each theme. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}
