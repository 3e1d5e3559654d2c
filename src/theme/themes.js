import { Platform } from 'react-native';

import { darkPalette, lightPalette } from './palettes.js';

// Without a fallback, a browser shows a serif until the font has loaded.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

// Android selects a bundled font by file name, so each weight is its own family.
const fonts = {
  regular: `Inter-Regular${FALLBACK}`,
  medium: `Inter-Medium${FALLBACK}`,
  semibold: `Inter-SemiBold${FALLBACK}`,
  bold: `Inter-Bold${FALLBACK}`,
};

const createTextStyle = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

const metrics = {
  fonts,
  typography: {
    display: createTextStyle(fonts.bold, 32, 40, -0.6),
    largeTitle: createTextStyle(fonts.bold, 26, 32, -0.5),
    title: createTextStyle(fonts.semibold, 20, 26, -0.3),
    heading: createTextStyle(fonts.semibold, 17, 22, -0.2),
    input: createTextStyle(fonts.regular, 16, 22),
    body: createTextStyle(fonts.regular, 15, 21),
    bodyStrong: createTextStyle(fonts.medium, 15, 21),
    label: createTextStyle(fonts.medium, 13, 18),
    secondary: createTextStyle(fonts.regular, 13, 18),
    caption: createTextStyle(fonts.regular, 12, 16),
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { small: 6, control: 10, card: 12, sheet: 18, round: 999 },
  sizes: { touch: 44, input: 48, primaryAction: 52, sidebar: 228, panel: 460, content: 720 },
};

export const lightTheme = { isDark: false, ...lightPalette, ...metrics };
export const darkTheme = { isDark: true, ...darkPalette, ...metrics };
