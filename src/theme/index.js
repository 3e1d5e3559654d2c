export { createNavigationTheme } from './libraryThemes.js';
export { createStyles, ThemeProvider, useTheme } from './ThemeContext.js';
