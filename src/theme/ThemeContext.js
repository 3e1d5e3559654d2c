import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes.js';
import { darkTheme, lightTheme } from './themes.js';

const ThemeContext = createContext(lightTheme);

/** Provides the theme that matches the device's light or dark setting. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext.Provider>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that yields the style sheet for the current theme, built once per theme.
 * @param {(theme: typeof lightTheme) => object} buildStyles
 */
export function createStyles(buildStyles) {
  const styleSheetsByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!styleSheetsByTheme.has(theme)) {
      styleSheetsByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return styleSheetsByTheme.get(theme);
  };
}
