import { darkPalette, lightPalette } from './palettes.js';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast({ text, background }) {
  const luminances = [text, background].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs({ colors, tones, avatarColors }) {
  const textColors = [colors.text, colors.textSecondary, colors.caption, colors.accentText];
  return [
    ...Object.values(tones),
    ...avatarColors,
    ...[colors.page, colors.card, colors.pressed].flatMap((background) =>
      textColors.map((text) => ({ text, background })),
    ),
    { text: colors.onAccent, background: colors.accent },
    { text: colors.onAccent, background: colors.danger },
    { text: colors.inverseAccent, background: colors.inverse },
  ];
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all text in the %s palette has a contrast of at least 4.5', (_, palette) => {
  const pairs = listTextPairs(palette);

  expect(pairs.filter((pair) => calculateContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
});
