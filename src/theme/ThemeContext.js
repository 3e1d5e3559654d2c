import { createContext, useContext, useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes.js';
import { darkTheme, lightTheme } from './themes.js';

// Late enough for the first screen to be painted.
const STYLE_BUILD_DELAY_MS = 500;

const ThemeContext = createContext(lightTheme);
const styleSheetGetters = [];

/** Builds every style sheet ahead of its first use, which would otherwise delay a new screen. */
function useStyleSheetPrebuild(theme) {
  useEffect(() => {
    const buildAll = () => styleSheetGetters.forEach((getStyleSheet) => getStyleSheet(theme));
    const timer = setTimeout(buildAll, STYLE_BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [theme]);
}

/** Provides the theme that matches the device's light or dark setting. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  useStyleSheetPrebuild(theme);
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
  function getStyleSheet(theme) {
    if (!styleSheetsByTheme.has(theme)) {
      styleSheetsByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return styleSheetsByTheme.get(theme);
  }
  styleSheetGetters.push(getStyleSheet);
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
