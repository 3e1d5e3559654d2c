import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

/** Maps the app theme onto React Native Paper's. */
export function createPaperTheme({ isDark, colors, fonts }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.track,
      onSurface: colors.text,
      outline: colors.inputBorder,
      outlineVariant: colors.divider,
    },
  };
}

/** Maps the app theme onto React Navigation's. */
export function createNavigationTheme({ isDark, colors, fonts }) {
  const createFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark: isDark,
    colors: {
      primary: colors.accentText,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: createFont(fonts.regular),
      medium: createFont(fonts.medium),
      bold: createFont(fonts.semibold),
      heavy: createFont(fonts.bold),
    },
  };
}
