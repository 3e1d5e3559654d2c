import { Text as NativeText } from 'react-native';

import { createStyles } from '../../theme/index.js';
import { mapValues } from '../../utils/objects.js';

const SECONDARY_VARIANTS = new Set(['label', 'secondary', 'caption']);

/**
 * @param {object} props
 * @param {'display'|'largeTitle'|'title'|'heading'|'body'|'bodyStrong'|'label'|'secondary'|'caption'} [props.variant]
 * @param {string} [props.color] The name of a tone or of a theme colour.
 * @param {'regular'|'medium'|'semibold'|'bold'} [props.weight]
 * @param {'left'|'center'|'right'} [props.align]
 * @param {boolean} [props.isTabular] Gives all digits one width, for columns of numbers.
 * @param {number} [props.headingLevel] Exposes the text to screen readers as a heading.
 */
export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.has(variant) ? 'textSecondary' : 'text',
  weight,
  align,
  isTabular,
  headingLevel,
  style,
  ...textProps
}) {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      style={[
        styles[variant],
        styles[weight],
        styles[align],
        isTabular && styles.tabular,
        colorStyles[color] ?? { color },
        style,
      ]}
      {...textProps}
    />
  );
}

// In a browser, a style from a style sheet is compiled once and an inline style on every render.
const useColorStyles = createStyles(({ colors, tones }) => ({
  ...mapValues(colors, (color) => ({ color })),
  ...mapValues(tones, (tone) => ({ color: tone.text })),
}));

const useStyles = createStyles(({ typography, fonts }) => ({
  ...typography,
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
